import type { Totals as Amounts } from '@moto/contract/basket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ValueRow } from '@/component/common';
import { TotalRows } from '@/component/payments/TotalRows';
import { formatMoney } from '@/utils/format';

export function Totals({ amounts }: { amounts: Amounts & { creditKurus: number } }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <ValueRow label={t('food.subtotal')} value={formatMoney(amounts.subtotalKurus)} />
      <ValueRow label={t('food.deliveryFee')} value={formatMoney(amounts.deliveryFeeKurus)} />
      <TotalRows priceKurus={amounts.totalKurus} creditKurus={amounts.creditKurus} />
    </View>
  );
}
