import { metresBetween, snappedToGrid } from '@moto/contract/geometry';
import { MINUTE, policy } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { payments } from '../../payments/tables';
import { offerTo, orderUpTo, placeOrder, rideUpTo } from '../../testing/journeys';
import { near, startServer } from '../../testing/server';
import { refusal } from '../../testing/user';
import { addAgent } from '../accounts';

test("the running jobs are listed either way round, and any job is found by its code, but never the agent's own", async () => {
  const server = await startServer();
  const agent = await server.agent({ manager: false });
  const { partner, driver, ...delivered } = await orderUpTo(server, 'delivered');
  const carried = await orderUpTo(server, 'picked_up', { partner, driver });
  const placed = await placeOrder(delivered.customer, partner);
  const ride = await rideUpTo(server, 'searching');
  const list = async (query: object, viewer = agent) =>
    (await viewer.call('GET /desk/city/jobs', { query })).items.map(({ id }) => id);

  expect((await agent.call('GET /desk/city')).jobs).toEqual({ running: 3, waiting: 1 });
  expect(await list({})).toEqual([ride.id, placed.id, carried.id]);
  expect(await list({ cursor: placed.id })).toEqual([carried.id]);
  expect(await list({ filter: 'oldest', cursor: carried.id })).toEqual([placed.id, ride.id]);
  expect(await list({ filter: 'waiting' })).toEqual([ride.id]);
  expect(await list({ q: `# ${delivered.code.toLowerCase()}`, filter: 'waiting' })).toContain(delivered.id);
  expect(await list({ q: placed.code.slice(0, 3) })).toContain(placed.id);
  expect(await list({ q: 'A1A1' })).toEqual([]);
  const byCode = { query: { q: delivered.code.toLowerCase() } };
  expect((await agent.call('GET /desk/jobs', byCode)).items).toMatchObject([{ id: delivered.id }]);

  await addAgent(server.s, delivered.customer.phone);
  expect(await list({}, delivered.customer)).toEqual([ride.id, carried.id]);
  expect((await delivered.customer.call('GET /desk/jobs', byCode)).items).toEqual([]);
});

test('couriers are counted on the coarse grid, and a free one who has gone silent is left out', async () => {
  const server = await startServer();
  const agent = await server.agent();
  await orderUpTo(server, 'picked_up');
  const at = near(2100, 900);
  for (const options of [{ at }, { at }, {}]) await server.driver(options);
  const { couriers } = await agent.call('GET /desk/city');
  expect(couriers).toMatchObject({
    free: 2,
    busy: 1,
    cells: [
      { free: 2, busy: 0 },
      { free: 0, busy: 1 },
    ],
  });
  expect(metresBetween(couriers.cells[0]!, snappedToGrid(at, policy.jobs.coarseGridM))).toBeLessThan(2);
  await server.advance(2 * MINUTE);
  expect((await agent.call('GET /desk/city')).couriers).toMatchObject({ free: 0, busy: 1 });
});

test('a restaurant is not answering from 90 seconds on, until it answers again, and is found by its line', async () => {
  const server = await startServer();
  const [agent, customer, partner] = [await server.agent(), await server.customer(), await server.partner()];
  const { id, name } = partner.restaurant;
  const { id: jobId } = await placeOrder(customer, partner);
  const after = async (ms: number) => {
    await server.advance(ms);
    return (await agent.call('GET /desk/city')).notAnswering;
  };
  expect(await after(MINUTE)).toEqual([]);
  expect(await after(MINUTE)).toEqual([{ id, name, waiting: 1, missed: 0, jobId }]);
  expect(await after(4 * MINUTE)).toEqual([{ id, name, waiting: 0, missed: 1, jobId }]);
  await partner.call('POST /orders/:id/accept', { params: await placeOrder(customer, partner) });
  expect(await after(0)).toEqual([]);

  await partner.call('PUT /partner/line', { body: { phone: '0216 345 67 89' } });
  const find = (phone: string) => agent.call('POST /desk/accounts/find', { body: { phone } });
  expect(await find('+90 (216) 345-67-89')).toEqual({ account: null, former: null, restaurants: [{ id, name }] });
  expect((await agent.call('GET /desk/record')).items).toMatchObject([{ action: 'account.find', name }]);
  expect((await find(partner.phone)).restaurants).toEqual([{ id, name }]);
});

test('a pause refuses new orders and rides before any payment, and lets the running ones finish', async () => {
  const server = await startServer();
  const manager = await server.agent();
  const { params, customer, partner, driver } = await orderUpTo(server, 'picked_up');
  const socket = await customer.connect();
  await manager.call('PUT /desk/pause', { body: { message: 'Kar yağıyor' } });
  expect(await socket.heard('pause.changed')).toHaveLength(1);
  expect((await customer.call('GET /service/pause')).pause?.message).toBe('Kar yağıyor');
  expect((await refusal(placeOrder(customer, partner))).code).toBe('service_paused');
  expect((await refusal(rideUpTo(server, 'searching', { customer, cash: true }))).code).toBe('service_paused');
  expect(await server.s.db.$count(payments)).toBe(1);
  await driver.call('POST /orders/:id/deliver', { params });

  expect(await manager.call('DELETE /desk/pause')).toEqual({ pause: null });
  await placeOrder(customer, partner);
});

test('a waiting job goes to the courier whom an agent chooses, but never to one who is blocked or suspended', async () => {
  const server = await startServer();
  const agent = await server.agent({ manager: false });
  const { id: rated, customer, driver: blocked } = await rideUpTo(server, 'completed');
  await customer.call('POST /ratings', { body: { jobId: rated, stars: 1, blockDriver: true } });
  const nearest = await server.driver({ at: near(300), firstName: 'Yakın' });
  const far = await server.driver({ at: near(7000), firstName: 'Uzak' });
  await server.driver({ at: near(100), firstName: 'Askıda' });
  const files = (await agent.call('GET /desk/drivers', { query: { filter: 'approved' } })).items;
  const fileOf = (name: string) => files.find(({ firstName }) => firstName === name)!;
  await agent.call('POST /desk/drivers/:id/suspend', { params: fileOf('Askıda'), body: { reason: 'Kask yok' } });
  const { params } = await rideUpTo(server, 'searching', { customer, driver: nearest });
  await server.advance();
  expect(await offerTo(nearest)).not.toBeNull();

  expect((await agent.call('GET /desk/jobs/:id/couriers', { params })).items).toMatchObject([
    { id: fileOf('Uzak').id, busy: false },
  ]);
  const offer = (name: string) =>
    agent.call('POST /desk/jobs/:id/offer', { params, body: { courierId: fileOf(name).id } });
  for (const name of ['Emre', 'Askıda']) expect((await refusal(offer(name))).code).toBe('courier_unavailable');
  await offer('Uzak');
  const chosen = await offerTo(far);
  await offer('Uzak');
  await server.advance();
  expect(await Promise.all([far, nearest, blocked].map(offerTo))).toEqual([chosen, null, null]);

  await far.call('POST /driver/offers/:id/accept', { params: chosen! });
  expect(await agent.call('GET /desk/jobs/:id', { params })).toMatchObject({
    waiting: false,
    driver: { firstName: 'Uzak' },
  });
  expect((await refusal(offer('Yakın'))).code).toBe('wrong_step');
});
