import { DAY } from '@moto/contract/policy';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { orderUpTo } from '../testing/journeys';
import { near, startServer, type Customer } from '../testing/server';

test('an unchanged page is not sent again, and any change to it is', async () => {
  const server = await startServer();
  const [customer, partner] = [await server.customer(), await server.partner()];
  let etag = '';
  async function read() {
    const headers = { authorization: `Bearer ${customer.token}`, 'if-none-match': etag };
    const answer = await fetch(`${server.url}/restaurants/${partner.restaurant.id}`, { headers });
    etag = answer.headers.get('etag')!;
    expect(answer.headers.get('cache-control')).toBe('no-store');
    return answer.status === 304 ? 'unchanged' : answer.json();
  }
  const change = (body: object) => partner.call('PATCH /partner/menu/items/:id', { params: partner.menu[0]!, body });

  expect((await read()).menu).toHaveLength(3);
  expect(await read()).toBe('unchanged');
  await customer.call('PUT /favourites/:id', { params: partner.restaurant });
  expect((await read()).favourite).toBe(true);
  await change({ soldOutToday: true });
  expect((await read()).menu[0].available).toBe(false);
  await change({ available: false });
  expect((await read()).menu).toHaveLength(2);
  expect(await read()).toBe('unchanged');
});

test('a menu that the caller has is left out of the page, until it changes', async () => {
  const server = await startServer();
  const [customer, partner] = [await server.customer(), await server.partner()];
  const params = partner.restaurant;
  const { menuTag } = await customer.call('GET /restaurants/:id', { params });
  const read = () => customer.call('GET /restaurants/:id', { params, query: { ...near(500), knownMenu: menuTag } });

  expect(await read()).toMatchObject({ menu: [], menuTag, distanceM: expect.any(Number) });
  await partner.call('PATCH /partner/menu/items/:id', { params: partner.menu[0]!, body: { soldOutToday: true } });
  const changed = await read();
  expect(changed.menuTag).not.toBe(menuTag);
  expect(changed.menu.map(({ available }) => available)).toEqual([false, true, true]);
});

test('the most ordered dishes are published daily, count each customer once, and outlast a quiet month', async () => {
  const server = await startServer();
  const [regular, partner, driver] = [
    await server.customer(),
    await server.partner(),
    await server.driver({ at: near(900) }),
  ];
  const order = (dishes: number[], customer?: Customer) => {
    const items = dishes.map((index) => ({ menuItemId: partner.menu[index]!.id, qty: 2 }));
    return orderUpTo(server, 'delivered', { customer, partner, driver, checkout: { items } });
  };
  async function ranksAfter(ms: number) {
    await server.advance(ms);
    const { menu } = await regular.call('GET /restaurants/:id', { params: partner.restaurant });
    return menu.map(({ popularRank }) => popularRank ?? 0);
  }
  for (const dishes of [[1], [1], [1, 2]]) await order(dishes, regular);
  for (let others = 0; others < 3; others++) await order([0, 2]);
  expect(await ranksAfter(0)).toEqual([0, 0, 0]);
  expect(await ranksAfter(DAY)).toEqual([2, 0, 1]);
  expect(await ranksAfter(31 * DAY)).toEqual([2, 0, 1]);
});

test('what is transparent in a photo becomes white', async () => {
  const server = await startServer();
  const clear = { width: 8, height: 8, channels: 4, background: { r: 0, g: 0, b: 0, alpha: 0 } } as const;
  const file = new File([await sharp({ create: clear }).png().toBuffer()], 'logo.png');
  const { photoUrl } = await (await server.partner()).call('PUT /partner/photo', { file });
  const stored = sharp(await (await fetch(server.url + photoUrl)).arrayBuffer());
  expect(Math.min(...(await stored.raw().toBuffer()))).toBe(255);
});
