import { randomUUID } from 'node:crypto';
import { HOUR } from '@moto/contract/policy';
import { sql } from 'drizzle-orm';
import { parseLine, type Phone } from '../../accounts/phones/parse';
import { revealNumber } from '../../accounts/phones/reveal';
import { onlyRow } from '../../platform/database/database';
import { prepared, type Slots } from '../../platform/database/prepared';
import type { Platform } from '../../platform/platform';
import { Problem } from '../../platform/problem';
import type { CallServices } from '../services';
import { callTallies } from '../tables';

/** Tells the bridge to ring `number`, showing `shown`. It holds a real number, so it goes to the bridge alone. */
export interface Dial {
  callId: string;
  number: string;
  shown: string;
  longestMs: number;
}

/**
 * The id of the call that a question opens. The bridge repeats a question's `key` when it passes over a slow router,
 * so both routers arrive at the same call. Pass no caller's number: a key that was rotated away could test guesses at it.
 */
export function callIdFor(s: Platform, key: string | undefined, ...question: (string | undefined)[]): string {
  if (!key) return randomUUID();
  const hex = Buffer.from(s.cipher.hash('call', [key, ...question].join()), 'base64url').toString('hex');
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** Someone's number, unless it is gone, has become one of ours, or is in a country that the service no longer dials. */
export async function diallableNumber(s: CallServices, ownerId: string): Promise<Phone | undefined> {
  const number = await revealNumber(s, ownerId);
  try {
    return number === undefined ? undefined : parseLine(number, s);
  } catch (error) {
    if (error instanceof Problem) return undefined;
    throw error;
  }
}

const countOneMore = prepared((db, $: Slots<{ key: string; hour: Date }>) =>
  db
    .insert(callTallies)
    .values({ key: $.key, hour: $.hour, count: 1 })
    .onConflictDoUpdate({ target: [callTallies.key, callTallies.hour], set: { count: sql`${callTallies.count} + 1` } })
    .returning(),
);

/** Counts one more under `key`, and says whether this clock hour's count is still within the ceiling. */
export async function withinCeiling(s: Platform, key: string, ceiling: number): Promise<boolean> {
  const hour = new Date(Math.floor(s.clock.now().getTime() / HOUR) * HOUR);
  return onlyRow(await countOneMore(s, { key, hour })).count <= ceiling;
}

/** The call centre is counted apart: anyone can ring it, and that must not use up the couriers' calls. */
export async function mayDial(s: CallServices, { country }: Phone, kind: 'session' | 'centre'): Promise<boolean> {
  const within = await withinCeiling(s, `${kind}:${country}`, s.calls.callsPerCountryAndHour);
  if (!within) s.log.warn({ country, kind }, 'the hourly ceiling on calls is reached');
  return within;
}
