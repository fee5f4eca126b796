import { HOUR } from '@moto/contract/policy';
import type { Page } from '@playwright/test';
import { destination } from '../server/src/testing/journeys';
import { button, customerAtHome, payWith, shown, trackedOrder } from './support/ordering';
import { expect, test } from './support/test';

/** The request reaches the server, but neither its answer nor any news of it comes back. */
async function loseAnswerTo(page: Page, path: string) {
  await page.route(/\/attempts\?/, (route) => route.abort());
  await page.route(path, (route) => route.fetch().then(() => route.abort()));
}

test('an unanswered order locks the basket, and is found from any screen a day later', async ({ server, open }) => {
  const [customer, partner] = [await customerAtHome(server), await server.partner()];
  const page = await open(customer, { path: `restaurants/${partner.restaurant.id}` });
  await button(page, 'Add Tavuk Dürüm').click();
  await button(page, 'View basket').click();
  await loseAnswerTo(page, '/orders');
  await button(page, 'Place order').click();

  const line = page.getByTestId('basket-line');
  const note = page.locator('input[type=text], input:not([type])').filter({ visible: true });
  await line.locator('[role=button]').last().click({ force: true });
  await note.pressSequentially('az');
  await expect(line).toContainText('1 × ₺120.00');
  await expect(note).toHaveValue('');
  await expect(shown(page, 'Checking whether your order went through')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Add Ayran').click();
  await expect(shown(page, 'Your basket is locked')).toBeVisible();

  await server.advance(26 * HOUR);
  await page.unrouteAll({ behavior: 'wait' });
  const params = await trackedOrder(page);
  expect((await customer.call('GET /orders', { query: {} })).items).toMatchObject([params]);
  await page.goto('checkout');
  await expect(shown(page, 'Your basket is empty')).toBeVisible();
});

test('an order that never arrived can be changed, and cannot arrive late as a second one', async ({ server, open }) => {
  const [customer, partner] = [await customerAtHome(server), await server.partner()];
  const page = await open(customer, { path: `restaurants/${partner.restaurant.id}` });
  await button(page, 'Add Tavuk Dürüm').click();
  await button(page, 'View basket').click();
  await page.route('/orders', (route) => route.abort());
  const [stuck] = await Promise.all([page.waitForRequest('/orders'), button(page, 'Place order').click()]);
  await expect(shown(page, 'Your order wasn’t placed')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  await payWith(page, 'Card •••• 4242');
  await button(page, 'Place order').click();
  const params = await trackedOrder(page);

  await customer.send('POST /orders', {
    body: stuck.postDataJSON(),
    idempotencyKey: stuck.headers()['idempotency-key'],
  });
  expect((await customer.call('GET /orders', { query: {} })).items).toMatchObject([params]);
});

test('a ride forgets a declined card on choosing cash, and opens after a lost answer', async ({ server, open }) => {
  const customer = await server.customer();
  const work = await customer.call('POST /addresses', { body: { label: 'Work', text: 'Uzak Sokak', ...destination } });
  const page = await open(customer, { path: `rides/new?to=${work.id}` });
  await payWith(page, 'Card •••• 0002');
  await button(page, 'Request').click();
  await expect(shown(page, 'Card declined')).toBeVisible();
  await payWith(page, 'Cash');
  await expect.soft(shown(page, 'Card declined')).toBeHidden();

  await loseAnswerTo(page, '/rides');
  await button(page, 'Request').click();
  await expect(shown(page, 'Checking whether your request went through')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  const { items } = await customer.call('GET /rides', { query: {} });
  expect(items).toHaveLength(1);
  await page.waitForURL(`**/rides/${items[0]!.id}`);
});
