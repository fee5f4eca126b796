import type { Page } from '@playwright/test';
import { driverBlocks } from '../../server/src/feedback/tables';
import { orderUpTo, rideUpTo } from '../../server/src/testing/journeys';
import { near, type TestServer } from '../../server/src/testing/server';
import { expect, test } from '../support/test';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

const finishedJobs = {
  ride: (server: TestServer) => rideUpTo(server, 'completed'),
  delivery: (server: TestServer) => orderUpTo(server, 'delivered'),
};

for (const [kind, finish] of Object.entries(finishedJobs)) {
  test(`Acceptance 4: a block after a ${kind} is recorded, and its driver is shown nothing`, async ({
    server,
    open,
  }) => {
    const { id, code, customer, driver } = await finish(server);
    await driver.call('POST /driver/online', { body: { online: false } });
    const heard = await driver.connect();
    const phone = await open(driver, { at: near(900), path: 'driver/jobs' });
    await expect(phone.getByText(`#${code}`)).toBeVisible();
    const driversScreen = await phone.locator('body').ariaSnapshot();

    const page = await open(customer, { path: 'history' });
    if (kind === 'ride') await page.getByRole('tab', { name: 'Rides' }).click();
    await button(page, `Rate this ${kind}`).click();
    await expect(page.getByRole('heading', { name: `How was your ${kind}?` })).toBeVisible();
    await expect(button(page, 'Submit')).toBeDisabled();
    await page.getByRole('switch', { name: "Don't match me with this driver" }).click();
    if (kind === 'delivery') {
      await page.getByRole('radio', { name: '1 star' }).click();
      await page.getByLabel('Comment (optional)').fill('Çok kabaydı, beni 0532 000 00 01’den arayın');
      await expect(page.getByText('Contact details will be removed')).toBeVisible();
    }
    await button(page, 'Submit').click();
    await expect(page.getByText('Thank you for your feedback')).toBeVisible();
    await expect(page.getByRole('tab', { name: kind === 'ride' ? 'Ride' : 'Food', selected: true })).toBeVisible();
    expect(await server.s.db.select().from(driverBlocks)).toMatchObject([
      { jobId: id, customerId: customer.id, driverId: driver.id },
    ]);

    await heard.heard('pong');
    expect(heard.frames).toEqual([]);
    await phone.reload();
    await expect.poll(() => phone.locator('body').ariaSnapshot()).toBe(driversScreen);

    if (kind === 'delivery') return;
    await page.goto('blocks');
    await button(page, 'Unblock Emre').click();
    await button(page, 'Unblock').click();
    await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
    expect(await server.s.db.$count(driverBlocks)).toBe(0);
  });
}
