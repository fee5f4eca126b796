import type { DeskJobSummary } from '@moto/contract/desk';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '@/component/common';
import { CardFoot } from '@/component/support/TicketParts';
import { useDeskJobs } from '../queries';
import { QueueScreen, type QueueCardProps } from '../QueueScreen';
import { JobDetail } from './JobDetail';
import { JobHeading, routeLine } from './JobFacts';

function JobCard({ item, selected, onPress }: QueueCardProps<DeskJobSummary>): ReactNode {
  const { t } = useTranslation();
  return (
    <Card tone={selected ? 'live' : 'quiet'} onPress={onPress} className="gap-1">
      <JobHeading job={item} />
      {item.alerts.map(({ id, reason, seenAt }) => (
        <Text key={id} variant="smallStrong" color={seenAt ? 'body' : 'danger'}>
          {t(`agent.attention.${reason}`)}
        </Text>
      ))}
      <CardFoot text={routeLine(item)} at={item.createdAt} />
    </Card>
  );
}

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
