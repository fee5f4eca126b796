import { randomUUID } from 'node:crypto';
import { MINUTE } from '@moto/contract/policy';
import { sandboxHolds } from '../server/src/payments/sandbox/tables';
import type { NewMenuItem } from '../server/src/restaurants/menu';
import { orderUpTo, rideUpTo } from '../server/src/testing/journeys';
import { near } from '../server/src/testing/server';
import { amount, button, customerAtHome, payWith, shown, trackedOrder } from './support/ordering';
import { expect, test } from './support/test';

function choice(name: string, min: number, max: number, prices: Record<string, number>) {
  const options = Object.entries(prices).map(([name, priceKurus]) => ({ id: randomUUID(), name, priceKurus }));
  return { id: randomUUID(), name, min, max, options };
}

const longMenu: NewMenuItem[] = [
  {
    section: 'Kebaplar',
    name: 'İskender',
    priceKurus: 18_550,
    allergens: ['milk'],
    optionGroups: [choice('Porsiyon', 1, 1, { Tek: 0, Duble: 9000 }), choice('Ekstra', 0, 1, { Yoğurt: 1250, Sos: 0 })],
  },
  { section: 'Kebaplar', name: 'Beyti', priceKurus: 20_000 },
  ...Array.from({ length: 497 }, (_, n) => ({ section: 'Mezeler', name: `Meze ${n + 1}`, priceKurus: 4000 })),
  { section: 'İçecekler', name: 'Şalgam', priceKurus: 3000 },
];

