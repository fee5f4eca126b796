import { everyDay } from '@moto/contract/hours';
import { DAY, HOUR, MINUTE, SECOND } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { jobs } from '../jobs/tables';
import { payments } from '../payments/tables';
import { expectBooksToBalance } from '../testing/books';
import { offerTo, orderUpTo, placeOrder, takeOffer } from '../testing/journeys';
import { near, spot, startServer } from '../testing/server';
import { refusal } from '../testing/user';

// The clock starts on Tuesday 2 March, at 12:00 in the city.
const inCity = (time: string, day = 2) => new Date(`2027-03-0${day}T${time}:00+03:00`).toISOString();
const evenings = everyDay(18 * 60, 60);

async function orderFor(deliverAt = inCity('19:30')) {
  const server = await startServer();
  const [customer, partner, agent] = [
    await server.customer(),
    await server.partner({ hours: evenings }),
    await server.agent(),
  ];
  const order = await placeOrder(customer, partner, { deliverAt });
  const params = { id: order.id };
  return {
    ...{ server, customer, partner, agent, order, params },
    seen: () => customer.call('GET /orders/:id', { params }),
    untilKitchen: (offsetMs = 0) => server.advance(Date.parse(order.kitchenAt!) + offsetMs - +server.s.clock.now()),
  };
}
type Scene = Awaited<ReturnType<typeof orderFor>>;

test('a closed restaurant offers the quarter hours of two days that it is open to cook for', async () => {
  const server = await startServer();
  const [customer, partner] = [
    await server.customer(),
    await server.partner({ hours: evenings, preparationMinutes: 20 }),
  ];
  await server.partner({ name: 'Hep Açık' });
  await server.partner({ name: 'Kepenk Kapalı', switchedOn: false });
  const closed = await customer.call('GET /restaurants', { query: { ...spot, later: 'true' } });
  expect(closed.items).toMatchObject([{ id: partner.restaurant.id, open: false }]);

  const { items } = await customer.call('GET /restaurants/:id/slots', { params: partner.restaurant, query: spot });
  const evening = (day: number) =>
    Array.from({ length: 26 }, (_, n) => new Date(Date.parse(inCity('18:30', day)) + n * 15 * MINUTE).toISOString());
  expect(items.map(({ deliverAt }) => deliverAt)).toEqual([...evening(2), ...evening(3)]);
  for (const slot of [items[0], items.at(-1)!])
    expect(await placeOrder(customer, partner, { deliverAt: slot.deliverAt })).toMatchObject(slot);
});

test('a bad slot is refused by its cause, and changes nothing', async () => {
  const server = await startServer();
  const [customer, partner, allDay] = [
    await server.customer(),
    await server.partner({ hours: evenings }),
    await server.partner(),
  ];
  const codeFor = async (deliverAt: string, from = partner) =>
    (await refusal(placeOrder(customer, from, { deliverAt }))).code;
  expect(await codeFor(inCity('19:30', 1))).toBe('slot_passed');
  expect(await codeFor(inCity('19:30', 4))).toBe('slot_too_far');
  expect(await codeFor(inCity('19:35'))).toBe('slot_not_a_quarter');
  for (const time of [inCity('15:00'), inCity('18:00'), inCity('01:00', 3)])
    expect(await codeFor(time)).toBe('slot_outside_hours');
  expect(await codeFor('2027-03-02T19:30')).toBe('invalid_request');
  await server.advance(10 * MINUTE);
  expect(await codeFor(inCity('12:15'), allDay)).toBe('slot_passed');
  await partner.call('PATCH /partner/restaurant', { body: { switchedOn: false } });
  expect(await codeFor(inCity('19:30'))).toBe('restaurant_closed');
  expect([await server.s.db.$count(jobs), await server.s.db.$count(payments)]).toEqual([0, 0]);
});

