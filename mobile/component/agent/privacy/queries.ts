import { defineMutation, useApiQuery } from '@/services/queries';
import { useMe } from '@/store/store';

/** Only a manager is told. */
export function useHasSeal(id: string): boolean {
  return useApiQuery('GET /desk/jobs/:id/seal', useMe().manager ? { params: { id } } : null).data?.sealed ?? false;
}

export const useOpenSeal = defineMutation('POST /desk/jobs/:id/seal');
export const useMoveNumber = defineMutation('POST /desk/accounts/move');
export const useStopMove = defineMutation('POST /desk/accounts/stop-move');
