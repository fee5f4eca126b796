import type { List } from '@moto/contract/common';
import type { DeskRestaurant, DeskRestaurantSummary, RestaurantChanges } from '@moto/contract/desk-restaurants';
import type { ParsedRequestOf } from '@moto/contract/routes';
import { hasContactDetails, withoutContactDetails } from '@moto/contract/text-filter';
import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import type { GeoServices } from '../geo/geo';
import { isUnderWay } from '../jobs/jobs';
import { jobs } from '../jobs/tables';
import { cursorId, pageOf } from '../platform/paging';
import type { Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { lockCategory } from '../restaurants/categories';
import { listed } from '../restaurants/opening';
import { restaurantById, updateRestaurant } from '../restaurants/restaurants';
import { indexForSearch, searchWordsOf } from '../restaurants/search';
import { searchable } from '../restaurants/searchable';
import { menuItems, restaurants, type RestaurantRow } from '../restaurants/tables';
import { teamView } from '../restaurants/team/team';
import { legalDetailsOf, ownRestaurantView } from '../restaurants/views';

type Query = ParsedRequestOf<'GET /desk/restaurants'>['query'];

const filters: Record<Query['filter'], SQL | undefined> = {
  all: undefined,
  listed,
  new: and(not(restaurants.published), not(restaurants.suspended), not(restaurants.closed)),
  suspended: and(eq(restaurants.suspended, true), not(restaurants.closed)),
  closed: eq(restaurants.closed, true),
};

function summaryView(s: Platform, row: RestaurantRow): DeskRestaurantSummary {
  const { suspended, closed, commissionPercent } = row;
  return { ...ownRestaurantView(row, s.clock.now()), suspended, closed, commissionPercent };
}

export async function deskRestaurants(s: Platform, query: Query): Promise<List<DeskRestaurantSummary>> {
  const { foldedName, id } = restaurants;
  const cursor = cursorId(query);
  const rows = await s.db
    .select()
    .from(restaurants)
    .where(
      and(
        filters[query.filter],
        ...searchWordsOf(query.q).map((word) => sql`strpos(${foldedName}, ${word}) > 0`),
        cursor
          ? sql`(${foldedName}, ${id}) > (select folded_name, id from ${restaurants} where id = ${cursor})`
          : undefined,
      ),
    )
    .orderBy(foldedName, id)
    .limit(query.limit + 1);
  return pageOf(
    rows.map((row) => summaryView(s, row)),
    query,
  );
}

function countRunningOrders(s: Platform, id: string): Promise<number> {
  return s.db.$count(jobs, and(eq(jobs.restaurantId, id), isUnderWay));
}

export async function deskRestaurantView(s: Platform, id: string): Promise<DeskRestaurant> {
  const row = await restaurantById(s, id);
  return {
    ...summaryView(s, row),
    ...legalDetailsOf(s, row),
    ...(await teamView(s, id)),
    reason: row.reason ? s.cipher.open(row.reason) : '',
    dishCount: await s.db.$count(menuItems, eq(menuItems.restaurantId, id)),
    runningOrders: await countRunningOrders(s, id),
  };
}

/** The caller holds the restaurant's lock. */
export async function changeRestaurant(
  tx: Platform & GeoServices,
  before: RestaurantRow,
  changes: RestaurantChanges,
): Promise<void> {
  const { name, category, lat, lng, radiusKm, suspended, closed, commissionPercent } = { ...before, ...changes };
  const { legalName, taxNumber, address } = { ...legalDetailsOf(tx, before), ...changes };
  const newlyBarred = (suspended && !before.suspended) || (closed && !before.closed);
  if (newlyBarred && !changes.reason) throw new Problem('reason_needed');
  if (hasContactDetails(changes.name ?? '', 'public')) throw new Problem('name_has_contact_details');
  const fields: Partial<RestaurantRow> = {
    ...{ name, foldedName: searchable(name), category, lat, lng, radiusKm, suspended, closed, commissionPercent },
    legalDetails: tx.cipher.seal({ legalName, taxNumber, address }),
  };
  if (category !== before.category) fields.art = (await lockCategory(tx, category)).art;
  if (changes.reason !== undefined) fields.reason = tx.cipher.seal(withoutContactDetails(changes.reason));
  if (!suspended && !closed) fields.reason = null;
  if (lat !== before.lat || lng !== before.lng) {
    // Their couriers would be sent to one place and measured against another.
    if ((await countRunningOrders(tx, before.id)) > 0) throw new Problem('orders_under_way');
    const { street, neighbourhood } = orNotFound(tx.geo.locality({ lat, lng }), 'off_map');
    Object.assign(fields, { street, neighbourhood });
  }
  await updateRestaurant(tx, before.id, fields);
  if (name !== before.name) await indexForSearch(tx, before.id);
}
