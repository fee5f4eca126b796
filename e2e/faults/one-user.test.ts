import { randomUUID } from 'node:crypto';
import { limits } from '@moto/contract/limits';
import { Unzip } from 'fflate';
import { expect, onTestFinished, test, vi } from 'vitest';
import { statementsOf } from '../../bench/statements';
import { faultyGateway } from '../../server/src/testing/gateway';
import { checkoutBody, placeOrder } from '../../server/src/testing/journeys';
import { startServer } from '../../server/src/testing/server';
import { refusal } from '../../server/src/testing/user';
import {
  costlyText,
  interlacedPng,
  listOf,
  mostOptions,
  progressiveJpeg,
  stackedAccents,
  workbookOfRows,
} from '../support/costly-inputs';
import { openTown, through } from './town';

test('a basket with too many notes or a wrong total is refused before any note is filtered', async () => {
  const server = await startServer();
  const [customer, partner] = [await server.customer(), await server.partner()];
  const lines = (count: number, note: string) =>
    listOf(count, () => ({ menuItemId: partner.menu[0].id, qty: 1, note }));
  const refused = (changes: object) => refusal(placeOrder(customer, partner, changes));

  const flood = await Promise.all(listOf(20, () => refused({ items: lines(100, costlyText(498)), totalKurus: 1 })));
  expect(flood.map(({ code }) => code)).toEqual(listOf(20, () => 'notes_too_long'));
  // The writer alone sees this basket. Its note is as they typed it, so the filter has not run.
  expect(await refused({ items: lines(1, '0532 000 00 01'), totalKurus: 1 })).toMatchObject({
    code: 'basket_changed',
    basket: { items: [{ note: '0532 000 00 01' }] },
  });
  const atTheLimit = lines(6, 'a'.repeat(500));
  expect(await refused({ items: atTheLimit, note: 'a' })).toMatchObject({ code: 'notes_too_long' });
  expect(await placeOrder(customer, partner, { items: atTheLimit })).toMatchObject({ status: 'placed' });
});

test('thousands of accents on a letter, or of values in a body, are cut short before they are worked through', async () => {
  const partner = await (await startServer()).partner();
  const edit = { params: partner.menu[0], body: { description: stackedAccents } };
  expect((await partner.call('PATCH /partner/menu/items/:id', edit)).description).toBe(`á${'\u0301'.repeat(29)}`);
  const reorder = partner.call('PUT /partner/menu/order', { body: { itemIds: listOf(20_000, () => '') } });
  expect(await refusal(reorder)).toMatchObject({ code: 'too_large' });
});

test('a customer has ten unfinished orders at most, however many processes take them at once', async () => {
  const { gateway, books } = await faultyGateway();
  const servers = [await startServer({ gateway }), await startServer({ gateway, keepData: true })];
  const [customer, partner] = [await servers[0].customer(), await servers[0].partner()];
  const earlier = await Promise.all(listOf(limits.unfinishedOrders - 1, () => placeOrder(customer, partner)));
  const body = checkoutBody(customer, partner);
  const answers = await Promise.all(
    listOf(20, (n) => through(servers[n % 2], customer).send('POST /orders', { body, idempotencyKey: randomUUID() })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([201, ...listOf(19, () => 409)]);

  const holds = (await books()).length;
  expect(await refusal(placeOrder(customer, partner))).toMatchObject({ code: 'too_many_orders' });
  expect(await books()).toHaveLength(holds);
  await customer.call('POST /orders/:id/cancel', { params: earlier[0] });
  expect(await placeOrder(customer, partner)).toMatchObject({ status: 'placed' });
});

test.runIf(process.platform === 'linux')(
  'ten of the costliest pictures at once are all taken, by a process that stays under 1 GB',
  async () => {
    const { backstage, serve } = await openTown();
    const [moto, jpeg, png] = await Promise.all([serve(), progressiveJpeg(), interlacedPng()]);
    const applicants = await Promise.all(listOf(10, () => backstage.signIn(undefined, 'Baran')));
    const answers = await Promise.all([
      ...applicants.map((user, n) =>
        through(moto, user).send('POST /application/portrait', { file: n < 2 ? png : jpeg }),
      ),
      fetch(`${moto.url}/app/`),
    ]);
    expect(answers.map(({ ok }) => ok)).toEqual(listOf(11, () => true));
    expect(moto.peakMemoryMb()).toBeLessThan(1000);
  },
);

test('a menu takes 20,000 options and no more, and one that has more already can still be edited', async () => {
  const server = await startServer();
  const dish = (n: number) => ({ section: '', name: `Dish ${n}`, priceKurus: 9000, optionGroups: mostOptions() });
  const partner = await server.partner({ menu: listOf(66, dish) });
  const add = (body: object) => partner.call('POST /partner/menu/items', { body: { ...dish(66), ...body } });
  const groupsOf = (size: number) =>
    mostOptions().map((group) => ({ ...group, options: group.options.slice(0, size) }));

  expect(await refusal(add({}))).toMatchObject({ code: 'menu_options_full' });
  const params = await add({ optionGroups: groupsOf(20) });
  const grow = partner.call('PATCH /partner/menu/items/:id', { params, body: { optionGroups: groupsOf(21) } });
  expect(await refusal(grow)).toMatchObject({ code: 'menu_options_full' });

  const overfull = await server.partner({ menu: listOf(70, dish) });
  const shrink = { params: overfull.menu[0], body: { optionGroups: groupsOf(29) } };
  expect((await overfull.call('PATCH /partner/menu/items/:id', shrink)).optionGroups[0].options).toHaveLength(29);
});

test('fifty readers after a sold-out tap share one rebuild of the menu', async () => {
  const server = await startServer();
  const partner = await server.partner({
    menu: listOf(300, (n) => ({ section: '', name: `Dish ${n}`, priceKurus: 9000 })),
  });
  const readers = await Promise.all(listOf(50, () => server.signIn()));
  const read = (user: (typeof readers)[0]) => user.call('GET /restaurants/:id', { params: partner.restaurant });
  await read(readers[0]);
  await partner.call('PATCH /partner/menu/items/:id', { params: partner.menu[0], body: { soldOutToday: true } });

  const [statements, pages] = await statementsOf(() => Promise.all(readers.map(read)));
  expect(pages.map(({ menu }) => [menu.length, menu[0].available])).toEqual(listOf(50, () => [300, false]));
  expect(statements.filter(({ text }) => /from "menu_items".* order by /.test(text))).toHaveLength(1);
});

test('a workbook of 60,000 rows is refused without being unpacked on the thread that serves requests', async () => {
  const server = await startServer();
  const [partner, file] = [await server.partner(), await workbookOfRows(60_000)];
  const unpack = vi.spyOn(Unzip.prototype, 'push');
  onTestFinished(() => unpack.mockRestore());
  expect(await refusal(partner.call('POST /partner/menu/import', { file }))).toMatchObject({
    status: 413,
    code: 'menu_file_too_many_rows',
  });
  expect(unpack).not.toHaveBeenCalled();
});

test('a change of name that races the deletion of its account is made or refused, and never fails', async () => {
  const server = await startServer();
  for (let round = 0; round < 30; round++) {
    const user = await server.signIn();
    const rename = () => user.send('PATCH /me', { body: { firstName: 'Deniz' } });
    const deletion = user.send('DELETE /me');
    let renamed = await rename();
    for (let tries = 0; renamed.ok && tries < 1000; tries++) renamed = await rename();
    expect([(await deletion).status, renamed.status]).toEqual([200, 401]);
  }
});
