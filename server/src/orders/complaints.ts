import { policy } from '@moto/contract/policy';
import { subtotalOf, unrefundedLines } from '@moto/contract/pricing';
import type { ChosenLine, Complaint, RefundedLine, RefundInput } from '@moto/contract/refunds';
import type { JobServices } from '../jobs/services';
import type { Job } from '../jobs/tables';
import { totalOf } from '../payments/amounts';
import type { RefundRequest } from '../payments/refunds';
import type { Refund } from '../payments/tables';
import { refundsOfJob } from '../payments/views';
import { after } from '../platform/clock';
import type { Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { openTicket } from '../support/tickets';
import { orderById, stepOrder } from './steps';
import type { Order } from './tables';

/** Until when the customer may report missing or wrong lines. There is one report: more goes in its ticket. */
export function complaintDeadline(job: Job, order: Order, now: Date): Date | null {
  if (!job.completed || !job.endedAt || order.complaintId) return null;
  const deadline = after(job.endedAt, policy.orders.complainWithinMs);
  return now < deadline ? deadline : null;
}

/** Prices chosen lines as they were sold. Each must have been delivered, and not refunded already. */
function priceChosen<Line extends ChosenLine>(
  order: Order,
  refunds: Refund[],
  chosen: Line[],
): (Line & RefundedLine)[] {
  const unchosen = new Map(unrefundedLines(order.items, refunds).map((line) => [line.index, line]));
  return chosen.map((line) => {
    const left = orNotFound(unchosen.get(line.index), 'line_not_refundable');
    const { qty = left.qty } = line;
    if (qty > left.qty) throw new Problem('line_not_refundable');
    unchosen.delete(line.index);
    return { ...line, ...left, qty };
  });
}

export function complain(
  s: JobServices,
  id: string,
  userId: string,
  ticketId: string,
  complaint: Complaint,
): Promise<Job> {
  return stepOrder(s, id, 'complain', { userId }, async ({ tx, job, order }) => {
    if (order.complaintId) throw new Problem('already_reported');
    if (!complaintDeadline(job, order, tx.clock.now())) throw new Problem('too_late_to_report');
    const lines = priceChosen(order, await refundsOfJob(tx, id), complaint.lines);
    await openTicket(tx, userId, ticketId, { category: 'order', jobId: id, text: complaint.text, lines });
    return { order: { complaintId: ticketId } };
  });
}

/** A restaurant never bears more than it is paid for the food, so a refunded delivery fee is always the operator's. */
export async function orderRefund(s: Platform, job: Job, input: RefundInput): Promise<Omit<RefundRequest, 'id'>> {
  const order = await orderById(s, job.id);
  const earlier = await refundsOfJob(s, job.id);
  const lines = priceChosen(order, earlier, input.lines ?? []);
  const foodLeftKurus = order.subtotalKurus - totalOf(earlier, 'restaurantKurus');
  return {
    lines,
    amountKurus: input.lines ? subtotalOf(lines) : input.amountKurus,
    restaurantLimitKurus: input.borneBy === 'restaurant' ? foodLeftKurus : 0,
  };
}
