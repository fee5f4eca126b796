import { metresBetween } from '@moto/contract/geometry';
import { MINUTE, SECOND } from '@moto/contract/policy';
import { lastPosition } from '../drivers/presence';
import { estimatedRideS } from '../geo/travel-time';
import { after } from '../platform/clock';
import type { OrderRow } from './queries';

const AT_THE_RESTAURANT_M = 60;

/** How long until the courier is at the restaurant; undefined with no courier, or after pickup. */
export function courierAwayMs({ job, driver, restaurant }: OrderRow, now: Date): number | undefined {
  const position = lastPosition(driver);
  if (!position || job.startedAt || job.endedAt) return undefined;
  if (metresBetween(position, restaurant) <= AT_THE_RESTAURANT_M) return 0;
  return estimatedRideS(position, restaurant, now) * SECOND;
}

/** The food leaves when it and the courier are both there. On the road, the app refines this from the live position. */
export function etaAt(row: OrderRow, now: Date): Date | null {
  const { job, order, restaurant } = row;
  if (job.endedAt) return null;
  const foodAt = order.readyAt ?? order.foodDueAt ?? after(now, restaurant.preparationMinutes * MINUTE);
  // In whole minutes, so that it says no more of the courier's position than the restaurant is told.
  const courierAt = after(now, Math.ceil((courierAwayMs(row, now) ?? 0) / MINUTE) * MINUTE);
  const leavesAt = job.startedAt ?? new Date(Math.max(+foodAt, +courierAt));
  return after(leavesAt, order.roadS * SECOND);
}
