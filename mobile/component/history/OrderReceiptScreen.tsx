import type { CustomerOrder, OrderLine } from '@moto/contract/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addressDetails, addressTitle } from '@/component/addresses/wording';
import { Divider, ListRow, QueryView, Screen, Text } from '@/component/common';
import { ReorderButton } from '@/component/food/ReorderButton';
import { Totals } from '@/component/food/Totals';
import { useOwnOrder } from '@/component/jobs/queries';
import type { ScreenProps } from '@/services/navigation';
import { formatMoney, formatSlot, formatTime } from '@/utils/format';
import { dishLine } from './lines';
import { Receipt } from './Receipt';

function Line({ line }: { line: OrderLine }): ReactNode {
  const { qty, name, details, amount, struck } = dishLine(line);
  const decoration = struck ? 'line-through' : 'no-underline';
  return (
    <View className="flex-row flex-wrap justify-end gap-x-2">
      <Text variant="strong" color="body">
        {qty}
      </Text>
      <View className="grow basis-[45%]">
        <Text variant="strong" className={decoration}>
          {name}
        </Text>
        {details ? <Text variant="small">{details}</Text> : null}
      </View>
      <Text className={decoration}>{amount}</Text>
    </View>
  );
}

function Delivery({ order: { address, wishes, note, steps, deliverAt } }: { order: CustomerOrder }): ReactNode {
  const { t } = useTranslation();
  const asked = [
    ...(['dontRing', 'leaveAtDoor', 'noCutlery'] as const).map((wish) => wishes[wish] && t(`food.wishes.${wish}`)),
    wishes.payingWithKurus && t('history.payingWith', { amount: formatMoney(wishes.payingWithKurus) }),
    ...[address.note, note].map((text) => text && `“${text}”`),
  ].filter(Boolean);
  return (
    <>
      <ListRow icon="location" iconTone="soft" title={addressTitle(address)} subtitle={addressDetails(address)} />
      {deliverAt && (
        <ListRow icon="calendar" iconTone="soft" label={t('history.orderedFor')} title={formatSlot(deliverAt)} />
      )}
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
