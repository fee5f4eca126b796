import { percentOf } from './percent';
import { policy } from './policy';
import type { FareLine } from './rides';
import type { FareRates } from './tariff';

export interface Trip {
  distanceM: number;
  durationS: number;
}

/** From exact metres and seconds, rounded once. */
export function fareKurusFor({ distanceM, durationS }: Trip, rates: FareRates): number {
  // Over one common denominator the sum is a whole number, so a half kuruş is never lost to floating point.
  const variable = Math.round(
    (rates.farePerKmKurus * distanceM * 60 + rates.farePerMinuteKurus * durationS * 1000) / 60_000,
  );
  return Math.max(rates.minimumFareKurus, rates.fareBaseKurus + variable);
}

/** The estimate stands unless the distance ridden is more than 120% of it. A detour never lowers the fare. */
export function finalFareKurus(estimate: Trip, actual: Trip, rates: FareRates): number {
  const estimated = fareKurusFor(estimate, rates);
  const detoured = actual.distanceM * 100 > estimate.distanceM * policy.rides.refareAbovePercent;
  return detoured ? Math.max(estimated, fareKurusFor(actual, rates)) : estimated;
}

export function driverShareKurus(fareKurus: number, rates: FareRates): number {
  return fareKurus - percentOf(fareKurus, rates.fareSharePercent);
}

/** A fare, itemised so that its lines add up to it exactly. */
export function fareLinesOf({ distanceM, durationS }: Trip, fareKurus: number, rates: FareRates): FareLine[] {
  const distance = Math.round((rates.farePerKmKurus * distanceM) / 1000);
  const time = Math.round((rates.farePerMinuteKurus * durationS) / 60);
  const rest = fareKurus - rates.fareBaseKurus - distance - time;
  // The fare was rounded once and these twice, so they can be a kuruş apart.
  const rounding = Math.abs(rest) <= 1 ? rest : 0;
  const lines: FareLine[] = [
    { name: 'base', amountKurus: rates.fareBaseKurus },
    { name: 'distance', amountKurus: distance },
    { name: 'time', amountKurus: time + rounding },
  ];
  if (rest === rounding) return lines;
  return [
    ...lines,
    { name: fareKurus === rates.minimumFareKurus && rest > 0 ? 'minimum' : 'adjustment', amountKurus: rest },
  ];
}
