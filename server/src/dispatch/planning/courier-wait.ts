import type { Point } from '@moto/contract/common';
import { metresBetween } from '@moto/contract/geometry';
import { MINUTE, policy } from '@moto/contract/policy';

/** An order tells of the wait until this long after its pickup. */
export const RECENT_MS = 20 * MINUTE;
const NEARBY_M = 2000;
const OWN_ORDER_WEIGHT = 3;
/** No search lasts longer, so food that has waited beyond this is stuck for another reason. */
const LONGEST_WAIT_MS = policy.orders.searchGivesUpMs;
/** Food waits when couriers are scarce, and that is also when it shares a run and has stops before its own. */
const WITH_EARLIER_STOPS = 1.3;

/** An order whose food is ready, and which is still at its restaurant or has lately left and is on its way. */
export interface RecentOrder {
  pickup: Point;
  readyAt: number;
  pickedUpAt: number | undefined;
}

/** How many minutes the want of couriers adds to a new order from that place, judged by the recent ones around it. */
export function courierWaitMinutes(pickup: Point, recent: readonly RecentOrder[], now: number): number {
  // It starts as if one order had not waited at all, so that a lone slow one counts for less.
  let [waitedMs, weights] = [0, 1];
  for (const order of recent) {
    const awayM = metresBetween(pickup, order.pickup);
    if (awayM > NEARBY_M) continue;
    const weight = awayM === 0 ? OWN_ORDER_WEIGHT : 1;
    waitedMs += weight * Math.min(LONGEST_WAIT_MS, Math.max(0, (order.pickedUpAt ?? now) - order.readyAt));
    weights += weight;
  }
  return Math.round((WITH_EARLIER_STOPS * waitedMs) / weights / MINUTE);
}
