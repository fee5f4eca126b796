import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/component/common';
import { formatMoney } from '@/utils/format';
import type { Board } from '../queries';

export function DayTotals({ today }: Pick<Board, 'today'>): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const figures = {
    delivered: String(today.delivered),
    sales: formatMoney(today.salesKurus),
    lost: String(today.lost),
  };
  return (
    <View className="w-full max-w-[520px] flex-row flex-wrap gap-x-2 gap-y-1 self-center px-2 py-2.5">
      {(['delivered', 'sales', 'lost'] as const).map((name) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={`${t(`partner.today.${name}`)} ${figures[name]}`}
          className="shrink grow items-center"
          style={{ flexBasis: 80 * fontScale }}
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
