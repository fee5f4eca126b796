import type { List } from '@moto/contract/common';
import type { Party } from '@moto/contract/jobs';
import type { MyData } from '@moto/contract/privacy';
import { and, eq, type SQL } from 'drizzle-orm';
import { userById } from '../accounts/accounts';
import { addressesOf } from '../addresses/addresses';
import { pastJobs } from '../dispatch/driver-home';
import type { DispatchServices } from '../dispatch/services';
import { applicationView, findFile } from '../drivers/application/file';
import { blocksBy } from '../feedback/blocks';
import { ratingsBy } from '../feedback/ratings';
import { jobsOf } from '../jobs/jobs';
import { loadOrders } from '../orders/queries';
import { customerView, restaurantView } from '../orders/views';
import { methodsOf } from '../payments/methods';
import type { PaymentServices } from '../payments/services';
import { pageOf, type Page } from '../platform/paging';
import { readPicture } from '../platform/pictures';
import type { Platform } from '../platform/platform';
import { isFavouriteOf } from '../restaurants/favourites';
import { menuRows } from '../restaurants/menu';
import { restaurants } from '../restaurants/tables';
import { ownDishView, ownRestaurantView } from '../restaurants/views';
import { loadRides } from '../rides/queries';
import { passengerView } from '../rides/views';
import { tickets } from '../support/tables';
import { threadOf, ticketsAfter, ticketSummaries } from '../support/views';

export type ExportServices = DispatchServices & PaymentServices;

export const EXPORT_PAGE = 100;

async function everyPage<Item>(read: (page: Page) => Promise<List<Item>>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await read({ cursor, limit: EXPORT_PAGE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

function everyJob<Row, View extends { id: string }>(
  s: Platform,
  [userId, side]: [string, Party],
  load: (s: Platform, where: SQL, limit: number) => Promise<Row[]>,
  view: (s: Platform, row: Row) => View,
): Promise<View[]> {
  return everyPage(async (page) => {
    const rows = await load(s, jobsOf(userId, side, page), page.limit + 1);
    const views = rows.map((row) => view(s, row));
    return pageOf(views, page);
  });
}

async function ticketsOf(s: Platform, userId: string): Promise<MyData['tickets']> {
  const summaries = await everyPage(async (page) =>
    pageOf(await ticketSummaries(s, and(eq(tickets.userId, userId), ticketsAfter(page)), page.limit + 1), page),
  );
  return Promise.all(summaries.map(async (summary) => ({ ...summary, messages: await threadOf(s, summary.id) })));
}

async function drivingOf(s: DispatchServices, userId: string): Promise<MyData['driving']> {
  const file = await findFile(s, userId);
  if (!file) return null;
  const photos = [];
  for (const { id, pictureId } of [{ id: 'portrait', pictureId: file.driver.portraitId }, ...file.documents]) {
    const webp = pictureId && (await readPicture(s, pictureId));
    if (webp) photos.push({ of: id, dataUrl: `data:image/webp;base64,${webp.toString('base64')}` });
  }
  return {
    application: applicationView(s, file),
    photos,
    ratingAvg: file.driver.ratingAvg,
    pastJobs: await everyPage((page) => pastJobs(s, userId, page)),
  };
}

async function restaurantOf(s: Platform, userId: string): Promise<MyData['restaurant']> {
  const [restaurant] = await s.db.select().from(restaurants).where(eq(restaurants.partnerId, userId));
  if (!restaurant) return null;
  const now = s.clock.now();
  return {
    ...ownRestaurantView(restaurant, now),
    menu: (await menuRows(s, restaurant.id)).map((dish) => ownDishView(dish, now)),
    orders: await everyJob(s, [userId, 'restaurant'], loadOrders, restaurantView),
  };
}

/** Made from the views of the user's own screens, so it can hold nothing that those do not. */
export async function exportData(s: ExportServices, userId: string): Promise<MyData> {
  const user = await userById(s, userId);
  const favourites = await s.db.select({ name: restaurants.name }).from(restaurants).where(isFavouriteOf(userId));
  return {
    exportedAt: s.clock.now().toISOString(),
    account: { ...user, createdAt: user.createdAt.toISOString() },
    addresses: await addressesOf(s, userId),
    paymentMethods: await methodsOf(s, userId),
    favouriteRestaurants: favourites.map(({ name }) => name),
    orders: await everyJob(s, [userId, 'customer'], loadOrders, customerView),
    rides: await everyJob(s, [userId, 'customer'], loadRides, passengerView),
    ratingsGiven: await ratingsBy(s, userId),
    blocks: await blocksBy(s, userId),
    tickets: await ticketsOf(s, userId),
    driving: await drivingOf(s, userId),
    restaurant: await restaurantOf(s, userId),
  };
}
