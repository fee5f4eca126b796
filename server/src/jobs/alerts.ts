import type { AlertReason } from '@moto/contract/jobs';
import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { agentIds } from '../accounts/agents';
import { rowsBy } from '../platform/database/look-up';
import { publish } from '../platform/events';
import type { Platform } from '../platform/platform';
import { insertEvent } from './events';
import { personalSideOf } from './jobs';
import { alerts, jobs, type Alert, type Job } from './tables';

// An alert puts a job in front of the agents. It changes nothing on the job, and no rule or user's view may depend on
// it. Whoever opens, closes or marks one holds the job's lock.

type Cause = (job: Job, alert: Alert) => boolean;

/**
 * Whether each alert's cause still holds, which is asked after every change to its job. An alert that is `untilSeen`
 * reports something that is over, so it ends when an agent has seen it.
 */
const causes: Record<AlertReason, Cause | 'untilSeen'> = {
  no_courier: (job) => !job.endedAt && !job.driverId,
  driver_silent: (job, alert) => !job.endedAt && job.driverId === alert.driverId,
  driver_suspended: (job, alert) => !job.endedAt && (!job.driverId || job.driverId === alert.driverId),
  customer_unreachable: (job) => !job.endedAt,
  // A finished cash job stays overdue until its cash is confirmed, when dispatch closes the alert.
  overdue: (job, alert) => job.driverId === alert.driverId && (!job.endedAt || (job.completed && job.paysCash)),
  cancelled_no_courier: 'untilSeen',
  hand_backs: 'untilSeen',
  finished_far_away: 'untilSeen',
  fare_review: 'untilSeen',
  late_step: 'untilSeen',
  cash_differs: 'untilSeen',
};

const alertsOfJob = rowsBy(alerts, 'jobId', alerts.id);

/** Oldest first. */
export async function openAlertsOf(s: Platform, job: Job): Promise<Alert[]> {
  return (await alertsOfJob(s, job.id)).filter((alert) => !alert.endedAt);
}

function hasAlert(which: SQL | undefined): SQL {
  return inArray(
    jobs.id,
    new QueryBuilder({ casing: 'snake_case' }).select({ id: alerts.jobId }).from(alerts).where(which),
  );
}

/** Conditions on a row of `jobs`. */
export const hasOpenAlert = hasAlert(isNull(alerts.endedAt));
export const hasUnseenAlert = hasAlert(and(isNull(alerts.endedAt), isNull(alerts.seenAt)));

/** No agent hears of a job that they are part of. */
async function agentsFor(tx: Platform, job: Job): Promise<string[]> {
  return (await agentIds(tx)).filter((agentId) => !personalSideOf(job, agentId));
}

async function addToTimeline(
  tx: Platform,
  job: Job,
  what: AlertReason | 'cleared',
  agentId: string | null,
): Promise<void> {
  const author = { by: agentId ? 'agent' : 'system', userId: agentId } as const;
  const action = `attention:${what}` as const;
  await insertEvent(tx, { jobId: job.id, action, status: job.status, ...author, audience: [], at: tx.clock.now() });
}

interface People {
  /** Whom the alert is about, if not the job's driver. */
  driverId?: string | null;
  /** The agent whose action caused it. */
  agentId?: string | null;
}

/** It does nothing while the same alert is open already. */
export async function openAlert(
  tx: Platform,
  job: Job,
  reason: AlertReason,
  { driverId = job.driverId, agentId = null }: People = {},
): Promise<void> {
  if ((await openAlertsOf(tx, job)).some((alert) => alert.reason === reason && alert.driverId === driverId)) return;
  await tx.db.insert(alerts).values({ jobId: job.id, reason, driverId, openedAt: tx.clock.now() });
  await addToTimeline(tx, job, reason, agentId);
  const alert = { id: job.id, code: job.code, attention: reason };
  for (const agentId of await agentsFor(tx, job)) publish(tx, agentId, 'desk.alert', alert);
}

async function updateAlerts(
  tx: Platform,
  which: Alert[],
  fields: Partial<Pick<Alert, 'seenAt' | 'endedAt'>>,
): Promise<void> {
  const ids = which.map(({ id }) => id);
  if (ids.length > 0) await tx.db.update(alerts).set(fields).where(inArray(alerts.id, ids));
}

async function refreshAgents(tx: Platform, job: Job): Promise<void> {
  for (const agentId of await agentsFor(tx, job)) publish(tx, agentId, 'desk.changed', {});
}

/** For a cause whose end the job's row does not show. */
export async function closeAlert(tx: Platform, job: Job, reason: AlertReason): Promise<void> {
  const open = and(eq(alerts.jobId, job.id), eq(alerts.reason, reason), isNull(alerts.endedAt));
  const closed = await tx.db.update(alerts).set({ endedAt: tx.clock.now() }).where(open).returning();
  if (closed.length > 0) await refreshAgents(tx, job);
}

/** Runs after every change to a job. Agents follow the job for as long as it has an open alert. */
export async function closeResolvedAlerts(tx: Platform, job: Job): Promise<void> {
  const open = await openAlertsOf(tx, job);
  if (open.length === 0) return;
  const resolved = open.filter((alert) => {
    const holds = causes[alert.reason];
    return holds !== 'untilSeen' && !holds(job, alert);
  });
  await updateAlerts(tx, resolved, { endedAt: tx.clock.now() });
  await refreshAgents(tx, job);
}

/** With `ids`, an alert that opened after the agent last looked stays unseen. */
export async function markAlertsSeen(tx: Platform, job: Job, agentId: string, ids?: number[]): Promise<void> {
  const seen = (await openAlertsOf(tx, job)).filter((alert) => !alert.seenAt && (!ids || ids.includes(alert.id)));
  if (seen.length === 0) return;
  await addToTimeline(tx, job, 'cleared', agentId);
  const over = seen.filter(({ reason }) => causes[reason] === 'untilSeen');
  await updateAlerts(tx, seen, { seenAt: tx.clock.now() });
  await updateAlerts(tx, over, { endedAt: tx.clock.now() });
}
