import { metresBetween } from '@moto/contract/geometry';
import { policy } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useConfirm } from '@/component/common';
import { deviceLocation } from '@/services/location';
import { formatDistance } from '@/utils/format';
import { takeStep } from './outbox';
import { stepOfStage, targetOf, type JobAtStage } from './stages';

export function StepButton({ job, stage, className }: JobAtStage & { className?: string }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm(stage);
  const meansToFinishHere = async (): Promise<boolean> => {
    const [{ fix }, target] = [deviceLocation.get(), targetOf(job, stage)];
    const awayM = fix && target ? metresBetween(fix, target) : 0;
    if ((stage !== 'atDoor' && stage !== 'onTrip') || awayM <= policy.jobs.finishedWithinM) return true;
    return confirm({
      title: t('driver.far.title', { distance: formatDistance(awayM) }),
      body: t('driver.far.body'),
      confirmLabel: t('driver.far.confirm'),
      cancelLabel: t('driver.far.keep'),
    });
  };
  const take = async (): Promise<void> => {
    if (await meansToFinishHere()) await takeStep({ route: stepOfStage[stage], jobId: job.id });
  };
  return <Button label={t(`driver.step.${stage}`)} iconAfter="arrow-forward" onPress={take} className={className} />;
}
