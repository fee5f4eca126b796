import { limits } from '@moto/contract/limits';
import { count, eq } from 'drizzle-orm';
import { lookUp, type LookUp } from '../platform/database/look-up';
import type { Platform } from '../platform/platform';
import { callRecords, callSessions, type Session } from './tables';

function callsMadeBy(key: 'id' | 'jobId'): LookUp<{ callerId: string | null; made: number }> {
  const column = callSessions[key];
  return lookUp(
    column,
    (db, hasKey) =>
      db
        .select({ key: column, callerId: callRecords.callerId, made: count() })
        .from(callRecords)
        .innerJoin(callSessions, eq(callSessions.id, callRecords.sessionId))
        .where(hasKey)
        .groupBy(column, callRecords.callerId),
    (row) => row.key,
  );
}

const callsMade = { inSession: callsMadeBy('id'), onJob: callsMadeBy('jobId') };

const atTheLimit = (tallies: Awaited<ReturnType<typeof callsMade.onJob>>): string[] =>
  tallies.flatMap(({ callerId, made }) => (callerId && made >= limits.callsPerPersonAndJob ? callerId : []));

/** The users who have no call left on a job. The limit spans all its sessions. */
export async function outOfCallsOn(s: Platform, jobId: string): Promise<string[]> {
  return atTheLimit(await callsMade.onJob(s, jobId));
}

export async function hasCallsLeft(s: Platform, { id, jobId }: Session, userId: string): Promise<boolean> {
  return !(jobId ? await outOfCallsOn(s, jobId) : atTheLimit(await callsMade.inSession(s, id))).includes(userId);
}
