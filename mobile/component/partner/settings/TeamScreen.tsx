import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Footnote, QueryView } from '@/component/common';
import { InviteSheet } from '@/component/restaurants/InviteSheet';
import { TeamList } from '@/component/restaurants/TeamList';
import { EditorScreen } from '../EditorScreen';
import { useChangeMemberRole, useInviteMember, useRemoveMember, useTeam, useWithdrawInvitation } from '../queries';

function Invite({ onClose }: { onClose: () => void }): ReactNode {
  const invite = useInviteMember({ inlineError: true, onSuccess: onClose });
  return <InviteSheet sending={invite} onSend={(body) => invite.mutate({ body })} onClose={onClose} />;
}

export default function TeamScreen(): ReactNode {
  const { t } = useTranslation();
  const [inviting, setInviting] = useState(false);
  const changeRole = useChangeMemberRole();
  const remove = useRemoveMember();
  const withdraw = useWithdrawInvitation();
  return (
    <EditorScreen
      title={t('members.title')}
      footer={<Button icon="person-add-outline" label={t('members.invite.title')} onPress={() => setInviting(true)} />}
    >
      <QueryView query={useTeam()}>
        {(team) => (
          <>
            <TeamList
              team={team}
              onChangeRole={(id, role) => changeRole.mutate({ params: { id }, body: { role } })}
              onRemove={(id) => remove.mutate({ params: { id } })}
              onWithdraw={(id) => withdraw.mutate({ params: { id } })}
            />
            <Footnote icon="lock-closed" text={t('members.private')} />
          </>
        )}
      </QueryView>
      {inviting && <Invite onClose={() => setInviting(false)} />}
    </EditorScreen>
  );
}
