import { policy } from './policy';

export interface Trip {
  distanceM: number;
  durationS: number;
}

/** From exact metres and seconds, rounded once. */
export function fareKurusFor({ distanceM, durationS }: Trip): number {
  const { baseKurus, perKmKurus, perMinuteKurus, minimumKurus } = policy.rides;
  // Over one common denominator the sum is a whole number, so a half kuruş is never lost to floating point.
  const variable = Math.round((perKmKurus * distanceM * 60 + perMinuteKurus * durationS * 1000) / 60_000);
  return Math.max(minimumKurus, baseKurus + variable);
}

/** The estimate stands unless the distance ridden is more than 120% of it. A detour never lowers the fare. */
export function finalFareKurus(estimate: Trip, actual: Trip): number {
  const estimated = fareKurusFor(estimate);
  const detoured = actual.distanceM * 100 > estimate.distanceM * policy.rides.refareAbovePercent;
  return detoured ? Math.max(estimated, fareKurusFor(actual)) : estimated;
}
