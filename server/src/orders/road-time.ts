import type { GeoServices } from '../geo/geo';
import { estimatedRideS } from '../geo/travel-time';
import type { JobPlaces } from '../jobs/tables';
import type { Platform } from '../platform/platform';

/** Along the roads where the map has a route. An ETA is no reason to refuse a step, so otherwise it is estimated. */
export async function roadSeconds(
  s: Platform & GeoServices,
  { pickup, drop }: JobPlaces,
  departAt: Date,
): Promise<number> {
  const route = await s.geo
    .route(pickup, drop, departAt)
    .catch((err: unknown) => s.log.error({ err }, 'routing failed'));
  return Math.round(route?.durationS ?? estimatedRideS(pickup, drop, departAt));
}
