import { memo, useCallback, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { Text } from '@/component/common';
import { TABS_HEIGHT } from './useMenuScroll';

/** How much of the tab before the chosen one stays in view. */
const LEAD = 72;

interface TabProps {
  section: string;
  selected: boolean;
  strip: RefObject<ScrollView | null>;
  onChange: (section: string) => void;
}

const Tab = memo(function Tab({ section, selected, strip, onChange }: TabProps): ReactNode {
  const start = useRef(0);
  const reveal = useCallback(() => {
    if (selected) strip.current?.scrollTo({ x: Math.max(0, start.current - LEAD) });
  }, [selected, strip]);
  useEffect(reveal, [reveal]);
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      onPress={() => onChange(section)}
      onLayout={({ nativeEvent: { layout } }) => {
        start.current = layout.x;
        reveal();
      }}
      className={`min-w-11 items-center justify-center border-b-[3px] active:opacity-60 ${
        selected ? 'border-brand' : 'border-transparent'
      }`}
    >
      <Text variant="strong" color={selected ? 'ink' : 'body'} maxFontSizeMultiplier={1.6}>
        {section}
      </Text>
    </Pressable>
  );
});

interface Props extends Pick<TabProps, 'onChange'> {
  sections: string[];
  value: string | undefined;
}

export function SectionTabs({ sections, value, onChange }: Props): ReactNode {
  const strip = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={strip}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      className="grow-0 border-b border-hairline bg-white"
      contentContainerClassName="gap-5 px-5"
      style={{ height: TABS_HEIGHT }}
    >
      {sections.map((section) => (
        <Tab key={section} section={section} selected={section === value} strip={strip} onChange={onChange} />
      ))}
    </ScrollView>
  );
}
