import type { MapInfo } from '@moto/contract/geo';
import { HOUR } from '@moto/contract/policy';
import { useApiQuery } from '@/services/queries';

export function useMapInfo(): MapInfo | undefined {
  return useApiQuery('GET /geo/map', {}, { staleTime: HOUR }).data;
}
