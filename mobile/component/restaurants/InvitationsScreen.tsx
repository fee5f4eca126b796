import type { ReceivedInvitation } from '@moto/contract/members';
import { CommonActions } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, DishPicture, EmptyState, Footnote, ListRow, QueryView, Screen, Text } from '@/component/common';
import { chooseBranch } from '@/services/branchChoice';
import type { ScreenProps } from '@/services/navigation';
import { useMe } from '@/store/store';
import { useAcceptInvitation, useDeclineInvitation, useInvitations } from './queries';

function Invitation({ invitation, onJoined }: { invitation: ReceivedInvitation; onJoined: () => void }): ReactNode {
  const { t } = useTranslation();
  const { id, role, restaurant } = invitation;
  const hasOtherWork = ['driver', 'agent'].includes(useMe().role);
  const decline = useDeclineInvitation();
  const accept = useAcceptInvitation({
    onSuccess: ({ restaurantId }) => {
      chooseBranch(restaurantId);
      onJoined();
    },
  });
  return (
    <Card tone="live" className="gap-3">
      <ListRow
        leading={<DishPicture picture={restaurant} size={52} />}
        label={t(`members.roles.${role}`)}
        title={restaurant.name}
        subtitle={restaurant.area}
      />
      <Text color="body">{t(hasOtherWork ? 'members.invitations.otherWork' : `members.rights.${role}`)}</Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          label={t('members.invitations.decline')}
          busy={decline.isPending}
          onPress={() => decline.mutate({ params: { id } })}
          className="grow"
        />
        <Button
          label={t('members.invitations.accept')}
          disabled={hasOtherWork}
          busy={accept.isPending}
          onPress={() => accept.mutate({ params: { id } })}
          className="grow-[3]"
        />
      </View>
    </Card>
  );
}

export default function InvitationsScreen({ navigation }: ScreenProps<'Invitations'>): ReactNode {
  const { t } = useTranslation();
  const [joined, setJoined] = useState(false);
  const { role } = useMe();
  // The board exists only once the account's new role has arrived. It then becomes the first screen.
  useEffect(() => {
    if (joined && role === 'partner') navigation.dispatch(CommonActions.reset({ routes: [{ name: 'Workspace' }] }));
  }, [joined, role, navigation]);
  return (
    <Screen title={t('members.invitations.title')}>
      <QueryView query={useInvitations()}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState art="cook" title={t('members.invitations.empty')} body={t('members.invitations.emptyBody')} />
          ) : (
            <>
              {items.map((invitation) => (
                <Invitation key={invitation.id} invitation={invitation} onJoined={() => setJoined(true)} />
              ))}
              <Footnote icon="lock-closed" text={t('members.private')} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
