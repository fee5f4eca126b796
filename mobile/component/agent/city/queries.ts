import { SECOND } from '@moto/contract/policy';
import { refreshPause } from '@/component/home/queries';
import {
  defineMutation,
  useApiQuery,
  usePagedQuery,
  type FiltersOf,
  type PagesOf,
  type QueryOf,
} from '@/services/queries';
import { refresh } from '@/services/queryClient';

/** Agents get no event for a job that is going well, so this screen asks more often than the queues. */
const live = { refetchInterval: 5 * SECOND, staleTime: 0 };

export function useCity(): QueryOf<'GET /desk/city'> {
  return useApiQuery('GET /desk/city', {}, live);
}

export function useCityJobs(query: FiltersOf<'GET /desk/city/jobs'>): PagesOf<'GET /desk/city/jobs'> {
  return usePagedQuery('GET /desk/city/jobs', { query }, { ...live, keepPrevious: true });
}

/** Fetched once for each opening, so that no row moves under the finger. */
export function useCandidates(id: string): QueryOf<'GET /desk/jobs/:id/couriers'> {
  return useApiQuery('GET /desk/jobs/:id/couriers', { params: { id } }, { gcTime: 0 });
}

export const useOfferJob = defineMutation('POST /desk/jobs/:id/offer', {
  refresh: () => refresh('GET /desk/jobs/:id/couriers'),
});
export const usePauseService = defineMutation('PUT /desk/pause', { refresh: refreshPause });
export const useResumeService = defineMutation('DELETE /desk/pause', { refresh: refreshPause });
