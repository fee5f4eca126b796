import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusChip } from '@/component/common';
import { formatNumber } from '@/utils/format';

/** A restaurant's published average. It never has a count, which would tell the kitchen when someone had rated. */
export function Average({ ratingAvg }: { ratingAvg: number | undefined }): ReactNode {
  const { t } = useTranslation();
  if (ratingAvg === undefined) return null;
  const stars = formatNumber(ratingAvg, 1);
  return (
    <View accessible role="img" aria-label={t('food.average', { stars })}>
      <StatusChip icon="star" label={stars} />
    </View>
  );
}
