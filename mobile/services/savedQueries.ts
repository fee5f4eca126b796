import { DAY } from '@moto/contract/policy';
import type { Route } from '@moto/contract/routes';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { accountStorage } from './accountStorage';
import { queryClient } from './queryClient';

const KEPT_MS = 14 * DAY;
/** Raise it when a view below changes shape. */
const VERSION = '0.4';

/** The key of the restaurants that Home showed last. */
export const LAST_RESTAURANTS = 'last restaurants';

interface Query {
  queryKey: readonly unknown[];
  state: { data: unknown };
}

const isCustomerView = ({ state }: Query): boolean => (state.data as { audience?: string }).audience === 'customer';

/** All that may be written to the device: what is public, the user's own addresses, and their history as a customer. */
const allowed: Partial<Record<Route | typeof LAST_RESTAURANTS, (query: Query) => boolean>> = {
  'GET /tariff': () => true,
  'GET /categories': () => true,
  [LAST_RESTAURANTS]: () => true,
  'GET /addresses': () => true,
  'GET /orders': ({ queryKey }) => (queryKey[1] as { query?: { as?: string } }).query?.as === 'customer',
  'GET /orders/:id': isCustomerView,
  'GET /rides': () => true,
  'GET /rides/:id': isCustomerView,
};

for (const route of Object.keys(allowed)) queryClient.setQueryDefaults([route], { gcTime: KEPT_MS });

/** Of a driver, only the first name is the customer's to keep. */
function withoutDriverDetails(key: string, value: unknown): unknown {
  return key === 'driver' && value ? { ...value, plate: null, photoUrl: null, position: null } : value;
}

export function savedQueriesOf(userId: string): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: accountStorage(userId),
      key: 'queries',
      serialize: (cache) => JSON.stringify(cache, withoutDriverDetails),
    }),
    maxAge: KEPT_MS,
    buster: VERSION,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined &&
        query.state.status !== 'pending' &&
        (allowed[query.queryKey[0] as Route]?.(query) ?? false),
    },
  };
}
