import type { Page } from '@playwright/test';
import { MINUTE } from '@moto/contract/policy';
import sharp from 'sharp';
import { placeOrder, takeOffer } from '../server/src/testing/journeys';
import { near } from '../server/src/testing/server';
import { expect, test } from './support/test';

const tablet = { width: 1180, height: 820 };
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/**
 * Reloads with an ear on the page's sound. The test browser counts its own scripts as taps, so the rule that a page
 * stays silent until it is clicked is laid on here.
 */
async function listenTo(page: Page) {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    let clicked = false;
    addEventListener('click', () => (clicked = true), true);
    HTMLMediaElement.prototype.play = function () {
      Object.assign(window, { bell: this });
      return clicked ? play.call(this) : Promise.reject(new DOMException('', 'NotAllowedError'));
    };
  });
  await page.reload();
  const ringing = () => page.evaluate(() => !(window as any).bell.paused && (window as any).bell.duration > 0);
  return (expected: boolean) => expect.poll(ringing).toBe(expected);
}

test('on a tablet the board rings until each order and cancellation is answered', async ({ server, open }) => {
  const [customer, partner] = [await server.customer(), await server.partner()];
  const driver = await server.driver({ at: near(1500) });
  const page = await open(partner, { viewport: tablet });
  const expectRinging = await listenTo(page);
  const lane = (name: string) => page.getByRole('region', { name });

  await expect(page.getByText('The browser has muted the bell')).toBeVisible();
  const items = [
    { menuItemId: partner.menu[0]!.id, qty: 2, note: 'Soğansız' },
    { menuItemId: partner.menu[2]!.id, qty: 1 },
  ];
  const { id, code } = await placeOrder(customer, partner, { items });
  const params = { id };
  await expect(lane('New').getByRole('timer')).toContainText(/\d:\d\d/);
  await expect(lane('New')).toContainText('“Soğansız”');
  await expectRinging(false);
  await page.getByRole('radio', { name: '20 min' }).click();
  await expect(page.getByText('The browser has muted the bell')).toBeHidden();
  await expectRinging(true);

  await button(page, 'Accept').click();
  await expect(lane('Preparing')).toContainText(`#${code}`);
  await expectRinging(false);
  await button(page, `More for #${code}`).click();
  await button(page, '+10 min').click();
  await button(page, 'Remove Ayran').click();
  await button(page, 'Remove').click();
  await expect(lane('Preparing')).toContainText('2 items · ₺240.00');
  await expect(lane('Preparing')).toContainText(/(29|30) min left/);
  await expect.poll(async () => (await partner.call('GET /partner/menu')).items[2]!.soldOutToday).toBe(true);
  await button(page, 'Close').click();

  await button(page, 'Ready').click();
  await expect(lane('Ready')).toContainText('Finding a courier');
  await takeOffer(server, driver);
  await expect(lane('Ready')).toContainText(/Courier on the way\d+ min away/);
  await expect(page.locator('body')).not.toContainText(/Defne|Emre/);

  await customer.call('POST /orders/:id/cancel', { params });
  await expect(lane('New')).toContainText('The customer cancelled');
  await expectRinging(true);
  await partner.call('POST /orders/:id/acknowledge', { params });
  await expectRinging(false);
  await expect(page.getByRole('group', { name: 'Rejected or cancelled 1' })).toBeVisible();
});

test('on a phone the kitchen rejects, comes back after missed orders, pauses and sets its hours', async ({
  server,
  open,
}) => {
  const [customer, partner] = [await server.customer(), await server.partner()];
  const { id } = await placeOrder(customer, partner);
  const page = await open(partner);

  await button(page, 'Reject').click();
  await page.getByRole('radio', { name: 'Sold out' }).click();
  await page.setViewportSize(tablet);
  await expect(page.getByText('Answer within 5 minutes')).toBeVisible();
  await page.setViewportSize({ width: 390, height: 844 });
  await button(page, 'Reject order').click();
  await expect(page.getByText('No new orders')).toBeVisible();
  expect(await customer.call('GET /orders/:id', { params: { id } })).toMatchObject({ endReason: 'sold_out' });
  await expect.poll(async () => (await partner.call('GET /partner/menu')).items[0]!.soldOutToday).toBe(true);
  await partner.call('PATCH /partner/menu/items/:id', { params: partner.menu[0]!, body: { soldOutToday: false } });

  await Promise.all([1, 2].map(() => placeOrder(customer, partner)));
  await server.advance(5 * MINUTE);
  await button(page, 'I’m back').click();
  await button(page, 'Pause orders').click();
  await button(page, '30 min').click();
  await expect(page.getByText(/Paused until \d\d:\d\d/)).toBeVisible();

  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText('Not answered in time')).toHaveCount(2);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, /^Opening hours/).click();
  await page.getByRole('switch', { name: 'Open 24 hours' }).click();
  await page.getByLabel('Monday: opens').fill('930');
  await page.getByLabel('Monday: closes').fill('25');
  await expect(button(page, 'Save')).toBeDisabled();
  await page.getByLabel('Monday: closes').fill('2.00');
  await button(page, 'Copy to every day').first().click();
  await button(page, 'Save').click();
  await expect(page.getByText('Every day 09:30–02:00')).toBeVisible();
});

