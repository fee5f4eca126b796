import type { Party } from '@moto/contract/jobs';
import { eq } from 'drizzle-orm';
import { hasTakenStep } from '../jobs/events';
import { findJob, lockJob, sidesOf, userOf } from '../jobs/jobs';
import type { Job } from '../jobs/tables';
import { after } from '../platform/clock';
import { transact, type Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { restaurants } from '../restaurants/tables';
import { tickets } from '../support/tables';
import { hasCallsLeft } from './allowance';
import { callableUntil, usualRecipient } from './options';
import { sessionFor, type End } from './pool';
import { callRules } from './rules';
import type { CallBackServices, CallServices } from './services';
import type { Session } from './tables';

async function endOf(s: Platform, job: Job, side: Party): Promise<End> {
  const userId = orNotFound(userOf(job, side), 'call_not_allowed');
  if (side !== 'restaurant') return { side, userId };
  const [own] = await s.db.select({ id: restaurants.id }).from(restaurants).where(eq(restaurants.partnerId, userId));
  return { side, userId, restaurantId: own?.id };
}

/** The session between a user and another side of their job, while the two may call each other. */
export function callAboutJob(s: CallServices, userId: string, jobId: string, asked?: Party): Promise<Session> {
  return transact(s, async (tx) => {
    const job = await lockJob(tx, jobId);
    const mine = sidesOf(job, userId);
    const droveIt = mine.length === 0 && (await hasTakenStep(tx, job, userId, 'assign'));
    const from = orNotFound(mine[0], droveIt ? 'call_not_allowed' : 'not_found');
    const to = asked ?? usualRecipient(from);
    const until = orNotFound(callableUntil(job, from, to, tx.clock.now()), 'call_not_allowed');
    const ends: [End, End] = [await endOf(tx, job, from), await endOf(tx, job, to)];
    const session = await sessionFor(tx, { jobId, endsAt: job.endedAt && until }, ends);
    if (!(await hasCallsLeft(tx, session, userId, to))) throw new Problem('too_many_calls');
    return session;
  });
}

/** The session between an agent and a ticket's owner. No agent calls about a case that they are part of. */
export function callAboutTicket(s: CallBackServices, agentId: string, ticketId: string): Promise<Session> {
  return transact(s, async (tx) => {
    const [row] = await tx.db.select().from(tickets).where(eq(tickets.id, ticketId));
    const ticket = orNotFound(row);
    const job = ticket.jobId ? await findJob(tx, ticket.jobId) : undefined;
    if (ticket.userId === agentId || (job && sidesOf(job, agentId).length > 0)) throw new Problem('own_case');
    await tx.onCallBack(tx, agentId, ticketId);
    return sessionFor(tx, { ticketId, agentId, endsAt: after(tx.clock.now(), callRules.ticketSessionMs) }, [
      { side: 'agent', userId: agentId },
      { side: 'customer', userId: orNotFound(ticket.userId, 'call_not_allowed') },
    ]);
  });
}
