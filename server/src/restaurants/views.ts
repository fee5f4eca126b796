import type { Restaurant } from '@moto/contract/restaurants';
import type { RestaurantRow } from './tables';

/** What an order shows of its restaurant. */
export function restaurantSummary(
  row: RestaurantRow,
): Pick<Restaurant, 'name' | 'art' | 'photoUrl' | 'area' | 'lat' | 'lng' | 'radiusKm'> {
  const { name, art, lat, lng, radiusKm } = row;
  return { name, art, lat, lng, radiusKm, photoUrl: null, area: `${row.street}, ${row.neighbourhood}` };
}
