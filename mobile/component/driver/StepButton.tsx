import type { DriverJob } from '@moto/contract/driving';
import { metresBetween } from '@moto/contract/geometry';
import { policy } from '@moto/contract/policy';
import { t } from 'i18next';
import { useEffect, useState, type ReactNode } from 'react';
import { Button, confirm } from '@/component/common';
import { deviceLocation } from '@/services/location';
import { formatDistance } from '@/utils/format';
import { takeStep } from './outbox';
import { stepOfStage, targetOf, type JobAtStage, type Stage } from './stages';

/** Each step's button takes the place of the last, so the second half of a double tap must miss it. */
const SETTLE_MS = 700;

async function meansToFinishHere(job: DriverJob, stage: Stage): Promise<boolean> {
  const [{ fix }, target] = [deviceLocation.get(), targetOf(job, stage)];
  const awayM = fix && target ? metresBetween(fix, target) : 0;
  if ((stage !== 'atDoor' && stage !== 'onTrip') || awayM <= policy.jobs.finishedWithinM) return true;
  return confirm({
    title: t('driver.far.title', { distance: formatDistance(awayM) }),
    body: t('driver.far.body'),
    confirmLabel: t('driver.far.confirm'),
    cancelLabel: t('driver.far.keep'),
  });
}

export function StepButton({ job, stage, className }: JobAtStage & { className?: string }): ReactNode {
  const [settled, setSettled] = useState<Stage>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(stage), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [stage]);
  const take = async (): Promise<void> => {
    if (await meansToFinishHere(job, stage)) await takeStep({ route: stepOfStage[stage], jobId: job.id });
  };
  return (
    <Button
      label={t(`driver.step.${stage}`)}
      iconAfter="arrow-forward"
      busy={settled !== stage}
      onPress={take}
      className={className}
    />
  );
}
