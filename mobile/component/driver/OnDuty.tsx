import type { DriverHome, DriverJob } from '@moto/contract/driving';
import { policy } from '@moto/contract/policy';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goToDesk, navigationRef } from '@/services/navigation';
import { useOnline } from '@/services/network';
import { unsentWork } from '@/services/signOut';
import { useObservable } from '@/utils/observable';
import { stopBackgroundPositions } from './background';
import { JobOffer } from './JobOffer';
import { outbox, sendSteps } from './outbox';
import { PositionSharing } from './PositionSharing';
import { useDriverHome } from './queries';
import { savedJobs, saveJobs, useJobsInHand } from './savedJobs';
import { stepLabels } from './wording';

/** A newly accepted job opens over anything. One found at start-up leaves a link to another screen alone. */
function useOpenJob(loaded: boolean, job: DriverJob | undefined): void {
  const [kind, id] = [job?.kind, job?.id];
  const starting = useRef(true);
  useEffect(() => {
    if (!loaded) return;
    const front = navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined;
    const linked = starting.current && !['Desk', 'DriverHome'].includes(front ?? 'Desk');
    starting.current = false;
    if (kind && id && !linked) goToDesk('ActiveJob', { kind, id });
  }, [loaded, kind, id]);
}

/** A job that the server no longer lists stays on the device until its steps have been sent. */
function useSavingJobs(home: DriverHome | undefined): void {
  const [loaded, job] = [home !== undefined, home?.job];
  const allSent = useObservable(outbox).length === 0;
  useEffect(() => {
    const hasSteps = (id: string): boolean => outbox.get().some(({ jobId }) => jobId === id);
    void (loaded ? outbox.load().then(() => saveJobs(job ? [job] : [], hasSteps)) : savedJobs.load());
  }, [loaded, job, allSent]);
}

function useSignOutWarning(): void {
  const { t } = useTranslation();
  const steps = useObservable(outbox);
  const saved = useObservable(savedJobs);
  useEffect(() => {
    const codeOf = (id: string): string => (saved[id] ? `#${saved[id].code}: ` : '');
    unsentWork.set(steps.map(({ route, jobId }) => codeOf(jobId) + t(stepLabels[route])));
    return () => unsentWork.set([]);
  }, [steps, saved, t]);
}

/** What goes on for a driver whichever screen is in front: positions, waiting steps and offers. */
export default function OnDuty(): ReactNode {
  const { data: home, isFetched } = useDriverHome({ poll: true });
  const jobs = useJobsInHand();
  const sharing = jobs.some(({ endedAt }) => !endedAt) || home?.online;
  const connected = useOnline();
  useOpenJob(isFetched, jobs[0]);
  useSavingJobs(home);
  useSignOutWarning();

  useEffect(() => {
    void sendSteps();
    const timer = setInterval(() => void sendSteps(), policy.jobs.locationEveryMs);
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
