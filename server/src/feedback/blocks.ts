import type { Block } from '@moto/contract/feedback';
import { and, desc, eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { lockJob } from '../jobs/jobs';
import { jobs, type Job } from '../jobs/tables';
import { transact, type Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { driverOf } from './departed';
import { driverBlocks } from './tables';

/** The name is the job's driver's, so a block does not show that its driver came back under a new account. */
export async function blocksBy(s: Platform, customerId: string): Promise<Block[]> {
  const rows = await s.db
    .select({ id: jobs.id, kind: jobs.kind, code: jobs.code, name: users.sealedName, at: driverBlocks.createdAt })
    .from(driverBlocks)
    .innerJoin(jobs, eq(jobs.id, driverBlocks.jobId))
    .leftJoin(users, eq(users.id, jobs.driverId))
    .where(eq(driverBlocks.customerId, customerId))
    .orderBy(desc(jobs.seq));
  return rows.map(({ at, name, ...block }) => ({
    ...block,
    firstName: s.cipher.openOrNull(name),
    createdAt: at.toISOString(),
  }));
}

export async function hasBlocked(s: Platform, customerId: string, driverId: string): Promise<boolean> {
  const between = and(eq(driverBlocks.customerId, customerId), eq(driverBlocks.driverId, driverId));
  return (await s.db.$count(driverBlocks, between)) > 0;
}

export async function addBlock(tx: Platform, customerId: string, job: Job): Promise<void> {
  const driver = await driverOf(tx, job);
  const createdAt = tx.clock.now();
  await tx.db
    .insert(driverBlocks)
    .values({ jobId: job.id, customerId, ...driver, driverLeftAt: driver.driverId ? null : job.endedAt, createdAt })
    .onConflictDoNothing();
}

/** Unlike a rating, a block has no deadline. It leaves the job alone, so that the driver is told nothing. */
export function blockDriverOf(s: Platform, customerId: string, jobId: string): Promise<void> {
  return transact(s, async (tx) => {
    const job = await lockJob(tx, jobId);
    if (job.customerId !== customerId) throw new Problem('not_found');
    if (!job.completed) throw new Problem('feedback_closed');
    await addBlock(tx, customerId, job);
  });
}

export async function liftBlock(s: Platform, customerId: string, jobId: string): Promise<void> {
  const mine = and(eq(driverBlocks.customerId, customerId), eq(driverBlocks.jobId, jobId));
  orNotFound((await s.db.delete(driverBlocks).where(mine).returning())[0]);
}
