import type { Point } from '@moto/contract/common';
import { deliversTo } from '@moto/contract/delivery-area';
import { metresBetween } from '@moto/contract/geometry';
import { policy } from '@moto/contract/policy';
import type { BookingServices } from '../dispatch/services';
import { coarsePlaceAt } from '../jobs/jobs';
import type { Taker } from '../jobs/steps';
import type { Job, JobPlaces } from '../jobs/tables';
import { orNotFound, Problem } from '../platform/problem';
import { restaurantById } from '../restaurants/restaurants';
import { roadSeconds } from './road-time';
import { stepOrder } from './steps';

/** Nearer than this it is the same door, better marked, and the address line stays as the customer had it. */
const SAME_DOOR_M = 40;

export function pinOrigin({ drop, firstDrop }: JobPlaces): Point {
  return firstDrop ?? { lat: drop.lat, lng: drop.lng };
}

export function movePin(s: BookingServices, id: string, taker: Taker, to: Point): Promise<Job> {
  return stepOrder(s, id, 'move_pin', taker, async ({ tx, job, order }) => {
    const before = tx.cipher.open(job.places);
    const movedM = metresBetween(before.drop, to);
    if (movedM === 0) return 'unchanged';
    const firstDrop = pinOrigin(before);
    if (metresBetween(firstDrop, to) > policy.orders.pinMoveM) throw new Problem('pin_too_far');
    if (!deliversTo(await restaurantById(tx, order.restaurantId), to)) throw new Problem('outside_radius');
    const text = movedM < SAME_DOOR_M ? before.drop.text : orNotFound(tx.geo.reverse(to), 'off_map').text;
    const { lat, lng } = before.dropAtPickup ?? before.drop;
    const places = {
      ...before,
      firstDrop,
      ...(job.startedAt && { dropAtPickup: { lat, lng } }),
      drop: { ...before.drop, ...to, text },
    };
    return {
      job: { places: tx.cipher.seal(places), dropArea: coarsePlaceAt(tx, to) },
      order: { roadS: await roadSeconds(tx, places, tx.clock.now()) },
    };
  });
}
