import { and, eq, inArray, not, notInArray, type SQL } from 'drizzle-orm';
import { after } from './clock';
import { DueLane } from './due-lane';
import { schedule, WAKE, type Task, type Work } from './due-work';
import type { Platform } from './platform';
import { dueWork } from './tables';

const POLL_MS = 200;

/** It may run twice or late, so it must check the state it finds. If it throws, it is tried again with backoff. */
type TaskHandler = (subject: string, attempt: number) => Promise<unknown>;

/** Runs the work that `schedule` asks for. */
export class DueWorker {
  private readonly handlers = new Map<string, TaskHandler>();
  private readonly intervals = new Map<Task, number>();
  private readonly slowTasks: string[] = [];
  private readonly lanes: Record<'quick' | 'slow', DueLane>;
  private stopPolling?: () => void;

  constructor(private readonly s: Platform) {
    const isSlow = (): SQL => inArray(dueWork.task, this.slowTasks);
    const handle = ({ task, subject, attempts }: Work): Promise<unknown> =>
      this.handlers.get(task)?.(subject, attempts) ?? Promise.reject(new Error('No handler'));
    this.lanes = { quick: new DueLane(s, () => not(isSlow()), handle), slow: new DueLane(s, isSlow, handle) };
  }

  on(task: Task, handler: TaskHandler): void {
    this.handlers.set(task, handler);
  }

  /** For work that waits on another company's server. It has a lane of its own, so an outage there delays no offer. */
  onSlow(task: Task, handler: TaskHandler): void {
    this.slowTasks.push(task);
    this.on(task, handler);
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
    const sweeps = [...this.intervals.keys()];
    // A sweep that only an earlier release had would fail for ever.
    await this.s.db.delete(dueWork).where(and(eq(dueWork.subject, ''), notInArray(dueWork.task, sweeps)));
    const rows = sweeps.map((task) => ({ task, subject: '', runAt: this.s.clock.now() }));
    await this.s.db.insert(dueWork).values(rows).onConflictDoNothing();
  }

  /** Runs everything that is due, and whatever that makes due. */
  async drain(): Promise<void> {
    while ((await this.lanes.quick.runOnce()) || (await this.lanes.slow.runOnce()));
  }

  start(): void {
    const { quick, slow } = this.lanes;
    const timer = setInterval(() => [quick, slow].forEach((lane) => lane.poll()), POLL_MS);
    const unsubscribe = this.s.bus.subscribe(WAKE, (task) => (this.slowTasks.includes(task) ? slow : quick).poll());
    this.stopPolling = () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  async stop(): Promise<void> {
    this.stopPolling?.();
    await Promise.all([this.lanes.quick.finish(), this.lanes.slow.finish()]);
  }
}
