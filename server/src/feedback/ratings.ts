import type { JobFeedback, Rating, RatingInput } from '@moto/contract/feedback';
import { policy } from '@moto/contract/policy';
import { withoutContactDetails } from '@moto/contract/text-filter';
import { and, desc, eq, gte, notExists, type SQL } from 'drizzle-orm';
import { jobColumns, withDriver, type DriverOnJob } from '../drivers/on-job';
import { driverCard } from '../drivers/views';
import { lockJob } from '../jobs/jobs';
import { jobs, type Job } from '../jobs/tables';
import { after, isoOrNull } from '../platform/clock';
import { onlyRow } from '../platform/database/database';
import { transact, type Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { isMember } from '../restaurants/members';
import { openCase } from '../support/cases';
import { addBlock } from './blocks';
import { driverOf } from './departed';
import { ratings } from './tables';

/** With `jobId`, at most that one. */
export function jobsToRate(s: Platform, customerId: string, jobId?: string): Promise<{ id: string }[]> {
  return s.db
    .select({ id: jobs.id })
    .from(jobs)
    .where(
      and(
        eq(jobs.customerId, customerId),
        jobId ? eq(jobs.id, jobId) : undefined,
        eq(jobs.completed, true),
        gte(jobs.endedAt, after(s.clock.now(), -policy.feedback.windowMs)),
        notExists(s.db.select().from(ratings).where(eq(ratings.jobId, jobs.id))),
      ),
    )
    .orderBy(desc(jobs.seq));
}

async function stateOf(s: Platform, customerId: string, job: Job): Promise<JobFeedback['state']> {
  if (job.customerId !== customerId) throw new Problem('not_found');
  if ((await jobsToRate(s, customerId, job.id)).length > 0) return 'due';
  return (await s.db.$count(ratings, eq(ratings.jobId, job.id))) > 0 ? 'given' : 'closed';
}

export async function feedbackOn(s: Platform, customerId: string, jobId: string): Promise<JobFeedback> {
  const rows = await withDriver(s.db.select(jobColumns).from(jobs).$dynamic()).where(eq(jobs.id, jobId));
  const row = orNotFound(rows[0]) as DriverOnJob;
  const { job } = row;
  const state = await stateOf(s, customerId, job);
  return { state, code: job.code, endedAt: isoOrNull(job.endedAt), driver: driverCard(s, row, s.clock.now()) };
}

/** The ratings that a customer gave, newest first. */
export async function ratingsBy(s: Platform, customerId: string, where?: SQL): Promise<Rating[]> {
  const rows = await s.db
    .select({ rating: ratings, jobType: jobs.kind })
    .from(ratings)
    .innerJoin(jobs, eq(jobs.id, ratings.jobId))
    .where(and(eq(ratings.customerId, customerId), where))
    .orderBy(desc(jobs.seq));
  return rows.map(({ rating, jobType }) => ({
    ...rating,
    jobType,
    comment: s.cipher.open(rating.comment),
    createdAt: rating.createdAt.toISOString(),
  }));
}

/** A member's marks count for nothing: they could lift the average, or fill a batch around one real customer's. */
async function restaurantRatedBy(s: Platform, customerId: string, { restaurantId }: Job): Promise<string | null> {
  return restaurantId && !(await isMember(s, restaurantId, customerId)) ? restaurantId : null;
}

/** It leaves the job itself alone: a new version or an event would tell the driver that something was said. */
export function rate(s: Platform, customerId: string, id: string, input: RatingInput): Promise<Rating> {
  return transact(s, async (tx) => {
    const { jobId, stars, foodStars, blockDriver } = input;
    const comment = tx.cipher.seal(withoutContactDetails(input.comment, 'call_centre'));
    const job = await lockJob(tx, jobId);
    const state = await stateOf(tx, customerId, job);
    if (state !== 'due') throw new Problem(state === 'given' ? 'already_rated' : 'feedback_closed');
    if (foodStars && job.kind !== 'order') throw new Problem('no_food_to_rate');

    const escalated = [stars, foodStars].some((mark) => mark !== undefined && mark <= policy.feedback.escalatesAtStars);
    const ticketId = escalated ? await openCase(tx, job, 'low_rating') : null;
    const { driverId } = await driverOf(tx, job);
    const about = { jobId, customerId, driverId, createdAt: tx.clock.now() };
    const food = { foodStars, restaurantId: foodStars ? await restaurantRatedBy(tx, customerId, job) : null };
    await tx.db.insert(ratings).values({ ...about, ...food, id, stars, comment, blockDriver, escalated, ticketId });
    if (blockDriver) await addBlock(tx, customerId, job);
    return onlyRow(await ratingsBy(tx, customerId, eq(ratings.id, id)));
  });
}
