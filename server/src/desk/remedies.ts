import { jobRemedy, type JobRemedy, type RemedyInput } from '@moto/contract/desk';
import { canReassign, reassignJob } from '../dispatch/hand-backs';
import type { DispatchServices } from '../dispatch/services';
import { markAlertsSeen } from '../jobs/alerts';
import type { Author } from '../jobs/changes';
import type { Alert, Job } from '../jobs/tables';
import { cancelOrder } from '../orders/cancellation';
import { orderRefund } from '../orders/complaints';
import { refundableKurus, totalOf } from '../payments/amounts';
import { agentMayRecordCash, recordCash } from '../payments/cash';
import { canChargeMore } from '../payments/outcomes';
import { creditToPayBack, payBackCredit, refundJob } from '../payments/refunds';
import { refundsOfJob, type JobMoney } from '../payments/views';
import type { Platform } from '../platform/platform';
import { Problem } from '../platform/problem';
import { approveFare, waiveFare } from '../rides/fare-review';
import { cancelRide } from '../rides/steps';

/** `refundId` is the same each time that one request is repeated. */
type Remedy = (
  tx: DispatchServices,
  job: Job,
  agent: Required<Author>,
  input: RemedyInput & { refundId: string },
) => Promise<Job>;

const refund: Remedy = async (tx, job, agent, input) => {
  const refundedKurus = totalOf(await refundsOfJob(tx, job.id), 'amountKurus');
  if (refundedKurus !== (input.refundedKurus ?? refundedKurus)) throw new Problem('refunded_meanwhile');
  if (job.kind === 'order')
    return refundJob(tx, job, agent, { id: input.refundId, ...(await orderRefund(tx, job, input)) });
  if (input.lines || input.borneBy === 'restaurant') {
    throw new Problem('invalid_request', {
      fields: [{ path: 'lines', message: 'A ride has no lines and no restaurant' }],
    });
  }
  return refundJob(tx, job, agent, {
    id: input.refundId,
    amountKurus: input.amountKurus,
    lines: [],
    restaurantLimitKurus: 0,
  });
};

/** Each is called with the job's lock held, and refuses when it no longer applies. */
export const remedies: Record<JobRemedy, Remedy> = {
  reassign: reassignJob,
  cancel: (tx, job, agent) => (job.kind === 'order' ? cancelOrder : cancelRide)(tx, job.id, agent),
  refund,
  pay_back: payBackCredit,
  cash_paid: (tx, job, agent) => recordCash(tx, job, agent, 'cash'),
  terminal_paid: (tx, job, agent) => recordCash(tx, job, agent, 'terminal'),
  cash_not_paid: (tx, job, agent) => recordCash(tx, job, agent, 'unpaid'),
  approve_fare: (tx, job, agent) => approveFare(tx, job.id, agent),
  waive_fare: (tx, job, agent) => waiveFare(tx, job.id, agent),
  async seen(tx, job, agent, { alertIds }) {
    await markAlertsSeen(tx, job, agent.userId, alertIds);
    return job;
  },
};

export async function remediesOffered(
  s: Platform,
  { job, payments, refunds }: JobMoney,
  meteredKurus: number | null,
  open: Alert[],
): Promise<JobRemedy[]> {
  const applies: Record<JobRemedy, boolean> = {
    reassign: canReassign(job),
    cancel: !job.endedAt,
    refund: refundableKurus(job, payments, refunds) > 0,
    pay_back: (await creditToPayBack(s, job, refunds)) > 0,
    cash_paid: agentMayRecordCash(job, payments, refunds, 'cash'),
    terminal_paid: agentMayRecordCash(job, payments, refunds, 'terminal'),
    cash_not_paid: agentMayRecordCash(job, payments, refunds, 'unpaid'),
    approve_fare: meteredKurus !== null && (await canChargeMore(s, job, payments)),
    waive_fare: meteredKurus !== null,
    seen: open.some((alert) => !alert.seenAt),
  };
  return jobRemedy.options.filter((remedy) => applies[remedy]);
}
