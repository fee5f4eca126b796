import type { SealedDriver } from '@moto/contract/privacy';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Footnote, ListRow, Sheet } from '@/component/common';
import { useMe } from '@/store/store';
import { formatDate } from '@/utils/format';
import { Fact } from '../Fact';
import { ReasonSheet } from '../ReasonSheet';
import { useDeparture, useOpenSeal, useSuspendDeparted } from './queries';

function IdentitySheet({ drivers, onClose }: { drivers: SealedDriver[]; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('account.seal.title')} onClose={onClose}>
      {drivers.map(({ firstName, plate, identityDocumentUrl, keptUntil }, index) => (
        <Card key={index} className="gap-1.5">
          <Fact label={t('auth.firstName')} value={firstName} />
          <Fact label={t('account.seal.plate')} value={plate} />
          <Fact label={t('account.seal.keptUntil')} value={formatDate(keptUntil)} />
          {identityDocumentUrl ? (
            <Image
              source={{ uri: identityDocumentUrl }}
              accessibilityLabel={t('account.seal.document')}
              cachePolicy="none"
              contentFit="contain"
              style={{ height: 280 }}
            />
          ) : null}
        </Card>
      ))}
      <Footnote icon="eye-outline" text={t('agent.lookRecorded')} />
    </Sheet>
  );
}

/** What is left to do about a job's driver who has deleted their account. */
export function DriverSeal({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation();
  const { manager } = useMe();
  const departure = useDeparture(jobId);
  const [asking, setAsking] = useState<'open' | 'suspend'>();
  const actions = { open: useOpenSeal({ inlineError: true }), suspend: useSuspendDeparted({ inlineError: true }) };
  if (!departure?.sealed) return null;
  return (
    <Card className="gap-2.5">
      <ListRow icon="lock-closed" title={t('account.seal.left')} subtitle={t('account.seal.leftBody')} />
      {departure.suspended && <Fact label={t('agent.drivers.standing')} value={t('agent.drivers.bar.suspended')} />}
      {manager && (
        <Button small variant="outline" label={t('account.seal.open.title')} onPress={() => setAsking('open')} />
      )}
      {departure.suspended === false && (
        <Button
          small
          variant="danger"
          icon="ban"
          label={t('account.seal.suspend.title')}
          onPress={() => setAsking('suspend')}
        />
      )}
      {asking && (
        <ReasonSheet
          title={t(`account.seal.${asking}.title`)}
          effect={t(`account.seal.${asking}.effect`)}
          confirmLabel={t(`account.seal.${asking}.confirm`)}
          onConfirm={(reason) => actions[asking].mutateAsync({ params: { id: jobId }, body: { reason } })}
          onClose={() => setAsking(undefined)}
        />
      )}
      {!asking && actions.open.data && <IdentitySheet drivers={actions.open.data.items} onClose={actions.open.reset} />}
    </Card>
  );
}
