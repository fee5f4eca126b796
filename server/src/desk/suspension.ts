import { and, eq, isNull } from 'drizzle-orm';
import { imposeSanction, liftSanction } from '../accounts/sanctions';
import { users } from '../accounts/tables';
import { canReassign, reassignJob } from '../dispatch/hand-backs';
import { withdrawOfferTo } from '../dispatch/offers';
import type { DispatchServices } from '../dispatch/services';
import { requireFreePlate } from '../drivers/application/plate';
import { goOffline } from '../drivers/presence';
import type { Driver } from '../drivers/tables';
import { closeAlert, openAlert } from '../jobs/alerts';
import { jobs, type Job } from '../jobs/tables';
import type { Platform } from '../platform/platform';

async function setSuspended(tx: Platform, userId: string, suspended: boolean): Promise<void> {
  await tx.db.update(users).set({ suspended }).where(eq(users.id, userId));
}

function lockRunningJobsOf(tx: Platform, driverId: string): Promise<Job[]> {
  const running = and(eq(jobs.driverId, driverId), isNull(jobs.endedAt));
  return tx.db.select().from(jobs).where(running).for('no key update');
}

/**
 * A job that has not started leaves the driver at once, before its door is theirs to know. The offer goes first: one
 * accepted at this very moment is then found as a running job.
 */
export async function suspend(tx: DispatchServices, userId: string, agentId: string, reason: string): Promise<void> {
  await setSuspended(tx, userId, true);
  await imposeSanction(tx, userId, 'driving', reason);
  await withdrawOfferTo(tx, userId);
  for (const job of await lockRunningJobsOf(tx, userId)) {
    const current = canReassign(job) ? await reassignJob(tx, job, { by: 'agent', userId: agentId }) : job;
    await openAlert(tx, current, 'driver_suspended', { driverId: userId, agentId });
  }
  await goOffline(tx, userId);
}

export async function liftSuspension(tx: Platform, { userId, plate }: Driver): Promise<void> {
  await requireFreePlate(tx, userId, plate);
  await liftSanction(tx, userId, 'driving');
  await setSuspended(tx, userId, false);
  for (const job of await lockRunningJobsOf(tx, userId)) await closeAlert(tx, job, 'driver_suspended');
}
