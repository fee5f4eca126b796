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
import { useBranchRequest } from '../queries';

export function useRestaurantOrders(query: FiltersOf<'GET /orders'>): PagesOf<'GET /orders'> {
  const branch = useBranchRequest();
  return usePagedQuery('GET /orders', branch && { query: { ...query, ...branch.query } }, { keepPrevious: true });
}

/** A link to an order that the user placed elsewhere gives the customer's view, which is not for these screens. */
function kitchenView(order: OrderView): RestaurantOrder {
  if (order.audience !== 'restaurant') throw new ApiError({ code: 'not_found', status: 404, title: 'Not found' });
  return order;
}

export function useRestaurantOrder(id: string): ApiQuery<RestaurantOrder> {
  return useApiQuery('GET /orders/:id', { params: { id }, query: { as: 'restaurant' } }, { select: kitchenView });
}

export function useOrderTakings({
  id,
  restaurantId,
  endedAt,
}: RestaurantOrder): QueryOf<'GET /partner/statement/orders/:id'> {
  return useApiQuery(
    'GET /partner/statement/orders/:id',
    endedAt ? { params: { id }, query: { restaurantId } } : null,
    {
      refetchInterval: policy.jobs.refetchMs,
    },
  );
}
