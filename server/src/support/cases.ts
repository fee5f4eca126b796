import type { CaseCause } from '@moto/contract/support';
import { and, eq, ne } from 'drizzle-orm';
import { refreshDesks } from '../accounts/agents';
import type { Job } from '../jobs/tables';
import { onlyRow } from '../platform/database/database';
import type { Platform } from '../platform/platform';
import { tickets, type TicketRow } from './tables';
import { changeTicket } from './tickets';

/** Opens a ticket about a job, in its customer's name unless another is given, and returns its id. */
export async function openCase(s: Platform, job: Job, category: CaseCause, userId = job.customerId): Promise<string> {
  const ticket = { userId, jobId: job.id, category, createdAt: s.clock.now() };
  const { id } = onlyRow(await s.db.insert(tickets).values(ticket).returning());
  await refreshDesks(s);
  return id;
}

/** For a cause that keeps recurring, and that an agent needs to hear of only once. */
export async function openCaseOnce(s: Platform, job: Job, cause: CaseCause): Promise<void> {
  const earlier = await s.db.$count(tickets, and(eq(tickets.jobId, job.id), eq(tickets.category, cause)));
  if (earlier === 0) await openCase(s, job, cause);
}

function unclosedTicketsOf(s: Platform, job: Job): Promise<TicketRow[]> {
  return s.db
    .select()
    .from(tickets)
    .where(and(eq(tickets.jobId, job.id), ne(tickets.status, 'closed')));
}

/** Closes the job's cases whose cause has gone. */
export async function closeCases(tx: Platform, job: Job, cause: CaseCause): Promise<void> {
  for (const { id, category } of await unclosedTicketsOf(tx, job)) {
    if (category === cause) await changeTicket(tx, id, { status: 'closed' });
  }
}

/**
 * Shows a refund on the customer's open tickets about the job. It answers a report of missing or wrong lines. Any
 * other ticket, such as one about safety, still waits for an agent's words.
 */
export async function answerWithRefund(tx: Platform, job: Job, amountKurus: number): Promise<void> {
  for (const { id, userId, lines, refundedKurus } of await unclosedTicketsOf(tx, job)) {
    if (!userId || userId !== job.customerId) continue;
    const answered = lines.length > 0 && ({ status: 'answered', unread: true } as const);
    await changeTicket(tx, id, { refundedKurus: refundedKurus + amountKurus, ...answered });
  }
}
