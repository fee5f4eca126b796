import type { List } from '@moto/contract/common';
import type { CaseFilter, CaseSummary, DeskCase } from '@moto/contract/desk';
import { and, count, eq, inArray, ne, or, sql, type SQL } from 'drizzle-orm';
import { users, type User } from '../accounts/tables';
import { ratings } from '../feedback/tables';
import { readCode } from '../jobs/codes';
import { sideOf } from '../jobs/jobs';
import { jobs, type Job } from '../jobs/tables';
import { isoOrNull } from '../platform/clock';
import { onlyRow } from '../platform/database/database';
import type { Page } from '../platform/paging';
import type { Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { ticketMessages, tickets, type TicketRow } from '../support/tables';
import { threadOf, ticketReference, ticketSummaries } from '../support/views';
import { canAttach } from './attaching';
import { caseOfOthers, partiesOf, requireOutsider } from './impartiality';
import { queueOrder, queuePage } from './queue';
import { standingOf } from './standing';
import { agentActions } from './tables';

const unclosed = ne(tickets.status, 'closed');

const filters: Record<CaseFilter, SQL | undefined> = {
  all: unclosed,
  ratings: and(unclosed, eq(tickets.category, 'low_rating')),
  tickets: and(unclosed, ne(tickets.category, 'low_rating')),
  closed: eq(tickets.status, 'closed'),
};

/** A reminder does not send its writer to the back of the queue, and a case that is reopened starts a new wait. */
const waitingSince = sql<Date | null>`case when ${tickets.status} = 'open' then coalesce((
  select min(said.at)
  from ${ticketMessages} said, (
    select max(at) as at from ${agentActions} where subject_id = ${tickets.id} and action in ('case.reply', 'case.close')
  ) handled
  where said.ticket_id = ${tickets.id} and said.sender = 'user' and said.at >= handled.at
), ${tickets.createdAt}) end`;

/** A ticket's reference or its job's code, as someone reads it out. Nothing typed matches everything. */
export function hasCode(typed: string): SQL | undefined {
  const code = readCode(typed);
  return code ? or(sql`strpos(${ticketReference}, ${code}) > 0`, sql`starts_with(${jobs.code}, ${code})`) : undefined;
}

/** A search under `all` also finds closed cases, since a caller does not know that theirs is one. */
export function casesFor(agentId: string, filter: CaseFilter, typed = ''): SQL | undefined {
  return and(
    typed && filter === 'all' ? undefined : filters[filter],
    eq(tickets.draft, false),
    caseOfOthers(agentId),
    hasCode(typed),
  );
}

export async function countCases(s: Platform, which: SQL | undefined): Promise<number> {
  const rows = await s.db.select({ n: count() }).from(tickets).leftJoin(jobs, eq(jobs.id, tickets.jobId)).where(which);
  return onlyRow(rows).n;
}

async function caseSummaries(s: Platform, ids: string[]): Promise<CaseSummary[]> {
  const summaries = await ticketSummaries(s, inArray(tickets.id, ids), ids.length);
  const rows = await s.db
    .select({ id: tickets.id, since: waitingSince.mapWith(tickets.createdAt), rating: ratings })
    .from(tickets)
    .leftJoin(ratings, and(eq(ratings.jobId, tickets.jobId), eq(ratings.ticketId, tickets.id)))
    .where(inArray(tickets.id, ids));
  return summaries.map((summary) => {
    const { since, rating } = orNotFound(rows.find(({ id }) => id === summary.id));
    return {
      ...summary,
      waitingSince: isoOrNull(since),
      rating: rating && { ...rating, comment: s.cipher.open(rating.comment) },
    };
  });
}

export async function caseQueue(s: Platform, which: SQL | undefined, page: Page): Promise<List<CaseSummary>> {
  const { fields, afterCursor, order } = queueOrder(tickets, waitingSince, page);
  const places = await s.db
    .select(fields)
    .from(tickets)
    .leftJoin(jobs, eq(jobs.id, tickets.jobId))
    .where(and(which, afterCursor))
    .orderBy(order)
    .limit(page.limit + 1);
  return queuePage(
    places,
    await caseSummaries(
      s,
      places.map(({ id }) => id),
    ),
    page,
  );
}

/** A case that this agent may handle, with its owner and its job. */
export async function admitToCase(
  s: Platform,
  agentId: string,
  id: string,
): Promise<{ ticket: TicketRow; owner: User | null; job: Job | null }> {
  const [row] = await s.db
    .select({ ticket: tickets, owner: users, job: jobs })
    .from(tickets)
    .leftJoin(users, eq(users.id, tickets.userId))
    .leftJoin(jobs, eq(jobs.id, tickets.jobId))
    .where(eq(tickets.id, id));
  const { ticket, owner, job } = orNotFound(row);
  requireOutsider(agentId, owner?.id, ...partiesOf(job));
  return { ticket, owner, job };
}

export async function caseView(s: Platform, agentId: string, id: string): Promise<DeskCase> {
  const { ticket, owner, job } = await admitToCase(s, agentId, id);
  return {
    ...onlyRow(await caseSummaries(s, [id])),
    owner: owner && {
      ...owner,
      firstName: s.cipher.openOrNull(owner.sealedName),
      ...(await standingOf(s, owner)),
      side: (job && (await sideOf(s, job, owner.id))) ?? null,
    },
    draft: ticket.draft,
    canAttach: await canAttach(s, ticket),
    messages: await threadOf(s, id),
  };
}
