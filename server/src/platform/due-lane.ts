import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '@moto/contract/policy';
import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import { after } from './clock';
import type { Work } from './due-work';
import type { Platform } from './platform';
import { dueWork } from './tables';

export const AT_ONCE = 32;
/** After this long, work whose process died is taken up by another. */
const LEASE_MS = 30 * SECOND;
const LONGEST_BACKOFF_MS = 10 * MINUTE;

/** Leases the due work that `which` selects, and runs a bounded number of pieces at a time. */
export class DueLane {
  private readonly running = new Set<Promise<void>>();
  private polling: Promise<void> | undefined;
  private wanted = false;
  private finishing = false;

  constructor(
    private readonly s: Platform,
    private readonly which: () => SQL,
    private readonly handle: (work: Work) => Promise<unknown>,
  ) {}

  /** Takes up all that is due, as room allows. */
  poll(): void {
    this.wanted = true;
    this.polling ??= this.takeAll()
      .catch((err: unknown) => this.s.log.error({ err }, 'due work could not be read'))
      .finally(() => (this.polling = undefined));
  }

  /** Runs one round of what is due to its end, and says whether there was any. */
  async runOnce(): Promise<boolean> {
    const busy = (await this.takeDue()) > 0 || this.running.size > 0;
    await Promise.all(this.running);
    return busy;
  }

  /** Finishes the work in hand, and leaves any backlog to the other processes. */
  async finish(): Promise<void> {
    this.finishing = true;
    await this.polling;
    await Promise.all(this.running);
  }

  private async takeAll(): Promise<void> {
    while (this.wanted && !this.finishing) {
      const room = AT_ONCE - this.running.size;
      if (room <= 0) {
        await Promise.race(this.running);
        continue;
      }
      this.wanted = false;
      if ((await this.takeDue()) === room) this.wanted = true;
    }
  }

  private async takeDue(): Promise<number> {
    const { db, clock } = this.s;
    const due = db.$with('due').as(
      db
        .select({ task: dueWork.task, subject: dueWork.subject })
        .from(dueWork)
        .where(and(lte(dueWork.runAt, clock.now()), this.which()))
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

  private async run(work: Work): Promise<void> {
    const { task, subject, attempts, lease } = work;
    const { db, clock, log } = this.s;
    // Scheduling it again meanwhile clears the lease, and that newer request must stand.
    const stillMine = and(eq(dueWork.task, task), eq(dueWork.subject, subject), sql`${dueWork.lease} = ${lease}`);
    try {
      await this.handle(work);
    } catch (err) {
      log.error({ err, task, attempts }, 'due work failed');
      const runAt = after(clock.now(), Math.min(SECOND * 2 ** attempts, LONGEST_BACKOFF_MS));
      await db.update(dueWork).set({ runAt, lease: null }).where(stillMine);
      return;
    }
    await db.delete(dueWork).where(stillMine);
  }
}
