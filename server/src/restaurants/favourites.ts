import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Platform } from '../platform/platform';
import { restaurantById } from './restaurants';
import { favourites, restaurants } from './tables';

/** For a query over `restaurants`. */
export function isFavouriteOf(userId: string | Placeholder): SQL<boolean> {
  return sql`${restaurants.id} in (select restaurant_id from ${favourites} where user_id = ${userId})`;
}

export async function markFavourite(s: Platform, userId: string, restaurantId: string): Promise<void> {
  await restaurantById(s, restaurantId);
  await s.db.insert(favourites).values({ userId, restaurantId }).onConflictDoNothing();
}

export async function unmarkFavourite(s: Platform, userId: string, restaurantId: string): Promise<void> {
  await s.db.delete(favourites).where(and(eq(favourites.userId, userId), eq(favourites.restaurantId, restaurantId)));
}
