import type { CallSession } from '@moto/contract/calls';
import type { Party } from '@moto/contract/jobs';
import { policy } from '@moto/contract/policy';
import { and, eq, exists, gt, isNull, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { hashesOf } from '../accounts/phones/directory';
import type { JobListener } from '../jobs/services';
import { jobs } from '../jobs/tables';
import { after } from '../platform/clock';
import { prepared, type Slots } from '../platform/database/prepared';
import type { Platform } from '../platform/platform';
import type { MemberRow } from '../restaurants/tables';
import { callableUntil } from './options';
import { callLeases, callSessions, type Lease, type Session } from './tables';

export interface LeasedSession extends Session {
  leases: Lease[];
}

export function isLive(now: Date | Placeholder): SQL {
  return sql`(${isNull(callSessions.endsAt)} or ${gt(callSessions.endsAt, now)})`;
}

function liveSessionsBy(column: 'id' | 'jobId' | 'ticketId'): (s: Platform, key: string) => Promise<LeasedSession[]> {
  const rowsOf = prepared((db, $: Slots<{ key: string; now: Date }>) =>
    db
      .select({ session: callSessions, lease: callLeases })
      .from(callSessions)
      .innerJoin(callLeases, eq(callLeases.sessionId, callSessions.id))
      .where(and(eq(callSessions[column], $.key), isLive($.now))),
  );
  return async (s, key) => {
    const byId = new Map<string, LeasedSession>();
    for (const { session, lease } of await rowsOf(s, { key, now: s.clock.now() })) {
      byId.set(session.id, { ...session, leases: [...(byId.get(session.id)?.leases ?? []), lease] });
    }
    return [...byId.values()];
  };
}

export const liveSessions = {
  withId: liveSessionsBy('id'),
  ofJob: liveSessionsBy('jobId'),
  ofTicket: liveSessionsBy('ticketId'),
};

/** False once a number has changed hands. Ringing the new one would show a proxy number that it cannot call back. */
export async function stillHasItsPhones(s: Platform, { leases }: LeasedSession): Promise<boolean> {
  const owners = leases.map(({ ownerId }) => ownerId);
  const current = await hashesOf(s, owners);
  return leases.every(({ ownerId, phoneHash }) => s.cipher.masksOf(phoneHash).includes(current.get(ownerId) ?? ''));
}

export async function endSessions(s: Platform, which: SQL, endsAt = s.clock.now()): Promise<void> {
  await s.db
    .update(callSessions)
    .set({ endsAt })
    .where(and(which, isLive(s.clock.now())));
}

/** Someone who leaves a restaurant can no longer reach its customers and couriers, nor be reached by them. */
export function endCallsOfMember(tx: Platform, { restaurantId, userId }: MemberRow): Promise<void> {
  const theirs = tx.db
    .select({ id: callLeases.sessionId })
    .from(callLeases)
    .innerJoin(jobs, eq(jobs.id, callSessions.jobId))
    .where(
      and(
        eq(callLeases.sessionId, callSessions.id),
        eq(callLeases.userId, userId),
        eq(callLeases.side, 'restaurant'),
        eq(jobs.restaurantId, restaurantId),
      ),
    );
  return endSessions(tx, exists(theirs));
}

export function sessionView(s: Platform, { id, proxyNumber, endsAt }: Session): CallSession {
  const expiresAt = endsAt ?? after(s.clock.now(), policy.calls.afterCompletionMs);
  return { id, proxyNumber, expiresAt: expiresAt.toISOString() };
}

/** Gives a job's sessions their end when the job ends or leaves its driver. */
export const followJobWithCalls: JobListener = async (tx, job, before) => {
  const driverLeft = before.driverId !== null && job.driverId !== before.driverId;
  if (!driverLeft && (!job.endedAt || before.endedAt)) return;
  const now = tx.clock.now();
  for (const { id, sides } of await liveSessions.ofJob(tx, job.id)) {
    const [one, other] = sides as [Party, Party];
    const session = eq(callSessions.id, id);
    if (driverLeft && sides.includes('driver')) await endSessions(tx, session);
    else if (job.endedAt) await endSessions(tx, session, callableUntil(job, one, other, now));
  }
};
