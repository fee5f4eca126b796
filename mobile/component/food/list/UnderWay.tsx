import { orderSteps } from '@moto/contract/order-steps';
import type { CustomerOrder } from '@moto/contract/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Art, Card, ChipRow, Icon, ListRow, ProgressRing } from '@/component/common';
import { RunningRide, useRunningRide } from '@/component/rides/RunningRide';
import { goTo } from '@/services/navigation';
import { formatTime } from '@/utils/format';
import { headline, stepIndex } from '../tracking/progress';
import { useOwnOrders } from '../useOwnOrders';

function OrderBanner({ order, className }: { order: CustomerOrder; className: string }): ReactNode {
  const { t } = useTranslation();
  const { id, restaurant, etaAt } = order;
  const eta = etaAt && order.status !== 'placed' ? [t('food.tracking.around', { time: formatTime(etaAt) })] : [];
  return (
    <Card
      bare
      tone={order.unreachable ? 'trouble' : 'live'}
      onPress={() => goTo('OrderTracking', { id })}
      className={`justify-center px-3 py-2 ${className}`}
    >
      <ListRow
        leading={
          <ProgressRing share={(stepIndex(order) + 1) / orderSteps.length} size={48}>
            <Art name={restaurant.art} size={26} />
          </ProgressRing>
        }
        title={headline(order)}
        subtitle={[restaurant.name, ...eta].join(' · ')}
        trailing={<Icon name="chevron-forward" size={18} />}
      />
    </Card>
  );
}

/** A banner for each order and ride under way. Several stand side by side, to leave room for the list. */
export function UnderWay(): ReactNode {
  const orders = useOwnOrders('running');
  const ride = useRunningRide();
  const { fontScale } = useWindowDimensions();
  const count = orders.length + (ride ? 1 : 0);
  if (count === 0) return null;
  const width = count === 1 ? 'w-full' : fontScale > 1.3 ? 'w-[340px]' : 'w-[280px]';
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
  return <View className="px-5 pb-2 pt-1">{count > 1 ? <ChipRow>{banners}</ChipRow> : banners}</View>;
}
