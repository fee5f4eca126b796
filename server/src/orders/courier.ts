import type { Point } from '@moto/contract/common';
import { metresBetween } from '@moto/contract/geometry';
import { policy } from '@moto/contract/policy';
import { runOf } from '../dispatch/runs';
import { alertIfFinishedFarAway, type Tap } from '../dispatch/taps';
import type { JobFix } from '../drivers/fixes';
import type { GeoServices } from '../geo/geo';
import { openAlert } from '../jobs/alerts';
import { bySystem } from '../jobs/changes';
import type { JobServices } from '../jobs/services';
import { timeOfStep, type Taker } from '../jobs/steps';
import type { Job } from '../jobs/tables';
import { requireWaitIsOver } from '../jobs/waiting';
import { cashToCollect, paymentsOfJob } from '../payments/views';
import { transact } from '../platform/platform';
import { Problem } from '../platform/problem';
import { learnFromDelivery, learnFromKitchen } from './learning';
import { routeIfAny } from './road-time';
import { stepOrder } from './steps';

/** From this close a courier parks and walks, whichever way the street runs. */
const WALKING_M = 40;

export function pickUp(s: JobServices, id: string, taker: Taker): Promise<Job> {
  return stepOrder(s, id, 'pickup', taker, async ({ tx, job, order }) => {
    await learnFromKitchen(tx, job, order);
    return {
      job: { startedAt: timeOfStep(tx, job, taker) },
      ...(order.askedIfLeft && { order: { askedIfLeft: false } }),
    };
  });
}

/** The wait for the customer begins here, and not where the order becomes `arriving`, which can be streets away. */
export function arriveAtDoor(s: JobServices, id: string, taker: Taker): Promise<Job> {
  return transact(s, async (tx) => {
    const job = await stepOrder(tx, id, 'arriving', taker, ({ job }) => ({
      job: { waitingSince: timeOfStep(tx, job, taker) },
    }));
    if (job.waitingSince || job.endedAt) return job;
    return stepOrder(tx, id, 'at_door', taker, () => ({ job: { waitingSince: timeOfStep(tx, job, taker) } }));
  });
}

export function deliver(s: JobServices, id: string, tap: Tap): Promise<Job> {
  return transact(s, async (tx) => {
    const delivered = await stepOrder(tx, id, 'deliver', tap, async ({ job, order }) => {
      if (await alertIfFinishedFarAway(tx, job, tap, 'drop')) return { order: { deliveryCheck: 'asked' } };
      await learnFromDelivery(tx, job, order, timeOfStep(tx, job, tap));
      return {};
    });
    if (tap.amountKurus !== 0 || !delivered.paysCash) return delivered;
    // Credit paid for all but the tip, so a courier who never heard of it has left with nothing to collect.
    const dueKurus = cashToCollect(delivered, await paymentsOfJob(tx, id));
    return dueKurus > 0 ? dropUnseenTip(tx, delivered, dueKurus) : delivered;
  });
}

/**
 * A courier with no signal since the pickup never heard of the tip, and asked for the total without it. If they missed
 * a removed line too, only part of the tip is lacking.
 */
export function dropUnseenTip(s: JobServices, { id }: Job, shortKurus: number): Promise<Job> {
  return stepOrder(s, id, 'drop_tip', bySystem, ({ job }) =>
    shortKurus <= job.tipKurus
      ? { job: { amountKurus: job.amountKurus - shortKurus, tipKurus: job.tipKurus - shortKurus } }
      : 'unchanged',
  );
}

export function reportUnreachable(s: JobServices, id: string, tap: Tap): Promise<Job> {
  return stepOrder(s, id, 'unreachable', tap, async ({ tx, job }) => {
    if (job.unreachableAt) return 'unchanged';
    requireWaitIsOver(job, tx.clock.now());
    await openAlert(tx, job, 'customer_unreachable');
    return { job: { unreachableAt: timeOfStep(tx, job, tap) } };
  });
}

async function isNearByRoad(s: JobServices & GeoServices, courier: Point, door: Point): Promise<boolean> {
  const straightM = metresBetween(courier, door);
  if (straightM > policy.orders.arrivingWithinM) return false;
  if (straightM <= WALKING_M) return true;
  const route = await routeIfAny(s, courier, door, s.clock.now());
  return (route?.distanceM ?? straightM) <= policy.orders.arrivingWithinM;
}

/** A fix near the door counts as the courier's own step, so a tap that follows it is a harmless repeat. */
export async function noticeArrival(s: JobServices & GeoServices, { job, fix }: JobFix): Promise<void> {
  if (job.kind !== 'order' || !job.startedAt || job.waitingSince || !job.driverId) return;
  // The coarse point rules most fixes out, which spares decrypting the door.
  if (metresBetween(fix, job.dropArea) > policy.orders.arrivingWithinM + policy.jobs.coarseGridM) return;
  // A courier who passes this door on the way to another stop has not arrived.
  if ((await runOf(s, job.driverId)).stops[0]?.jobId !== job.id) return;
  const { drop } = s.cipher.open(job.places);
  const atDoor = metresBetween(fix, drop) <= policy.jobs.atDoorWithinM;
  if (!(job.status === 'arriving' ? atDoor : await isNearByRoad(s, fix, drop))) return;
  const courier = { userId: job.driverId, at: fix.at };
  await (atDoor ? arriveAtDoor(s, job.id, courier) : stepOrder(s, job.id, 'arriving', courier)).catch(
    (error: unknown) => {
      // Delivered or cancelled since the fix was read.
      if (!(error instanceof Problem)) throw error;
    },
  );
}
