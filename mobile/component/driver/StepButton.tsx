import { policy } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useConfirm } from '@/component/common';
import { formatDistance } from '@/utils/format';
import { takeStep } from './outbox';
import { distanceBeyond, stepOfStage, type JobAtStage } from './stages';
import { showTooFarFromPickup } from './wording';

export function StepButton({ job, stage, className }: JobAtStage & { className?: string }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm(stage);
  const mayTakeItHere = async (): Promise<boolean> => {
    if (stage === 'toPassenger') {
      const toPickupM = distanceBeyond(policy.jobs.atPickupWithinM, { job, stage });
      if (toPickupM) showTooFarFromPickup(toPickupM);
      return !toPickupM;
    }
    const awayM =
      (stage === 'atDoor' || stage === 'onTrip') && distanceBeyond(policy.jobs.finishedWithinM, { job, stage });
    if (!awayM) return true;
    return confirm({
      title: t('driver.far.title', { distance: formatDistance(awayM) }),
      body: t('driver.far.body'),
      confirmLabel: t('driver.far.confirm'),
      cancelLabel: t('driver.far.keep'),
    });
  };
  const take = async (): Promise<void> => {
    const amountKurus = job.cashToCollectKurus || undefined;
    if (await mayTakeItHere()) await takeStep({ route: stepOfStage[stage], jobId: job.id, amountKurus });
  };
  return <Button label={t(`driver.step.${stage}`)} iconAfter="arrow-forward" onPress={take} className={className} />;
}
