import type { Page } from '@playwright/test';
import { near } from '../server/src/testing/server';
import { moveDevice } from './support/browser';
import { button, shown } from './support/ordering';
import { expect, test } from './support/test';

const stored = (page: Page) => page.evaluate(() => Object.values(localStorage).join());

/** Starts the app again, and keeps the list's answer back until the returned function is called. */
async function reloadWithoutList(page: Page) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(/\/restaurants\?/, (route) => released.then(() => route.continue()));
  await Promise.all([page.waitForRequest(/\/restaurants\?/), page.reload()]);
  return release;
}

test('the last visit’s restaurants show until the list comes, where they deliver, and go with the session', async ({
  server,
  open,
}) => {
  const closing = await server.partner({ name: 'Köşe Büfe', ...near(100), radiusKm: 1 });
  await server.partner({ name: 'Mahalle Fırını', ...near(200), radiusKm: 1 });
  await server.partner({ name: 'Uzak Pide', ...near(2000), radiusKm: 3 });
  const customer = await server.customer();
  const page = await open(customer, { at: near(0) });
  const cards = page.getByTestId('restaurant');
  await expect.poll(() => stored(page)).toContain('Köşe Büfe');
  expect(await stored(page)).not.toMatch(/"distanceM":\d|"sort"/);

  await closing.call('PATCH /partner/restaurant', { body: { switchedOn: false } });
  const release = await reloadWithoutList(page);
  await expect(shown(page, 'From your last visit')).toBeVisible();
  await expect(cards).toHaveText([/^Köşe Büfe/, /^Mahalle Fırını/, /^Uzak Pide/]);
  release();
  await expect(shown(page, 'Open near you')).toBeVisible();
  await expect(cards).toHaveText([/min.*Mahalle Fırını/, /min.*Uzak Pide/]);
  await expect.poll(() => stored(page)).not.toContain('Köşe Büfe');

  await reloadWithoutList(page);
  await expect(cards).toHaveCount(2);
  await moveDevice(page, near(2500));
  await expect(cards).toHaveText([/^Uzak Pide/]);
  await expect(shown(page, 'From your last visit')).toBeVisible();

  await customer.call('POST /auth/sign-out', { body: {} });
  await page.reload();
  await expect(button(page, 'Send code')).toBeVisible();
  await expect.poll(() => stored(page)).not.toContain('Uzak Pide');
});

test('a menu travels once, through a new address and a heart, and again when it changes', async ({ server, open }) => {
  const partner = await server.partner();
  const page = await open(await server.customer(), { at: near(0) });
  const dishesSent: (number | 'not modified')[] = [];
  page.on('requestfinished', async (request) => {
    if (new URL(request.url()).pathname !== `/restaurants/${partner.restaurant.id}`) return;
    const answer = (await request.response())!;
    dishesSent.push(answer.status() === 304 ? 'not modified' : (await answer.json()).menu.length);
  });
  const dishes = page.getByTestId('dish');

  await shown(page, partner.restaurant.name).click();
  await expect(dishes).toHaveCount(3);
  await moveDevice(page, near(600));
  await expect.poll(() => dishesSent).toContain(0);
  await button(page, /^Add .* to favourites/).click();
  await expect(button(page, /^Remove .* from favourites/)).toBeVisible();
  // Saving the settings as they are makes every open page ask again.
  await expect(async () => {
    await partner.call('PATCH /partner/restaurant', { body: { switchedOn: true } });
    expect(dishesSent).toContain('not modified');
  }).toPass();
  await expect(dishes).toHaveCount(3);
  expect(dishesSent.filter((count) => count === 3)).toHaveLength(1);

  await partner.call('PATCH /partner/menu/items/:id', { params: partner.menu[0]!, body: { priceKurus: 77_700 } });
  await expect(dishes.first()).toContainText('₺777.00');
});
