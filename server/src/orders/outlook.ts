import type { Point } from '@moto/contract/common';
import type { DeliveryOutlook } from '@moto/contract/order-routes';
import { policy, SECOND } from '@moto/contract/policy';
import { isCourierInReach } from '../dispatch/couriers';
import type { GeoServices } from '../geo/geo';
import { slowdownAt } from '../geo/road-speeds';
import type { Platform } from '../platform/platform';
import { promisedMinutes } from '../restaurants/promise';
import type { RestaurantRow } from '../restaurants/tables';
import { routeIfAny } from './road-time';

/** What Checkout says before the order. Lists estimate the ride from the straight line, which is far out across water. */
export async function deliveryOutlook(
  s: Platform & GeoServices,
  restaurant: RestaurantRow,
  { lat, lng }: Partial<Point>,
): Promise<DeliveryOutlook> {
  const now = s.clock.now();
  const from = { lat: restaurant.lat, lng: restaurant.lng };
  const [inReach, slowdown, route] = await Promise.all([
    isCourierInReach(s, from),
    slowdownAt(s, now),
    lat === undefined || lng === undefined ? undefined : routeIfAny(s, from, { lat, lng }, now),
  ]);
  const etaMinutes = route && promisedMinutes(restaurant, route.durationS * slowdown * SECOND + policy.orders.visitMs);
  return { noCourier: !inReach, etaMinutes };
}
