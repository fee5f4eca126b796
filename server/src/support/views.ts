import type { Ticket, TicketMessage, TicketSummary, Trip } from '@moto/contract/support';
import { desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { onAnySide } from '../jobs/jobs';
import { jobs, type Job } from '../jobs/tables';
import { lookUp } from '../platform/database/look-up';
import { olderThanCursor } from '../platform/older-than';
import type { Page } from '../platform/paging';
import type { Platform } from '../platform/platform';
import { ticketMessages, tickets, type MessageRow } from './tables';

const PREVIEW_LENGTH = 120;
const LATEST_TRIPS = 10;

export const ticketReference = sql<string>`'S-' || upper(left(${tickets.id}::text, 6))`;

export function tripOf({ id, kind, code, createdAt }: Job): Trip {
  return { id, kind, code, createdAt: createdAt.toISOString() };
}

export async function latestTrips(s: Platform, userId: string): Promise<Trip[]> {
  const latest = await s.db.select().from(jobs).where(onAnySide(userId)).orderBy(desc(jobs.seq)).limit(LATEST_TRIPS);
  return latest.map(tripOf);
}

function messageView(s: Platform, { from, text, at }: MessageRow): TicketMessage {
  return { from, text: s.cipher.open(text), at: at.toISOString() };
}

function preview(message: TicketMessage): TicketMessage {
  return { ...message, text: Array.from(message.text).slice(0, PREVIEW_LENGTH).join('') };
}

export function ticketsAfter(page: Page): SQL | undefined {
  return olderThanCursor(tickets, page);
}

/** Newest first. `which` may name columns of the related job. */
export async function ticketSummaries(s: Platform, which: SQL | undefined, limit: number): Promise<TicketSummary[]> {
  const rows = await s.db
    .select({ ticket: tickets, reference: ticketReference, job: jobs })
    .from(tickets)
    .leftJoin(jobs, eq(jobs.id, tickets.jobId))
    .where(which)
    .orderBy(desc(tickets.seq))
    .limit(limit);
  const ids = rows.map(({ ticket }) => ticket.id);
  const latest = await s.db
    .selectDistinctOn([ticketMessages.ticketId])
    .from(ticketMessages)
    .where(inArray(ticketMessages.ticketId, ids))
    .orderBy(ticketMessages.ticketId, desc(ticketMessages.seq));
  return rows.map(
    ({ ticket: { id, category, status, unread, createdAt, lines, photoId, refundedKurus }, reference, job }) => {
      const last = latest.find(({ ticketId }) => ticketId === id);
      return {
        ...{ id, reference, category, status, unread, createdAt: createdAt.toISOString() },
        lines,
        hasPhoto: photoId !== null,
        refundedKurus,
        trip: job && tripOf(job),
        lastMessage: last ? preview(messageView(s, last)) : null,
      };
    },
  );
}

const messagesOf = lookUp(
  ticketMessages.ticketId,
  (db, hasKey) =>
    db
      .select({ message: ticketMessages, name: users.sealedName })
      .from(ticketMessages)
      .leftJoin(users, eq(users.id, ticketMessages.authorId))
      .where(hasKey)
      .orderBy(ticketMessages.seq),
  ({ message }) => message.ticketId,
);

/** The authors' names are for agents: the owner's view drops them. */
export async function threadOf(s: Platform, id: string): Promise<(TicketMessage & { firstName: string | null })[]> {
  const rows = await messagesOf(s, id.toLowerCase());
  return rows.map(({ message, name }) => ({ ...messageView(s, message), firstName: s.cipher.openOrNull(name) }));
}

export async function findTicket(s: Platform, which: SQL | undefined): Promise<Ticket | undefined> {
  const [summary] = await ticketSummaries(s, which, 1);
  return summary && { ...summary, messages: await threadOf(s, summary.id) };
}
