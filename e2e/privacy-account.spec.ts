import type { Page } from '@playwright/test';
import { handInCash } from '../server/src/privacy/testing/cash';
import { uploadDocument } from '../server/src/testing/applicants';
import { orderUpTo, rideUpTo } from '../server/src/testing/journeys';
import { follow } from './screens/links';
import { button, customerAtHome, shown, trackedOrder } from './support/ordering';
import { expect, test } from './support/test';

const sheet = (page: Page) => page.getByRole('dialog');
const inSheet = (page: Page, name: string) => sheet(page).getByRole('button', { name, exact: true });

async function closeSheet(page: Page) {
  await page.keyboard.press('Escape');
  await expect(sheet(page)).toHaveCount(0);
}

test('a customer sees who looked, blocks after rating, ends a sign-in and changes their number', async ({
  server,
  open,
}) => {
  const agent = await server.agent();
  const { id: jobId, params, customer, driver } = await rideUpTo(server, 'on_trip');
  await agent.call('GET /desk/jobs/:id/door', { params });
  await driver.call('POST /rides/:id/complete', { params });
  const page = await open(customer, { path: `feedback/ride/${jobId}` });

  await test.step('a ticked block is not dropped without a question, and can be made later', async () => {
    await page.getByRole('switch', { name: "Don't match me with this driver" }).click();
    await button(page, 'Close').click();
    await button(page, 'Keep editing').click();
    await button(page, 'Skip').click();
    await inSheet(page, 'Discard').click();
    await expect(page).toHaveURL(/\/ride$/);
    await customer.call('POST /ratings', { body: { jobId, stars: 5 } });
    await page.goto(`rides/${jobId}/receipt`);
    await button(page, "Don't match me with this driver").click();
    await inSheet(page, 'Block').click();
    await expect(shown(page, 'You won’t be matched with this driver again')).toBeVisible();
    expect((await customer.call('GET /blocks')).items).toMatchObject([params]);
  });

  await follow(page, 'privacy');
  await button(page, 'Who looked at my data').click();
  await expect(shown(page, 'An agent saw your address')).toBeVisible();
  await expect(shown(page, 'It was under way')).toBeVisible();

  const elsewhere = await server.signIn(customer.phone);
  await follow(page, 'profile');
  await button(page, 'My devices').click();
  await button(page, 'Sign out the others').click();
  await inSheet(page, 'Sign out').click();
  await expect(shown(page, 'You are signed in nowhere else')).toBeVisible();
  expect((await elsewhere.send('GET /me')).status).toBe(401);

  await page.goBack();
  await button(page, 'Change my number').click();
  await page.getByLabel('Current number').fill(customer.phone);
  await page.getByLabel('New number').fill('0534 000');
  await button(page, 'Send the codes').click();
  await expect(shown(page, 'too short')).toBeVisible();
  await page.getByLabel('New number').fill('0534 000 00 77');
  await button(page, 'Send the codes').click();
  await expect(shown(page, 'Demo code')).toHaveCount(2);
  for (const [at, hint] of (await shown(page, 'Demo code').allInnerTexts()).entries())
    await page.getByLabel('Code sent to').nth(at).fill(hint.slice(-6));
  await button(page, 'Change number').click();
  await expect(shown(page, 'Your number has been changed')).toBeVisible();
  expect((await server.signIn('05340000077')).id).toBe(customer.id);

  await test.step('an agent’s move of the number is announced, and its owner stops it', async () => {
    const impostor = await server.signIn();
    const desk = await open(agent, { path: 'desk/find' });
    await desk.getByLabel('Caller’s number').fill('0534 000 00 77');
    await desk.keyboard.press('Enter');
    await button(desk, 'Move to a new number').click();
    await sheet(desk).getByRole('textbox').fill(impostor.phone);
    await button(desk, 'Move in 24 hours').click();
    await expect(button(desk, 'Stop the move')).toBeVisible();
    await inSheet(page, 'Stop the move').click();
    await expect(sheet(page)).toHaveCount(0);
    expect((await customer.call('GET /me')).numberMovesAt).toBeUndefined();
  });
});

