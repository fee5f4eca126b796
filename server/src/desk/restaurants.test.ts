import { expect, test } from 'vitest';
import { orderUpTo, placeOrder } from '../testing/journeys';
import { acceptLatestInvitation, join } from '../testing/members';
import { near, spot, startServer } from '../testing/server';
import { refusal } from '../testing/user';

const details = { name: 'Yeni Fırın', category: 'doner', radiusKm: 3, ...spot };
const legal = { legalName: 'Örnek Gıda Ltd. Şti.', taxNumber: '5320000001', address: 'Moda Cd. 1, Kadıköy' };

async function desk() {
  const server = await startServer();
  const [manager, agent] = [await server.agent(), await server.agent({ manager: false })];
  const customer = await server.customer();
  const found = async (q?: string) =>
    (await customer.call('GET /restaurants', { query: { ...spot, q } })).items.map(({ name }) => name);
  const recorded = async () => (await manager.call('GET /desk/record')).items.map(({ action }) => action).reverse();
  return { server, manager, agent, customer, found, recorded };
}

test('a new restaurant is hidden until it has a dish and its owner switches it on, and a wrong number is undone', async () => {
  const { server, agent, customer, found, recorded } = await desk();
  const body = { ...details, ...legal, taxNumber: '532 000 0001', partnerPhone: customer.phone };
  const { id, invitations } = await agent.call('POST /desk/restaurants', { body });
  const params = { id };
  const invite = (phone: string) =>
    agent.call('POST /desk/restaurants/:id/invitations', { params, body: { phone, name: 'Usta', role: 'owner' } });
  await agent.call('DELETE /desk/restaurants/:id/invitations/:invitationId', {
    params: { id, invitationId: invitations[0]!.id },
  });
  expect((await customer.call('GET /me/invitations')).items).toEqual([]);
  await invite(customer.phone);
  const memberId = await acceptLatestInvitation(customer);
  await agent.call('DELETE /desk/restaurants/:id/members/:memberId', { params: { id, memberId } });
  expect((await customer.call('GET /me')).role).toBe('customer');

  const owner = await server.signIn();
  await invite(owner.phone);
  await acceptLatestInvitation(owner);
  const switchOn = () => owner.call('PATCH /partner/restaurant', { body: { switchedOn: true } });
  expect((await refusal(switchOn())).code).toBe('menu_empty');
  const file = new File(['Ürün;Fiyat\nEt Dürüm;180'], 'menu.csv');
  for (const preview of ['true', 'false'])
    await agent.call('POST /desk/restaurants/:id/menu/import', { params, query: { preview }, file });
  expect(await owner.call('GET /partner/restaurant')).toMatchObject({ status: 'new', legal });
  expect([await found('fırın'), (await customer.send('GET /restaurants/:id', { params })).status]).toEqual([[], 404]);

  await switchOn();
  expect(await found('döner')).toEqual(['Yeni Fırın']);
  expect(await recorded()).toEqual(
    ['add', 'withdraw', 'invite', 'remove_member', 'invite', 'import'].map((verb) => `restaurant.${verb}`),
  );
});

