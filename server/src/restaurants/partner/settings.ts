import type { RestaurantSettings } from '@moto/contract/partner';
import { eq } from 'drizzle-orm';
import { lockUser } from '../../accounts/accounts';
import { eraseNumber, storeNumber } from '../../accounts/phones/directory';
import { parseLine, type LineRules } from '../../accounts/phones/parse';
import { onlyRow } from '../../platform/database/database';
import { transact, type Platform } from '../../platform/platform';
import { replacePhoto } from '../photos';
import { announceChange, hoursColumns } from '../restaurants';
import { restaurants, type RestaurantRow } from '../tables';

async function update(s: Platform, id: string, fields: Partial<RestaurantRow>): Promise<RestaurantRow> {
  // The id keeps the statement valid when a request changes nothing.
  const rows = await s.db
    .update(restaurants)
    .set({ ...fields, id })
    .where(eq(restaurants.id, id))
    .returning();
  announceChange(s, id);
  return onlyRow(rows);
}

export function changeSettings(s: Platform, id: string, changes: Partial<RestaurantSettings>): Promise<RestaurantRow> {
  return update(s, id, {
    ...changes,
    ...(changes.hours && hoursColumns(changes.hours)),
    ...(changes.switchedOn && { unansweredInARow: 0 }),
  });
}

/** Null ends the pause. Either way the partner is plainly there, which ends the one after unanswered orders. */
export function pauseUntil(s: Platform, id: string, pausedUntil: Date | null): Promise<RestaurantRow> {
  return update(s, id, { pausedUntil, unansweredInARow: 0 });
}

/** With null, calls go to the partner's own number again. */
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
    return update(tx, id, { hasLine: line !== null });
  });
}

export function setCoverPhoto(s: Platform, id: string, webp: Uint8Array | null): Promise<RestaurantRow> {
  return transact(s, async (tx) => {
    const old = onlyRow(await tx.db.select().from(restaurants).where(eq(restaurants.id, id)).for('no key update'));
    return update(tx, id, { photoId: await replacePhoto(tx, old.photoId, webp) });
  });
}
