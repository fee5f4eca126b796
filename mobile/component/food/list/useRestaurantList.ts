import { deliversTo } from '@moto/contract/delivery-area';
import type { ListedRestaurant, restaurantSort } from '@moto/contract/restaurants';
import { useCallback, useEffect, useState } from 'react';
import type { z } from 'zod';
import { useDeliveryAddress } from '@/component/addresses/useDeliveryAddress';
import type { PagedQuery } from '@/services/queries';
import { useMe } from '@/store/store';
import { useDebounced } from '@/utils/useDebounced';
import { useRestaurants } from '../queries';
import { lastRestaurants, saveLastRestaurants, usePrefetchRestaurant } from './queries';

export type Sort = z.infer<typeof restaurantSort>;

export interface Filters {
  text: string;
  /** `all`, `favourites`, `later` or a category's id. */
  shelf: string;
  sort: Sort;
}

export const defaultFilters: Filters = { text: '', shelf: 'all', sort: 'nearest' };

export interface RestaurantList {
  filters: Filters;
  change: (changes: Partial<Filters>) => void;
  /** A search or a category is hiding some restaurants. */
  narrowed: boolean;
  /** There is neither an address nor a fix to look around. */
  nowhere: boolean;
  restaurants: PagedQuery<ListedRestaurant>;
  /** Until the first answer, the last visit's restaurants. Once the place is known, only those that deliver there. */
  fromLastVisit: ListedRestaurant[];
  /** Sends for a restaurant's page before it is opened. */
  prefetchPage: (id: string) => void;
}

export function useRestaurantList(): RestaurantList {
  const { spot, loading } = useDeliveryAddress();
  const [filters, setFilters] = useState<Filters>(defaultFilters);
  const change = useCallback((changes: Partial<Filters>) => setFilters((was) => ({ ...was, ...changes })), []);
  const { shelf, sort } = filters;
  const q = useDebounced(filters.text.trim());
  const onShelf =
    shelf === 'favourites' || shelf === 'later' ? { [shelf]: 'true' } : shelf !== 'all' && { category: shelf };
  const restaurants = useRestaurants(spot && { ...spot, sort, ...(q && { q }), ...onShelf });
  const narrowed = q !== '' || shelf !== 'all';
  const asAtStart = !narrowed && sort === defaultFilters.sort;

  // Only a customer's app starts on this list, and a courier's would tell where they have been.
  const saving = useMe().role === 'customer' && asAtStart && !restaurants.isPlaceholderData && restaurants.data;
  useEffect(() => {
    if (saving) saveLastRestaurants(saving);
  }, [saving]);
  const awaited = asAtStart && !restaurants.data && !restaurants.isFetched;

  return {
    filters,
    change,
    narrowed,
    nowhere: !spot && !loading,
    restaurants,
    fromLastVisit: awaited ? lastRestaurants().filter((each) => !spot || deliversTo(each, spot)) : [],
    prefetchPage: usePrefetchRestaurant(spot),
  };
}
