import { and, eq, inArray } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { changeJob, type Author } from '../jobs/changes';
import { eventsOfJob, hasTakenStep } from '../jobs/events';
import { lockJob } from '../jobs/jobs';
import type { JobListener, JobServices } from '../jobs/services';
import { wrongStep } from '../jobs/steps';
import type { Job } from '../jobs/tables';
import { onlyRow } from '../platform/database/database';
import { schedule } from '../platform/due-work';
import type { Platform } from '../platform/platform';
import { Problem } from '../platform/problem';
import { openCase } from '../support/cases';
import { SETTLE } from './settlement';
import { payments, type Payment, type PaymentState } from './tables';

async function move(tx: Platform, job: Job, from: PaymentState[], to: Partial<Payment>): Promise<Payment[]> {
  const moved = await tx.db
    .update(payments)
    .set(to)
    .where(and(eq(payments.jobId, job.id), inArray(payments.state, from)))
    .returning();
  if (!job.paysCash) for (const { reference } of moved) await schedule(tx, SETTLE, reference);
  return moved;
}

/** Takes up to the job's amount from its hold. What the hold does not cover is authorised and captured apart. */
async function captureAmount(tx: Platform, job: Job): Promise<void> {
  const all = await tx.db.select().from(payments).where(eq(payments.jobId, job.id));
  const first = onlyRow(all.filter((payment) => payment.reference === job.id));
  const fromHold = first.state === 'held' ? Math.min(job.amountKurus, first.amountKurus) : 0;
  if (fromHold > 0) await move(tx, job, ['held'], { state: 'capturing', captureKurus: fromHold });
  const rest = all.reduce((left, payment) => left - payment.captureKurus, job.amountKurus - fromHold);
  if (rest <= 0) return;
  const reference = `${job.id}+${all.length}`;
  const fresh = { part: all.length, holdId: null, failed: false, releasedAt: null, createdAt: tx.clock.now() };
  await tx.db
    .insert(payments)
    .values({ ...first, ...fresh, reference, state: 'capturing', amountKurus: rest, captureKurus: rest });
  await schedule(tx, SETTLE, reference);
}

/** Whichever way a job ends, and whoever ends it, its money follows. */
export const followJobWithMoney: JobListener = async (tx, job, before) => {
  if (!job.endedAt || (before.endedAt && job.amountKurus === before.amountKurus)) return;
  if (!job.completed) await move(tx, job, ['held', 'due'], { state: job.paysCash ? 'void' : 'releasing' });
  else if (!job.paysCash) await captureAmount(tx, job);
};

/** The driver's word on the cash of a completed job. Saying the same again changes nothing. */
export async function reportCash(tx: JobServices, jobId: string, driverId: string, paid: boolean): Promise<void> {
  const job = await lockJob(tx, jobId);
  if (job.driverId !== driverId) throw new Problem('not_found');
  const action = paid ? 'cash_collected' : 'not_paid';
  if (await hasTakenStep(tx, job, driverId, action)) return;
  const moved = job.completed
    ? await move(tx, job, ['due'], { state: paid ? 'collected' : 'unpaid', failed: !paid })
    : [];
  if (moved.length === 0) throw wrongStep(job);
  if (!paid && job.customerId) await tx.db.update(users).set({ cashBarred: true }).where(eq(users.id, job.customerId));
  if (!paid) await openCase(tx, job, 'not_paid');
  await changeJob(tx, job, { action, author: { by: 'driver', userId: driverId } });
}

/** Gives back all that a completed job took from a card. The caller holds the job's lock. */
export async function refundJob(tx: JobServices, job: Job, author: Author): Promise<Job> {
  if ((await eventsOfJob(tx, job.id)).some(({ action }) => action === 'refund')) return job;
  const moved = await move(tx, job, ['capturing', 'captured'], { state: 'releasing' });
  if (moved.length === 0) throw wrongStep(job);
  return changeJob(tx, job, { action: 'refund', author });
}
