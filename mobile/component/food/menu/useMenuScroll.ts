import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useState, type RefObject } from 'react';
import type { NativeScrollEvent } from 'react-native';
import { useCramped } from '@/utils/useCramped';
import { isSection, type MenuRow } from './rows';

export const TABS_HEIGHT = 48;

/** How much of the cover shows below the top bar. */
export const useCoverHeight = (): number => (useCramped() ? 88 : 120);

interface MenuScroll {
  pastCover: boolean;
  /** The tabs have reached the top bar, and stay there. */
  pinned: boolean;
  section: string | undefined;
  onScroll: (event: NativeScrollEvent) => void;
  jumpTo: (section: string) => void;
}

/** Keeps the section tabs and the list in step. `barHeight` is how much of the list the top bar covers. */
export function useMenuScroll(
  list: RefObject<FlashListRef<MenuRow> | null>,
  rows: MenuRow[],
  barHeight: number,
): MenuScroll {
  const [pastCover, setPastCover] = useState(false);
  const [pinned, setPinned] = useState(false);
  const [reached, setReached] = useState('');
  const [tapped, setTapped] = useState('');
  const [atEnd, setAtEnd] = useState(true);
  const coverHeight = useCoverHeight();
  const covered = barHeight + TABS_HEIGHT;

  const onScroll = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void => {
    const view = list.current;
    if (!view) return;
    const edge = contentOffset.y + covered - view.getFirstItemOffset() + 1;
    setPastCover(contentOffset.y >= coverHeight);
    setPinned(edge >= 0);
    setReached(
      rows.findLast((row, index): row is string => isSection(row) && (view.getLayout(index)?.y ?? 0) <= edge) ?? '',
    );
    setAtEnd(contentOffset.y + layoutMeasurement.height >= contentSize.height - TABS_HEIGHT);
  };
  const jumpTo = useCallback(
    (section: string): void => {
      setTapped(section);
      void list.current?.scrollToIndex({ index: rows.indexOf(section), viewOffset: -covered });
    },
    [list, rows, covered],
  );
  // The last few sections cannot reach the top, so at the end of the list a tapped one counts as reached.
  const section = atEnd && rows.indexOf(tapped) > rows.indexOf(reached) ? tapped : reached;
  return { pastCover, pinned, section: section || rows.find(isSection), onScroll, jumpTo };
}
