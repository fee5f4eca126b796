import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Banner, Button, Card, confirm, ListRow, Screen } from '@/component/common';
import { goBack, goTo } from '@/services/navigation';
import { endSession } from '@/services/session';
import { useMe } from '@/store/store';
import { confirmLosingUnsentWork } from './confirmSignOut';
import { NameForm } from './NameForm';
import { useSignOut } from './queries';

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { firstName, role } = useMe();
  const leaving = useSignOut({ onSuccess: endSession });
  const label = t('auth.signOutEverywhere');
  const signOutEverywhere = async (): Promise<void> => {
    const sure = await confirm({
      title: label,
      body: t('auth.signOutEverywhereBody'),
      confirmLabel: t('auth.signOut'),
      danger: true,
    });
    if (sure && (await confirmLosingUnsentWork())) leaving.mutate({ body: { everywhere: true } });
  };
  return (
    <Screen
      title={t('auth.profile')}
      footer={<Button variant="danger" label={label} busy={leaving.isPending} onPress={signOutEverywhere} />}
    >
      <View className="items-center py-4">
        <Avatar name={firstName} size={96} />
      </View>
      {role === 'driver' ? (
        <Card>
          <ListRow
            icon="lock-closed"
            label={t('auth.firstName')}
            title={firstName ?? ''}
            subtitle={t('problems.name_locked')}
          />
        </Card>
      ) : (
        <NameForm firstName={firstName ?? ''} submitLabel={t('common.save')} onSaved={goBack} />
      )}
      <Banner
        icon="shield-checkmark"
        title={t(role === 'driver' ? 'auth.nameShownToCustomers' : 'auth.nameBody')}
        className="mt-2"
      />
      <Card bare className="gap-1 px-3.5 py-2">
        <ListRow icon="call-outline" title={t('account.number.title')} onPress={() => goTo('ChangeNumber')} />
        <ListRow icon="phone-portrait-outline" title={t('account.devices.title')} onPress={() => goTo('Devices')} />
      </Card>
    </Screen>
  );
}
