import type { Page } from '@playwright/test';
import { applicationUpTo } from '../server/src/testing/applicants';
import { door, orderUpTo, rideUpTo } from '../server/src/testing/journeys';
import { acceptLatestInvitation } from '../server/src/testing/members';
import { follow } from './screens/links';
import { expect, test } from './support/test';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** Resizes as turning a tablet does, and waits for the side bar to come or go. */
async function turn(page: Page, width: 800 | 1280) {
  await page.setViewportSize({ width, height: 800 });
  await expect(page.locator('[role=navigation]:visible')).toHaveCount(Number(width === 1280));
}

test('a ticket about a trip is answered, and closed, from an agent’s phone', async ({ server, open }) => {
  const { code, customer } = await rideUpTo(server, 'completed');
  const page = await open(customer, { path: 'support' });
  await button(page, 'New ticket').click();
  await page.getByRole('radio', { name: 'Lost item' }).click();
  await button(page, /Related trip/).click();
  await page.getByRole('radio', { name: `Ride #${code}` }).click();
  await page.getByLabel('What happened?').fill('I left my <b>scarf</b> in the top box');
  await button(page, 'Send').click();
  await expect(page.getByRole('log').getByText('I left my <b>scarf</b> in the top box')).toBeVisible();

  const [ticket] = (await customer.call('GET /tickets')).items;
  const desk = await open(await server.agent(), { path: `desk/escalations?id=${ticket!.id}` });
  await button(desk, 'Back').click();
  await button(desk, new RegExp(`^Lost item.*Ride #${code}`)).click();
  await desk.getByLabel('Write a reply').fill('Emre has it: 0532 000 00 01');
  await button(desk, 'Reply').click();
  await expect(page.getByRole('log').getByText(/^Emre has it: \D+$/)).toBeVisible();
  await expect(desk.getByLabel('Write a reply')).toHaveValue('');

  await button(desk, 'Close case').click();
  await expect(page.getByLabel('Write to open it again')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Closed 1' }).click();
  await expect(button(page, /Lost item/)).toBeVisible();

  await test.step('a document that did not load cannot be approved', async () => {
    const { params } = await applicationUpTo(server, 'submitted');
    await desk.route('**/desk/documents/*/photo', (route) => route.abort(), { times: 1 });
    await follow(desk, `desk/applications?id=${params.id}`);
    await button(desk, /^Driving licence/).click();
    await expect(desk.getByText('The photo didn’t load')).toBeVisible();
    await expect(button(desk, 'Approve')).toBeDisabled();
    await button(desk, 'Try again').click();
    await expect(button(desk, 'Approve')).toBeEnabled();
  });
});

test('an agent is told of a stuck order, looks at its door and cancels it, then adds a restaurant', async ({
  server,
  open,
}) => {
  const { code, params, customer } = await orderUpTo(server, 'picked_up');
  const desk = await open(await server.agent(), { path: 'desk/stuck', viewport: { width: 1280, height: 800 } });
  await expect(desk.getByText('Nothing is stuck')).toBeVisible();
  await server.advance(4 * 60_000);

  await button(desk, new RegExp(`^Order #${code}.*gone silent`)).click();
  await expect(desk.getByRole('listitem').filter({ hasText: 'Picked up' })).toBeVisible();
  await expect(desk.getByText(door.note)).toBeHidden();
  await button(desk, 'Show door details').click();
  await expect(desk.getByText(door.note)).toBeVisible();
  await turn(desk, 800);
  await expect(desk.getByText(door.note)).toBeVisible();
  await turn(desk, 1280);
  await button(desk, 'Close').click();

  await button(desk, 'Write or call: Driver').click();
  await expect(desk.getByText(/Driver Emre$/)).toBeVisible();
  await expect(button(desk, 'Call back')).toBeVisible();
  await button(desk, 'Ask for details').click();
  await expect(desk.getByLabel('Write a reply')).toBeFocused();
  await button(desk, 'Show door details').click();
  await turn(desk, 800);
  await button(desk, 'Close').click();
  await turn(desk, 1280);
  await expect(desk.getByLabel('Write a reply')).toHaveValue(/^Could you tell us more/);
  await desk.goBack();

  await button(desk, 'Cancel job').click();
  await desk.getByRole('dialog').getByRole('button', { name: 'Cancel job' }).click();
  await expect(desk.getByText('Nothing is stuck')).toBeVisible();
  expect((await customer.call('GET /orders/:id', { params })).status).toBe('cancelled');

  await desk.getByRole('link', { name: 'Restaurants' }).click();
  await button(desk, 'Add a restaurant').click();
  await desk.getByLabel('Restaurant name').fill('Yeni Fırın');
  await desk.getByRole('link', { name: 'Home' }).click();
  await button(desk, 'Keep editing').click();
  await desk.getByLabel('Owner’s mobile number').fill('0532 000 00 03');
  await button(desk, /Choose where it is/).click();
  await desk.getByRole('dialog').getByRole('textbox').fill('caddebostan');
  await desk
    .getByRole('dialog')
    .getByRole('button', { name: /Caddebostan/ })
    .first()
    .click();
  await desk.getByRole('radio', { name: 'Coffee' }).click();
  await button(desk, 'Add restaurant').click();
  await expect(desk.getByText('Yeni Fırın added')).toBeVisible();
  await acceptLatestInvitation(await server.signIn('5320000003'));

  await desk.getByRole('link', { name: 'Find an account' }).click();
  await desk.getByLabel('Caller’s number').fill('+90 532 000 00 03');
  await button(desk, 'Find').click();
  await expect(button(desk, 'Restaurant Yeni Fırın')).toBeVisible();

  await desk.getByRole('link', { name: 'Activity record' }).click();
  await expect(button(desk, new RegExp(`^Nehir.*Looked at door details Order #${code}`))).toHaveCount(2);
  await desk.getByRole('link', { name: 'Agents' }).click();
  await expect(desk.getByText('You', { exact: true })).toBeVisible();
  await expect(button(desk, 'Remove: Nehir')).toBeHidden();
  await desk.getByLabel('Their first name').fill('Ece');
  await desk.getByLabel('Their mobile number').fill('0532 000 00 04');
  await button(desk, 'Add agent').click();
  await desk.getByRole('dialog').getByRole('button', { name: 'Add agent' }).click();
  await button(desk, 'Remove: Ece').click();
  await button(desk, 'Remove').click();
  await expect(desk.getByText('Hasn’t signed in yet')).toBeHidden();
});
