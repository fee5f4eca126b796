import type { Point } from '@moto/contract/common';
import type { CustomerOrder } from '@moto/contract/orders';
import { MINUTE, policy, SECOND } from '@moto/contract/policy';
import type { Restaurant, RestaurantPage } from '@moto/contract/restaurants';
import type { RequestOf } from '@moto/contract/routes';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refreshAddresses } from '@/component/addresses/queries';
import { useDeliveryAddress } from '@/component/addresses/useDeliveryAddress';
import { refreshJob, refreshJobLists, storeJob } from '@/component/jobs/queries';
import { withCardChallenge } from '@/component/payments/cardChallenge';
import { refreshPaymentMethods, refreshPrices } from '@/component/payments/queries';
import { api } from '@/services/api';
import { serverNow } from '@/services/clock';
import {
  defineMutation,
  prefetchPages,
  useApiQuery,
  usePagedQuery,
  type FiltersOf,
  type PagesOf,
  type QueryOf,
} from '@/services/queries';
import { dropCached, refresh, refreshIfBehind } from '@/services/queryClient';
import { fetchRestaurantPage, restaurantPageQuery } from '@/services/restaurantPage';
import { watchRestaurant, type EventUpdates } from '@/services/socket';

export type OrderRequest = RequestOf<'POST /orders'>['body'];

/** Null filters wait, until there is a place to look around. */
export function useRestaurants(filters: FiltersOf<'GET /restaurants'> | null): PagesOf<'GET /restaurants'> {
  return usePagedQuery('GET /restaurants', filters && { query: filters }, {
    keepPrevious: true,
    refetchInterval: MINUTE,
  });
}

export function prefetchRestaurants(filters: FiltersOf<'GET /restaurants'>): Promise<void> {
  return prefetchPages('GET /restaurants', { query: filters });
}

/** No event tells that the hours have begun or ended, so the next fetch is timed for that. */
function msUntilRefetch(restaurant: Restaurant | undefined): number {
  const changesAt = restaurant?.opensAt ?? restaurant?.closesAt;
  return changesAt ? Math.min(MINUTE, Math.max(0, Date.parse(changesAt) - serverNow()) + SECOND) : MINUTE;
}

/** A restaurant with today's menu. It stays on screen while a new address changes its ETA. */
export function useRestaurant(id: string): QueryOf<'GET /restaurants/:id'> {
  const { spot } = useDeliveryAddress();
  useEffect(() => watchRestaurant(id), [id]);
  return useQuery({
    ...restaurantPageQuery(id, spot),
    placeholderData: (previous) => (previous?.id === id ? previous : undefined),
    refetchInterval: ({ state }) => (state.error ? MINUTE : msUntilRefetch(state.data)),
  });
}

export function useAboutRestaurant(id: string): QueryOf<'GET /restaurants/:id/about'> {
  return useApiQuery('GET /restaurants/:id/about', { params: { id } }, { staleTime: 0 });
}

export function useDeliveryOutlook(restaurantId: string | undefined): QueryOf<'GET /restaurants/:id/delivery'> {
  const { spot } = useDeliveryAddress();
  return useApiQuery(
    'GET /restaurants/:id/delivery',
    restaurantId ? { params: { id: restaurantId }, query: spot ?? {} } : null,
    { refetchInterval: policy.jobs.refetchMs },
  );
}

export function useSlots(id: string, { lat, lng }: Point): QueryOf<'GET /restaurants/:id/slots'> {
  return useApiQuery(
    'GET /restaurants/:id/slots',
    { params: { id }, query: { lat, lng } },
    { staleTime: 0, refetchInterval: MINUTE },
  );
}

export const fetchRestaurant = (id: string): Promise<RestaurantPage> => fetchRestaurantPage(id, null);
export const dropCachedMenus = (): void => dropCached('GET /restaurants/:id');

async function refreshRestaurant({ params }: { params: { id: string } }): Promise<void> {
  await Promise.all([refresh('GET /restaurants'), refresh('GET /restaurants/:id', { params })]);
}

export const useAddFavourite = defineMutation('PUT /favourites/:id', { refresh: refreshRestaurant });
export const useRemoveFavourite = defineMutation('DELETE /favourites/:id', { refresh: refreshRestaurant });

export async function placeOrder(body: OrderRequest, idempotencyKey: string): Promise<CustomerOrder> {
  const order = await withCardChallenge(() => api('POST /orders', { body, idempotencyKey }));
  storeJob(order);
  void refreshJobLists('order');
  return order;
}

/** A refused order means that the menu, the address or the card is not what Checkout showed. */
export async function refreshCheckout(): Promise<void> {
  await Promise.all([refresh('GET /restaurants/:id'), refreshAddresses(), refreshPaymentMethods(), refreshPrices()]);
}

const refreshOrder = ({ params }: { params: { id: string } }): Promise<void> => refreshJob('order', params.id);

export const useCancelOrder = defineMutation('POST /orders/:id/cancel', { refresh: refreshOrder });
export const useMovePin = defineMutation('POST /orders/:id/move-pin', { refresh: refreshOrder });
export const useEditDoor = defineMutation('POST /orders/:id/edit-door', { refresh: refreshOrder });

export function useCourierView(id: string): QueryOf<'GET /orders/:id/courier-view'> {
  return useApiQuery('GET /orders/:id/courier-view', { params: { id } }, { refetchInterval: policy.jobs.refetchMs });
}

export const foodUpdates: EventUpdates = {
  'restaurant.changed': (params) => refresh('GET /restaurants/:id', { params }),
  'order.status': (order) => refreshIfBehind(order, 'GET /orders/:id/courier-view', { params: { id: order.id } }),
};
