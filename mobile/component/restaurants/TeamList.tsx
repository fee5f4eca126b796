import type { MemberRole, Team } from '@moto/contract/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, confirm, LinkButton, ListRow, Text } from '@/component/common';
import { formatDate } from '@/utils/format';

interface Props {
  team: Team;
  onRemove: (memberId: string) => void;
  onWithdraw: (invitationId: string) => void;
  onChangeRole?: (memberId: string, role: MemberRole) => void;
}

/** Someone who was given no name has their role as the title already. */
const subtitleOf = (title: string, role: string, date: string): string => (title === role ? date : `${role}\n${date}`);

function Member({
  member,
  onRemove,
  onChangeRole,
}: Pick<Props, 'onRemove' | 'onChangeRole'> & { member: Team['members'][number] }): ReactNode {
  const { t } = useTranslation();
  const { id, role, isMe, joinedAt } = member;
  const name = isMe ? t('members.you') : member.name || t(`members.roles.${role}`);
  const otherRole = role === 'owner' ? 'staff' : 'owner';
  const [makeLabel, removeLabel] = [t(`members.make.${otherRole}`), t('members.remove')];

  async function askToChangeRole(): Promise<void> {
    const question = { title: t(`members.askMake.${otherRole}`, { name }), body: t(`members.rights.${otherRole}`) };
    if (await confirm({ ...question, confirmLabel: makeLabel })) onChangeRole?.(id, otherRole);
  }
  async function askToRemove(): Promise<void> {
    const question = { title: t('members.askRemove', { name }), body: t('members.removeEffect') };
    if (await confirm({ ...question, confirmLabel: removeLabel, danger: true })) onRemove(id);
  }

  const remove = (
    <LinkButton color="danger" label={removeLabel} name={`${removeLabel}: ${name}`} onPress={askToRemove} />
  );
  return (
    <View>
      <ListRow
        icon={role === 'owner' ? 'key-outline' : 'person-outline'}
        iconTone="soft"
        title={name}
        subtitle={subtitleOf(name, t(`members.roles.${role}`), t('members.joined', { date: formatDate(joinedAt) }))}
        trailing={!isMe && !onChangeRole && remove}
      />
      {!isMe && onChangeRole && (
        <View className="flex-row flex-wrap justify-end gap-x-4">
          <LinkButton label={makeLabel} name={`${makeLabel}: ${name}`} onPress={askToChangeRole} />
          {remove}
        </View>
      )}
    </View>
  );
}

/** A restaurant's members, and the invitations that are still open. */
export function TeamList({ team: { members, invitations }, onWithdraw, ...actions }: Props): ReactNode {
  const { t } = useTranslation();
  const withdraw = t('members.withdraw');
  return (
    <Card className="gap-3">
      {members.length === 0 && <Text color="body">{t('members.nobody')}</Text>}
      {members.map((member) => (
        <Member key={member.id} member={member} {...actions} />
      ))}
      {invitations.map(({ id, name, role, transfers, expiresAt }) => {
        const roleName = t(transfers ? 'members.newOwner' : `members.roles.${role}`);
        return (
          <ListRow
            key={id}
            icon="mail-outline"
            title={name || roleName}
            subtitle={subtitleOf(
              name || roleName,
              roleName,
              t('members.invitedUntil', { date: formatDate(expiresAt) }),
            )}
            trailing={
              <LinkButton
                color="danger"
                label={withdraw}
                name={`${withdraw}: ${name || roleName}`}
                onPress={() => onWithdraw(id)}
              />
            }
          />
        );
      })}
    </Card>
  );
}
