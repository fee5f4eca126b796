import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useCramped } from '@/utils/useCramped';
import { useLargeText } from '@/utils/useLargeText';
import { CountBadge } from './Chip';
import { Tab, TabStrip } from './TabStrip';
import { Text } from './Text';
import { PINNED_TEXT_SCALE } from './theme';

interface Props<Key> {
  tabs: readonly { key: Key; label: string; count?: number | string }[];
  value: Key;
  onChange: (key: Key) => void;
  className?: string;
}

/** Tabs that outgrow their row take a second one. With no height to spare for that, they scroll. */
function TabRow({ wraps, className, children }: { wraps: boolean; className: string; children: ReactNode }): ReactNode {
  const [largeText, cramped] = [useLargeText(), useCramped()];
  return largeText && cramped ? (
    <View className={`overflow-hidden ${className}`}>
      <TabStrip className="grow">{children}</TabStrip>
    </View>
  ) : (
    <View role="tablist" className={`flex-row ${wraps ? 'flex-wrap' : ''} ${className}`}>
      {children}
    </View>
  );
}

/** Underlined tabs with black count discs. */
export function CountTabs<Key extends string>({ tabs, value, onChange, className = '' }: Props<Key>): ReactNode {
  // In a full row, a count must still stand nearer to its own word than to the next.
  const spacing = useLargeText() ? 'gap-1 px-1.5' : 'gap-2 px-1';
  return (
    <TabRow wraps className={`border-b border-hairline ${className}`}>
      {tabs.map(({ key, label, count }) => (
        <Tab
          key={key}
          selected={key === value}
          onPress={() => onChange(key)}
          className={`min-h-12 grow flex-row items-center justify-center border-b-[3px] ${spacing} ${
            key === value ? 'border-brand' : 'border-transparent'
          }`}
        >
          <Text
            variant="strong"
            color={key === value ? 'ink' : 'body'}
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}
            className="shrink"
          >
            {label}
          </Text>
          {count !== undefined && <CountBadge count={count} />}
        </Tab>
      ))}
    </TabRow>
  );
}

/** A grey pill whose chosen part is black. */
export function Segmented<Key extends string>({ tabs, value, onChange, className = '' }: Props<Key>): ReactNode {
  // Four parts fill a small phone as it is, so any growth must wrap.
  const grown = useWindowDimensions().fontScale > 1;
  return (
    <TabRow wraps={grown} className={`rounded-[22px] bg-field ${className}`}>
      {tabs.map(({ key, label }) => (
        <Tab key={key} selected={key === value} onPress={() => onChange(key)} className="min-h-11 shrink grow p-[3px]">
          <View
            className={`grow items-center justify-center rounded-full ${grown ? 'px-1.5' : 'px-3'} ${key === value ? 'bg-ink' : 'bg-field'}`}
          >
            <Text
              variant="smallStrong"
              color={key === value ? 'white' : 'body'}
              maxFontSizeMultiplier={PINNED_TEXT_SCALE}
            >
              {label}
            </Text>
          </View>
        </Tab>
      ))}
    </TabRow>
  );
}
