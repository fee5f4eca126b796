import type { CaseFilter, CaseSummary, DeskCase } from '@moto/contract/desk';
import { and, count, eq, inArray, ne, or, sql, type SQL } from 'drizzle-orm';
import { users, type User } from '../accounts/tables';
import { ratings } from '../feedback/tables';
import { sidesOf } from '../jobs/jobs';
import { jobs, type Job } from '../jobs/tables';
import { onlyRow } from '../platform/database/database';
import type { Platform } from '../platform/platform';
import { found } from '../platform/problem';
import { tickets } from '../support/tables';
import { threadOf, ticketReference, ticketSummaries } from '../support/views';
import { caseOfOthers, partiesOf, requireOutsider } from './impartiality';

const unclosed = ne(tickets.status, 'closed');

const filters: Record<CaseFilter, SQL | undefined> = {
  all: unclosed,
  ratings: and(unclosed, eq(tickets.category, 'low_rating')),
  tickets: and(unclosed, ne(tickets.category, 'low_rating')),
  closed: eq(tickets.status, 'closed'),
};

/** A ticket's reference or its job's code, as someone reads it out. Nothing typed matches everything. */
export function hasCode(typed: string): SQL | undefined {
  const code = typed.toUpperCase().replace(/[\s#]/g, '');
  return code ? or(sql`strpos(${ticketReference}, ${code}) > 0`, sql`starts_with(${jobs.code}, ${code})`) : undefined;
}

/** A search under `all` also finds closed cases, since a caller does not know that theirs is one. */
export function casesFor(agentId: string, filter: CaseFilter, typed = ''): SQL | undefined {
  return and(typed && filter === 'all' ? undefined : filters[filter], caseOfOthers(agentId), hasCode(typed));
}

export async function countCases(s: Platform, which: SQL | undefined): Promise<number> {
  const rows = await s.db.select({ n: count() }).from(tickets).leftJoin(jobs, eq(jobs.id, tickets.jobId)).where(which);
  return onlyRow(rows).n;
}

export async function caseSummaries(s: Platform, which: SQL | undefined, limit: number): Promise<CaseSummary[]> {
  const summaries = await ticketSummaries(s, which, limit);
  const jobIds = summaries.flatMap(({ trip }) => trip?.id ?? []);
  const given = await s.db.select().from(ratings).where(inArray(ratings.jobId, jobIds));
  return summaries.map((summary) => {
    const rating = given.find(({ ticketId }) => ticketId === summary.id);
    return { ...summary, rating: rating ? { ...rating, comment: s.cipher.open(rating.comment) } : null };
  });
}

/** The people of a case that this agent may handle. */
export async function admitToCase(
  s: Platform,
  agentId: string,
  id: string,
): Promise<{ owner: User | null; job: Job | null }> {
  const [row] = await s.db
    .select({ id: tickets.id, owner: users, job: jobs })
    .from(tickets)
    .leftJoin(users, eq(users.id, tickets.userId))
    .leftJoin(jobs, eq(jobs.id, tickets.jobId))
    .where(eq(tickets.id, id));
  const { owner, job } = found(row);
  requireOutsider(agentId, owner?.id, ...partiesOf(job));
  return { owner, job };
}

export async function caseView(s: Platform, agentId: string, id: string): Promise<DeskCase> {
  const { owner, job } = await admitToCase(s, agentId, id);
  return {
    ...onlyRow(await caseSummaries(s, eq(tickets.id, id), 1)),
    owner: owner && { ...owner, side: (job && sidesOf(job, owner.id)[0]) ?? null },
    messages: await threadOf(s, id),
  };
}
