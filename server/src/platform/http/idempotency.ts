import { randomUUID } from 'node:crypto';
import { MINUTE, policy } from '@moto/contract/policy';
import { eq, lt, not, sql, type SQL } from 'drizzle-orm';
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

/** A try that has neither failed nor created anything by then died with its process. */
const LONGEST_TRY_MS = 2 * MINUTE;
/** A withdrawn key has this in place of its request's hash, so no request matches it. */
const WITHDRAWN = 'withdrawn';

/** A key counts for one user and one route. */
export const scopeKey = (userId: string | undefined, route: string, key: string): string =>
  [userId, route, key].join(' ');

const storedKey = (s: Platform, scopedKey: string): string => s.cipher.hash('idempotency', scopedKey);

/** Counts this try, and gives the first claim's row. */
const claimKey = prepared((db, $: Slots<typeof idempotencyKeys.$inferInsert>) =>
  db
    .insert(idempotencyKeys)
    .values({ ...pick($, 'key', 'requestHash', 'resultId', 'createdAt'), openTries: 1 })
    .onConflictDoUpdate({
      target: idempotencyKeys.key,
      set: {
        openTries: sql`${idempotencyKeys.openTries} + (${idempotencyKeys.requestHash} = excluded.request_hash)::int`,
        lastTriedAt: sql`excluded.created_at`,
      },
    })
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
    key: storedKey(s, scopedKey),
    // The header is not stored, so with it inside, a key that was rotated away cannot test guesses at a body.
    requestHash: s.cipher.hash('request', JSON.stringify([scopedKey, request])),
    resultId: randomUUID(),
    createdAt: s.clock.now(),
  };
  const { requestHash, resultId } = onlyRow(await claimKey(s, claim));
  // A key that was stored before 0.4.0 has no hash, and stands for whatever repeats it.
  if (requestHash && requestHash !== claim.requestHash) throw new Problem('idempotency_key_reused');
  const earlier = resultId === claim.resultId ? undefined : await creation.replay(resultId);
  try {
    return earlier ?? (await creation.create(resultId));
  } catch (error) {
    const concurrent = await creation.replay(resultId);
    if (concurrent !== undefined) return concurrent;
    await s.db
      .update(idempotencyKeys)
      .set({ openTries: sql`${idempotencyKeys.openTries} - 1` })
      .where(eq(idempotencyKeys.key, claim.key));
    throw error;
  }
}

function isRunning(s: Platform): SQL<boolean> {
  const { openTries, lastTriedAt, createdAt } = idempotencyKeys;
  const since = after(s.clock.now(), -LONGEST_TRY_MS).toISOString();
  return sql`(${openTries} > 0 and coalesce(${lastTriedAt}, ${createdAt}) > ${since})`;
}

/** The id that a key reserved. Unless that thing exists, `running` says that a request may yet create it. */
export async function lookUpKey(
  s: Platform,
  scopedKey: string,
): Promise<{ resultId: string; running: boolean } | undefined> {
  const [claim] = await s.db
    .select({ resultId: idempotencyKeys.resultId, running: isRunning(s) })
    .from(idempotencyKeys)
    .where(eq(idempotencyKeys.key, storedKey(s, scopedKey)));
  return claim;
}

/** Refuses the key from now on, even if its request has not arrived yet. Gives false while a request with it runs. */
export async function withdrawKey(s: Platform, scopedKey: string): Promise<boolean> {
  const withdrawn = await s.db
    .insert(idempotencyKeys)
    .values({ key: storedKey(s, scopedKey), requestHash: WITHDRAWN, resultId: randomUUID(), createdAt: s.clock.now() })
    .onConflictDoUpdate({ target: idempotencyKeys.key, set: { requestHash: WITHDRAWN }, setWhere: not(isRunning(s)) })
    .returning({ key: idempotencyKeys.key });
  return withdrawn.length > 0;
}

/** A key lasts as long as an unused session, so a phone that is still signed in can always ask about its last request. */
export async function forgetOldKeys(s: Platform): Promise<void> {
  await s.db
    .delete(idempotencyKeys)
    .where(lt(idempotencyKeys.createdAt, after(s.clock.now(), -policy.accounts.sessionLifeMs)));
}
