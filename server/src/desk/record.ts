import type { AgentAction } from '@moto/contract/desk-record';
import { HOUR } from '@moto/contract/policy';
import { and, eq, gt } from 'drizzle-orm';
import { refreshDesks } from '../accounts/agents';
import type { Job } from '../jobs/tables';
import { after } from '../platform/clock';
import type { Caller } from '../platform/http/caller';
import type { Platform } from '../platform/platform';
import { requireCauseToLook } from '../support/disputes';
import { agentActions } from './tables';

/** An agent's request about one thing. */
export interface AgentRequest {
  caller: Caller;
  params: { id: string };
}

export async function record(
  s: Platform,
  agentId: string,
  action: AgentAction,
  subjectId: string | null,
): Promise<void> {
  await s.db.insert(agentActions).values({ agentId, action, subjectId, at: s.clock.now() });
}

/** Refuses a look that has no cause. The job's customer can read what this records. */
export async function recordLook(
  s: Platform,
  agentId: string,
  action: 'job.door' | 'job.door_photo' | 'job.chat',
  job: Job,
): Promise<void> {
  const cause = await requireCauseToLook(s, job);
  await s.db.insert(agentActions).values({ agentId, action, subjectId: job.id, cause, at: s.clock.now() });
}

/** For the calls feature, which cannot import the desk. */
export function recordCallBack(tx: Platform, agentId: string, ticketId: string): Promise<void> {
  return record(tx, agentId, 'case.call_back', ticketId);
}

/** Call it in the transaction that makes the change, so that neither stands without the other. */
export async function recordChange(
  tx: Platform,
  agentId: string,
  action: AgentAction,
  subjectId: string,
): Promise<void> {
  await record(tx, agentId, action, subjectId);
  await refreshDesks(tx);
}

/** An open screen fetches its subject again and again, so this is written at most once an hour. */
export async function recordOpening(
  s: Platform,
  agentId: string,
  action: AgentAction,
  subjectId: string,
): Promise<void> {
  const lately = and(
    eq(agentActions.subjectId, subjectId),
    eq(agentActions.agentId, agentId),
    eq(agentActions.action, action),
    gt(agentActions.at, after(s.clock.now(), -HOUR)),
  );
  if ((await s.db.$count(agentActions, lately)) === 0) await record(s, agentId, action, subjectId);
}
