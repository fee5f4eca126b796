import { randomUUID } from 'node:crypto';
import { HOUR } from '@moto/contract/policy';
import type { TicketInput, TicketMessage } from '@moto/contract/support';
import { withoutContactDetails } from '@moto/contract/text-filter';
import { and, eq, gt } from 'drizzle-orm';
import { lockUser } from '../accounts/accounts';
import { refreshDesks } from '../accounts/agents';
import { findJob, sideOf } from '../jobs/jobs';
import { after } from '../platform/clock';
import { publish } from '../platform/events';
import { transact, type Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { ticketMessages, tickets, type TicketRow } from './tables';
import { threadOf } from './views';

export const MESSAGES_PER_HOUR = 30;

interface NewMessage {
  id: string;
  ticketId: string;
  authorId: string;
  text: string;
}

export async function changeTicket(tx: Platform, id: string, fields: Partial<TicketRow>): Promise<void> {
  const [ticket] = await tx.db.update(tickets).set(fields).where(eq(tickets.id, id)).returning();
  // The ticket goes with its owner's account, which may have been deleted since the ticket was read.
  const { userId, status } = orNotFound(ticket);
  if (userId && status !== 'open') publish(tx, userId, 'ticket.changed', { id, status });
  await refreshDesks(tx);
}

/** Both directions are filtered: an agent may learn no number, and may pass none on. */
async function append(tx: Platform, from: TicketMessage['from'], message: NewMessage): Promise<void> {
  const text = tx.cipher.seal(withoutContactDetails(message.text, from === 'agent' ? 'user' : 'call_centre'));
  await changeTicket(tx, message.ticketId, {
    status: from === 'agent' ? 'answered' : 'open',
    unread: from === 'agent',
    draft: false,
  });
  await tx.db.insert(ticketMessages).values({ ...message, from, text, at: tx.clock.now() });
}

/** A user's tickets, without those that an agent has opened and not yet written in. */
export function listedFor(userId: string): ReturnType<typeof and> {
  return and(eq(tickets.userId, userId), eq(tickets.draft, false));
}

export function ownTicket(userId: string, id: string): ReturnType<typeof and> {
  return and(eq(tickets.id, id), listedFor(userId));
}

export function writeAsOwner(s: Platform, message: NewMessage): Promise<void> {
  return transact(s, async (tx) => {
    await lockUser(tx, message.authorId);
    if ((await tx.db.$count(tickets, ownTicket(message.authorId, message.ticketId))) === 0)
      throw new Problem('not_found');
    const lately = and(
      eq(ticketMessages.authorId, message.authorId),
      eq(ticketMessages.from, 'user'),
      gt(ticketMessages.at, after(tx.clock.now(), -HOUR)),
    );
    if ((await tx.db.$count(ticketMessages, lately)) >= MESSAGES_PER_HOUR) throw new Problem('too_many_requests');
    await append(tx, 'user', message);
  });
}

/** A report of missing or wrong lines may have no words. */
export function openTicket(
  s: Platform,
  userId: string,
  id: string,
  { text, ...about }: TicketInput & Partial<Pick<TicketRow, 'lines'>>,
): Promise<void> {
  return transact(s, async (tx) => {
    if (about.jobId) orNotFound(await sideOf(tx, orNotFound(await findJob(tx, about.jobId)), userId));
    await tx.db.insert(tickets).values({ ...about, id, userId, createdAt: tx.clock.now() });
    if (text) await writeAsOwner(tx, { id: randomUUID(), ticketId: id, authorId: userId, text });
    else await refreshDesks(tx);
  });
}

export function replyAsAgent(tx: Platform, message: NewMessage): Promise<void> {
  return append(tx, 'agent', message);
}

/** The update comes first: it locks the ticket, so no message can arrive between the check and the commit. */
export async function closeTicket(tx: Platform, id: string, seenMessages: number | undefined): Promise<void> {
  await changeTicket(tx, id, { status: 'closed' });
  if (seenMessages === undefined) return;
  const unseen = (await threadOf(tx, id)).slice(seenMessages);
  if (unseen.some(({ from }) => from === 'user')) throw new Problem('unseen_message');
}

export async function messageExists(s: Platform, id: string): Promise<boolean> {
  return (await s.db.$count(ticketMessages, eq(ticketMessages.id, id))) > 0;
}
