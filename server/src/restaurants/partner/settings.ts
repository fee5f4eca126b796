import type { RestaurantSettings } from '@moto/contract/partner';
import { and, eq } from 'drizzle-orm';
import { lockUser } from '../../accounts/accounts';
import { eraseNumber, storeNumber } from '../../accounts/phones/directory';
import { parseLine, type LineRules } from '../../accounts/phones/parse';
import { storePicture } from '../../platform/pictures';
import { transact, type Platform } from '../../platform/platform';
import { Problem } from '../../platform/problem';
import { deleteUnusedPhotos } from '../photos';
import { hoursColumns, lockRestaurant, restaurantById, updateRestaurant } from '../restaurants';
import { menuItems, type RestaurantRow } from '../tables';

/** The first switching on publishes a restaurant, so it needs something to sell. */
export async function changeSettings(
  s: Platform,
  id: string,
  changes: Partial<RestaurantSettings>,
): Promise<RestaurantRow> {
  if (changes.switchedOn && !(await restaurantById(s, id)).published) {
    const onSale = and(eq(menuItems.restaurantId, id), eq(menuItems.available, true));
    if ((await s.db.$count(menuItems, onSale)) === 0) throw new Problem('menu_empty');
  }
  return updateRestaurant(s, id, {
    ...changes,
    ...(changes.hours && hoursColumns(changes.hours)),
    ...(changes.switchedOn && { unansweredInARow: 0, published: true }),
  });
}

/** Null ends the pause. Either way the partner is plainly there, which ends the one after unanswered orders. */
export function pauseUntil(s: Platform, id: string, pausedUntil: Date | null): Promise<RestaurantRow> {
  return updateRestaurant(s, id, { pausedUntil, unansweredInARow: 0 });
}

/** With null, calls go to the first owner's own number again. */
export function setLine(
  s: Platform & LineRules,
  userId: string,
  id: string,
  typed: string | null,
): Promise<RestaurantRow> {
  const line = typed === null ? null : parseLine(typed, s);
  return transact(s, async (tx) => {
    // Deleting the account erases the line, so the two must not overlap.
    await lockUser(tx, userId);
    await (line ? storeNumber(tx, id, line.number, 'line') : eraseNumber(tx, id));
    return updateRestaurant(tx, id, { hasLine: line !== null });
  });
}

export function setCoverPhoto(s: Platform, id: string, webp: Uint8Array | null): Promise<RestaurantRow> {
  return transact(s, async (tx) => {
    const old = await lockRestaurant(tx, id);
    await deleteUnusedPhotos(tx, [old]);
    return updateRestaurant(tx, id, { photoId: webp && (await storePicture(tx, webp)) });
  });
}
