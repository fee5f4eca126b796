import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen, Skeleton } from '@/component/common';
import type { ScreenProps } from '@/services/navigation';
import { EndedOrder } from './tracking/EndedOrder';
import { LiveOrder } from './tracking/LiveOrder';
import { useOwnOrder } from './useOwnOrders';

export default function OrderTrackingScreen({ route }: ScreenProps<'OrderTracking'>): ReactNode {
  const { t } = useTranslation();
  const { data: order, error, refetch } = useOwnOrder(route.params.id);
  if (order) return order.endedAt ? <EndedOrder order={order} /> : <LiveOrder key={order.id} order={order} />;
  return (
    <Screen title={t('food.tracking.title')}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
    </Screen>
  );
}
