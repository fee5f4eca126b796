import { HOUR } from '@moto/contract/policy';
import type { RequestOf } from '@moto/contract/routes';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { storePicture } from '../../platform/pictures';
import { placeOrder } from '../../testing/journeys';
import { startServer } from '../../testing/server';
import { refusal } from '../../testing/user';

async function kitchen() {
  const server = await startServer();
  const [customer, partner] = [await server.customer(), await server.partner()];
  return {
    server,
    customer,
    partner,
    first: { id: partner.menu[0]!.id },
    shown: async () => (await customer.call('GET /restaurants/:id', { params: { id: partner.restaurant.id } })).menu,
    add: (body: RequestOf<'POST /partner/menu/items'>['body'], idempotencyKey?: string) =>
      partner.call('POST /partner/menu/items', { body, idempotencyKey }),
  };
}

const sizes = { name: 'Boy', min: 1, max: 1, options: [{ name: 'Küçük' }, { name: 'Büyük', priceKurus: 2000 }] };

test('a dish is added once, joins its section however that is typed, and loses contact details', async () => {
  const { add, shown } = await kitchen();
  const body = {
    name: ' Adana  Dürüm ',
    priceKurus: 18_550,
    section: 'DÜRÜMLER',
    description: 'Sipariş: 0532 000 00 01',
  };
  const dish = await add(body, 'once');

  expect(await add(body, 'once')).toEqual(dish);
  expect(dish).toMatchObject({ name: 'Adana Dürüm', section: 'Dürümler', art: 'burrito', available: true });
  expect(dish.description).toMatch(/^Sipariş: \D*$/);
  expect((await shown()).map(({ name }) => name)).toEqual(['Tavuk Dürüm', 'Adana Dürüm', 'Mercimek Çorbası', 'Ayran']);
  expect((await refusal(add({ ...body, name: 'ADANA DÜRÜM' }))).code).toBe('dish_exists');
  for (const bad of [
    { priceKurus: 0 },
    { priceKurus: 10.5 },
    { name: ' ' },
    { optionGroups: [{ ...sizes, min: 3, max: 3 }] },
  ])
    expect((await refusal(add({ name: 'Yeni', priceKurus: 100, ...bad }))).code).toBe('invalid_request');
});

test('options keep their ids through an edit, and a change shows at once on every process', async () => {
  const { customer, partner, first, shown } = await kitchen();
  const other = await startServer({ keepData: true });
  const elsewhere = Object.assign(Object.create(customer) as typeof customer, { url: other.url });
  const priceElsewhere = async () =>
    (await elsewhere.call('GET /restaurants/:id', { params: { id: partner.restaurant.id } })).menu[0]!.priceKurus;
  expect(await priceElsewhere()).toBe(12_000);

  const [group] = (
    await partner.call('PATCH /partner/menu/items/:id', { params: first, body: { optionGroups: [sizes] } })
  ).optionGroups;
  const large = { ...group!.options[1]!, name: 'Dev' };
  await partner.call('PATCH /partner/menu/items/:id', {
    params: first,
    body: { priceKurus: 13_000, optionGroups: [{ ...group!, options: [large, { name: 'Orta' }] }] },
  });
  expect((await shown())[0]).toMatchObject({
    name: 'Tavuk Dürüm',
    optionGroups: [{ id: group!.id, options: [large, { name: 'Orta' }] }],
  });
  expect(await priceElsewhere()).toBe(13_000);
});

test('"sold out today" refuses orders, lasts past midnight, and ends by itself at 05:00', async () => {
  const { server, customer, partner, first, shown } = await kitchen();
  await partner.call('PATCH /partner/menu/items/:id', { params: first, body: { soldOutToday: true } });
  expect((await refusal(placeOrder(customer, partner))).basket?.dropped).toMatchObject([{ reason: 'sold_out' }]);
  await server.advance(17 * HOUR - 1);
  expect((await shown())[0]!.available).toBe(false);
  await server.advance(1);
  expect((await shown())[0]!.available).toBe(true);
});

