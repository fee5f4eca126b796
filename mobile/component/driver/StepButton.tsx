import { policy } from '@moto/contract/policy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useConfirm } from '@/component/common';
import type { PickedFile } from '@/services/files';
import { formatDistance } from '@/utils/format';
import { queueDoorPhoto } from './doorPhotos';
import { DoorPhotoSheet } from './DoorPhotoSheet';
import { takeStep } from './outbox';
import { stepRoutes } from './queries';
import { bagForThisDoor, hasOtherJobs, openActiveJob, otherBagsAboard, useStopsLeft } from './run';
import { distanceBeyond, stepOfStage, type JobAtStage } from './stages';
import { showTooFarFromPickup, stepLabels } from './wording';

export function StepButton({ job, stage, className }: JobAtStage & { className?: string }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm(stage);
  const stops = useStopsLeft();
  const [photographing, setPhotographing] = useState(false);
  const { code } = job;
  const isRightBag = async (): Promise<boolean> => {
    const others = otherBagsAboard(stops, job);
    if (others.length === 0 || (stage !== 'toDoor' && stage !== 'atDoor')) return true;
    const meant = bagForThisDoor(others, { job, stage });
    if (meant) {
      const carriesOn = await confirm({
        title: t('driver.run.otherDoor', { code: meant.code }),
        body: t('driver.run.otherDoorBody', { code }),
        confirmLabel: t('driver.run.carryOn', { code }),
        cancelLabel: t('driver.run.openOther', { code: meant.code }),
        danger: true,
      });
      if (!carriesOn) openActiveJob(meant);
      return carriesOn;
    }
    if (stage === 'toDoor') return true;
    return confirm({
      title: t('driver.run.checkBag', { code }),
      body: t('driver.run.checkBagBody', { others: others.map((other) => `#${other.code}`).join(', ') }),
      confirmLabel: t('driver.run.rightBag', { code }),
      cancelLabel: t('driver.run.lookAgain'),
    });
  };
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
  const route = stage === 'cash' && job.needsTerminal ? stepRoutes.collectCard : stepOfStage[stage];
  const finish = async (photo?: PickedFile): Promise<void> => {
    await takeStep({ route, jobId: job.id, amountKurus: job.cashToCollectKurus });
    if (photo) await queueDoorPhoto(job, photo);
  };
  const take = async (): Promise<void> => {
    if (!(await isRightBag()) || !(await mayTakeItHere())) return;
    if (stage === 'atDoor' && job.kind === 'order' && job.wantsDoorPhoto) setPhotographing(true);
    else await finish();
  };
  const label =
    stage === 'toRestaurant' && hasOtherJobs(stops, job) ? t('driver.run.have', { code }) : t(stepLabels[route]);
  return (
    <>
      <Button label={label} iconAfter="arrow-forward" onPress={take} className={className} />
      {photographing && <DoorPhotoSheet code={code} onFinish={finish} onClose={() => setPhotographing(false)} />}
    </>
  );
}
