import { SECOND } from '@moto/contract/policy';
import type { RequestOf, ResponseOf, Route } from '@moto/contract/routes';
import { QueryClient, replaceEqualDeep, type QueryKey, type SetDataOptions } from '@tanstack/react-query';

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

/** A query's key is its route and its request. Part of a request is enough to pick out the keys that contain it. */
function keyOf<Key extends Route>(route: Key, request?: Partial<RequestOf<Key>>): QueryKey {
  return request ? [route, request] : [route];
}

/** Refetches a route's answers that are on screen, and marks the rest stale. `request` narrows it, to one id for example. */
export function refresh<Key extends Route>(route: Key, request?: Partial<RequestOf<Key>>): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: keyOf(route, request) });
}

/** What an event says of a job: which one changed, and the version that it has now. */
export interface JobVersion {
  id: string;
  version: number;
}

/** Looks through lists and pages too, since a job appears at any depth of an answer. */
function containsVersion(data: unknown, job: JobVersion): boolean {
  if (typeof data !== 'object' || data === null) return false;
  const { id, version } = data as Partial<JobVersion>;
  if (id === job.id && version !== undefined) return version >= job.version;
  return Object.values(data).some((part) => containsVersion(part, job));
}

/** Like `refresh`, but leaves alone every answer that already has the job at this version or a later one. */
export function refreshIfBehind<Key extends Route>(
  job: JobVersion,
  route: Key,
  request?: Partial<RequestOf<Key>>,
): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: keyOf(route, request),
    predicate: ({ state }) => !containsVersion(state.data, job),
  });
}

export function getCached<Key extends Route>(route: Key, request: RequestOf<Key>): ResponseOf<Key> | undefined {
  return queryClient.getQueryData<ResponseOf<Key>>(keyOf(route, request));
}

/** Drops a route's answers that no screen is showing. */
export function dropCached(route: Route): void {
  queryClient.removeQueries({ queryKey: keyOf(route), type: 'inactive' });
}

/** Puts an answer that came another way (a mutation, say) where `useApiQuery(route, request)` reads. */
export function setCached<Key extends Route>(
  route: Key,
  request: RequestOf<Key>,
  data: ResponseOf<Key>,
  options?: SetDataOptions,
): void {
  queryClient.setQueryData(keyOf(route, request), data as unknown, options);
}