test("a deleted dish leaves its orders whole, and nobody reaches another restaurant's dishes", async () => {
  const { server, customer, partner, first, shown } = await kitchen();
  const rival = await server.partner();
  const { id } = await placeOrder(customer, partner);
  for (const attempt of [
    () => rival.call('PATCH /partner/menu/items/:id', { params: first, body: { priceKurus: 1 } }),
    () => rival.call('DELETE /partner/menu/items/:id', { params: first }),
    () => rival.call('DELETE /partner/menu/items/:id/photo', { params: first }),
    () => rival.call('PUT /partner/menu/order', { body: { itemIds: [first.id] } }),
  ])
    expect((await refusal(attempt())).code).toBe('not_found');
  expect((await refusal(customer.call('GET /partner/menu'))).code).toBe('forbidden');

  await partner.call('DELETE /partner/menu/items/:id', { params: first });
  expect(await shown()).toHaveLength(2);
  expect(await customer.call('GET /orders/:id', { params: { id } })).toMatchObject({
    items: [{ nameSnapshot: 'Tavuk Dürüm', unitPriceKurus: 12_000 }],
  });
});

test('sections and dishes are rearranged, and sections merge unless a name would repeat', async () => {
  const { partner, first, add, shown } = await kitchen();
  const { id } = await add({ name: 'Ayran', priceKurus: 2000, section: 'Dürümler' });
  const body = { sections: ['İçecekler', 'Dürümler'], itemIds: [id, first.id] };
  await partner.call('PUT /partner/menu/order', { body });
  await partner.call('PUT /partner/menu/order', { body });
  const rename = (from: string, to: string) =>
    partner.call('POST /partner/menu/rename-section', { body: { from, to } });
  expect((await refusal(rename('İçecekler', 'Dürümler'))).code).toBe('dish_exists');
  await rename('Çorbalar', 'içecekler');

  expect((await shown()).map(({ section, name }) => `${section}: ${name}`)).toEqual([
    'İçecekler: Ayran',
    'İçecekler: Mercimek Çorbası',
    'Dürümler: Ayran',
    'Dürümler: Tavuk Dürüm',
  ]);
});

test('a percentage change is applied once, whether it is retried, raced or sent again without its key', async () => {
  const { partner, first, shown } = await kitchen();
  await partner.call('PATCH /partner/menu/items/:id', { params: first, body: { optionGroups: [sizes] } });
  const { version } = await partner.call('GET /partner/menu');
  const raise = (idempotencyKey?: string) =>
    partner.call('POST /partner/menu/reprice', { body: { percent: 10, stepKurus: 50, version }, idempotencyKey });

  expect([...(await Promise.all([raise('key'), raise('key')])), await raise('key')]).toEqual(
    Array(3).fill({ changed: 3 }),
  );
  expect((await refusal(raise())).code).toBe('menu_changed');
  expect((await shown())[0]!.optionGroups[0]!.options).toMatchObject([{ priceKurus: 0 }, { priceKurus: 2200 }]);
  await partner.call('POST /partner/menu/reprice', {
    body: { percent: -20, section: 'İçecekler', version: version + 1 },
  });
  expect((await shown()).map(({ priceKurus }) => priceKurus)).toEqual([13_200, 9400, 2200]);
});

test('photos lose their metadata, go when replaced, and open the way to no other picture', async () => {
  const { server, partner, first, shown } = await kitchen();
  const jpeg = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'red' } })
    .withExif({ IFD0: { Artist: 'Usta' } })
    .jpeg()
    .toBuffer();
  const upload = (bytes: Uint8Array) =>
    partner.call('PUT /partner/menu/items/:id/photo', { params: first, file: new File([bytes], 'a.jpg') });
  const get = (path: string | null) => fetch(server.url + path);

  const { photoUrl } = await upload(jpeg);
  expect((await shown())[0]!.photoUrl).toBe(photoUrl);
  const served = await sharp(await (await get(photoUrl)).arrayBuffer()).metadata();
  expect([served.format, served.width, served.exif]).toEqual(['webp', 40, undefined]);
  expect((await refusal(upload(Buffer.from('no picture')))).code).toBe('picture_unreadable');
  await upload(jpeg);
  const cover = await partner.call('PUT /partner/photo', { file: new File([jpeg], 'a.jpg') });
  const paths = [photoUrl, cover.photoUrl, `/menu-photos/${await storePicture(server.s, jpeg)}`];
  expect(await Promise.all(paths.map(async (path) => (await get(path)).status))).toEqual([404, 200, 404]);
});
