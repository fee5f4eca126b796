import type { Point } from '@moto/contract/common';
import { metresBetween } from '@moto/contract/geometry';
import { inCity } from '../platform/local-time';

/** A motorcycle's door-to-door average on empty city streets. */
const FREE_FLOW_KMH = 30;
/** How much longer than the straight line the median ride is, among Istanbul's one-way streets. */
const DETOUR = 1.6;

/** Each step holds from its hour until the next: the share of the free-flow speed that traffic leaves. */
const weekday = { 0: 1, 6: 0.85, 7: 0.65, 8: 0.55, 9: 0.65, 10: 0.75, 16: 0.65, 17: 0.55, 20: 0.75, 22: 0.9 };
const weekend = { 0: 1, 9: 0.85, 12: 0.7, 21: 0.85 };

function trafficShare(at: Date): number {
  const local = inCity(at);
  const steps = local.getDay() === 0 || local.getDay() === 6 ? weekend : weekday;
  const hour = local.getHours();
  return Object.entries(steps).findLast(([from]) => Number(from) <= hour)?.[1] ?? 1;
}

/** What a ride of that many seconds on empty streets takes at that hour. */
export function inTraffic(freeFlowS: number, departAt: Date): number {
  return Math.round(freeFlowS / trafficShare(departAt));
}

/** Seconds to ride that far in the traffic of that hour. */
export function rideS(metres: number, departAt: Date): number {
  return inTraffic(metres / (FREE_FLOW_KMH / 3.6), departAt);
}

export function estimatedRoadM(from: Point, to: Point): number {
  return metresBetween(from, to) * DETOUR;
}

export function secondsPerStraightKm(departAt: Date): number {
  return rideS(1000 * DETOUR, departAt);
}

/** A quick estimate from the straight line, for lists where a route for each row would cost too much. */
export function estimatedRideS(from: Point, to: Point, departAt: Date): number {
  return rideS(estimatedRoadM(from, to), departAt);
}
