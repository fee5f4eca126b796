import type { CustomerOrder, OrderLine } from '@moto/contract/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addressDetails, addressTitle } from '@/component/addresses/wording';
import { Divider, ListRow, QueryView, Screen, Text } from '@/component/common';
import { ReorderButton } from '@/component/food/ReorderButton';
import { Totals } from '@/component/food/Totals';
import { lineDetails } from '@/component/food/wording';
import { useOwnOrder } from '@/component/jobs/queries';
import type { ScreenProps } from '@/services/navigation';
import { formatMoney, formatTime } from '@/utils/format';
import { Receipt } from './Receipt';

function Line({ line }: { line: OrderLine }): ReactNode {
  const { t } = useTranslation();
  const details = line.removed ? t('history.removed') : lineDetails(line);
  const struck = line.removed ? 'line-through' : 'no-underline';
  return (
    <View className="flex-row flex-wrap justify-end gap-x-2">
      <Text variant="strong" color="body">
        {line.qty} ×
      </Text>
      <View className="grow basis-[45%]">
        <Text variant="strong" className={struck}>
          {line.nameSnapshot}
        </Text>
        {details ? <Text variant="small">{details}</Text> : null}
      </View>
      <Text className={struck}>{formatMoney(line.unitPriceKurus * line.qty)}</Text>
    </View>
  );
}

function Delivery({ order: { address, wishes, note, steps } }: { order: CustomerOrder }): ReactNode {
  const { t } = useTranslation();
  const asked = [
    ...(['dontRing', 'leaveAtDoor', 'noCutlery'] as const).map((wish) => wishes[wish] && t(`food.wishes.${wish}`)),
    wishes.payingWithKurus && t('history.payingWith', { amount: formatMoney(wishes.payingWithKurus) }),
    ...[address.note, note].map((text) => text && `“${text}”`),
  ].filter(Boolean);
  return (
    <>
      <ListRow icon="location" iconTone="soft" title={addressTitle(address)} subtitle={addressDetails(address)} />
      {asked.length > 0 && <Text variant="small">{asked.join(' · ')}</Text>}
      <Divider />
      <View className="flex-row flex-wrap gap-y-2">
        {steps.map(({ status, at }) => (
          <View key={status} className="min-w-[33%] pr-2">
            <Text variant="caption">{t(`food.statuses.${status}`)}</Text>
            <Text variant="smallStrong">{formatTime(at)}</Text>
          </View>
        ))}
      </View>
    </>
  );
}

export default function OrderReceiptScreen({ route }: ScreenProps<'OrderReceipt'>): ReactNode {
  const { t } = useTranslation();
  const query = useOwnOrder(route.params.id);
  const ended = query.data?.endedAt ? query.data : null;
  return (
    <Screen
      title={t(query.data && !ended ? 'history.details' : 'history.receipt')}
      footer={ended && <ReorderButton order={ended} />}
    >
      <QueryView query={query}>
        {(order) => (
          <Receipt
            job={order}
            endReason={order.endReason && t(`food.endReasons.${order.endReason}`)}
            items={
              <>
                {order.items.map((line, index) => (
                  <Line key={index} line={line} />
                ))}
                <Divider />
                <Totals amounts={order} />
              </>
            }
            places={<Delivery order={order} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
