import { and, eq, ne, not, notExists, type SQL } from 'drizzle-orm';
import { hasOpenAlert } from '../jobs/alerts';
import { jobs, type Job } from '../jobs/tables';
import type { Platform } from '../platform/platform';
import { Problem } from '../platform/problem';
import { tickets } from './tables';

/** A job that no agent has, and that no open case is about. Until then, what was recorded during it is evidence. */
export function isUndisputed({ db }: Platform): SQL | undefined {
  const openCase = db
    .select()
    .from(tickets)
    .where(and(eq(tickets.jobId, jobs.id), ne(tickets.status, 'closed')));
  return and(not(hasOpenAlert), notExists(openCase));
}

/** An agent may look into a job only while it runs, or has an open case or alert. Returns which of them holds. */
export async function requireCauseToLook(s: Platform, job: Job): Promise<'running' | 'own_case' | 'trouble'> {
  if (!job.endedAt) return 'running';
  const cases = await s.db
    .select({ userId: tickets.userId })
    .from(tickets)
    // A case that an agent opened is no cause, or any agent could make their own.
    .where(and(eq(tickets.jobId, job.id), ne(tickets.status, 'closed'), ne(tickets.category, 'call_centre')));
  if (cases.some(({ userId }) => userId === job.customerId)) return 'own_case';
  if (cases.length > 0 || (await s.db.$count(jobs, and(eq(jobs.id, job.id), hasOpenAlert))) > 0) return 'trouble';
  throw new Problem('no_cause_to_look');
}
