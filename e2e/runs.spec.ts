import type { Page } from '@playwright/test';
import { door, orderUpTo } from '../server/src/testing/journeys';
import { near } from '../server/src/testing/server';
import { moveDevice } from './support/browser';
import { expect, test } from './support/test';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

test('a courier adds an order to their run, and is stopped from leaving its bag at the other door', async ({
  server,
  open,
}) => {
  const [firstDoor, secondDoor] = [near(-300), near(-1300)];
  const first = await orderUpTo(server, 'assigned', { checkout: { address: { ...door, ...firstDoor } } });
  const { driver, partner } = first;
  const phone = await open(driver, { at: near(600) });
  await expect(button(phone, 'I have the order')).toBeVisible();

  const address = { ...door, ...secondDoor, text: 'Fener Kalamış Caddesi', note: 'Mavi kapı' };
  const second = await orderUpTo(server, 'accepted', { driver, partner, cash: true, checkout: { address } });
  await expect(phone.getByText(/^Joins your run: \+1\.0\skm, \+₺15/)).toBeVisible();
  await button(phone, 'Accept').click();
  await expect(phone.getByText(/^\d\. (Pick up|Drop off) #/)).toHaveText([
    `1. Pick up #${first.code}`,
    `2. Pick up #${second.code}`,
    `3. Drop off #${first.code}`,
    `4. Drop off #${second.code}`,
  ]);

  // The counter has no signal.
  await phone.context().setOffline(true);
  for (const { code } of [first, second]) await button(phone, `I have #${code}`).click();
  await expect(button(phone, 'I’m at the door')).toBeVisible();
  await phone.context().setOffline(false);
  await expect(phone.getByText(door.note)).toBeVisible();

  await moveDevice(phone, firstDoor);
  const page = await open(second.customer, { path: `orders/${second.id}` });
  await expect(page.getByText('There is a stop before yours')).toBeVisible();
  await expect(phone.getByText(`Hand over only the bag marked #${first.code}`)).toBeVisible();

  await button(phone, new RegExp(`Drop off #${second.code}`)).click();
  await expect(phone.getByText('Mavi kapı')).toBeVisible();
  await button(phone, 'I’m at the door').click();
  await expect(phone.getByText(`This looks like the door of #${first.code}`)).toBeVisible();
  await button(phone, `Open #${first.code}`).click();
  await button(phone, 'Mark as delivered').click();
  await button(phone, `Yes, it is #${first.code}`).click();
  await button(phone, `Next stop: #${second.code}`).click();

  await moveDevice(phone, secondDoor);
  await button(phone, 'Mark as delivered').click();
  await button(phone, 'Cash collected').click();
  await expect(button(phone, 'Back to driver home')).toBeVisible();
  await expect.poll(() => driver.call('GET /driver/me')).toMatchObject({ job: null, today: { deliveries: 2 } });
});
