import type { CallSide } from '@moto/contract/calls';
import { and, eq } from 'drizzle-orm';
import { phoneHash } from '../../accounts/phones/directory';
import { onlyRow } from '../../platform/database/database';
import { pick, prepared, type Slots } from '../../platform/database/prepared';
import { transact } from '../../platform/platform';
import { hasCallsLeft } from '../allowance';
import { takeTurn } from '../locks';
import { redeemPin } from '../pins';
import { callRules } from '../rules';
import type { CallServices } from '../services';
import { liveSessions, stillHasItsPhones } from '../sessions';
import { callHolds, callRecords, type Hold, type Seat } from '../tables';
import { diallableNumber, mayDial, type Dial } from './dialling';

export interface IncomingCall {
  /** In E.164, or undefined when it is withheld. */
  from: string | undefined;
  dialled: string | undefined;
  pin?: string | undefined;
}

/** The last three play their message and then the menu, which takes a PIN or leads to the call centre. */
export type Decision = Dial | 'centre' | 'not-ours' | 'no-session' | 'wrong-pin' | 'limit';

const holdOf = prepared((db, $: Slots<Pick<Hold, 'phoneHash' | 'proxyNumber'>>) =>
  db
    .select()
    .from(callHolds)
    .where(and(eq(callHolds.phoneHash, $.phoneHash), eq(callHolds.proxyNumber, $.proxyNumber))),
);

const openRecord = prepared(
  (db, $: Slots<{ sessionId: string; fromSide: CallSide; callerId: string; calleeId: string; startedAt: Date }>) =>
    db
      .insert(callRecords)
      .values(pick($, 'sessionId', 'fromSide', 'callerId', 'calleeId', 'startedAt'))
      .returning({ id: callRecords.id }),
);

async function connect(s: CallServices, { sessionId, side }: Seat): Promise<Decision> {
  const [session] = await liveSessions.withId(s, sessionId);
  const caller = session?.holds.find((hold) => hold.side === side);
  const callee = session?.holds.find((hold) => hold.side !== side && hold.rings);
  if (!session || !caller || !callee) return 'no-session';
  const phone = await diallableNumber(s, callee.ownerId);
  // Checked after the number is read, so that a change in between cannot slip through.
  if (!phone || !(await stillHasItsPhones(s, session))) return 'no-session';

  const callId = await transact(s, async (tx) => {
    await takeTurn(tx, caller.userId);
    if (!(await hasCallsLeft(tx, session, caller.userId))) return undefined;
    const record = { sessionId, fromSide: side, callerId: caller.userId, calleeId: callee.userId };
    return onlyRow(await openRecord(tx, { ...record, startedAt: tx.clock.now() })).id;
  });
  if (!callId) return 'limit';
  // Every call counts in the same row. Inside the transaction, they would all queue for its lock.
  if (!(await mayDial(s, phone, 'session'))) {
    await s.db.delete(callRecords).where(eq(callRecords.id, callId));
    return 'limit';
  }
  const longestMs = session.jobId ? callRules.jobCallMs : callRules.centreCallMs;
  return { callId, number: phone.number, shown: session.proxyNumber, longestMs };
}

/** Who gets this call. It is decided as the call arrives, so a saved number is worth nothing after its session. */
export async function routeCall(s: CallServices, { from, dialled, pin }: IncomingCall): Promise<Decision> {
  if (dialled === s.calls.centreNumber) return 'centre';
  if (!dialled || !s.calls.pool.includes(dialled)) return 'not-ours';
  if (pin) {
    const seat = await redeemPin(s, dialled, pin);
    return seat ? connect(s, seat) : 'wrong-pin';
  }
  const [seat] = from ? await holdOf(s, { phoneHash: phoneHash(s, from), proxyNumber: dialled }) : [];
  return seat ? connect(s, seat) : 'no-session';
}
