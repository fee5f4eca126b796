import { DAY, HOUR } from '@moto/contract/policy';
import { routes, type Route } from '@moto/contract/routes';
import { expect, test } from 'vitest';
import { liveSessions } from '../../calls/sessions';
import { drawPortrait } from '../../demo/portraits';
import { pictures } from '../../platform/tables';
import { requestsTo } from '../../privacy/testing/requests';
import { orderUpTo, placeOrder } from '../../testing/journeys';
import { acceptLatestInvitation, join } from '../../testing/members';
import { startServer } from '../../testing/server';
import { refusal } from '../../testing/user';

test('an invitation makes a member only once that number accepts it, and tells the owner nothing of the number', async () => {
  const server = await startServer();
  const [owner, driver, stranger] = [await server.partner(), await server.driver(), await server.customer()];
  const invite = (phone: string, name: string) =>
    owner.call('POST /partner/invitations', { body: { phone, name, role: 'staff' } });
  await invite(driver.phone, 'Sürücü');
  await server.advance(HOUR);
  await invite('0532 000 00 07', 'Yanlış');
  const { invitations } = await invite('+90 (532) 000-00-07', 'Aşçı');
  expect(invitations).toMatchObject([{ name: 'Sürücü' }, { name: 'Aşçı' }]);

  const cook = await server.signIn('5320000007', 'Gizem');
  const params = { id: invitations[1]!.id };
  expect((await cook.call('GET /me')).role).toBe('customer');
  expect((await refusal(stranger.call('POST /me/invitations/:id/accept', { params }))).status).toBe(404);
  expect((await refusal(acceptLatestInvitation(driver))).code).toBe('role_taken');
  await Promise.all([1, 2].map(() => cook.call('POST /me/invitations/:id/accept', { params })));
  expect((await cook.call('GET /partner/restaurants')).items).toMatchObject([{ name: 'Deneme Dürüm', role: 'staff' }]);
  expect(await owner.call('GET /partner/members')).toMatchObject({
    members: [{ isMe: true }, { name: 'Aşçı', role: 'staff' }],
    invitations: [{ name: 'Sürücü' }],
  });

  const late = (await invite(stranger.phone, 'Geç')).invitations.at(-1)!;
  await server.advance(7 * DAY);
  expect((await refusal(stranger.call('POST /me/invitations/:id/accept', { params: late }))).status).toBe(404);
});

test('staff work the board, mark dishes sold out and pause, and can do nothing else', async () => {
  const server = await startServer();
  const { partner: owner, params } = await orderUpTo(server, 'placed');
  const cook = await join(owner, await server.signIn());
  const changeDish = (body: object) => cook.call('PATCH /partner/menu/items/:id', { params: owner.menu[0]!, body });
  await cook.call('POST /orders/:id/accept', { params });
  await changeDish({ soldOutToday: true });
  expect((await refusal(changeDish({ soldOutToday: false, priceKurus: 1 }))).code).toBe('owners_only');

  const open = [];
  const tried = (Object.keys(routes) as Route[]).filter(
    (route) => route.includes(' /partner/') && !/leave|PATCH.*items/.test(route),
  );
  for (const route of tried) if ((await cook.send(route, requestsTo(route).sample())).status !== 403) open.push(route);
  expect(open.sort()).toEqual([
    'DELETE /partner/pause',
    'GET /partner/board',
    'GET /partner/menu',
    'GET /partner/restaurant',
    'GET /partner/restaurants',
    'PUT /partner/pause',
  ]);
  expect(await cook.call('GET /me/export')).toMatchObject({ restaurant: null, memberships: [{ role: 'staff' }] });

  await cook.call('DELETE /me');
  expect(await owner.call('GET /partner/restaurant')).toMatchObject({ open: true });
});

test('each member hears of orders and has calls of their own, and loses both when removed', async () => {
  const server = await startServer();
  const [owner, customer, user] = [await server.partner(), await server.customer(), await server.signIn()];
  const socket = await user.connect();
  const cook = await join(owner, user);
  const { id: jobId } = await placeOrder(customer, owner);
  const customers = await customer.call('POST /calls', { body: { jobId, to: 'restaurant' } });
  await cook.call('POST /calls', { body: { jobId } });
  expect(await liveSessions.ofJob(server.s, jobId)).toHaveLength(2);

  await owner.call('DELETE /partner/members/:id', { params: { id: cook.memberId } });
  expect(await liveSessions.ofJob(server.s, jobId)).toMatchObject([{ id: customers.id }]);
  expect((await cook.call('GET /me')).role).toBe('customer');
  expect((await refusal(cook.call('GET /orders/:id', { params: { id: jobId } }))).status).toBe(404);
  await placeOrder(customer, owner);
  expect(await socket.heard('order.status')).toMatchObject([{ id: jobId, restaurantId: owner.restaurant.id }]);
});

