import { policy } from '@moto/contract/policy';
import { and, eq, gte } from 'drizzle-orm';
import { openAlert } from '../jobs/alerts';
import type { Author } from '../jobs/changes';
import { hasTakenStep } from '../jobs/events';
import { lockJob } from '../jobs/jobs';
import { wrongStep } from '../jobs/steps';
import type { Job } from '../jobs/tables';
import { startOfCityDay } from '../platform/local-time';
import { transact } from '../platform/platform';
import { Problem } from '../platform/problem';
import { startSearch } from './search';
import type { DispatchServices } from './services';
import { handBacks } from './tables';

export function canReassign(job: Job): job is Job & { driverId: string } {
  return job.driverId !== null && !job.startedAt && !job.endedAt;
}

/** Takes a job that has not started from its driver, and looks for another. The caller holds the job's lock. */
export async function reassignJob(tx: DispatchServices, job: Job, author: Author): Promise<Job> {
  if (!canReassign(job)) throw wrongStep(job);
  const released = await tx.jobKinds[job.kind].unassign(tx, job, author);
  await startSearch(tx, released, job.driverId, author.by === 'system' ? policy.jobs.searchAfterSilenceMs : 0);
  return released;
}

export async function handBack(s: DispatchServices, driverId: string, jobId: string): Promise<void> {
  await transact(s, async (tx) => {
    const job = await lockJob(tx, jobId);
    if (job.driverId !== driverId) {
      if (await hasTakenStep(tx, job, driverId, 'unassign')) return;
      throw new Problem('not_found');
    }
    const released = await reassignJob(tx, job, { by: 'driver', userId: driverId });
    const now = tx.clock.now();
    await tx.db.insert(handBacks).values({ driverId, at: now });
    const today = await tx.db.$count(
      handBacks,
      and(eq(handBacks.driverId, driverId), gte(handBacks.at, startOfCityDay(now))),
    );
    if (today >= policy.jobs.handBacksPerDay) await openAlert(tx, released, 'hand_backs', { driverId });
  });
}
