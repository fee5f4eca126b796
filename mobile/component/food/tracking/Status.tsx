import type { CustomerOrder } from '@moto/contract/orders';
import { MINUTE, SECOND } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/component/common';
import { isOnDetour } from '@/component/jobs/EarlierStop';
import { ALMOST_THERE_S, useDriverProgress, type FollowedDriver } from '@/component/map';
import { serverNow, useNow } from '@/services/clock';
import { formatDuration, formatSlot, formatTime } from '@/utils/format';
import { useCramped } from '@/utils/useCramped';
import { headline, isFindingCourier } from './progress';

interface Props {
  order: CustomerOrder;
  courier: FollowedDriver;
}

/** On the last leg it follows the courier's live position; before that, and when the position is stale, the server's estimate. */
function useEta({ order, courier }: Props): string {
  const { t } = useTranslation();
  const now = useNow(5 * SECOND);
  const { etaS, staleS } = useDriverProgress(courier);
  const liveS = order.driver?.position && !isOnDetour(order.driver) && staleS === null ? etaS : null;
  const leftS = liveS ?? (Date.parse(order.etaAt ?? '') - now) / SECOND;
  if (order.unreachable) return t('food.tracking.atDoor');
  if (isFindingCourier(order, serverNow())) return t('food.tracking.findingCourier');
  if (leftS >= ALMOST_THERE_S) return t('food.tracking.arrivesIn', { time: formatDuration(leftS) });
  const overdue = leftS * SECOND < -MINUTE && order.status !== 'arriving';
  return t(overdue ? 'food.tracking.late' : 'food.tracking.anyMoment');
}

/** Where the order stands, and when it comes. No time is promised until the kitchen has named its own. */
export function Status({ order, courier }: Props): ReactNode {
  const { t } = useTranslation();
  const eta = useEta({ order, courier });
  const cramped = useCramped();
  const [small, large] =
    order.status === 'placed'
      ? [t('food.tracking.answerBy', { time: formatTime(order.answerBy) }), headline(order)]
      : [headline(order), order.status === 'scheduled' && order.deliverAt ? formatSlot(order.deliverAt) : eta];
  return (
    <View className="grow basis-1/2">
      <Text variant="small" aria-live="polite">
        {small}
      </Text>
      <Text role="heading" aria-level={2} variant={cramped ? 'heading' : 'title'}>
        {large}
      </Text>
      {order.etaAt && isFindingCourier(order, serverNow()) && (
        <Text variant="small">{t('jobs.expectedAround', { time: formatTime(order.etaAt) })}</Text>
      )}
    </View>
  );
}
