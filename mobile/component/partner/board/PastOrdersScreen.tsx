import type { RestaurantOrder } from '@moto/contract/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallButton } from '@/component/calls/CallButton';
import { ContactRow } from '@/component/calls/ContactRow';
import { Card, PagedList, StatusChip, Text } from '@/component/common';
import { formatDateTime } from '@/utils/format';
import { DeskFrame } from '../DeskFrame';
import { useBoard, useRestaurantOrders } from '../queries';
import { DayTotals } from './DayTotals';
import { OrderContents, OrderHeading } from './OrderParts';

function PastOrder({ order }: { order: RestaurantOrder }): ReactNode {
  const { t } = useTranslation();
  const { status, endReason, endedAt } = order;
  return (
    <Card className="gap-2">
      <OrderHeading order={order}>
        <View className="grow items-end gap-1">
          <StatusChip
            tone={status === 'delivered' ? 'success' : endedAt ? 'danger' : 'brand'}
            label={t(`food.statuses.${status}`)}
          />
          <Text variant="caption">{formatDateTime(order.createdAt)}</Text>
        </View>
      </OrderHeading>
      <OrderContents order={order} />
      {endReason && <Text variant="small">{t(`partner.reasons.${endReason}`)}</Text>}
      <ContactRow job={order} to="customer" tone="outline" small />
      <CallButton job={order} to="driver" variant="pill" tone="outline" small />
    </Card>
  );
}

/** Every order, so that one on the road, which has left the board, can still be looked up and called about. */
export default function PastOrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const orders = useRestaurantOrders();
  const today = useBoard().data?.today;
  return (
    <DeskFrame tab="PartnerHistory">
      <PagedList
        query={orders}
        header={
          today && (
            <Card tone="grey" bare>
              <DayTotals today={today} />
            </Card>
          )
        }
        renderItem={(order) => (order.audience === 'restaurant' ? <PastOrder order={order} /> : <View />)}
        empty={{ art: 'receipt', title: t('partner.history.empty'), body: t('partner.history.emptyBody') }}
      />
    </DeskFrame>
  );
}
