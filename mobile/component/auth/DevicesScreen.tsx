import type { Device } from '@moto/contract/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, confirm, Footnote, ListRow, QueryView, Screen } from '@/component/common';
import { formatDate, formatDateTime } from '@/utils/format';
import { useDevices, useEndOtherSessions } from './queries';

function DeviceCard({ device: { kind, current, signedInAt, lastUsedAt } }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const times = [
    signedInAt && t('account.devices.signedIn', { time: formatDateTime(signedInAt) }),
    !current && t('account.devices.lastUsed', { date: formatDate(lastUsedAt) }),
  ];
  return (
    <Card tone={current ? 'live' : 'quiet'}>
      <ListRow
        icon={kind === 'android' || kind === 'ios' ? 'phone-portrait-outline' : 'desktop-outline'}
        iconTone={current ? 'brand' : 'mist'}
        label={current ? t('account.devices.current') : undefined}
        title={t(`account.devices.kinds.${kind}`)}
        subtitle={times.filter(Boolean).join('\n') || undefined}
      />
    </Card>
  );
}

export default function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const devices = useDevices();
  const ending = useEndOtherSessions();
  const label = t('account.devices.endOthers');
  const endOthers = async (): Promise<void> => {
    const question = { title: label, body: t('account.devices.endOthersBody') };
    if (await confirm({ ...question, confirmLabel: t('auth.signOut'), danger: true })) ending.mutate({});
  };
  const hasOthers = devices.data?.items.some(({ current }) => !current);
  return (
    <Screen
      title={t('account.devices.title')}
      footer={hasOthers && <Button variant="danger" label={label} busy={ending.isPending} onPress={endOthers} />}
    >
      <QueryView query={devices}>
        {({ items }) => items.map((device, index) => <DeviceCard key={index} device={device} />)}
      </QueryView>
      {hasOthers === false && <Footnote icon="shield-checkmark" text={t('account.devices.onlyThis')} />}
    </Screen>
  );
}
