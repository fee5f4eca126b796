import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Art, Text, Touchable } from '@/component/common';

const verdicts = ['veryBad', 'bad', 'okay', 'good', 'excellent'] as const;

interface Props {
  of?: 'driver' | 'food';
  value: number | undefined;
  /** Tapping the chosen star again clears it, for someone who only wants to block. */
  onChange: (stars: number | undefined) => void;
}

export function Stars({ of = 'driver', value = 0, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const verdict = verdicts[value - 1];
  const food = of === 'food';
  return (
    <View className="items-center">
      <View role="radiogroup" aria-label={t(food ? 'feedback.food.question' : 'feedback.stars')} className="flex-row">
        {verdicts.map((each, index) => (
          <Touchable
            repeatable
            key={each}
            role="radio"
            aria-checked={each === verdict}
            aria-label={food ? t('feedback.food.mark', { stars: index + 1 }) : t('feedback.star', { count: index + 1 })}
            onPress={() => onChange(each === verdict ? undefined : index + 1)}
            className={`items-center justify-center active:opacity-60 ${food ? 'h-12 w-12' : 'h-14 w-14'}`}
          >
            <Art name={index < value ? 'star' : 'star-empty'} size={food ? 38 : 48} />
          </Touchable>
        ))}
      </View>
      <Text variant={verdict ? 'smallStrong' : 'small'} aria-live="polite">
        {t(verdict ? `feedback.verdicts.${verdict}` : 'feedback.tapAStar')}
      </Text>
    </View>
  );
}
