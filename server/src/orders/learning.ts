import { MINUTE, policy, SECOND } from '@moto/contract/policy';
import { and, eq, gt, isNull, lte, ne, or, sql } from 'drizzle-orm';
import { courierWaitMinutes, RECENT_MS } from '../dispatch/planning/courier-wait';
import { recordTrip } from '../geo/road-speeds';
import { placedAt } from '../jobs/jobs';
import { jobs, type Job } from '../jobs/tables';
import { after } from '../platform/clock';
import { mapInSlices } from '../platform/in-slices';
import type { Platform } from '../platform/platform';
import { averageWith } from '../restaurants/promise';
import { restaurantById } from '../restaurants/restaurants';
import { restaurants } from '../restaurants/tables';
import type { Order } from './tables';

// Promised times learn from how orders have really gone.

/** It is called at pickup, when Ready can no longer be undone. With no Ready, nobody knows when the food was. */
export async function learnFromKitchen(tx: Platform, job: Job, order: Order): Promise<void> {
  const { readyAt, foodDueAt, delayMinutes, restaurantId } = order;
  if (!readyAt || !foodDueAt) return;
  const { preparationMinutes, overUsualMinutes, overdueMinutes } = await restaurantById(tx, restaurantId);
  await tx.db
    .update(restaurants)
    .set({
      overUsualMinutes: averageWith(overUsualMinutes, (+readyAt - +placedAt(job)) / MINUTE - preparationMinutes),
      overdueMinutes: averageWith(overdueMinutes, (+readyAt - +foodDueAt) / MINUTE + delayMinutes),
    })
    .where(eq(restaurants.id, restaurantId));
}

/** Only a delivery that went straight from the counter to the door tells how fast the roads are. */
export async function learnFromDelivery(tx: Platform, job: Job, order: Order, deliveredAt: Date): Promise<void> {
  const { id, driverId, startedAt, waitingSince } = job;
  if (!driverId || !startedAt) return;
  const meanwhile = or(isNull(jobs.endedAt), gt(jobs.endedAt, startedAt));
  if ((await tx.db.$count(jobs, and(eq(jobs.driverId, driverId), ne(jobs.id, id), meanwhile))) > 0) return;
  const riddenMs = +(waitingSince ?? deliveredAt) - +startedAt - policy.orders.visitMs / 2;
  await recordTrip(tx, startedAt, order.roadS, riddenMs / SECOND);
}

/** Keeps each restaurant's wait on its own row, so that lists and checkouts read it at no cost. */
export async function updateCourierWaits(s: Platform): Promise<void> {
  const now = s.clock.now();
  const left = or(isNull(jobs.startedAt), gt(jobs.startedAt, after(now, -RECENT_MS)));
  const rows = await s.db
    .select({ pickup: jobs.pickupArea, readyAt: jobs.pickupDueAt, startedAt: jobs.startedAt })
    .from(jobs)
    .where(and(isNull(jobs.endedAt), lte(jobs.pickupDueAt, now), left));
  const recent = rows.map(({ pickup, readyAt, startedAt }) => ({
    pickup,
    readyAt: Number(readyAt),
    pickedUpAt: startedAt?.getTime(),
  }));
  const { id, lat, lng, courierWaitMinutes: stored } = restaurants;
  const all = await s.db
    .select({ id, lat, lng, stored })
    .from(restaurants)
    .where(recent.length > 0 ? undefined : gt(stored, 0));
  const waits = await mapInSlices(all, (row) => ({ ...row, minutes: courierWaitMinutes(row, recent, +now) }));
  const changed = waits.filter((row) => row.minutes !== row.stored);
  if (changed.length === 0) return;
  await s.db
    .update(restaurants)
    .set({ courierWaitMinutes: sql`wait.minutes` })
    .from(sql`json_to_recordset(${JSON.stringify(changed)}::text::json) wait (id uuid, minutes int)`)
    .where(eq(id, sql`wait.id`));
}
