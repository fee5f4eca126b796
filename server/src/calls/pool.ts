import { randomInt } from 'node:crypto';
import type { CallSide } from '@moto/contract/calls';
import { and, eq, exists, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { hashesOf } from '../accounts/phones/directory';
import { after } from '../platform/clock';
import { onlyRow } from '../platform/database/database';
import type { Platform } from '../platform/platform';
import { found, Problem } from '../platform/problem';
import { callRules } from './rules';
import type { CallServices } from './services';
import { endSessions, liveSession, type HeldSession } from './sessions';
import { callHolds, callSessions, type Hold, type Session } from './tables';

export interface End {
  side: CallSide;
  userId: string;
  /** Its line, if it has one, rings in place of the user's phone. */
  restaurantId?: string | undefined;
}

type Phone = Omit<Hold, 'proxyNumber' | 'sessionId'>;
type Topic = Pick<Session, 'endsAt'> & ({ jobId: string } | { ticketId: string; agentId: string });

function sameTopic(topic: Topic): SQL | undefined {
  if ('jobId' in topic) return eq(callSessions.jobId, topic.jobId);
  return and(eq(callSessions.ticketId, topic.ticketId), eq(callSessions.agentId, topic.agentId));
}

/** Each end's phones. Two ends that share one cannot be told apart, so they cannot be joined. */
async function phonesOf(s: Platform, ends: readonly End[]): Promise<Phone[]> {
  const ownersOf = ({ restaurantId, userId }: End): string[] => (restaurantId ? [restaurantId, userId] : [userId]);
  const hashes = await hashesOf(s, ends.flatMap(ownersOf));
  const phones = ends.flatMap((end) => {
    const own: Phone[] = [];
    for (const ownerId of ownersOf(end)) {
      const phoneHash = hashes.get(ownerId);
      if (!phoneHash || own[0]?.phoneHash === phoneHash) continue;
      own.push({ phoneHash, ownerId, side: end.side, userId: end.userId, rings: own.length === 0 });
    }
    if (own.length === 0) throw new Problem('call_not_allowed');
    return own;
  });
  if (new Set(phones.map(({ phoneHash }) => phoneHash)).size < phones.length) throw new Problem('call_not_allowed');
  return phones;
}

/** Frees the numbers whose sessions have rested. */
export async function releaseRested(s: Platform, which?: SQL): Promise<void> {
  const restedBy = after(s.clock.now(), -callRules.restMs);
  const rested = s.db
    .select({ id: callSessions.id })
    .from(callSessions)
    .where(and(eq(callSessions.id, callHolds.sessionId), lte(callSessions.endsAt, restedBy)));
  await s.db.delete(callHolds).where(and(which, exists(rested)));
}

/** At random, so that the number says nothing about who is behind it. */
async function freeNumber(tx: CallServices, hashes: string[]): Promise<string> {
  const theirs = inArray(callHolds.phoneHash, hashes);
  await releaseRested(tx, theirs);
  const held = await tx.db.select({ number: callHolds.proxyNumber }).from(callHolds).where(theirs);
  const taken = new Set(held.map(({ number }) => number));
  const free = tx.calls.pool.filter((number) => !taken.has(number));
  return found(free[randomInt(free.length || 1)], 'no_free_number');
}

function stillServes(s: CallServices, { holds, proxyNumber }: HeldSession, phones: Phone[]): boolean {
  const key = (list: Phone[]): string => String(list.map((each) => each.ownerId + each.phoneHash).sort());
  return key(holds) === key(phones) && s.calls.pool.includes(proxyNumber);
}

/** The live session of two ends, made on a number that none of their phones holds if there is none. */
export async function sessionFor(tx: CallServices, topic: Topic, ends: [End, End]): Promise<Session> {
  const phones = await phonesOf(tx, ends);
  const hashes = phones.map(({ phoneHash }) => phoneHash).sort();
  // In one order everywhere, so that two sessions with a phone in common take turns and never deadlock.
  for (const hash of hashes) await tx.db.execute(sql`select pg_advisory_xact_lock(hashtext(${`calls:${hash}`}))`);

  const sides = ends.map(({ side }) => side).sort() as Session['sides'];
  const existing = await liveSession(tx, and(eq(callSessions.sides, sides), sameTopic(topic)));
  if (existing && stillServes(tx, existing, phones)) return existing;
  if (existing) await endSessions(tx, eq(callSessions.id, existing.id));

  const proxyNumber = await freeNumber(tx, hashes);
  const session = onlyRow(
    await tx.db
      .insert(callSessions)
      .values({ ...topic, sides, proxyNumber })
      .returning(),
  );
  await tx.db.insert(callHolds).values(phones.map((phone) => ({ ...phone, proxyNumber, sessionId: session.id })));
  return session;
}
