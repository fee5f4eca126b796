import { MINUTE } from '@moto/contract/policy';
import type { PauseState } from '@moto/contract/service';
import { useApiQuery } from '@/services/queries';
import { refresh } from '@/services/queryClient';

/** Null while the service takes orders and rides. `pause.changed` keeps it current. */
export function usePause(): PauseState['pause'] {
  return useApiQuery('GET /service/pause', {}, { staleTime: MINUTE }).data?.pause ?? null;
}

export const refreshPause = (): Promise<void> => refresh('GET /service/pause');
