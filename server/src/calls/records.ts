import { HOUR } from '@moto/contract/policy';
import { and, eq, inArray, isNull, lt, or, sql } from 'drizzle-orm';
import { findJob } from '../jobs/jobs';
import { after } from '../platform/clock';
import { prepared, type Slots } from '../platform/database/prepared';
import { tell } from '../platform/events';
import { transact, type Platform } from '../platform/platform';
import { takeTurn } from './locks';
import { releaseAllRested } from './pool';
import { callRules } from './rules';
import { endSessions, liveSessions } from './sessions';
import { agentShifts, callHolds, callPins, callRecords, callSessions, callTallies, wrongPins } from './tables';
import type { CallOutcome } from './tables';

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

/** The bridge's report of how a call ended. A repeated report changes nothing. */
export function recordEnd(s: Platform, id: string, ending: Ending): Promise<void> {
  return transact(s, async (tx) => {
    const [call] = await closeRecord(tx, { id, ...ending });
    if (!call?.sessionId || !call.fromSide || !call.calleeId) return;

    // Whatever this call's outcome, it takes the place of the session's earlier missed calls.
    await takeTurn(tx, call.sessionId);
    const outdated = await clearMissed(tx, { sessionId: call.sessionId });
    for (const { calleeId } of outdated) if (calleeId) tell(tx, calleeId, 'call.returned', {});
    if (ending.outcome === 'connected') return;

    const [session] = await liveSessions.withId(tx, call.sessionId);
    if (!session) return;
    await tx.db.update(callRecords).set({ showsAsMissed: true }).where(eq(callRecords.id, id));
    const job = session.jobId ? await findJob(tx, session.jobId) : undefined;
    tell(tx, call.calleeId, 'call.missed', { from: call.fromSide, job: job ?? null });
  });
}

/** For account deletion. Their sessions end at once, and the numbers still rest, so that a redial reaches nobody new. */
export async function forgetCallsOf(tx: Platform, userId: string): Promise<void> {
  const theirs = tx.db.select({ id: callHolds.sessionId }).from(callHolds).where(eq(callHolds.userId, userId));
  await endSessions(tx, inArray(callSessions.id, theirs));
  await tx.db.delete(callRecords).where(or(eq(callRecords.callerId, userId), eq(callRecords.calleeId, userId)));
  await tx.db.delete(agentShifts).where(eq(agentShifts.agentId, userId));
}

export async function purgeCalls(s: Platform): Promise<void> {
  const ago = (ms: number): Date => after(s.clock.now(), -ms);
  await releaseAllRested(s);
  await s.db.delete(callRecords).where(lt(callRecords.startedAt, ago(callRules.recordsKeptMs)));
  await s.db.delete(callSessions).where(lt(callSessions.endsAt, ago(callRules.recordsKeptMs)));
  await s.db.delete(callPins).where(lt(callPins.expiresAt, ago(0)));
  await s.db.delete(wrongPins).where(lt(wrongPins.at, ago(callRules.pinLifeMs)));
  await s.db.delete(callTallies).where(lt(callTallies.hour, ago(HOUR)));
}
