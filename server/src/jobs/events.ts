import type { JobAction } from '@moto/contract/job-events';
import type { Party } from '@moto/contract/jobs';
import { rowsBy } from '../platform/database/look-up';
import { pick, prepared, type Slots } from '../platform/database/prepared';
import type { Platform } from '../platform/platform';
import { jobEvents, type Job, type JobEvent, type JobStatus } from './tables';

export interface JobWithEvents {
  job: Job;
  events: JobEvent[];
}

/** A job's stored events, oldest first. */
export const eventsOfJob = rowsBy(jobEvents, 'jobId', jobEvents.seq);

export const insertEvent = prepared((db, $: Slots<Omit<JobEvent, 'seq'>>) =>
  db.insert(jobEvents).values(pick($, 'jobId', 'action', 'status', 'by', 'userId', 'audience', 'at')),
);

export async function hasTakenStep(s: Platform, job: Job, userId: string, action: JobAction): Promise<boolean> {
  return (await eventsOfJob(s, job.id)).some((event) => event.action === action && event.userId === userId);
}

/** The request has no stored event, since the job's own row records it. */
export function timelineOf({ job, events }: JobWithEvents): Pick<JobEvent, 'action' | 'status' | 'by' | 'at'>[] {
  const status = job.kind === 'ride' ? 'searching' : job.deliverAt ? 'scheduled' : 'placed';
  return [{ action: 'request', status, by: 'customer', at: job.createdAt }, ...events];
}

/** The latest time that each status was entered, as far as that side has heard. */
export function stepTimes<Status extends JobStatus>(
  { job, events }: JobWithEvents,
  side: Party,
): { status: Status; at: string }[] {
  const heard = timelineOf({ job, events: events.filter(({ audience }) => audience.includes(side)) });
  const entered = heard.filter((event, index) => event.status !== heard[index - 1]?.status);
  const latest = new Map(entered.map(({ status, at }) => [status as Status, at.toISOString()]));
  return [...latest].map(([status, at]) => ({ status, at }));
}
