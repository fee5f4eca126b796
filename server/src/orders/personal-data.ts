import type { Party } from '@moto/contract/jobs';
import { HOUR } from '@moto/contract/policy';
import { eq, inArray } from 'drizzle-orm';
import { jobsOf } from '../jobs/jobs';
import { jobIdsWhere } from '../jobs/personal-data';
import { jobs } from '../jobs/tables';
import { allPages, pageOf } from '../platform/paging';
import type { PersonalData } from '../platform/personal-data';
import type { Platform } from '../platform/platform';
import { eraseDoorPhotos, eraseOldDoorPhotos, exportDoorPhotos } from './door-photos';
import { loadOrders, type OrderRow } from './queries';
import { orders } from './tables';
import { customerView, restaurantView } from './views';

function allOrders<View extends { id: string }>(
  s: Platform,
  partyId: string,
  side: Party,
  view: (s: Platform, row: OrderRow) => View,
): Promise<View[]> {
  return allPages(async (page) => {
    const rows = await loadOrders(s, jobsOf(partyId, side, page), page.limit + 1);
    const views = rows.map((row) => view(s, row));
    return pageOf(views, page);
  });
}

export const ordersData: PersonalData = {
  tables: [{ table: orders, exported: 'orders', erased: 'erase', aged: 'expire' }],
  async export(s, userId, { restaurant = null, branches = [] }) {
    const withOrders = async (owned: (typeof branches)[number]): Promise<typeof owned> => ({
      ...owned,
      orders: await allOrders(s, owned.id, 'restaurant', restaurantView),
    });
    return {
      orders: await allOrders(s, userId, 'customer', customerView),
      doorPhotos: await exportDoorPhotos(s, userId),
      restaurant: restaurant && (await withOrders(restaurant)),
      branches: await Promise.all(branches.map(withOrders)),
    };
  },
  async erase(tx, { userId }) {
    await eraseDoorPhotos(tx, eq(jobs.customerId, userId));
    await tx.db
      .update(orders)
      .set({ addressId: null, notes: null })
      .where(inArray(orders.id, jobIdsWhere(tx, eq(jobs.customerId, userId))));
  },
  expire: { everyMs: HOUR, run: eraseOldDoorPhotos },
};
