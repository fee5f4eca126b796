import type { Totals as Amounts } from '@moto/contract/basket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, ValueRow } from '@/component/common';
import { formatMoney } from '@/utils/format';

export function Totals({ amounts }: { amounts: Amounts }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <ValueRow label={t('food.subtotal')} value={formatMoney(amounts.subtotalKurus)} />
      <ValueRow label={t('food.deliveryFee')} value={formatMoney(amounts.deliveryFeeKurus)} />
      <Divider className="my-1" />
      <ValueRow total label={t('food.total')} value={formatMoney(amounts.totalKurus)} />
    </View>
  );
}
