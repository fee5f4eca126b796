import { and, eq, gt, sql } from 'drizzle-orm';
import type { Platform } from '../platform/platform';
import { restaurants, type RestaurantRow } from './tables';

const UNANSWERED_BEFORE_PAUSE = 2;

export function isOpen(restaurant: RestaurantRow, now: Date): boolean {
  const paused = restaurant.pausedUntil !== null && restaurant.pausedUntil > now;
  return restaurant.switchedOn && !paused && restaurant.unansweredInARow < UNANSWERED_BEFORE_PAUSE;
}

export async function noteOrderAnswered(s: Platform, id: string): Promise<void> {
  await s.db
    .update(restaurants)
    .set({ unansweredInARow: 0 })
    .where(and(eq(restaurants.id, id), gt(restaurants.unansweredInARow, 0)));
}

export async function noteOrderUnanswered(s: Platform, id: string): Promise<void> {
  await s.db
    .update(restaurants)
    .set({ unansweredInARow: sql`${restaurants.unansweredInARow} + 1` })
    .where(eq(restaurants.id, id));
}
