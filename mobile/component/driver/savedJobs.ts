import type { DriverJob, RunStop } from '@moto/contract/driving';
import type { CoarsePlace } from '@moto/contract/jobs';
import { storedValue } from '@/services/storedValue';
import { useObservable } from '@/utils/observable';
import { jobsOf, useDriverHome } from './queries';

/** The driver's running jobs by id, so that a restart with no signal can carry on with them. */
export const savedJobs = storedValue<Record<string, DriverJob>>('jobs', {});
/** The order of their stops, when there are several jobs. */
export const savedStops = storedValue<RunStop[]>('stops', []);

const withoutStreet = (area: CoarsePlace | null): CoarsePlace | null => area && { ...area, street: '' };

/** Field by field, so that nothing new reaches the device unnoticed. A customer's door never does. */
function storablePart(job: DriverJob): DriverJob {
  const { id, code, audience, version, createdAt, endedAt, neighbourhood } = job;
  const { earningsKurus, cashToCollectKurus, needsTerminal, unpaid, paidAfterAll, waitEndsAt, withAgent } = job;
  const shared = {
    ...{ id, code, audience, version, createdAt, endedAt, neighbourhood },
    ...{ earningsKurus, cashToCollectKurus, needsTerminal, unpaid, paidAfterAll, waitEndsAt, withAgent },
    dropArea: withoutStreet(job.dropArea),
    calls: [],
  };
  if (job.kind === 'ride') {
    return {
      ...shared,
      kind: 'ride',
      status: job.status,
      pickupArea: withoutStreet(job.pickupArea),
      pickup: null,
      drop: null,
    };
  }
  const { kind, status, restaurant, foodDueAt, readyAt, itemCount, payingWithKurus, wantsDoorPhoto, tipKurus } = job;
  const noDoor = { door: null, pinMovedM: 0, doorEdited: false };
  return {
    ...shared,
    ...noDoor,
    kind,
    status,
    restaurant,
    foodDueAt,
    readyAt,
    itemCount,
    payingWithKurus,
    wantsDoorPhoto,
    tipKurus,
  };
}

/** Saves these jobs. Of the others, only those that `keeps` names stay. */
export function saveJobs(jobs: DriverJob[], keeps: (id: string) => boolean = () => true): Promise<void> {
  return savedJobs.update((saved) => {
    const kept = Object.values(saved).filter(({ id }) => keeps(id));
    return Object.fromEntries([...kept, ...jobs.map(storablePart)].map((job) => [job.id, job]));
  });
}

/** The server's word on the driver's jobs, or until it has answered, what the device has saved. */
export function useJobsInHand(): DriverJob[] {
  const home = useDriverHome().data;
  const saved = useObservable(savedJobs);
  return home ? jobsOf(home) : Object.values(saved);
}
