import { rideUpTo } from '../server/src/testing/journeys';
import { near } from '../server/src/testing/server';
import { follow } from './screens/links';
import { button } from './support/ordering';
import { expect, test } from './support/test';

test('an open question goes with its job', async ({ server, open }) => {
  const { customer, driver, params } = await rideUpTo(server, 'assigned');
  const page = await open(driver, { at: near(900) });
  await button(page, /^Hand/).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await customer.call('POST /rides/:id/cancel', { params });
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('an open question goes with the session', async ({ server, open }) => {
  const [customer, first, second] = [await server.customer(), await server.partner(), await server.partner()];
  const page = await open(customer, { path: `restaurants/${first.restaurant.id}` });
  await button(page, 'Add Ayran').click();
  await follow(page, `restaurants/${second.restaurant.id}`);
  await button(page, /^Add Ayran$/).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await customer.call('POST /auth/sign-out', { body: { everywhere: true } });
  await expect(button(page, 'Send code')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
