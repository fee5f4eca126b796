import type { ParsedRequestOf } from '@moto/contract/routes';
import type { Trip } from '@moto/contract/support';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import { onAnySide } from '../jobs/jobs';
import { jobs } from '../jobs/tables';
import type { Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { tickets, type TicketRow } from '../support/tables';
import { tripOf } from '../support/views';
import { jobOfOthers } from './impartiality';
import { agentActions } from './tables';

const TRIPS_OFFERED = 10;

/** A job that the ticket came with is fixed. One that an agent attached can be corrected. */
export async function canAttach(s: Platform, { id, userId, jobId }: TicketRow): Promise<boolean> {
  if (!userId) return false;
  const attachedByAgent = and(eq(agentActions.subjectId, id), eq(agentActions.action, 'case.attach'));
  return !jobId || (await s.db.$count(agentActions, attachedByAgent)) > 0;
}

/** The ticket shows its job to its owner, so only their own jobs will do. Newest first. */
export async function attachableTrips(
  s: Platform,
  agentId: string,
  { userId }: TicketRow,
  which: SQL | undefined,
): Promise<Trip[]> {
  if (!userId) return [];
  const rows = await s.db
    .select()
    .from(jobs)
    .where(and(onAnySide(userId), jobOfOthers(agentId), which))
    .orderBy(desc(jobs.seq))
    .limit(TRIPS_OFFERED);
  return rows.map(tripOf);
}

export async function attachJob(
  tx: Platform,
  agentId: string,
  ticket: TicketRow,
  { jobId, lostItem }: ParsedRequestOf<'POST /desk/cases/:id/attach'>['body'],
): Promise<void> {
  if (!(await canAttach(tx, ticket))) throw new Problem('case_has_job');
  const [trip] = await attachableTrips(tx, agentId, ticket, eq(jobs.id, jobId));
  // A safety report never becomes lost property, which would open a way to its driver.
  const category = lostItem && ticket.category !== 'safety' ? 'lost_item' : ticket.category;
  await tx.db
    .update(tickets)
    .set({ jobId: orNotFound(trip).id, category })
    .where(eq(tickets.id, ticket.id));
}
