import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '@moto/contract/policy';
import { and, eq, lte, sql } from 'drizzle-orm';
import { after } from './clock';
import { pick, prepared, type Slots } from './database/prepared';
import { afterCommit, type Platform } from './platform';
import { dueWork } from './tables';

const POLL_MS = 200;
const AT_ONCE = 32;
/** After this long, work whose process died is taken up by another. */
const LEASE_MS = 30 * SECOND;
const LONGEST_BACKOFF_MS = 10 * MINUTE;
const WAKE = 'due-work';

type Work = typeof dueWork.$inferSelect;

export type Task = `${string}.${string}`;

/** It may run twice or late, so it must check the state it finds. If it throws, it is tried again with backoff. */
export type TaskHandler = (subject: string, attempt: number) => Promise<unknown>;

const upsert = prepared((db, $: Slots<Pick<Work, 'task' | 'subject' | 'runAt'>>) =>
  db
    .insert(dueWork)
    .values(pick($, 'task', 'subject', 'runAt'))
    .onConflictDoUpdate({
      target: [dueWork.task, dueWork.subject],
      set: { runAt: sql`excluded.run_at`, attempts: 0, lease: null },
    }),
);

/** Asks for `task` to run on `subject` (usually a job's id), in place of any earlier request for the same pair. */
export async function schedule(s: Platform, task: Task, subject: string, runAt = s.clock.now()): Promise<void> {
  await upsert(s, { task, subject, runAt });
  if (runAt <= s.clock.now()) afterCommit(s, () => s.bus.publish(WAKE, ''));
}

export class DueWorker {
  private readonly handlers = new Map<string, TaskHandler>();
  private readonly intervals = new Map<Task, number>();
  private readonly running = new Set<Promise<void>>();
  private stopPolling?: () => Promise<void>;

  constructor(private readonly s: Platform) {}

  on(task: Task, handler: TaskHandler): void {
    this.handlers.set(task, handler);
  }

  /** Runs on one process at a time, `intervalMs` after its last run. */
  every(task: Task, intervalMs: number, sweep: () => Promise<unknown>): void {
    this.intervals.set(task, intervalMs);
    this.on(task, async () => {
      await sweep();
      await schedule(this.s, task, '', after(this.s.clock.now(), intervalMs));
    });
  }

  async scheduleSweeps(): Promise<void> {
    const rows = [...this.intervals.keys()].map((task) => ({ task, subject: '', runAt: this.s.clock.now() }));
    await this.s.db.insert(dueWork).values(rows).onConflictDoNothing();
  }

  /** Runs everything that is due, and whatever that makes due. */
  async drain(): Promise<void> {
    while ((await this.takeDue()) > 0 || this.running.size > 0) await Promise.all(this.running);
  }

  start(): void {
    let wanted = false;
    let polling: Promise<void> | undefined;
    const takeAll = async (): Promise<void> => {
      while (wanted) {
        if (this.running.size >= AT_ONCE) await Promise.race(this.running);
        const room = AT_ONCE - this.running.size;
        wanted = false;
        if ((await this.takeDue()) === room) wanted = true;
      }
    };
    const poll = (): void => {
      wanted = true;
      polling ??= takeAll()
        .catch((err: unknown) => this.s.log.error({ err }, 'due work could not be read'))
        .finally(() => (polling = undefined));
    };
    const timer = setInterval(poll, POLL_MS);
    const unsubscribe = this.s.bus.subscribe(WAKE, poll);
    this.stopPolling = async () => {
      clearInterval(timer);
      unsubscribe();
      await polling;
    };
  }

  async stop(): Promise<void> {
    await this.stopPolling?.();
    await Promise.all(this.running);
  }

  private async takeDue(): Promise<number> {
    const { db, clock } = this.s;
    const due = db.$with('due').as(
      db
        .select({ task: dueWork.task, subject: dueWork.subject })
        .from(dueWork)
        .where(lte(dueWork.runAt, clock.now()))
        .orderBy(dueWork.runAt)
        .limit(AT_ONCE - this.running.size)
        .for('update', { skipLocked: true }),
    );
    const taken = await db
      .with(due)
      .update(dueWork)
      .set({ lease: randomUUID(), runAt: after(clock.now(), LEASE_MS), attempts: sql`${dueWork.attempts} + 1` })
      .where(sql`(${dueWork.task}, ${dueWork.subject}) in (select * from ${due})`)
      .returning();
    for (const work of taken) {
      const run = this.run(work)
        .catch((err: unknown) => this.s.log.error({ err, task: work.task }, 'due work could not be recorded'))
        .finally(() => this.running.delete(run));
      this.running.add(run);
    }
    return taken.length;
  }

  private async run({ task, subject, attempts, lease }: Work): Promise<void> {
    const { db, clock, log } = this.s;
    // Scheduling it again meanwhile clears the lease, and that newer request must stand.
    const stillMine = and(eq(dueWork.task, task), eq(dueWork.subject, subject), sql`${dueWork.lease} = ${lease}`);
    try {
      const handler = this.handlers.get(task);
      if (!handler) throw new Error('No handler');
      await handler(subject, attempts);
    } catch (err) {
      log.error({ err, task, attempts }, 'due work failed');
      const runAt = after(clock.now(), Math.min(SECOND * 2 ** attempts, LONGEST_BACKOFF_MS));
      await db.update(dueWork).set({ runAt, lease: null }).where(stillMine);
      return;
    }
    await db.delete(dueWork).where(stillMine);
  }
}
