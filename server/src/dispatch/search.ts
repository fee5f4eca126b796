import { randomUUID } from 'node:crypto';
import type { Point } from '@moto/contract/common';
import type { Offer } from '@moto/contract/driving';
import { metresBetween } from '@moto/contract/geometry';
import { policy, SECOND } from '@moto/contract/policy';
import { min } from 'date-fns/min';
import { eq } from 'drizzle-orm';
import { lockJob } from '../jobs/jobs';
import type { Job } from '../jobs/tables';
import { cashToCollect, paymentsOfJob } from '../payments/views';
import { after } from '../platform/clock';
import { schedule } from '../platform/due-work';
import { publish } from '../platform/events';
import { transact } from '../platform/platform';
import { candidatesFor } from './candidates';
import { disengage, engagementBy } from './engagements';
import type { DispatchServices } from './services';
import { engagements, searches, type Search } from './tables';

export const ADVANCE = 'dispatch.advance';

/** With nobody to ask, how soon to look for drivers who have come online or become free. */
const LOOK_AGAIN_MS = 2 * SECOND;

const roundedMetres = (a: Point, b: Point): number => Math.round(metresBetween(a, b) / 100) * 100;

/** Does nothing if the job has a driver, has ended, or is searching already. The caller holds the job's lock. */
export async function startSearch(tx: DispatchServices, job: Job, declined: string[] = []): Promise<void> {
  const kind = tx.jobKinds[job.kind];
  if (job.driverId || job.endedAt || (await kind.putsOffSearch?.(tx, job))) return;
  const now = tx.clock.now();
  const endsAt = after(now, kind.searchMs);
  await tx.db
    .insert(searches)
    .values({ jobId: job.id, endsAt, roundEndsAt: after(now, policy.matching.roundMs), declined, timedOut: [] })
    .onConflictDoNothing();
  await schedule(tx, ADVANCE, job.id);
}

async function offerToNext(tx: DispatchServices, job: Job, search: Search): Promise<Offer | undefined> {
  for (const driver of await candidatesFor(tx, job, search)) {
    // Distances are measured to the coarse points: exact ones, seen from a few places, would give the door away.
    const offer: Offer = {
      id: randomUUID(),
      jobId: job.id,
      kind: job.kind,
      expiresAt: min([after(tx.clock.now(), policy.matching.offerMs), search.endsAt]).toISOString(),
      pickup: job.pickupArea,
      drop: job.dropArea,
      toPickupM: roundedMetres(driver, job.pickupArea),
      distanceM: roundedMetres(job.pickupArea, job.dropArea),
      earningsKurus: job.earningsKurus,
      cashToCollectKurus: job.paysCash ? cashToCollect(job, await paymentsOfJob(tx, job.id)) : 0,
      ...(await tx.jobKinds[job.kind].offerDetails(tx, job)),
    };
    const [engaged] = await tx.db
      .insert(engagements)
      .values({ driverId: driver.driverId, jobId: job.id, offerId: offer.id, offer })
      .onConflictDoNothing()
      .returning();
    if (!engaged) continue;
    publish(tx, driver.driverId, 'offer.new', offer);
    return offer;
  }
  return undefined;
}

/** Moves a search on by whatever is due: an offer's expiry, a round's end, the next offer, or giving up. */
export async function advanceSearch(s: DispatchServices, jobId: string): Promise<void> {
  await transact(s, async (tx) => {
    const job = await lockJob(tx, jobId);
    const [search] = await tx.db.select().from(searches).where(eq(searches.jobId, jobId));
    if (!search) return;
    const now = tx.clock.now();
    const kind = tx.jobKinds[job.kind];
    if (now >= search.endsAt) {
      await kind.giveUp(tx, job);
      return;
    }

    const stored = { ...search };
    const asked = await engagementBy(tx, 'jobId', jobId);
    const live = asked?.offer && now < new Date(asked.offer.expiresAt) ? asked.offer : undefined;
    if (asked && !live) {
      await disengage(tx, jobId);
      search.timedOut = [...search.timedOut.filter((id) => id !== asked.driverId), asked.driverId];
    }
    if (now >= search.roundEndsAt) {
      await kind.roundFoundNobody?.(tx, job);
      Object.assign(search, { roundEndsAt: after(now, policy.matching.roundMs), declined: [] });
    }
    if (search.timedOut !== stored.timedOut || search.declined !== stored.declined) {
      await tx.db.update(searches).set(search).where(eq(searches.jobId, jobId));
    }

    const offer = live ?? (await offerToNext(tx, job, search));
    const next = min([offer?.expiresAt ?? after(now, LOOK_AGAIN_MS), search.roundEndsAt, search.endsAt]);
    await schedule(tx, ADVANCE, jobId, next);
  });
}
