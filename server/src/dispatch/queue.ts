import { setImmediate } from 'node:timers/promises';
import { SECOND } from '@moto/contract/policy';
import { lockJob } from '../jobs/jobs';
import { createBatcher } from '../platform/batcher';
import { after } from '../platform/clock';
import { schedule } from '../platform/due-work';
import { transact } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { couriersFor } from './couriers';
import { makeOffer, measureOffer, type OfferServices } from './offering';
import { currentPace } from './pace';
import { planOffers, type Courier, type PlannedOffer } from './planning/plan';
import { runOf } from './runs';
import { searchOf } from './search';
import { searches } from './tables';
import { waitingJobs, type QueuedJob } from './waiting-jobs';
import { SERVE_QUEUE } from './wake';

/** Drivers ride into reach and runs near their end without any step, so a queue that is not empty also has a pulse. */
const PULSE_MS = 2 * SECOND;
/** Other requests are served between slices of this many jobs. */
const JOBS_PER_SLICE = 25;
/** A longer queue rests a millisecond for each further job between passes, which bounds its share of the process. */
const JOBS_WITHOUT_REST = 100;

/** Whether nothing that the plan relied on has been changed by an answer on another process. */
async function stillHolds(tx: OfferServices, { jobId, courierId, stops }: PlannedOffer): Promise<boolean> {
  await lockJob(tx, jobId);
  const [search, run] = await Promise.all([searchOf(tx, jobId), runOf(tx, courierId)]);
  const isPlanned = (id: string): boolean => stops.some((stop) => stop.jobId === id);
  return !search?.declined.includes(courierId) && run.jobs.every(({ id }) => isPlanned(id));
}

/** Makes the offers in turn, and stops at the first that is out of date, since the later choices depended on it. */
async function makeOffers(
  s: OfferServices,
  plan: PlannedOffer[],
  jobs: QueuedJob[],
  couriers: Courier[],
): Promise<boolean> {
  const measured = plan.map(async (planned) => {
    const job = orNotFound(jobs.find(({ id }) => id === planned.jobId));
    const courier = orNotFound(couriers.find(({ id }) => id === planned.courierId));
    return { planned, distances: await measureOffer(s, job, courier, planned) };
  });
  for (const { planned, distances } of await Promise.all(measured)) {
    try {
      if (!(await transact(s, async (tx) => (await stillHolds(tx, planned)) && makeOffer(tx, planned, distances))))
        return false;
    } catch (err) {
      // One broken job at the head of the queue must not stop the city.
      s.log.error({ err, jobId: planned.jobId }, 'an offer could not be made');
    }
  }
  return true;
}

/** One pass, longest waiting first. Returns false if it was overtaken and must start again. */
async function serveQueue(s: OfferServices): Promise<boolean> {
  const waiting = await waitingJobs(s);
  if (waiting.length === 0) return true;
  const pace = await currentPace(s);
  let couriers = await couriersFor(s, waiting);
  for (let first = 0; first < waiting.length && couriers.length > 0; first += JOBS_PER_SLICE) {
    const jobs = waiting.slice(first, first + JOBS_PER_SLICE);
    const plan = planOffers({ now: +s.clock.now(), jobs, couriers, pace });
    if (!(await makeOffers(s, plan, jobs, couriers))) return false;
    couriers = couriers.filter(({ id }) => plan.every(({ courierId }) => courierId !== id));
    await setImmediate();
  }
  return true;
}

/**
 * Gives the handler of `SERVE_QUEUE`. Wakes that arrive together share one pass. Processes need no lock between them:
 * from the same state they make the same plan, and the keys of `engagements` let only one of them act on it.
 */
export function createQueue(s: OfferServices): (causeId: string) => Promise<void> {
  let restsUntil = new Date(0);
  const lookAgainAt = (at: Date): Promise<void> => schedule(s, SERVE_QUEUE, 'pulse', at);
  return createBatcher(async () => {
    if (s.clock.now() < restsUntil) return lookAgainAt(restsUntil);
    const length = await s.db.$count(searches);
    if (length === 0) return;
    if (!(await serveQueue(s))) return lookAgainAt(s.clock.now());
    restsUntil = after(s.clock.now(), length - JOBS_WITHOUT_REST);
    await lookAgainAt(after(s.clock.now(), PULSE_MS));
  }, 0);
}
