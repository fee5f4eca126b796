import { firstName } from '@moto/contract/accounts';
import { REMOVED, withoutContactDetails } from '@moto/contract/text-filter';
import { eq, isNotNull, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { sealNotes } from '../orders/notes';
import { hasPlainNotes, orders } from '../orders/tables';
import { transact, type Platform } from '../platform/platform';

const BATCH = 1000;

/** Earlier releases let a name be invisible or hold a handle. With nothing left of it, the app asks for a new one. */
function sealedCleanName(s: Platform, stored: string): string | undefined {
  const { data: name } = firstName.safeParse(withoutContactDetails(stored).replaceAll(REMOVED, ''));
  return name && s.cipher.seal(name).toString('hex');
}

/** Each of these two seals one batch, and returns its size. */
async function sealNames(tx: Platform): Promise<number> {
  const rows = await tx.db.select().from(users).where(isNotNull(users.plainName)).limit(BATCH).for('no key update');
  const json = JSON.stringify(rows.map(({ id, plainName }) => ({ id, name: sealedCleanName(tx, plainName ?? '') })));
  await tx.db
    .update(users)
    .set({ plainName: null, sealedName: sql`decode(sealed.name, 'hex')` })
    .from(sql`jsonb_to_recordset(${json}::text::jsonb) sealed (id uuid, name text)`)
    .where(eq(users.id, sql`sealed.id`));
  return rows.length;
}

async function sealKitchenNotes(tx: Platform): Promise<number> {
  const rows = await tx.db
    .select()
    .from(orders)
    .where(hasPlainNotes)
    .orderBy(orders.id)
    .limit(BATCH)
    .for('no key update');
  const sealed = rows.map((order) => {
    const { items, notes } = sealNotes(tx, order.plainNote, order.items);
    return { id: order.id, items, notes: notes?.toString('hex') };
  });
  await tx.db
    .update(orders)
    .set({ plainNote: '', items: sql`sealed.items`, notes: sql`decode(sealed.notes, 'hex')` })
    .from(sql`jsonb_to_recordset(${JSON.stringify(sealed)}::text::jsonb) sealed (id uuid, items jsonb, notes text)`)
    .where(eq(orders.id, sql`sealed.id`));
  return rows.length;
}

/** Seals what releases before 0.4.0 stored in the clear. A migration cannot, since the database has no key. */
export async function sealPlainData(s: Platform): Promise<void> {
  for (const sealBatch of [sealNames, sealKitchenNotes]) while ((await transact(s, sealBatch)) > 0);
}
