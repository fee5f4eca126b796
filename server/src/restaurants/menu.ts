import type { MenuItem } from '@moto/contract/restaurants';
import { and, eq, inArray, max, sql } from 'drizzle-orm';
import { onlyRow } from '../platform/database/database';
import { transact, type Platform } from '../platform/platform';
import { searchable } from './searchable';
import { menuItems, PLAIN_ART, restaurants, type MenuItemRow } from './tables';
import { menuItemView } from './views';

const COVER_PICTURES = 4;

export type NewMenuItem = Pick<MenuItem, 'section' | 'name' | 'priceKurus'> & Partial<Omit<MenuItem, 'photoUrl'>>;

/** In the menu's order. A section stands where its first dish does, and holds all of its dishes. */
export function menuRows(s: Platform, restaurantId: string): Promise<MenuItemRow[]> {
  return s.db
    .select()
    .from(menuItems)
    .where(eq(menuItems.restaurantId, restaurantId))
    .orderBy(sql`min(${menuItems.position}) over (partition by ${menuItems.section})`, menuItems.position);
}

/** Those of the given items that are on this restaurant's menu now. */
export async function menuItemsById(s: Platform, restaurantId: string, ids: string[]): Promise<MenuItem[]> {
  const rows = await s.db
    .select()
    .from(menuItems)
    .where(and(eq(menuItems.restaurantId, restaurantId), inArray(menuItems.id, ids)));
  return rows.map((row) => menuItemView(row, s.clock.now()));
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
    return result;
  });
}

/** Adds to the end of the menu. */
export function addMenuItems(s: Platform, restaurantId: string, items: NewMenuItem[]): Promise<MenuItem[]> {
  return changeMenu(s, restaurantId, async (tx) => {
    if (items.length === 0) return [];
    const { last } = onlyRow(
      await tx.db
        .select({ last: max(menuItems.position) })
        .from(menuItems)
        .where(eq(menuItems.restaurantId, restaurantId)),
    );
    const rows = await tx.db
      .insert(menuItems)
      .values(
        items.map((item, index) => ({
          ...item,
          restaurantId,
          foldedName: searchable(item.name),
          position: (last ?? -1) + 1 + index,
        })),
      )
      .returning();
    return rows.map((row) => menuItemView(row, tx.clock.now()));
  });
}
