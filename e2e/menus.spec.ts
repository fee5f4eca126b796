import { everyDay } from '@moto/contract/hours';
import type { Page } from '@playwright/test';
import { minuteOfWeek } from '../server/src/restaurants/hours';
import { placeOrder } from '../server/src/testing/journeys';
import type { Partner } from '../server/src/testing/server';
import { button, customerAtHome, shown, trackedOrder } from './support/ordering';
import { expect, test } from './support/test';

const tablet = { width: 1180, height: 820 };
const exactly = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
/** Daily hours that start and end so many minutes from now. */
const hoursFromNow = (from: number, to: number) =>
  everyDay(...([from, to].map((minutes) => (minuteOfWeek(new Date()) + 1440 + minutes) % 1440) as [number, number]));

async function addToast(partner: Partner) {
  const optionGroups = [
    { name: 'Çıkar', min: 0, max: 1, options: [{ name: 'Ceviz' }] },
    { name: 'Ekle', min: 0, max: 1, options: [{ name: 'Ceviz', priceKurus: 1000 }] },
  ];
  return partner.call('POST /partner/menu/items', {
    body: { section: 'Tostlar', name: 'Kaşarlı', priceKurus: 9000, optionGroups },
  });
}

test('an open menu follows the kitchen, and the basket and receipt say which dish and option were meant', async ({
  server,
  open,
}) => {
  const [customer, partner] = [await customerAtHome(server), await server.partner()];
  await server.partner({ name: 'Gece Kuşu', hours: hoursFromNow(120, 240) });
  await addToast(partner);
  const page = await open(customer);

  await page.getByLabel(/^Search/).fill('gece kusu');
  await expect(page.getByTestId('restaurant')).toContainText(/Opens: .*Gece Kuşu/);
  await page.getByLabel(/^Search/).fill('sushi');
  await expect(shown(page, 'No restaurants deliver here yet')).toBeVisible();
  await expect(shown(page, 'Nothing open nearby matches “sushi”.')).toBeVisible();
  await button(page, 'Clear the search').click();
  await button(page, /Deneme Dürüm.*Kebab/).click();

  // The page's own refetch comes once a minute, which is longer than these checks wait.
  const [wrap, soup] = partner.menu;
  await expect(shown(page, soup!.name)).toBeVisible();
  await partner.call('PATCH /partner/menu/items/:id', { params: wrap!, body: { soldOutToday: true } });
  await expect(page.getByTestId('dish').filter({ hasText: wrap!.name })).toContainText('Sold out');
  await partner.call('PATCH /partner/menu/items/:id', { params: soup!, body: { available: false } });
  await expect(shown(page, soup!.name)).toBeHidden();
  await partner.call('PATCH /partner/restaurant', { body: { hours: hoursFromNow(-60, 20) } });
  await expect(shown(page, /^Closes at \d\d:\d\d/)).toBeVisible();

  await button(page, /^Kaşarlı/).click();
  await page.getByRole('checkbox', { name: /Ceviz/ }).last().click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Add.*₺100/ })
    .click();
  await button(page, /View basket/).click();
  await expect(shown(page, 'Tostlar · Ekle: Ceviz')).toBeVisible();

  // The kitchen pauses while the order is on its way, and then opens again.
  await page.route(
    '**/orders',
    async (route) => {
      await partner.call('PUT /partner/pause', { body: { minutes: 15 } });
      await route.continue();
    },
    { times: 1 },
  );
  await Promise.all([page.waitForResponse('**/orders'), button(page, /^Place order/).click()]);
  await expect(shown(page, 'Closed right now')).toBeVisible();
  await partner.call('DELETE /partner/pause');
  await expect(button(page, /^Place order/)).toBeEnabled();
  await expect(shown(page, /closed/i)).toBeHidden();
  await button(page, /^Place order/).click();

  const params = await trackedOrder(page);
  await partner.call('POST /orders/:id/reject', { params });
  await page.goto(`orders/${params.id}/receipt`);
  await expect(shown(page, 'Tostlar · Ekle: Ceviz')).toBeVisible();
});

test('the board flags a sold-out dish, lowers a quantity, undoes Ready and keeps a long word on its card', async ({
  server,
  open,
}) => {
  const [customer, partner] = [await server.customer(), await server.partner()];
  const dish = await addToast(partner);
  const items = [{ menuItemId: dish.id, qty: 3, optionIds: [dish.optionGroups[0]!.options[0]!.id] }];
  const note = 'çok'.repeat(40);
  const { code } = await placeOrder(customer, Object.assign(partner, { menu: [dish] }), { items, note });
  const page = await open(partner, { viewport: tablet });
  const card = page.getByTestId(`order-${code}`);

  const [word, edge] = [await shown(page, note).boundingBox(), await card.boundingBox()];
  expect.soft(word!.x + word!.width).toBeLessThan(edge!.x + edge!.width);
  await expect(card).toContainText(/Kaşarlı.*Tostlar.*Çıkar: Ceviz/);
  await partner.call('PATCH /partner/menu/items/:id', { params: dish, body: { soldOutToday: true } });
  await expect(card).toContainText('Sold out since this was ordered: Kaşarlı');

  await button(page, `More for #${code}`).click();
  await exactly(page, 'Remove Kaşarlı').click();
  await exactly(page, 'Remove 1 of 3').click();
  await expect(card).toContainText('2 items · ₺180.00');
  await exactly(page, 'Close').click();
  await exactly(page, 'Accept').click();
  await exactly(page, 'Ready').click();
  await exactly(page, 'Not ready yet').click();
  await expect(page.getByRole('region', { name: 'Preparing' })).toContainText(code);

  await partner.call('PATCH /partner/restaurant', { body: { hours: hoursFromNow(120, 240) } });
  await partner.call('PUT /partner/pause', { body: { minutes: 15 } });
  await expect(button(page, 'Resume orders')).toBeVisible();
  await expect(shown(page, /^Opens: /)).toBeVisible();
});

test('a dish edited on two devices keeps both edits, and asks when they clash', async ({ server, open }) => {
  const partner = await server.partner({ menu: [] });
  const dish = await addToast(partner);
  const saved = async () => (await partner.call('GET /partner/menu')).items[0]!;
  const elsewhere = (body: object) => partner.call('PATCH /partner/menu/items/:id', { params: dish, body });
  const page = await open(partner, { path: `kitchen/dishes/${dish.id}` });
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });

  await field('Option 1').first().fill('Domates');
  await page.getByRole('checkbox', { name: 'Milk' }).click();
  const [leaveOut, add] = dish.optionGroups;
  await elsewhere({
    allergens: ['nuts'],
    optionGroups: [leaveOut, { ...add, options: [{ ...add!.options[0], priceKurus: 2500 }] }],
  });
  await exactly(page, 'Save').click();
  await button(page, /^Kaşarlı ₺90/).click();
  expect(await saved()).toMatchObject({
    allergens: ['milk', 'nuts'],
    optionGroups: [{ options: [{ name: 'Domates' }] }, { options: [{ priceKurus: 2500 }] }],
  });

  await field('Price').fill('95');
  await field('Description').fill('Çift kaşarlı');
  await elsewhere({ priceKurus: 11_000 });
  await exactly(page, 'Save').click();
  await expect(shown(page, 'Another device has changed this too: Price')).toBeVisible();
  await exactly(page, 'Show theirs').click();
  await expect(field('Price')).toHaveValue('110.00');
  await exactly(page, 'Save').click();
  await expect.poll(saved).toMatchObject({ priceKurus: 11_000, description: 'Çift kaşarlı' });
});
