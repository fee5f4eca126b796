import { DAY } from '@moto/contract/policy';
import { and, eq, exists, inArray, isNotNull, isNull, lte, ne, notExists, type SQL } from 'drizzle-orm';
import { drivers } from '../drivers/tables';
import { jobs } from '../jobs/tables';
import { paymentMethods, payments } from '../payments/tables';
import { after } from '../platform/clock';
import type { Platform } from '../platform/platform';
import { rides, trackPoints } from '../rides/tables';
import { tickets } from '../support/tables';

const POSITIONS_KEPT_MS = DAY;

/** A job that no agent has, and that no open case is about. Until then its track is evidence. */
export function isUndisputed({ db }: Platform): SQL | undefined {
  const openCase = db
    .select()
    .from(tickets)
    .where(and(eq(tickets.jobId, jobs.id), ne(tickets.status, 'closed')));
  return and(isNull(jobs.attention), notExists(openCase));
}

export async function forgetPositions(s: Platform): Promise<void> {
  const { db, clock } = s;
  const longAgo = after(clock.now(), -POSITIONS_KEPT_MS);
  const overWith = db
    .select()
    .from(jobs)
    .where(and(eq(jobs.id, trackPoints.jobId), lte(jobs.endedAt, longAgo), isUndisputed(s)));
  await db.delete(trackPoints).where(exists(overWith));
  // A driver's last fix of the day is often their home.
  await db
    .update(drivers)
    .set({ lastLat: null, lastLng: null })
    .where(and(isNotNull(drivers.lastLat), lte(drivers.lastSeenAt, longAgo)));
}

/** A payment holds a copy of its card's token, which must not stay chargeable after its owner has deleted the card. */
async function forgetDeletedCards({ db }: Platform): Promise<void> {
  const itsCard = db.select().from(paymentMethods).where(eq(paymentMethods.id, payments.methodId));
  const fareToApprove = db
    .select()
    .from(rides)
    .where(and(eq(rides.id, payments.jobId), isNotNull(rides.meteredKurus)));
  const settled = inArray(payments.state, ['captured', 'declined', 'released']);
  await db
    .update(payments)
    .set({ cardToken: null })
    .where(and(isNotNull(payments.cardToken), settled, notExists(itsCard), notExists(fareToApprove)));
}

export async function forgetUnusedCards(s: Platform): Promise<void> {
  const { db } = s;
  // A payment that never became a job is on nobody's receipt, so nothing needs its card.
  const itsJob = db.select().from(jobs).where(eq(jobs.id, payments.jobId));
  await db
    .update(payments)
    .set({ cardToken: null, last4: null })
    .where(and(isNotNull(payments.last4), inArray(payments.state, ['declined', 'released']), notExists(itsJob)));
  await forgetDeletedCards(s);
}
