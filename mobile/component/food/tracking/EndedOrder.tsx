import type { CustomerOrder } from '@moto/contract/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContactRow } from '@/component/calls/ContactRow';
import { Button, LinkButton, Screen, SuccessView } from '@/component/common';
import { DeliveryQuestion } from '@/component/feedback/DeliveryQuestion';
import { RateButton } from '@/component/feedback/RateButton';
import { PaymentOutcome } from '@/component/payments/PaymentOutcome';
import { ComplaintButton } from '@/component/support/ComplaintButton';
import { goHome, goTo } from '@/services/navigation';
import { formatTime } from '@/utils/format';
import { DoorPhoto } from '../DoorPhoto';
import { ReorderButton } from '../ReorderButton';
import { headline } from './progress';

/** Delivered, rejected or cancelled: why, and what became of the money. */
export function EndedOrder({ order }: { order: CustomerOrder }): ReactNode {
  const { t } = useTranslation();
  const { id, restaurant, endReason, endedAt } = order;
  const delivered = order.status === 'delivered';
  const inDoubt = order.deliveryCheck === 'asked' || order.deliveryCheck === 'missing';
  const body = delivered
    ? t('food.tracking.deliveredAt', { name: restaurant.name, time: formatTime(endedAt ?? order.createdAt) })
    : t(`food.endReasons.${endReason ?? 'other'}`);
  // Unless the kitchen said no, the same dishes may still be wanted: with one more, or at another address.
  const worthRepeating = ['customer', 'no_courier', 'agent', 'restaurant_closed', 'service_stopped'].includes(
    endReason ?? '',
  );
  const footer = (
    <>
      {delivered && <RateButton jobId={id} kind="order" />}
      {worthRepeating && <ReorderButton order={order} variant="outline" />}
      <Button
        variant={delivered ? 'secondary' : 'primary'}
        label={t(delivered ? 'common.done' : 'food.browse')}
        onPress={() => goHome('FoodTab')}
      />
    </>
  );
  return (
    <Screen left="close" title={`#${order.code}`} footer={footer}>
      <SuccessView
        art={delivered && !inDoubt ? 'party' : 'fork-and-knife-with-plate'}
        title={
          inDoubt ? t('feedback.delivery.marked') : order.doorPhotoUntil ? t('food.doorPhoto.left') : headline(order)
        }
        body={inDoubt ? restaurant.name : body}
      >
        <DoorPhoto order={order} />
        <DeliveryQuestion orderId={id} />
        <PaymentOutcome job={order} />
        <ComplaintButton order={order} />
        <ContactRow job={order} to="driver" tone="outline" small />
        <ContactRow job={order} to="restaurant" tone="outline" small />
        <View className="flex-row flex-wrap justify-evenly gap-x-3">
          <LinkButton
            icon="receipt-outline"
            label={t('history.receipt')}
            onPress={() => goTo('OrderReceipt', { id })}
          />
          <LinkButton
            icon="help-buoy-outline"
            label={t('food.help')}
            onPress={() => goTo('NewTicket', { jobId: id })}
          />
        </View>
      </SuccessView>
    </Screen>
  );
}
