import { SECOND } from '@moto/contract/policy';
import type { RequestOf, ResponseOf, Route } from '@moto/contract/routes';
import { QueryClient, replaceEqualDeep, type QueryKey } from '@tanstack/react-query';

type Versioned = { id?: string; version?: number } | null | undefined;

/** Answers can overtake each other: a job never goes back to an older version. */
function keepNewest(held: unknown, fresh: unknown): unknown {
  const [was, now] = [held as Versioned, fresh as Versioned];
  const older = was?.id === now?.id && (now?.version ?? Infinity) < (was?.version ?? 0);
  return older ? held : replaceEqualDeep(held, fresh);
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // The API client retries. Offline, a request fails and says so, and is not silently held back.
    queries: {
      retry: false,
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 5 * SECOND,
      structuralSharing: keepNewest,
    },
    mutations: { networkMode: 'always' },
  },
});

const startedAt = Date.now();

/** False for an answer that was saved on the device by an earlier run of the app. */
export const isFromThisRun = (query: { dataUpdatedAt: number }): boolean => query.dataUpdatedAt >= startedAt;

/** Refetches what is on screen from these routes, whatever its parameters, and marks the rest stale. */
export async function invalidate(...routes: Route[]): Promise<void> {
  await Promise.all(routes.map((route) => queryClient.invalidateQueries({ queryKey: [route] })));
}

/** Puts an answer that came another way (a mutation, say) where `useApiQuery(route, request)` reads. */
export function setCached<Key extends Route>(route: Key, request: RequestOf<Key>, data: ResponseOf<Key>): void {
  queryClient.setQueryData([route, request] as QueryKey, data as unknown);
}
