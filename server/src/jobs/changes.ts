import { audienceOf, type JobAction } from '@moto/contract/job-events';
import type { Actor } from '@moto/contract/jobs';
import { eq } from 'drizzle-orm';
import { onlyRow } from '../platform/database/database';
import { closeResolvedAlerts } from './alerts';
import { insertEvent } from './events';
import { announce } from './jobs';
import type { JobServices } from './services';
import { jobs, type Job } from './tables';

export interface Author {
  by: Actor;
  userId?: string;
}

export const bySystem: Author = { by: 'system' };

export type JobFields = Partial<Omit<Job, 'id' | 'seq' | 'kind' | 'code' | 'version' | 'versions' | 'createdAt'>>;

export interface Change {
  action: JobAction;
  author: Author;
  fields?: JobFields;
  /** When it happened, if that was before we heard of it. */
  at?: Date | undefined;
}

/** The one write to a job. The caller holds its lock. */
export async function changeJob(tx: JobServices, before: Job, change: Change): Promise<Job> {
  const { action, author, fields, at = tx.clock.now() } = change;
  const audience = [...audienceOf[action]];
  const versions = { ...before.versions };
  for (const side of audience) versions[side]++;
  const job = onlyRow(
    await tx.db
      .update(jobs)
      .set({ ...fields, version: before.version + 1, versions })
      .where(eq(jobs.id, before.id))
      .returning(),
  );
  const { by, userId = null } = author;
  await insertEvent(tx, { jobId: job.id, action, status: job.status, by, userId, audience, at });
  await closeResolvedAlerts(tx, job);
  for (const listener of tx.jobListeners) await listener(tx, job, before);
  // A driver whom the job has just left still hears of that.
  announce(tx, { ...job, driverId: job.driverId ?? before.driverId }, action);
  return job;
}
