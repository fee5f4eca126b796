import type { Page } from '@playwright/test';
import { callUnanswered } from '../server/src/calls/testing/calling';
import { orderUpTo } from '../server/src/testing/journeys';
import { watchDialling } from './support/browser';
import { button } from './support/ordering';
import { expect, test } from './support/test';

const log = (page: Page) => page.getByRole('log');

test('customer and courier write in their own languages, through a dead zone, until the delivery takes the door', async ({
  server,
  open,
}) => {
  const { id, params, customer, driver } = await orderUpTo(server, 'picked_up');
  const page = await open(customer, { path: `orders/${id}` });
  const phone = await open(driver, { path: `driver/jobs/order/${id}`, language: 'tr' });

  await test.step('a ready reply leaves an unread mark', async () => {
    await button(phone, 'Mesaj').click();
    await button(phone, 'Aşağıdayım').click();
    await button(page, 'Message, 1 unread').click();
    await expect(log(page)).toContainText('I’m downstairs');
    await expect.poll(async () => (await customer.call('GET /messages/unread')).items).toEqual([]);
  });

  await test.step('the writer sees what will arrive', async () => {
    await page.getByRole('textbox', { name: 'Message' }).fill('Yeşil kapı, şifre 4821, 0532 000 00 01');
    await expect(page.getByText('It will read: “Yeşil kapı, şifre 4821, •••”')).toBeVisible();
    await button(page, 'Send').click();
    await expect(log(phone)).toContainText('Yeşil kapı, şifre 4821, •••');
  });

  await test.step('a message written offline arrives once, though its first answers are lost too', async () => {
    await phone.context().setOffline(true);
    await button(phone, 'Anlaşıldı').click();
    await expect(log(phone)).toContainText('Bağlantı gelince gönderilecek');
    let lost = 0;
    await phone.route('**/messages', async (route) => {
      if (route.request().method() !== 'POST' || lost++ >= 4) return route.continue();
      await route.fetch();
      await route.abort();
    });
    await phone.context().setOffline(false);
    await expect.poll(() => lost).toBe(5);
    await expect(log(phone).getByText('Anlaşıldı')).toHaveCount(1);
    await expect(log(page).getByText('Understood')).toHaveCount(1);
  });

  await test.step('a call that is not taken offers both ends a ready reply', async () => {
    await button(page, 'Back').click();
    await watchDialling(page);
    await button(page, 'Call courier').click();
    await callUnanswered(server, customer, id);
    await button(page, 'No answer? Send “I tried to call you”').click();
    await expect(log(phone)).toContainText('Aradım, ulaşamadım');
    await button(phone, 'Konuşamıyorum, lütfen yazın').click();
    await expect(log(page)).toContainText('Can’t talk, please write');
  });

  expect(JSON.stringify(await phone.context().storageState({ indexedDB: true }))).not.toContain('Yeşil');
  expect(await phone.evaluate('JSON.stringify(sessionStorage)')).not.toContain('Yeşil');
  await driver.call('POST /orders/:id/deliver', { params });
  await expect(log(phone)).not.toContainText('Yeşil');
  await expect(log(page)).toContainText('Yeşil');
});

test('a kitchen offers another dish, and its board shows the answer', async ({ server, open }) => {
  const { id, code, customer, partner } = await orderUpTo(server, 'accepted');
  const board = await open(partner, { path: 'kitchen' });
  const page = await open(customer, { path: `orders/${id}`, language: 'tr' });
  await board.getByRole('button', { name: new RegExp(`^More.*${code}`) }).click();
  await button(board, 'Message customer').click();
  await button(board, 'We’re out of…').click();
  await button(board, 'Mercimek Çorbası').click();
  await button(board, 'Ask the customer').click();
  await expect(log(board)).toContainText('We’re out of Tavuk Dürüm: is Mercimek Çorbası all right?');
  await button(board, 'Back').click();

  await button(page, 'Mesaj, 1 okunmamış').click();
  await expect(log(page)).toContainText('Tavuk Dürüm kalmadı, yerine Mercimek Çorbası olur mu?');
  await button(page, 'Evet, olur').click();
  await button(board, /^Read$/).click();
  await expect(log(board)).toContainText('Yes, that’s fine');
});
