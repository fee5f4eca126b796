import type { GeoServices } from '../geo/geo';
import { estimatedRideS } from '../geo/travel-time';
import type { JobPlaces } from '../jobs/tables';

/** Along the roads where the map has a route. An ETA is no reason to refuse a step, so otherwise it is estimated. */
export async function roadSeconds({ geo }: GeoServices, { pickup, drop }: JobPlaces, departAt: Date): Promise<number> {
  const route = await geo.route(pickup, drop, departAt);
  return Math.round(route?.durationS ?? estimatedRideS(pickup, drop, departAt));
}
