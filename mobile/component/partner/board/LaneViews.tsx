import type { RestaurantOrder } from '@moto/contract/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Art, CountBadge, CountTabs, Text } from '@/component/common';
import { WaitingBanner } from '../DeskBanners';
import { useShownLane, type Lane, type Lanes, type OrdersByLane } from './lanes';
import { OrderCard } from './OrderCard';

const emptyArt = { new: 'bell', preparing: 'cook', ready: 'scooter' } as const;

interface Props {
  orders: OrdersByLane;
  onMore: (order: RestaurantOrder) => void;
}

function LaneCards({ lane, orders, onMore }: Props & { lane: Lane }): ReactNode {
  const { t } = useTranslation();
  if (orders[lane].length > 0)
    return orders[lane].map((order) => <OrderCard key={order.id} order={order} onMore={() => onMore(order)} />);
  return (
    <View className="grow items-center justify-center gap-3 p-6">
      <Art name={emptyArt[lane]} size={64} />
      <Text color="body" className="text-center">
        {t(`partner.board.empty.${lane}`)}
      </Text>
    </View>
  );
}

export function LaneColumn({ lane, ...props }: Props & { lane: Lane }): ReactNode {
  const { t } = useTranslation();
  const name = t(`partner.board.lanes.${lane}`);
  return (
    <View role="region" aria-label={name} className="flex-1 overflow-hidden rounded-card bg-field">
      <View className="flex-row items-center gap-2 px-4 py-3">
        <Text role="heading" aria-level={2} variant="heading">
          {name}
        </Text>
        <CountBadge count={props.orders[lane].length} />
        {lane === 'new' && (
          <Text variant="caption" className="flex-1 text-right">
            {t('partner.board.answerWithin')}
          </Text>
        )}
      </View>
      <ScrollView contentContainerClassName="grow gap-2.5 px-2.5 pb-2.5">
        <LaneCards lane={lane} {...props} />
      </ScrollView>
    </View>
  );
}

/** Lanes that share one column. `foot` scrolls with the orders. */
export function LaneTabs({ among, foot, ...props }: Props & { among: Lanes; foot?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [lane, showLane] = useShownLane(props.orders, among);
  const tabs = among.map((key) => ({ key, label: t(`partner.board.lanes.${key}`), count: props.orders[key].length }));
  return (
    <View className="flex-1">
      <CountTabs tabs={tabs} value={lane} onChange={showLane} />
      <ScrollView key={lane} contentContainerClassName="grow gap-3 py-3">
        <LaneCards lane={lane} {...props} />
        {foot}
      </ScrollView>
      {lane !== 'new' && among.includes('new') && <WaitingBanner onShow={() => showLane('new')} className="mb-2" />}
    </View>
  );
}
