import type { List } from '@moto/contract/common';
import type { RequestOf, ResponseOf, Route } from '@moto/contract/routes';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryFunction,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { api, type Call } from './api';
import { attemptAt, isRefusal, requestHash, type Attempt } from './attempts';
import type { ApiError } from './errors';
import { queryClient } from './queryClient';
import { showError } from './toast';

export type ApiQuery<Data> = UseQueryResult<Data, ApiError>;
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[], ApiError>;
export type ApiMutation<Key extends Route> = UseMutationResult<ResponseOf<Key>, ApiError, Call<Key>>;
export type MutationHook<Key extends Route> = (options?: MutationOptions<Key>) => ApiMutation<Key>;
/** What `useApiQuery` and `usePagedQuery` return for a route. */
export type QueryOf<Key extends Route> = ApiQuery<ResponseOf<Key>>;
export type PagesOf<Key extends Route> = PagedQuery<ItemOf<Key>>;
/** A route's query string. */
export type FiltersOf<Key extends Route> = RequestOf<Key> extends { query?: infer Query } ? Query : never;

type QueryOptions<Key extends Route, Data> = Omit<
  UseQueryOptions<ResponseOf<Key>, ApiError, Data>,
  'queryKey' | 'queryFn' | 'enabled'
> & { enabled?: boolean };
type ItemOf<Key extends Route> = ResponseOf<Key> extends List<infer Item> ? Item : never;

/** `api`, for callers whose route is still a type parameter. */
const call = api as <Key extends Route>(route: Key, request: unknown) => Promise<ResponseOf<Key>>;

/** A null request waits: pass it while a parameter is not yet known. */
export function useApiQuery<Key extends Route, Data = ResponseOf<Key>>(
  route: Key,
  request: RequestOf<Key> | null,
  { enabled = true, ...options }: QueryOptions<Key, Data> = {},
): ApiQuery<Data> {
  return useQuery({
    queryKey: [route, request],
    queryFn: ({ signal }) => call(route, { ...request, signal }),
    enabled: enabled && request !== null,
    ...options,
  });
}

function itemsOfPages<Item>({ pages }: InfiniteData<List<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

type Cursor = string | undefined;

interface PagesOptions<Item> {
  queryKey: QueryKey;
  queryFn: QueryFunction<List<Item>, QueryKey, Cursor>;
  initialPageParam: Cursor;
  getNextPageParam: (page: List<Item>) => string | null;
}

function pagesOptions<Key extends Route>(route: Key, request: RequestOf<Key> | null): PagesOptions<ItemOf<Key>> {
  return {
    queryKey: [route, request, 'pages'],
    queryFn: async ({ pageParam: cursor, signal }) => {
      const query = { ...(request as { query?: object }).query, cursor };
      return (await call(route, { ...request, query, signal })) as List<ItemOf<Key>>;
    },
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/** Fetches the first page ahead of the `usePagedQuery` that will ask with the same request. */
export async function prefetchPages<Key extends Route>(route: Key, request: RequestOf<Key>): Promise<void> {
  // After a failure the screen asks again, and shows its own error.
  await queryClient.infiniteQuery(pagesOptions(route, request)).catch(() => undefined);
}

/** For a route that answers `{items, nextCursor}`. `data` holds the items of every page so far. */
export function usePagedQuery<Key extends Route>(
  route: Key,
  request: RequestOf<Key> | null,
  { keepPrevious = false, ...options }: { refetchInterval?: number; staleTime?: number; keepPrevious?: boolean } = {},
): PagedQuery<ItemOf<Key>> {
  return useInfiniteQuery({
    ...pagesOptions(route, request),
    enabled: request !== null,
    select: itemsOfPages,
    placeholderData: (previous) => (keepPrevious ? previous : undefined),
    ...options,
  });
}

/** What a mutation adds to its request and does to the cache. The feature's `queries.ts` decides this. */
interface CacheUpdate<Key extends Route> {
  /** Query parameters that go with every request, such as which restaurant it is for. */
  scope?: () => object;
  /** Stores the answer, before the screen's `onSuccess` runs. */
  store?: (answer: ResponseOf<Key>) => void;
  /** Runs once the server has answered, with a refusal too: a refusal often means that the app was out of date. */
  refresh?: (request: Call<Key>) => Promise<unknown>;
}

/** What a mutation does on the screen. The screen decides this. */
interface MutationOptions<Key extends Route> {
  /** The caller shows `error` itself, in place of the toast. */
  inlineError?: boolean;
  onSuccess?: (data: ResponseOf<Key>, request: Call<Key>) => unknown;
  onError?: (error: ApiError, request: Call<Key>) => unknown;
}

/** Sending the same request again after no verdict reuses its Idempotency-Key, so nothing is created twice. */
function useApiMutation<Key extends Route>(
  route: Key,
  update: CacheUpdate<Key>,
  options: MutationOptions<Key>,
): ApiMutation<Key> {
  const undecided = useRef(new Map<string, Attempt>());
  return useMutation<ResponseOf<Key>, ApiError, Call<Key>>({
    mutationFn: (request) => {
      const query = { ...update.scope?.(), ...(request as { query?: object }).query };
      const attempt = attemptAt(request, undecided.current.get(requestHash(request)));
      undecided.current.set(attempt.request, attempt);
      return call(route, { idempotencyKey: attempt.idempotencyKey, ...request, query });
    },
    onSuccess: (data, request) => {
      update.store?.(data);
      return options.onSuccess?.(data, request);
    },
    onError: (error, request) => {
      if (!options.inlineError && error.status !== 401) showError(error);
      return options.onError?.(error, request);
    },
    onSettled: async (_data, error, request) => {
      if (!error || isRefusal(error)) undecided.current.delete(requestHash(request));
      if (error?.code !== 'network') await update.refresh?.(request);
    },
  });
}

/** Makes the hook that screens use to send this request. */
export function defineMutation<Key extends Route>(route: Key, update: CacheUpdate<Key> = {}): MutationHook<Key> {
  return function useDefinedMutation(options = {}) {
    return useApiMutation(route, update, options);
  };
}
