import type { ListedRestaurant, restaurantSort } from '@moto/contract/restaurants';
import { useCallback, useState } from 'react';
import type { z } from 'zod';
import { useDeliveryAddress } from '@/component/addresses/useDeliveryAddress';
import type { PagedQuery } from '@/services/queries';
import { useDebounced } from '@/utils/useDebounced';
import { useRestaurants } from '../queries';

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
  return {
    filters,
    change,
    narrowed: q !== '' || shelf !== 'all',
    nowhere: !spot && !loading,
    restaurants,
  };
}