test('a courier hands in cash before leaving, and is then named and suspended', async ({ server, open }) => {
  const manager = await server.agent();
  const { id, driver } = await orderUpTo(server, 'delivered', { cash: true });
  await driver.call('POST /driver/online', { body: { online: false } });
  await uploadDocument(server, driver, 'identity');
  const phone = await open(driver, { path: 'privacy' });
  await button(phone, 'Delete my account').click();
  await expect(sheet(phone)).toContainText(/First hand in the ₺240\.00.*sealed for two years/);
  await expect(button(phone, 'Delete for good')).toBeDisabled();
  await closeSheet(phone);
  await handInCash(server, manager, driver);
  await button(phone, 'Delete my account').click();
  await button(phone, 'Delete for good').click();
  await expect(button(phone, 'Send code')).toBeVisible();

  const desk = await open(manager, { path: `desk/stuck?id=${id}` });
  await button(desk, 'Open the seal').click();
  await sheet(desk).getByRole('textbox').fill('Savcılık yazısı');
  await button(desk, 'Open, on the record').click();
  await expect(sheet(desk)).toContainText(/Emre.*34 MTO 218/);
  await expect(sheet(desk).getByRole('img', { name: 'Identity card' })).toBeVisible();
  await closeSheet(desk);
  await button(desk, 'Suspend driver').click();
  await sheet(desk).getByRole('textbox').fill('Kasksız sürdü');
  await inSheet(desk, 'Suspend').click();
  await expect(sheet(desk)).toHaveCount(0);
  await expect(button(desk, 'Suspend driver')).toHaveCount(0);
  expect((await (await server.driver({ phone: driver.phone })).call('GET /driver/me')).barredBy).toBe('suspended');
});

test('a manager publishes a text, Checkout shows it at no tap’s cost, and the receipt keeps it', async ({
  server,
  open,
}) => {
  const [manager, customer, partner] = [await server.agent(), await customerAtHome(server), await server.partner()];
  const { id } = partner.restaurant;
  await manager.call('PATCH /desk/restaurants/:id', { params: { id }, body: { legalName: 'Deneme Gıda Ltd.' } });
  const desk = await open(manager);
  await expect(shown(desk, 'Privacy notice, Terms of use, Pre-contract information')).toBeVisible();
  await button(desk, 'Fill in').click();
  await button(desk, 'Pre-contract information').click();
  await sheet(desk).getByLabel('Türkçe').fill('İlk metin');
  await sheet(desk).getByLabel('English').fill('The first wording');
  await button(desk, 'Publish version 1').click();
  await expect(shown(desk, 'Version 1 ·')).toBeVisible();

  const page = await open(null, { path: `restaurants/${id}` });
  await button(page, 'Privacy notice').click();
  await expect(sheet(page)).toContainText('a lawyer must complete this text');
  await closeSheet(page);
  await page.getByLabel('Phone number').fill(customer.phone);
  await button(page, 'Send code').click();
  await page.getByLabel('Six-digit code').fill((await shown(page, 'Demo code').innerText()).slice(-6));
  await button(page, 'Sign in').click();
  await button(page, 'Add Tavuk Dürüm').click();
  expect((await customer.call('GET /me/export')).legalTextsShown).toHaveLength(2);

  const information = /Deneme Gıda Ltd\..*1 × Tavuk Dürüm.*₺135\.00.*The first wording/;
  await button(page, 'View basket').click();
  await button(page, 'Pre-contract information').click();
  await expect(sheet(page)).toContainText(information);
  await closeSheet(page);
  await button(page, 'Place order').click();
  const order = await trackedOrder(page);
  const body = { en: 'The second wording', tr: 'İkinci metin', replaces: 1 };
  await manager.call('POST /desk/legal/:kind', { params: { kind: 'precontract' }, body });
  await page.goto(`orders/${order.id}/receipt`);
  await button(page, 'Pre-contract information').click();
  await expect(sheet(page)).toContainText(information);
});
