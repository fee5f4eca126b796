import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '@/component/common';
import { useLeadToFeedback } from '@/component/feedback/useLeadToFeedback';
import { useOwnOrder } from '@/component/jobs/queries';
import type { ScreenProps } from '@/services/navigation';
import { isFromThisRun } from '@/services/queryClient';
import { EndedOrder } from './tracking/EndedOrder';
import { LiveOrder } from './tracking/LiveOrder';

export default function OrderTrackingScreen({ route }: ScreenProps<'OrderTracking'>): ReactNode {
  const { t } = useTranslation();
  const query = useOwnOrder(route.params.id);
  const order = query.data;
  useLeadToFeedback({
    jobId: route.params.id,
    kind: 'order',
    running: order?.endedAt === null && isFromThisRun(query),
    // Food left at the door is news that must be read first.
    finished: order?.status === 'delivered' && !order.wishes.leaveAtDoor,
  });
  if (order) return order.endedAt ? <EndedOrder order={order} /> : <LiveOrder key={order.id} order={order} />;
  return (
    <Screen title={t('food.tracking.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
