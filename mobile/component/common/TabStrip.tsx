import { createContext, use, useCallback, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { Pressable, ScrollView } from 'react-native';

/** How much of the tab before the chosen one stays in view. */
const LEAD = 72;

const Strip = createContext<RefObject<ScrollView | null> | null>(null);

interface Props {
  className: string;
  children: ReactNode;
}

/** One row of tabs that scrolls sideways, and keeps the chosen one in view. */
export function TabStrip({ className, children }: Props): ReactNode {
  const strip = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={strip}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={className}
    >
      <Strip value={strip}>{children}</Strip>
    </ScrollView>
  );
}

interface TabProps extends Props {
  selected: boolean;
  onPress: () => void;
}

export function Tab({ selected, onPress, className, children }: TabProps): ReactNode {
  const strip = use(Strip);
  const start = useRef(0);
  const reveal = useCallback(() => {
    if (selected) strip?.current?.scrollTo({ x: Math.max(0, start.current - LEAD) });
  }, [selected, strip]);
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
