import { policy } from '@moto/contract/policy';
import { min } from 'date-fns/min';
import { eq } from 'drizzle-orm';
import { countLapsedOffer } from '../drivers/presence';
import { lockJob, placedAt } from '../jobs/jobs';
import type { Job } from '../jobs/tables';
import { after } from '../platform/clock';
import { rowsBy } from '../platform/database/look-up';
import { schedule } from '../platform/due-work';
import { transact, type Platform } from '../platform/platform';
import { disengage, engagementBy } from './engagements';
import type { DispatchServices } from './services';
import { searches, type Search } from './tables';
import { wakeQueue } from './wake';

// A search is a job's place in the queue, with its deadlines. The queue makes the offers.

export const ADVANCE = 'dispatch.advance';

const searchesOfJob = rowsBy(searches, 'jobId');

export async function searchOf(s: Platform, jobId: string): Promise<Search | undefined> {
  return (await searchesOfJob(s, jobId))[0];
}

export function scheduleSearch(
  tx: Platform,
  { jobId, endsAt, roundEndsAt }: Search,
  offerEndsAt = endsAt,
): Promise<void> {
  return schedule(tx, ADVANCE, jobId, min([offerEndsAt, roundEndsAt ?? endsAt, endsAt]));
}

/**
 * Does nothing if the job has a driver, has ended, or is searching already. The caller holds the job's lock.
 * A job that has lost its driver queues as of its booking, and not behind everything that came since.
 */
export async function startSearch(tx: DispatchServices, job: Job, formerDriverId?: string, leastMs = 0): Promise<void> {
  const kind = tx.jobKinds[job.kind];
  if (job.driverId || job.endedAt || (await kind.putsOffSearch?.(tx, job))) return;
  const now = tx.clock.now();
  const [search] = await tx.db
    .insert(searches)
    .values({
      jobId: job.id,
      startedAt: formerDriverId ? placedAt(job) : now,
      endsAt: after(now, Math.max(kind.searchMs, leastMs)),
      roundEndsAt: after(now, policy.matching.roundMs),
      declined: formerDriverId ? [formerDriverId] : [],
      timedOut: [],
    })
    .onConflictDoNothing()
    .returning();
  if (search) await scheduleSearch(tx, search);
  await wakeQueue(tx, job.id);
}

/** The driver is not asked again until this round ends. The caller holds the job's lock. */
export async function passOver(tx: Platform, jobId: string, driverId: string): Promise<void> {
  await disengage(tx, jobId);
  const search = await searchOf(tx, jobId);
  if (!search) return;
  const changes = {
    declined: [...search.declined, driverId],
    timedOut: search.timedOut.filter((id) => id !== driverId),
    roundEndsAt: search.roundEndsAt ?? after(tx.clock.now(), policy.matching.roundMs),
  };
  await tx.db.update(searches).set(changes).where(eq(searches.jobId, jobId));
  await scheduleSearch(tx, { ...search, ...changes });
}

/** Deals with whatever is due: an offer's expiry, a round's end, or giving up. */
export async function advanceSearch(s: DispatchServices, jobId: string): Promise<void> {
  await transact(s, async (tx) => {
    const job = await lockJob(tx, jobId);
    const search = await searchOf(tx, jobId);
    if (!search) return;
    const now = tx.clock.now();
    const kind = tx.jobKinds[job.kind];
    if (now >= search.endsAt) {
      await kind.giveUp(tx, job);
      return;
    }

    const asked = await engagementBy(tx, 'jobId', jobId);
    let offerEndsAt = asked?.offer ? new Date(asked.offer.expiresAt) : undefined;
    if (asked && offerEndsAt && now >= offerEndsAt) {
      offerEndsAt = undefined;
      await disengage(tx, jobId);
      await countLapsedOffer(tx, asked.driverId);
      search.timedOut = [...search.timedOut.filter((id) => id !== asked.driverId), asked.driverId];
    }
    if (search.roundEndsAt && now >= search.roundEndsAt) {
      await kind.roundFoundNobody?.(tx, job);
      if (search.declined.length > 0) await wakeQueue(tx, jobId);
      Object.assign(search, { roundEndsAt: null, declined: [] });
    }
    await tx.db.update(searches).set(search).where(eq(searches.jobId, jobId));
    await scheduleSearch(tx, search, offerEndsAt);
  });
}
