import type { Point } from '@moto/contract/common';
import { restaurant, restaurantPage, type MenuItem, type RestaurantPage } from '@moto/contract/restaurants';
import { LRUCache } from 'lru-cache';
import type { Platform } from '../platform/platform';
import { isFavourite } from './favourites';
import { menuRows } from './menu';
import { restaurantById } from './restaurants';
import type { RestaurantRow } from './tables';
import { isSoldOut, menuItemView, restaurantView } from './views';

const CACHE_BYTES = 20_000_000;

interface KeptMenu {
  version: number;
  /** When the first sold-out dish comes back. */
  goodUntil: number;
  items: MenuItem[];
  /** The end of the page's JSON, from the menu on. */
  json: Buffer;
}

type ReadPage = (id: string, userId: string, to: Point | undefined) => Promise<{ page: RestaurantPage; json: Buffer }>;

/**
 * The most read answer of all, so each process keeps menus ready as JSON. Every read still fetches the restaurant's
 * row with its menu version, which makes a change on any process show at once.
 */
export function createPageReader(s: Platform): ReadPage {
  const menus = new LRUCache<string, KeptMenu>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ json }) => json.length,
  });

  async function menuOf({ id, menuVersion }: RestaurantRow, now: Date): Promise<KeptMenu> {
    const kept = menus.get(id);
    if (kept?.version === menuVersion && +now < kept.goodUntil) return kept;
    const rows = await menuRows(s, id);
    const items = restaurantPage.shape.menu.parse(rows.map((row) => menuItemView(row, now)));
    const goodUntil = Math.min(...rows.filter((row) => isSoldOut(row, now)).map((row) => Number(row.soldOutUntil)));
    const menu = { version: menuVersion, goodUntil, items, json: Buffer.from(`,"menu":${JSON.stringify(items)}}`) };
    menus.set(id, menu);
    return menu;
  }

  return async (id, userId, to) => {
    const now = s.clock.now();
    const [row, favourite] = await Promise.all([restaurantById(s, id), isFavourite(s, userId, id)]);
    const head = restaurant.parse(restaurantView(row, favourite, now, to));
    const menu = await menuOf(row, now);
    const json = Buffer.concat([Buffer.from(JSON.stringify(head).slice(0, -1)), menu.json]);
    return { page: { menu: menu.items, ...head }, json };
  };
}
