import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { PINNED_TEXT_SCALE, Tab, TabStrip, Text } from '@/component/common';
import { TABS_HEIGHT } from './useMenuScroll';

interface TabProps {
  section: string;
  selected: boolean;
  onChange: (section: string) => void;
}

const SectionTab = memo(function SectionTab({ section, selected, onChange }: TabProps): ReactNode {
  return (
    <Tab
      selected={selected}
      onPress={() => onChange(section)}
      className={`min-w-11 items-center justify-center border-b-[3px] ${selected ? 'border-brand' : 'border-transparent'}`}
    >
      <Text variant="strong" color={selected ? 'ink' : 'body'} maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
        {section}
      </Text>
    </Tab>
  );
});

interface Props extends Pick<TabProps, 'onChange'> {
  sections: string[];
  value: string | undefined;
}

export function SectionTabs({ sections, value, onChange }: Props): ReactNode {
  return (
    <View className="border-b border-hairline bg-white" style={{ height: TABS_HEIGHT }}>
      <TabStrip className="gap-5 px-5">
        {sections.map((section) => (
          <SectionTab key={section} section={section} selected={section === value} onChange={onChange} />
        ))}
      </TabStrip>
    </View>
  );
}
