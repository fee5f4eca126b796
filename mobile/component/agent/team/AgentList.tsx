import type { DeskAgent } from '@moto/contract/desk-record';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, confirm, LinkButton, ListRow, QueryView, Skeleton } from '@/component/common';
import { formatDate } from '@/utils/format';
import { useAgents, useLeaveTeam, useRemoveAgent } from '../queries';
import { agentLabel } from './wording';

function AgentRow({ agent, removable }: { agent: DeskAgent; removable: boolean }): ReactNode {
  const { t } = useTranslation();
  const { id, firstName, isMe, lastSeenAt } = agent;
  const leaveTeam = useLeaveTeam();
  const removeAgent = useRemoveAgent();
  const remove = isMe ? leaveTeam : removeAgent;
  const name = firstName ?? t('agent.noName');
  const label = t('agent.team.remove');
  const ask = async (): Promise<void> => {
    const question = { title: t('agent.team.askRemove', { name }), body: t('agent.team.removeEffect') };
    if (await confirm({ ...question, confirmLabel: label, danger: true })) remove.mutate({ params: { id } });
  };
  return (
    <ListRow
      leading={<Avatar name={firstName} size={44} />}
      title={agentLabel(id, name)}
      subtitle={
        isMe
          ? t('agent.team.you')
          : t(firstName ? 'agent.find.lastSeen' : 'agent.team.neverSignedIn', { date: formatDate(lastSeenAt) })
      }
      trailing={removable && <LinkButton color="danger" label={label} name={`${label}: ${name}`} onPress={ask} />}
    />
  );
}

export function AgentList(): ReactNode {
  const agents = useAgents();
  return (
    <QueryView query={agents} skeleton={<Skeleton rows={2} height={56} />}>
      {({ items }) => (
        <Card className="gap-3">
          {items.map((agent) => (
            <AgentRow key={agent.id} agent={agent} removable={items.length > 1} />
          ))}
        </Card>
      )}
    </QueryView>
  );
}
