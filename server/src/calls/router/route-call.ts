import type { CallSide } from '@moto/contract/calls';
import { and, eq, sql } from 'drizzle-orm';
import { phoneHash } from '../../accounts/phones/directory';
import { pick, prepared, type Slots } from '../../platform/database/prepared';
import { advisoryLock } from '../../platform/database/advisory-lock';
import { transact, type Platform } from '../../platform/platform';
import { hasCallsLeft } from '../allowance';
import { redeemPin } from '../pins';
import { isFromBlockedDriver } from '../records';
import { callRules } from '../rules';
import type { CallServices } from '../services';
import { liveSessions, stillHasItsPhones } from '../sessions';
import { callLeases, callRecords, type Seat } from '../tables';
import { callIdFor, diallableNumber, mayDial, type Dial } from './dialling';

export interface IncomingCall {
  /** In E.164, or undefined when it is withheld. */
  from: string | undefined;
  dialled: string | undefined;
  pin?: string | undefined;
  key?: string | undefined;
}

/** The caller hears ringing until the call times out, and no phone rings. */
export type RingNobody = Pick<Dial, 'callId'>;

/** The last three play their message and then the menu, which takes a PIN or leads to the call centre. */
export type Decision = Dial | RingNobody | 'centre' | 'not-ours' | 'no-session' | 'wrong-pin' | 'limit';

const leaseOf = prepared((db, $: Slots<{ hashes: string[]; proxyNumber: string }>) =>
  db
    .select()
    .from(callLeases)
    .where(and(sql`${callLeases.phoneHash} = any(${$.hashes})`, eq(callLeases.proxyNumber, $.proxyNumber))),
);

interface NewRecord {
  id: string;
  sessionId: string;
  fromSide: CallSide;
  callerId: string;
  calleeId: string;
  startedAt: Date;
}

/** Gives no row when another router has opened it. */
const openRecord = prepared((db, $: Slots<NewRecord>) =>
  db
    .insert(callRecords)
    .values(pick($, 'id', 'sessionId', 'fromSide', 'callerId', 'calleeId', 'startedAt'))
    .onConflictDoNothing()
    .returning({ id: callRecords.id }),
);

/** Whose call it is, if another router has let it through. */
async function seatOfCall(s: Platform, callId: string): Promise<Seat | undefined> {
  const [call] = await s.db.select().from(callRecords).where(eq(callRecords.id, callId));
  return call?.sessionId && call.fromSide ? { sessionId: call.sessionId, side: call.fromSide } : undefined;
}

async function connect(s: CallServices, callId: string, { sessionId, side }: Seat): Promise<Decision> {
  const [session] = await liveSessions.withId(s, sessionId);
  const caller = session?.leases.find((lease) => lease.side === side);
  const callee = session?.leases.find((lease) => lease.side !== side && lease.rings);
  if (!session || !caller || !callee) return 'no-session';
  const phone = await diallableNumber(s, callee.ownerId);
  // Checked after the number is read, so that a change in between cannot slip through.
  if (!phone || !(await stillHasItsPhones(s, session))) return 'no-session';

  const record = { id: callId, sessionId, fromSide: side, callerId: caller.userId, calleeId: callee.userId };
  const opened = await transact(s, async (tx) => {
    await advisoryLock(tx, caller.userId);
    if (!(await hasCallsLeft(tx, session, caller.userId, callee.side))) return false;
    return (await openRecord(tx, { ...record, startedAt: tx.clock.now() })).length > 0;
  });
  if (!opened && !(await seatOfCall(s, callId))) return 'limit';
  // Every call counts in the same row. Inside the transaction, they would all queue for its lock.
  if (opened && !(await mayDial(s, phone, 'session'))) {
    await s.db.delete(callRecords).where(eq(callRecords.id, callId));
    return 'limit';
  }
  if (await isFromBlockedDriver(s, record, session)) return { callId };
  const longestMs = session.jobId ? callRules.jobCallMs : callRules.centreCallMs;
  return { callId, number: phone.number, shown: session.proxyNumber, longestMs };
}

/** In one transaction, so that a second router never finds the PIN spent and its call not yet opened. */
function connectByPin(s: CallServices, callId: string, proxyNumber: string, pin: string): Promise<Decision> {
  return transact(s, async (tx) => {
    await advisoryLock(tx, callId);
    const seat = (await seatOfCall(tx, callId)) ?? (await redeemPin(tx, proxyNumber, pin));
    return seat ? connect(tx, callId, seat) : 'wrong-pin';
  });
}

/** Who gets this call. It is decided as the call arrives, so a saved number is worth nothing after its session. */
export async function routeCall(s: CallServices, { from, dialled, pin, key }: IncomingCall): Promise<Decision> {
  if (dialled === s.calls.centreNumber) return 'centre';
  if (!dialled || !s.calls.pool.includes(dialled)) return 'not-ours';
  if (pin) return connectByPin(s, callIdFor(s, key, dialled, pin), dialled, pin);
  const [seat] = from ? await leaseOf(s, { hashes: s.cipher.masksOf(phoneHash(s, from)), proxyNumber: dialled }) : [];
  return seat ? connect(s, callIdFor(s, key, dialled, seat.ownerId), seat) : 'no-session';
}
