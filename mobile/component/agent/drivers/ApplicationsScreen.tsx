import { driverFilter } from '@moto/contract/desk';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '@/services/queries';
import { QueueScreen } from '../QueueScreen';
import { keptFresh } from '../sections';
import { useQueueFilters } from '../useQueueFilters';
import { ApplicantCard } from './ApplicantCard';
import { ApplicationDetail } from './ApplicationDetail';

export default function ApplicationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, controls, noMatch } = useQueueFilters(t('agent.drivers.search'), driverFilter.options, (filter) =>
    t(`agent.drivers.filter.${filter}`),
  );
  return (
    <QueueScreen
      query={usePagedQuery('GET /desk/drivers', { query }, { ...keptFresh, keepPrevious: true })}
      filters={controls}
      empty={noMatch ?? { art: 'id-card', title: t('agent.drivers.empty'), body: t('agent.drivers.emptyBody') }}
      itemTitle={t('agent.drivers.one')}
      ItemCard={ApplicantCard}
      Detail={ApplicationDetail}
    />
  );
}
