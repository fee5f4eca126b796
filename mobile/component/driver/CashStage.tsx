import type { DriverJob } from '@moto/contract/driving';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContactRow } from '@/component/calls/ContactRow';
import { Button, Card, EmptyState, Screen, Text, useConfirm, ValueRow } from '@/component/common';
import { formatMoney } from '@/utils/format';
import { AmountCard } from './AmountCard';
import { takeStep, type Step } from './outbox';
import { stepRoutes } from './queries';
import { StepButton } from './StepButton';
import { WaitingSteps } from './Warnings';
import { changeDue } from './wording';

/** The amount comes first, so that no small screen or large text hides it. */
export function CashStage({ job, steps }: { job: DriverJob; steps: Step[] }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm(job.id);
  const change = changeDue(job);
  const reportUnpaid = async (): Promise<void> => {
    const sure = await confirm({
      title: t('driver.cash.notPaidTitle'),
      body: t('driver.cash.notPaidBody'),
      confirmLabel: t('driver.cash.report'),
      cancelLabel: t('driver.nobody.keepWaiting'),
      danger: true,
    });
    if (sure) await takeStep({ route: stepRoutes.reportUnpaid, jobId: job.id, amountKurus: job.cashToCollectKurus });
  };
  const cashInstead = t('driver.terminal.cashInstead');
  const takeCashInstead = async (): Promise<void> => {
    const title = t('driver.terminal.askCash', { amount: formatMoney(job.cashToCollectKurus) });
    if (await confirm({ title, body: t('driver.terminal.cashEffect'), confirmLabel: t('driver.step.cash') }))
      await takeStep({ route: stepRoutes.collectCash, jobId: job.id, amountKurus: job.cashToCollectKurus });
  };
  // The fare may yet change, so the driver is not shown a sum to ask for.
  if (steps.some(({ jobId, route, stalled }) => jobId === job.id && route === stepRoutes.completeRide && !stalled)) {
    return (
      <Screen title={`#${job.code}`}>
        <EmptyState art="hourglass" title={t('driver.cash.measuring')} body={t('driver.cash.measuringBody')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={`#${job.code}`}
      right={<ContactRow job={job} to="customer" variant="icon" />}
      footer={
        <>
          <Button variant="secondary" label={t('driver.cash.notPaid')} onPress={reportUnpaid} />
          <StepButton job={job} stage="cash" />
        </>
      }
    >
      <View className="grow justify-center gap-3">
        <AmountCard
          art={job.needsTerminal ? 'card' : 'cash'}
          label={t(job.needsTerminal ? 'driver.terminal.due' : 'driver.job.cash')}
          kurus={job.cashToCollectKurus}
        />
        {change && (
          <Card className="gap-1">
            <ValueRow label={t('driver.cash.paysWith')} value={change.note} />
            <ValueRow total label={t('driver.cash.changeDue')} value={change.change} />
          </Card>
        )}
        <Text color="body" className="text-center">
          {t(job.needsTerminal ? 'driver.terminal.body' : 'driver.cash.body')}
        </Text>
        {job.needsTerminal && (
          <Button small variant="outline" icon="cash-outline" label={cashInstead} onPress={takeCashInstead} />
        )}
        <WaitingSteps />
      </View>
    </Screen>
  );
}