test('a lunch with options from a 500-dish menu, of which the kitchen removes a line', async ({ server, open }) => {
  const customer = await customerAtHome(server);
  const partner = await server.partner({ name: 'Işık Lokantası', menu: longMenu });
  const beyti = partner.menu.find(({ name }) => name === 'Beyti')!;
  await partner.call('PATCH /partner/menu/items/:id', { params: beyti, body: { soldOutToday: true } });
  await server.partner(near(0, 300));
  const page = await open(customer);
  const restaurants = page.getByTestId('restaurant');
  const sheet = page.getByRole('dialog');

  await test.step('a search finds the dish, and a second restaurant asks before clearing the basket', async () => {
    // The nearer restaurant's marker, which opens its page as its card does.
    await page.locator('.maplibregl-marker [style*="cursor: pointer"]').first().click();
    await button(page, 'Add Ayran').click();
    await expect(shown(page, '₺25.00 more to reach the minimum order')).toBeVisible();
    await button(page, 'Add Deneme Dürüm to favourites').click();
    await button(page, 'Back').click();
    await page.getByRole('radio', { name: 'Favourites' }).click();
    await expect(restaurants).toHaveText([/Deneme Dürüm/]);
    await page.getByLabel('Search restaurants or dishes').fill('iskender');
    await expect(shown(page, 'No restaurants deliver here yet')).toBeVisible();
    // Searching raises the list, though never over the address.
    await expect(button(page, 'Show the map')).toBeVisible();
    await button(page, /^Deliver to/).click({ trial: true });
    await page.getByRole('radio', { name: 'All' }).click();
    await expect(restaurants).toHaveText([/Işık Lokantası.*İskender/]);
    await restaurants.click();

    await expect(button(page, /Beyti.*Sold out/)).toBeDisabled();
    await button(page, 'Add İskender').click();
    await expect(sheet.getByText('Milk')).toBeVisible();
    await button(page, 'Add ₺185.50').click();
    await expect(shown(page, 'Choose first: Porsiyon')).toBeVisible();
    await page.getByRole('radio', { name: 'Duble' }).click();
    await page.getByRole('checkbox', { name: 'Sos' }).click();
    await page.getByRole('checkbox', { name: 'Yoğurt' }).click();
    await page.getByLabel('Note for the kitchen').fill('az yağlı');
    await button(page, 'Add ₺288.00').click();
    await button(page, 'Start a new basket').click();
    await expect(sheet).toHaveCount(0);
  });

  await test.step('only the dishes in view are drawn, and the tabs and the search reach the rest', async () => {
    await page.getByRole('tab', { name: 'İçecekler' }).click();
    await expect(button(page, 'Add Şalgam')).toBeInViewport();
    await expect(page.getByRole('tab', { name: 'İçecekler', selected: true })).toBeInViewport();
    expect(await page.getByTestId('dish').count()).toBeLessThan(60);
    await button(page, 'Search the menu').click();
    await expect(button(page, 'Add İskender')).toBeInViewport();
    await page.keyboard.type('SALGAM');
    await expect(page.getByTestId('dish').filter({ visible: true })).toHaveCount(1);
    await button(page, 'Add Şalgam').click();
  });

  await button(page, 'View basket').click();
  await button(page, /İskender.*Porsiyon: Duble · Ekstra: Yoğurt/).click();
  await page.getByRole('radio', { name: 'Tek' }).click();
  await button(page, 'Update ₺198.00').click();
  await page.getByRole('switch', { name: 'No cutlery' }).click();
  await expect(page.getByRole('switch', { name: 'Leave at the door' })).toBeDisabled();
  await page.getByRole('radio', { name: '₺400' }).click();
  await button(page, 'Place order ₺243.00').click();
  const params = await trackedOrder(page);
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({
    items: [{ options: [{ name: 'Tek' }, { name: 'Yoğurt' }], note: 'az yağlı' }, { nameSnapshot: 'Şalgam' }],
    wishes: { noCutlery: true, payingWithKurus: 40_000 },
  });

  await partner.call('POST /orders/:id/accept', { params, body: { preparationMinutes: 30 } });
  await expect(page.getByRole('progressbar', { name: /Accepted\s\d\d:\d\d|Preparing/ })).toBeVisible();
  await expect(button(page, 'Cancel order')).toBeHidden();
  await partner.call('POST /orders/:id/delay', { params, body: { delayMinutes: 10 } });
  await partner.call('POST /orders/:id/remove-line', { params, body: { index: 1 } });
  await expect(shown(page, 'The kitchen needs 10 min more')).toBeVisible();
  await expect(shown(page, 'Sold out and removed: Şalgam')).toBeVisible();
  await expect(shown(page, 'Your total is now ₺213.00.')).toBeVisible();
  await button(page, 'Cancel order').click();
  await button(page, 'Yes, cancel it').click();
  await expect(shown(page, 'You cancelled this order.')).toBeVisible();
  await expect(shown(page, 'There is nothing to pay')).toBeVisible();
});

