import { party, type Actor, type Attention, type Party } from '@moto/contract/jobs';
import { eq } from 'drizzle-orm';
import { onlyRow } from '../platform/database/database';
import { announce } from './jobs';
import type { JobServices } from './services';
import { jobs, type Job } from './tables';

export interface Author {
  by: Actor;
  userId?: string;
}

export const bySystem: Author = { by: 'system' };

export type JobFields = Partial<Omit<Job, 'id' | 'seq' | 'kind' | 'code' | 'version' | 'timeline' | 'createdAt'>>;

export interface Change {
  action: string;
  author: Author;
  fields?: JobFields;
  /** Who hears of it: everyone, unless the action itself says something that is not for all. */
  tell?: readonly Party[] | undefined;
}

/** The one write to a job. The caller holds its lock. */
export async function changeJob(tx: JobServices, before: Job, change: Change): Promise<Job> {
  const { action, author, fields, tell = party.options } = change;
  const entry = { action, status: fields?.status ?? before.status, ...author, at: tx.clock.now().toISOString() };
  const job = onlyRow(
    await tx.db
      .update(jobs)
      .set({ ...fields, version: before.version + 1, timeline: [...before.timeline, entry] })
      .where(eq(jobs.id, before.id))
      .returning(),
  );
  for (const listener of tx.jobListeners) await listener(tx, job, before);
  // A driver whom the job has just left still hears of that.
  announce(tx, { ...job, driverId: job.driverId ?? before.driverId }, action, tell);
  return job;
}

/** Puts a job in front of the agents, or with null takes it off their list. The caller holds its lock. */
export function flagJob(tx: JobServices, job: Job, attention: Attention | null, author = bySystem): Promise<Job> {
  const action = attention ? `attention:${attention}` : 'attention:cleared';
  return changeJob(tx, job, { action, author, fields: { attention }, tell: [] });
}

/** Most trouble ends when the job moves on. Too many hand-backs is about a driver, so it stays until an agent has seen it. */
export function lastingAttention({ attention }: Job): Attention | null {
  return attention === 'hand_backs' ? attention : null;
}
