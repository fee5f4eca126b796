import { metresBetween } from '@moto/contract/geometry';
import { policy, SECOND } from '@moto/contract/policy';
import { slowdownAt } from '../geo/road-speeds';
import { secondsPerStraightKm } from '../geo/travel-time';
import type { Platform } from '../platform/platform';
import type { Pace } from './planning/timetable';

/** A courier this close to a stop is at it. */
const ARRIVED_WITHIN_M = 60;

/** Planning tries thousands of legs, so it estimates each from the straight line and this hour's traffic. */
export async function currentPace(s: Platform): Promise<Pace> {
  const now = s.clock.now();
  const msPerMetre = (secondsPerStraightKm(now) * (await slowdownAt(s, now)) * SECOND) / 1000;
  return {
    rideMs(from, to) {
      const metres = metresBetween(from, to);
      return metres <= ARRIVED_WITHIN_M ? 0 : Math.round(metres * msPerMetre);
    },
    pickupMs: policy.orders.visitMs,
    dropMs: policy.orders.visitMs,
  };
}
