import type { RestaurantOrder } from '@moto/contract/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallButton } from '@/component/calls/CallButton';
import { ContactRow } from '@/component/calls/ContactRow';
import { Card, LinkButton, StatusChip, Text } from '@/component/common';
import { formatDateTime } from '@/utils/format';
import { OrderContents, OrderHeading } from '../board/OrderParts';

export function PastOrder({ order, onOpen }: { order: RestaurantOrder; onOpen?: () => void }): ReactNode {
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
      {order.refunds.length > 0 && (
        <StatusChip tone="info" icon="arrow-undo" label={t('refunds.hasRefund')} className="self-start" />
      )}
      <ContactRow job={order} to="customer" tone="outline" small />
      <CallButton job={order} to="driver" variant="pill" tone="outline" small />
      {onOpen && (
        <LinkButton
          icon="receipt-outline"
          label={t('history.details')}
          name={`${t('history.details')}: #${order.code}`}
          onPress={onOpen}
          className="-mb-2 self-start"
        />
      )}
    </Card>
  );
}
