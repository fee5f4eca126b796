import { policy } from '@moto/contract/policy';
import { and, eq, gte, inArray, isNull, lte, notExists, notInArray, type SQL } from 'drizzle-orm';
import { userById } from '../accounts/accounts';
import { jobs, type Job } from '../jobs/tables';
import { after } from '../platform/clock';
import { KEPT_AFTER_LEAVING_MS } from '../platform/personal-data';
import type { Platform } from '../platform/platform';
import { hasHash } from '../platform/stored-hash';
import { departedDrivers, driverBlocks } from './tables';

export function inFeedbackWindow(s: Platform): SQL | undefined {
  return and(eq(jobs.completed, true), gte(jobs.endedAt, after(s.clock.now(), -policy.feedback.windowMs)));
}

/** Call it before a driver's account goes. */
export async function noteDeparture(tx: Platform, driverId: string, phoneHash: string): Promise<void> {
  const { lastSeenAt } = await userById(tx, driverId);
  await tx.db
    .update(driverBlocks)
    .set({ driverPhoneHash: phoneHash, driverLeftAt: lastSeenAt })
    .where(eq(driverBlocks.driverId, driverId));
  const recent = await tx.db
    .select({ jobId: jobs.id })
    .from(jobs)
    .where(and(eq(jobs.driverId, driverId), inFeedbackWindow(tx)));
  if (recent.length > 0) await tx.db.insert(departedDrivers).values(recent.map((job) => ({ ...job, phoneHash })));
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
  const stillOpen = s.db
    .select()
    .from(jobs)
    .where(and(eq(jobs.id, departedDrivers.jobId), inFeedbackWindow(s)));
  await s.db.delete(departedDrivers).where(notExists(stillOpen));
  const leftLongAgo = lte(driverBlocks.driverLeftAt, after(s.clock.now(), -KEPT_AFTER_LEAVING_MS));
  await s.db.delete(driverBlocks).where(and(isNull(driverBlocks.driverId), leftLongAgo));
}
