import type { Party } from '@moto/contract/jobs';
import { eq, inArray, sql } from 'drizzle-orm';
import { jobsOf } from '../jobs/jobs';
import { jobIdsWhere, mapJsonArray } from '../jobs/personal-data';
import { jobs } from '../jobs/tables';
import { allPages, pageOf } from '../platform/paging';
import type { PersonalData } from '../platform/personal-data';
import type { Platform } from '../platform/platform';
import { loadOrders, type OrderRow } from './queries';
import { orders } from './tables';
import { customerView, restaurantView } from './views';

function allOrders<View extends { id: string }>(
  s: Platform,
  userId: string,
  side: Party,
  view: (s: Platform, row: OrderRow) => View,
): Promise<View[]> {
  return allPages(async (page) => {
    const rows = await loadOrders(s, jobsOf(userId, side, page), page.limit + 1);
    const views = rows.map((row) => view(s, row));
    return pageOf(views, page);
  });
}

export const ordersData: PersonalData = {
  tables: [{ table: orders, exported: 'orders', erased: 'erase', aged: 'kept' }],
  export: async (s, userId, { restaurant }) => ({
    orders: await allOrders(s, userId, 'customer', customerView),
    ...(restaurant && {
      restaurant: { ...restaurant, orders: await allOrders(s, userId, 'restaurant', restaurantView) },
    }),
  }),
  async erase(tx, { userId }) {
    await tx.db
      .update(orders)
      .set({ addressId: null, note: '', items: mapJsonArray(orders.items, sql`entry || '{"note": ""}'`) })
      .where(inArray(orders.id, jobIdsWhere(tx, eq(jobs.customerId, userId))));
  },
};
