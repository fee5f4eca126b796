import { readFileSync } from 'node:fs';
import { MINUTE } from '@moto/contract/policy';
import type { Page } from '@playwright/test';
import { testCards } from '../server/src/payments/sandbox/gateway';
import { sandboxHolds } from '../server/src/payments/sandbox/tables';
import { expectBooksToBalance } from '../server/src/testing/books';
import { orderUpTo } from '../server/src/testing/journeys';
import type { Partner, TestServer } from '../server/src/testing/server';
import { amount, button, customerAtHome, payWith, shown, trackedOrder } from './support/ordering';
import { expect, test } from './support/test';

const inDialog = (page: Page, name: string) => page.getByRole('dialog').getByRole('button', { name, exact: true });

/** A dürüm and two ayran: 170 TRY, and 15 for delivery. */
async function lunch(server: TestServer, cash: boolean) {
  const [customer, partner] = [await customerAtHome(server), await server.partner()];
  const items = [
    { menuItemId: partner.menu[0]!.id, qty: 1 },
    { menuItemId: partner.menu[2]!.id, qty: 2 },
  ];
  return orderUpTo(server, 'delivered', { customer, partner, cash, checkout: { items } });
}

async function checkOutOneDish(page: Page, partner: Partner) {
  await page.goto(`restaurants/${partner.restaurant.id}`);
  await button(page, 'Add Tavuk Dürüm').click();
  await button(page, 'View basket').click();
}

test('a missing dish on a card order is reported with a photo, refunded in two taps, and shown to both sides', async ({
  server,
  open,
}) => {
  const { id, code, customer, partner } = await lunch(server, false);
  const page = await open(customer, { path: `orders/${id}/receipt` });
  await button(page, 'Something’s wrong').click();
  await expect(button(page, 'Send report')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Ayran' }).click();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose a photo').click()]);
  await chooser.setFiles('mobile/assets/art/burrito.webp');
  await button(page, 'Remove the photo').waitFor();
  await button(page, 'Send report ₺25.00').click();
  await expect(page.getByRole('img', { name: 'Photo of the order' })).toBeVisible();

  const desk = await open(await server.agent({ manager: false }), { path: 'desk/escalations' });
  await button(desk, 'Missing: 1× Ayran').click();
  await expect(desk.getByRole('img', { name: 'Photo of the order' })).toBeVisible();
  await button(desk, 'Refund ₺25.00').click();
  await inDialog(desk, 'Refund ₺25.00').click();
  await expect(shown(desk, '₺25.00 refunded')).toBeVisible();

  await expect(shown(page, '₺25.00 was refunded to your card.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'See your report')).toBeVisible();
  await expect(shown(page, '₺25.00 was refunded to your card.')).toBeVisible();
  await page.goto('history');
  await expect(shown(page, '₺25.00 refunded')).toBeVisible();

  const kitchen = await open(partner, { path: 'kitchen/history' });
  await kitchen.getByLabel('Search by order code').fill('AAAA');
  await expect(shown(kitchen, 'No order matches')).toBeVisible();
  await kitchen.getByLabel('Search by order code').fill(code.toLowerCase());
  await button(kitchen, `#${code}`).click();
  await expect(shown(kitchen, '₺25.00 comes off your takings')).toBeVisible();
  await expect(amount(kitchen, 'Yours ₺145.00')).toBeVisible();
});

test('a missing dish on a cash order becomes credit, which the next order spends', async ({ server, open }) => {
  const { id, customer, partner } = await lunch(server, true);
  const page = await open(customer, { path: `orders/${id}/report` });
  await page.getByRole('checkbox', { name: 'Ayran' }).click();
  await button(page, 'Send report ₺25.00').click();
  const desk = await open(await server.agent(), { path: 'desk/escalations' });
  await button(desk, 'Missing: 1× Ayran').click();
  await button(desk, 'Refund ₺25.00').click();
  await desk.getByLabel('Or an amount').fill('186');
  await expect(inDialog(desk, 'Refund ₺186.00')).toBeDisabled();
  await desk.getByLabel('Or an amount').fill('32,5');
  await inDialog(desk, 'Refund ₺32.50').click();
  await expect(shown(page, '₺32.50 was added to your credit')).toBeVisible();

  await checkOutOneDish(page, partner);
  await expect(amount(page, 'Credit −₺32.50')).toBeVisible();
  await button(page, 'Place order ₺102.50').click();
  const params = await trackedOrder(page);
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({ totalKurus: 13_500, creditKurus: 3250 });
  await expectBooksToBalance(server.s);
});

