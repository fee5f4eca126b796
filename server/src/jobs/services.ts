import type { Platform } from '../platform/platform';
import type { Job } from './tables';

/** Runs inside the transaction that changed the job, so what it writes stands or falls with the change. */
export type JobListener = (tx: Platform, job: Job, before: Job) => Promise<void>;

export interface JobServices extends Platform {
  jobListeners: readonly JobListener[];
}
