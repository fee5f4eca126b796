import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { sandboxHolds } from '../payments/sandbox/tables';
import { checkoutBody, door, placeOrder } from '../testing/journeys';
import { near, startServer } from '../testing/server';
import { refusal } from '../testing/user';

const dish = (priceKurus: number) => ({ section: 'Yemekler', name: `Yemek ${priceKurus}`, priceKurus });

async function start(menu?: any[]) {
  const server = await startServer();
  const holds = () => server.s.db.$count(sandboxHolds);
  return { server, holds, customer: await server.customer(), partner: await server.partner({ menu }) };
}

test('the 50 and 250 TRY limits apply to the subtotal and include the limit', async () => {
  const { customer, partner } = await start([4999, 5000, 24_999, 25_000].map(dish));
  const order = (index: number) =>
    placeOrder(customer, partner, { items: [{ menuItemId: partner.menu[index].id, qty: 1 }] });
  expect((await refusal(order(0))).code).toBe('below_minimum');
  expect(await order(1)).toMatchObject({ subtotalKurus: 5000, deliveryFeeKurus: 1500, totalKurus: 6500 });
  expect(await order(2)).toMatchObject({ deliveryFeeKurus: 1500, totalKurus: 26_499 });
  expect(await order(3)).toMatchObject({ deliveryFeeKurus: 0, totalKurus: 25_000 });
});

test("a total that is not today's, a lost option or another restaurant's dish gets 409, and nothing is charged", async () => {
  const [hot, cheese] = [randomUUID(), randomUUID()];
  const optionGroups = [
    { id: randomUUID(), name: 'Acı', min: 1, max: 1, options: [{ id: hot, name: 'Acılı', priceKurus: 0 }] },
    { id: randomUUID(), name: 'Ekstra', min: 0, max: 1, options: [{ id: cheese, name: 'Kaşar', priceKurus: 2000 }] },
  ];
  const { server, holds, customer, partner } = await start([
    { ...dish(12_000), optionGroups },
    { ...dish(9000), available: false },
  ]);
  const elsewhere = await server.partner();
  const line = { menuItemId: partner.menu[0].id, qty: 1, optionIds: [hot, cheese] };

  expect(await refusal(placeOrder(customer, partner, { items: [line], totalKurus: 13_500 }))).toMatchObject({
    status: 409,
    code: 'basket_changed',
    basket: { totalKurus: 15_500, items: [{ unitPriceKurus: 14_000 }], dropped: [] },
  });
  const items = [
    line,
    { ...line, optionIds: [] },
    { ...line, optionIds: [hot, randomUUID()] },
    { menuItemId: partner.menu[1].id, qty: 1 },
    { menuItemId: elsewhere.menu[0].id, qty: 1 },
  ];
  const { basket } = await refusal(placeOrder(customer, partner, { items }));
  expect(basket?.dropped.map(({ index, reason }) => [index, reason])).toEqual([
    [1, 'options_changed'],
    [2, 'options_changed'],
    [3, 'sold_out'],
    [4, 'not_on_menu'],
  ]);
  expect(await holds()).toBe(0);
  expect((await placeOrder(customer, partner, { items: [line] })).items).toMatchObject([
    { unitPriceKurus: 14_000, options: [{ name: 'Acılı' }, { name: 'Kaşar' }] },
  ]);
});

test('the server checks the radius before any payment', async () => {
  const { holds, customer, partner } = await start();
  const at = (northM: number) => placeOrder(customer, partner, { address: { ...door, ...near(northM) } });
  expect((await refusal(at(3601))).code).toBe('outside_radius');
  expect(await holds()).toBe(0);
  expect((await at(3599)).status).toBe('placed');
});

test('wishes must suit the way of paying', async () => {
  const { customer, partner } = await start();
  const inCash = (wishes: object) => placeOrder(customer, partner, { paymentMethodId: customer.cashId, wishes });
  expect((await refusal(inCash({ leaveAtDoor: true }))).code).toBe('leave_at_door_needs_card');
  expect((await refusal(inCash({ payingWithKurus: 20_000 }))).code).toBe('banknote_too_small');
  expect((await inCash({ payingWithKurus: 40_000 })).wishes.payingWithKurus).toBe(40_000);
  const byCard = await placeOrder(customer, partner, { wishes: { leaveAtDoor: true, payingWithKurus: 40_000 } });
  expect(byCard.wishes).toMatchObject({ leaveAtDoor: true, payingWithKurus: null });
});

test('three unfinished cash orders is the most, even when placed at once', async () => {
  const { customer, partner } = await start();
  const body = checkoutBody(customer, partner, { paymentMethodId: customer.cashId });
  const answers = await Promise.all([1, 2, 3, 4, 5, 6].map(() => customer.send('POST /orders', { body })));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 201, 201, 409, 409, 409]);
});

test('history pages from the newest, and a cursor that is not one is refused', async () => {
  const { customer, partner } = await start();
  const placed = [];
  for (let count = 0; count < 5; count++) placed.unshift((await placeOrder(customer, partner)).id);
  await customer.call('POST /orders/:id/cancel', { params: { id: placed[1] } });

  const first = await customer.call('GET /orders', { query: { limit: 3 } });
  const second = await customer.call('GET /orders', { query: { limit: 3, cursor: first.nextCursor! } });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(placed);
  expect(second.nextCursor).toBeNull();
  expect((await customer.call('GET /orders', { query: { state: 'ended' } })).items).toMatchObject([{ id: placed[1] }]);
  expect((await partner.call('GET /orders')).items.map(({ audience }) => audience)).toEqual(
    Array(5).fill('restaurant'),
  );
  expect((await partner.call('GET /orders', { query: { as: 'customer' } })).items).toEqual([]);
  expect((await refusal(customer.call('GET /orders', { query: { cursor: "'" } }))).status).toBe(400);
});