test('a new price is confirmed, a lost answer orders once, and an auto-rejection refunds', async ({ server, open }) => {
  const [customer, partner] = [await customerAtHome(server), await server.partner()];
  const holds = () => server.s.db.select().from(sandboxHolds);
  const reprice = (priceKurus: number) =>
    partner.call('PATCH /partner/menu/items/:id', { params: { id: partner.menu[0]!.id }, body: { priceKurus } });
  const page = await open(customer, { path: `restaurants/${partner.restaurant.id}` });
  await button(page, 'Add Tavuk Dürüm').click();
  await button(page, 'View basket').click();
  await payWith(page, 'Card •••• 4242');

  // The price changes while the request is on its way, so the app cannot have noticed by itself.
  await page.route('/orders', (route) => reprice(13_000).then(() => route.continue()), { times: 1 });
  await button(page, 'Place order ₺135.00').click();
  await expect(shown(page, 'Tavuk Dürüm is now ₺130.00 (was ₺120.00).')).toBeVisible();
  await expect(button(page, 'Place order')).toBeDisabled();
  expect(await holds()).toEqual([]);
  await button(page, 'Update my basket').click();

  await page.route(/\/attempts\?/, (route) => route.abort());
  await page.route('/orders', (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Place order ₺145.00').dblclick();
  await expect(shown(page, 'Checking whether your order went through')).toBeVisible();
  // With little room, the warnings scroll and the pill stays.
  await page.setViewportSize({ width: 320, height: 240 });
  await expect(button(page, 'Place order')).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 390, height: 844 });
  await reprice(14_000);
  await page.reload();
  await expect(button(page, 'Place order ₺145.00')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  const params = await trackedOrder(page);
  expect((await customer.call('GET /orders', { query: {} })).items).toMatchObject([params]);
  expect(await holds()).toMatchObject([{ amountKurus: 14_500, refunded: false }]);

  await button(page, 'Back').click();
  await expect(button(page, /Waiting for the restaurant/)).toBeVisible();
  await expect(button(page, 'View basket')).toBeHidden();
  await Promise.all([shown(page, 'Your order wasn’t accepted').waitFor(), server.advance(5 * MINUTE)]);
  await page.goto(`orders/${params.id}`);
  await expect(shown(page, 'The restaurant didn’t answer in time.')).toBeVisible();
  await expect(shown(page, /Hold released/)).toBeVisible();
  expect(await holds()).toMatchObject([{ refunded: true, capturedKurus: null }]);
});

test("History reads offline, and a reorder follows today's menu", async ({ server, open }) => {
  const [customer, partner] = [await customerAtHome(server), await server.partner()];
  const [wrap, soup, ayran] = partner.menu.map(({ id }) => ({ id }));
  const items = partner.menu.map(({ id }) => ({ menuItemId: id, qty: 1 }));
  const { driver } = await orderUpTo(server, 'delivered', { customer, partner, checkout: { items } });
  await driver.moveTo(near(500));
  const { fareKurus } = await rideUpTo(server, 'completed', { customer, driver });
  await partner.call('PATCH /partner/menu/items/:id', { params: wrap!, body: { priceKurus: 13_500 } });
  await partner.call('PATCH /partner/menu/items/:id', { params: soup!, body: { soldOutToday: true } });
  await partner.call('DELETE /partner/menu/items/:id', { params: ayran! });

  const page = await open(customer, { path: 'history' });
  await expect(button(page, /Deneme Dürüm.*Delivered/)).toBeVisible();
  await page.getByRole('tab', { name: 'Rides' }).click();
  await page.waitForFunction(() => Object.values(localStorage).some((kept) => kept.includes('"completed"')));

  await test.step('with the API out of reach after a restart, both receipts open as they were', async () => {
    await page.route(
      ({ pathname }) => /^\/(orders|rides)/.test(pathname),
      (route) => route.abort(),
    );
    await page.reload();
    await expect(page.getByRole('tab', { name: 'Rides', selected: true })).toBeVisible();
    await page.getByRole('tab', { name: 'Orders' }).click();
    await button(page, /Deneme Dürüm.*Delivered/).click();
    await expect(shown(page, '₺85.50')).toBeVisible();
    await expect(amount(page, 'Total ₺245.50')).toBeVisible();
    await expect(shown(page, 'Charged to your card')).toBeVisible();
    await button(page, 'Back').click();
    await page.getByRole('tab', { name: 'Rides' }).click();
    await button(page, /Completed/).click();
    await expect(amount(page, 'Base fare ₺25.00')).toBeVisible();
    await expect(amount(page, `Total ₺${(fareKurus / 100).toFixed(2)}`)).toBeVisible();
    await page.unrouteAll();
  });

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await button(page, 'Order again').click();
  await expect(page.getByRole('dialog')).toContainText(
    'Tavuk Dürüm is now ₺135.00 (was ₺120.00). Mercimek Çorbası is sold out. Ayran is no longer on the menu.',
  );
  await button(page, 'Continue').click();
  await expect(page.getByTestId('basket-line')).toHaveText([/Tavuk DürümDürümler1 × ₺135.00/]);
  await expect(button(page, 'Place order ₺150.00')).toBeEnabled();
});
