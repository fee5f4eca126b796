import type { DriverJob, RunStop } from '@moto/contract/driving';
import { metresBetween } from '@moto/contract/geometry';
import { policy } from '@moto/contract/policy';
import { currentFix } from '@/services/location';
import { goToWorkspace } from '@/services/navigation';
import { useObservable } from '@/utils/observable';
import { outbox } from './outbox';
import { useDriverHome } from './queries';
import { savedStops, useJobsInHand } from './savedJobs';
import { currentStage, distanceBeyond, isBeforeStart, type JobAtStage } from './stages';

export type StopLeft = JobAtStage & Pick<RunStop, 'kind'>;

export const openActiveJob = ({ kind, id }: Pick<DriverJob, 'kind' | 'id'>): void =>
  goToWorkspace('ActiveJob', { kind, id });

/** The driver's stops in order, less those that they have tapped their way past, with or without a signal. */
export function useStopsLeft(): StopLeft[] {
  const jobs = useJobsInHand();
  const steps = useObservable(outbox);
  const saved = useObservable(savedStops);
  const planned = useDriverHome().data?.run?.stops ?? saved;
  // Cash that is still to be confirmed has no stop in the plan, so it comes first.
  const placeOf = ({ job, kind }: StopLeft): number =>
    planned.findIndex((stop) => stop.jobId === job.id && stop.kind === kind);
  return jobs
    .flatMap((job): StopLeft[] => {
      const stage = currentStage(job, steps);
      if (!stage) return [];
      const drop = { job, stage, kind: 'drop' } as const;
      return isBeforeStart(stage) ? [{ ...drop, kind: 'pickup' }, drop] : [drop];
    })
    .sort((a, b) => placeOf(a) - placeOf(b));
}

export function hasOtherJobs(stops: StopLeft[], { id }: DriverJob): boolean {
  return stops.some(({ job }) => job.id !== id);
}

export function otherBagsAboard(stops: StopLeft[], { id }: DriverJob): DriverJob[] {
  return stops
    .filter(({ job, stage }) => job.id !== id && (stage === 'toDoor' || stage === 'atDoor'))
    .map(({ job }) => job);
}

/** Of those other bags, the one whose door the courier stands at, when they are surely not at this job's. */
export function bagForThisDoor(others: DriverJob[], shown: JobAtStage): DriverJob | undefined {
  const fix = currentFix();
  const { atDoorWithinM } = policy.jobs;
  if (!fix || !distanceBeyond(atDoorWithinM, shown)) return undefined;
  return others.find((job) => job.kind === 'order' && job.door && metresBetween(fix, job.door) <= atDoorWithinM);
}
