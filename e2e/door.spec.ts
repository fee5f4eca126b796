import { HOUR } from '@moto/contract/policy';
import type { Page } from '@playwright/test';
import { orderUpTo } from '../server/src/testing/journeys';
import { near, spot } from '../server/src/testing/server';
import { moveDevice } from './support/browser';
import { button, customerAtHome, shown, trackedOrder } from './support/ordering';
import { expect, test } from './support/test';

const field = (page: Page, name: string) => page.getByRole('textbox', { name });

async function searchFor(page: Page, typed: string, result: RegExp) {
  await button(page, 'Search for an address').click();
  await page.getByLabel('Street, place or neighbourhood').fill(typed);
  await button(page, result).first().click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** A drag counts only once the map has loaded, so it is repeated until the app asks for the new spot's name. */
async function dragMap(page: Page) {
  await expect(async () => {
    const named = page.waitForRequest(/geo\/reverse/, { timeout: 3000 }).catch(() => null);
    await page.mouse.move(120, 200);
    await page.mouse.down();
    await page.mouse.move(120, 212, { steps: 4 });
    await page.mouse.up();
    expect(await named).not.toBeNull();
  }).toPass();
}

test('a searched number, floor and flat reach the order after a drag', async ({ server, open }) => {
  const [customer, partner] = [await server.customer(), await server.partner()];
  const page = await open(customer, { path: `restaurants/${partner.restaurant.id}` });
  await button(page, 'Add Tavuk Dürüm').click();
  await button(page, 'Deliver to my location').click();
  await field(page, 'Flat').fill('9');
  await searchFor(page, 'Moda Cd. No:12/A K:2 D:4', /^Moda Caddesi No: 12\/A/);
  await dragMap(page);
  await expect(field(page, 'Building')).toHaveValue('12/A');
  await expect(field(page, 'Flat')).toHaveValue('9');
  await expect(shown(page, 'Your search said: Flat 4')).toBeVisible();
  await button(page, 'Use that').click();
  for (const name of ['Deliver here', 'View basket', 'Place order']) await button(page, name).click();
  expect(await customer.call('GET /orders/:id', { params: await trackedOrder(page) })).toMatchObject({
    address: { text: 'Moda Caddesi, Caferağa, Kadıköy', building: '12/A', floor: '2', flat: '4' },
  });
});

test('a 2 km fix and the middle of a district each need a pin or a door', async ({ server, open }) => {
  const page = await open(await server.customer(), { path: 'deliver-here', at: { ...spot, accuracy: 2000 } });
  const asked = shown(page, 'Move the pin to your door, or give the building or directions.');
  await button(page, 'Deliver here').click();
  await expect(asked).toBeVisible();
  await dragMap(page);
  await expect(asked).toBeHidden();

  await searchFor(page, 'Kadıköy', /^Kadıköy\s*\d/);
  await button(page, 'Deliver here').click();
  await expect(asked).toBeVisible();
  await field(page, 'Directions for the courier').fill('Boğa heykelinin önü');
  await button(page, 'Deliver here').click();
  await expect(button(page, 'Deliver to Kadıköy')).toBeVisible();
});

test('Move pin says when it is too late, and the door can still be corrected', async ({ server, open }) => {
  const { id, params, customer, driver } = await orderUpTo(server, 'picked_up');
  const page = await open(customer, { path: `orders/${id}` });
  await button(page, 'Move pin').click();
  await driver.moveTo(near(60));
  await expect(shown(page, 'It’s too late to move the pin')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Edit door details' }).click();
  await field(page, 'Building').fill('Güneş Apt.');
  await button(page, 'Save').click();
  await expect(shown(page, /^Güneş Apt\., Floor\s3, Flat\s7/)).toBeVisible();
  expect(await driver.call('GET /orders/:id', { params })).toMatchObject({ door: { building: 'Güneş Apt.' } });
  const courier = await open(driver, { at: near(60) });
  await expect(shown(courier, 'Door details changed')).toBeVisible();
});

test('the courier’s label stands on the side away from the door', async ({ server, open }) => {
  const { id, customer, driver } = await orderUpTo(server, 'picked_up');
  await driver.moveTo(near(40));
  const page = await open(customer, { path: `orders/${id}` });
  const marker = page.getByRole('img', { name: /^Emre|^Last seen/ }).filter({ hasText: /./ });
  await expect(async () => {
    const [whole, label] = [(await marker.boundingBox())!, (await marker.getByText(/Emre|Last/).boundingBox())!];
    expect(label.y + label.height).toBeLessThan(whole.y + whole.height / 2);
  }).toPass({ timeout: 20_000 });
});

test('an address chosen by hand is warned of, and lasts two hours or one order', async ({ server, open }) => {
  const [customer] = [await customerAtHome(server), await server.partner()];
  await customer.call('POST /addresses', { body: { label: 'Work', text: 'Uzak Sokak', ...near(1500) } });
  const page = await open(customer);
  const chooseWork = async () => {
    await button(page, /^Deliver to Home/).click();
    await button(page, /^Work/).click();
    await expect(shown(page, 'This address is 1.5 km from you')).toBeVisible();
  };
  await chooseWork();
  await page.getByTestId('restaurant').click();
  for (const name of ['Add Tavuk Dürüm', 'View basket', 'Place order']) await button(page, name).click();
  await trackedOrder(page);
  await button(page, 'Back').click();
  await page.clock.install();
  await chooseWork();
  await page.clock.fastForward(2 * HOUR);
  await expect(button(page, /^Deliver to Home/)).toBeVisible();
});

test('at Checkout a poor fix changes no address, and a deleted one is not replaced', async ({ server, open }) => {
  const [customer, partner] = [await customerAtHome(server), await server.partner()];
  const [home] = (await customer.call('GET /addresses')).items;
  await customer.call('POST /addresses', { body: { label: 'Work', text: 'Uzak Sokak', ...near(1500) } });
  const page = await open(customer, { path: `restaurants/${partner.restaurant.id}` });
  await button(page, 'Add Tavuk Dürüm').click();
  await button(page, 'View basket').click();
  await expect(button(page, 'Place order')).toBeEnabled();
  await page.context().setGeolocation({ latitude: near(1400).lat, longitude: spot.lng, accuracy: 1500 });
  await moveDevice(page, near(1400));
  await expect(shown(page, 'This address is 1.3 km from you')).toBeVisible();
  await expect(shown(page, 'Home · Yakın Sokak')).toBeVisible();

  await customer.call('DELETE /addresses/:id', { params: { id: home!.id } });
  await button(page, 'Place order').click();
  await button(page, 'That address was deleted: choose another').click();
  await button(page, /^Work/).click();
  await button(page, 'Place order').click();
  const order = await customer.call('GET /orders/:id', { params: await trackedOrder(page) });
  expect(order).toMatchObject({ address: { text: 'Uzak Sokak' } });
});
