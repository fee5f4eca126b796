import { driverFilter } from '@moto/contract/desk-drivers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeskDrivers } from '../queries';
import { QueueScreen } from '../QueueScreen';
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
      query={useDeskDrivers(query)}
      filters={controls}
      empty={noMatch ?? { art: 'id-card', title: t('agent.drivers.empty'), body: t('agent.drivers.emptyBody') }}
      itemTitle={t('agent.drivers.one')}
      ItemCard={ApplicantCard}
      Detail={ApplicationDetail}
    />
  );
}
