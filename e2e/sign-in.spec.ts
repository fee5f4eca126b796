import { expect, test } from './support/test';

test('Sign-in names bad input, keeps a pasted link and the language, and a 401 wipes the account', async ({
  server,
  open,
}) => {
  const page = await open(null, { path: 'addresses', language: 'tr' });
  const button = (name: string) => page.getByRole('button', { name });
  await expect(page.getByText('Hoş geldiniz')).toBeVisible();
  await button('English').click();

  for (const [typed, cause] of [
    ['', 'Please fill this in'],
    ['0532 000 00', 'too short'],
    ['0216 345 67 89', 'Enter a mobile number'],
    ['call me', 'isn’t a phone number'],
  ] as const) {
    await page.getByLabel('Phone number').fill(typed);
    await button('Send code').click();
    await expect(page.getByRole('alert')).toContainText(cause);
  }
  await page.getByLabel('Phone number').fill('+90 (532) 111-22-33');
  await page.keyboard.press('Enter');
  const code = (await page.getByText('Demo code').innerText()).slice(-6);
  await page.getByLabel('Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await button('Sign in').click();
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await page.getByLabel('Six-digit code').fill(code);
  await button('Sign in').click();
  await page.getByLabel('First name').fill('Zeynep');
  await button('Continue').click();
  await expect(page.getByText('No saved addresses yet')).toBeVisible();

  const otherTab = await page.context().newPage();
  await otherTab.goto('');
  await expect(otherTab.getByRole('button', { name: 'Send code' })).toBeVisible();
  await otherTab.close();

  const elsewhere = await server.signIn('05321112233');
  await elsewhere.call('POST /addresses', { body: { label: 'Gym', text: 'Spor Sokak', lat: 40.98, lng: 29.03 } });
  await page.reload();
  await expect(button('Edit Gym')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  const stored = () => page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));
  await expect.poll(stored).toContain('Spor Sokak');

  await elsewhere.call('POST /auth/sign-out', { body: { everywhere: true } });
  await expect(button('Send code')).toBeVisible();
  await expect.poll(stored).toBe(JSON.stringify([{ language: 'en' }, {}]));
  await expect(page).toHaveURL(/\/app\/$/);
});

test('where the code comes by text, a new tab is signed in too, until one signs out', async ({ server, open }) => {
  const customer = await server.customer();
  const page = await open(null, { path: 'addresses' });
  // A browser lacks it on a plain-HTTP address, as with `demo --lan`.
  await page.evaluate('delete Crypto.prototype.randomUUID');
  let texted = '';
  await page.route('**/auth/otp', async (route) => {
    texted = (await (await route.fetch()).json()).demoCode;
    await route.fulfill({ json: {} });
  });
  await page.getByLabel('Phone number').fill(customer.phone);
  await page.keyboard.press('Enter');
  await page.getByLabel('Six-digit code').waitFor();
  await page.getByLabel('Six-digit code').fill(texted);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('No saved addresses yet')).toBeVisible();

  const otherTab = await page.context().newPage();
  await otherTab.goto('addresses');
  await expect(otherTab.getByText('No saved addresses yet')).toBeVisible();
  // As a sign-out with no connection does: the server still takes the token.
  await otherTab.evaluate(() => localStorage.removeItem('session'));
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});
