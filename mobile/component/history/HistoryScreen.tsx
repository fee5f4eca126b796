import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountTabs, PagedList, Screen, Skeleton } from '@/component/common';
import { isOwn } from '@/component/jobs/ownJobs';
import { useOrderHistory, useRideHistory } from '@/component/jobs/queries';
import { goHome, type ScreenProps } from '@/services/navigation';
import { JobCard } from './JobCard';

const skeleton = <Skeleton rows={4} height={130} />;

function Orders(): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useOrderHistory()}
      renderItem={(order) => <>{isOwn(order) && <JobCard job={order} />}</>}
      skeleton={skeleton}
      empty={{
        art: 'receipt',
        title: t('history.noOrders'),
        body: t('history.emptyBody'),
        action: { label: t('food.browse'), onPress: () => goHome('FoodTab') },
      }}
    />
  );
}

function Rides(): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useRideHistory()}
      renderItem={(ride) => <JobCard job={ride} />}
      skeleton={skeleton}
      empty={{
        art: 'motorcycle',
        title: t('history.noRides'),
        body: t('history.emptyBody'),
        action: { label: t('history.bookRide'), onPress: () => goHome('RideTab') },
      }}
    />
  );
}

export default function HistoryScreen({ route, navigation }: ScreenProps<'History'>): ReactNode {
  const { t } = useTranslation();
  const kind = route.params?.kind === 'ride' ? 'ride' : 'order';
  const tabs = [
    { key: 'order', label: t('history.orders') },
    { key: 'ride', label: t('history.rides') },
  ] as const;
  return (
    <Screen title={t('history.title')} scroll={false}>
      <CountTabs
        tabs={tabs}
        value={kind}
        onChange={(chosen) => navigation.setParams({ kind: chosen })}
        className="mx-5 mb-1"
      />
      {kind === 'order' ? <Orders /> : <Rides />}
    </Screen>
  );
}
