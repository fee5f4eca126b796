import type { DemoTown } from '@moto/contract/demo';
import { MINUTE } from '@moto/contract/policy';
import type { ResponseOf } from '@moto/contract/routes';
import { useQuery } from '@tanstack/react-query';
import { api } from './api';
import { setServerTime } from './clock';

/** What the server says of itself. Fetching it also sets the clock. */
export function useService(): ResponseOf<'GET /service'> | undefined {
  return useQuery({
    queryKey: ['GET /service', {}],
    queryFn: async () => {
      const service = await api('GET /service');
      setServerTime(service.now);
      return service;
    },
    staleTime: 10 * MINUTE,
  }).data;
}

/** The sample town, or null on a real service. */
export function useDemo(): DemoTown | null {
  return useService()?.demo ?? null;
}
