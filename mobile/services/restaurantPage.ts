import type { Point } from '@moto/contract/common';
import type { RestaurantPage } from '@moto/contract/restaurants';
import type { QueryFunction, QueryKey } from '@tanstack/react-query';
import { api } from './api';
import { queryClient } from './queryClient';

const ROUTE = 'GET /restaurants/:id';

/** The restaurant's newest page in the cache, whatever place it was fetched for. */
function newestPage(id: string): RestaurantPage | undefined {
  const queries = queryClient.getQueryCache().findAll({ queryKey: [ROUTE, { params: { id } }] });
  const [newest] = queries.map(({ state }) => state).sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt);
  return newest?.data as RestaurantPage | undefined;
}

/** A new address or a heart changes the page and not its menu, so the server is told which menu the app has. */
export async function fetchRestaurantPage(id: string, to: Point | null, signal?: AbortSignal): Promise<RestaurantPage> {
  const known = newestPage(id);
  const page = await api(ROUTE, { params: { id }, query: { ...to, knownMenu: known?.menuTag }, signal });
  return known?.menuTag && known.menuTag === page.menuTag ? { ...page, menu: known.menu } : page;
}

/** Every query for a restaurant's page is made from this, so that they all share one menu. */
export function restaurantPageQuery(
  id: string,
  to: Point | null,
): { queryKey: QueryKey; queryFn: QueryFunction<RestaurantPage> } {
  return {
    queryKey: [ROUTE, { params: { id }, query: to ?? {} }],
    queryFn: ({ signal }) => fetchRestaurantPage(id, to, signal),
  };
}
