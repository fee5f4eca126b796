import type { RestaurantStatus } from '@moto/contract/partner';
import { and, eq, gt, isNull, lt, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Platform } from '../platform/platform';
import { firstOpenMoment, minuteOfWeek } from './hours';
import { announceChange } from './restaurants';
import { restaurants, type RestaurantRow } from './tables';

const UNANSWERED_BEFORE_PAUSE = 2;

/** Two orders in a row went unanswered, so nobody seems to be there. */
export function isAway(restaurant: RestaurantRow): boolean {
  return restaurant.unansweredInARow >= UNANSWERED_BEFORE_PAUSE;
}

export function statusOf({ published, suspended, closed }: RestaurantRow): RestaurantStatus {
  if (closed) return 'closed';
  if (suspended) return 'suspended';
  return published ? 'listed' : 'new';
}

/** The status `listed`, for a query. */
export const listed = sql`${restaurants.published} and not ${restaurants.suspended} and not ${restaurants.closed}`;

/** `now` itself while it is open. Null when opening is up to the partner. */
export function opensAt(restaurant: RestaurantRow, now: Date): Date | null {
  const { switchedOn, pausedUntil, hours } = restaurant;
  if (!switchedOn || statusOf(restaurant) !== 'listed' || isAway(restaurant)) return null;
  return firstOpenMoment(hours, pausedUntil && pausedUntil > now ? pausedUntil : now);
}

export function isOpen(restaurant: RestaurantRow, now: Date): boolean {
  return opensAt(restaurant, now) === now;
}

const followsItsHours = and(
  eq(restaurants.switchedOn, true),
  listed,
  lt(restaurants.unansweredInARow, UNANSWERED_BEFORE_PAUSE),
);

/** Closed now, with an `opensAt`. */
export function opensAfter(now: Date): SQL | undefined {
  return and(followsItsHours, sql`not isempty(${restaurants.openMinutes}) and not ${openAt(now)}`);
}

/** `isOpen`, for a query. */
export function openAt(now: Date): SQL | undefined {
  return and(
    followsItsHours,
    or(isNull(restaurants.pausedUntil), lte(restaurants.pausedUntil, now)),
    sql`${restaurants.openMinutes} @> ${minuteOfWeek(now)}::int`,
  );
}

export async function noteOrderAnswered(s: Platform, id: string): Promise<void> {
  await s.db
    .update(restaurants)
    .set({ unansweredInARow: 0 })
    .where(and(eq(restaurants.id, id), gt(restaurants.unansweredInARow, 0)));
}

export async function noteOrderUnanswered(s: Platform, id: string): Promise<void> {
  const [restaurant] = await s.db
    .update(restaurants)
    .set({ unansweredInARow: sql`${restaurants.unansweredInARow} + 1` })
    .where(eq(restaurants.id, id))
    .returning();
  if (restaurant?.unansweredInARow === UNANSWERED_BEFORE_PAUSE) announceChange(s, id);
}
