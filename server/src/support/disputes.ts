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

/** An agent may look into a job only while it runs, or has an open case or alert. */
export async function requireCauseToLook(s: Platform, job: Job): Promise<void> {
  if (job.endedAt && (await s.db.$count(jobs, and(eq(jobs.id, job.id), isUndisputed(s)))) > 0)
    throw new Problem('no_cause_to_look');
}
