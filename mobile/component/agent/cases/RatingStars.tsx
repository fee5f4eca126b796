import type { CaseSummary } from '@moto/contract/desk';
import { policy } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/component/common';

function Marks({ stars, size }: { stars: number; size: number }): ReactNode {
  const { t } = useTranslation();
  const color = stars <= policy.feedback.escalatesAtStars ? 'danger' : 'ink';
  return (
    <View accessible role="img" aria-label={t('agent.cases.stars', { stars })} className="flex-row">
      {[1, 2, 3, 4, 5].map((nth) => (
        <Icon
          key={nth}
          size={size}
          name={nth <= stars ? 'star' : 'star-outline'}
          color={nth <= stars ? color : 'line'}
        />
      ))}
    </View>
  );
}

/** With a mark for the food, each row says whom it is about. */
export function RatingStars({
  rating,
  size = 14,
}: {
  rating: NonNullable<CaseSummary['rating']>;
  size?: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="shrink flex-row flex-wrap gap-x-3">
      {(['stars', 'foodStars'] as const).map((of) => {
        const stars = rating[of];
        return stars === null ? null : (
          <View key={of} className="flex-row items-center gap-1">
            {rating.foodStars !== null && <Text variant="label">{t(`agent.cases.marks.${of}`)}</Text>}
            <Marks stars={stars} size={size} />
          </View>
        );
      })}
    </View>
  );
}
