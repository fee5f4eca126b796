import type { Address } from '@moto/contract/addresses';
import { limits } from '@moto/contract/limits';
import { and, eq, type SQL } from 'drizzle-orm';
import { lockUser } from '../accounts/accounts';
import { rowsBy } from '../platform/database/look-up';
import { transact, type Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { addresses } from './tables';

const owned = (userId: string, id: string): SQL | undefined => and(eq(addresses.userId, userId), eq(addresses.id, id));

const rowsOf = rowsBy(addresses, 'userId', addresses.seq);

function opened(s: Platform, { id, sealed }: typeof addresses.$inferSelect): Address {
  return { id, ...s.cipher.open(sealed) };
}

export async function addressesOf(s: Platform, userId: string): Promise<Address[]> {
  return (await rowsOf(s, userId)).map((row) => opened(s, row));
}

export async function findAddress(s: Platform, userId: string, id: string): Promise<Address | undefined> {
  const row = (await rowsOf(s, userId)).find((saved) => saved.id === id);
  return row && opened(s, row);
}

export async function addAddress(s: Platform, userId: string, { id, ...fields }: Address): Promise<Address> {
  await transact(s, async (tx) => {
    await lockUser(tx, userId);
    const saved = await tx.db.$count(addresses, eq(addresses.userId, userId));
    if (saved >= limits.addresses) throw new Problem('too_many_addresses');
    await tx.db.insert(addresses).values({ id, userId, sealed: tx.cipher.seal(fields) });
  });
  return { id, ...fields };
}

export async function replaceAddress(s: Platform, userId: string, { id, ...fields }: Address): Promise<Address> {
  const [row] = await s.db
    .update(addresses)
    .set({ sealed: s.cipher.seal(fields) })
    .where(owned(userId, id))
    .returning();
  return { id: orNotFound(row).id, ...fields };
}

export async function deleteAddress(s: Platform, userId: string, id: string): Promise<void> {
  orNotFound((await s.db.delete(addresses).where(owned(userId, id)).returning())[0]);
}
