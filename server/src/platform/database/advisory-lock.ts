import { sql } from 'drizzle-orm';
import type { Database } from './database';
import { prepared, type Slots } from './prepared';

const lockEach = prepared((db, $: Slots<{ names: string[] }>) =>
  db.select({ held: sql`pg_advisory_xact_lock(hashtext(name))` }).from(sql`unnest(${$.names}::text[]) name`),
);

/** Until the transaction ends, others who name any of these wait. One order for all keeps them from deadlocking. */
export async function advisoryLock(tx: { db: Database }, ...names: string[]): Promise<void> {
  await lockEach(tx, { names: names.toSorted() });
}
