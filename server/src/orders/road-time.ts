import type { Point } from '@moto/contract/common';
import type { RoadRoute } from '@moto/contract/geo';
import { metresBetween } from '@moto/contract/geometry';
import type { Tariff } from '@moto/contract/tariff';
import type { GeoServices } from '../geo/geo';
import { estimatedRideS } from '../geo/travel-time';
import type { JobPlaces } from '../jobs/tables';
import type { Platform } from '../platform/platform';

/** A router that fails counts as having no route. */
export async function routeIfAny(
  s: Platform & GeoServices,
  from: Point,
  to: Point,
  departAt: Date,
): Promise<RoadRoute | undefined> {
  try {
    return await s.geo.route(from, to, departAt);
  } catch (err) {
    s.log.error({ err }, 'routing failed');
    return undefined;
  }
}

/** Along the roads where the map has a route. An ETA is no reason to refuse a step, so otherwise it is estimated. */
export async function roadSeconds(
  s: Platform & GeoServices,
  { pickup, drop }: JobPlaces,
  departAt: Date,
): Promise<number> {
  const route = await routeIfAny(s, pickup, drop, departAt);
  return Math.round(route?.durationS ?? estimatedRideS(pickup, drop, departAt));
}

/** The checkout waits for a route only if the tariff pays by distance. With no route, the straight line counts. */
export async function courierPayKurus(
  s: Platform & GeoServices,
  tariff: Tariff,
  from: Point,
  to: Point,
): Promise<number> {
  const { courierPayKurus: flatKurus, courierPerKmKurus } = tariff;
  if (courierPerKmKurus === 0) return flatKurus;
  const distanceM = (await routeIfAny(s, from, to, s.clock.now()))?.distanceM ?? metresBetween(from, to);
  return flatKurus + Math.round((courierPerKmKurus * distanceM) / 1000);
}
