import type { ServerEventData } from '@moto/contract/events';
import { storeJob } from '@/component/jobs/queries';
import { defineMutation, useApiQuery, type QueryOf } from '@/services/queries';
import { refresh } from '@/services/queryClient';
import type { EventUpdates } from '@/services/socket';
import { wasFulfilled } from '@/utils/fulfilled';

export function useRatingsDue(): QueryOf<'GET /ratings/due'> {
  return useApiQuery('GET /ratings/due', {}, { staleTime: 0 });
}

export function useJobFeedback(id: string): QueryOf<'GET /jobs/:id/feedback'> {
  return useApiQuery('GET /jobs/:id/feedback', { params: { id } });
}

export function useBlocks(options?: { enabled: boolean }): QueryOf<'GET /blocks'> {
  return useApiQuery('GET /blocks', {}, options);
}

/** Whether to offer the customer a way to reach a job's driver. It asks only where they `couldBe` blocked. */
export function useNotBlocked(jobId: string, couldBe: boolean): boolean {
  const blocks = useBlocks({ enabled: couldBe });
  return !couldBe || !(blocks.isPending || blocks.data?.items.some(({ id }) => id === jobId));
}

export const useSendRating = defineMutation('POST /ratings', {
  refresh: ({ body }) =>
    Promise.all([
      refresh('GET /ratings/due'),
      refresh('GET /jobs/:id/feedback', { params: { id: body.jobId } }),
      refresh('GET /blocks'),
    ]),
});
export const useBlockDriver = defineMutation('PUT /blocks/:id', { refresh: () => refresh('GET /blocks') });
export const useLiftBlock = defineMutation('DELETE /blocks/:id', { refresh: () => refresh('GET /blocks') });

/** Only a job that ended well can be rated. */
function refreshRatingsDue({ status }: ServerEventData<'order.status' | 'ride.status'>): void {
  if (wasFulfilled(status)) void refresh('GET /ratings/due');
}

export const feedbackUpdates: EventUpdates = { 'order.status': refreshRatingsDue, 'ride.status': refreshRatingsDue };

export const useAnswerFoodCame = defineMutation('POST /orders/:id/food-came', {
  store: storeJob,
  refresh: () => refresh('GET /tickets'),
});
