import type { Point } from '@moto/contract/common';
import type { ListedRestaurant } from '@moto/contract/restaurants';
import { useCallback } from 'react';
import { queryClient } from '@/services/queryClient';
import { restaurantPageQuery } from '@/services/restaurantPage';
import { LAST_RESTAURANTS } from '@/services/savedQueries';

const RESTAURANTS_SAVED = 10;

/** Keeps the top of the list for the next start. Where it was fetched for, and how far each was from there, is left out. */
export function saveLastRestaurants(restaurants: ListedRestaurant[]): void {
  const kept = restaurants.slice(0, RESTAURANTS_SAVED).map((each) => ({ ...each, distanceM: null, etaMinutes: null }));
  queryClient.setQueryData([LAST_RESTAURANTS], kept);
}

export function lastRestaurants(): ListedRestaurant[] {
  return queryClient.getQueryData([LAST_RESTAURANTS]) ?? [];
}

export function usePrefetchRestaurant(spot: Point | null): (id: string) => void {
  const { lat, lng } = spot ?? {};
  return useCallback(
    (id) => {
      const to = lat === undefined || lng === undefined ? null : { lat, lng };
      // After a failure the screen asks again, and shows its own error.
      queryClient.query(restaurantPageQuery(id, to)).catch(() => undefined);
    },
    [lat, lng],
  );
}
