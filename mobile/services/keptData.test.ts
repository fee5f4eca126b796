import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { store } from '@/store/store';
import { phone } from '@/testing/phone';
import { scrubbed } from './crashReports';
import { queryClient } from './queryClient';
import { savedQueriesOf } from './savedQueries';
import { secrets } from './secrets';
import { endSession, startSession } from './session';

const user = { id: 'user-1', role: 'driver', firstName: 'Emre' } as const;

const storedText = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function savedText() {
  await persistQueryClientSave({ queryClient, ...savedQueriesOf(user.id) });
  return storedText();
}

beforeEach(() => startSession({ token: 'token', user }));
afterEach(async () => {
  await endSession();
  queryClient.clear();
});

test("the phone keeps a driver's own orders, and never a customer's door or another driver's plate", async () => {
  const delivery = { audience: 'driver', door: { text: 'SECRET door' } };
  const own = {
    audience: 'customer',
    code: 'MINE',
    driver: { firstName: 'Tolga', plate: 'SECRET plate', photoUrl: '/SECRET' },
  };
  queryClient.setQueryData(['GET /orders/:id', { params: { id: 1 } }], own);
  queryClient.setQueryData(['GET /orders/:id', { params: { id: 2 } }], delivery);
  queryClient.setQueryData(['GET /rides/:id', { params: { id: 3 } }], delivery);
  queryClient.setQueryData(['GET /orders', { query: {} }], { items: [delivery] });
  queryClient.setQueryData(['GET /driver/me', {}], { job: delivery });

  const text = await savedText();
  expect(text).toMatch(/MINE.*Tolga/);
  expect(text).not.toContain('SECRET');
});

test('sign-out clears the notifications, and a write that arrives after it is dropped', async () => {
  phone.tray = ['Your order #K7M4 is on its way'];
  await endSession();
  expect(phone.tray).toEqual([]);
  queryClient.setQueryData(['GET /addresses', {}], { items: [{ label: 'Home' }] });
  expect(await savedText()).toBe('[]');
});

test.each([
  ['another account', 'user-2', false],
  ['the same account', user.id, true],
])('a tab that wakes to a new sign-in of %s joins it, and keeps only what is that account’s', async (_, id, kept) => {
  queryClient.setQueryData(['GET /addresses', {}], { items: [{ label: 'Gym' }] });
  await savedText();
  await secrets.setItem('session', JSON.stringify({ token: 'newer', user: { ...user, id } }));

  await endSession();
  expect(store.getState().session).toMatchObject({ token: 'newer', user: { id } });
  expect((await storedText()).includes('Gym')).toBe(kept);
});

test('a job never goes back to an older version', () => {
  const key = ['GET /orders/:id', {}];
  for (const version of [1, 3, 2]) queryClient.setQueryData(key, { id: 'order', version });
  expect(queryClient.getQueryData(key)).toEqual({ id: 'order', version: 3 });
});

test('a crash report holds the user id, and no number, position or request', () => {
  const report = scrubbed({
    type: undefined,
    exception: { values: [{ type: 'RangeError', value: 'No route from moda at 40.985 for +905320000001' }] },
    request: { url: '/geo/search?q=moda' },
    breadcrumbs: [{ message: 'moda' }],
    user: { ip_address: '192.0.2.1' },
  });
  expect(report.user).toEqual({ id: user.id });
  expect(JSON.stringify(report)).toContain('RangeError');
  expect(JSON.stringify(report)).not.toMatch(/985|532|moda/);
});
