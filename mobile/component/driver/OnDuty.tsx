import type { DriverHome } from '@moto/contract/driving';
import { policy } from '@moto/contract/policy';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isWatching, navigationRef } from '@/services/navigation';
import { useOnline } from '@/services/network';
import { unsentWork } from '@/services/signOut';
import { useObservable } from '@/utils/observable';
import { stopBackgroundPositions } from './background';
import { sendDoorPhotos, unsentPhotos } from './doorPhotos';
import { JobOffer } from './JobOffer';
import { outbox, sendSteps } from './outbox';
import { PositionSharing } from './PositionSharing';
import { jobsOf, useDriverHome } from './queries';
import { openActiveJob, useStopsLeft } from './run';
import { savedJobs, savedStops, saveJobs, useJobsInHand } from './savedJobs';
import { stepLabels } from './wording';

/**
 * The job of the next stop opens over anything, after each acceptance and each pickup. One found at start-up leaves a
 * link to another screen alone, and a job that has just ended stays in front until the driver has read how.
 */
function useOpenJob(loaded: boolean): void {
  const stops = useStopsLeft();
  const [firstInHand] = useJobsInHand();
  const { kind, id } = stops[0]?.job ?? firstInHand ?? {};
  const idsLeft = stops.map(({ job }) => job.id).join();
  const previous = useRef<{ id: string | undefined }>(undefined);
  useEffect(() => {
    if (!loaded) return;
    const front = navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined;
    const linked = !previous.current && !['Workspace', 'DriverHome'].includes(front ?? 'Workspace');
    const lastId = previous.current?.id;
    previous.current = { id };
    if (!kind || !id || linked) return;
    const onRunningJob = idsLeft.split(',').some((each) => each && isWatching('ActiveJob', each));
    const onEnding = lastId && isWatching('ActiveJob') && !onRunningJob;
    if (id === lastId ? onRunningJob && !isWatching('ActiveJob', id) : !onEnding) openActiveJob({ kind, id });
  }, [loaded, kind, id, idsLeft]);
}

/** A job that the server no longer lists stays on the device until its steps have been sent. */
function useSavingJobs(home: DriverHome | undefined): void {
  const [loaded, job, run] = [home !== undefined, home?.job ?? null, home?.run];
  const allSent = useObservable(outbox).length === 0;
  useEffect(() => {
    const hasSteps = (id: string): boolean => outbox.get().some(({ jobId }) => jobId === id);
    void (loaded ? outbox.load().then(() => saveJobs(jobsOf({ job, run }), hasSteps)) : savedJobs.load());
    void (loaded ? savedStops.update(() => run?.stops ?? []) : savedStops.load());
  }, [loaded, job, run, allSent]);
}

function useSignOutWarning(): void {
  const { t } = useTranslation();
  const steps = useObservable(outbox);
  const saved = useObservable(savedJobs);
  const photos = useObservable(unsentPhotos);
  useEffect(() => {
    const codeOf = (id: string): string => (saved[id] ? `#${saved[id].code}: ` : '');
    unsentWork.set([
      ...steps.map(({ route, jobId }) => codeOf(jobId) + t(stepLabels[route])),
      ...photos.map(({ code }) => `#${code}: ${t('driver.photo.name')}`),
    ]);
    return () => unsentWork.set([]);
  }, [steps, saved, photos, t]);
}

/** What goes on for a driver whichever screen is in front: positions, waiting steps and offers. */
export default function OnDuty(): ReactNode {
  const { data: home, isFetched } = useDriverHome({ poll: true });
  const jobs = useJobsInHand();
  const sharing = jobs.some(({ endedAt }) => !endedAt) || home?.online;
  const connected = useOnline();
  useOpenJob(isFetched);
  useSavingJobs(home);
  useSignOutWarning();

  useEffect(() => {
    const send = (): void => void Promise.all([sendSteps(), sendDoorPhotos()]);
    send();
    const timer = setInterval(send, policy.jobs.locationEveryMs);
    return () => clearInterval(timer);
  }, [connected]);

  // The task outlives the app, so one left by an earlier run is stopped too.
  useEffect(() => {
    if (sharing === false) void stopBackgroundPositions();
  }, [sharing]);

  return (
    <>
      {sharing && <PositionSharing />}
      {home?.offer && <JobOffer key={home.offer.id} offer={home.offer} />}
    </>
  );
}
