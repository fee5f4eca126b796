import type { RestaurantOrder } from '@moto/contract/orders';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { goToWorkspace } from '@/services/navigation';
import { boardOf, placed, restaurant } from '@/testing/kitchen';
import { server } from '@/testing/network';
import { speaker } from '@/testing/phone';
import { fill, listOf, renderApp, tap } from '@/testing/renderApp';

const inMinutes = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();

test('a partner starts on the board, where a new order rings until it is accepted, and can switch to ordering', async () => {
  await renderApp({
    as: 'partner',
    answers: { 'GET /partner/restaurant': restaurant, 'GET /partner/board': boardOf() },
  });
  await screen.findByText(/No new orders/);
  expect(speaker.playing).toBe(false);

  server.answers['GET /partner/board'] = boardOf(placed);
  act(() => server.emit('order.status', { ...placed, action: 'request' }));
  await screen.findByText('#K7M4');
  await waitFor(() => expect(speaker.playing).toBe(true));

  const accepted: RestaurantOrder = {
    ...placed,
    version: 2,
    status: 'accepted',
    acceptedAt: inMinutes(0),
    foodDueAt: inMinutes(10),
  };
  Object.assign(server.answers, { 'POST /orders/:id/accept': accepted, 'GET /partner/board': boardOf(accepted) });
  await tap('Accept');
  await waitFor(() => expect(speaker.playing).toBe(false));
  expect(server.requestsTo('POST /orders/:id/accept')).toMatchObject([{ body: { preparationMinutes: 15 } }]);

  await tap('Open menu');
  // The drawer unhides itself by animated props, which jest does not apply.
  fireEvent.press(await screen.findByText('Order food or a ride', { includeHiddenElements: true }));
  await screen.findByText('No restaurants deliver here yet');
});

test.each([
  ['a dish', 'kitchen/new-dish', 'Name'],
  ['a ticket', 'support/new', 'What happened?'],
])('a new order’s notice asks before it drops half of %s', async (_, at, field) => {
  await renderApp({
    as: 'partner',
    at,
    answers: {
      'GET /partner/restaurant': restaurant,
      'GET /partner/board': boardOf(),
      'GET /partner/menu': { ...listOf(), version: 1 },
    },
  });
  await fill(field, 'Ezogelin');
  server.answers['GET /partner/board'] = boardOf(placed);
  act(() => server.emit('order.status', { ...placed, action: 'request' }));

  fireEvent.press(await screen.findByText('New order #K7M4'));
  await tap('Keep editing');
  expect(screen.getByLabelText(field)).toHaveDisplayValue('Ezogelin');

  act(() => goToWorkspace('PartnerHome'));
  await tap('Discard');
  await screen.findByRole('button', { name: 'Accept' });
});
