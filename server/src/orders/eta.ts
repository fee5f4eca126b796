import { metresBetween } from '@moto/contract/geometry';
import { MINUTE, policy, SECOND } from '@moto/contract/policy';
import { deliveredAt } from '../dispatch/planning/timetable';
import { lastPosition } from '../drivers/presence';
import { placedAt } from '../jobs/jobs';
import type { OrderRow } from './queries';

const AT_THE_RESTAURANT_M = 60;
const HALF_VISIT_MS = policy.orders.visitMs / 2;

function plannedPickupAt({ job, visits }: OrderRow): number | undefined {
  return visits.find(({ stop }) => stop.jobId === job.id && stop.kind === 'pickup')?.doneAt;
}

/** How long until the courier is at the restaurant, earlier stops included; undefined with no courier, or after pickup. */
export function courierAwayMs({ job, driver, restaurant, visits }: OrderRow, now: Date): number | undefined {
  const position = lastPosition(driver);
  const visit = visits.find(({ stop }) => stop.jobId === job.id && stop.kind === 'pickup');
  if (!position || !visit) return undefined;
  const isNextStop = visit.arrivesAt === visits[0]?.arrivesAt;
  if (isNextStop && metresBetween(position, restaurant) <= AT_THE_RESTAURANT_M) return 0;
  return Math.max(SECOND, visit.arrivesAt - +now);
}

/** The food leaves when it and a courier are both there. */
function pickupAt(row: OrderRow, now: Date): number {
  const { job, order, restaurant } = row;
  const usualMs = (restaurant.preparationMinutes + restaurant.overUsualMinutes) * MINUTE;
  const foodAt = job.pickupDueAt?.getTime() ?? +placedAt(job) + usualMs;
  // However long the food has waited, a courier who is not yet found must still come. After a round, none is close.
  const toComeMs = order.courierLate ? policy.orders.searchLeadMs : policy.orders.visitMs;
  const unassignedAt = Math.max(foodAt + restaurant.courierWaitMinutes * MINUTE, +now + toComeMs);
  return job.startedAt?.getTime() ?? plannedPickupAt(row) ?? unassignedAt;
}

/**
 * The later of the straight ride by road and the courier's run. It is in whole minutes, so it says no more of the
 * courier's position than the restaurant is told. On the last leg, the app refines it from the live position.
 */
export function etaAt(row: OrderRow, now: Date): Date | null {
  const { job, order, visits, slowdown } = row;
  if (job.endedAt) return null;
  if (job.status === 'scheduled') return job.deliverAt;
  const straightAt = pickupAt(row, now) + HALF_VISIT_MS + order.roadS * slowdown * SECOND;
  const onRunAt = (deliveredAt(visits, job.id) ?? 0) - HALF_VISIT_MS;
  return new Date(Math.ceil(Math.max(straightAt, onRunAt) / MINUTE) * MINUTE);
}
