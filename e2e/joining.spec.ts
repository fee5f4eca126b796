import type { Page } from '@playwright/test';
import { drawDocument } from '../server/src/demo/applicant';
import { inDays } from '../server/src/testing/applicants';
import { rideEnds } from '../server/src/testing/journeys';
import { near, spot } from '../server/src/testing/server';
import { moveDevice } from './support/browser';
import { expect, test } from './support/test';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

const expiring = ['Driving licence', 'Identity card', 'Traffic insurance'];
const documents = [...expiring, 'Vehicle registration', 'Criminal record'];

/** Opens a row's sheet, does what is asked in it, and waits for it to close. */
async function inSheet(page: Page, row: string, confirm: string, fill?: () => Promise<unknown>) {
  await button(page, new RegExp(`^${row}`)).click();
  await fill?.();
  await page.getByRole('dialog').getByRole('button', { name: confirm, exact: true }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function choosePhoto(page: Page) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photo').click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await drawDocument('licence') });
}

test('a new person signs in, applies, passes the interview and the test, and is paid for a first ride', async ({
  server,
  open,
}) => {
  const phone = await open(null, { at: near(300) });
  await phone.getByLabel('Phone number').fill('0532 000 00 01');
  await button(phone, 'Send code').click();
  await button(phone, 'Use it').click();
  await phone.getByLabel('First name').fill('Baran');
  await button(phone, 'Continue').click();
  await button(phone, 'Open menu').click();
  await button(phone, 'Apply').click();

  for (const name of documents) {
    await inSheet(phone, name, 'Save', async () => {
      await choosePhoto(phone);
      if (expiring.includes(name)) await phone.getByLabel('Valid until').fill(`1/3/${new Date().getFullYear() + 5}`);
      if (name !== 'Criminal record') return;
      await button(phone, 'Save').click();
      await expect(phone.getByText(/^We need your consent/)).toBeVisible();
      await phone.getByRole('checkbox', { name: /I consent/ }).click();
    });
  }
  const uploads = server.logLines.filter((line) => JSON.parse(line).route === '/application/documents');
  expect(uploads, 'no scan is sent without consent').toHaveLength(documents.length);
  await inSheet(phone, 'Number plate', 'Save', () => phone.getByLabel('Your motorcycle’s plate').fill('34brn218'));
  // An upload that hangs ends with its sheet, so that it cannot arrive after the next one.
  await phone.route('**/application/portrait', () => undefined, { times: 1 });
  const givenUp = phone.waitForEvent('requestfailed', (request) => request.url().endsWith('/portrait'));
  await inSheet(phone, 'Portrait', 'Discard', async () => {
    await choosePhoto(phone);
    await Promise.all([phone.waitForRequest('**/application/portrait'), button(phone, 'Save').click()]);
    await phone.keyboard.press('Escape');
  });
  await givenUp;
  await inSheet(phone, 'Portrait', 'Save', () => choosePhoto(phone));
  await button(phone, 'Submit application').click();
  await expect(phone.getByText('We’re checking your documents')).toBeVisible();

  const desk = await open(await server.agent(), { path: 'desk/applications', viewport: { width: 1280, height: 900 } });
  await button(desk, /^Baran 34 BRN 218/).click();
  for (const name of documents)
    await inSheet(desk, name, 'Approve', () =>
      expect(desk.getByRole('img', { name }).first()).toHaveJSProperty('naturalWidth', 860),
    );
  await inSheet(desk, 'Schedule interview', 'Save', async () => {
    await desk.getByLabel('Date').fill(inDays(server, 3));
    await desk.getByLabel('Time').fill('9.30');
    await desk.getByLabel('Place').fill('Kadıköy office');
  });
  await expect(phone.getByText('09:30 · Kadıköy office')).toBeVisible();
  await button(desk, 'Interview passed').click();
  await expect(phone.getByText('Test pending')).toBeVisible();
  await button(desk, 'Test passed').click();
  await inSheet(desk, 'Decide', 'Approve', () => desk.getByLabel('Notes').fill('Welcome aboard'));
  await desk.close();

  await expect(phone.getByText('Welcome aboard')).toBeVisible();
  await button(phone, 'Go to driver home').click();
  await phone.getByRole('switch', { name: /You’re offline/ }).click();
  await expect(phone.getByText('Looking for jobs near you')).toBeVisible();

  const customer = await server.customer();
  const trip = { ...rideEnds, dropLat: near(400).lat, dropLng: spot.lng, paymentMethodId: customer.cashId };
  const { id } = await customer.call('POST /rides', { body: trip });
  await button(phone, 'Accept').click();
  await moveDevice(phone, spot);
  await phone.evaluate(`stepsShown = [];
    new MutationObserver(() => stepsShown.push(...(document.body.textContent.match(/Step \\d of/) ?? [])))
      .observe(document.body, { subtree: true, childList: true, characterData: true })`);
  for (const step of ['I’m at the pickup', 'Start the trip', 'Finish the trip', 'Cash collected'])
    await button(phone, step).click();
  await expect(phone.getByText('You earned ₺45.00.')).toBeVisible();
  const stepsShown = await phone.evaluate<string[]>('stepsShown');
  expect(stepsShown, 'no frame falls back to the step before').toEqual(stepsShown.toSorted());
  expect(stepsShown).toContain('Step 3 of');
  await expect
    .poll(() => customer.call('GET /rides/:id', { params: { id } }))
    .toMatchObject({ paymentStatus: 'paid', driver: { firstName: 'Baran', plate: '34 BRN 218' } });
});
