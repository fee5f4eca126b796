import type { DriverJob } from '@moto/contract/driving';
import { policy } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallSupportButton } from '@/component/calls/CallSupportButton';
import { Banner, Button, confirm, Footnote } from '@/component/common';
import { useSecondsLeft } from '@/services/clock';
import { jobRoutes } from '@/services/driverSteps';
import { goToDesk } from '@/services/navigation';
import { useApiMutation } from '@/services/queries';
import { formatCountdown } from '@/utils/format';
import { rememberHome } from './useDriverHome';

export function HandBack({ job }: { job: DriverJob }): ReactNode {
  const { t } = useTranslation();
  const handBack = useApiMutation('POST /jobs/:id/hand-back', {
    onSuccess: (home) => {
      rememberHome(home);
      goToDesk('DriverHome');
    },
  });
  const ask = async (): Promise<void> => {
    const sure = await confirm({
      title: t('driver.handBack.title'),
      body: t('driver.handBack.body', { most: policy.jobs.handBacksPerDay }),
      confirmLabel: t('driver.handBack.confirm'),
      cancelLabel: t('driver.handBack.keep'),
      danger: true,
    });
    if (sure) handBack.mutate({ params: { id: job.id } });
  };
  return (
    <Button
      small
      variant="outline"
      icon="arrow-undo"
      label={t('driver.handBack.label')}
      busy={handBack.isPending}
      onPress={ask}
      className="shrink grow"
    />
  );
}

const reports = { order: 'POST /orders/:id/unreachable', ride: 'POST /rides/:id/cancel' } as const;

/** Counts down the wait, then offers the way out: an agent for a delivery, a cancellation for a ride. */
function ReportNobody({ job: { id, kind }, from }: { job: DriverJob; from: string }): ReactNode {
  const { t } = useTranslation();
  const seconds = useSecondsLeft(from);
  const report = useApiMutation(reports[kind], { invalidates: [jobRoutes[kind], 'GET /driver/me'] });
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
    if (sure) report.mutate({ params: { id } });
  };
  return (
    <Button small variant="danger" label={t(`driver.nobody.${kind}.label`)} busy={report.isPending} onPress={ask} />
  );
}

export function NobodyCame({ job }: { job: DriverJob }): ReactNode {
  const { t } = useTranslation();
  if (!job.withAgent) return job.waitEndsAt ? <ReportNobody job={job} from={job.waitEndsAt} /> : null;
  return (
    <Banner icon="headset" title={t('driver.job.withAgent')} body={t('driver.job.withAgentBody')}>
      <CallSupportButton small tone="dark" className="shrink" />
    </Banner>
  );
}
