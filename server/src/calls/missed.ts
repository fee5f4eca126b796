import type { MissedCall } from '@moto/contract/calls';
import { and, desc, eq, sql } from 'drizzle-orm';
import { jobs } from '../jobs/tables';
import type { Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { hasCallsLeft } from './allowance';
import { isFromBlockedDriver } from './records';
import type { CallServices } from './services';
import { isLive, sessionView } from './sessions';
import { callRecords, callSessions } from './tables';

export async function missedCalls(s: CallServices, userId: string): Promise<MissedCall[]> {
  const rows = await s.db
    .select({ call: callRecords, session: callSessions, job: { id: jobs.id, kind: jobs.kind, code: jobs.code } })
    .from(callRecords)
    .innerJoin(callSessions, eq(callSessions.id, callRecords.sessionId))
    .leftJoin(jobs, eq(jobs.id, callSessions.jobId))
    .where(and(eq(callRecords.calleeId, userId), sql`${callRecords.showsAsMissed}`, isLive(s.clock.now())))
    .orderBy(desc(callRecords.startedAt));
  const returnable = await Promise.all(
    rows.map(
      async ({ call, session }) =>
        (await hasCallsLeft(s, session, userId, orNotFound(call.fromSide))) &&
        !(await isFromBlockedDriver(s, call, session)),
    ),
  );
  return rows
    .filter((_, index) => returnable[index])
    .map(({ call, session, job }) => ({
      id: call.id,
      at: call.startedAt.toISOString(),
      from: orNotFound(call.fromSide),
      job,
      session: sessionView(s, session),
    }));
}

export async function dismissMissedCall(s: Platform, userId: string, callId: string): Promise<void> {
  const [call] = await s.db
    .update(callRecords)
    .set({ showsAsMissed: false })
    .where(and(eq(callRecords.id, callId), eq(callRecords.calleeId, userId)))
    .returning();
  orNotFound(call);
}
