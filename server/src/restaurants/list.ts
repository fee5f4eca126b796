import type { List, Point } from '@moto/contract/common';
import { METRES_PER_DEGREE, shifted } from '@moto/contract/geometry';
import { MAX_RADIUS_KM, type ListedRestaurant } from '@moto/contract/restaurants';
import type { ParsedRequestOf } from '@moto/contract/routes';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { estimatedRideS } from '../geo/travel-time';
import { nearestTo, projected, roughlyWithin } from '../platform/database/nearness';
import { cursorId, pageOf } from '../platform/paging';
import type { Platform } from '../platform/platform';
import { isFavouriteOf } from './favourites';
import { openAt } from './opening';
import { searchable } from './searchable';
import { menuItems, restaurants } from './tables';
import { restaurantView } from './views';

type Query = ParsedRequestOf<'GET /restaurants'>['query'];

const MATCHED_DISHES = 3;
const SEARCH_WORDS = 8;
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

/** Each word must be in the restaurant's name, or all the rest in one dish: `közde ayran` finds Közde's ayran. */
function search(words: string[], now: Date): { finds: SQL; dishes: SQL<string[]> } {
  const inName = (word: string): SQL => sql`strpos(${restaurants.foldedName}, ${word}) > 0`;
  const inDish = (word: string): SQL => sql`strpos(dish.folded_name, ${word}) > 0`;
  const matchingDishes = sql`from ${menuItems} dish
    where dish.restaurant_id = ${restaurants.id} and dish.available
      and (dish.sold_out_until is null or dish.sold_out_until <= ${now.toISOString()})
      and (${sql.join(words.map(inDish), sql` or `)})
      and ${and(...words.map((word) => sql`(${inDish(word)} or ${inName(word)})`))}`;
  return {
    finds: sql`(${and(...words.map(inName))} or exists (select ${matchingDishes}))`,
    dishes: sql`to_jsonb(array(select dish.name ${matchingDishes} order by dish.position limit ${MATCHED_DISHES}))`,
  };
}

export async function listRestaurants(s: Platform, userId: string, query: Query): Promise<List<ListedRestaurant>> {
  const now = s.clock.now();
  const words = searchable(query.q ?? '')
    .split(' ', SEARCH_WORDS)
    .filter(Boolean);
  const matching = words.length > 0 ? search(words, now) : undefined;
  const key = sortKey(query, now);
  const cursor = cursorId(query);
  const wanted = and(
    roughlyWithin(position, query, MAX_RADIUS_KM * 1000),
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
    rows.map(({ row, favourite, matchedDishes }) => ({ ...restaurantView(row, favourite, now, query), matchedDishes })),
    query,
  );
}
