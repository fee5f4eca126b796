import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeskJobs } from '../queries';
import { QueueScreen } from '../QueueScreen';
import { JobCard } from './JobCard';
import { JobDetail } from './JobDetail';

export default function StuckJobsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueueScreen
      query={useDeskJobs()}
      empty={{ art: 'scooter', title: t('agent.jobs.empty'), body: t('agent.jobs.emptyBody') }}
      itemTitle={t('agent.jobs.one')}
      ItemCard={JobCard}
      Detail={JobDetail}
    />
  );
}
