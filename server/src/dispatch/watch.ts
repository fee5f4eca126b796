import { policy } from '@moto/contract/policy';
import { eq, or, sql } from 'drizzle-orm';
import { drivers } from '../drivers/tables';
import { bySystem, flagJob } from '../jobs/changes';
import { lockJob } from '../jobs/jobs';
import { jobs } from '../jobs/tables';
import { after } from '../platform/clock';
import { transact } from '../platform/platform';
import { canReassign, reassignJob } from './hand-backs';
import type { DispatchServices } from './services';
import { engagements } from './tables';

/**
 * Gives a deadline to everything that holds a driver. A silent driver loses a job that has not started. After the
 * start, or when a job or its cash simply takes too long, an agent is told: once for each reason, so "seen" sticks.
 * Silence counts from `listeningSince` at the earliest, since nobody could be heard during our own outage.
 */
export async function watchAssignedJobs(s: DispatchServices, listeningSince: Date): Promise<void> {
  const ago = (ms: number): string => after(s.clock.now(), -ms).toISOString();
  const lastHeard = sql`greatest(${drivers.lastSeenAt}, ${jobs.assignedAt}, ${listeningSince.toISOString()})`;
  const silent = sql<boolean>`(${jobs.endedAt} is null and ${lastHeard} <= ${ago(policy.jobs.silenceMs)})`;
  const overdue = sql<boolean>`${jobs.assignedAt} <= ${ago(policy.jobs.overdueMs)}`;
  const stalled = await s.db
    .select({ id: jobs.id, version: jobs.version, silent, overdue })
    .from(engagements)
    .innerJoin(jobs, eq(jobs.id, engagements.jobId))
    .innerJoin(drivers, eq(drivers.userId, jobs.driverId))
    .where(or(silent, overdue));

  for (const seen of stalled) {
    await transact(s, async (tx) => {
      const job = await lockJob(tx, seen.id);
      if (job.version !== seen.version) return;
      const reasons = [seen.silent && 'driver_silent', seen.overdue && 'overdue'] as const;
      const untold = reasons.find(
        (reason) => reason && !job.timeline.some(({ action }) => action === `attention:${reason}`),
      );
      if (seen.silent && canReassign(job)) await reassignJob(tx, job, bySystem);
      else if (untold && !job.attention) await flagJob(tx, job, untold);
    }).catch((err: unknown) => s.log.error({ err, jobId: seen.id }, 'a stalled job could not be moved on'));
  }
}
