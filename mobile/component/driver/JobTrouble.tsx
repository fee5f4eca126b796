import type { DriverJob } from '@moto/contract/driving';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionDisc, Button, confirm, Footnote } from '@/component/common';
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
      body: t('driver.handBack.body'),
      confirmLabel: t('driver.handBack.confirm'),
      cancelLabel: t('driver.handBack.keep'),
      danger: true,
    });
    if (sure) handBack.mutate({ params: { id: job.id } });
  };
  return (
    <ActionDisc icon="arrow-undo" label={t('driver.handBack.label')} disabled={handBack.isPending} onPress={ask} />
  );
}

const reports = { order: 'POST /orders/:id/unreachable', ride: 'POST /rides/:id/cancel' } as const;

/** Counts down the wait, then offers the way out: an agent for a delivery, a cancellation for a ride. */
export function NobodyCame({ job: { id, kind }, from }: { job: DriverJob; from: string }): ReactNode {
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
