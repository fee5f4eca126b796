import type { Page } from '@playwright/test';
import { alertsOn } from '../server/src/testing/alerts';
import { door, orderUpTo } from '../server/src/testing/journeys';
import { near, spot } from '../server/src/testing/server';
import { moveDevice } from './support/browser';
import { expect, test } from './support/test';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

test('a ride goes from request to cash collected, on the customer’s screen and the driver’s', async ({
  server,
  open,
}) => {
  const [customer, driver] = [await server.customer(), await server.driver()];
  const phone = await open(driver, { at: near(700) });
  await phone.getByRole('switch', { name: /You’re offline/ }).click();
  await expect(phone.getByText('Looking for jobs near you')).toBeVisible();

  const page = await open(customer, { path: 'ride', viewport: { width: 320, height: 568 } });
  await button(page, 'Where to?').click();
  await page.getByRole('dialog').getByLabel('Street, place or neighbourhood').fill('caddebostan');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Caddebostan/ })
    .first()
    .click();
  await expect(button(page, 'Request')).toBeEnabled();
  await page.reload();
  await expect(page.getByText(/^₺\d/), 'the fare stands beside Request too').toHaveCount(2);
  await button(page, 'Request').click();

  const offer = phone.getByRole('dialog', { name: 'Job offer' });
  await offer.getByText('You earn').hover();
  await phone.mouse.down();
  await phone.mouse.move(330, (await offer.getByText('You earn').boundingBox())!.y, { steps: 6 });
  await phone.mouse.up();

  await expect(page.getByRole('img', { name: 'Plate 34 MTO 218' })).toBeVisible();
  await expect(page.getByText(/^Pickup in \d+ min$/)).toBeVisible();
  await expect(button(page, 'Cancel ride')).toBeEnabled();
  await expect(button(page, 'Call')).toBeInViewport({ ratio: 1 });
  const [ride] = (await customer.call('GET /rides')).items;
  const fare = `₺${(ride!.fareKurus / 100).toFixed(2)}`;

  await moveDevice(phone, spot);
  await button(phone, 'I’m at the pickup').click();
  await expect(page.getByRole('heading', { name: 'Your driver is here' })).toBeVisible();
  await expect(button(page, 'Cancel ride')).toBeDisabled();
  await expect(phone.getByText(ride!.dropText, { exact: true })).toBeHidden();
  await expect.poll(async () => (await customer.call('GET /rides')).items[0]!.driver?.position).toMatchObject(spot);
  await button(phone, 'Start the trip').click();
  await expect(phone.getByText(ride!.dropText, { exact: true })).toBeVisible();

  await moveDevice(phone, { lat: ride!.dropLat, lng: ride!.dropLng });
  await button(phone, 'Finish the trip').click();
  await expect(page).toHaveURL(/feedback/);
  await expect(phone.getByText('Confirm once it is in your hand.')).toBeVisible();
  await button(phone, 'Cash collected').click();
  await expect(phone.getByText(`You earned ${fare}.`)).toBeVisible();
  await button(phone, 'Back to driver home').click();
  await expect(phone.getByText('1 ride · 0 deliveries')).toBeVisible();
  expect((await customer.call('GET /rides')).items).toMatchObject([{ status: 'completed', paymentStatus: 'paid' }]);
});

test('a courier follows a moved pin, and steps tapped in a dead zone are sent once after a restart', async ({
  server,
  open,
}) => {
  const wishes = { dontRing: true, payingWithKurus: 30_000 };
  const { id, params, customer, driver } = await orderUpTo(server, 'assigned', { cash: true, checkout: { wishes } });
  const phone = await open(driver, { at: near(450), viewport: { width: 320, height: 568 } });
  await expect(phone.getByText('Deneme Dürüm')).toBeVisible();
  await expect(phone.getByText(door.note)).toBeHidden();

  await button(phone, 'I have the order').click();
  const change = '₺45.00 change from ₺300.00';
  for (const text of [door.note, 'Don’t ring the bell', change, '₺255.00']) {
    await expect(phone.getByText(text)).toBeVisible();
  }
  for (const action of ['Call customer', 'Navigate']) await expect(button(phone, action)).toBeInViewport({ ratio: 1 });
  await customer.call('POST /orders/:id/move-pin', { params, body: near(0, 100) });
  await expect(phone.getByText('The pin moved 100 m')).toBeVisible();
  await phone.reload();
  await expect(phone.getByText('The pin moved 100 m')).toBeVisible();

  const steps = /\/(arriving|deliver|cash-collected)$/;
  await phone.route(steps, (route) => route.abort());
  for (const step of ['I’m at the door', 'Mark as delivered']) await button(phone, step).click();
  await expect(button(phone, 'Not paid')).toBeVisible();
  for (const text of ['₺255.00', '₺45.00']) await expect(phone.getByText(text)).toBeInViewport({ ratio: 1 });
  await button(phone, 'Cash collected').click();
  await button(phone, 'Back to driver home').click();
  await expect(phone.getByText('3 steps are waiting for a signal').first()).toBeVisible();
  await expect(phone.getByText('Tap to go back to it')).toBeHidden();
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({ status: 'picked_up' });

  const stored = await phone.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));
  expect(stored).toContain(id);
  for (const secret of [door.note, 'Moda', String(door.lat)]) expect(stored).not.toContain(secret);

  await phone.goto('/health');
  await phone.unroute(steps);
  await phone.goto('driver');
  await expect.poll(async () => (await driver.call('GET /driver/me')).job).toBeNull();
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({ paymentStatus: 'paid' });
  const received = server.logLines.map((line) => JSON.parse(line).route).filter((route) => steps.test(route));
  expect(received).toEqual(['/orders/:id/arriving', '/orders/:id/deliver', '/jobs/:id/cash-collected']);
  expect(await alertsOn(server, id)).toEqual([]);
});
