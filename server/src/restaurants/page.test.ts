import sharp from 'sharp';
import { expect, test } from 'vitest';
import { startServer } from '../testing/server';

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

test('what is transparent in a photo becomes white', async () => {
  const server = await startServer();
  const clear = { width: 8, height: 8, channels: 4, background: { r: 0, g: 0, b: 0, alpha: 0 } } as const;
  const file = new File([await sharp({ create: clear }).png().toBuffer()], 'logo.png');
  const { photoUrl } = await (await server.partner()).call('PUT /partner/photo', { file });
  const stored = sharp(await (await fetch(server.url + photoUrl)).arrayBuffer());
  expect(Math.min(...(await stored.raw().toBuffer()))).toBe(255);
});
