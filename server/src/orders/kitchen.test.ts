import { MINUTE } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { offerTo, orderUpTo, placeOrder, takeOffer } from '../testing/journeys';
import { near, startServer } from '../testing/server';
import { refusal } from '../testing/user';

test('Ready can be undone until pickup, and the courier search waits for the food again', async () => {
  const server = await startServer();
  const { params, customer, partner, driver } = await orderUpTo(server, 'placed');
  const undo = () => partner.call('POST /orders/:id/undo-ready', { params });
  await partner.call('POST /orders/:id/accept', { params, body: { preparationMinutes: 40 } });
  await partner.call('POST /orders/:id/ready', { params });
  await server.advance();
  expect(await offerTo(driver)).not.toBeNull();

  const undone = await undo();
  expect(await undo()).toEqual(undone);
  await server.advance(MINUTE);
  await driver.moveTo(near(900));
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({ status: 'preparing', readyAt: null });
  expect(await offerTo(driver)).toBeNull();

  await partner.call('POST /orders/:id/ready', { params });
  await takeOffer(server, driver);
  await undo();
  await driver.call('POST /orders/:id/pickup', { params });
  expect((await refusal(undo())).code).toBe('wrong_step');
});

test('the kitchen lowers a quantity: the customer pays less, no higher fee, and may cancel', async () => {
  const server = await startServer();
  const partner = await server.partner();
  const checkout = { items: [{ menuItemId: partner.menu[0]!.id, qty: 4 }] };
  const { params, customer } = await orderUpTo(server, 'accepted', { partner, checkout });
  const keep = (keepQty: number) =>
    partner.call('POST /orders/:id/remove-line', { params, body: { index: 0, keepQty } });

  // A repeated or late request takes no more off, and puts none back.
  for (const keepQty of [3, 1, 1, 3, 9]) await keep(keepQty);
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({
    items: [
      { qty: 1, removed: false },
      { qty: 3, removed: true },
    ],
    deliveryFeeKurus: 0,
    totalKurus: 12_000,
    canCancel: true,
  });
  expect((await refusal(keep(0))).code).toBe('last_line');
});

test('the board names the dishes of a new order that have sold out since', async () => {
  const server = await startServer();
  const { params, partner } = await orderUpTo(server, 'placed');
  const soldOut = async () => (await partner.call('GET /partner/board')).orders[0]!.soldOutItemIds;
  expect(await soldOut()).toEqual([]);

  for (const { id } of partner.menu)
    await partner.call('PATCH /partner/menu/items/:id', { params: { id }, body: { soldOutToday: true } });
  expect(await soldOut()).toEqual([partner.menu[0]!.id]);
  await partner.call('POST /orders/:id/accept', { params });
  expect(await soldOut()).toEqual([]);
});

test("a line keeps its dish's section and each option's group", async () => {
  const server = await startServer();
  const [customer, partner] = [await server.customer(), await server.partner()];
  const optionGroups = ['Çıkar', 'Ekle'].map((name) => ({ name, min: 0, max: 1, options: [{ name: 'Ceviz' }] }));
  const dish = await partner.call('POST /partner/menu/items', {
    body: { section: 'Tostlar', name: 'Kaşarlı', priceKurus: 9000, optionGroups },
  });
  const items = [{ menuItemId: dish.id, qty: 1, optionIds: [dish.optionGroups[1]!.options[0]!.id] }];
  await placeOrder(customer, Object.assign(partner, { menu: [dish] }), { items });

  expect((await partner.call('GET /partner/board')).orders[0]!.items).toMatchObject([
    { section: 'Tostlar', options: [{ group: 'Ekle', name: 'Ceviz' }] },
  ]);
});
