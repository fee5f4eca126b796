import type { Role } from '@moto/contract/route';
import { queryClient } from '@/services/queryClient';
import { applyEvent } from '@/services/socket';
import { featuresOf } from './features';

const order = (id: string, version: number) => ({ id, version });
const byId = (route: string, id: string) => [route, { params: { id } }];

/** Fills the cache, applies the event, and names the answers that are now to be fetched again. */
function outdatedBy(role: Role, frame: any, cache: Record<string, [key: unknown[], data: unknown]>) {
  for (const [key, data] of Object.values(cache)) queryClient.setQueryData(key, data);
  for (const { updates = {} } of featuresOf(role)) applyEvent(updates, frame);
  return Object.keys(cache).filter((name) => queryClient.getQueryState(cache[name]![0])!.isInvalidated);
}

const orderChanged = (id: string, version: number) => ({
  event: 'order.status',
  data: { id, version, status: 'preparing' },
});

afterEach(() => queryClient.clear());

test.each([
  ['a newer version', orderChanged('a', 4), ['a', 'history']],
  ['the version that the app has', orderChanged('a', 3), []],
  ['an older version', orderChanged('a', 2), []],
  ['a version that only the list lacks', orderChanged('b', 2), ['history']],
  ['an order from another device', orderChanged('c', 1), ['history']],
])('a customer who hears of %s refetches only what is behind', (_, frame, outdated) => {
  expect(
    outdatedBy('customer', frame, {
      a: [byId('GET /orders/:id', 'a'), order('a', 3)],
      b: [byId('GET /orders/:id', 'b'), order('b', 2)],
      history: [
        ['GET /orders', { query: { as: 'customer' } }, 'pages'],
        { pages: [{ items: [order('a', 3), order('b', 1)] }] },
      ],
      rides: [['GET /rides', {}], { items: [] }],
    }),
  ).toEqual(outdated);
});

test.each([
  [3, []],
  [4, ['board']],
])('a kitchen whose board has version 3 hears of version %i', (version, outdated) => {
  expect(
    outdatedBy('partner', orderChanged('a', version), {
      board: [['GET /partner/board', {}], { orders: [order('a', 3)] }],
    }),
  ).toEqual(outdated);
});

test('a reply to one ticket leaves the others alone', () => {
  expect(
    outdatedBy(
      'customer',
      { event: 'ticket.changed', data: { id: 'a', status: 'answered' } },
      {
        a: [byId('GET /tickets/:id', 'a'), {}],
        b: [byId('GET /tickets/:id', 'b'), {}],
        counts: [['GET /tickets/counts', {}], {}],
      },
    ),
  ).toEqual(['a', 'counts']);
});
