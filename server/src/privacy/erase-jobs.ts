import { DAY } from '@moto/contract/policy';
import { and, eq, exists, gt, inArray, isNull, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { engagements } from '../dispatch/tables';
import { onAnySide } from '../jobs/sides';
import { jobs, type Job } from '../jobs/tables';
import { orders } from '../orders/tables';
import { paymentMethods, payments } from '../payments/tables';
import { after } from '../platform/clock';
import type { Platform } from '../platform/platform';
import { rides, trackPoints } from '../rides/tables';
import { isUndisputed } from './retention';

const idsOf = (s: Platform, which: SQL | undefined): SQLWrapper => s.db.select({ id: jobs.id }).from(jobs).where(which);

/** A job also runs while its money is unsettled: leaving just before the driver says "not paid" would shed the debt. */
export async function hasRunningJob(s: Platform, userId: string): Promise<boolean> {
  const cashToConfirm = s.db.select().from(engagements).where(eq(engagements.jobId, jobs.id));
  const releaseNeedsCard = and(eq(payments.state, 'releasing'), isNull(payments.holdId));
  const cardToCharge = s.db
    .select()
    .from(payments)
    .where(and(eq(payments.jobId, jobs.id), or(eq(payments.state, 'capturing'), releaseNeedsCard)));
  const unsettled = or(
    and(exists(cashToConfirm), gt(jobs.endedAt, after(s.clock.now(), -DAY))),
    and(exists(cardToCharge), eq(jobs.customerId, userId)),
  );
  return (await s.db.$count(jobs, and(onAnySide(userId), or(isNull(jobs.endedAt), unsettled)))) > 0;
}

/** The neighbourhood stays, since the driver's history shows it. */
function withoutPlaces({ cipher }: Platform, job: Job): object {
  const pickupArea = job.kind === 'ride' ? { ...job.pickupArea, street: '' } : job.pickupArea;
  const dropArea = { ...job.dropArea, street: '' };
  const places = cipher.seal({
    pickup: { lat: pickupArea.lat, lng: pickupArea.lng, text: '' },
    drop: { lat: dropArea.lat, lng: dropArea.lng, text: '', note: '', building: '', floor: '', flat: '' },
  });
  return { id: job.id, places: places.toString('hex'), pickup: pickupArea, drop: dropArea };
}

/** The jobs travel as one JSON value, so years of them are one statement. */
async function forgetPlaces(tx: Platform, which: SQL): Promise<void> {
  const json = JSON.stringify((await tx.db.select().from(jobs).where(which)).map((job) => withoutPlaces(tx, job)));
  await tx.db
    .update(jobs)
    .set({ places: sql`decode(bare.places, 'hex')`, pickupArea: sql`bare.pickup`, dropArea: sql`bare."drop"` })
    .from(sql`jsonb_to_recordset(${json}::text::jsonb) bare (id uuid, places text, pickup jsonb, "drop" jsonb)`)
    .where(eq(jobs.id, sql`bare.id`));
}

/** An attempt that is still open needs its card to be released; retention takes that one afterwards. */
async function forgetCards(tx: Platform, userId: string): Promise<void> {
  const methods = tx.db.select({ id: paymentMethods.id }).from(paymentMethods).where(eq(paymentMethods.userId, userId));
  const theirJobs = idsOf(tx, eq(jobs.customerId, userId));
  const declined = and(inArray(payments.methodId, methods), eq(payments.state, 'declined'));
  const noCard = { cardToken: null, last4: null, methodId: sql`gen_random_uuid()` };
  // Joined by `or`, the two would read every payment ever made.
  for (const theirs of [inArray(payments.jobId, theirJobs), declined])
    await tx.db.update(payments).set(noCard).where(theirs);
  await tx.db.update(rides).set({ meteredKurus: null }).where(inArray(rides.id, theirJobs));
}

/** Every element of a JSON array, changed by an expression over `entry`. */
function eachOf(array: SQLWrapper, changed: SQL): SQL {
  return sql`(select jsonb_agg(${changed} order by n) from jsonb_array_elements(${array}) with ordinality as t(entry, n))`;
}

/** Leaves each job as a receipt that is tied to nobody. It raises no version, so the other sides are told nothing. */
export async function detachFromJobs(tx: Platform, userId: string): Promise<void> {
  const ordered = eq(jobs.customerId, userId);
  await forgetPlaces(tx, ordered);
  await forgetCards(tx, userId);
  await tx.db
    .update(orders)
    .set({ addressId: null, note: '', items: eachOf(orders.items, sql`entry || '{"note": ""}'`) })
    .where(inArray(orders.id, idsOf(tx, ordered)));
  const driven = and(eq(jobs.driverId, userId), isUndisputed(tx));
  await tx.db.delete(trackPoints).where(inArray(trackPoints.jobId, idsOf(tx, or(ordered, driven))));
  const unsigned = sql`case when entry->>'userId' = ${userId} then entry - 'userId' else entry end`;
  await tx.db
    .update(jobs)
    .set({ timeline: eachOf(jobs.timeline, unsigned) })
    .where(onAnySide(userId));
}
