import { and, eq, gt, inArray, isNull, lte, notExists, notInArray, sql, type SQL } from 'drizzle-orm';
import { userById } from '../accounts/accounts';
import { jobs, type Job } from '../jobs/tables';
import { after } from '../platform/clock';
import { KEPT_AFTER_LEAVING_MS } from '../platform/personal-data';
import type { Platform } from '../platform/platform';
import { hasHash } from '../platform/stored-hash';
import { departedDrivers, driverBlocks } from './tables';

const isRemembered = (s: Platform): SQL => gt(jobs.endedAt, after(s.clock.now(), -KEPT_AFTER_LEAVING_MS));

/** Call it before a driver's account goes. */
export async function noteDeparture(tx: Platform, driverId: string, phoneHash: string): Promise<void> {
  const { lastSeenAt } = await userById(tx, driverId);
  await tx.db
    .update(driverBlocks)
    .set({ driverPhoneHash: phoneHash, driverLeftAt: lastSeenAt })
    .where(eq(driverBlocks.driverId, driverId));
  // The jobs of an earlier account of theirs follow a changed number.
  await tx.db.update(departedDrivers).set({ phoneHash }).where(eq(departedDrivers.driverId, driverId));
  const theirs = and(eq(jobs.driverId, driverId), isRemembered(tx));
  await tx.db.insert(departedDrivers).select(sql`select id, ${phoneHash}::text, null from ${jobs} where ${theirs}`);
}

export async function noteReturn(tx: Platform, driverId: string, phoneHash: string): Promise<void> {
  await tx.db
    .update(departedDrivers)
    .set({ driverId })
    .where(hasHash(tx, departedDrivers.phoneHash, phoneHash));
  // One customer may have blocked the same number from several jobs, or this account too.
  const blockers = tx.db
    .select({ id: driverBlocks.customerId })
    .from(driverBlocks)
    .where(eq(driverBlocks.driverId, driverId));
  const onePerCustomer = tx.db
    .selectDistinctOn([driverBlocks.customerId], { jobId: driverBlocks.jobId })
    .from(driverBlocks)
    .where(and(hasHash(tx, driverBlocks.driverPhoneHash, phoneHash), notInArray(driverBlocks.customerId, blockers)));
  await tx.db
    .update(driverBlocks)
    .set({ driverId, driverPhoneHash: null, driverLeftAt: null })
    .where(inArray(driverBlocks.jobId, onePerCustomer));
}

/** A job's driver by their account or, while they have none, by their number's hash. */
export async function driverOf(s: Platform, job: Job): Promise<{ driverId: string | null; driverPhoneHash?: string }> {
  if (job.driverId) return { driverId: job.driverId };
  const [departed] = await s.db.select().from(departedDrivers).where(eq(departedDrivers.jobId, job.id));
  return departed?.driverId
    ? { driverId: departed.driverId }
    : { driverId: null, driverPhoneHash: departed?.phoneHash };
}

export async function forgetDepartures(s: Platform): Promise<void> {
  const remembered = s.db
    .select()
    .from(jobs)
    .where(and(eq(jobs.id, departedDrivers.jobId), isRemembered(s)));
  await s.db.delete(departedDrivers).where(notExists(remembered));
  const leftLongAgo = lte(driverBlocks.driverLeftAt, after(s.clock.now(), -KEPT_AFTER_LEAVING_MS));
  await s.db.delete(driverBlocks).where(and(isNull(driverBlocks.driverId), leftLongAgo));
}
