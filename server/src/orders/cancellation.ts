import type { OrderEndReason } from '@moto/contract/orders';
import type { JobServices } from '../jobs/services';
import { wrongStep, type Taker } from '../jobs/steps';
import type { Job } from '../jobs/tables';
import { orNotFound } from '../platform/problem';
import { isMember } from '../restaurants/members';
import { stepOrder } from './steps';
import type { Order } from './tables';

/** While it is new, and until pickup once it has stopped being the order that they placed. */
export function customerMayCancel(job: Job, order: Order): boolean {
  if (job.endedAt || job.startedAt) return false;
  const isNew = job.status === 'scheduled' || job.status === 'placed';
  return isNew || order.courierLate || order.items.some((line) => line.removed);
}

/** `kitchenReason` counts only when it is the restaurant that cancels. */
export function cancelOrder(
  s: JobServices,
  id: string,
  taker: Taker,
  kitchenReason: OrderEndReason = 'other',
): Promise<Job> {
  return stepOrder(s, id, 'cancel', taker, async ({ tx, job, order, by }) => {
    // A member who ordered from their own kitchen has the kitchen's wider right.
    const asKitchen =
      by === 'restaurant' ||
      (by === 'customer' && (await isMember(tx, order.restaurantId, orNotFound(job.customerId))));
    if (asKitchen) return { order: { endReason: kitchenReason } };
    if (by === 'customer' && !customerMayCancel(job, order)) throw wrongStep(job);
    const endReason = by === 'customer' || by === 'agent' ? by : 'no_courier';
    return { order: { endReason, needsAcknowledgement: job.status !== 'scheduled' && !job.startedAt } };
  });
}
