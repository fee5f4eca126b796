import type { PaymentStatus, ReceiptPayment } from '@moto/contract/payments';
import type { Job } from '../jobs/tables';
import { isoOrNull } from '../platform/clock';
import { onlyRow } from '../platform/database/database';
import { rowsBy } from '../platform/database/look-up';
import { payments, type Payment } from './tables';

export const paymentsOfJob = rowsBy(payments, 'jobId');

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
