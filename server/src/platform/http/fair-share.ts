import { createWorkQueue, type QueueLimits, type WorkQueue } from '../work-queue';

/** What one user may have under way on one process. Together it is under half of the database's connections. */
const shares = {
  ordinary: { running: 4, waiting: 500 },
  heavy: { running: 1, waiting: 50 },
  // An upload that stalled with its phone's signal must not block the next try.
  upload: { running: 2, waiting: 20 },
} satisfies Record<string, QueueLimits>;

export type RequestClass = keyof typeof shares;

/** Makes a user's many requests wait behind each other, so that they cannot take all the memory or connections. */
export class FairShare {
  private readonly active = new Map<string, { queue: WorkQueue; requests: number }>();

  async run<Result>(userId: string, kind: RequestClass, work: () => Promise<Result>): Promise<Result> {
    const key = `${kind} ${userId}`;
    const share = this.active.get(key) ?? { queue: createWorkQueue(shares[kind], 'too_many_requests'), requests: 0 };
    this.active.set(key, share);
    share.requests++;
    try {
      return await share.queue(work);
    } finally {
      if (--share.requests === 0) this.active.delete(key);
    }
  }
}
