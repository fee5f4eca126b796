import type { RequestOf } from '@moto/contract/routes';
import { refreshJob, refreshJobLists, storeJob } from '@/component/jobs/queries';
import { withCardChallenge } from '@/component/payments/cardChallenge';
import { refreshPrices } from '@/component/payments/queries';
import { defineMutation, useApiQuery, type QueryOf } from '@/services/queries';

export function useRideEstimate(
  ends: RequestOf<'POST /rides/estimate'>['body'] | undefined,
): QueryOf<'POST /rides/estimate'> {
  return useApiQuery('POST /rides/estimate', ends ? { body: ends } : null);
}

export const useRequestRide = defineMutation('POST /rides', {
  sendWith: withCardChallenge,
  store: storeJob,
  refresh: () => Promise.all([refreshJobLists('ride'), refreshPrices()]),
});
export const useCancelRide = defineMutation('POST /rides/:id/cancel', {
  refresh: ({ params }) => refreshJob('ride', params.id),
});
