import type { CustomerRide } from '@moto/contract/rides';
import { act, screen, waitFor } from '@testing-library/react-native';
import { http } from '@/services/api';
import { refresh } from '@/services/queryClient';
import { placeNamed, savedAddress } from '@/testing/fixtures';
import { server } from '@/testing/network';
import { KADIKOY } from '@/testing/phone';
import { listOf, renderApp, tap, uuid } from '@/testing/renderApp';

http.defaults['axios-retry'] = { retryDelay: () => 0 };

const work = savedAddress('Work', 4900);
const cash = { id: uuid(2), kind: 'cash', last4: null, isDefault: true } as const;
const ends = { pickupLat: KADIKOY.lat, pickupLng: KADIKOY.lng, dropLat: work.lat, dropLng: work.lng };
const trip = { fareKurus: 8010, distanceM: 4900, durationS: 660 };

const searching: CustomerRide = {
  ...ends,
  ...trip,
  id: uuid(3),
  kind: 'ride',
  audience: 'customer',
  code: 'K7M4',
  version: 1,
  status: 'searching',
  createdAt: new Date().toISOString(),
  endedAt: null,
  calls: [],
  pickupText: 'Moda Caddesi',
  dropText: work.text,
  estimateKurus: trip.fareKurus,
  steps: [],
  driver: null,
  canCancel: true,
  endReason: null,
  paymentMethodId: cash.id,
  paymentStatus: 'cash_due',
  creditKurus: 0,
  refundedKurus: 0,
  refunds: [],
  fareLines: [],
  payment: { kind: 'cash', last4: null, releasedAt: null },
};

const booking = {
  'GET /addresses': listOf(work),
  'GET /geo/reverse': placeNamed('Moda Caddesi'),
  'GET /payment-methods': { ...listOf(cash), cardsAccepted: false },
  'POST /rides/estimate': { ...trip, points: [KADIKOY, work] },
};

test('a ride is requested at the fare that was shown, and a detour’s fare is shown before Feedback', async () => {
  await renderApp({
    at: 'ride',
    answers: {
      ...booking,
      'POST /rides': searching,
      'GET /rides/:id': searching,
    },
  });
  await tap('Ride to Work');
  expect(await screen.findByText('₺80.10')).toBeOnTheScreen();
  await tap('Request');
  expect(await screen.findByText('Finding your driver')).toBeOnTheScreen();
  expect(server.requestsTo('POST /rides')).toMatchObject([
    { body: { ...ends, dropText: work.text, fareKurus: 8010, paymentMethodId: cash.id } },
  ]);

  const handedBack = { ...searching, version: 3, steps: [{ status: 'assigned' as const, at: searching.createdAt }] };
  server.answers['GET /rides/:id'] = handedBack;
  act(() => server.emit('ride.status', { ...handedBack, action: 'unassign' }));
  expect(await screen.findByText(/^Your driver couldn’t come/)).toBeOnTheScreen();

  const change = { version: 5, status: 'completed' } as const;
  server.answers['GET /rides/:id'] = { ...searching, ...change, endedAt: searching.createdAt, fareKurus: 9800 };
  act(() => server.emit('ride.status', { ...searching, ...change, action: 'complete' }));
  expect(await screen.findByText('Please pay your driver ₺98.00 in cash.')).toBeOnTheScreen();
  expect(screen.getByText(/above the ₺80.10 estimate/)).toBeOnTheScreen();
});

test('a request whose answer was lost leads to the ride that it became, and a lost cancellation leaves no error', async () => {
  await renderApp({
    at: `rides/new?to=${work.id}`,
    answers: { ...booking, 'POST /rides': 'network', 'GET /rides/:id': searching },
  });
  await tap('Request');
  server.answers['GET /rides'] = listOf(searching);
  server.answers['GET /attempts'] = { state: 'created', jobId: searching.id };
  act(() => server.emit('ride.status', { ...searching, action: 'request' }));
  await waitFor(() => expect(server.requestsTo('POST /rides')).toHaveLength(3));

  server.answers['POST /rides/:id/cancel'] = 'network';
  await tap('Cancel ride');
  await tap('Yes, cancel');
  expect(await screen.findByText(/^Can’t reach the server/)).toBeOnTheScreen();
  const cancelled = { ...searching, version: 2, status: 'cancelled', endedAt: searching.createdAt } as const;
  server.answers['GET /rides/:id'] = cancelled;
  await act(() => refresh('GET /rides/:id'));
  expect(await screen.findByText('Ride cancelled')).toBeOnTheScreen();
  expect(screen.queryByText(/^Can’t reach the server/)).toBeNull();
});
