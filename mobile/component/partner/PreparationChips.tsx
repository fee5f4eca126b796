import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '@/component/common';

const MINUTES = [5, 10, 15, 20, 30, 45, 60, 90];
/** As many as fit across an order on the smallest phone. */
const IN_A_ROW = 5;

interface Props {
  label: string;
  value: number;
  /** Offers only the times around this one, in a single row. */
  around?: number;
  onChange: (minutes: number) => void;
}

function timesAround(usual: number, all: number[]): number[] {
  const first = Math.max(0, Math.min(all.indexOf(usual) - 1, all.length - IN_A_ROW));
  return all.slice(first, first + IN_A_ROW);
}

export function PreparationChips({ label, value, around, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const all = [...new Set([...MINUTES, around ?? value])].sort((a, b) => a - b);
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1">
        {(around ? timesAround(around, all) : all).map((minutes) => (
          <Touchable
            repeatable
            key={minutes}
            role="radio"
            aria-checked={minutes === value}
            aria-label={t('common.minutes', { minutes })}
            onPress={() => onChange(minutes)}
            className={`min-h-11 min-w-11 grow items-center justify-center rounded-full border active:opacity-60 ${around ? 'basis-0' : 'basis-1/5'} ${minutes === value ? 'border-ink bg-ink' : 'border-line bg-white'}`}
          >
            <Text variant="smallStrong" color={minutes === value ? 'white' : 'ink'}>
              {minutes}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
