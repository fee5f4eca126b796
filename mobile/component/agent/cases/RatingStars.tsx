import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/component/common';

export function RatingStars({ stars, size = 14 }: { stars: number; size?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('agent.cases.stars', { stars })} className="flex-row">
      {[1, 2, 3, 4, 5].map((nth) => (
        <Icon
          key={nth}
          size={size}
          name={nth <= stars ? 'star' : 'star-outline'}
          color={nth <= stars ? 'danger' : 'line'}
        />
      ))}
    </View>
  );
}
