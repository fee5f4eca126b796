import type { List, Point } from '@moto/contract/common';
import { METRES_PER_DEGREE } from '@moto/contract/geometry';
import { MAX_RADIUS_KM, type ListedRestaurant } from '@moto/contract/restaurants';
import type { ParsedRequestOf } from '@moto/contract/routes';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { slowdownAt } from '../geo/road-speeds';
import { secondsPerStraightKm } from '../geo/travel-time';
import { nearestTo, projected, roughlyWithin } from '../platform/database/nearness';
import { cursorId, pageOf } from '../platform/paging';
import type { Platform } from '../platform/platform';
import { isFavouriteOf } from './favourites';
import { listed, openAt, opensAfter } from './opening';
import { correctTypos, search, searchWordsOf, type MatchedDish } from './search';
import { restaurants } from './tables';
import { photoUrlOf, restaurantView, type Destination } from './views';

type Asked = ParsedRequestOf<'GET /restaurants'>['query'];
type Query = Asked & Destination;

const position = projected(restaurants);

/** Over a delivery radius this is within a centimetre of the great-circle distance that checkout measures. */
function metresTo(to: Point): SQL {
  return sql`(${nearestTo(position, to)}) * cos(radians((${restaurants.lat} + ${to.lat}) / 2)) * ${METRES_PER_DEGREE}`;
}

function sortKey(query: Query, now: Date): SQL {
  if (query.sort === 'name') return sql`${restaurants.foldedName}`;
  // Averages differ by a tenth or more, so the distance only settles ties. Those with none come last.
  if (query.sort === 'rating') return sql`${metresTo(query)} / 1e6 - coalesce(${restaurants.ratingAvg}, 0)`;
  if (query.sort === 'nearest') return nearestTo(position, query);
  const secondsPerKm = secondsPerStraightKm(now) * query.slowdown;
  const { preparationMinutes, overUsualMinutes, courierWaitMinutes } = restaurants;
  return sql`(${preparationMinutes} + ${overUsualMinutes} + ${courierWaitMinutes}) * 60 + ${metresTo(query)} / 1000 * ${secondsPerKm}`;
}

/** One row more than a page, in the order asked for. */
async function firstRestaurants(
  s: Platform,
  userId: string,
  query: Query,
  wanted: SQL | undefined,
  dishes = sql`'[]'::jsonb`,
): Promise<ListedRestaurant[]> {
  const now = s.clock.now();
  const key = sortKey(query, now);
  // A second sort key would stop the GiST index from giving the order, so ties are fetched whole and settled outside.
  const firstIds = sql`select id from ${restaurants} where ${wanted}
    order by ${key} fetch first ${sql.raw(String(query.limit + 1))} rows with ties`;
  const rows = await s.db
    .select({ row: restaurants, favourite: isFavouriteOf(userId), matched: sql<MatchedDish[]>`${dishes}` })
    .from(restaurants)
    .where(sql`${restaurants.id} = any(array(${firstIds}))`)
    .orderBy(key, restaurants.id)
    .limit(query.limit + 1);
  return rows.map(({ row, favourite, matched }) => ({
    ...restaurantView(row, favourite, now, query),
    matchedDishes: matched.map(({ name }) => name),
    matches: matched.length > 0 ? matched.map((dish) => ({ ...dish, photoUrl: photoUrlOf(dish) })) : undefined,
  }));
}

async function findRestaurants(
  s: Platform,
  userId: string,
  query: Query,
  words: string[],
): Promise<ListedRestaurant[]> {
  const now = s.clock.now();
  const matching = words.length > 0 ? await search(s, words, now) : undefined;
  const key = sortKey(query, now);
  const cursor = cursorId(query);
  const wanted = and(
    matching?.shortlist
      ? inArray(restaurants.id, matching.shortlist)
      : roughlyWithin(position, query, MAX_RADIUS_KM * 1000),
    sql`${metresTo(query)} <= ${restaurants.radiusKm} * 1000`,
    query.category ? eq(restaurants.category, query.category) : undefined,
    query.favourites ? isFavouriteOf(userId) : undefined,
  );
  const afterCursor =
    cursor === undefined
      ? undefined
      : sql`(${key}, ${restaurants.id}) > (select ${key}, id from ${restaurants} where id = ${cursor})`;
  const open = await firstRestaurants(
    s,
    userId,
    query,
    and(wanted, query.later ? opensAfter(now) : openAt(now), matching?.finds, afterCursor),
    matching?.dishes,
  );
  if (!matching || query.later || open.length >= query.limit) return open;

  // Someone who types a closed restaurant's name wants to know when it opens. Those fill up the last page.
  const closed = await firstRestaurants(
    s,
    userId,
    query,
    and(wanted, listed, sql`not ${openAt(now)}`, matching.findsByName),
  );
  return [...open, ...closed].slice(0, query.limit);
}

export async function listRestaurants(s: Platform, userId: string, asked: Asked): Promise<List<ListedRestaurant>> {
  const query = { ...asked, slowdown: await slowdownAt(s, s.clock.now()) };
  const words = searchWordsOf(query.q ?? '');
  const asTyped = await findRestaurants(s, userId, query, words);
  const corrected = asTyped.length === 0 && words.length > 0 ? await correctTypos(s, words) : undefined;
  return pageOf(corrected ? await findRestaurants(s, userId, query, corrected) : asTyped, query);
}
