import { isDeepStrictEqual } from 'node:util';
import type { OrderEndReason, OrderLine } from '@moto/contract/orders';
import { MINUTE, policy } from '@moto/contract/policy';
import { subtotalOf } from '@moto/contract/pricing';
import { max } from 'date-fns/max';
import { stopSearch } from '../dispatch/engagements';
import type { BookingServices } from '../dispatch/services';
import { bySystem } from '../jobs/changes';
import { placedAt } from '../jobs/jobs';
import { wrongStep, type Taker } from '../jobs/steps';
import type { Job } from '../jobs/tables';
import { after } from '../platform/clock';
import { schedule } from '../platform/due-work';
import type { Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { menuItemsById } from '../restaurants/menu';
import { noteOrderAnswered, noteOrderUnanswered } from '../restaurants/opening';
import { restaurantById } from '../restaurants/restaurants';
import type { OrderRow } from './queries';
import { roadSeconds } from './road-time';
import { stepOrder } from './steps';
import { orderTasks } from './tasks';

/** A deadline that runs later than this shows that the service itself was not working. */
const ON_TIME_MS = 2 * MINUTE;

export function answerBy(job: Job): Date {
  return after(placedAt(job), policy.orders.answerWithinMs);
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
    const { overdueMinutes } = await restaurantById(tx, order.restaurantId);
    return {
      job: { pickupDueAt: after(foodDueAt, Math.max(0, overdueMinutes) * MINUTE) },
      order: { foodDueAt, roadS: await roadSeconds(tx, tx.cipher.open(job.places), foodDueAt) },
    };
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
    const couldAnswer = availableSince <= placedAt(job) && tx.clock.now() < after(answerBy(job), ON_TIME_MS);
    if (couldAnswer) await noteOrderUnanswered(tx, order.restaurantId);
    return { order: { endReason: 'unanswered' } };
  });
}

export function markReady(s: BookingServices, id: string, taker: Taker): Promise<Job> {
  return stepOrder(s, id, 'ready', taker, async ({ tx, order }) => {
    if (order.readyAt) return 'unchanged';
    await schedule(tx, orderTasks.findCourier, id);
    return { order: { readyAt: tx.clock.now() }, job: { pickupDueAt: tx.clock.now() } };
  });
}

/** A courier who has taken the order keeps it. */
export function undoReady(s: BookingServices, id: string, taker: Taker): Promise<Job> {
  return stepOrder(s, id, 'undo_ready', taker, async ({ tx, job, order }) => {
    if (!order.readyAt) return 'unchanged';
    await planCourierSearch(tx, job, orNotFound(order.foodDueAt));
    return { order: { readyAt: null }, job: { pickupDueAt: order.foodDueAt } };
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
    return { order: { delayMinutes, foodDueAt }, job: { pickupDueAt: max([foodDueAt, job.pickupDueAt ?? 0]) } };
  });
}

/** What is taken off a line becomes a removed line at the end, so that receipts show it and no index moves. */
function withLowerQuantity(items: OrderLine[], index: number, keepQty: number): OrderLine[] {
  const line = orNotFound(items[index]);
  const removed = { ...line, qty: line.qty - keepQty, removed: true };
  if (keepQty === 0) return items.with(index, removed);
  const lowered = items.with(index, { ...line, qty: keepQty });
  const earlier = items.find((other) => isDeepStrictEqual({ ...other, qty: removed.qty }, removed));
  return earlier
    ? lowered.with(items.indexOf(earlier), { ...earlier, qty: earlier.qty + removed.qty })
    : [...lowered, removed];
}

export function removeLine(
  s: BookingServices,
  id: string,
  taker: Taker,
  { index, keepQty }: { index: number; keepQty: number },
): Promise<Job> {
  return stepOrder(s, id, 'remove_line', taker, ({ job, order }) => {
    const { removed, qty } = orNotFound(order.items[index]);
    if (removed || qty <= keepQty) return 'unchanged';
    const items = withLowerQuantity(order.items, index, keepQty);
    const left = items.filter((line) => !line.removed);
    if (left.length === 0) throw new Problem('last_line');
    // The fee stays as it was sold, even if the subtotal no longer earns free delivery.
    const subtotalKurus = subtotalOf(left);
    const amountKurus = subtotalKurus + order.deliveryFeeKurus + job.tipKurus;
    return { order: { items, subtotalKurus }, job: { amountKurus } };
  });
}

export function acknowledge(s: BookingServices, id: string, taker: Taker): Promise<Job> {
  return stepOrder(s, id, 'acknowledge', taker, ({ order }) =>
    order.needsAcknowledgement ? { order: { needsAcknowledgement: false } } : 'unchanged',
  );
}

export async function soldOutItemIds(s: Platform, { job, order, restaurant }: OrderRow): Promise<string[]> {
  if (job.status !== 'placed') return [];
  const ordered = [...new Set(order.items.flatMap((line) => (line.removed ? [] : line.menuItemId)))];
  const dishes = await menuItemsById(s, restaurant, ordered);
  return ordered.filter((id) => !dishes.some((dish) => dish.id === id && dish.available));
}
