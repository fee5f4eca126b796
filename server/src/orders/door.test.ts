import { expect, test } from 'vitest';
import type { Geo } from '../geo/geo';
import { createStandInGeo } from '../geo/stand-in';
import { door, orderUpTo, placeOrder } from '../testing/journeys';
import { near, startServer } from '../testing/server';
import { refusal } from '../testing/user';

test('the untouched centre of a district is not a door, saved or not', async () => {
  const server = await startServer();
  const [customer, partner] = [await server.customer(), await server.partner()];
  const { items } = await customer.call('GET /geo/search', { query: { q: 'Kadıköy' } });
  const { text, lat, lng, isArea } = items.find(({ title }) => title === 'Kadıköy')!;
  const centre = { text, lat, lng };
  const saved = await customer.call('POST /addresses', { body: { ...centre, label: 'Ev', floor: '3' } });

  expect((await refusal(placeOrder(customer, partner, { address: centre }))).code).toBe('door_needed');
  expect((await refusal(placeOrder(customer, partner, { addressId: saved.id }))).code).toBe('door_needed');
  expect(isArea).toBe(true);
  for (const more of [{ building: '12' }, { note: 'Boğa heykelinin önü' }, { lat: lat + 0.0001 }]) {
    expect((await placeOrder(customer, partner, { address: { ...centre, ...more } })).status).toBe('placed');
  }
});

test.each([
  ['', '12/A'],
  ['Güneş Apt.', '12/A, Güneş Apt.'],
  ['14', '14'],
])('a house number in the address line outlives a move of the pin (building %j)', async (building, kept) => {
  const server = await startServer();
  const address = { ...door, text: 'Moda Caddesi No: 12/A, Caferağa, Kadıköy', building };
  const { params, customer } = await orderUpTo(server, 'placed', { checkout: { address } });
  const moved = await customer.call('POST /orders/:id/move-pin', { params, body: near(0, 60) });
  expect(moved.address).toMatchObject({ building: kept, floor: '3', flat: '7', note: door.note });
});

test('door details can be corrected until delivery, through the filter, and only the courier is told', async () => {
  const server = await startServer();
  const { params, customer, partner, driver } = await orderUpTo(server, 'assigned');
  const edit = (changes: object, as: Pick<typeof customer, 'call'> = customer) =>
    as.call('POST /orders/:id/edit-door', { params, body: { ...door, ...changes } });
  await edit({ floor: '4' });
  const pickedUp = await driver.call('POST /orders/:id/pickup', { params });
  expect(pickedUp).toMatchObject({ door: { floor: '4' }, doorEdited: false });

  await driver.call('POST /orders/:id/arriving', { params });
  const [courierSocket, kitchenSocket] = [await driver.connect(), await partner.connect()];
  const correction = { flat: '9', note: 'Zil bozuk, 0532 000 00 01', ...near(2000) };
  await edit(correction);
  await edit(correction);
  expect(await driver.call('GET /orders/:id', { params })).toMatchObject({
    door: { ...door, flat: '9', note: 'Zil bozuk, •••' },
    doorEdited: true,
  });
  expect(await courierSocket.heard('order.status')).toMatchObject([{ action: 'edit_door' }]);
  expect(await kitchenSocket.heard('order.status')).toEqual([]);
  expect((await refusal(edit({ flat: '1' }, driver))).code).toBe('forbidden');

  await driver.call('POST /orders/:id/deliver', { params });
  expect((await refusal(edit({ flat: '1' }))).code).toBe('wrong_step');
});

test('Arriving goes by the road, unless the courier is at the kerb or the router fails', async () => {
  const straight = createStandInGeo();
  let loopM: number | 'broken' = 600;
  const route: Geo['route'] = async (...trip) => {
    if (loopM === 'broken') throw new Error('The router is down');
    const line = (await straight.route(...trip))!;
    return { ...line, distanceM: line.distanceM + loopM };
  };
  const server = await startServer({ geo: { ...straight, route } });
  const approaches = [
    [250, 600, 'picked_up'],
    [250, 40, 'arriving'],
    [20, 600, 'arriving'],
    [250, 'broken', 'arriving'],
  ] as const;
  for (const [awayM, loop, status] of approaches) {
    const { params, customer, driver } = await orderUpTo(server, 'picked_up');
    loopM = loop;
    await driver.moveTo(near(awayM));
    expect((await customer.call('GET /orders/:id', { params })).status, `${awayM} m, ${loop}`).toBe(status);
  }
});
