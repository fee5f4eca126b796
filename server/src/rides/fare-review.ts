import { driverShareKurus } from '@moto/contract/fares';
import { policy } from '@moto/contract/policy';
import { and, eq, isNotNull, lte } from 'drizzle-orm';
import { closeAlert } from '../jobs/alerts';
import { bySystem, type Author } from '../jobs/changes';
import type { JobServices } from '../jobs/services';
import { wrongStep } from '../jobs/steps';
import { jobs, type Job } from '../jobs/tables';
import { canChargeMore } from '../payments/outcomes';
import { after } from '../platform/clock';
import type { Platform } from '../platform/platform';
import { loadRide, ratesOf } from './queries';
import { stepRide } from './steps';
import { rides } from './tables';

async function closeReview(tx: Platform, job: Job): Promise<void> {
  await tx.db.update(rides).set({ meteredKurus: null }).where(eq(rides.id, job.id));
  await closeAlert(tx, job, 'fare_review');
  await closeAlert(tx, job, 'finished_far_away');
}

/** Charges the extra that was under review. */
export function approveFare(s: JobServices, id: string, agent: Author): Promise<Job> {
  return stepRide(s, id, 'approve_fare', agent, async (tx, job) => {
    const { ride, payments } = await loadRide(tx, id);
    if (ride.meteredKurus === null) return 'unchanged';
    if (!(await canChargeMore(tx, job, payments))) throw wrongStep(job);
    await closeReview(tx, job);
    return { amountKurus: ride.meteredKurus, earningsKurus: driverShareKurus(ride.meteredKurus, ratesOf(ride)) };
  });
}

export function waiveFare(s: JobServices, id: string, author: Author): Promise<Job> {
  return stepRide(s, id, 'waive_fare', author, async (tx, job) => {
    const { ride, events } = await loadRide(tx, id);
    if (events.some(({ action }) => action === 'approve_fare')) throw wrongStep(job);
    if (ride.meteredKurus === null) return 'unchanged';
    await closeReview(tx, job);
    return {};
  });
}

export async function waiveUndecidedFares(s: JobServices): Promise<void> {
  const undecided = await s.db
    .select({ id: rides.id })
    .from(rides)
    .innerJoin(jobs, eq(jobs.id, rides.id))
    .where(and(isNotNull(rides.meteredKurus), lte(jobs.endedAt, after(s.clock.now(), -policy.rides.waivedAfterMs))));
  for (const { id } of undecided) await waiveFare(s, id, bySystem);
}

/**
 * The fare rose, but the driver never heard of that. They asked for the estimate, or for the fare as it stood before an
 * agent approved more. No other shortfall is accepted.
 */
export function keepFareShown(s: JobServices, { id }: Job, shortKurus: number): Promise<Job> {
  return stepRide(s, id, 'keep_estimate', bySystem, async (tx, job) => {
    const { ride } = await loadRide(tx, id);
    const shownKurus = job.amountKurus - shortKurus;
    const earlierFares = [ride.estimateKurus, ride.estimateKurus * policy.rides.reviewAboveTimes];
    if (!earlierFares.includes(shownKurus)) return 'unchanged';
    await closeReview(tx, job);
    return { amountKurus: shownKurus, earningsKurus: driverShareKurus(shownKurus, ratesOf(ride)) };
  });
}
