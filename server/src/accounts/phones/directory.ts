import { and, desc, eq, inArray, ne } from 'drizzle-orm';
import { onlyRow } from '../../platform/database/database';
import { advisoryLock } from '../../platform/database/advisory-lock';
import type { Platform } from '../../platform/platform';
import { hasHash } from '../../platform/stored-hash';
import { phoneNumbers } from './tables';

type Use = (typeof phoneNumbers.$inferSelect)['use'];

/** In the form to store. Look it up with `hasHash`. */
export function phoneHash(s: Platform, number: string): string {
  return s.cipher.mask(s.cipher.hash('phone', number));
}

/** Until the transaction ends, other work on this number waits. */
export async function lockNumber(tx: Platform, number: string): Promise<void> {
  await advisoryLock(tx, tx.cipher.hash('phone', number));
}

/** Who holds an E.164 number; the latest, where there are several. */
export async function ownerOfNumber(s: Platform, number: string, use: Use): Promise<string | undefined> {
  const [row] = await s.db
    .select({ ownerId: phoneNumbers.ownerId })
    .from(phoneNumbers)
    .where(and(hasHash(s, phoneNumbers.hash, phoneHash(s, number)), eq(phoneNumbers.use, use)))
    .orderBy(desc(phoneNumbers.changedAt))
    .limit(1);
  return row?.ownerId;
}

export async function hasAccount(s: Platform, hash: string): Promise<boolean> {
  return (
    (await s.db.$count(phoneNumbers, and(hasHash(s, phoneNumbers.hash, hash), eq(phoneNumbers.use, 'account')))) > 0
  );
}

/** Several branches may share a line. */
export async function restaurantsWithLine(s: Platform, number: string): Promise<string[]> {
  const rows = await s.db
    .select({ ownerId: phoneNumbers.ownerId })
    .from(phoneNumbers)
    .where(and(hasHash(s, phoneNumbers.hash, phoneHash(s, number)), eq(phoneNumbers.use, 'line')));
  return rows.map(({ ownerId }) => ownerId);
}

/** The keyed hashes of the numbers in use, by owner. */
export async function hashesOf(s: Platform, ownerIds: readonly string[]): Promise<Map<string, string>> {
  const rows = await s.db
    .select({ ownerId: phoneNumbers.ownerId, hash: phoneNumbers.hash })
    .from(phoneNumbers)
    .where(and(inArray(phoneNumbers.ownerId, ownerIds), ne(phoneNumbers.use, 'retired')));
  return new Map(rows.map(({ ownerId, hash }) => [ownerId, s.cipher.mask(hash)]));
}

export async function storeNumber(s: Platform, ownerId: string, number: string, use: Use): Promise<void> {
  const row = { use, hash: phoneHash(s, number), sealed: s.cipher.seal(number), changedAt: s.clock.now() };
  await s.db
    .insert(phoneNumbers)
    .values({ ownerId, ...row })
    .onConflictDoUpdate({ target: phoneNumbers.ownerId, set: row });
}

export async function retireNumber(s: Platform, ownerId: string): Promise<void> {
  await s.db
    .update(phoneNumbers)
    .set({ use: 'retired', changedAt: s.clock.now() })
    .where(eq(phoneNumbers.ownerId, ownerId));
}

/** Gives an account the number that another has just retired, without reading it. */
export async function takeOverNumber(tx: Platform, ownerId: string, fromId: string): Promise<void> {
  const { hash, sealed } = onlyRow(await tx.db.select().from(phoneNumbers).where(eq(phoneNumbers.ownerId, fromId)));
  await tx.db
    .update(phoneNumbers)
    .set({ use: 'account', hash, sealed, changedAt: tx.clock.now() })
    .where(eq(phoneNumbers.ownerId, ownerId));
}

/** Erases the number. Returns its keyed hash, under which a suspension or a debt can outlive the account. */
export async function eraseNumber(s: Platform, ownerId: string): Promise<string | undefined> {
  const [row] = await s.db.delete(phoneNumbers).where(eq(phoneNumbers.ownerId, ownerId)).returning();
  return row?.hash;
}
