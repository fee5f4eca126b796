import { everyDay } from '@moto/contract/hours';
import { HOUR } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { startServer } from '../testing/server';
import { refusal } from '../testing/user';

test('a change reaches the kitchen and whoever has that page open, and nobody else', async () => {
  const server = await startServer();
  const [customer, partner, other] = [await server.customer(), await server.partner(), await server.partner()];
  const [page, tablet] = [await customer.connect(), await partner.connect()];
  const { id } = partner.restaurant;
  page.send('restaurant.watch', { ids: [id] });
  await page.heard('pong');

  const params = { id: partner.menu[0]!.id };
  await partner.call('PATCH /partner/menu/items/:id', { params, body: { soldOutToday: true } });
  await partner.call('PUT /partner/pause', { body: { minutes: 15 } });
  await other.call('PUT /partner/pause', { body: { minutes: 15 } });
  page.send('restaurant.watch', { ids: [] });
  await page.heard('pong');
  await partner.call('DELETE /partner/pause');
  expect(await page.heard('restaurant.changed')).toEqual([{ id }, { id }]);
  expect(await tablet.heard('restaurant.changed')).toHaveLength(3);
});

test('an edit made from an older menu is refused, and changes nothing', async () => {
  const partner = await (await startServer()).partner();
  const { version } = await partner.call('GET /partner/menu');
  const edit = (allergens: ('milk' | 'egg')[]) =>
    partner.call('PATCH /partner/menu/items/:id', {
      params: { id: partner.menu[0]!.id },
      body: { allergens, version },
    });

  await edit(['milk']);
  expect((await refusal(edit(['egg']))).code).toBe('menu_changed');
  expect((await partner.call('GET /partner/menu')).items[0]!.allergens).toEqual(['milk']);
});

test('a restaurant says when it closes, where ranges that touch count as one', async () => {
  const server = await startServer();
  const partner = await server.partner({ hours: [...everyDay(9 * 60, 0), ...everyDay(0, 60)] });
  const closesAt = async (each = partner) => (await each.call('GET /partner/restaurant')).closesAt;

  expect(await closesAt()).toBe('2027-03-02T22:00:00.000Z');
  await server.advance(13 * HOUR);
  expect([await closesAt(), await closesAt(await server.partner())]).toEqual([undefined, undefined]);
});
