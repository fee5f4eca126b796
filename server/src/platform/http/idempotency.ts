import { randomUUID } from 'node:crypto';
import { DAY } from '@moto/contract/policy';
import { lt, sql } from 'drizzle-orm';
import { after } from '../clock';
import { onlyRow } from '../database/database';
import { pick, prepared, type Slots } from '../database/prepared';
import type { Platform } from '../platform';
import { Problem } from '../problem';
import { idempotencyKeys } from '../tables';

export interface Creation<View> {
  /** Must store the new thing under this id, as its primary key. */
  create(id: string): Promise<View>;
  /** Today's view of the thing with this id, if it came to exist. */
  replay(id: string): Promise<View | undefined>;
}

/** Gives the first claim's row, which the empty update makes it return. */
const claimKey = prepared((db, $: Slots<typeof idempotencyKeys.$inferInsert>) =>
  db
    .insert(idempotencyKeys)
    .values(pick($, 'key', 'requestHash', 'resultId', 'createdAt'))
    .onConflictDoUpdate({ target: idempotencyKeys.key, set: { key: sql`excluded.key` } })
    .returning({ requestHash: idempotencyKeys.requestHash, resultId: idempotencyKeys.resultId }),
);

/**
 * The key reserves the new thing's id before any work is done. Every repeat, even a concurrent one or one after a
 * crash, then aims at the same primary key, so the database lets only one of them through.
 */
export async function createOnce<View>(
  s: Platform,
  scopedKey: string,
  request: unknown,
  creation: Creation<View>,
): Promise<View> {
  const claim = {
    key: s.cipher.hash('idempotency', scopedKey),
    requestHash: s.cipher.hash('request', JSON.stringify(request)),
    resultId: randomUUID(),
    createdAt: s.clock.now(),
  };
  const { requestHash, resultId } = onlyRow(await claimKey(s, claim));
  if (requestHash !== claim.requestHash) throw new Problem('idempotency_key_reused');
  const earlier = resultId === claim.resultId ? undefined : await creation.replay(resultId);
  try {
    return earlier ?? (await creation.create(resultId));
  } catch (error) {
    const concurrent = await creation.replay(resultId);
    if (concurrent === undefined) throw error;
    return concurrent;
  }
}

export async function forgetOldKeys(s: Platform): Promise<void> {
  await s.db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, after(s.clock.now(), -DAY)));
}
