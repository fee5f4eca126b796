import { orderSteps } from '@moto/contract/order-steps';
import type { CustomerOrder } from '@moto/contract/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Art, Card, ChipRow, Icon, ProgressRing, Text } from '@/component/common';
import { openJob, useOwnOrders, useRunningRide } from '@/component/jobs/queries';
import { RunningRide } from '@/component/rides/RunningRide';
import { serverNow } from '@/services/clock';
import { formatSlot, formatTime } from '@/utils/format';
import { useLargeText } from '@/utils/useLargeText';
import { headline, isFindingCourier, stepIndex } from '../tracking/progress';
import { useSlideWidth } from './useSlideWidth';

function OrderBanner({ order, className }: { order: CustomerOrder; className: string }): ReactNode {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const { restaurant, etaAt } = order;
  const promised = etaAt && order.status !== 'placed' && !order.unreachable;
  const slot = order.status === 'scheduled' && order.deliverAt && formatSlot(order.deliverAt);
  const eta = isFindingCourier(order, serverNow())
    ? t('food.tracking.findingCourier')
    : promised && t('food.tracking.around', { time: formatTime(etaAt) });
  return (
    <Card
      bare
      tone={order.unreachable ? 'trouble' : 'live'}
      onPress={() => openJob(order)}
      className={`flex-row items-center gap-3 px-3 py-2 ${className}`}
    >
      {!largeText && (
        <ProgressRing share={(stepIndex(order) + 1) / orderSteps.length} size={48}>
          <Art name={restaurant.art} size={26} />
        </ProgressRing>
      )}
      <View className="flex-1">
        <Text variant="strong">{headline(order)}</Text>
        <Text variant="small" numberOfLines={1}>
          {[slot || eta, restaurant.name].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Card>
  );
}

const waitsUntil = ({ status, deliverAt }: CustomerOrder): number =>
  status === 'scheduled' && deliverAt ? Date.parse(deliverAt) : 0;

/** A banner for each order and ride under way. Several stand side by side, to leave room for the list. */
export function UnderWay(): ReactNode {
  const orders = [...useOwnOrders('running')].sort((a, b) => waitsUntil(a) - waitsUntil(b));
  const ride = useRunningRide();
  const [slideWidth, largeText] = [useSlideWidth(), useLargeText()];
  const count = orders.length + (ride ? 1 : 0);
  if (count === 0) return null;
  const sideBySide = count > 1 && !largeText;
  const width = sideBySide ? slideWidth : 'w-full';
  const banners = (
    <>
      {orders.map((order) => (
        <OrderBanner key={order.id} order={order} className={width} />
      ))}
      {ride && (
        <View className={width}>
          <RunningRide />
        </View>
      )}
    </>
  );
  return sideBySide ? <ChipRow>{banners}</ChipRow> : banners;
}
