import type { RestaurantOrder } from '@moto/contract/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CountTabs } from '@/component/common';
import type { Board } from '../queries';
import { WaitingBar } from '../WaitingBar';
import { DayTotals } from './DayTotals';
import { LaneView } from './LaneView';
import { lanesAsTabs, ordersByLane, useShownLane, type Lane } from './lanes';

/** One tree for one, two and three columns, so that turning a tablet leaves the lane in use as it was. */
export function BoardLanes({ board, onMore }: { board: Board; onMore: (order: RestaurantOrder) => void }): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const orders = ordersByLane(board.orders);
  const asTabs = lanesAsTabs(width / fontScale);
  const [shown, show] = useShownLane(orders, asTabs);
  const oneColumn = asTabs.includes('new');
  const totals = <DayTotals today={board.today} />;
  const tabs = (
    <CountTabs
      tabs={asTabs.map((key) => ({ key, label: t(`partner.board.lanes.${key}`), count: orders[key].length }))}
      value={shown}
      onChange={show}
    />
  );
  const view = (lane: Lane): ReactNode =>
    (lane === shown || !asTabs.includes(lane)) && (
      <LaneView
        lane={lane}
        orders={orders[lane]}
        asTab={asTabs.includes(lane)}
        foot={oneColumn && totals}
        onTouch={() => show(lane)}
        onMore={onMore}
      />
    );
  return (
    <>
      {oneColumn && tabs}
      <View className={`flex-1 flex-row gap-3 ${oneColumn ? '' : 'pt-1'}`}>
        {view('new')}
        {!(oneColumn && shown === 'new') && (
          <View className={asTabs.length > 0 ? 'flex-1' : 'flex-[2]'}>
            {asTabs.length > 0 && !oneColumn && tabs}
            <View className="flex-1 flex-row gap-3">
              {view('preparing')}
              {view('ready')}
            </View>
          </View>
        )}
      </View>
      {oneColumn ? shown !== 'new' && <WaitingBar onPress={() => show('new')} className="mb-2" /> : totals}
    </>
  );
}