test('it waits unseen by couriers, reaches the kitchen in time to cook, and keeps its prices', async () => {
  const { server, customer, partner, agent, order, params, seen, untilKitchen } =
    await orderFor('2027-03-03T00:30:00+03:00');
  expect(order).toMatchObject({ status: 'scheduled', deliverAt: inCity('00:30', 3), canCancel: true, calls: [] });
  expect(Date.parse(order.deliverAt!) - Date.parse(order.kitchenAt!)).toBeGreaterThanOrEqual(15 * MINUTE);
  expect(await partner.call('GET /partner/board')).toMatchObject({ orders: [], coming: [{ code: order.code }] });
  const call = { body: { jobId: order.id, to: 'restaurant' as const } };
  expect((await refusal(customer.call('POST /calls', call))).code).toBe('call_not_allowed');
  expect(
    (await refusal(customer.call('POST /jobs/:id/messages', { params, body: { text: 'Selam', to: 'restaurant' } })))
      .status,
  ).toBe(403);
  expect((await refusal(partner.call('POST /orders/:id/accept', { params }))).code).toBe('wrong_step');
  expect((await refusal(customer.call('DELETE /me'))).code).toBe('job_still_running');
  expect((await agent.call('GET /desk/city')).jobs.running).toBe(0);
  expect((await agent.call('GET /desk/city/jobs', { query: { filter: 'later' } })).items).toMatchObject([params]);

  await agent.call('POST /desk/tariff', { body: { deliveryFeeKurus: 4000, courierPayKurus: 9900 } });
  await partner.call('PATCH /partner/menu/items/:id', { params: partner.menu[0], body: { priceKurus: 20_000 } });
  await customer.call('DELETE /payment-methods/:id', { params: { id: customer.cardId } });
  await agent.call('PATCH /desk/restaurants/:id', { params: partner.restaurant, body: near(800) });
  await untilKitchen(-SECOND);
  const driver = await server.driver({ at: near(900) });
  const kitchen = await partner.connect();
  await server.advance();
  expect([(await seen()).status, await offerTo(driver)]).toEqual(['scheduled', null]);

  await untilKitchen();
  expect(await kitchen.heard('order.status')).toMatchObject([{ action: 'place', status: 'placed' }]);
  const answerBy = new Date(Date.parse(order.kitchenAt!) + 5 * MINUTE).toISOString();
  expect(await partner.call('GET /partner/board')).toMatchObject({ orders: [{ answerBy }], coming: [] });
  expect((await agent.call('GET /desk/city')).notAnswering).toEqual([]);
  await customer.call('POST /calls', call);
  await partner.call('POST /orders/:id/accept', { params });
  await server.advance();
  expect(await offerTo(driver)).toMatchObject({ earningsKurus: 1500, pickup: near(800) });
  await takeOffer(server, driver);
  await driver.call('POST /orders/:id/pickup', { params });
  await driver.call('POST /orders/:id/deliver', { params, body: { fix: spot } });
  await server.advance();
  expect(await seen()).toMatchObject({ status: 'delivered', totalKurus: 25_500, paymentStatus: 'paid' });
  await expectBooksToBalance(server.s);
});

test('the customer cancels it free, and the kitchen’s bell stays quiet', async () => {
  const { server, customer, partner, params, seen, untilKitchen } = await orderFor();
  await customer.call('POST /orders/:id/cancel', { params });
  await untilKitchen();
  await server.advance(HOUR);
  expect(await seen()).toMatchObject({
    status: 'cancelled',
    endReason: 'customer',
    payment: { releasedAt: expect.any(String) },
  });
  expect(await partner.call('GET /partner/board')).toMatchObject({ orders: [], coming: [] });
});

const settings =
  (body: object) =>
  ({ partner }: Scene) =>
    partner.call('PATCH /partner/restaurant', { body });
const dish =
  (body: object) =>
  ({ partner }: Scene) =>
    partner.call('PATCH /partner/menu/items/:id', { params: partner.menu[0], body });
const onDesk =
  (body: object) =>
  ({ agent, partner }: Scene) =>
    agent.call('PATCH /desk/restaurants/:id', { params: partner.restaurant, body });

