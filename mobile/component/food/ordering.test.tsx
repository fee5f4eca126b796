import type { Party } from '@moto/contract/jobs';
import type { CustomerOrder } from '@moto/contract/orders';
import type { PaymentMethod } from '@moto/contract/payments';
import type { RestaurantPage } from '@moto/contract/restaurants';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AppState, Linking } from 'react-native';
import { refresh } from '@/services/queryClient';
import { placeNamed, savedAddress } from '@/testing/fixtures';
import { server } from '@/testing/network';
import { KADIKOY } from '@/testing/phone';
import { listOf, renderApp, tap, uuid } from '@/testing/renderApp';

jest.mock('expo-web-browser', () => ({ maybeCompleteAuthSession() {}, openAuthSessionAsync: jest.fn() }));
// A test has no layout pass, and the list draws nothing until it knows its size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

const now = new Date().toISOString();
const picture = { art: 'burrito', photoUrl: null } as const;
const home = savedAddress('Home', 100);
const cash: PaymentMethod = { id: uuid(20), kind: 'cash', last4: null, isDefault: true };
const card: PaymentMethod = { id: uuid(21), kind: 'card', last4: '4242', isDefault: false };
const hot = { id: uuid(13), name: 'Acılı', priceKurus: 500 };

const restaurant: RestaurantPage = {
  ...picture,
  ...KADIKOY,
  id: uuid(10),
  name: 'Deneme Dürüm',
  category: 'kebab',
  area: '',
  radiusKm: 3,
  open: true,
  opensAt: null,
  distanceM: 100,
  etaMinutes: { from: 15, to: 25 },
  favourite: false,
  coverArt: [],
  menu: [
    {
      ...picture,
      id: uuid(11),
      section: '',
      name: 'Tavuk Dürüm',
      description: '',
      priceKurus: 12_000,
      available: true,
      allergens: ['gluten'],
      optionGroups: [{ id: uuid(12), name: 'Acı', min: 1, max: 1, options: [hot] }],
    },
  ],
};

const placed: CustomerOrder = {
  id: uuid(30),
  kind: 'order',
  audience: 'customer',
  code: 'K7M4',
  version: 1,
  status: 'placed',
  createdAt: now,
  endedAt: null,
  answerBy: now,
  foodDueAt: null,
  readyAt: null,
  etaAt: now,
  delayMinutes: 0,
  endReason: null,
  steps: [{ status: 'placed', at: now }],
  calls: [],
  restaurantId: restaurant.id,
  restaurant,
  addressId: home.id,
  address: home,
  pinOrigin: home,
  note: '',
  items: [
    {
      menuItemId: uuid(11),
      nameSnapshot: 'Tavuk Dürüm',
      unitPriceKurus: 12_500,
      qty: 1,
      options: [hot],
      note: '',
      removed: false,
    },
  ],
  subtotalKurus: 12_500,
  deliveryFeeKurus: 1500,
  tipKurus: 0,
  totalKurus: 14_000,
  wishes: { dontRing: false, leaveAtDoor: false, noCutlery: false, payingWithKurus: null },
  paymentMethodId: card.id,
  paymentStatus: 'pending',
  creditKurus: 0,
  refundedKurus: 0,
  refunds: [],
  complainUntil: null,
  complaintId: null,
  payment: { kind: 'card', last4: '4242', releasedAt: null },
  driver: null,
  courierLate: false,
  unreachable: false,
  canCancel: true,
};

const delivered: CustomerOrder = { ...placed, version: 3, status: 'delivered', endedAt: now, paymentStatus: 'paid' };

function advance(action: string, order: CustomerOrder) {
  Object.assign(server.answers, { 'GET /orders/:id': order, 'GET /orders': listOf(order) });
  act(() => server.emit('order.status', { ...order, action }));
}

