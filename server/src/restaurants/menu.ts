import type { MenuItem } from '@moto/contract/restaurants';
import { and, eq, inArray } from 'drizzle-orm';
import type { Platform } from '../platform/platform';
import { menuItems } from './tables';

export type NewMenuItem = Pick<MenuItem, 'section' | 'name' | 'priceKurus'> & Partial<Omit<MenuItem, 'photoUrl'>>;

/** Those of the given items that are on this restaurant's menu now. */
export async function menuItemsById(s: Platform, restaurantId: string, ids: string[]): Promise<MenuItem[]> {
  const rows = await s.db
    .select()
    .from(menuItems)
    .where(and(eq(menuItems.restaurantId, restaurantId), inArray(menuItems.id, ids)));
  return rows.map((row) => ({ ...row, photoUrl: null }));
}

export async function addMenuItems(s: Platform, restaurantId: string, items: NewMenuItem[]): Promise<MenuItem[]> {
  const rows = await s.db
    .insert(menuItems)
    .values(items.map((item, position) => ({ ...item, restaurantId, position })))
    .returning();
  return rows.map((row) => ({ ...row, photoUrl: null }));
}