test('a fee changed under an open Checkout is shown and accepted before ordering, and the name follows too', async ({
  server,
  open,
}) => {
  const customer = await customerAtHome(server);
  const page = await open(customer);
  await checkOutOneDish(page, await server.partner());
  await expect(button(page, 'Place order ₺135.00')).toBeEnabled();

  const desk = await open(await server.agent(), { path: 'desk/tariff' });
  await desk.getByLabel('Delivery fee').fill('24.900');
  await desk.getByLabel('Name').fill('Hızır');
  await button(desk, 'Save').click();
  await expect(shown(desk, '“24.900” is unclear')).toBeVisible();
  await desk.getByLabel('Delivery fee').fill('24,90');
  await button(desk, 'Save').click();
  await expect(shown(desk, 'Delivery fee: ₺15.00 → ₺24.90')).toBeVisible();
  await button(desk, 'Change').click();

  await expect(shown(page, 'The delivery fee has changed from ₺15.00 to ₺24.90')).toBeVisible();
  await expect(button(page, 'Place order ₺144.90')).toBeDisabled();
  await expect(shown(page, 'The restaurant may pay Hızır a commission')).toBeVisible();
  await button(page, 'Update my basket').click();
  await button(page, 'Place order ₺144.90').click();
  const params = await trackedOrder(page);
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({ deliveryFeeKurus: 2490 });
});

test('a challenged card that is abandoned orders nothing and keeps the basket, and one that is confirmed orders', async ({
  server,
  open,
}) => {
  const customer = await customerAtHome(server);
  await customer.call('POST /payment-methods', { body: { cardToken: testCards.challenging.token } });
  const page = await open(customer);
  await checkOutOneDish(page, await server.partner());
  await payWith(page, 'Card •••• 3220');
  async function goToBank() {
    await button(page, 'Place order ₺135.00').click();
    const [bank] = await Promise.all([page.waitForEvent('popup'), button(page, 'Go to my bank').click()]);
    await expect(bank.getByRole('heading')).toHaveText('3-D Secure: ₺135,00');
    return bank;
  }

  await (await goToBank()).close();
  await expect(shown(page, 'nothing was ordered or charged')).toBeVisible();
  await server.advance(11 * MINUTE);
  expect((await customer.call('GET /orders')).items).toEqual([]);

  await (await goToBank()).getByRole('link', { name: 'Approve' }).click({ noWaitAfter: true });
  const params = await trackedOrder(page);
  expect((await customer.call('GET /orders')).items).toMatchObject([params]);
  const holds = await server.s.db.select().from(sandboxHolds).orderBy(sandboxHolds.challenge);
  expect(holds).toMatchObject([{ challenge: 'passed' }, { challenge: 'pending' }]);
});

test('a week is settled: the courier hands cash in, the restaurant is paid, and both statements say so', async ({
  server,
  open,
}) => {
  const manager = await server.agent();
  await manager.call('POST /desk/tariff', { body: { commissionPercent: 10 } });
  const { code, customer, partner, driver } = await lunch(server, true);
  await orderUpTo(server, 'delivered', { customer, partner, driver });
  const bike = await open(driver, { path: 'driver/statement' });
  await expect(bike.getByTestId('balance')).toHaveText('You owe Moto₺155.00');
  const kitchen = await open(partner, { path: 'kitchen/statement' });
  await expect(kitchen.getByTestId('balance')).toHaveText('Moto owes you₺369.00');

  const desk = await open(manager, { path: 'desk/books' });
  await desk.getByRole('tab', { name: 'Week' }).click();
  await expect(amount(desk, 'Our income ₺41.00')).toBeVisible();
  await desk.goto('desk/balances');
  await button(desk, 'Deneme Dürüm').click();
  await button(desk, 'Record a payout').click();
  await expect(desk.getByLabel('Amount')).toHaveValue('369.00');
  await button(desk, 'Save').click();
  await expect(desk.getByTestId('balance')).toHaveText('Settled₺0.00');
  await button(desk, 'Back').first().click();
  await desk.getByRole('tab', { name: 'Drivers' }).click();
  await button(desk, 'Emre').click();
  await button(desk, 'Record a hand-in').click();
  await button(desk, 'Save').click();
  await expect(desk.getByTestId('balance')).toHaveText('Settled₺0.00');
  await bike.reload();
  await expect(bike.getByTestId('balance')).toHaveText('Settled₺0.00');

  await kitchen.reload();
  for (const line of ['Food delivered (2) ₺410.00', 'Commission (2) −₺41.00', 'Closing balance ₺0.00']) {
    await expect(amount(kitchen, line)).toBeVisible();
  }
  await button(kitchen, 'Export').click();
  const [file] = await Promise.all([kitchen.waitForEvent('download'), button(kitchen, 'CSV file').click()]);
  expect(readFileSync(await file.path(), 'utf8')).toContain(`${code},170.00,0.00,-17.00`);
  await button(kitchen, 'Earlier').click();
  await expect(shown(kitchen, 'Nothing in this period')).toBeVisible();
});
