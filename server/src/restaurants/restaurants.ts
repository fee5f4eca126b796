import type { FoodArt } from '@moto/contract/art';
import type { Point } from '@moto/contract/common';
import { roundTheClock, type OpeningRange } from '@moto/contract/hours';
import type { Category } from '@moto/contract/restaurants';
import { eq } from 'drizzle-orm';
import type { GeoServices } from '../geo/geo';
import { onlyRow } from '../platform/database/database';
import { rowsBy } from '../platform/database/look-up';
import { publish, watchersOf } from '../platform/events';
import { transact, type Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { lockCategory } from './categories';
import { asMultirange } from './hours';
import { indexForSearch } from './search';
import { searchable } from './searchable';
import { restaurants, type RestaurantRow } from './tables';

export interface NewRestaurant extends Point {
  id?: string;
  name: string;
  category: Category;
  radiusKm: number;
  art?: FoodArt;
  published?: boolean;
  switchedOn?: boolean;
  preparationMinutes?: number;
  /** Round the clock, unless given. */
  hours?: OpeningRange[];
}

export function hoursColumns(hours: OpeningRange[]): Pick<RestaurantRow, 'hours' | 'openMinutes'> {
  return { hours, openMinutes: asMultirange(hours) };
}

const selectRestaurant = rowsBy(restaurants, 'id');

export async function restaurantById(s: Platform, id: string): Promise<RestaurantRow> {
  return orNotFound((await selectRestaurant(s, id))[0]);
}

/** Tells its members' screens, and the customers who have its page open, to fetch it again. */
export function announceChange(s: Platform, id: string): void {
  for (const audience of [id, watchersOf(id)]) publish(s, audience, 'restaurant.changed', { id });
}

export async function lockRestaurant(tx: Platform, id: string): Promise<RestaurantRow> {
  return orNotFound((await tx.db.select().from(restaurants).where(eq(restaurants.id, id)).for('no key update'))[0]);
}

export async function updateRestaurant(
  s: Platform,
  id: string,
  fields: Partial<RestaurantRow>,
): Promise<RestaurantRow> {
  // The id keeps the statement valid when a request changes nothing.
  const rows = await s.db
    .update(restaurants)
    .set({ ...fields, id })
    .where(eq(restaurants.id, id))
    .returning();
  announceChange(s, id);
  return onlyRow(rows);
}

export async function addRestaurant(s: Platform & GeoServices, fields: NewRestaurant): Promise<RestaurantRow> {
  const locality = orNotFound(s.geo.locality(fields), 'off_map');
  return transact(s, async (tx) => {
    const restaurant = onlyRow(
      await tx.db
        .insert(restaurants)
        .values({
          art: (await lockCategory(tx, fields.category)).art,
          ...fields,
          ...locality,
          ...hoursColumns(fields.hours ?? roundTheClock),
          foldedName: searchable(fields.name),
        })
        .returning(),
    );
    await indexForSearch(tx, restaurant.id);
    return restaurant;
  });
}
