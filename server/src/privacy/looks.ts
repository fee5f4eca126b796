import type { Look } from '@moto/contract/privacy';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { agentActions } from '../desk/tables';
import { jobs } from '../jobs/tables';
import type { Platform } from '../platform/platform';

/** It covers only the jobs that the user booked, since a look at one that they drove would reveal a case. */
export async function looksAt(s: Platform, customerId: string): Promise<Look[]> {
  const { action, cause, at } = agentActions;
  const rows = await s.db
    .select({ action, cause, at, job: { kind: jobs.kind, code: jobs.code } })
    .from(jobs)
    .innerJoin(agentActions, eq(agentActions.subjectId, jobs.id))
    .where(and(eq(jobs.customerId, customerId), inArray(action, ['job.door', 'job.chat'])))
    .orderBy(desc(agentActions.id));
  return rows.map((row, index) => ({
    id: String(rows.length - index),
    at: row.at.toISOString(),
    what: row.action === 'job.door' ? 'door' : 'chat',
    why: row.cause ?? 'unrecorded',
    job: row.job,
  }));
}
