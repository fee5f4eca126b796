import { cityFilter } from '@moto/contract/desk-city';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useWide } from '@/utils/useWide';
import { JobCard } from '../jobs/JobCard';
import { JobDetail } from '../jobs/JobDetail';
import { QueueScreen } from '../QueueScreen';
import { useQueueFilters } from '../useQueueFilters';
import { CityOverview } from './CityOverview';
import { useCityJobs } from './queries';

/** The overview stands beside the jobs on a desktop. On a phone it is above them, and makes way for a search. */
export default function CityScreen(): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const { query, searchField, chips, noMatch } = useQueueFilters(t('agent.city.search'), cityFilter.options, (filter) =>
    t(`agent.city.filter.${filter}`),
  );
  const searching = query.q !== '';
  return (
    <QueueScreen
      query={useCityJobs(query)}
      filters={
        <View className="gap-2">
          {searchField}
          {!wide && !searching && <CityOverview />}
          {!searching && chips}
        </View>
      }
      overview={
        <ScrollView className="flex-1" contentContainerClassName="p-5">
          <CityOverview />
        </ScrollView>
      }
      empty={noMatch ?? { art: 'scooter', title: t('agent.city.empty'), body: t('agent.city.emptyBody') }}
      itemTitle={t('agent.jobs.one')}
      ItemCard={JobCard}
      Detail={JobDetail}
    />
  );
}
