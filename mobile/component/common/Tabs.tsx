import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { CountBadge } from './Chip';
import { Text } from './Text';
import { PINNED_TEXT_SCALE } from './theme';

interface Props<Key> {
  tabs: readonly { key: Key; label: string; count?: number | string }[];
  value: Key;
  onChange: (key: Key) => void;
  className?: string;
}

/** Underlined tabs with black count discs. */
export function CountTabs<Key extends string>({ tabs, value, onChange, className = '' }: Props<Key>): ReactNode {
  return (
    <View role="tablist" className={`flex-row flex-wrap border-b border-hairline ${className}`}>
      {tabs.map(({ key, label, count }) => (
        <Pressable
          key={key}
          role="tab"
          aria-selected={key === value}
          onPress={() => onChange(key)}
          className={`min-h-12 grow flex-row items-center justify-center gap-2 border-b-[3px] px-1 active:opacity-60 ${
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
        </Pressable>
      ))}
    </View>
  );
}

/** A grey pill whose chosen part is black. */
export function Segmented<Key extends string>({ tabs, value, onChange, className = '' }: Props<Key>): ReactNode {
  // Four parts fill a small phone as it is, so any growth must wrap.
  const grown = useWindowDimensions().fontScale > 1;
  return (
    <View role="tablist" className={`flex-row rounded-[22px] bg-field ${grown ? 'flex-wrap' : ''} ${className}`}>
      {tabs.map(({ key, label }) => (
        <Pressable
          key={key}
          role="tab"
          aria-selected={key === value}
          onPress={() => onChange(key)}
          className="min-h-11 shrink grow p-[3px] active:opacity-60"
        >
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
        </Pressable>
      ))}
    </View>
  );
}
