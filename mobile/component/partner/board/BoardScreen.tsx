import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, QueryView, Skeleton } from '@/component/common';
import { useCramped } from '@/utils/useCramped';
import { EmptyMenuBanner } from '../PartnerBanners';
import { PartnerFrame } from '../PartnerFrame';
import { useBoard } from '../queries';
import { BoardLanes } from './BoardLanes';
import { ComingOrders } from './ComingOrders';
import { OrderSheet } from './OrderSheet';

export default function BoardScreen(): ReactNode {
  const { t } = useTranslation();
  const cramped = useCramped();
  const board = useBoard();
  const [openId, setOpenId] = useState<string>();
  const opened = board.data?.orders.find(({ id, endedAt }) => id === openId && !endedAt);
  return (
    <PartnerFrame tab="PartnerHome">
      <View className="flex-1 px-4">
        {board.data?.orders.length === 0 && <EmptyMenuBanner />}
        {board.data?.noCourier && board.data.orders.some(({ status }) => status === 'placed') && (
          <Banner
            icon="scooter"
            title={t('jobs.noCourier.title')}
            body={cramped ? undefined : t('jobs.noCourier.kitchen')}
            className="mb-2"
          />
        )}
        {board.data && <ComingOrders orders={board.data.coming} />}
        <QueryView query={board} skeleton={<Skeleton rows={2} height={180} />}>
          {(data) => <BoardLanes board={data} onMore={({ id }) => setOpenId(id)} />}
        </QueryView>
      </View>
      {opened && <OrderSheet order={opened} onClose={() => setOpenId(undefined)} />}
    </PartnerFrame>
  );
}
