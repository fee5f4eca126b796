import type { OrderView, RestaurantOrder } from '@moto/contract/orders';
import { policy } from '@moto/contract/policy';
import { ApiError } from '@/services/errors';
import {
  useApiQuery,
  usePagedQuery,
  type ApiQuery,
  type FiltersOf,
  type PagesOf,
  type QueryOf,
} from '@/services/queries';
import { useOwnRestaurant } from '../queries';

export function useRestaurantOrders(query: FiltersOf<'GET /orders'>): PagesOf<'GET /orders'> {
  return usePagedQuery('GET /orders', { query }, { keepPrevious: true });
}

/** A link to an order that the user placed elsewhere gives the customer's view, which is not for these screens. */
function kitchenView(order: OrderView): RestaurantOrder {
  if (order.audience !== 'restaurant') throw new ApiError({ code: 'not_found', status: 404, title: 'Not found' });
  return order;
}

export function useRestaurantOrder(id: string): ApiQuery<RestaurantOrder> {
  return useApiQuery('GET /orders/:id', { params: { id }, query: { as: 'restaurant' } }, { select: kitchenView });
}

export function useOrderTakings({ id, endedAt }: RestaurantOrder): QueryOf<'GET /partner/statement/orders/:id'> {
  return useApiQuery('GET /partner/statement/orders/:id', endedAt ? { params: { id } } : null, {
    refetchInterval: policy.jobs.refetchMs,
  });
}

/** Staff see orders, and only owners their money. */
export function useIsOwner(): boolean {
  const restaurantId = useOwnRestaurant().data?.id;
  return (
    useApiQuery('GET /partner/restaurants', {}).data?.items.find(({ id }) => id === restaurantId)?.role === 'owner'
  );
}
