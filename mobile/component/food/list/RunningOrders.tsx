import { orderSteps } from '@moto/contract/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Art, Card, Icon, ListRow, ProgressRing } from '@/component/common';
import { goTo } from '@/services/navigation';
import { formatTime } from '@/utils/format';
import { headline, stepIndex } from '../tracking/progress';
import { useOwnOrders } from '../useOwnOrders';

/** A banner for each order under way. */
export function RunningOrders(): ReactNode {
  const { t } = useTranslation();
  return useOwnOrders('running').map((order) => (
    <Card key={order.id} tone="live" onPress={() => goTo('OrderTracking', { id: order.id })}>
      <ListRow
        leading={
          <ProgressRing share={(stepIndex(order) + 1) / orderSteps.length} size={52}>
            <Art name={order.restaurant.art} size={28} />
          </ProgressRing>
        }
        title={headline(order)}
        subtitle={[order.restaurant.name, order.etaAt && t('food.tracking.around', { time: formatTime(order.etaAt) })]
          .filter(Boolean)
          .join(' · ')}
        trailing={<Icon name="chevron-forward" size={18} />}
      />
    </Card>
  ));
}
