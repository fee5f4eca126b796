import type { Point } from '@moto/contract/common';
import type { DeliveryArea } from '@moto/contract/delivery-area';
import type { CustomerOrder } from '@moto/contract/orders';
import { HOUR, MINUTE } from '@moto/contract/policy';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { isOwn } from '@/component/jobs/ownJobs';
import { defineMutation, useApiQuery, type QueryOf } from '@/services/queries';
import { refresh } from '@/services/queryClient';
import { restaurantPageQuery } from '@/services/restaurantPage';

export function useSavedAddresses(options?: { enabled?: boolean; retryOnMount?: boolean }): QueryOf<'GET /addresses'> {
  return useApiQuery('GET /addresses', {}, options);
}

export const refreshAddresses = (): Promise<void> => refresh('GET /addresses');

export const useAddAddress = defineMutation('POST /addresses', { refresh: refreshAddresses });
export const useReplaceAddress = defineMutation('PUT /addresses/:id', { refresh: refreshAddresses });
export const useDeleteAddress = defineMutation('DELETE /addresses/:id', { refresh: refreshAddresses });

/** The last results stay on screen while the next are fetched. */
export function usePlaceSearch(q: string, near: Point | null): QueryOf<'GET /geo/search'> {
  return useApiQuery(
    'GET /geo/search',
    { query: { q, lat: near?.lat, lng: near?.lng } },
    { placeholderData: keepPreviousData },
  );
}

export function usePlaceAt(point: Point | null): QueryOf<'GET /geo/reverse'> {
  return useApiQuery('GET /geo/reverse', point && { query: point }, { staleTime: HOUR });
}

export function useDeliveryArea(restaurantId: string | undefined): DeliveryArea | undefined {
  return useQuery({ ...restaurantPageQuery(restaurantId ?? '', null), enabled: Boolean(restaurantId) }).data;
}

export function useDeliveryAreasAround(point: Point | null): DeliveryArea[] {
  const options = { placeholderData: keepPreviousData, staleTime: 5 * MINUTE };
  return useApiQuery('GET /restaurants', point && { query: point }, options).data?.items ?? [];
}

export function useLastOrder(enabled: boolean): CustomerOrder | undefined {
  return useApiQuery('GET /orders', enabled ? { query: { as: 'customer', limit: 1 } } : null).data?.items.find(isOwn);
}
