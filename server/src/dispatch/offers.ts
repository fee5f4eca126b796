import { eq, sql } from 'drizzle-orm';
import { lockJob } from '../jobs/jobs';
import type { Job } from '../jobs/tables';
import { schedule } from '../platform/due-work';
import { transact, type Platform } from '../platform/platform';
import { Problem } from '../platform/problem';
import { mayTake } from './candidates';
import { disengage, engagementBy } from './engagements';
import { ADVANCE } from './search';
import type { DispatchServices } from './services';
import { engagements, searches, type Engagement } from './tables';

/** Read again under the job's lock, since it may have expired or been cancelled while we waited for that. */
async function lockOffer(tx: Platform, driverId: string, offerId: string): Promise<[Job, Engagement] | undefined> {
  const seen = await engagementBy(tx, 'offerId', offerId);
  if (seen?.driverId !== driverId) return undefined;
  const job = await lockJob(tx, seen.jobId);
  const engagement = await engagementBy(tx, 'offerId', offerId);
  return engagement && [job, engagement];
}

async function passOver(tx: Platform, { jobId, driverId }: Engagement): Promise<void> {
  await disengage(tx, jobId);
  await tx.db
    .update(searches)
    .set({
      declined: sql`array_append(${searches.declined}, ${driverId}::uuid)`,
      timedOut: sql`array_remove(${searches.timedOut}, ${driverId}::uuid)`,
    })
    .where(eq(searches.jobId, jobId));
  await schedule(tx, ADVANCE, jobId);
}

/** Any refusal is `offer_expired`, so that a driver cannot tell a block from an expiry. */
export async function acceptOffer(s: DispatchServices, driverId: string, offerId: string): Promise<void> {
  const accepted = await transact(s, async (tx) => {
    const locked = await lockOffer(tx, driverId, offerId);
    if (!locked) return false;
    const [job, engagement] = locked;
    if (!engagement.offer) return true;
    if (tx.clock.now() >= new Date(engagement.offer.expiresAt)) return false;
    if (!(await mayTake(tx, driverId, job))) {
      await passOver(tx, engagement);
      return false;
    }
    await tx.db.update(engagements).set({ offer: null }).where(eq(engagements.offerId, offerId));
    await tx.db.delete(searches).where(eq(searches.jobId, job.id));
    await tx.jobKinds[job.kind].assign(tx, job, driverId);
    return true;
  });
  if (!accepted) throw new Problem('offer_expired');
}

export async function declineOffer(s: Platform, driverId: string, offerId: string): Promise<void> {
  await transact(s, async (tx) => {
    const [, engagement] = (await lockOffer(tx, driverId, offerId)) ?? [];
    if (engagement?.offer) await passOver(tx, engagement);
  });
}

/** For a driver who has gone offline or been suspended: the next driver need not wait out their 20 seconds. */
export async function withdrawOfferTo(s: Platform, driverId: string): Promise<void> {
  const engagement = await engagementBy(s, 'driverId', driverId);
  if (engagement?.offer) await declineOffer(s, driverId, engagement.offerId);
}
