import { DAY, HOUR } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { pictures } from '../../platform/tables';
import { orderUpTo } from '../../testing/journeys';
import { startServer, type TestServer } from '../../testing/server';
import { markersOf, type Marker } from '../testing/markers';
import { afterRoute, beforeRoute, outcome, proof } from '../testing/planted';
import { markersIn } from '../testing/search';

const checkout = { wishes: { leaveAtDoor: true } };
const markers: Marker[] = [];
const first = await markersOf('first', markers).photo('doorPhoto');
const second = await markersOf('second', markers).photo('doorPhoto');

async function leftAtTheDoor(server: TestServer) {
  const order = await orderUpTo(server, 'delivered', { checkout });
  const others = await server.s.db.$count(pictures);
  return {
    ...order,
    send: (file = first) => outcome(order.driver.send('PUT /orders/:id/door-photo', { params: order.params, file })),
    stored: async () => (await server.s.db.$count(pictures)) - others,
  };
}

proof(
  'a door photo reaches its customer without metadata, and an agent only with a case, on the record',
  async (server) => {
    const { id: jobId, params, customer, driver, partner, send, stored } = await leftAtTheDoor(server);
    const [agent, socket] = [await server.agent(), await customer.connect()];
    expect([await send(), await send(second), await stored()]).toEqual(['ok', 'ok', 1]);
    expect(await socket.heard('order.status')).toMatchObject([{ action: 'door_photo' }]);
    const seen = await markersIn((await customer.call('GET /orders/:id/door-photo', { params })) as Buffer, markers);
    expect(seen).toMatchObject([{ owner: 'first', field: 'doorPhoto' }]);
    for (const other of [driver, partner, agent])
      expect(await outcome(other.send('GET /orders/:id/door-photo', { params }))).toBe('not_found');

    const look = () => outcome(agent.send('GET /desk/jobs/:id/door-photo', { params }));
    expect(await look()).toBe('no_cause_to_look');
    await customer.call('POST /tickets', { body: { category: 'order', jobId, text: 'Kapıda yoktu' } });
    expect(await look()).toBe('ok');
    expect((await customer.call('GET /me/looks')).items).toMatchObject([{ what: 'door_photo', why: 'own_case' }]);
  },
  {
    'a second photo that replaces the first': beforeRoute(
      'PUT /orders/:id/door-photo',
      'update orders set door_photo_id = null',
    ),
    'a look that is not recorded': afterRoute('GET /desk/jobs/:id/door-photo', 'delete from agent_actions'),
    'a look without a case': beforeRoute('GET /desk/jobs/:id/door-photo', 'update jobs set ended_at = null'),
  },
);

proof(
  'it is erased after seven days',
  async (server) => {
    const { id, customer, send, stored } = await leftAtTheDoor(server);
    await send();
    await server.advance(7 * DAY - HOUR);
    expect((await customer.call('GET /me/export')).doorPhotos).toMatchObject([{ orderId: id }]);
    await server.advance(HOUR);
    expect([await send(), await stored()]).toEqual(['not_found', 0]);
  },
  {
    'a picture that outlives its order’s link to it': afterRoute(
      'GET /me/export',
      'update orders set door_photo_id = null',
    ),
  },
);

test('an open case keeps it for agents alone, so the customer cannot tell that the courier has one', async () => {
  const server = await startServer();
  const { id: jobId, params, customer, driver, send, stored } = await leftAtTheDoor(server);
  const agent = await server.agent();
  await send();
  const ticket = await driver.call('POST /tickets', { body: { category: 'order', jobId, text: 'Köpek vardı' } });
  await server.advance(8 * DAY);
  expect(await outcome(agent.send('GET /desk/jobs/:id/door-photo', { params }))).toBe('ok');
  expect(await outcome(customer.send('GET /orders/:id/door-photo', { params }))).toBe('not_found');
  expect(await customer.call('GET /orders/:id', { params })).not.toHaveProperty('doorPhotoUntil');
  expect((await customer.call('GET /me/export')).doorPhotos).toEqual([]);

  await agent.call('POST /desk/cases/:id/close', { params: ticket });
  await server.advance(HOUR);
  expect(await stored()).toBe(0);
});

test('none outlives its customer’s account, though it arrives during the deletion or after it', async () => {
  const { customer, send, stored } = await leftAtTheDoor(await startServer());
  await Promise.all([send(), customer.call('DELETE /me')]);
  expect([await send(), await stored()]).toEqual(['ok', 0]);
});

test('a blocked courier’s photo looks sent, and is not kept', async () => {
  const { customer, params, send, stored } = await leftAtTheDoor(await startServer());
  await customer.call('PUT /blocks/:id', { params });
  expect([await send(), await stored()]).toEqual(['ok', 0]);
});

test('it is refused unasked, before delivery, and when it is no picture', async () => {
  const server = await startServer();
  const unasked = await orderUpTo(server, 'delivered');
  const { driver } = unasked;
  const { params } = await orderUpTo(server, 'picked_up', { checkout, driver });
  const send = (request: object) =>
    outcome(driver.send('PUT /orders/:id/door-photo', { params, file: first, ...request }));
  expect(await send({ params: unasked.params })).toBe('not_found');
  expect(await send({})).toBe('wrong_step');
  expect(await send({ file: new File(['text'], 'door.jpg') })).toBe('picture_unreadable');
});
