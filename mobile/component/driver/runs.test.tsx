import type { DriverHome } from '@moto/contract/driving';
import type { DriverOrder } from '@moto/contract/orders';
import { act, screen } from '@testing-library/react-native';
import { server } from '@/testing/network';
import { KADIKOY } from '@/testing/phone';
import { renderApp, tap, uuid } from '@/testing/renderApp';

const now = new Date().toISOString();

const bag = (n: number, code: string): DriverOrder => ({
  ...{
    id: uuid(n),
    code,
    kind: 'order',
    audience: 'driver',
    status: 'arriving',
    version: 5,
    createdAt: now,
    endedAt: null,
    calls: [],
  },
  ...{ earningsKurus: 1500, cashToCollectKurus: 0, payingWithKurus: null, unpaid: false, paidAfterAll: null },
  ...{ foodDueAt: now, readyAt: now, waitEndsAt: now, withAgent: false, itemCount: 1 },
  ...{ neighbourhood: 'Caferağa', door: null, pinMovedM: 0, doorEdited: false },
  restaurant: { name: 'Deneme Dürüm', art: 'burrito', photoUrl: null, area: 'Osmanağa', ...KADIKOY },
  dropArea: { street: 'Moda Caddesi', neighbourhood: 'Caferağa', ...KADIKOY },
});

test('on a run the bag’s code is checked, and a cancellation is read before the next stop opens', async () => {
  const jobs = [bag(3, 'K7M4'), bag(4, 'B3X9')];
  const home: DriverHome = {
    ...{ status: 'approved', online: true, barredBy: null, ratingAvg: null, lastFixAt: now, offer: null },
    today: { earningsKurus: 0, rides: 0, deliveries: 0 },
    job: jobs[0],
    run: { jobs, stops: jobs.map(({ id }) => ({ jobId: id, kind: 'drop' })) },
  };
  await renderApp({ as: 'driver', answers: { 'GET /driver/me': home, 'GET /orders/:id': jobs[0] } });
  expect(await screen.findByText('2. Drop off #B3X9')).toBeOnTheScreen();
  await tap('Mark as delivered');
  expect(await screen.findByText('Does the bag say #K7M4?')).toBeOnTheScreen();
  await tap('Let me check');

  const cancelled = { ...jobs[0], status: 'cancelled', version: 6, endedAt: now } as const;
  server.answers['GET /orders/:id'] = cancelled;
  server.answers['GET /driver/me'] = { ...home, job: jobs[1], run: undefined };
  act(() => server.emit('order.status', { ...cancelled, action: 'cancel' }));
  expect(await screen.findByRole('button', { name: 'Next stop: #B3X9' })).toBeOnTheScreen();
});
