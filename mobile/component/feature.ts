import { createElement, lazy, useState, type ComponentType, type ReactNode } from 'react';
import type { TextKey } from '@/i18n/start';
import { restartForPart } from '@/services/build';
import type { NoticeRules } from '@/services/push';
import type { EventUpdates } from '@/services/socket';
import type { IconName } from './common/Icon';

export interface ScreenEntry {
  /** Its link, under /app/. `:name` is a parameter. */
  path: string;
  component: LazyPart;
}

export interface DrawerEntry<Name = string> {
  screen: Name;
  icon: IconName;
  label: TextKey;
  /** A hook. A count above 0 shows as a black disc. */
  useCount?: () => number;
}

/** All that the app's root knows of a feature. Each has one, in its `screens.ts`. */
export interface Feature<Screens = Record<string, unknown>> {
  screens: Record<keyof Screens, ScreenEntry>;
  drawer?: DrawerEntry<keyof Screens & string>[];
  /** What each event updates, from the feature's `queries.ts`. */
  updates?: EventUpdates;
  notices?: NoticeRules;
  /** Mounted for as long as someone is signed in, whatever screen is in front. Make it with `lazyPart`. */
  AlwaysMounted?: ComponentType;
}

type Loader = () => Promise<{ default: ComponentType<never> }>;

export type LazyPart = ComponentType & { preload: () => Promise<void> };

/** Loaded on first use, or by `preload`. On the web that takes the network, so while offline it waits. */
export function lazyPart(load: Loader): LazyPart {
  let loaded: ComponentType | undefined;
  const fetch = async (): Promise<{ default: ComponentType }> => {
    loaded = (await load()).default as ComponentType;
    return { default: loaded };
  };
  const Lazy = lazy(() => fetch().catch(restartForPart));
  // Once React has shown a fallback it keeps it for 300 ms, so a part that is already here must not suspend.
  function Part(props: object): ReactNode {
    const [Component] = useState(() => loaded ?? Lazy);
    return createElement(Component, props);
  }
  const ignored = (): void => undefined;
  return Object.assign(Part, { preload: () => fetch().then(ignored, ignored) });
}

/** `screen('orders/:id', () => import('./OrderTrackingScreen'))` */
export function screen(path: string, load: Loader): ScreenEntry {
  return { path, component: lazyPart(load) };
}
