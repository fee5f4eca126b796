import type { Departure } from '@moto/contract/privacy';
import { defineMutation, useApiQuery } from '@/services/queries';
import { refresh } from '@/services/queryClient';

export function useDeparture(id: string): Departure | undefined {
  return useApiQuery('GET /desk/jobs/:id/seal', { params: { id } }).data;
}

export const useOpenSeal = defineMutation('POST /desk/jobs/:id/seal');
export const useSuspendDeparted = defineMutation('POST /desk/jobs/:id/suspend-departed', {
  refresh: () => refresh('GET /desk/jobs/:id/seal'),
});
export const useMoveNumber = defineMutation('POST /desk/accounts/move');
export const useStopMove = defineMutation('POST /desk/accounts/stop-move');
