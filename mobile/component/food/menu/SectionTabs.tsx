import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { Text } from '@/component/common';
import { TABS_HEIGHT } from './useMenuScroll';

/** How much of the tab before the chosen one stays in view. */
const LEAD = 72;

interface Props {
  sections: string[];
  value: string | undefined;
  onChange: (section: string) => void;
}

export function SectionTabs({ sections, value, onChange }: Props): ReactNode {
  const strip = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<ReadonlyMap<string | undefined, number>>(new Map());
  const start = starts.get(value) ?? 0;
  useEffect(() => strip.current?.scrollTo({ x: Math.max(0, start - LEAD) }), [start]);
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
        <Pressable
          key={section}
          role="tab"
          aria-selected={section === value}
          onPress={() => onChange(section)}
          onLayout={({ nativeEvent: { layout } }) => setStarts((known) => new Map(known).set(section, layout.x))}
          className={`min-w-11 items-center justify-center border-b-[3px] active:opacity-60 ${
            section === value ? 'border-brand' : 'border-transparent'
          }`}
        >
          <Text variant="strong" color={section === value ? 'ink' : 'body'} maxFontSizeMultiplier={1.6}>
            {section}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}
