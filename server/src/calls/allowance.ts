import type { CallSide } from '@moto/contract/calls';
import { limits } from '@moto/contract/limits';
import { count, eq, gte, sql } from 'drizzle-orm';
import { lookUp, type LookUp } from '../platform/database/look-up';
import type { Platform } from '../platform/platform';
import { callRecords, callSessions, type Session } from './tables';

/** A person who has used up their calls to one side. */
export interface SpentAllowance {
  callerId: string | null;
  from: CallSide | null;
  to: CallSide;
}

const calledSide = sql<CallSide>`(array_remove(${callSessions.sides}, ${callRecords.fromSide}))[1]`;

function spentBy(key: 'id' | 'jobId'): LookUp<SpentAllowance> {
  const column = callSessions[key];
  return lookUp(
    column,
    (db, hasKey) =>
      db
        .select({ key: column, callerId: callRecords.callerId, from: callRecords.fromSide, to: calledSide })
        .from(callRecords)
        .innerJoin(callSessions, eq(callSessions.id, callRecords.sessionId))
        .where(hasKey)
        .groupBy(column, callRecords.callerId, callRecords.fromSide, calledSide)
        .having(gte(count(), limits.callsPerPersonAndSide)),
    (row) => row.key,
  );
}

const spentInSession = spentBy('id');
/** The limit spans all of a job's sessions between the same two sides. */
export const spentOnJob = spentBy('jobId');

/** Whether a user, as one side of a session, may still call the other. */
export async function hasCallsLeft(
  s: Platform,
  { id, jobId }: Session,
  userId: string,
  to: CallSide,
): Promise<boolean> {
  const spent = await (jobId ? spentOnJob(s, jobId) : spentInSession(s, id));
  return !spent.some((each) => each.callerId === userId && each.to === to);
}
