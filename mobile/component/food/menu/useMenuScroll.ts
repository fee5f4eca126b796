import type { FlashListRef } from '@shopify/flash-list';
import { useState, type RefObject } from 'react';
import { isSection, type MenuRow } from './rows';

export const TABS_HEIGHT = 48;

interface MenuScroll {
  /** The tabs have reached the top bar, and stay there. */
  pinned: boolean;
  section: string | undefined;
  onScroll: (offset: number) => void;
  jumpTo: (section: string) => void;
}

/** Keeps the section tabs and the list in step. `barHeight` is how much of the list the top bar covers. */
export function useMenuScroll(
  list: RefObject<FlashListRef<MenuRow> | null>,
  rows: MenuRow[],
  barHeight: number,
): MenuScroll {
  const [pinned, setPinned] = useState(false);
  const [reached, setReached] = useState<string>();
  const covered = barHeight + TABS_HEIGHT;

  const onScroll = (offset: number): void => {
    const view = list.current;
    if (!view) return;
    const edge = offset + covered - view.getFirstItemOffset() + 1;
    setPinned(edge >= 0);
    setReached(rows.findLast((row, index): row is string => isSection(row) && (view.getLayout(index)?.y ?? 0) <= edge));
  };
  const jumpTo = (section: string): void => {
    // A short last section cannot reach the top, and is the chosen one all the same.
    void list.current
      ?.scrollToIndex({ index: rows.indexOf(section), viewOffset: -covered })
      .then(() => setReached(section));
  };
  return { pinned, section: reached ?? rows.find(isSection), onScroll, jumpTo };
}
