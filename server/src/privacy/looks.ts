import type { AgentAction } from '@moto/contract/desk-record';
import type { Look } from '@moto/contract/privacy';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { agentActions } from '../desk/tables';
import { jobs } from '../jobs/tables';
import type { Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';

const lookedAt: Partial<Record<AgentAction, Look['what']>> = {
  'job.door': 'door',
  'job.door_photo': 'door_photo',
  'job.chat': 'chat',
};

/** It covers only the jobs that the user booked, since a look at one that they drove would reveal a case. */
export async function looksAt(s: Platform, customerId: string): Promise<Look[]> {
  const { action, cause, at } = agentActions;
  const rows = await s.db
    .select({ action, cause, at, job: { kind: jobs.kind, code: jobs.code } })
    .from(jobs)
    .innerJoin(agentActions, eq(agentActions.subjectId, jobs.id))
    .where(and(eq(jobs.customerId, customerId), inArray(action, Object.keys(lookedAt) as AgentAction[])))
    .orderBy(desc(agentActions.id));
  return rows.map((row, index) => ({
    id: String(rows.length - index),
    at: row.at.toISOString(),
    what: orNotFound(lookedAt[row.action]),
    why: row.cause ?? 'unrecorded',
    job: row.job,
  }));
}
