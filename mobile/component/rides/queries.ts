import type { CustomerRide } from '@moto/contract/rides';
import type { RequestOf } from '@moto/contract/routes';
import { refreshJob, refreshJobLists, storeJob } from '@/component/jobs/queries';
import { withCardChallenge } from '@/component/payments/cardChallenge';
import { refreshPrices } from '@/component/payments/queries';
import { api } from '@/services/api';
import { defineMutation, useApiQuery, type QueryOf } from '@/services/queries';

export function useRideEstimate(
  ends: RequestOf<'POST /rides/estimate'>['body'] | undefined,
): QueryOf<'POST /rides/estimate'> {
  return useApiQuery('POST /rides/estimate', ends ? { body: ends } : null);
}

export async function requestRide(
  body: RequestOf<'POST /rides'>['body'],
  idempotencyKey: string,
): Promise<CustomerRide> {
  const ride = await withCardChallenge(() => api('POST /rides', { body, idempotencyKey }));
  storeJob(ride);
  void refreshRideRequest();
  return ride;
}

/** A request may use up credit. A refused one means that the fare has changed, or that another ride is under way. */
export async function refreshRideRequest(): Promise<void> {
  await Promise.all([refreshJobLists('ride'), refreshPrices()]);
}

export const useCancelRide = defineMutation('POST /rides/:id/cancel', {
  refresh: ({ params }) => refreshJob('ride', params.id),
});
