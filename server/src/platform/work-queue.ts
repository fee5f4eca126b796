import type { ProblemCode } from '@moto/contract/problems';
import pLimit from 'p-limit';
import { Problem } from './problem';

export interface QueueLimits {
  running: number;
  waiting: number;
}

export type WorkQueue = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs a few pieces of work at a time, in order of arrival. When the queue is full, more is refused at once. */
export function createWorkQueue({ running, waiting }: QueueLimits, refusal: ProblemCode = 'busy'): WorkQueue {
  const limit = pLimit(running);
  return (work) => (limit.pendingCount < waiting ? limit(work) : Promise.reject(new Problem(refusal)));
}
