import type { RestaurantOrder } from '@moto/contract/orders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Art, CountBadge, CountTabs, QueryView, Skeleton, Text } from '@/component/common';
import { useWide } from '@/utils/useWide';
import { WaitingBanner } from '../DeskBanners';
import { DeskFrame } from '../DeskFrame';
import { useBoard } from '../queries';
import { DayTotals } from './DayTotals';
import { lanes, ordersByLane, useShownLane, type Lane, type OrdersByLane } from './lanes';
import { OrderCard } from './OrderCard';
import { OrderSheet } from './OrderSheet';

const emptyArt = { new: 'bell', preparing: 'cook', ready: 'scooter' } as const;

interface LanesProps {
  orders: OrdersByLane;
  onMore: (order: RestaurantOrder) => void;
}

function LaneCards({ lane, orders, onMore }: LanesProps & { lane: Lane }): ReactNode {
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

function Columns(props: LanesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-1 flex-row gap-3 px-4 pt-1">
      {lanes.map((lane) => (
        <View
          key={lane}
          role="region"
          aria-label={t(`partner.board.lanes.${lane}`)}
          className="flex-1 overflow-hidden rounded-card bg-field"
        >
          <View className="flex-row items-center gap-2 px-4 py-3">
            <Text role="heading" aria-level={2} variant="heading">
              {t(`partner.board.lanes.${lane}`)}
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
      ))}
    </View>
  );
}

function Tabs(props: LanesProps): ReactNode {
  const { t } = useTranslation();
  const [lane, showLane] = useShownLane(props.orders);
  const tabs = lanes.map((key) => ({ key, label: t(`partner.board.lanes.${key}`), count: props.orders[key].length }));
  return (
    <>
      <CountTabs tabs={tabs} value={lane} onChange={showLane} className="mx-4" />
      <ScrollView contentContainerClassName="grow gap-3 px-4 py-3">
        <LaneCards lane={lane} {...props} />
      </ScrollView>
      <View className="px-4">{lane !== 'new' && <WaitingBanner onShow={() => showLane('new')} />}</View>
    </>
  );
}

export default function BoardScreen(): ReactNode {
  const board = useBoard();
  const Lanes = useWide() ? Columns : Tabs;
  const [openId, setOpenId] = useState<string>();
  const opened = board.data?.orders.find(({ id, endedAt }) => id === openId && !endedAt);
  const skeleton = (
    <View className="p-4">
      <Skeleton height={180} />
    </View>
  );
  return (
    <DeskFrame tab="PartnerHome">
      <QueryView query={board} skeleton={skeleton}>
        {({ orders, today }) => (
          <>
            <Lanes orders={ordersByLane(orders)} onMore={({ id }) => setOpenId(id)} />
            <DayTotals today={today} />
          </>
        )}
      </QueryView>
      {opened && <OrderSheet order={opened} onClose={() => setOpenId(undefined)} />}
    </DeskFrame>
  );
}
