import type { RestaurantOrder } from '@moto/contract/orders';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { QueryView, Skeleton } from '@/component/common';
import { EmptyMenuBanner } from '../DeskBanners';
import { DeskFrame } from '../DeskFrame';
import { useBoard, type Board } from '../queries';
import { DayTotals } from './DayTotals';
import { lanes, ordersByLane } from './lanes';
import { LaneColumn, LaneTabs } from './LaneViews';
import { OrderSheet } from './OrderSheet';

/** An upright tablet has room to keep New in sight, beside the other two lanes. */
const TWO_COLUMNS_FROM = 680;
const THREE_COLUMNS_FROM = 1000;

function Lanes({ board, onMore }: { board: Board; onMore: (order: RestaurantOrder) => void }): ReactNode {
  const { width } = useWindowDimensions();
  const props = { orders: ordersByLane(board.orders), onMore };
  const totals = <DayTotals today={board.today} />;
  if (width < TWO_COLUMNS_FROM) return <LaneTabs among={lanes} foot={totals} {...props} />;
  return (
    <>
      <View className="flex-1 flex-row gap-3 pt-1">
        <LaneColumn lane="new" {...props} />
        {width >= THREE_COLUMNS_FROM ? (
          <>
            <LaneColumn lane="preparing" {...props} />
            <LaneColumn lane="ready" {...props} />
          </>
        ) : (
          <LaneTabs among={['preparing', 'ready']} {...props} />
        )}
      </View>
      {totals}
    </>
  );
}

export default function BoardScreen(): ReactNode {
  const board = useBoard();
  const [openId, setOpenId] = useState<string>();
  const opened = board.data?.orders.find(({ id, endedAt }) => id === openId && !endedAt);
  return (
    <DeskFrame tab="PartnerHome">
      <View className="flex-1 px-4">
        {board.data?.orders.length === 0 && <EmptyMenuBanner />}
        <QueryView query={board} skeleton={<Skeleton rows={2} height={180} />}>
          {(data) => <Lanes board={data} onMore={({ id }) => setOpenId(id)} />}
        </QueryView>
      </View>
      {opened && <OrderSheet order={opened} onClose={() => setOpenId(undefined)} />}
    </DeskFrame>
  );
}
