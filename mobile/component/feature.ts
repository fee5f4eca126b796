import type { ServerEvent } from '@moto/contract/events';
import type { Route } from '@moto/contract/routes';
import { lazy, type ComponentType } from 'react';
import type { TextKey } from '@/i18n/start';
import { whenOnline } from '@/services/network';
import type { NoticeRules } from '@/services/push';
import type { IconName } from './common/Icon';

export interface ScreenEntry {
  /** Its link, under /app/. `:name` is a parameter. */
  path: string;
  component: ComponentType;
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
  /** Which routes to refetch when an event arrives. */
  refetch?: Partial<Record<ServerEvent, Route[]>>;
  notices?: NoticeRules;
  /** Mounted for as long as someone is signed in, whatever screen is in front. Make it with `lazyPart`. */
  Resident?: ComponentType;
}

type Loader = () => Promise<{ default: ComponentType<never> }>;

/** Loaded on first use. On the web that takes the network, so while offline it waits. */
export function lazyPart(load: Loader): ComponentType {
  return lazy(() => load().catch(() => whenOnline().then(load)) as Promise<{ default: ComponentType }>);
}

/** `screen('orders/:id', () => import('./OrderTrackingScreen'))` */
export function screen(path: string, load: Loader): ScreenEntry {
  return { path, component: lazyPart(load) };
}
