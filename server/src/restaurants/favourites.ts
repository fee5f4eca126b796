import { and, eq, sql, type SQL } from 'drizzle-orm';
import { rowsBy } from '../platform/database/look-up';
import type { Platform } from '../platform/platform';
import { restaurantById } from './restaurants';
import { favourites, restaurants } from './tables';

/** For a query over `restaurants`. */
export function isFavouriteOf(userId: string): SQL<boolean> {
  return sql`${restaurants.id} in (select restaurant_id from ${favourites} where user_id = ${userId})`;
}

const favouritesOf = rowsBy(favourites, 'userId');

export async function isFavourite(s: Platform, userId: string, restaurantId: string): Promise<boolean> {
  return (await favouritesOf(s, userId)).some((row) => row.restaurantId === restaurantId);
}

export async function markFavourite(s: Platform, userId: string, restaurantId: string): Promise<void> {
  await restaurantById(s, restaurantId);
  await s.db.insert(favourites).values({ userId, restaurantId }).onConflictDoNothing();
}

export async function unmarkFavourite(s: Platform, userId: string, restaurantId: string): Promise<void> {
  await s.db.delete(favourites).where(and(eq(favourites.userId, userId), eq(favourites.restaurantId, restaurantId)));
}