test('a restaurant keeps an owner, also when two remove each other at once, and outlives their accounts', async () => {
  const server = await startServer();
  const first = await server.partner();
  const me = (await first.call('GET /partner/members')).members[0]!;
  expect((await refusal(first.call('POST /partner/leave'))).code).toBe('last_owner');
  expect((await refusal(first.call('PATCH /partner/members/:id', { params: me, body: { role: 'staff' } }))).code).toBe(
    'last_owner',
  );

  const second = await join(first, await server.signIn(), 'owner');
  const cook = await join(first, await server.signIn());
  const friends = [await server.signIn(), await server.signIn()];
  for (const [at, owner] of [first, second].entries())
    await owner.call('POST /partner/invitations', {
      body: { phone: friends[at]!.phone, name: 'Ortak', role: 'owner' },
    });
  const answers = await Promise.all([
    first.send('DELETE /partner/members/:id', { params: { id: second.memberId } }),
    second.send('DELETE /partner/members/:id', { params: me }),
  ]);
  expect(answers.filter(({ ok }) => ok)).toHaveLength(1);
  const survivor = answers[0].ok ? first : second;
  expect((await survivor.call('GET /partner/members')).invitations, "a removed owner's invitation goes").toHaveLength(
    1,
  );

  await survivor.call('DELETE /me');
  expect(await cook.call('GET /partner/restaurant')).toMatchObject({ open: false, switchedOn: false });
  expect((await cook.call('GET /partner/menu')).items).toHaveLength(3);
});

test('an owner of two branches names the one meant, and copies a menu between them', async () => {
  const server = await startServer();
  const owner = await server.partner();
  const menu = [
    { section: 'İçecekler', name: 'AYRAN', priceKurus: 1000 },
    { section: 'İçecekler', name: 'Şalgam', priceKurus: 3000 },
  ];
  const branchOwner = await server.partner({ name: 'Şube', menu });
  const [main, query] = [{ restaurantId: owner.restaurant.id }, { restaurantId: branchOwner.restaurant.id }];
  const file = new File([await drawPortrait(1)], 'photo.webp');
  const { photoUrl } = await owner.call('PUT /partner/menu/items/:id/photo', { params: owner.menu[0]!, file });
  await branchOwner.call('PATCH /partner/menu/items/:id', {
    params: branchOwner.menu[0]!,
    body: { soldOutToday: true },
  });
  await join(branchOwner, owner, 'owner');
  await placeOrder(await server.customer(), owner);

  expect((await refusal(owner.call('GET /partner/board'))).code).toBe('restaurant_needed');
  expect((await owner.call('GET /partner/board', { query })).orders).toEqual([]);
  expect((await owner.call('GET /orders', { query: main })).items).toHaveLength(1);
  const copy = { query, body: { fromRestaurantId: owner.restaurant.id } };
  expect((await refusal(branchOwner.call('POST /partner/menu/copy', copy))).status).toBe(404);
  expect(await owner.call('POST /partner/menu/copy', copy)).toEqual({ added: 2, updated: 1 });
  expect(await owner.call('POST /partner/menu/copy', copy)).toEqual({ added: 0, updated: 3 });
  const { items } = await owner.call('GET /partner/menu', { query });
  expect(items).toMatchObject([
    { id: branchOwner.menu[0]!.id, name: 'Ayran', priceKurus: 2500, soldOutToday: true },
    { name: 'Şalgam' },
    { name: 'Tavuk Dürüm', photoUrl },
    { name: 'Mercimek Çorbası' },
  ]);

  // The two dishes share a photo, which goes with the last of them.
  await owner.call('DELETE /partner/menu/items/:id', { query: main, params: owner.menu[0]! });
  expect((await fetch(server.url + photoUrl)).status).toBe(200);
  await owner.call('DELETE /partner/menu/items/:id/photo', { query, params: items[2]! });
  expect(await server.s.db.$count(pictures)).toBe(0);
});

test("the board's day runs from 05:00 to 05:00", async () => {
  const server = await startServer();
  const { partner } = await orderUpTo(server, 'delivered');
  const delivered = async () => (await partner.call('GET /partner/board')).today.delivered;
  await server.advance(17 * HOUR - 1);
  expect(await delivered()).toBe(1);
  await server.advance(1);
  expect(await delivered()).toBe(0);
});
