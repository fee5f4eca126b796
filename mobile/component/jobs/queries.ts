import type { AttemptOutcome, JobAttempt } from '@moto/contract/attempts';
import type { List } from '@moto/contract/common';
import type { JobKind } from '@moto/contract/jobs';
import type { CustomerOrder, OrderView } from '@moto/contract/orders';
import { policy, SECOND } from '@moto/contract/policy';
import type { CustomerRide, RideView } from '@moto/contract/rides';
import { refreshPause } from '@/component/home/queries';
import { api } from '@/services/api';
import { ApiError } from '@/services/errors';
import { goTo } from '@/services/navigation';
import { useApiQuery, usePagedQuery, type ApiQuery, type PagesOf } from '@/services/queries';
import { getCached, queryClient, refresh, refreshIfBehind, setCached, type JobVersion } from '@/services/queryClient';
import type { EventUpdates } from '@/services/socket';
import { isOwn, type OwnJob } from './ownJobs';

/** Events are only hints, so a job under way is also fetched on a timer. */
const whileRunning = (job?: { endedAt: string | null }): number | false =>
  job?.endedAt ? false : policy.jobs.refetchMs;
const whileAny = (list?: List<unknown>): number | false => (list?.items.length ? policy.jobs.refetchMs : false);

/** A kitchen or driver who opens a customer's link is served their own view of the job, which is not for these screens. */
function ownView<View extends OrderView | RideView>(job: View): Extract<View, { audience: 'customer' }> {
  if (job.audience === 'customer') return job as Extract<View, { audience: 'customer' }>;
  throw new ApiError({ code: 'not_found', status: 404, title: 'Not found' });
}

const ownItems = ({ items }: List<OrderView>): CustomerOrder[] => items.filter(isOwn);

/** The route that reads one job of each kind. */
export const jobRoutes = { order: 'GET /orders/:id', ride: 'GET /rides/:id' } as const;
const listRoutes = { order: 'GET /orders', ride: 'GET /rides' } as const;

export function useOwnOrder(id: string): ApiQuery<CustomerOrder> {
  return useApiQuery(
    'GET /orders/:id',
    { params: { id } },
    { select: ownView, refetchInterval: ({ state }) => whileRunning(state.data) },
  );
}

export function useOwnRide(id: string | undefined): ApiQuery<CustomerRide> {
  return useApiQuery('GET /rides/:id', id ? { params: { id } } : null, {
    select: ownView,
    refetchInterval: ({ state }) => whileRunning(state.data),
  });
}

export function useOwnJob(kind: JobKind, id: string): ApiQuery<OwnJob> {
  return useApiQuery(jobRoutes[kind], { params: { id } }, { select: ownView });
}

/** The newest of the user's own orders, whatever their working role. */
export function useOwnOrders(state: 'running' | 'ended'): CustomerOrder[] {
  const orders = useApiQuery(
    'GET /orders',
    { query: { as: 'customer', state } },
    { select: ownItems, refetchInterval: (query) => state === 'running' && whileAny(query.state.data) },
  );
  return orders.data ?? [];
}

/** A customer has at most one ride under way. */
export function useRunningRide(): CustomerRide | undefined {
  const rides = useApiQuery(
    'GET /rides',
    { query: { state: 'running' } },
    { refetchInterval: ({ state }) => whileAny(state.data) },
  );
  return rides.data?.items[0];
}

export function useOrderHistory(): PagesOf<'GET /orders'> {
  return usePagedQuery('GET /orders', { query: { as: 'customer' } });
}

export function useRideHistory(): PagesOf<'GET /rides'> {
  return usePagedQuery('GET /rides', { query: {} });
}

export function storeJob(job: OrderView | RideView): void {
  setCached(jobRoutes[job.kind], { params: { id: job.id } }, job);
}

const screens = {
  order: { running: 'OrderTracking', ended: 'OrderReceipt' },
  ride: { running: 'RideTracking', ended: 'RideReceipt' },
} as const;

/** Opens a job from a list. The list has its whole view, so the screen shows at once, offline too. */
export function openJob(job: OwnJob): void {
  const { running, ended } = screens[job.kind];
  const params = { id: job.id };
  // The answer is dated as old, so that the screen still asks the server.
  setCached(jobRoutes[job.kind], { params }, job, { updatedAt: 1 });
  goTo(job.endedAt ? ended : running, params);
}

export const refreshJobLists = (kind: JobKind): Promise<void> => refresh(listRoutes[kind]);

export async function refreshJob(kind: JobKind, id: string): Promise<void> {
  await Promise.all([refresh(jobRoutes[kind], { params: { id } }), refreshJobLists(kind)]);
}

export const bookingOf = (kind: JobKind): { mutationKey: string[] } => ({ mutationKey: ['booking', kind] });
export const isSending = (kind: JobKind): boolean => queryClient.isMutating(bookingOf(kind)) > 0;

/** Asks until the server has a verdict. The answer is not kept, because sending the same attempt again outdates it. */
export function useAttemptOutcome(attempt: JobAttempt | null): AttemptOutcome | undefined {
  return useApiQuery('GET /attempts', attempt && { query: attempt }, {
    gcTime: 0,
    refetchInterval: ({ state }) => (state.data?.state ?? 'pending') === 'pending' && 2 * SECOND,
  }).data;
}

export const hasFailed = (attempt: JobAttempt): boolean =>
  getCached('GET /attempts', { query: attempt })?.state === 'not_created';

export const withdrawAttempt = (body: JobAttempt): Promise<AttemptOutcome> => api('POST /attempts/withdraw', { body });

function applyJobChange(kind: JobKind, job: JobVersion): void {
  // A request that seemed lost may have arrived after all.
  void refresh('GET /attempts');
  void refreshIfBehind(job, jobRoutes[kind], { params: { id: job.id } });
  void refreshIfBehind(job, listRoutes[kind]);
}

export const jobsUpdates: EventUpdates = {
  'order.status': (order) => applyJobChange('order', order),
  'pause.changed': refreshPause,
  'ride.status': (ride) => applyJobChange('ride', ride),
};
