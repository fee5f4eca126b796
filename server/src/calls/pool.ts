import { randomInt } from 'node:crypto';
import type { CallSide } from '@moto/contract/calls';
import { and, eq, exists, lte, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { hashesOf } from '../accounts/phones/directory';
import { after } from '../platform/clock';
import { onlyRow, type Database } from '../platform/database/database';
import { prepared, type Slots } from '../platform/database/prepared';
import { advisoryLock } from '../platform/database/advisory-lock';
import type { Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { callRules } from './rules';
import type { CallServices } from './services';
import { endSessions, liveSessions, type LeasedSession } from './sessions';
import { callLeases, callSessions, type Lease, type Session } from './tables';

export interface End {
  side: CallSide;
  userId: string;
  /** Its line, if it has one, rings in place of the user's phone. */
  restaurantId?: string | null;
}

type Phone = Omit<Lease, 'proxyNumber' | 'sessionId'>;
type Topic = Pick<Session, 'endsAt'> & ({ jobId: string } | { ticketId: string; agentId: string });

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

function cooldownElapsed(db: Database, endedBy: Date | Placeholder): SQL {
  const ended = and(eq(callSessions.id, callLeases.sessionId), lte(callSessions.endsAt, endedBy));
  return exists(db.select({ id: callSessions.id }).from(callSessions).where(ended));
}

const cooldownCutoff = (s: Platform): Date => after(s.clock.now(), -callRules.cooldownMs);
const ofPhones = (hashes: Placeholder): SQL => sql`${callLeases.phoneHash} = any(${hashes})`;

const deleteLapsedLeases = prepared((db, $: Slots<{ hashes: string[]; endedBy: Date }>) =>
  db.delete(callLeases).where(and(ofPhones($.hashes), cooldownElapsed(db, $.endedBy))),
);
const leasedNumbers = prepared((db, $: Slots<{ hashes: string[] }>) =>
  db.select({ number: callLeases.proxyNumber }).from(callLeases).where(ofPhones($.hashes)),
);

/** Takes the phones' hashes out of the table once they have no more use. */
export async function deleteAllLapsedLeases(s: Platform): Promise<void> {
  await s.db.delete(callLeases).where(cooldownElapsed(s.db, cooldownCutoff(s)));
}

/** At random, so that the number says nothing about who is behind it. */
async function freeNumber(tx: CallServices, hashes: string[]): Promise<string> {
  await deleteLapsedLeases(tx, { hashes, endedBy: cooldownCutoff(tx) });
  const taken = new Set((await leasedNumbers(tx, { hashes })).map(({ number }) => number));
  const free = tx.calls.pool.filter((number) => !taken.has(number));
  return orNotFound(free[randomInt(free.length || 1)], 'no_free_number');
}

function stillServes(s: CallServices, { leases, proxyNumber }: LeasedSession, phones: Phone[]): boolean {
  const key = (list: Phone[]): string =>
    String(list.map((each) => each.ownerId + s.cipher.unmask(each.phoneHash)).sort());
  return key(leases) === key(phones) && s.calls.pool.includes(proxyNumber);
}

/** The live session of two ends, made on a number that none of their phones leases if there is none. */
export async function sessionFor(tx: CallServices, topic: Topic, ends: [End, End]): Promise<Session> {
  const phones = await phonesOf(tx, ends);
  const hashes = phones.map(({ phoneHash }) => tx.cipher.unmask(phoneHash));
  await advisoryLock(tx, ...hashes.map((hash) => `calls of ${hash}`));

  const sides: Session['sides'] = [ends[0].side, ends[1].side];
  // Each member of a restaurant has a session of their own, so that one's call does not end another's number.
  const joinsThem = ({ leases }: LeasedSession): boolean =>
    ends.every((end) => leases.some(({ side, userId }) => side === end.side && userId === end.userId));
  const existing =
    'jobId' in topic
      ? (await liveSessions.ofJob(tx, topic.jobId)).find(joinsThem)
      : (await liveSessions.ofTicket(tx, topic.ticketId)).find((each) => each.agentId === topic.agentId);
  if (existing && stillServes(tx, existing, phones)) return existing;
  if (existing) await endSessions(tx, eq(callSessions.id, existing.id));

  const proxyNumber = await freeNumber(
    tx,
    hashes.flatMap((hash) => tx.cipher.masksOf(hash)),
  );
  const session = onlyRow(
    await tx.db
      .insert(callSessions)
      .values({ ...topic, sides, proxyNumber })
      .returning(),
  );
  await tx.db.insert(callLeases).values(phones.map((phone) => ({ ...phone, proxyNumber, sessionId: session.id })));
  return session;
}
