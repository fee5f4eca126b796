import type { Point } from '@moto/contract/common';
import { HOUR } from '@moto/contract/policy';
import { restaurantPage, type MenuItem, type RestaurantPage } from '@moto/contract/restaurants';
import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { slowdownAt } from '../geo/road-speeds';
import { encodeJson, type EncodedJson } from '../platform/http/encoded-json';
import type { Platform } from '../platform/platform';
import { Problem } from '../platform/problem';
import { isFavourite } from './favourites';
import { menuRows } from './menu';
import { restaurantById } from './restaurants';
import { popularDishes, type RestaurantRow } from './tables';
import { isSoldOut, menuItemView, restaurantView } from './views';

const CACHE_BYTES = 64_000_000;
/** The most ordered dishes change without a new menu version. */
const KEPT_MS = HOUR;

interface CachedMenu {
  version: number;
  /** At the latest, when the first sold-out dish comes back. */
  validUntil: number;
  json: EncodedJson<MenuItem[]>;
}

type ReadPage = (
  id: string,
  userId: string,
  to: Point | undefined,
  knownMenu?: string,
) => Promise<EncodedJson<RestaurantPage>>;

/** Customers see sold-out dishes, and not those that are off sale. */
async function buildMenu(s: Platform, restaurantId: string): Promise<CachedMenu> {
  // The version is read first, so the dishes are at least as new as it says.
  const { menuVersion: version } = await restaurantById(s, restaurantId);
  const rows = (await menuRows(s, restaurantId)).filter((row) => row.available);
  const [popular] = await s.db.select().from(popularDishes).where(eq(popularDishes.restaurantId, restaurantId));
  const ranks = new Map(popular?.menuItemIds.map((id, index) => [id, index + 1]));
  const now = s.clock.now();
  const validUntil = Math.min(
    +now + KEPT_MS,
    ...rows.filter((row) => isSoldOut(row, now)).map((row) => Number(row.soldOutUntil)),
  );
  const items = rows.map((row) => ({ ...menuItemView(row, now), popularRank: ranks.get(row.id) }));
  return { version, validUntil, json: await encodeJson(restaurantPage.shape.menu, items) };
}

/**
 * This is the most read answer of all, so each process keeps menus ready as JSON. Every read still fetches the
 * restaurant's row with its menu version, which makes a change on any process show at once.
 */
export function createPageReader(s: Platform): ReadPage {
  const cache = new LRUCache<string, CachedMenu>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ json }) => json.byteLength,
  });
  const builds = new Map<string, Promise<CachedMenu>>();

  /** A menu has one build under way at most, which all its readers share. */
  function sharedBuild(id: string): Promise<CachedMenu> {
    const build =
      builds.get(id) ??
      buildMenu(s, id)
        .then((menu) => {
          cache.set(id, menu);
          return menu;
        })
        .finally(() => builds.delete(id));
    builds.set(id, build);
    return build;
  }

  async function menuOf({ id, menuVersion }: RestaurantRow, now: Date): Promise<EncodedJson<MenuItem[]>> {
    let menu = cache.get(id);
    // A build that was already under way may predate this reader's version. The next one cannot.
    while (!menu || menu.version < menuVersion || menu.validUntil <= +now) menu = await sharedBuild(id);
    return menu.json;
  }

  return async (id, userId, to, knownMenu) => {
    const now = s.clock.now();
    const [row, favourite] = await Promise.all([restaurantById(s, id), isFavourite(s, userId, id)]);
    if (!row.published) throw new Problem('not_found');
    const destination = to && { ...to, slowdown: await slowdownAt(s, now) };
    const menu = await menuOf(row, now);
    return encodeJson(restaurantPage, {
      ...restaurantView(row, favourite, now, destination),
      menu: menu.digest === knownMenu ? [] : menu,
      menuTag: menu.digest,
    });
  };
}
