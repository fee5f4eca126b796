import { and, eq, isNull } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { canReassign, reassignJob } from '../dispatch/hand-backs';
import { withdrawOfferTo } from '../dispatch/offers';
import type { DispatchServices } from '../dispatch/services';
import { goOffline } from '../drivers/presence';
import { flagJob } from '../jobs/changes';
import { jobs } from '../jobs/tables';
import type { Platform } from '../platform/platform';

export async function setSuspended(tx: Platform, userId: string, suspended: boolean): Promise<void> {
  await tx.db.update(users).set({ suspended }).where(eq(users.id, userId));
}

/**
 * A job that has not started leaves the driver at once, before its door is theirs to know. The offer goes first: one
 * accepted at this very moment is then found as a running job.
 */
export async function suspend(tx: DispatchServices, userId: string, agentId: string): Promise<void> {
  await setSuspended(tx, userId, true);
  await withdrawOfferTo(tx, userId);
  const running = and(eq(jobs.driverId, userId), isNull(jobs.endedAt));
  const [job] = await tx.db.select().from(jobs).where(running).for('no key update');
  if (job) {
    const author = { by: 'agent', userId: agentId } as const;
    const held = canReassign(job) ? await reassignJob(tx, job, author) : job;
    if (held.attention !== 'driver_suspended') await flagJob(tx, held, 'driver_suspended', author);
  }
  await goOffline(tx, userId);
}