test('a dish goes from the list to Feedback, under one key until the server gives a verdict', async () => {
  const methods = (...items: PaymentMethod[]) => ({ ...listOf(...items), cardsAccepted: true });
  jest.mocked(openAuthSessionAsync).mockImplementation(async (_form, returnUrl) => {
    server.answers['GET /payment-methods'] = methods(cash, card);
    return { type: 'success', url: `${returnUrl}?cardToken=from-the-form` };
  });
  await renderApp({
    answers: {
      'GET /addresses': listOf(home),
      'GET /restaurants': listOf({ ...restaurant, matchedDishes: [] }),
      'GET /restaurants/:id': restaurant,
      'GET /payment-methods': methods(cash),
      'POST /payment-methods/card-form': { url: '/form' },
      'POST /payment-methods': card,
      'GET /attempts': { state: 'not_created', jobId: null },
    },
  });
  await tap('Deneme Dürüm');
  await tap('Add Tavuk Dürüm');
  await tap(/Acılı/, 'radio');
  await tap('Add');
  await tap(/View basket/);
  await tap('Payment: Cash');
  await tap('Add a card');
  await screen.findByRole('button', { name: 'Payment: Card •••• 4242' });
  expect(jest.mocked(openAuthSessionAsync).mock.calls[0]?.[0]).toBe('http://moto.test/form');
  expect(server.requestsTo('POST /payment-methods')[0]?.body).toEqual({ cardToken: 'from-the-form' });

  const tries = [
    ['card_declined', 'Card declined'],
    ['payment_unavailable', /Card payments aren’t working/],
    [placed, '#K7M4'],
  ] as const;
  for (const [answer, message] of tries) {
    server.answers['POST /orders'] = answer;
    await tap(/Place order/);
    await screen.findByText(message);
    if (answer !== 'card_declined') continue;
    await tap('Pay another way');
    await tap(/4242/, 'radio');
  }
  screen.getByText(/You’ll hear back by/);
  expect(screen.queryByText(/Arrives in|Any moment/)).toBeNull();
  const [declined, unsure, repeated] = server
    .requestsTo('POST /orders')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(unsure).not.toBe(declined);
  expect(repeated).toBe(unsure);

  const driver = { firstName: 'Emre', plate: '34 MTO 218', photoUrl: null, position: { ...KADIKOY, at: now } };
  advance('pickup', { ...placed, version: 2, status: 'picked_up', driver, payment: { ...cash, releasedAt: null } });
  await screen.findByText('Emre is on the way');
  screen.getByText('Cash due: ₺140.00');
  server.answers['GET /jobs/:id/feedback'] = {
    state: 'due',
    code: placed.code,
    endedAt: now,
    driver: { firstName: 'Emre', photoUrl: null },
  };
  AppState.currentState = 'active';
  advance('deliver', { ...delivered, paymentStatus: 'cash_due' });
  await screen.findByText('How was your delivery?');
  // The news and the sum are on the page, where no toast covers the courier's photo.
  expect(screen.queryByText('Delivered. Enjoy!')).toBeNull();
  screen.getByText('Please pay your courier ₺140.00 in cash');
  advance('cash_collected', { ...delivered, version: 4 });
  await waitFor(() => expect(screen.queryByText(/Please pay/)).not.toBeOnTheScreen());
});

test('an order opened after its delivery stays put, and leads to its receipt', async () => {
  await renderApp({ at: `orders/${delivered.id}`, answers: { 'GET /orders/:id': delivered } });
  await tap('Receipt');
  await screen.findByLabelText('Total ₺140.00');
});

test('the list stays up after a swipe, and a running order opens with no answer from the server', async () => {
  await renderApp({ answers: { 'GET /orders': listOf(placed), 'GET /orders/:id': 'server_error' } });
  // A short swipe, which a phone follows with a press.
  const grip = await screen.findByRole('button', { name: /^Show more/ });
  fireEvent(grip.parent!, 'touchStart', { nativeEvent: { touches: [{ pageY: 300 }] } });
  fireEvent(grip.parent!, 'touchMove', { nativeEvent: { touches: [{ pageY: 270 }] } });
  await tap('Show the map');
  screen.getByRole('button', { name: 'Show the map' });

  await tap(/Waiting for the restaurant/);
  await screen.findByText('#K7M4');
  expect(server.requestsTo('GET /orders/:id')).not.toEqual([]);
});

