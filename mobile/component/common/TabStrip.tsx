import { createContext, use, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { Pressable, ScrollView } from 'react-native';

/** How much of the tab before the chosen one stays in view. */
const LEAD = 72;

const ScrollStripTo = createContext<((x: number) => void) | null>(null);

interface Props {
  className: string;
  children: ReactNode;
}

/** One row of tabs that scrolls sideways, and keeps the chosen one in view. */
export function TabStrip({ className, children }: Props): ReactNode {
  const strip = useRef<ScrollView>(null);
  const scrollTo = useCallback((x: number) => strip.current?.scrollTo({ x: Math.max(0, x - LEAD) }), []);
  return (
    <ScrollView
      ref={strip}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={className}
    >
      <ScrollStripTo value={scrollTo}>{children}</ScrollStripTo>
    </ScrollView>
  );
}

interface TabProps extends Props {
  selected: boolean;
  onPress: () => void;
}

export function Tab({ selected, onPress, className, children }: TabProps): ReactNode {
  const scrollTo = use(ScrollStripTo);
  const start = useRef(0);
  const reveal = useCallback(() => {
    if (selected) scrollTo?.(start.current);
  }, [selected, scrollTo]);
  useEffect(reveal, [reveal]);
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      onLayout={({ nativeEvent: { layout } }) => {
        start.current = layout.x;
        reveal();
      }}
      className={`active:opacity-60 ${className}`}
    >
      {children}
    </Pressable>
  );
}
