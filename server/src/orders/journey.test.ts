import { SECOND } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { sandboxHolds } from '../payments/sandbox/tables';
import { door, offerTo, orderUpTo, placeOrder } from '../testing/journeys';
import { near, spot, startServer } from '../testing/server';
import { refusal } from '../testing/user';

test('a card order goes through its six steps, is followed live, and is captured once', async () => {
  const server = await startServer();
  const [customer, partner, driver] = [
    await server.customer(),
    await server.partner(),
    await server.driver({ at: near(900) }),
  ];
  const [customerSocket, driverSocket] = [await customer.connect(), await driver.connect()];

  const order = await placeOrder(customer, partner);
  const params = { id: order.id };
  expect(order).toMatchObject({
    status: 'placed',
    subtotalKurus: 24_000,
    deliveryFeeKurus: 1500,
    paymentStatus: 'pending',
  });

  await partner.call('POST /orders/:id/accept', { params });
  await server.advance();
  const [offer] = await driverSocket.heard('offer.new');
  driverSocket.send('offer.accept', { id: offer.id });
  await expect.poll(async () => (await driver.call('GET /driver/me')).job?.id).toBe(order.id);

  await server.advance(30 * SECOND);
  await driver.moveTo(near(600));
  expect(await customerSocket.heard('driver.location')).toEqual([]);
  await partner.call('POST /orders/:id/ready', { params });
  expect(await driver.call('POST /orders/:id/pickup', { params })).toMatchObject({ door, cashToCollectKurus: 0 });
  await driver.moveTo(near(301));
  expect((await customer.call('GET /orders/:id', { params })).status).toBe('picked_up');
  await driver.moveTo(near(299));
  expect(await customerSocket.heard('driver.location')).toMatchObject([near(301), near(299)]);
  await driver.moveTo(spot);
  await driver.call('POST /orders/:id/deliver', { params });
  await server.advance();

  const steps = ['placed', 'accepted', 'preparing', 'picked_up', 'arriving', 'delivered'];
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({
    paymentStatus: 'paid',
    steps: steps.map((status) => ({ status })),
  });
  expect([...new Set((await customerSocket.heard('order.status')).map(({ status }) => status))]).toEqual(steps);
  expect(await server.s.db.select().from(sandboxHolds)).toMatchObject([{ capturedKurus: 25_500, refunded: false }]);
  expect(await driver.call('GET /driver/me')).toMatchObject({
    job: null,
    today: { earningsKurus: 1500, deliveries: 1 },
  });
});

test('a courier is told how much cash to take, and gets no offer until they confirm it', async () => {
  const server = await startServer();
  const { params, customer, partner, driver } = await orderUpTo(server, 'picked_up', { cash: true });
  expect((await refusal(driver.call('POST /jobs/:id/cash-collected', { params }))).code).toBe('wrong_step');
  expect(await driver.call('POST /orders/:id/deliver', { params })).toMatchObject({
    cashToCollectKurus: 25_500,
    door: null,
  });
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({ paymentStatus: 'cash_due' });

  const next = await orderUpTo(server, 'accepted', { customer, partner, driver });
  await server.advance();
  expect(await offerTo(driver)).toBeNull();

  await driver.call('POST /jobs/:id/cash-collected', { params });
  await server.advance(2 * SECOND);
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({ paymentStatus: 'paid' });
  expect((await offerTo(driver))?.jobId).toBe(next.id);
});