test('agents list, search, rename, move, suspend and close, and only managers set the commission', async () => {
  const { server, manager, agent, customer, found } = await desk();
  await server.partner({ name: 'Çorbacı', ...near(9000) });
  const { partner, params: order } = await orderUpTo(server, 'accepted', { customer });
  const params = { id: partner.restaurant.id };
  const change = (body: object, by = agent) => by.call('PATCH /desk/restaurants/:id', { params, body });
  const list = (query: object) => agent.call('GET /desk/restaurants', { query });

  await change({ name: 'Işıklı Lokanta' });
  expect(await found('isikli')).toEqual(['Işıklı Lokanta']);
  expect((await list({ q: 'IŞIK' })).items).toMatchObject([params]);
  expect((await list({ cursor: (await list({ limit: 1 })).nextCursor })).items).toMatchObject([params]);

  for (const flag of ['suspended', 'closed']) {
    expect((await refusal(change({ [flag]: true }))).code).toBe('reason_needed');
    await change({ [flag]: true, reason: 'Zehirlenme şikâyeti' });
    expect(await partner.call('PATCH /partner/restaurant', { body: { switchedOn: true } })).toMatchObject({
      status: flag,
      open: false,
    });
    expect([await found(), await found('lokanta')]).toEqual([[], []]);
    expect((await refusal(placeOrder(customer, partner))).code).toBe('restaurant_closed');
    expect((await list({ filter: flag })).items).toMatchObject([params]);
    expect(await manager.call('GET /desk/restaurants/:id', { params })).toMatchObject({
      reason: 'Zehirlenme şikâyeti',
      runningOrders: 1,
    });
    expect(await change({ [flag]: false })).toMatchObject({ open: true, reason: '' });
  }

  expect((await refusal(change(near(0, 4000)))).code).toBe('orders_under_way');
  await partner.call('POST /orders/:id/cancel', { params: order });
  expect((await change(near(0, 4000))).area).not.toContain(partner.restaurant.neighbourhood);
  expect(await found()).toEqual([]);
  expect((await refusal(change({ taxNumber: '12345' }))).fields).toMatchObject([
    { path: expect.stringContaining('taxNumber') },
  ]);
  expect((await refusal(change({ commissionPercent: 5 }))).status).toBe(403);
  expect(await change({ commissionPercent: 12.5 }, manager)).toMatchObject({ commissionPercent: 12.5 });
});

test('a transfer takes effect when the new owner accepts, and the old owner cannot stop it or pass anything on', async () => {
  const { server, agent } = await desk();
  const [seller, buyer] = [await server.partner(), await server.signIn()];
  const cook = await join(seller, await server.signIn());
  const params = { id: seller.restaurant.id };
  await seller.call('PUT /partner/line', { body: { phone: '0216 000 00 01' } });
  await agent.call('PATCH /desk/restaurants/:id', { params, body: legal });
  expect(await cook.call('GET /partner/restaurant')).not.toHaveProperty('legal');

  const body = { phone: buyer.phone, name: 'Alıcı', role: 'staff' } as const;
  const { invitations } = await agent.call('POST /desk/restaurants/:id/invitations', {
    params,
    body: { ...body, transfers: true },
  });
  await seller.call('POST /partner/invitations', { body });
  await refusal(seller.call('DELETE /partner/invitations/:id', { params: invitations[0]! }));
  await acceptLatestInvitation(buyer);

  for (const gone of [seller, cook]) expect((await gone.call('GET /me')).role).toBe('customer');
  expect(await buyer.call('GET /partner/restaurant')).toMatchObject({
    switchedOn: false,
    hasLine: false,
    legal: { taxNumber: '' },
  });
  expect((await buyer.call('GET /partner/menu')).items).toHaveLength(3);
});

test('managers keep the categories, and customers find restaurants by them', async () => {
  const { server, manager, agent, customer, found } = await desk();
  const names = async () => (await customer.call('GET /categories')).items.map((each) => each.names.tr);
  expect(await names()).toEqual(expect.arrayContaining(['Döner', 'Çiğ köfte', 'Tavuk']));

  const body = { names: { tr: 'Mantı', en: 'Ravioli' }, art: 'dumpling' } as const;
  expect((await refusal(agent.call('POST /desk/categories', { body }))).status).toBe(403);
  const params = { id: (await manager.call('POST /desk/categories', { body })).id };
  expect((await refusal(manager.call('POST /desk/categories', { body }))).code).toBe('category_exists');
  await manager.call('PUT /desk/categories/:id', {
    params,
    body: { ...body, names: { tr: 'Mantı', en: 'Dumplings' } },
  });

  const { restaurant } = await server.partner();
  const setCategory = (category: string) =>
    agent.call('PATCH /desk/restaurants/:id', { params: restaurant, body: { category } });
  expect(await setCategory(params.id)).toMatchObject({ art: 'dumpling' });
  expect(await found('dumpling')).toEqual(['Deneme Dürüm']);
  expect((await refusal(manager.call('DELETE /desk/categories/:id', { params }))).code).toBe('category_in_use');
  await setCategory('kebab');
  await manager.call('DELETE /desk/categories/:id', { params });
  expect((await refusal(setCategory(params.id))).code).toBe('category_unknown');
  expect(await names()).not.toContain('Mantı');
});
