import { randomUUID } from 'node:crypto';
import type { Tariff } from '@moto/contract/tariff';
import { and, eq, inArray } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { bySystem, changeJob, type Author } from '../jobs/changes';
import { lockJob } from '../jobs/jobs';
import type { JobServices } from '../jobs/services';
import { wrongStep } from '../jobs/steps';
import { jobs, type Job } from '../jobs/tables';
import { onlyRow } from '../platform/database/database';
import type { Platform } from '../platform/platform';
import { Problem } from '../platform/problem';
import { closeCases, openCase } from '../support/cases';
import { payableKurus } from './amounts';
import { refundJob } from './refunds';
import { payments, type Payment, type Refund } from './tables';
import { paidAfterAllUntil, paymentsOfJob, refundsOfJob } from './views';

/** What happened at the door. */
export type Collection = 'cash' | 'terminal' | 'unpaid';

const actions = { cash: 'cash_collected', terminal: 'card_collected', unpaid: 'not_paid' } as const;

/** Only a job that was sold for a terminal is sure to have a driver with one. */
const isPossible = (job: Job, collection: Collection): boolean =>
  job.completed && (collection !== 'terminal' || job.needsTerminal);

/** Cash that has been refunded cannot turn out to be unpaid: the customer would keep credit for money they never gave. */
export function agentMayRecordCash(job: Job, [cash]: Payment[], refunds: Refund[], collection: Collection): boolean {
  if (!isPossible(job, collection) || !cash) return false;
  const paid = collection !== 'unpaid';
  if (cash.state === 'collected')
    return cash.captureKurus > 0 && (paid ? collection !== cash.kind : refunds.length === 0);
  return cash.state === 'due' || (cash.state === 'unpaid' && paid);
}

async function setCashBar(tx: Platform, customerId: string | null, cashBarred: boolean): Promise<void> {
  if (customerId) await tx.db.update(users).set({ cashBarred }).where(eq(users.id, customerId));
}

async function hasPaymentIn(s: Platform, customerId: string, states: Payment['state'][]): Promise<boolean> {
  const [found] = await s.db
    .select({ id: jobs.id })
    .from(jobs)
    .innerJoin(payments, eq(payments.jobId, jobs.id))
    .where(and(eq(jobs.customerId, customerId), inArray(payments.state, states)))
    .limit(1);
  return found !== undefined;
}

/**
 * A courier who never heard that a line was removed takes the earlier total. No phone can have shown more than the job
 * was sold for, so a larger sum is left to an agent and buys nobody credit.
 */
function overpaidKurus(job: Job, cash: Payment): number {
  const takenKurus = job.cashTakenKurus ?? 0;
  return takenKurus > cash.amountKurus ? 0 : Math.max(0, takenKurus - payableKurus(job, [cash]));
}

/** Records how a completed job was paid, if it was. Saying the same again changes nothing. The caller holds its lock. */
export async function recordCash(tx: JobServices, job: Job, author: Author, collection: Collection): Promise<Job> {
  const all = await paymentsOfJob(tx, job.id);
  const cash = onlyRow(all);
  const paid = collection !== 'unpaid';
  if (paid ? cash.state === 'collected' && cash.kind === collection : cash.state === 'unpaid') return job;
  const allowed =
    author.by === 'agent'
      ? agentMayRecordCash(job, all, await refundsOfJob(tx, job.id), collection)
      : isPossible(job, collection) && (cash.state === 'due' || paidAfterAllUntil(all, tx.clock.now()) !== null);
  if (!allowed) throw wrongStep(job);

  const excessKurus = overpaidKurus(job, cash);
  const captureKurus = payableKurus(job, all) + excessKurus;
  const outcome: Partial<Payment> = paid
    ? { state: 'collected', kind: collection, failed: false, captureKurus, unpaidAt: null }
    : { state: 'unpaid', failed: true, captureKurus: 0, unpaidAt: tx.clock.now() };
  await tx.db.update(payments).set(outcome).where(eq(payments.reference, cash.reference));
  if (!paid) {
    await setCashBar(tx, job.customerId, true);
    await openCase(tx, job, 'not_paid');
  } else if (cash.state === 'unpaid') {
    await closeCases(tx, job, 'not_paid');
    const owesForAnother = job.customerId !== null && (await hasPaymentIn(tx, job.customerId, ['unpaid']));
    if (!owesForAnother) await setCashBar(tx, job.customerId, false);
  }
  const recorded = await changeJob(tx, job, { action: actions[collection], author });
  if (!paid || excessKurus === 0 || cash.state === 'collected') return recorded;
  const excess = { id: randomUUID(), amountKurus: excessKurus, lines: [], restaurantLimitKurus: 0 };
  return refundJob(tx, recorded, bySystem, excess);
}

/** The driver's word on the cash of their job. */
export async function reportCash(
  tx: JobServices,
  jobId: string,
  driverId: string,
  collection: Collection,
): Promise<void> {
  const job = await lockJob(tx, jobId);
  if (job.driverId !== driverId) throw new Problem('not_found');
  await recordCash(tx, job, { by: 'driver', userId: driverId }, collection);
}

/** Most orders are under both ceilings, and cost no query. */
export async function enforceCashCeiling(
  s: Platform,
  tariff: Tariff,
  customerId: string,
  cashKurus: number,
): Promise<void> {
  const { firstCashOrderKurus, largestCashOrderKurus } = tariff;
  const forNewcomers = Math.min(firstCashOrderKurus, largestCashOrderKurus);
  if (cashKurus <= forNewcomers) return;
  const hasPaid = await hasPaymentIn(s, customerId, ['captured', 'collected']);
  const limitKurus = hasPaid ? largestCashOrderKurus : forNewcomers;
  if (cashKurus > limitKurus) throw new Problem('cash_order_too_large', { limitKurus });
}
