import { eq } from 'drizzle-orm';
import { forgetLapsedOffers } from '../drivers/presence';
import { lockJob } from '../jobs/jobs';
import type { Job } from '../jobs/tables';
import { transact, type Platform } from '../platform/platform';
import { Problem } from '../platform/problem';
import { mayTake } from './couriers';
import { engagementBy, offerHeldBy } from './engagements';
import { addToRun } from './runs';
import { passOver } from './search';
import type { DispatchServices } from './services';
import { engagements, searches, type Engagement } from './tables';
import { wakeQueue } from './wake';

/** Read again under the job's lock, since it may have expired or been cancelled while we waited for that. */
async function lockOffer(tx: Platform, driverId: string, offerId: string): Promise<[Job, Engagement] | undefined> {
  const seen = await engagementBy(tx, 'offerId', offerId);
  if (seen?.driverId !== driverId) return undefined;
  const job = await lockJob(tx, seen.jobId);
  const engagement = await engagementBy(tx, 'offerId', offerId);
  return engagement && [job, engagement];
}

/** Any refusal is `offer_expired`, so that a driver cannot tell a block from an expiry. */
export async function acceptOffer(s: DispatchServices, driverId: string, offerId: string): Promise<void> {
  const accepted = await transact(s, async (tx) => {
    const locked = await lockOffer(tx, driverId, offerId);
    if (!locked) return false;
    const [job, engagement] = locked;
    if (!engagement.offer) return true;
    if (tx.clock.now() >= new Date(engagement.offer.expiresAt)) return false;
    await forgetLapsedOffers(tx, driverId);
    if (!(await mayTake(tx, driverId, job)) || !(await addToRun(tx, driverId, job, engagement.stops))) {
      await passOver(tx, job.id, driverId);
      return false;
    }
    await tx.db.update(engagements).set({ offer: null, stops: null }).where(eq(engagements.offerId, offerId));
    await tx.db.delete(searches).where(eq(searches.jobId, job.id));
    await tx.jobKinds[job.kind].assign(tx, job, driverId);
    await wakeQueue(tx, job.id);
    return true;
  });
  if (!accepted) throw new Problem('offer_expired');
}

export async function declineOffer(s: Platform, driverId: string, offerId: string): Promise<void> {
  await transact(s, async (tx) => {
    const [, engagement] = (await lockOffer(tx, driverId, offerId)) ?? [];
    if (!engagement?.offer) return;
    await forgetLapsedOffers(tx, driverId);
    await passOver(tx, engagement.jobId, driverId);
  });
}

/** For a driver who has gone offline or been suspended: the next driver need not wait out their 20 seconds. */
export async function withdrawOfferTo(s: Platform, driverId: string): Promise<void> {
  const offer = await offerHeldBy(s, driverId);
  if (offer) await declineOffer(s, driverId, offer.id);
}
