import type { DeskDriver } from '@moto/contract/desk-drivers';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Card, confirm, ListRow, NumberPlate, SwitchRow } from '@/component/common';
import { formatDateTime, formatNumber } from '@/utils/format';
import { useNarrow } from '@/utils/useNarrow';
import { sanctionLine } from '../accounts/Standing';
import { Fact } from '../Fact';
import { useLiftSuspension, useSetTerminal, useSuspendDriver } from '../queries';
import { ReasonSheet } from '../ReasonSheet';

function SuspendButton({ driver: { id, firstName } }: { driver: DeskDriver }): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const suspend = useSuspendDriver({ inlineError: true });
  const label = t('agent.drivers.suspend.label');
  return (
    <>
      <Button small variant="danger" icon="ban" label={label} onPress={() => setAsking(true)} className="mt-1.5" />
      {asking && (
        <ReasonSheet
          title={t('agent.drivers.suspend.title', { name: firstName })}
          effect={t('agent.drivers.suspend.body')}
          confirmLabel={label}
          onConfirm={(reason) => suspend.mutateAsync({ params: { id }, body: { reason } })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function LiftButton({ driver: { id, firstName } }: { driver: DeskDriver }): ReactNode {
  const { t } = useTranslation();
  const lift = useLiftSuspension();
  const label = t('agent.drivers.lift.label');
  const ask = async (): Promise<void> => {
    const question = { title: t('agent.drivers.lift.title', { name: firstName }), body: t('agent.drivers.lift.body') };
    if (await confirm({ ...question, confirmLabel: label })) lift.mutate({ params: { id } });
  };
  return (
    <Button
      small
      variant="secondary"
      icon="checkmark"
      label={label}
      busy={lift.isPending}
      onPress={ask}
      className="mt-1.5"
    />
  );
}

function TerminalSwitch({ driver: { id, hasTerminal } }: { driver: DeskDriver }): ReactNode {
  const { t } = useTranslation();
  const change = useSetTerminal();
  return (
    <SwitchRow
      icon="calculator-outline"
      label={t('agent.drivers.terminal')}
      value={hasTerminal}
      disabled={change.isPending}
      onChange={(to) => change.mutate({ params: { id }, body: { hasTerminal: to } })}
    />
  );
}

export function DriverPanel({ driver }: { driver: DeskDriver }): ReactNode {
  const { t } = useTranslation();
  const { id, firstName, plate, status, suspended, suspension, barredBy, ratingAvg, portraitVersion, submittedAt } =
    driver;
  const approved = status === 'approved';
  const narrow = useNarrow();
  const portrait = (
    <Avatar name={firstName} photoUrl={portraitVersion ? `/desk/drivers/${id}/portrait?v=${portraitVersion}` : null} />
  );
  return (
    <Card className="gap-1.5">
      {/* It is under review, so it stays where the row would leave it out. */}
      {narrow && portrait}
      <ListRow
        leading={portrait}
        label={t(approved ? 'agent.role.driver' : 'agent.drivers.applicant')}
        title={firstName ?? t('agent.noName')}
        trailing={plate ? <NumberPlate plate={plate} /> : null}
      />
      {approved ? (
        <>
          <Fact
            label={t('agent.drivers.average')}
            value={ratingAvg === null ? t('agent.drivers.new') : formatNumber(ratingAvg, 1)}
          />
          <Fact label={t('agent.drivers.standing')} value={t(`agent.drivers.bar.${barredBy ?? 'none'}`)} />
          <TerminalSwitch driver={driver} />
        </>
      ) : (
        <Fact label={t('application.status.submitted')} value={submittedAt && formatDateTime(submittedAt)} />
      )}
      <Fact label={t('agent.standing.reason')} value={suspension && sanctionLine(suspension)} />
      {suspended ? <LiftButton driver={driver} /> : approved && <SuspendButton driver={driver} />}
    </Card>
  );
}
