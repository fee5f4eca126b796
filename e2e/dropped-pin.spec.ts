import { metresBetween } from '@moto/contract/geometry';
import { takeOffer } from '../server/src/testing/journeys';
import { near, spot } from '../server/src/testing/server';
import { moveDevice } from './support/browser';
import { button, goOffline, shown, trackedOrder } from './support/ordering';
import { expect, test } from './support/test';

test('seven taps or fewer order to a dropped pin, and the courier follows when it moves', async ({ server, open }) => {
  const [customer, partner] = [await server.customer(), await server.partner()];
  for (const eastM of [0, 100, 200, 300]) await server.partner({ name: 'Yakın Lokanta', ...near(200, eastM) });
  const page = await open(customer);
  const taps = [
    page.getByTestId('restaurant').filter({ hasText: 'Deneme Dürüm' }),
    button(page, 'Add Tavuk Dürüm'),
    button(page, 'Deliver to my location'),
    button(page, 'Deliver here'),
    button(page, 'View basket'),
    button(page, 'Place order'),
  ];
  for (const target of taps) await target.click();
  const params = await trackedOrder(page);
  const { code } = await customer.call('GET /orders/:id', { params });
  expect(taps.length).toBeLessThanOrEqual(7);
  expect((await customer.call('GET /addresses')).items).toEqual([]);

  const driver = await server.driver({ at: near(900) });
  await partner.call('POST /orders/:id/accept', { params });
  await takeOffer(server, driver);
  await driver.call('POST /orders/:id/pickup', { params });
  const courier = await open(driver, { at: near(900) });
  await expect(button(courier, 'I’m at the door')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Emre · \d+ min/ })).toBeVisible();

  await test.step('the pin moves, within its limit', async () => {
    const sheet = page.getByRole('dialog');
    const confirm = sheet.getByRole('button', { name: 'Deliver here' });
    // Centring puts the pin on the device, once its new fix has come.
    const pinAt = async (northM: number, check: () => Promise<void>) => {
      await moveDevice(page, near(northM));
      await expect(() => sheet.getByRole('button', { name: 'Centre the map' }).click().then(check)).toPass();
    };
    await button(page, 'Move pin').click();
    await pinAt(400, () => expect(sheet.getByText('Keep the pin within 300 m')).toBeVisible({ timeout: 1000 }));
    await expect(confirm).toBeDisabled();
    await pinAt(200, () => expect(confirm).toBeEnabled({ timeout: 1000 }));
    await confirm.click();
    await expect(shown(courier, 'The pin moved 200 m').first()).toBeVisible();
    const order = await driver.call('GET /orders/:id', { params });
    expect('door' in order && order.door && metresBetween(order.door, spot)).toBeCloseTo(200, -1);
  });

  await test.step('offline, the last known position stays; the code fills the screen', async () => {
    await goOffline(page);
    await expect(shown(page, 'You’re offline')).toBeVisible();
    await expect(page.getByRole('img', { name: /Emre|Last seen/ })).toBeVisible();
    await button(page, 'Show order code').click();
    await expect(page.getByRole('dialog').getByRole('heading')).toHaveText(`#${code}`);
    await button(page, 'Close').click();
    await moveDevice(courier, near(250));
    await page.context().setOffline(false);
    await expect(shown(page, 'Emre is almost there')).toBeVisible();
    await expect(button(page, 'Move pin')).toBeHidden();
  });

  await test.step('back on Home the order is in view, though its restaurant was far down the list', async () => {
    await button(page, 'Back').click();
    await expect(button(page, /Emre is almost there/)).toBeInViewport();
  });
});
