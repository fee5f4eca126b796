import type { DriverJob } from '@moto/contract/driving';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '@/component/calls/CallButton';
import { Button, confirm, EmptyState, Screen, SuccessView, Text } from '@/component/common';
import { takeStep } from '@/services/driverSteps';
import { goToDesk } from '@/services/navigation';
import { formatMoney } from '@/utils/format';
import { StepButton } from './StepButton';
import { WaitingSteps } from './Warnings';

function BackToHome(): ReactNode {
  const { t } = useTranslation();
  return <Button label={t('driver.end.back')} onPress={() => goToDesk('DriverHome')} />;
}

export function CashStage({ job }: { job: DriverJob }): ReactNode {
  const { t } = useTranslation();
  const reportUnpaid = async (): Promise<void> => {
    const sure = await confirm({
      title: t('driver.cash.notPaidTitle'),
      body: t('driver.cash.notPaidBody'),
      confirmLabel: t('driver.cash.report'),
      danger: true,
    });
    if (sure) await takeStep({ route: 'POST /jobs/:id/not-paid', jobId: job.id });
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
      <WaitingSteps />
      <SuccessView art="cash" title={t('driver.job.cash')} body={t('driver.cash.body')}>
        <Text variant="display" className="text-center">
          {formatMoney(job.cashToCollectKurus)}
        </Text>
      </SuccessView>
    </Screen>
  );
}

export function JobFinished({ job }: { job: DriverJob }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={`#${job.code}`} left="close" footer={<BackToHome />}>
      <WaitingSteps />
      <SuccessView
        title={t(`driver.end.${job.kind}`)}
        body={t('driver.end.earned', { amount: formatMoney(job.earningsKurus) })}
      />
    </Screen>
  );
}

export function JobLost({ why }: { why: 'cancelled' | 'gone' }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen left="close" footer={<BackToHome />}>
      <EmptyState art="scooter" title={t(`driver.end.${why}`)} body={t(`driver.end.${why}Body`)} />
    </Screen>
  );
}
