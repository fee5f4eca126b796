import { randomUUID } from 'node:crypto';
import type { MenuItem } from '@moto/contract/restaurants';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { LRUCache } from 'lru-cache';
import { onlyRow } from '../platform/database/database';
import { rowsBy } from '../platform/database/look-up';
import { transact, type Platform } from '../platform/platform';
import { guessArt } from './art-guess';
import { announceChange } from './restaurants';
import { indexForSearch } from './search';
import { searchable } from './searchable';
import { menuItems, PLAIN_ART, restaurants, type DishRow, type RestaurantRow } from './tables';
import { menuItemView } from './views';

const COVER_PICTURES = 4;
/** A statement's rows are converted in one go, during which no other request is served. */
const DISHES_A_STATEMENT = { read: 25, write: 100 };

export type NewMenuItem = Pick<MenuItem, 'section' | 'name' | 'priceKurus'> & Partial<Omit<MenuItem, 'photoUrl'>>;

function* batchesOf<Dish>(dishes: readonly Dish[], size: number): Generator<Dish[]> {
  for (let at = 0; at < dishes.length; at += size) yield dishes.slice(at, at + size);
}

async function readInBatches<Key>(keys: Key[], read: (key: Key) => Promise<DishRow[]>): Promise<DishRow[]> {
  const rows: DishRow[] = [];
  for (const batch of batchesOf(keys, DISHES_A_STATEMENT.read))
    rows.push(...(await Promise.all(batch.map(read))).flat());
  return rows;
}

const selectDish = rowsBy(menuItems, 'id');

/** In the menu's order. A section stands where its first dish does, and holds all of its dishes. */
export async function menuRows(s: Platform, restaurantId: string): Promise<DishRow[]> {
  const inOrder = await s.db
    .select({ id: menuItems.id })
    .from(menuItems)
    .where(eq(menuItems.restaurantId, restaurantId))
    .orderBy(sql`min(${menuItems.position}) over (partition by ${menuItems.section})`, menuItems.position);
  return readInBatches(inOrder, ({ id }) => selectDish(s, id));
}

export function optionCount({ optionGroups }: DishRow): number {
  return optionGroups.reduce((count, group) => count + group.options.length, 0);
}

/** Ordered dishes by id and menu version. Reading a full basket's options anew can take 30 ms of every checkout. */
const orderedDishes = new LRUCache<string, DishRow>({
  maxSize: 100_000,
  sizeCalculation: (dish) => 5 + optionCount(dish),
});

/** Those of the given items that are on this restaurant's menu, at least as new as the restaurant's row. */
export function dishesById(s: Platform, restaurant: RestaurantRow, ids: string[]): Promise<DishRow[]> {
  async function find(id: string): Promise<DishRow[]> {
    const key = `${restaurant.id} ${restaurant.menuVersion} ${id}`;
    const dish = orderedDishes.get(key) ?? (await selectDish(s, id))[0];
    if (dish?.restaurantId !== restaurant.id) return [];
    orderedDishes.set(key, dish);
    return [dish];
  }
  return readInBatches(ids, find);
}

export async function menuItemsById(s: Platform, restaurant: RestaurantRow, ids: string[]): Promise<MenuItem[]> {
  return (await dishesById(s, restaurant, ids)).map((row) => menuItemView(row, s.clock.now()));
}

/** Each section's first illustration comes before any section's second, so that the cover shows the menu's range. */
const coverArtOfMenu = sql`(
  select coalesce(jsonb_agg(art), '[]') from (
    select art from (
      select art, position, row_number() over (partition by section order by position) as place
      from ${menuItems} where restaurant_id = ${restaurants.id} and art not in (${PLAIN_ART}, ${restaurants.art})
    ) dishes group by art order by min(place), min(position) limit ${COVER_PICTURES}
  ) chosen)`;

/** Every change to a menu goes through here. Changes wait for each other, and the new version ends cached copies. */
export function changeMenu<Result>(
  s: Platform,
  restaurantId: string,
  change: (tx: Platform, versionBefore: number) => Promise<Result>,
): Promise<Result> {
  const mine = eq(restaurants.id, restaurantId);
  return transact(s, async (tx) => {
    const { version } = onlyRow(
      await tx.db.select({ version: restaurants.menuVersion }).from(restaurants).where(mine).for('no key update'),
    );
    const result = await change(tx, version);
    await tx.db
      .update(restaurants)
      .set({ menuVersion: version + 1, coverArt: coverArtOfMenu })
      .where(mine);
    await indexForSearch(tx, restaurantId);
    announceChange(tx, restaurantId);
    return result;
  });
}

export function newDishRow(restaurantId: string, position: number, dish: NewMenuItem): DishRow {
  return {
    id: randomUUID(),
    description: '',
    available: true,
    soldOutUntil: null,
    art: guessArt(dish),
    photoId: null,
    allergens: [],
    optionGroups: [],
    ...dish,
    restaurantId,
    position,
  };
}

export function nextPosition(menu: readonly DishRow[]): number {
  return Math.max(-1, ...menu.map(({ position }) => position)) + 1;
}

const dishColumns = Object.entries(getTableColumns(menuItems));
const fromExcluded = Object.fromEntries(
  dishColumns.map(([key]) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]),
);

/** Adds or replaces whole rows, inside `changeMenu`. Each batch travels as one JSON value. */
export async function writeDishes(tx: Platform, dishes: readonly DishRow[]): Promise<void> {
  const fields = dishColumns.map(([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`);
  for (const batch of batchesOf(dishes, DISHES_A_STATEMENT.write)) {
    const json = JSON.stringify(
      batch.map((dish) => ({ ...dish, foldedName: searchable(dish.name), foldedSection: searchable(dish.section) })),
    );
    await tx.db
      .insert(menuItems)
      .select(sql`select * from jsonb_to_recordset(${json}::text::jsonb) as dish(${sql.join(fields, sql`, `)})`)
      .onConflictDoUpdate({ target: menuItems.id, set: fromExcluded });
  }
}

/** Adds to the end of the menu. */
export function addMenuItems(s: Platform, restaurantId: string, items: NewMenuItem[]): Promise<MenuItem[]> {
  return changeMenu(s, restaurantId, async (tx) => {
    const first = nextPosition(await menuRows(tx, restaurantId));
    const rows = items.map((item, index) => newDishRow(restaurantId, first + index, item));
    await writeDishes(tx, rows);
    return rows.map((row) => menuItemView(row, tx.clock.now()));
  });
}
