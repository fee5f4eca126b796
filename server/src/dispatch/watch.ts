import { policy } from '@moto/contract/policy';
import { and, eq, isNull, lte, or, sql } from 'drizzle-orm';
import { drivers } from '../drivers/tables';
import { bySystem, flagJob } from '../jobs/changes';
import { lockJob } from '../jobs/jobs';
import { jobs } from '../jobs/tables';
import { after } from '../platform/clock';
import { transact } from '../platform/platform';
import { reassignJob } from './hand-backs';
import type { DispatchServices } from './services';

/**
 * Gives every assigned job a deadline. A silent driver loses a job that has not started; after the start, or when a
 * job simply takes too long, an agent is told. Each is told once, so an agent's "seen" sticks.
 */
export async function watchAssignedJobs(s: DispatchServices): Promise<void> {
  const now = s.clock.now();
  const lastHeard = sql`greatest(${drivers.lastSeenAt}, ${jobs.assignedAt})`;
  const silent = sql<boolean>`${lastHeard} <= ${after(now, -policy.jobs.silenceMs).toISOString()}`;
  const stalled = await s.db
    .select({ id: jobs.id, version: jobs.version, silent })
    .from(jobs)
    .innerJoin(drivers, eq(drivers.userId, jobs.driverId))
    .where(and(isNull(jobs.endedAt), or(silent, lte(jobs.assignedAt, after(now, -policy.jobs.overdueMs)))));

  for (const seen of stalled) {
    await transact(s, async (tx) => {
      const job = await lockJob(tx, seen.id);
      if (job.version !== seen.version) return;
      const reason = seen.silent ? 'driver_silent' : 'overdue';
      const alreadyTold = job.attention !== null || job.timeline.some(({ action }) => action === `attention:${reason}`);
      if (seen.silent && !job.startedAt) await reassignJob(tx, job, bySystem);
      else if (!alreadyTold) await flagJob(tx, job, reason);
    });
  }
}
