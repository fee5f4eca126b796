import { and, eq } from 'drizzle-orm';
import { lockUser } from '../../accounts/accounts';
import { phoneHash } from '../../accounts/phones/directory';
import { onlyRow } from '../../platform/database/database';
import { transact, type Platform } from '../../platform/platform';
import { redeemPin } from '../pins';
import { callRules } from '../rules';
import type { CallServices } from '../services';
import { hasCallsLeft, liveSession, stillHasItsPhones } from '../sessions';
import { callHolds, callRecords, callSessions, type Seat } from '../tables';
import { diallableNumber, mayDial, type Dial } from './dialling';

export interface IncomingCall {
  /** In E.164, or undefined when it is withheld. */
  from: string | undefined;
  dialled: string | undefined;
  pin?: string | undefined;
}

/** The last three play their message and then the menu, which takes a PIN or leads to the call centre. */
export type Decision = Dial | 'centre' | 'not-ours' | 'no-session' | 'wrong-pin' | 'limit';

async function seatOf(s: Platform, from: string, proxyNumber: string): Promise<Seat | undefined> {
  const held = and(eq(callHolds.phoneHash, phoneHash(s, from)), eq(callHolds.proxyNumber, proxyNumber));
  return (await s.db.select().from(callHolds).where(held))[0];
}

async function connect(s: CallServices, { sessionId, side }: Seat): Promise<Decision> {
  const session = await liveSession(s, eq(callSessions.id, sessionId));
  const caller = session?.holds.find((hold) => hold.side === side);
  const callee = session?.holds.find((hold) => hold.side !== side && hold.rings);
  if (!session || !caller || !callee) return 'no-session';
  const phone = await diallableNumber(s, callee.ownerId);
  // Checked after the number is read, so that a change in between cannot slip through.
  if (!phone || !(await stillHasItsPhones(s, session))) return 'no-session';

  return transact(s, async (tx) => {
    await lockUser(tx, caller.userId);
    if (!(await hasCallsLeft(tx, session, caller.userId)) || !(await mayDial(tx, phone, 'session'))) return 'limit';
    const record = { sessionId, fromSide: side, callerId: caller.userId, calleeId: callee.userId };
    const { id } = onlyRow(
      await tx.db
        .insert(callRecords)
        .values({ ...record, startedAt: tx.clock.now() })
        .returning({ id: callRecords.id }),
    );
    const longestMs = session.jobId ? callRules.jobCallMs : callRules.centreCallMs;
    return { callId: id, number: phone.number, shown: session.proxyNumber, longestMs };
  });
}

/** Who gets this call. It is decided as the call arrives, so a saved number is worth nothing after its session. */
export async function routeCall(s: CallServices, { from, dialled, pin }: IncomingCall): Promise<Decision> {
  if (dialled === s.calls.centreNumber) return 'centre';
  if (!dialled || !s.calls.pool.includes(dialled)) return 'not-ours';
  if (pin) {
    const seat = await redeemPin(s, dialled, pin);
    return seat ? connect(s, seat) : 'wrong-pin';
  }
  const seat = from && (await seatOf(s, from, dialled));
  return seat ? connect(s, seat) : 'no-session';
}
