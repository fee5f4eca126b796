import { near } from '../../server/src/testing/server';
import { moveDevice } from '../support/browser';
import { expect, test } from '../support/test';

test('Acceptance 1: a new customer has no addresses, and adding "Home" lists it', async ({ server, open }) => {
  const customer = await server.customer();
  const page = await open(customer);
  const button = (name: string) => page.getByRole('button', { name });
  await button('Open menu').click();
  await button('Addresses').click();
  await expect(page.getByText('No saved addresses yet')).toBeVisible();

  await button('Add address').click();
  await page.getByLabel('Label').fill('Home');
  await page.getByLabel('Building').fill('14');
  await button('Search for an address').click();
  await page.getByLabel('Street, place or neighbourhood').fill('BAHARIYE');
  await button('Bahariye').first().click();
  await button('Save address').click();
  await expect(button('Edit Home')).toBeVisible();
  expect((await customer.call('GET /addresses')).items).toMatchObject([
    { label: 'Home', building: '14', text: expect.stringContaining('Bahariye') },
  ]);

  await test.step('editing asks before typed text is lost, and deleting asks too', async () => {
    await button('Edit Home').click();
    await page.getByLabel('Flat').waitFor();
    const link = page.url();
    await page.reload();
    await page.getByLabel('Flat').fill('7');
    await page.getByLabel('Directions for the courier').fill('Call 0532 000 00 01');
    await expect(page.getByRole('status')).toContainText(/Contact details will be removed.*“Call •••”/);
    await button('Back').click();
    await button('Keep editing').click();
    await page.goBack();
    await button('Keep editing').click();
    await expect(page).toHaveURL(link);
    const asked = page.waitForEvent('dialog');
    await page.evaluate('setTimeout(() => location.reload())');
    await (await asked).dismiss();
    await button('Save address').click();
    await expect(page).toHaveURL('food');
    await button('Open menu').click();
    await button('Addresses').click();
    await expect(page.getByText('No. 14, Flat 7').filter({ visible: true })).toBeVisible();

    await button('Delete Home').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await expect(page.getByText('No saved addresses yet')).toBeVisible();
  });
});

test('Acceptance 10: a saved address 300 m away is preselected on the restaurant page', async ({ server, open }) => {
  const [customer, { restaurant }] = [await server.customer(), await server.partner()];
  await customer.call('POST /addresses', { body: { label: 'Work', text: 'Uzak Sokak', ...near(1500) } });
  await customer.call('POST /addresses', { body: { label: 'Home', text: 'Yakın Sokak', ...near(300) } });
  const page = await open(customer, { path: `restaurants/${restaurant.id}` });
  const shown = (text: string | RegExp) => page.getByText(text).filter({ visible: true });
  await expect(shown('Home · Yakın Sokak')).toBeVisible();
  await expect(shown('Deliver here instead')).toBeHidden();

  await test.step('one that is far from the device says so, and one chosen by hand stays', async () => {
    await moveDevice(page, near(2400));
    await expect(shown('Work · Uzak Sokak')).toBeVisible();
    await expect(shown('This address is 900 m from you')).toBeVisible();

    await page.getByRole('button', { name: 'Change address' }).click();
    await page.getByRole('button', { name: 'Home · Yakın Sokak' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.reload();
    await expect(shown('Home · Yakın Sokak')).toBeVisible();
  });
});
