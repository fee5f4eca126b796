import type { Block } from '@moto/contract/feedback';
import { and, desc, eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { jobs } from '../jobs/tables';
import type { Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { driverBlocks } from './tables';

/** The name is the job's driver's, so a block does not show that its driver came back under a new account. */
export async function blocksBy(s: Platform, customerId: string): Promise<Block[]> {
  const rows = await s.db
    .select({ id: jobs.id, kind: jobs.kind, code: jobs.code, firstName: users.firstName, at: driverBlocks.createdAt })
    .from(driverBlocks)
    .innerJoin(jobs, eq(jobs.id, driverBlocks.jobId))
    .leftJoin(users, eq(users.id, jobs.driverId))
    .where(eq(driverBlocks.customerId, customerId))
    .orderBy(desc(jobs.seq));
  return rows.map(({ at, ...block }) => ({ ...block, createdAt: at.toISOString() }));
}

export async function hasBlocked(s: Platform, customerId: string, driverId: string): Promise<boolean> {
  const between = and(eq(driverBlocks.customerId, customerId), eq(driverBlocks.driverId, driverId));
  return (await s.db.$count(driverBlocks, between)) > 0;
}

export async function liftBlock(s: Platform, customerId: string, jobId: string): Promise<void> {
  const mine = and(eq(driverBlocks.customerId, customerId), eq(driverBlocks.jobId, jobId));
  orNotFound((await s.db.delete(driverBlocks).where(mine).returning())[0]);
}
