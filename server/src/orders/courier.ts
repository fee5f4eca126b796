import type { Point } from '@moto/contract/common';
import { metresBetween } from '@moto/contract/geometry';
import { policy } from '@moto/contract/policy';
import { alertIfFinishedFarAway } from '../dispatch/assignment';
import type { JobFix } from '../drivers/fixes';
import type { GeoServices } from '../geo/geo';
import { openAlert } from '../jobs/alerts';
import type { JobServices } from '../jobs/services';
import type { Taker } from '../jobs/steps';
import type { Job } from '../jobs/tables';
import { requireWaitIsOver } from '../jobs/waiting';
import { Problem } from '../platform/problem';
import { routeIfAny } from './road-time';
import { stepOrder } from './steps';

/** From this close a courier parks and walks, whichever way the street runs. */
const WALKING_M = 40;

export function pickUp(s: JobServices, id: string, taker: Taker): Promise<Job> {
  return stepOrder(s, id, 'pickup', taker, ({ tx }) => ({ job: { startedAt: tx.clock.now() } }));
}

export function markArriving(s: JobServices, id: string, taker: Taker): Promise<Job> {
  return stepOrder(s, id, 'arriving', taker, ({ tx }) => ({ job: { waitingSince: tx.clock.now() } }));
}

export function deliver(s: JobServices, id: string, taker: Taker): Promise<Job> {
  return stepOrder(s, id, 'deliver', taker, async ({ tx, job }) => {
    await alertIfFinishedFarAway(tx, job, 'drop');
    return {};
  });
}

export function reportUnreachable(s: JobServices, id: string, taker: Taker): Promise<Job> {
  return stepOrder(s, id, 'unreachable', taker, async ({ tx, job }) => {
    if (job.unreachableAt) return 'unchanged';
    requireWaitIsOver(job, tx.clock.now());
    await openAlert(tx, job, 'customer_unreachable');
    return { job: { unreachableAt: tx.clock.now() } };
  });
}

async function isNearByRoad(s: JobServices & GeoServices, courier: Point, door: Point): Promise<boolean> {
  const straightM = metresBetween(courier, door);
  if (straightM > policy.orders.arrivingWithinM) return false;
  if (straightM <= WALKING_M) return true;
  const route = await routeIfAny(s, courier, door, s.clock.now());
  return (route?.distanceM ?? straightM) <= policy.orders.arrivingWithinM;
}

/** Coming near the door counts as the courier's own tap, so a tap that follows it is a harmless repeat. */
export async function noticeArrival(s: JobServices & GeoServices, { job, fix }: JobFix): Promise<void> {
  if (job.status !== 'picked_up' || !job.driverId) return;
  // The coarse point rules most fixes out, which spares decrypting the door.
  if (metresBetween(fix, job.dropArea) > policy.orders.arrivingWithinM + policy.jobs.coarseGridM) return;
  if (!(await isNearByRoad(s, fix, s.cipher.open(job.places).drop))) return;
  await markArriving(s, job.id, { userId: job.driverId }).catch((error: unknown) => {
    // Delivered or cancelled since the fix was read.
    if (!(error instanceof Problem)) throw error;
  });
}
