import type { Trip } from '@moto/contract/fares';
import { policy } from '@moto/contract/policy';

type FarePart = [name: 'base' | 'distance' | 'time' | 'minimum' | 'adjustment', kurus: number];

/** A fare, itemised so that its parts add up to it exactly. */
export function fareParts({ distanceM, durationS, fareKurus }: Trip & { fareKurus: number }): FarePart[] {
  const { baseKurus, perKmKurus, perMinuteKurus, minimumKurus } = policy.rides;
  const distance = Math.round((perKmKurus * distanceM) / 1000);
  const time = Math.round((perMinuteKurus * durationS) / 60);
  const rest = fareKurus - baseKurus - distance - time;
  // The fare was rounded once and these twice, so they can be a kuruş apart.
  const rounding = Math.abs(rest) <= 1 ? rest : 0;
  const parts: FarePart[] = [
    ['base', baseKurus],
    ['distance', distance],
    ['time', time + rounding],
  ];
  return rest === rounding
    ? parts
    : [...parts, [fareKurus === minimumKurus && rest > 0 ? 'minimum' : 'adjustment', rest]];
}
