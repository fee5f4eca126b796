import type { RequestOf } from '@moto/contract/routes';
import { refreshJob, refreshJobLists, storeJob } from '@/component/jobs/queries';
import { defineMutation, useApiQuery, type QueryOf } from '@/services/queries';
import { refresh } from '@/services/queryClient';

export function useRideEstimate(
  ends: RequestOf<'POST /rides/estimate'>['body'] | undefined,
): QueryOf<'POST /rides/estimate'> {
  return useApiQuery('POST /rides/estimate', ends ? { body: ends } : null);
}

export const useRequestRide = defineMutation('POST /rides', {
  store: storeJob,
  refresh: () => Promise.all([refreshJobLists('ride'), refresh('POST /rides/estimate')]),
});
export const useCancelRide = defineMutation('POST /rides/:id/cancel', {
  refresh: ({ params }) => refreshJob('ride', params.id),
});
