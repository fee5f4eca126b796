import type { Offer } from '@moto/contract/driving';
import { eq } from 'drizzle-orm';
import { closeAlert } from '../jobs/alerts';
import type { JobListener } from '../jobs/services';
import { cashToCollect, paymentsOfJob } from '../payments/views';
import { rowsBy } from '../platform/database/look-up';
import { publish } from '../platform/events';
import type { Platform } from '../platform/platform';
import { engagements, searches, type Engagement } from './tables';
import { wakeQueue } from './wake';

const engagementsOfDriver = rowsBy(engagements, 'driverId');
const byKey = {
  jobId: rowsBy(engagements, 'jobId'),
  offerId: rowsBy(engagements, 'offerId'),
};

export async function engagementBy(
  s: Platform,
  key: keyof typeof byKey,
  value: string,
): Promise<Engagement | undefined> {
  return (await byKey[key](s, value))[0];
}

/** It may have expired a moment ago. */
export async function offerHeldBy(s: Platform, driverId: string): Promise<Offer | undefined> {
  return (await engagementsOfDriver(s, driverId)).find(({ offer }) => offer)?.offer ?? undefined;
}

/** Frees whoever the job engages. To a driver with an offer, every reason looks the same: it expired. */
export async function disengage(tx: Platform, jobId: string): Promise<void> {
  const [ended] = await tx.db.delete(engagements).where(eq(engagements.jobId, jobId)).returning();
  if (ended?.offer) publish(tx, ended.driverId, 'offer.expired', { id: ended.offerId });
  if (ended) await wakeQueue(tx, jobId);
}

/** For a job that has no driver. The caller holds its lock. */
export async function stopSearch(tx: Platform, jobId: string): Promise<void> {
  await tx.db.delete(searches).where(eq(searches.jobId, jobId));
  await disengage(tx, jobId);
}

/** A job that ends stops its search and frees its driver, once any cash is accounted for. */
export const followJobWithDispatch: JobListener = async (tx, job, before) => {
  if (before.driverId && !job.driverId) return disengage(tx, job.id);
  if (!job.endedAt || (before.endedAt && !job.paysCash)) return;
  if (!job.driverId) return stopSearch(tx, job.id);
  const cashToConfirm = job.paysCash && cashToCollect(job, await paymentsOfJob(tx, job.id)) > 0;
  if (cashToConfirm) return;
  await disengage(tx, job.id);
  if (job.paysCash) await closeAlert(tx, job, 'overdue');
};
