import type { ProblemCode } from '@moto/contract/problems';
import { and, eq, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PersonalData } from '../platform/personal-data';
import type { Platform } from '../platform/platform';
import { Problem } from '../platform/problem';
import { membershipsOf, membersOf } from '../restaurants/members';
import { onPersonalSide } from './jobs';
import { alerts, jobEvents, jobs, type Job } from './tables';

/** A subquery, for the features whose rows hang on a job. */
export function jobIdsWhere(s: Platform, which: SQL | undefined): SQLWrapper {
  return s.db.select({ id: jobs.id }).from(jobs).where(which);
}

/** Refuses an account's deletion while any of these jobs exists. */
export async function assertNoJob(s: Platform, which: SQL | undefined, reason: ProblemCode): Promise<void> {
  if ((await s.db.$count(jobs, which)) > 0) throw new Problem(reason);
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

export const jobsData: PersonalData = {
  tables: [
    { table: jobs, exported: 'orders', erased: 'erase', aged: 'kept' },
    { table: jobEvents, exported: 'orders', erased: 'erase', aged: 'kept' },
    { table: alerts, exported: { never: 'Only agents see an alert.' }, erased: 'erase', aged: 'kept' },
  ],
  async assertErasable(tx, userId) {
    await assertNoJob(tx, and(onPersonalSide(userId), isNull(jobs.endedAt)), 'job_still_running');
    // A restaurant's last member waits for its orders, since nobody else could finish them.
    for (const { restaurant } of await membershipsOf(tx, userId)) {
      if ((await membersOf(tx, restaurant.id)).length > 1) continue;
      await assertNoJob(tx, and(eq(jobs.restaurantId, restaurant.id), isNull(jobs.endedAt)), 'restaurant_has_orders');
    }
  },
  /** Leaves each job as a receipt that is tied to nobody. It raises no version, so the other sides are told nothing. */
  erase: (tx, { userId }) => forgetPlaces(tx, eq(jobs.customerId, userId)),
};
