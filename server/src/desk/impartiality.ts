import { and, sql, type SQL } from 'drizzle-orm';
import { findJob, onAnySide } from '../jobs/jobs';
import type { Job } from '../jobs/tables';
import type { Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { tickets } from '../support/tables';

// No agent handles an application, job or case that they are part of: their queues leave it out, and asking is refused.

export function requireOutsider(agentId: string, ...involved: (string | null | undefined)[]): void {
  if (involved.includes(agentId)) throw new Problem('own_case');
}

export function partiesOf(job: Job | null): (string | null)[] {
  return job ? [job.customerId, job.driverId] : [];
}

/** A job that this agent may handle. */
export async function admitToJob(s: Platform, agentId: string, id: string): Promise<Job> {
  const job = orNotFound(await findJob(s, id));
  requireOutsider(agentId, ...partiesOf(job));
  return job;
}

/** Also true of the empty side of an outer join. */
export function jobOfOthers(agentId: string): SQL {
  return sql`${onAnySide(agentId)} is not true`;
}

export function caseOfOthers(agentId: string): SQL | undefined {
  return and(sql`${tickets.userId} is distinct from ${agentId}`, jobOfOthers(agentId));
}