test.each<[string, 'at once' | 'at its time', string, (scene: Scene) => Promise<unknown>]>([
  ['shorter hours', 'at once', 'restaurant_closed', settings({ hours: everyDay(9 * 60, 17 * 60) })],
  [
    'a long pause',
    'at once',
    'restaurant_closed',
    ({ partner }) => partner.call('PUT /partner/pause', { body: { minutes: 600 } }),
  ],
  ['a suspended restaurant', 'at once', 'restaurant_closed', onDesk({ suspended: true, reason: 'Denetim' })],
  ['a sold-out dish', 'at once', 'sold_out', dish({ soldOutToday: true })],
  [
    'a deleted dish',
    'at once',
    'sold_out',
    ({ partner }) => partner.call('DELETE /partner/menu/items/:id', { params: partner.menu[0] }),
  ],
  ['a switch left off', 'at its time', 'restaurant_closed', settings({ switchedOn: false })],
  ['a dish left off sale', 'at its time', 'sold_out', dish({ available: false })],
  ['a move out of reach', 'at its time', 'other', onDesk(near(4000))],
  [
    'the service’s pause',
    'at its time',
    'service_stopped',
    ({ agent }) => agent.call('PUT /desk/pause', { body: { message: 'Kar' } }),
  ],
  [
    'a suspended customer',
    'at its time',
    'agent',
    ({ agent, params }) =>
      agent.call('POST /desk/jobs/:id/standing', { params, body: { change: 'suspend', reason: 'Taciz' } }),
  ],
])('%s cancels it %s, tells the customer and releases the hold', async (_, when, endReason, happen) => {
  const scene = await orderFor();
  const { server, customer, seen, untilKitchen } = scene;
  await happen(scene);
  const socket = await customer.connect();
  for (const ms of [MINUTE, 30 * SECOND]) await server.advance(ms);
  if (when === 'at its time') {
    expect((await seen()).status).toBe('scheduled');
    await untilKitchen();
  }
  expect(await seen()).toMatchObject({ status: 'cancelled', endReason, payment: { releasedAt: expect.any(String) } });
  expect((await socket.heard('order.status'))[0]).toMatchObject({ action: 'cancel' });
});

test.each(['an agent', 'an unpaid order'])(
  'a bar on cash by %s cancels a cash order, and no card order',
  async (cause) => {
    const server = await startServer();
    const { params, customer, partner, driver } = await orderUpTo(server, 'picked_up', { cash: true });
    const deliverAt = inCity('14:00');
    const inCash = await placeOrder(customer, partner, { deliverAt, paymentMethodId: customer.cashId });
    const byCard = await placeOrder(customer, partner, { deliverAt });
    await driver.call('POST /orders/:id/deliver', { params, body: { fix: spot } });
    if (cause === 'an unpaid order') await driver.call('POST /jobs/:id/not-paid', { params });
    else {
      const body = { change: 'bar_cash', reason: 'Sahte sipariş' } as const;
      await (await server.agent()).call('POST /desk/jobs/:id/standing', { params, body });
    }
    await server.advance(Date.parse(inCash.kitchenAt!) - +server.s.clock.now());
    expect(await customer.call('GET /orders/:id', { params: inCash })).toMatchObject({ endReason: 'agent' });
    expect(await customer.call('GET /orders/:id', { params: byCard })).toMatchObject({ status: 'placed' });
  },
);

test('a tap that is undone, and a dish that is back by then, cancel nothing', async () => {
  const scene = await orderFor(inCity('19:30', 3));
  await dish({ soldOutToday: true })(scene);
  await settings({ hours: [] })(scene);
  await scene.server.advance(MINUTE);
  await settings({ hours: evenings })(scene);
  for (const ms of [MINUTE, MINUTE, DAY]) await scene.server.advance(ms);
  await scene.untilKitchen();
  expect((await scene.seen()).status).toBe('placed');
});

test('after a short outage the kitchen still has five minutes, and after a long one nothing is cooked', async () => {
  const { server, customer, partner, params, seen, untilKitchen } = await orderFor();
  const missed = await placeOrder(customer, partner, { deliverAt: inCity('18:45') });
  await untilKitchen(10 * MINUTE);
  expect(await customer.call('GET /orders/:id', { params: missed })).toMatchObject({ endReason: 'service_stopped' });
  await server.advance(4 * MINUTE);
  expect((await seen()).status).toBe('placed');
  await server.advance(MINUTE);
  expect(await partner.call('GET /orders/:id', { params })).toMatchObject({
    status: 'rejected',
    endReason: 'unanswered',
  });
});
