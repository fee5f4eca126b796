import type { DemoTown } from '@moto/contract/demo';
import { MINUTE } from '@moto/contract/policy';
import type { ResponseOf } from '@moto/contract/routes';
import type { Tariff } from '@moto/contract/tariff';
import { useQuery } from '@tanstack/react-query';
import { appName } from '@/environment/settings';
import { api } from './api';
import { setServerTime } from './clock';
import { useApiQuery } from './queries';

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

/** The prices in force, or undefined until they have loaded. `tariff.changed` keeps them current. */
export function useTariff(): Tariff | undefined {
  return useApiQuery('GET /tariff', {}, { staleTime: MINUTE }).data;
}

/** The operator's name for the service. The build's own label stands in until it has loaded. */
export function useServiceName(): string {
  return (
    useApiQuery('GET /tariff', {}, { staleTime: MINUTE, select: ({ serviceName }) => serviceName }).data ?? appName
  );
}
