import type { DeskAgent } from '@moto/contract/desk-record';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Card, confirm, LinkButton, ListRow, QueryView, Skeleton } from '@/component/common';
import { useMe } from '@/store/store';
import { formatDate } from '@/utils/format';
import { useAgents, useLeaveTeam, useRemoveAgent, useSetManager } from '../queries';
import { agentLabel } from './wording';

function ManagerButton({ agent: { id, manager }, name }: { agent: DeskAgent; name: string }): ReactNode {
  const { t } = useTranslation();
  const setManager = useSetManager();
  const label = t(manager ? 'agent.team.demote' : 'agent.team.promote');
  const ask = async (): Promise<void> => {
    const title = t(manager ? 'agent.team.askDemote' : 'agent.team.askPromote', { name });
    const body = t(manager ? 'agent.team.demoteEffect' : 'agent.team.promoteEffect');
    if (await confirm({ title, body, confirmLabel: label }))
      setManager.mutate({ params: { id }, body: { manager: !manager } });
  };
  return <LinkButton label={label} name={`${label}: ${name}`} onPress={ask} />;
}

function AgentRow({ agent, removable }: { agent: DeskAgent; removable: boolean }): ReactNode {
  const { t } = useTranslation();
  const { id, firstName, isMe, lastSeenAt, manager, hasSignedIn } = agent;
  const leaveTeam = useLeaveTeam();
  const removeAgent = useRemoveAgent();
  const remove = isMe ? leaveTeam : removeAgent;
  const title = agentLabel(id, firstName ?? t('agent.team.unnamed'));
  const name = firstName ?? title;
  const label = t('agent.team.remove');
  const ask = async (): Promise<void> => {
    const question = { title: t('agent.team.askRemove', { name }), body: t('agent.team.removeEffect') };
    if (await confirm({ ...question, confirmLabel: label, danger: true })) remove.mutate({ params: { id } });
  };
  return (
    <ListRow
      leading={<Avatar name={firstName} size={44} />}
      label={manager ? t('agent.team.manager') : undefined}
      title={title}
      subtitle={
        isMe
          ? t('agent.team.you')
          : t(hasSignedIn ? 'agent.find.lastSeen' : 'agent.team.neverSignedIn', { date: formatDate(lastSeenAt) })
      }
      trailing={
        removable && (
          <View className="flex-row flex-wrap gap-x-4">
            <ManagerButton agent={agent} name={name} />
            <LinkButton color="danger" label={label} name={`${label}: ${name}`} onPress={ask} />
          </View>
        )
      }
    />
  );
}

export function AgentList(): ReactNode {
  const agents = useAgents();
  const { manager } = useMe();
  return (
    <QueryView query={agents} skeleton={<Skeleton rows={2} height={56} />}>
      {({ items }) => (
        <Card className="gap-3">
          {items.map((agent) => (
            <AgentRow key={agent.id} agent={agent} removable={manager && items.length > 1} />
          ))}
        </Card>
      )}
    </QueryView>
  );
}
