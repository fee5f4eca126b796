import type { RecordEntry } from '@moto/contract/desk-record';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, PagedList, type IconName } from '@/component/common';
import { tripName } from '@/component/support/wording';
import { goTo } from '@/services/navigation';
import { formatDateTime } from '@/utils/format';
import { DeskScreen } from '../DeskScreen';
import { useAgentRecord, useAgents } from '../queries';
import { useQueueFilters } from '../useQueueFilters';
import { agentLabel } from './wording';

const EVERYONE = 'everyone';

/** The looks at what is most private stand out. */
const marked: Partial<Record<RecordEntry['action'], IconName>> = {
  'job.door': 'eye',
  'job.unseal': 'eye',
  'document.look': 'eye',
  'account.find': 'search',
};

function openerOf({ ticket, trip, applicationId }: RecordEntry): (() => void) | undefined {
  if (ticket) return () => goTo('Escalations', { id: ticket.id });
  if (trip) return () => goTo('StuckJobs', { id: trip.id });
  return applicationId ? () => goTo('Applications', { id: applicationId }) : undefined;
}

function Entry({ entry }: { entry: RecordEntry }): ReactNode {
  const { t } = useTranslation();
  const { at, agent, agentName, action, ticket, trip, name } = entry;
  return (
    <Card>
      <ListRow
        icon={marked[action] ?? 'time-outline'}
        iconTone={marked[action] ? 'brand' : 'mist'}
        label={`${agentLabel(agent, agentName)} · ${formatDateTime(at)}`}
        title={t(`agent.record.did.${action}`)}
        subtitle={[ticket && `#${ticket.reference}`, trip && tripName(trip), name, entry.sealReason]
          .filter(Boolean)
          .join(' · ')}
        onPress={openerOf(entry)}
      />
    </Card>
  );
}

export default function RecordScreen(): ReactNode {
  const { t } = useTranslation();
  const agents = useAgents().data?.items.filter(({ firstName }) => firstName) ?? [];
  const { query, controls, noMatch } = useQueueFilters(
    t('agent.cases.search'),
    [EVERYONE, ...agents.map(({ id }) => id)],
    (filter) =>
      filter === EVERYONE
        ? t('agent.record.everyone')
        : agentLabel(filter, agents.find(({ id }) => id === filter)?.firstName ?? null),
  );
  const wanted = { q: query.q, agent: query.filter === EVERYONE ? undefined : query.filter };
  return (
    <DeskScreen title={t('agent.section.AgentRecord')} scroll={false}>
      <PagedList
        query={useAgentRecord(wanted)}
        header={controls}
        empty={noMatch ?? { art: 'shield', title: t('agent.record.empty'), body: t('agent.record.emptyBody') }}
        renderItem={(entry) => <Entry entry={entry} />}
      />
    </DeskScreen>
  );
}
