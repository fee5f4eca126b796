import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { daysOf, eachDay, formatDay, type Period } from '@/component/books/periods';
import { Card, PINNED_TEXT_SCALE, Text } from '@/component/common';
import { formatMoney } from '@/utils/format';
import { useBooksSummary } from './queries';

const BAR_HEIGHT = 110;

/** Sales by day. A single day is shown in black, among the others of its week. */
export function SalesChart({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  const days = daysOf(period.span === 'day' ? { ...period, span: 'week' } : period);
  const booked = useBooksSummary(days).data?.days ?? [];
  const highest = Math.max(0, ...booked.map(({ salesKurus }) => salesKurus));
  if (highest === 0) return null;
  const spoken = booked.map(({ day, salesKurus }) => `${formatDay(day)}: ${formatMoney(salesKurus)}`).join(', ');
  const labelEvery = period.span === 'month' ? 5 : 1;
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong">{t('books.salesByDay')}</Text>
        <Text variant="caption">{t('books.bestDay', { amount: formatMoney(highest) })}</Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={spoken}
        className={`flex-row ${period.span === 'month' ? 'gap-0.5' : 'gap-2'}`}
      >
        {eachDay(days).map((day, index) => {
          const salesKurus = booked.find((each) => each.day === day)?.salesKurus ?? 0;
          const color =
            period.span === 'day' && day === period.day ? 'bg-ink' : salesKurus > 0 ? 'bg-brand' : 'bg-hairline';
          return (
            <View key={day} className="flex-1 items-center gap-1">
              <View className="w-full justify-end" style={{ height: BAR_HEIGHT }}>
                <View
                  className={`rounded-t-md ${color}`}
                  style={{ height: Math.max(2, (BAR_HEIGHT * salesKurus) / highest) }}
                />
              </View>
              <View className="w-8 items-center">
                <Text variant="tiny" color="body" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
                  {index % labelEvery === 0 ? Number(day.slice(8)) : ' '}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
