import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen, Skeleton } from '@/component/common';
import { useLeadToFeedback } from '@/component/feedback/useLeadToFeedback';
import type { ScreenProps } from '@/services/navigation';
import { isFromThisRun } from '@/services/queryClient';
import { showToast } from '@/services/toast';
import { formatMoney } from '@/utils/format';
import { EndedOrder } from './tracking/EndedOrder';
import { LiveOrder } from './tracking/LiveOrder';
import { useOwnOrder } from './useOwnOrders';

export default function OrderTrackingScreen({ route }: ScreenProps<'OrderTracking'>): ReactNode {
  const { t } = useTranslation();
  const query = useOwnOrder(route.params.id);
  const { data: order, error, refetch } = query;
  useLeadToFeedback({
    jobId: route.params.id,
    kind: 'order',
    running: order?.endedAt === null && isFromThisRun(query),
    // Food left at the door is news that a passing notice could let the customer miss.
    finished: order?.status === 'delivered' && !order.wishes.leaveAtDoor,
    onLeave: () => {
      const cash = order?.paymentStatus === 'cash_due' && {
        body: t('food.tracking.payCash', { total: formatMoney(order.totalKurus) }),
      };
      showToast({ title: t('food.notices.deliver'), tone: 'success', ...cash });
    },
  });
  if (order) return order.endedAt ? <EndedOrder order={order} /> : <LiveOrder key={order.id} order={order} />;
  return (
    <Screen title={t('food.tracking.title')}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
    </Screen>
  );
}
