import type { List, Point } from '@moto/contract/common';
import { METRES_PER_DEGREE, shifted } from '@moto/contract/geometry';
import { MAX_RADIUS_KM, type ListedRestaurant } from '@moto/contract/restaurants';
import type { ParsedRequestOf } from '@moto/contract/routes';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { estimatedRideS } from '../geo/travel-time';
import { nearestTo, projected, roughlyWithin } from '../platform/database/nearness';
import { cursorId, pageOf } from '../platform/paging';
import type { Platform } from '../platform/platform';
import { isFavouriteOf } from './favourites';
import { openAt } from './opening';
import { search } from './search';
import { restaurants } from './tables';
import { restaurantView } from './views';

type Query = ParsedRequestOf<'GET /restaurants'>['query'];

const position = projected(restaurants);

/** Over a delivery radius this is within a centimetre of the great-circle distance that checkout measures. */
function metresTo(to: Point): SQL {
  return sql`(${nearestTo(position, to)}) * cos(radians((${restaurants.lat} + ${to.lat}) / 2)) * ${METRES_PER_DEGREE}`;
}

function sortKey(query: Query, now: Date): SQL {
  if (query.sort === 'name') return sql`${restaurants.foldedName}`;
  if (query.sort === 'nearest') return nearestTo(position, query);
  const secondsPerKm = estimatedRideS(query, shifted(query, 1000, 0), now);
  return sql`${restaurants.preparationMinutes} * 60 + ${metresTo(query)} / 1000 * ${secondsPerKm}`;
}

export async function listRestaurants(s: Platform, userId: string, query: Query): Promise<List<ListedRestaurant>> {
  const now = s.clock.now();
  const matching = await search(s, query.q ?? '', now);
  const key = sortKey(query, now);
  const cursor = cursorId(query);
  const wanted = and(
    matching?.shortlist
      ? inArray(restaurants.id, matching.shortlist)
      : roughlyWithin(position, query, MAX_RADIUS_KM * 1000),
    sql`${metresTo(query)} <= ${restaurants.radiusKm} * 1000`,
    openAt(now),
    query.category && eq(restaurants.category, query.category),
    query.favourites ? isFavouriteOf(userId) : undefined,
    matching?.finds,
    cursor === undefined
      ? undefined
      : sql`(${key}, ${restaurants.id}) > (select ${key}, id from ${restaurants} where id = ${cursor})`,
  );
  // A second sort key would stop the GiST index from giving the order, so ties are fetched whole and settled outside.
  const firstIds = sql`select id from ${restaurants} where ${wanted}
    order by ${key} fetch first ${sql.raw(String(query.limit + 1))} rows with ties`;
  const rows = await s.db
    .select({
      row: restaurants,
      favourite: isFavouriteOf(userId),
      matchedDishes: sql<string[]>`${matching?.dishes ?? sql`'[]'::jsonb`}`,
    })
    .from(restaurants)
    .where(sql`${restaurants.id} = any(array(${firstIds}))`)
    .orderBy(key, restaurants.id)
    .limit(query.limit + 1);
  return pageOf(
    rows.map(({ row, favourite, matchedDishes }) => ({ matchedDishes, ...restaurantView(row, favourite, now, query) })),
    query,
  );
}
