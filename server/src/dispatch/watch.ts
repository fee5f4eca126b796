import { metresBetween } from '@moto/contract/geometry';
import type { AlertReason } from '@moto/contract/jobs';
import { policy } from '@moto/contract/policy';
import { eq, sql, type SQL } from 'drizzle-orm';
import { driverById, lastPosition } from '../drivers/presence';
import { drivers } from '../drivers/tables';
import { closeAlert, openAlert } from '../jobs/alerts';
import { bySystem } from '../jobs/changes';
import { lockJob } from '../jobs/jobs';
import { alerts, jobs, type Job } from '../jobs/tables';
import { after } from '../platform/clock';
import { transact } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { canReassign, reassignJob } from './hand-backs';
import type { DispatchServices } from './services';
import { engagements } from './tables';

function alertIsOpen(reason: AlertReason, also = sql`true`): SQL<boolean> {
  return sql`exists (
    select from ${alerts}
    where ${alerts.jobId} = ${jobs.id} and ${alerts.endedAt} is null and ${alerts.reason} = ${reason} and ${also}
  )`;
}

/** What has changed for a job and its driver since its alerts were last brought up to date. */
function newsAt(now: Date, listeningSince: Date): Record<'heardAgain' | 'fellSilent' | 'becameOverdue', SQL<boolean>> {
  const { silenceMs, overdueMs } = policy.jobs;
  const ago = (ms: number): string => after(now, -ms).toISOString();
  const lastHeard = sql`greatest(${drivers.lastSeenAt}, ${jobs.assignedAt}, ${listeningSince.toISOString()})`;
  const silent = sql`${jobs.endedAt} is null and ${lastHeard} <= ${ago(silenceMs)}`;
  const silenceBegan = sql`${alerts.openedAt} - ${silenceMs} * interval '1 millisecond'`;
  const heardAgain = alertIsOpen('driver_silent', sql`${drivers.lastSeenAt} > ${silenceBegan}`);
  return {
    heardAgain,
    fellSilent: sql`(${silent} and (${heardAgain} or not ${alertIsOpen('driver_silent')}))`,
    becameOverdue: sql`(${jobs.assignedAt} <= ${ago(overdueMs)} and not ${alertIsOpen('overdue')})`,
  };
}

/** A driver who was last seen near the pickup keeps the job, since the food or the passenger may be aboard. */
async function beginSilence(tx: DispatchServices, job: Job): Promise<void> {
  const position = lastPosition(await driverById(tx, orNotFound(job.driverId)));
  const nearPickup =
    position && metresBetween(position, tx.cipher.open(job.places).pickup) <= policy.jobs.atPickupWithinM;
  if (canReassign(job) && !nearPickup && !job.waitingSince) {
    await reassignJob(tx, job, bySystem);
    return;
  }
  await openAlert(tx, job, 'driver_silent');
  await tx.jobKinds[job.kind].silenceAtPickupChanged?.(tx, job, true);
}

async function endSilence(tx: DispatchServices, job: Job): Promise<Job> {
  await closeAlert(tx, job, 'driver_silent');
  return (await tx.jobKinds[job.kind].silenceAtPickupChanged?.(tx, job, false)) ?? job;
}

/**
 * Gives a deadline to everything that keeps a driver busy. A driver who falls silent on the way to the pickup loses the
 * job. Any other silence, and a job or its cash that simply takes too long, goes to an agent.
 * Silence counts from `listeningSince` at the earliest, since nobody could be heard during our own outage.
 */
export async function watchAssignedJobs(s: DispatchServices, listeningSince: Date): Promise<void> {
  const news = newsAt(s.clock.now(), listeningSince);
  const changed = await s.db
    .select({ id: jobs.id, version: jobs.version, ...news })
    .from(engagements)
    .innerJoin(jobs, eq(jobs.id, engagements.jobId))
    .innerJoin(drivers, eq(drivers.userId, jobs.driverId))
    .where(sql.join(Object.values(news), sql` or `));

  for (const { id, version, heardAgain, fellSilent, becameOverdue } of changed) {
    await transact(s, async (tx) => {
      const job = await lockJob(tx, id);
      if (job.version !== version) return;
      if (becameOverdue) await openAlert(tx, job, 'overdue');
      const current = heardAgain ? await endSilence(tx, job) : job;
      if (fellSilent) await beginSilence(tx, current);
    }).catch((err: unknown) => s.log.error({ err, jobId: id }, 'a stalled job could not be moved on'));
  }
}
