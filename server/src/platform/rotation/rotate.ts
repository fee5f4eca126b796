import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@moto/contract/policy';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { OLD_KEY_LEASE_MS } from '../cipher';
import { followKeys } from '../installation';
import { createKey, type Key } from '../key';
import type { Platform } from '../platform';
import { SetupError } from '../setup-error';
import { installation } from '../tables';
import { batchesOf, keyedColumns, replaceCells, type Cell } from './columns';

const LABEL = 'moto-key-';
const labelOf = (key: Key): string => LABEL + key.check.slice(0, 12);

/** By then every process has stopped using the old key, and what it had already sealed has been written. */
const SETTLE_MS = OLD_KEY_LEASE_MS + 30 * SECOND;

/** Names a process's connections after its newest key, so that a rotation can tell whether every process has it. */
export function withKeyLabel(databaseUrl: string, newestSecret: string): string {
  const url = new URL(databaseUrl);
  url.searchParams.set('application_name', labelOf(createKey(newestSecret)));
  return url.href;
}

async function requireEveryProcessReady(s: Platform): Promise<void> {
  const unready = await s.db.$count(
    sql`pg_stat_activity`,
    sql`datname = current_database() and application_name like ${`${LABEL}%`} and application_name <> ${labelOf(s.cipher.newest)}`,
  );
  if (unready > 0) {
    throw new SetupError(
      'A running "moto serve" lacks this MOTO_NEW_KEY. Restart every process with it, then run this again.',
    );
  }
}

/** Goes once through every keyed column, and returns how many values it found under the old key. */
async function pass(s: Platform, oldKey: Key, report: (line: string) => void): Promise<number> {
  function renewed(cell: Cell): Cell[] {
    if (typeof cell.value === 'string') {
      const value = s.cipher.mask(cell.value);
      return value === cell.value ? [] : [{ ...cell, value }];
    }
    const plain = oldKey.open(cell.value);
    return plain ? [{ ...cell, value: s.cipher.sealBytes(plain) }] : [];
  }

  let total = 0;
  for (const column of await keyedColumns(s)) {
    let found = 0;
    for await (const batch of batchesOf(s, column)) {
      const cells = batch.flatMap(renewed);
      if (cells.length > 0) await replaceCells(s, column, cells);
      found += cells.length;
    }
    if (found > 0) report(`${column.table}.${column.name}: ${found}`);
    total += found;
  }
  return total;
}

/** From now on every process writes with the new key. It changes nothing if that is so already. */
export async function beginRotation(s: Platform): Promise<void> {
  await requireEveryProcessReady(s);
  if (!s.cipher.awaitsRotation) return;
  await s.db
    .update(installation)
    .set({ nextKeyCheck: s.cipher.newest.check, sealedHashingKey: s.cipher.sealHashingKey() })
    .where(and(eq(installation.keyCheck, s.cipher.keyCheck), isNull(installation.nextKeyCheck)));
  await followKeys(s);
}

interface RotationOptions {
  report?: (line: string) => void;
  settleMs?: number;
}

/** Moves everything to the cipher's new key. The data itself is the progress, so after a kill it is simply run again. */
export async function rotateKey(
  s: Platform,
  oldSecret: string,
  { report = () => undefined, settleMs = SETTLE_MS }: RotationOptions = {},
): Promise<void> {
  const oldKey = createKey(oldSecret);
  const keyCheck = s.cipher.newest.check;
  if (oldKey.check === keyCheck) throw new SetupError('Set MOTO_NEW_KEY to a key that differs from MOTO_KEY.');
  await beginRotation(s);
  await pass(s, oldKey, report);
  // A request may copy a value that it read before the pass, so only a clean pass after a wait proves the end.
  do {
    report('Waiting for requests under way, then checking every value.');
    await sleep(settleMs);
  } while ((await pass(s, oldKey, report)) > 0);
  await requireEveryProcessReady(s);
  await s.db.update(installation).set({ keyCheck, nextKeyCheck: null }).where(eq(installation.nextKeyCheck, keyCheck));
}
