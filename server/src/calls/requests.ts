import type { Party } from '@moto/contract/jobs';
import { eq } from 'drizzle-orm';
import { hasTakenStep } from '../jobs/events';
import { contactOf, findJob, lockJob, personalSideOf, sideOf } from '../jobs/jobs';
import type { Job } from '../jobs/tables';
import { after } from '../platform/clock';
import { transact } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { tickets } from '../support/tables';
import { hasCallsLeft } from './allowance';
import { callableUntil, usualRecipient } from './options';
import { sessionFor, type End } from './pool';
import { callRules } from './rules';
import type { CallBackServices, CallServices } from './services';
import type { Session } from './tables';

function endOf(job: Job, side: Party, userId: string): End {
  return { side, userId, restaurantId: side === 'restaurant' ? job.restaurantId : null };
}

/** The session between a user and another side of their job, while the two may call each other. */
export function callAboutJob(s: CallServices, userId: string, jobId: string, asked?: Party): Promise<Session> {
  return transact(s, async (tx) => {
    const job = await lockJob(tx, jobId);
    const mine = await sideOf(tx, job, userId);
    const droveIt = !mine && (await hasTakenStep(tx, job, userId, 'assign'));
    const from = orNotFound(mine, droveIt ? 'call_not_allowed' : 'not_found');
    const to = asked ?? usualRecipient(from);
    const until = orNotFound(callableUntil(job, from, to, tx.clock.now()), 'call_not_allowed');
    const calleeId = orNotFound(await contactOf(tx, job, to), 'call_not_allowed');
    const ends: [End, End] = [endOf(job, from, userId), endOf(job, to, calleeId)];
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
    if (ticket.userId === agentId || (job && personalSideOf(job, agentId))) throw new Problem('own_case');
    await tx.onCallBack(tx, agentId, ticketId);
    return sessionFor(tx, { ticketId, agentId, endsAt: after(tx.clock.now(), callRules.ticketSessionMs) }, [
      { side: 'agent', userId: agentId },
      { side: 'customer', userId: orNotFound(ticket.userId, 'call_not_allowed') },
    ]);
  });
}
