import type { CentreCaller } from '@moto/contract/calls';
import { and, desc, eq, gt, ne, sql, type SQL } from 'drizzle-orm';
import { userById } from '../accounts/accounts';
import { isUnderWay, onPersonalSide, personalSideOf } from '../jobs/jobs';
import { jobs, type Job } from '../jobs/tables';
import { after } from '../platform/clock';
import { publish } from '../platform/events';
import { transact, type Platform } from '../platform/platform';
import { callRules } from './rules';
import { callRecords } from './tables';

export type QueuedCall = typeof callRecords.$inferSelect;

function inQueue(s: Platform): SQL | undefined {
  const since = after(s.clock.now(), -callRules.centreCallMs);
  return and(sql`stage is not null and outcome is null`, gt(callRecords.stageAt, since));
}

function talkingTo(s: Platform, agentId: string): SQL | undefined {
  return and(inQueue(s), eq(callRecords.stage, 'talking'), eq(callRecords.calleeId, agentId));
}

/** The calls that hold a place in the queue, or an agent. */
export async function queuedCalls(s: Platform): Promise<QueuedCall[]> {
  const calls = await s.db.select().from(callRecords).where(inQueue(s));
  return calls.filter(
    ({ stage, stageAt }) => stage && stageAt && after(stageAt, callRules.stageLastsMs[stage]) > s.clock.now(),
  );
}

/** The latest running order or ride in which a user is the customer or the driver. */
export async function runningJobOf(s: Platform, userId: string): Promise<Job | undefined> {
  const running = and(onPersonalSide(userId), isUnderWay);
  const [job] = await s.db.select().from(jobs).where(running).orderBy(desc(jobs.seq)).limit(1);
  return job;
}

/** The bridge's report that the agent who was rung has pressed 1. */
export function recordAnswer(s: Platform, callId: string): Promise<void> {
  return transact(s, async (tx) => {
    const [call] = await tx.db
      .update(callRecords)
      .set({ stage: 'talking', stageAt: tx.clock.now() })
      .where(and(eq(callRecords.id, callId), inQueue(tx), eq(callRecords.stage, 'ringing')))
      .returning();
    if (!call?.calleeId) return;
    // The agent's earlier call is over, even if the report of its end was lost.
    const earlier = and(talkingTo(tx, call.calleeId), ne(callRecords.id, callId));
    await tx.db.update(callRecords).set({ stage: null }).where(earlier);
    publish(tx, call.calleeId, 'call.caller', {});
  });
}

/** Whom an agent is talking to. An agent whose phone only rang learns nothing. */
export async function callerOf(s: Platform, agentId: string): Promise<CentreCaller | undefined> {
  const [call] = await s.db.select().from(callRecords).where(talkingTo(s, agentId));
  if (!call) return undefined;
  if (!call.callerId) return { firstName: null, job: null };
  const { sealedName } = await userById(s, call.callerId);
  const job = await runningJobOf(s, call.callerId);
  const side = job && !personalSideOf(job, agentId) && personalSideOf(job, call.callerId);
  return {
    firstName: s.cipher.openOrNull(sealedName),
    job: job && side ? { id: job.id, kind: job.kind, code: job.code, side } : null,
  };
}
