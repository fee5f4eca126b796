import type { List } from '@moto/contract/common';
import type { CustomerOrder, OrderView } from '@moto/contract/orders';
import { policy } from '@moto/contract/policy';
import type { RideView } from '@moto/contract/rides';
import { ApiError } from '@/services/errors';
import { useApiQuery, type ApiQuery } from '@/services/queries';

export const isOwn = (order: OrderView): order is CustomerOrder => order.audience === 'customer';

const ownItems = ({ items }: List<OrderView>): CustomerOrder[] => items.filter(isOwn);

/** The newest of the user's own orders, whatever their working role. */
export function useOwnOrders(state: 'running' | 'ended'): CustomerOrder[] {
  const orders = useApiQuery(
    'GET /orders',
    { query: { as: 'customer', state } },
    {
      select: ownItems,
      refetchInterval: (query) =>
        state === 'running' && query.state.data?.items.length ? policy.jobs.refetchMs : false,
    },
  );
  return orders.data ?? [];
}

/** A kitchen or driver who opens a customer's link is served their own view of the job, which is not for these screens. */
export function ownView<View extends OrderView | RideView>(job: View): Extract<View, { audience: 'customer' }> {
  if (job.audience === 'customer') return job as Extract<View, { audience: 'customer' }>;
  throw new ApiError({ code: 'not_found', status: 404, title: 'Not found' });
}

export function useOwnOrder(id: string): ApiQuery<CustomerOrder> {
  return useApiQuery(
    'GET /orders/:id',
    { params: { id } },
    { select: ownView, refetchInterval: (query) => (query.state.data?.endedAt ? false : policy.jobs.refetchMs) },
  );
}
