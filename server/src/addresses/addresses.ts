import type { Address } from '@moto/contract/addresses';
import { limits } from '@moto/contract/limits';
import { and, eq, type Placeholder, type SQL } from 'drizzle-orm';
import { lockUser } from '../accounts/accounts';
import { prepared, type Slots } from '../platform/database/prepared';
import { transact, type Platform } from '../platform/platform';
import { found, Problem } from '../platform/problem';
import { addresses } from './tables';

const owned = (userId: string | Placeholder, id: string | Placeholder): SQL | undefined =>
  and(eq(addresses.userId, userId), eq(addresses.id, id));

const ownAddress = prepared((db, $: Slots<{ userId: string; id: string }>) =>
  db.select().from(addresses).where(owned($.userId, $.id)),
);

function opened(s: Platform, rows: (typeof addresses.$inferSelect)[]): Address[] {
  return rows.map(({ id, sealed }) => ({ id, ...s.cipher.open(sealed) }));
}

export async function addressesOf(s: Platform, userId: string): Promise<Address[]> {
  return opened(s, await s.db.select().from(addresses).where(eq(addresses.userId, userId)).orderBy(addresses.seq));
}

export async function findAddress(s: Platform, userId: string, id: string): Promise<Address | undefined> {
  return opened(s, await ownAddress(s, { userId, id }))[0];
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
  return { id: found(row).id, ...fields };
}

export async function deleteAddress(s: Platform, userId: string, id: string): Promise<void> {
  found((await s.db.delete(addresses).where(owned(userId, id)).returning())[0]);
}
