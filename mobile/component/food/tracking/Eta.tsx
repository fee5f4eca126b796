import type { CustomerOrder } from '@moto/contract/orders';
import { MINUTE, SECOND } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/component/common';
import { useDriverProgress, type FollowedDriver } from '@/component/map';
import { useNow } from '@/services/clock';
import { formatDuration } from '@/utils/format';

/** On the road it follows the courier's live position; before that, and when the position is stale, the server's estimate. */
export function Eta({ order, courier }: { order: CustomerOrder; courier: FollowedDriver }): ReactNode {
  const { t } = useTranslation();
  const now = useNow(5 * SECOND);
  const { etaS, staleS } = useDriverProgress(courier);
  const liveS = order.driver?.position && staleS === null ? etaS : null;
  const leftS = liveS ?? (Date.parse(order.etaAt ?? '') - now) / SECOND;
  const overdue = leftS * SECOND < -MINUTE && order.status !== 'arriving';
  const soon = overdue ? t('food.tracking.late') : t('food.tracking.anyMoment');
  const estimate = leftS >= 30 ? t('food.tracking.arrivesIn', { time: formatDuration(leftS) }) : soon;
  return (
    <Text role="heading" aria-level={2} variant="title">
      {order.unreachable ? t('food.tracking.atDoor') : estimate}
    </Text>
  );
}