test('a restaurant says when addresses did not load, when it is out of reach, and when it has no menu', async () => {
  const far = { ...restaurant, lat: KADIKOY.lat + 1, menu: [] };
  const answers = { 'GET /restaurants/:id': far, 'GET /addresses': 'server_error' } as const;
  await renderApp({ at: `restaurants/${far.id}`, answers });
  await screen.findByText('Your saved addresses didn’t load');
  await screen.findByText('It doesn’t deliver to where you are');
  screen.getByRole('button', { name: 'Browse restaurants' });

  // A picker that asked again would be replaced by the skeleton, and ask again on its return, without end.
  const asked = server.requestsTo('GET /addresses').length;
  await tap('Choose an address');
  expect(server.requestsTo('GET /addresses')).toHaveLength(asked);
  await screen.findByText('Search for an address');
});

const inAnHour = new Date(Date.now() + 3_600_000).toISOString();
const callable = (...parties: Party[]) => parties.map((to) => ({ to, until: inAnHour, since: now }));

test('with no data the last number is dialled again, until the courier changes; the limit on calls is explained', async () => {
  const order = { ...placed, id: uuid(31), calls: callable('driver', 'restaurant') };
  const session = { id: uuid(40), proxyNumber: '+908500000012', expiresAt: inAnHour };
  await renderApp({ at: `orders/${order.id}`, answers: { 'GET /orders/:id': order } });
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  for (const answer of [session, 'network'] as const) {
    server.answers['POST /calls'] = answer;
    openURL.mockClear();
    await tap('Call courier');
    await screen.findByText('0850 000 00 12');
    expect(openURL).toHaveBeenCalledWith('tel:+908500000012');
    if (answer === session) await tap('Close');
  }

  advance('assign', { ...order, version: 2, calls: order.calls.map((option) => ({ ...option, since: inAnHour })) });
  await waitFor(() => expect(screen.queryByText('0850 000 00 12')).not.toBeOnTheScreen());
  await tap('Call courier');
  await screen.findByText('We couldn’t start the call');

  server.answers['POST /calls'] = 'too_many_calls';
  await tap('Close');
  advance('ready', { ...order, version: 3, calls: callable('restaurant'), callsUsedUp: callable('driver') });
  await tap('Call courier');
  await screen.findByText(/You have used all your calls/);
  await tap('Close');
  for (const name of ['Call courier', 'Call restaurant', 'Message']) await screen.findByRole('button', { name });
});

test('a refused message stays until it is discarded, and a chat that is no longer one’s own leaves the screen', async () => {
  const job = { id: placed.id, kind: 'order', code: 'K7M4' } as const;
  const message = { id: uuid(41), from: 'driver', to: 'customer', at: now, reply: 'im_downstairs' } as const;
  const open = [{ to: 'driver', until: inAnHour, replies: ['coming_down'] }];
  const chat = { ...listOf(message), job, viewer: 'customer', open, messagesLeft: 50 };
  await renderApp({
    at: `chat/${job.id}`,
    answers: { 'GET /jobs/:id/messages': chat, 'POST /jobs/:id/messages': 'chat_closed' },
  });
  await screen.findByText('I’m downstairs');
  await tap('Coming down');
  await screen.findByText('Not sent');
  await tap('Discard');
  expect(screen.queryByText('Not sent')).toBeNull();
  expect(server.requestsTo('POST /jobs/:id/messages')).toMatchObject([
    { body: { to: 'driver', reply: 'coming_down' } },
  ]);

  server.answers['GET /jobs/:id/messages'] = 'not_found';
  server.emit('chat.changed', { jobId: job.id });
  await waitFor(() => expect(screen.queryByText('I’m downstairs')).not.toBeOnTheScreen());
});

test('a receipt offers no call to a courier whom the customer has blocked', async () => {
  const block = { id: delivered.id, kind: 'order', code: 'K7M4', firstName: 'Emre', createdAt: now } as const;
  const answers = { 'GET /orders/:id': { ...delivered, calls: callable('driver') }, 'GET /blocks': listOf() };
  await renderApp({ at: `orders/${delivered.id}/receipt`, answers });
  await screen.findByRole('button', { name: 'Call courier' });
  server.answers['GET /blocks'] = listOf(block);
  await act(() => refresh('GET /blocks'));
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Call courier' })).not.toBeOnTheScreen());
});

