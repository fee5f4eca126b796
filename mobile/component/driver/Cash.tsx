import type { DriverJob } from '@moto/contract/driving';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '@/component/calls/CallButton';
import { Button, Card, confirm, IconDisc, ListRow, Screen, Text } from '@/component/common';
import { takeStep } from '@/services/driverSteps';
import { formatMoney } from '@/utils/format';
import { StepButton } from './StepButton';
import { WaitingSteps } from './Warnings';

/** "₺45.00 change from ₺300.00", where the customer has said which note they will pay with. */
export function changeLine(job: DriverJob): string | undefined {
  const noteKurus = job.kind === 'order' ? job.door?.payingWithKurus : null;
  if (!noteKurus || noteKurus <= job.cashToCollectKurus) return undefined;
  return t('driver.cash.change', {
    change: formatMoney(noteKurus - job.cashToCollectKurus),
    note: formatMoney(noteKurus),
  });
}

export function CashLine({ job }: { job: DriverJob }): ReactNode {
  const { t } = useTranslation();
  const [cash, change] = [job.cashToCollectKurus, changeLine(job)];
  return (
    <Card bare tone={cash ? 'live' : 'quiet'} className="px-3.5 py-2">
      <ListRow
        icon={cash ? 'cash-outline' : 'card-outline'}
        iconTone={cash ? 'soft' : 'mist'}
        title={t(cash ? 'driver.job.cash' : 'driver.job.noCash')}
        trailing={
          <Text variant={cash ? 'title' : 'small'}>{cash ? formatMoney(cash) : t('driver.job.paidByCard')}</Text>
        }
      />
      {change && (
        <Text variant="small" color="ink" className="pb-1 text-right">
          {change}
        </Text>
      )}
    </Card>
  );
}

interface Props {
  job: DriverJob;
  change: string | undefined;
  onUnpaid: () => void;
}

/** The amount comes first, so that no small screen or large text hides it. */
export function CashStage({ job, change, onUnpaid }: Props): ReactNode {
  const { t } = useTranslation();
  const reportUnpaid = async (): Promise<void> => {
    const sure = await confirm({
      title: t('driver.cash.notPaidTitle'),
      body: t('driver.cash.notPaidBody'),
      confirmLabel: t('driver.cash.report'),
      danger: true,
    });
    if (!sure) return;
    onUnpaid();
    await takeStep({ route: 'POST /jobs/:id/not-paid', jobId: job.id });
  };
  return (
    <Screen
      title={`#${job.code}`}
      right={<CallButton job={job} to="customer" variant="icon" />}
      footer={
        <>
          <Button variant="secondary" label={t('driver.cash.notPaid')} onPress={reportUnpaid} />
          <StepButton job={job} stage="cash" />
        </>
      }
    >
      <Card tone="live" className="grow items-center justify-center gap-2">
        <IconDisc icon="cash-outline" tone="brand" size={64} />
        <Text role="heading" variant="heading" className="text-center">
          {t('driver.job.cash')}
        </Text>
        <Text variant="display" maxFontSizeMultiplier={1.5}>
          {formatMoney(job.cashToCollectKurus)}
        </Text>
        {change && (
          <Text variant="strong" className="text-center">
            {change}
          </Text>
        )}
        <Text color="body" className="text-center">
          {t('driver.cash.body')}
        </Text>
      </Card>
      <WaitingSteps />
    </Screen>
  );
}
