import { and, eq, ne, not, notExists, type SQL } from 'drizzle-orm';
import { hasOpenAlert } from '../jobs/alerts';
import { jobs } from '../jobs/tables';
import type { Platform } from '../platform/platform';
import { tickets } from './tables';

/** A job that no agent has, and that no open case is about. Until then, what was recorded during it is evidence. */
export function isUndisputed({ db }: Platform): SQL | undefined {
  const openCase = db
    .select()
    .from(tickets)
    .where(and(eq(tickets.jobId, jobs.id), ne(tickets.status, 'closed')));
  return and(not(hasOpenAlert), notExists(openCase));
}