test('a dish is added with a photo and a choice, and keeps them through an edit and a price rise', async ({
  server,
  open,
}) => {
  const partner = await server.partner();
  const saved = async () => (await partner.call('GET /partner/menu')).items.find(({ name }) => name === 'Latte')!;
  const page = await open(partner, { path: 'kitchen/menu' });
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });

  await button(page, 'Add a dish').click();
  await field('Name').fill('Latte');
  await field('Price').fill('1.250');
  await field('Description').fill('Bizi arayın: 0532 000 00 01');
  await expect(page.getByRole('status').filter({ hasText: /contact details|phone number/i })).toBeVisible();
  await page.getByRole('radio', { name: 'İçecekler' }).click();
  await button(page, 'Add a choice').click();
  await field('What is chosen').fill('Boy');
  await field('Option 1').fill('Küçük');
  await button(page, 'Add an option').click();
  await field('Option 2').fill('Büyük');
  await field('Extra price 2').fill('20');
  await page.getByRole('switch', { name: 'Required' }).click();
  await page.getByRole('checkbox', { name: 'Milk' }).click();
  const buffer = await sharp({ create: { width: 60, height: 40, channels: 4, background: 'transparent' } })
    .png()
    .toBuffer();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add a photo').click()]);
  await chooser.setFiles({ name: 'latte.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Change photo')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText('“1.250” is unclear')).toBeVisible();
  await field('Price').fill('99,90');
  await button(page, 'Save').click();

  await button(page, /^Latte ₺99\.90/).click();
  const first = await saved();
  expect(first).toMatchObject({
    section: 'İçecekler',
    allergens: ['milk'],
    photoUrl: expect.any(String),
    optionGroups: [{ min: 1, max: 1 }],
  });
  const stored = sharp(await (await fetch(partner.url + first.photoUrl)).arrayBuffer());
  expect(Math.min(...(await stored.raw().toBuffer())), 'a transparent picture gets a white ground').toBe(255);
  await field('Price').fill('100');
  await partner.call('PATCH /partner/menu/items/:id', { params: first, body: { soldOutToday: true } });
  await button(page, 'Save').click();
  await expect(button(page, /^Latte ₺100\.00/)).toBeVisible();
  expect(await saved(), 'what another tablet changed meanwhile stays').toEqual({
    ...first,
    priceKurus: 10_000,
    soldOutToday: true,
  });

  await button(page, 'Prices').click();
  await field('By how many per cent?').fill('%12,5');
  await button(page, 'Apply to 4 dishes').click();
  await expect(button(page, /^Latte ₺112\.50/)).toBeVisible();
  expect((await saved()).optionGroups[0]!.options[1]).toEqual({
    ...first.optionGroups[0]!.options[1],
    priceKurus: 2250,
  });
});

test('a menu comes from a Turkish Excel file, is exported unchanged, and takes pasted cells', async ({
  server,
  open,
}) => {
  const partner = await server.partner({ menu: [] });
  const page = await open(partner);
  async function choose(path: string) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose a file').click()]);
    await chooser.setFiles(path);
  }

  await button(page, 'Add dishes').click();
  await button(page, 'Import menu').click();
  await choose('server/src/restaurants/testing/menus/turkish-excel.csv');
  await button(page, 'Import 8 rows').click();
  await expect(button(page, /^Aile Tepsisi \(4 kişilik\) ₺1,250\.50/)).toBeVisible();

  await button(page, 'Export').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Excel workbook').click()]);
  await button(page, 'Import').click();
  await choose(await download.path());
  await expect(page.getByRole('group', { name: '8 unchanged' })).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('textbox', { name: 'Or paste cells' }).fill('Ürün\tFiyat\nİskender\t350\nLahmacun\t9O,00');
  await button(page, 'Preview').click();
  await expect(page.getByText('Row 3 · Lahmacun')).toBeVisible();
  await expect(button(page, 'Import 1 row')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Leave out the row with a problem' }).click();
  await button(page, 'Import 1 row').click();
  await expect(button(page, /^İskender ₺350\.00/)).toBeVisible();
});
