import { and, eq, isNull, sql } from 'drizzle-orm';
import { findJob } from '../jobs/jobs';
import { prepared, type Slots } from '../platform/database/prepared';
import { advisoryLock } from '../platform/database/advisory-lock';
import { publish } from '../platform/events';
import { transact } from '../platform/platform';
import type { CallServices } from './services';
import { liveSessions } from './sessions';
import { callRecords, type CallOutcome, type Session } from './tables';

interface Ending {
  outcome: CallOutcome;
  seconds: number;
}

const closeRecord = prepared((db, $: Slots<Ending & { id: string }>) =>
  db
    .update(callRecords)
    .set({ outcome: sql`${$.outcome}`, seconds: sql`${$.seconds}` })
    .where(and(eq(callRecords.id, $.id), isNull(callRecords.outcome)))
    .returning(),
);
const clearMissed = prepared((db, $: Slots<{ sessionId: string }>) =>
  db
    .update(callRecords)
    .set({ showsAsMissed: false })
    .where(and(eq(callRecords.sessionId, $.sessionId), sql`${callRecords.showsAsMissed}`))
    .returning(),
);

type CallEnds = Pick<typeof callRecords.$inferSelect, 'fromSide' | 'callerId' | 'calleeId'>;

/** Such a call rings nobody and is never shown as missed. In every other way it counts, or the driver could tell. */
export async function isFromBlockedDriver(s: CallServices, call: CallEnds, { sides }: Session): Promise<boolean> {
  const { fromSide, callerId, calleeId } = call;
  if (fromSide !== 'driver' || !sides.includes('customer') || !callerId || !calleeId) return false;
  return s.hasBlocked(s, calleeId, callerId);
}

/** The bridge's report of how a call ended. A repeated report changes nothing. */
export function recordEnd(s: CallServices, id: string, ending: Ending): Promise<void> {
  return transact(s, async (tx) => {
    const [call] = await closeRecord(tx, { id, ...ending });
    if (call?.stage === 'talking' && call.calleeId) publish(tx, call.calleeId, 'call.caller', {});
    if (!call?.sessionId || !call.fromSide || !call.calleeId) return;

    // Whatever this call's outcome, it takes the place of the session's earlier missed calls.
    await advisoryLock(tx, call.sessionId);
    const outdated = await clearMissed(tx, { sessionId: call.sessionId });
    for (const { calleeId } of outdated) if (calleeId) publish(tx, calleeId, 'call.returned', {});
    if (ending.outcome === 'connected') return;

    const [session] = await liveSessions.withId(tx, call.sessionId);
    if (!session || (await isFromBlockedDriver(tx, call, session))) return;
    await tx.db.update(callRecords).set({ showsAsMissed: true }).where(eq(callRecords.id, id));
    const job = session.jobId ? await findJob(tx, session.jobId) : undefined;
    publish(tx, call.calleeId, 'call.missed', { from: call.fromSide, job: job ?? null });
  });
}
