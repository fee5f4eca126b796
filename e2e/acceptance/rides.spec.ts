import type { Page } from '@playwright/test';
import { destination, offerTo, rideUpTo } from '../../server/src/testing/journeys';
import { near, type Customer } from '../../server/src/testing/server';
import { expect, test } from '../support/test';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** The link that the Ride tab follows for a saved address. */
async function requestPath(customer: Customer) {
  const body = { label: 'Work', text: 'Bağdat Caddesi, Göztepe', ...destination };
  return `rides/new?to=${(await customer.call('POST /addresses', { body })).id}`;
}

test('Acceptance 2: the offer goes to the driver 1 km away before the one 3 km away', async ({ server, open }) => {
  const customer = await server.customer();
  const nearer = await server.driver({ at: near(1000) });
  const page = await open(customer, { path: await requestPath(customer) });
  const phone = await open(nearer, { at: near(1000) });
  await expect(phone.getByRole('switch', { name: /You’re online/ })).toBeChecked();
  await expect(button(page, 'Request')).toBeEnabled();
  const further = await server.driver({ at: near(0, 3000), firstName: 'Tolga' });
  const heardByFurther = await further.connect();

  await button(page, 'Request').click();
  const offer = phone.getByRole('dialog', { name: 'Job offer' });
  await expect(offer.getByText(/Pickup · 1\.\d\skm away|Pickup · 9\d0\sm away/)).toBeVisible();
  expect(await heardByFurther.heard('offer.new')).toEqual([]);

  await offer.getByRole('button', { name: 'Decline' }).click();
  await expect(offer).toBeHidden();
  await expect.poll(() => offerTo(further)).toMatchObject({ kind: 'ride' });
});

test('Acceptance 3: a blocked driver gets no offer, though they are the nearest', async ({ server, open }) => {
  const { id: jobId, customer, driver: blocked } = await rideUpTo(server, 'completed');
  await customer.call('POST /ratings', { body: { jobId, blockDriver: true } });
  const page = await open(customer, { path: await requestPath(customer) });
  await expect(button(page, 'Request')).toBeEnabled();
  await blocked.moveTo(near(100));
  const heardByBlocked = await blocked.connect();
  const other = await server.driver({ at: near(0, 3000), firstName: 'Tolga' });

  await button(page, 'Request').click();
  await expect(page.getByRole('heading', { name: 'Finding your driver' })).toBeVisible();
  await expect.poll(() => offerTo(other)).not.toBeNull();
  await other.call('POST /driver/offers/:id/decline', { params: { id: (await offerTo(other))!.id } });
  await server.advance();
  await server.advance(180_000);

  await expect(page.getByText('No drivers nearby, try again')).toBeVisible();
  expect(await heardByBlocked.heard('offer.new')).toEqual([]);
  await button(page, 'Request again').click();
  await expect(page.getByText('Fare estimate')).toBeVisible();
});

test('Acceptance 12: offline on Ride request, the banner shows and Request is disabled', async ({ server, open }) => {
  const customer = await server.customer();
  const page = await open(customer, { path: await requestPath(customer) });
  await expect(button(page, 'Request')).toBeEnabled();

  await page.context().setOffline(true);
  await expect(page.getByRole('alert').filter({ hasText: 'You’re offline' })).toBeVisible();
  await expect(button(page, 'Request')).toBeDisabled();

  await page.context().setOffline(false);
  await expect(button(page, 'Request')).toBeEnabled();
});
