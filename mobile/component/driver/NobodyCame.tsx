import type { DriverJob } from '@moto/contract/driving';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallSupportButton } from '@/component/calls/CallSupportButton';
import { Banner, Button, Footnote, useConfirm } from '@/component/common';
import { useSecondsLeft } from '@/services/clock';
import { formatCountdown } from '@/utils/format';
import { useObservable } from '@/utils/observable';
import { outbox, takeStep } from './outbox';
import { stepRoutes } from './queries';
import { stepsOf, waitEndsAt } from './stages';

const reports = { order: stepRoutes.reportUnreachable, ride: stepRoutes.cancelRide } as const;

/** Counts down the wait, then offers the way out: an agent for a delivery, a cancellation for a ride. */
function ReportNobody({ job, from }: { job: DriverJob; from: string }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm(job.id);
  const seconds = useSecondsLeft(from);
  const { id, kind } = job;
  if (seconds > 0) {
    return <Footnote icon="time-outline" text={t('driver.nobody.wait', { time: formatCountdown(seconds) })} />;
  }
  const ask = async (): Promise<void> => {
    const sure = await confirm({
      title: t(`driver.nobody.${kind}.label`),
      body: t(`driver.nobody.${kind}.body`),
      confirmLabel: t(`driver.nobody.${kind}.confirm`),
      cancelLabel: t('driver.nobody.keepWaiting'),
      danger: true,
    });
    if (sure) await takeStep({ route: reports[kind], jobId: id });
  };
  return <Button small variant="danger" label={t(`driver.nobody.${kind}.label`)} onPress={ask} />;
}

export function NobodyCame({ job }: { job: DriverJob }): ReactNode {
  const { t } = useTranslation();
  const steps = useObservable(outbox);
  if (stepsOf(job, steps).includes(reports[job.kind])) {
    return <Banner icon="headset" title={t('driver.nobody.unsent')} body={t('driver.job.withAgentBody')} />;
  }
  const from = waitEndsAt(job, steps);
  if (!job.withAgent) return from ? <ReportNobody job={job} from={from} /> : null;
  return (
    <Banner icon="headset" title={t('driver.job.withAgent')} body={t('driver.job.withAgentBody')}>
      <CallSupportButton small tone="dark" className="shrink" />
    </Banner>
  );
}
