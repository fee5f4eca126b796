import { randomUUID } from 'node:crypto';
import { driverById } from '../drivers/presence';
import { openAlert } from '../jobs/alerts';
import { changeJob } from '../jobs/changes';
import { eventsOfJob } from '../jobs/events';
import { lockJob } from '../jobs/jobs';
import type { Job, JobEvent } from '../jobs/tables';
import { transact } from '../platform/platform';
import { Problem } from '../platform/problem';
import { stopSearch } from './engagements';
import { withdrawOfferTo } from './offers';
import { addToRun } from './runs';
import type { DispatchServices } from './services';
import { engagements } from './tables';
import { isFresh, type Tap } from './taps';

/** What has happened to the job since it was last assigned to this driver, or nothing if it never was. */
async function eventsSinceAssignment(tx: DispatchServices, job: Job, driverId: string): Promise<JobEvent[]> {
  const events = await eventsOfJob(tx, job.id);
  const assigned = events.findLastIndex(({ action, userId }) => action === 'assign' && userId === driverId);
  return assigned < 0 ? [] : events.slice(assigned + 1);
}

/** A job that was taken from a silent driver goes back to them, if it is still looking for another. */
async function returnIfUnclaimed(tx: DispatchServices, job: Job, driverId: string): Promise<void> {
  if (job.driverId || job.endedAt) return;
  const removals = (await eventsSinceAssignment(tx, job, driverId)).filter(({ action }) => action === 'unassign');
  if (
    removals.length !== 1 ||
    removals[0]?.by !== 'system' ||
    (await driverById(tx, driverId)).barredBy === 'suspended'
  )
    return;
  await withdrawOfferTo(tx, driverId);
  if (!(await addToRun(tx, driverId, job, null))) return;
  await stopSearch(tx, job.id);
  await tx.db.insert(engagements).values({ driverId, jobId: job.id, offerId: randomUUID() });
  await tx.jobKinds[job.kind].assign(tx, job, driverId);
}

/** The driver may have the food or the passenger, so an agent and any later driver are told, once. */
async function reportLateStep(tx: DispatchServices, job: Job, tap: Tap): Promise<'passed_on' | undefined> {
  const events = await eventsSinceAssignment(tx, job, tap.userId);
  const removal = events.find(({ action }) => action === 'unassign');
  // A driver with a signal heard of an agent's decision when it was made.
  const takenAway = removal?.by === 'system' || (removal?.by === 'agent' && !isFresh(tx, tap));
  const cancelledMeanwhile =
    !removal && !isFresh(tx, tap) && events.some(({ action, by }) => action === 'cancel' && by !== 'driver');
  const reported = events.some(({ action, userId }) => action === 'late_step' && userId === tap.userId);
  if ((takenAway || cancelledMeanwhile) && !reported) {
    await changeJob(tx, job, { action: 'late_step', author: { by: 'driver', userId: tap.userId }, at: tap.at });
    await openAlert(tx, job, 'late_step', { driverId: tap.userId });
  }
  return takenAway ? 'passed_on' : undefined;
}

/** Takes a driver's step however late it arrives, unless the job has passed to someone else or has ended. */
export async function takeDriverStep<Services extends DispatchServices>(
  s: Services,
  jobId: string,
  tap: Tap,
  step: (tx: Services, jobId: string, tap: Tap) => Promise<Job>,
): Promise<Job> {
  try {
    return await transact(s, async (tx) => {
      await returnIfUnclaimed(tx, await lockJob(tx, jobId), tap.userId);
      return step(tx, jobId, tap);
    });
  } catch (error) {
    if (!(error instanceof Problem) || (error.code !== 'not_found' && error.code !== 'wrong_step')) throw error;
    const verdict = await transact(s, async (tx) => reportLateStep(tx, await lockJob(tx, jobId), tap));
    throw verdict === 'passed_on' ? new Problem('job_passed_on') : error;
  }
}
