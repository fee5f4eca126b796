import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/component/common';

const MINUTES = [5, 10, 15, 20, 30, 45];

interface Props {
  label: string;
  value: number;
  onChange: (minutes: number) => void;
}

/** Six times in one row, which ordinary chips are too wide for. */
export function PreparationChips({ label, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1">
        {(MINUTES.includes(value) ? MINUTES : [...MINUTES, value].sort((a, b) => a - b)).map((minutes) => (
          <Pressable
            key={minutes}
            role="radio"
            aria-checked={minutes === value}
            aria-label={t('common.minutes', { minutes })}
            onPress={() => onChange(minutes)}
            className={`min-h-11 min-w-11 flex-1 items-center justify-center rounded-full border active:opacity-60 ${minutes === value ? 'border-ink bg-ink' : 'border-line bg-white'}`}
          >
            <Text variant="smallStrong" color={minutes === value ? 'white' : 'ink'}>
              {minutes}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