test('a cancelled order goes back into the basket with its note, and a second address is not called Home', async () => {
  const cancelled = { ...placed, status: 'cancelled', endReason: 'customer', endedAt: now, note: 'Soğansız' } as const;
  await renderApp({
    at: `orders/${placed.id}`,
    answers: {
      'GET /orders/:id': cancelled,
      'GET /restaurants/:id': restaurant,
      'GET /addresses': listOf(savedAddress('Home', 9000)),
      'GET /geo/reverse': 'server_error',
    },
  });
  await tap('Order again');
  await screen.findByDisplayValue('Soğansız');
  await tap('Choose a delivery address');
  await tap(/A doorstep, a park bench/);
  await screen.findByText('No street found');
  server.answers['GET /geo/reverse'] = placeNamed('Moda Parkı');
  await tap('Try again');
  await screen.findByText('Moda Parkı');
  await tap('Save this address', 'checkbox');
  screen.getByDisplayValue('Moda Parkı');
});

const cashOnly = { ...listOf(cash), cardsAccepted: false };

async function openCheckout() {
  await renderApp({
    at: `orders/${placed.id}`,
    answers: {
      'GET /orders/:id': { ...placed, status: 'cancelled', endReason: 'customer', endedAt: now },
      'GET /restaurants/:id': restaurant,
      'GET /addresses': listOf(home),
      'GET /payment-methods': cashOnly,
    },
  });
  await tap('Order again');
  await screen.findByRole('button', { name: 'Payment: Cash' });
}

test('a cash-only service does not offer to leave food at the door', async () => {
  await openCheckout();
  expect(screen.queryByText(/Leave at the door/)).toBeNull();
});

test('Checkout says when the total has outgrown the banknote', async () => {
  await openCheckout();
  await tap('₺150', 'radio');
  await tap(/more.*Tavuk Dürüm/i);
  await screen.findByText('₺150 no longer covers the total');
});

test('a session that expired at Place order says that nothing was ordered', async () => {
  await openCheckout();
  server.answers['POST /orders'] = 'not_signed_in';
  await tap(/Place order/);
  await screen.findByText('Your session has ended');
  await screen.findByText(/Your order wasn’t placed/);
});

test('with location denied, Home starts from the last address used', async () => {
  await renderApp({
    location: 'denied',
    answers: { 'GET /addresses': listOf(home), 'GET /orders': listOf(delivered) },
  });
  await screen.findByRole('button', { name: /^Deliver to Home/ });
});

test('Home names the distant address that a restaurant’s page would fill in', async () => {
  const nearby = listOf({ ...restaurant, matchedDishes: [] });
  await renderApp({ answers: { 'GET /addresses': listOf(savedAddress('Work', 610)), 'GET /restaurants': nearby } });
  await screen.findByRole('button', { name: /^Deliver to Work/ });
  await screen.findByText('This address is 610\u00a0m from you', { normalizer: (text) => text });
});

test('no arrival is promised while there is no courier', async () => {
  const etaAt = new Date(Date.now() + 600_000).toISOString();
  const ready = { ...placed, status: 'preparing', readyAt: now, foodDueAt: now, etaAt } as const;
  await renderApp({ answers: { 'GET /orders': listOf(ready), 'GET /orders/:id': ready } });
  await screen.findByText('Finding a courier · Deneme Dürüm');
  await tap(/Ready, and waiting/);
  await screen.findByText('Finding a courier');
  expect(screen.queryByText(/Arrives in/)).toBeNull();
});

test.each(['the question', 'the request'])('a cancel that the kitchen overtook during %s says so', async (moment) => {
  const accepted = { ...placed, version: 2, status: 'accepted', canCancel: false } as const;
  await renderApp({ at: `orders/${placed.id}`, answers: { 'GET /orders/:id': placed } });
  await tap('Cancel order');
  Object.assign(server.answers, { 'POST /orders/:id/cancel': 'wrong_step', 'GET /orders/:id': accepted });
  if (moment === 'the question') advance('accept', accepted);
  else await tap('Yes, cancel it');
  await screen.findByText('It’s too late to cancel');
});
