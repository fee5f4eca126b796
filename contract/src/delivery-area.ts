import type { Point } from './common';
import { metresBetween } from './geometry';

export interface DeliveryArea extends Point {
  radiusKm: number;
}

export function deliversTo(area: DeliveryArea, spot: Point): boolean {
  return metresBetween(area, spot) <= area.radiusKm * 1000;
}

/** Of the addresses within the restaurant's radius of both the restaurant and the device, the nearest to the device. */
export function autoSelectedAddress<Saved extends Point>(
  saved: readonly Saved[],
  area: DeliveryArea,
  device: Point,
): Saved | undefined {
  return saved
    .filter((each) => deliversTo(area, each) && deliversTo({ ...device, radiusKm: area.radiusKm }, each))
    .sort((a, b) => metresBetween(a, device) - metresBetween(b, device))[0];
}
