import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/component/common';
import { formatMoney } from '@/utils/format';
import type { Board } from '../queries';

export function DayTotals({ today }: Pick<Board, 'today'>): ReactNode {
  const { t } = useTranslation();
  const figures = {
    delivered: String(today.delivered),
    sales: formatMoney(today.salesKurus),
    lost: String(today.lost),
  };
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-1 px-2 py-2.5">
      {(['delivered', 'sales', 'lost'] as const).map((name) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={`${t(`partner.today.${name}`)} ${figures[name]}`}
          className="shrink items-center"
        >
          <Text variant="strong">{figures[name]}</Text>
          <Text variant="caption" className="text-center">
            {t(`partner.today.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
