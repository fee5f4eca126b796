import type { PaymentStatus, ReceiptPayment } from '@moto/contract/payments';
import { inArray } from 'drizzle-orm';
import type { Job } from '../jobs/tables';
import { isoOrNull } from '../platform/clock';
import { onlyRow } from '../platform/database/database';
import type { Platform } from '../platform/platform';
import { payments, type Payment } from './tables';

/** Adds each job's payments to its row, in one query. */
export async function withPayments<Row extends { job: Job }>(
  s: Platform,
  rows: Row[],
): Promise<(Row & { payments: Payment[] })[]> {
  if (rows.length === 0) return [];
  const all = await s.db
    .select()
    .from(payments)
    .where(
      inArray(
        payments.jobId,
        rows.map(({ job }) => job.id),
      ),
    );
  return rows.map((row) => ({ ...row, payments: all.filter((payment) => payment.jobId === row.job.id) }));
}

export function paymentStatusOf(ofJob: Payment[]): PaymentStatus {
  if (ofJob.some((payment) => payment.failed)) return 'failed';
  if (ofJob.some((payment) => payment.state === 'due')) return 'cash_due';
  return ofJob.every((payment) => payment.state === 'captured' || payment.state === 'collected') ? 'paid' : 'pending';
}

export function receiptPayment(ofJob: Payment[]): ReceiptPayment {
  const { methodId, kind, last4, releasedAt } = onlyRow(ofJob.filter((payment) => payment.reference === payment.jobId));
  const payment = { kind, last4, releasedAt: isoOrNull(releasedAt) };
  return { paymentMethodId: methodId, paymentStatus: paymentStatusOf(ofJob), payment };
}

export function cashToCollect(job: Job, ofJob: Payment[]): number {
  return paymentStatusOf(ofJob) === 'cash_due' ? job.amountKurus : 0;
}
