import type { OrderEndReason } from '@moto/contract/orders';
import { MINUTE, policy } from '@moto/contract/policy';
import { subtotalOf } from '@moto/contract/pricing';
import { stopSearch } from '../dispatch/engagements';
import type { BookingServices } from '../dispatch/services';
import { bySystem } from '../jobs/changes';
import { wrongStep, type Taker } from '../jobs/steps';
import type { Job } from '../jobs/tables';
import { after } from '../platform/clock';
import { schedule } from '../platform/due-work';
import type { Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { noteOrderAnswered, noteOrderUnanswered } from '../restaurants/opening';
import { roadSeconds } from './road-time';
import { stepOrder } from './steps';
import { orderTasks } from './tasks';

/** A deadline that runs later than this shows that the service itself was not working. */
const ON_TIME_MS = 2 * MINUTE;

export function answerBy(job: Job): Date {
  return after(job.createdAt, policy.orders.answerWithinMs);
}

export function searchStartsAt(foodDueAt: Date): Date {
  return after(foodDueAt, -policy.orders.searchLeadMs);
}

/** A search that began for an earlier time would give up before the food is due, so it starts again. */
async function planCourierSearch(tx: Platform, job: Job, foodDueAt: Date): Promise<void> {
  const startsAt = searchStartsAt(foodDueAt);
  if (job.status !== 'placed' && !job.driverId && startsAt > tx.clock.now()) await stopSearch(tx, job.id);
  await schedule(tx, orderTasks.findCourier, job.id, startsAt);
}

export function accept(s: BookingServices, id: string, taker: Taker, preparationMinutes: number): Promise<Job> {
  return stepOrder(s, id, 'accept', taker, async ({ tx, job, order }) => {
    const now = tx.clock.now();
    // The timer may be a moment behind, or the server may just have come back.
    if (now >= answerBy(job)) throw wrongStep(job);
    const foodDueAt = after(now, preparationMinutes * MINUTE);
    await noteOrderAnswered(tx, order.restaurantId);
    await schedule(tx, orderTasks.preparing, id, after(now, policy.orders.preparingAfterMs));
    await planCourierSearch(tx, job, foodDueAt);
    return { order: { foodDueAt, roadS: await roadSeconds(tx, tx.cipher.open(job.places), foodDueAt) } };
  });
}

export function reject(s: BookingServices, id: string, taker: Taker, endReason: OrderEndReason): Promise<Job> {
  return stepOrder(s, id, 'reject', taker, async ({ tx, order }) => {
    await noteOrderAnswered(tx, order.restaurantId);
    return { order: { endReason } };
  });
}

/** It counts against the kitchen only if the service was there to be answered for the whole of the wait. */
export function rejectUnanswered(s: BookingServices, id: string, availableSince: Date): Promise<Job> {
  return stepOrder(s, id, 'reject', bySystem, async ({ tx, job, order }) => {
    const couldAnswer = availableSince <= job.createdAt && tx.clock.now() < after(answerBy(job), ON_TIME_MS);
    if (couldAnswer) await noteOrderUnanswered(tx, order.restaurantId);
    return { order: { endReason: 'unanswered' } };
  });
}

export function markReady(s: BookingServices, id: string, taker: Taker): Promise<Job> {
  return stepOrder(s, id, 'ready', taker, async ({ tx, order }) => {
    if (order.readyAt) return 'unchanged';
    await schedule(tx, orderTasks.findCourier, id);
    return { order: { readyAt: tx.clock.now() } };
  });
}

export function delay(s: BookingServices, id: string, taker: Taker, delayMinutes: number): Promise<Job> {
  return stepOrder(s, id, 'delay', taker, async ({ tx, job, order }) => {
    if (delayMinutes <= order.delayMinutes) return 'unchanged';
    if (order.readyAt) throw wrongStep(job);
    // A kitchen that is late already means "this much more from now".
    const from = new Date(Math.max(+orNotFound(order.foodDueAt), +tx.clock.now()));
    const foodDueAt = after(from, (delayMinutes - order.delayMinutes) * MINUTE);
    await planCourierSearch(tx, job, foodDueAt);
    return { order: { delayMinutes, foodDueAt } };
  });
}

export function removeLine(s: BookingServices, id: string, taker: Taker, index: number): Promise<Job> {
  return stepOrder(s, id, 'remove_line', taker, ({ order }) => {
    if (orNotFound(order.items[index]).removed) return 'unchanged';
    const items = order.items.map((line, at) => (at === index ? { ...line, removed: true } : line));
    const left = items.filter((line) => !line.removed);
    if (left.length === 0) throw new Problem('last_line');
    // The fee stays as it was sold, even if the subtotal no longer earns free delivery.
    const subtotalKurus = subtotalOf(left);
    return { order: { items, subtotalKurus }, job: { amountKurus: subtotalKurus + order.deliveryFeeKurus } };
  });
}

export function acknowledge(s: BookingServices, id: string, taker: Taker): Promise<Job> {
  return stepOrder(s, id, 'acknowledge', taker, ({ order }) =>
    order.needsAcknowledgement ? { order: { needsAcknowledgement: false } } : 'unchanged',
  );
}
