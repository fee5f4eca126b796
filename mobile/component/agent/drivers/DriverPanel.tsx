import type { DeskDriver } from '@moto/contract/desk';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Card, confirm, ListRow, NumberPlate } from '@/component/common';
import { formatDateTime, formatNumber } from '@/utils/format';
import { useNarrow } from '@/utils/useNarrow';
import { Fact } from '../Fact';
import { useLiftSuspension, useSuspendDriver } from '../queries';

function Suspension({ driver: { id, firstName, suspended } }: { driver: DeskDriver }): ReactNode {
  const { t } = useTranslation();
  const step = suspended ? 'lift' : 'suspend';
  const change = { suspend: useSuspendDriver(), lift: useLiftSuspension() }[step];
  const label = t(`agent.drivers.${step}.label`);
  const ask = async (): Promise<void> => {
    const question = {
      title: t(`agent.drivers.${step}.title`, { name: firstName }),
      body: t(`agent.drivers.${step}.body`),
    };
    if (await confirm({ ...question, confirmLabel: label, danger: !suspended })) change.mutate({ params: { id } });
  };
  return (
    <Button
      small
      variant={suspended ? 'secondary' : 'danger'}
      icon={suspended ? 'checkmark' : 'ban'}
      label={label}
      busy={change.isPending}
      onPress={ask}
      className="mt-1.5"
    />
  );
}

export function DriverPanel({ driver }: { driver: DeskDriver }): ReactNode {
  const { t } = useTranslation();
  const { id, firstName, plate, status, suspended, barredBy, ratingAvg, hasPortrait, submittedAt } = driver;
  const approved = status === 'approved';
  const narrow = useNarrow();
  const portrait = <Avatar name={firstName} photoUrl={hasPortrait ? `/desk/drivers/${id}/portrait` : null} />;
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
        </>
      ) : (
        <Fact label={t('application.status.submitted')} value={submittedAt && formatDateTime(submittedAt)} />
      )}
      {(approved || suspended) && <Suspension driver={driver} />}
    </Card>
  );
}
