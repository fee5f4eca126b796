import { isDeepStrictEqual } from 'node:util';
import type { Door, DoorDetails } from '@moto/contract/addresses';
import type { Point } from '@moto/contract/common';
import { deliversTo } from '@moto/contract/delivery-area';
import { describesDoor, lineBeside, withNumberInBuilding } from '@moto/contract/door-rules';
import { metresBetween } from '@moto/contract/geometry';
import { policy } from '@moto/contract/policy';
import { doorWithoutContactDetails } from '@moto/contract/text-filter';
import type { BookingServices } from '../dispatch/services';
import type { Geo } from '../geo/geo';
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

/** The map names the new spot. Whatever the customer typed stays, a house number in the address line included. */
function movedDoor(geo: Geo, door: Door, to: Point): Door {
  if (metresBetween(door, to) < SAME_DOOR_M) return { ...door, ...to };
  const { text } = orNotFound(geo.reverse(to), 'off_map');
  const namedByMap = geo.reverse(door)?.text === door.text;
  const { building } = namedByMap ? door : withNumberInBuilding(door);
  return { ...door, ...to, building, text: lineBeside(building, text) };
}

export function movePin(s: BookingServices, id: string, taker: Taker, to: Point): Promise<Job> {
  return stepOrder(s, id, 'move_pin', taker, async ({ tx, job, order }) => {
    const before = tx.cipher.open(job.places);
    if (metresBetween(before.drop, to) === 0) return 'unchanged';
    const firstDrop = pinOrigin(before);
    if (metresBetween(firstDrop, to) > policy.orders.pinMoveM) throw new Problem('pin_too_far');
    if (!deliversTo(await restaurantById(tx, order.restaurantId), to)) throw new Problem('outside_radius');
    const { lat, lng } = before.dropAtPickup ?? before.drop;
    const places = {
      ...before,
      firstDrop,
      ...(job.startedAt && { dropAtPickup: { lat, lng } }),
      drop: movedDoor(tx.geo, before.drop, to),
    };
    return {
      job: { places: tx.cipher.seal(places), dropArea: coarsePlaceAt(tx, to) },
      order: { roadS: await roadSeconds(tx, places, tx.clock.now()) },
    };
  });
}

export function editDoor(s: BookingServices, id: string, taker: Taker, details: DoorDetails): Promise<Job> {
  return stepOrder(s, id, 'edit_door', taker, ({ tx, job }) => {
    const before = tx.cipher.open(job.places);
    const { building, floor, flat, note } = details;
    const text = lineBeside(building, before.drop.text);
    const drop = { ...before.drop, ...doorWithoutContactDetails({ text, building, floor, flat, note }) };
    if (isDeepStrictEqual(drop, before.drop)) return 'unchanged';
    requireDoor(tx.geo, drop);
    return { job: { places: tx.cipher.seal({ ...before, drop, editedSincePickup: job.startedAt !== null }) } };
  });
}

/** The middle of a district is somewhere to deliver to only with a building or directions. */
export function requireDoor(geo: Geo, door: Door): void {
  if (!describesDoor(door) && geo.isAreaCentre(door)) throw new Problem('door_needed');
}
