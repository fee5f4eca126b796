import type { City, SilentRestaurant } from '@moto/contract/desk-city';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Card, ListRow, QueryView, SectionTitle, Skeleton, StatTile } from '@/component/common';
import { goTo } from '@/services/navigation';
import { formatNumber } from '@/utils/format';
import { useWide } from '@/utils/useWide';
import { CourierMap } from './CourierMap';
import { PauseButton, PauseNotice } from './PauseControls';
import { useCity } from './queries';

function Counts({ city: { jobs, couriers } }: { city: City }): ReactNode {
  const { t } = useTranslation();
  const width = useWide() ? 'basis-1/5' : 'basis-2/5';
  const counts = { ...jobs, ...couriers };
  return (
    <View className="flex-row flex-wrap gap-2">
      {(['running', 'waiting', 'free', 'busy'] as const).map((key) => (
        <StatTile
          key={key}
          value={formatNumber(counts[key])}
          label={t(`agent.city.count.${key}`)}
          className={`grow ${width}`}
        />
      ))}
    </View>
  );
}

/** Each row leads to one of the restaurant's orders, from which an agent can write or call. */
function NotAnswering({ restaurants }: { restaurants: SilentRestaurant[] }): ReactNode {
  const { t } = useTranslation();
  if (restaurants.length === 0) return null;
  return (
    <Card tone="trouble" className="gap-2">
      <SectionTitle title={t('agent.city.notAnswering')} />
      {restaurants.map(({ id, name, waiting, missed, jobId }) => (
        <ListRow
          key={id}
          icon="restaurant-outline"
          iconTone="danger"
          title={name}
          subtitle={
            waiting > 0
              ? t('agent.city.ordersWaiting', { count: waiting })
              : t('agent.city.ordersMissed', { count: missed })
          }
          onPress={() => (jobId ? goTo('StuckJobs', { id: jobId }) : goTo('DeskRestaurants', { id }))}
        />
      ))}
    </Card>
  );
}

export function CityOverview(): ReactNode {
  const { t } = useTranslation();
  const query = useCity();
  const wide = useWide();
  return (
    <View className="gap-3">
      <PauseNotice />
      {query.isRefetchError && <Banner tone="danger" icon="cloud-offline" title={t('agent.city.stale')} />}
      <QueryView query={query} skeleton={<Skeleton rows={2} height={140} />}>
        {(city) => (
          <>
            <Counts city={city} />
            <CourierMap cells={city.couriers.cells} className={wide ? 'h-[400px]' : 'h-52'} />
            <NotAnswering restaurants={city.notAnswering} />
          </>
        )}
      </QueryView>
      <PauseButton />
    </View>
  );
}
