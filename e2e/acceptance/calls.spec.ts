import { MINUTE } from '@moto/contract/policy';
import type { Page } from '@playwright/test';
import { whoRings } from '../../server/src/calls/testing/calling';
import { orderUpTo, rideUpTo } from '../../server/src/testing/journeys';
import type { TestServer } from '../../server/src/testing/server';
import { watchDialling } from '../support/browser';
import { expect, test } from '../support/test';

const callButtons = (page: Page) => page.getByRole('button', { name: /^Call( |$)/ });

const kinds = [
  {
    kind: 'ride',
    call: 'Call',
    assigned: (server: TestServer) => rideUpTo(server, 'assigned'),
    finished: (server: TestServer) => rideUpTo(server, 'completed'),
  },
  {
    kind: 'order',
    call: 'Call courier',
    assigned: (server: TestServer) => orderUpTo(server, 'assigned'),
    finished: (server: TestServer) => orderUpTo(server, 'delivered'),
  },
];

for (const { kind, call, assigned, finished } of kinds) {
  test(`Acceptance 6: Call dials the proxy number, and neither number is shown (${kind})`, async ({ server, open }) => {
    const { id, customer, driver } = await assigned(server);
    const page = await open(customer, { path: `${kind}s/${id}` });
    const dialled = await watchDialling(page);
    await page.getByRole('button', { name: call, exact: true }).click();

    await expect(page.getByRole('dialog').getByText('Your number stays hidden')).toBeVisible();
    await expect.poll(dialled).toEqual([expect.stringMatching(/^tel:/)]);
    const proxy = (await dialled())[0]!.replace('tel:', '');
    expect(server.s.calls.pool).toContain(proxy);
    expect(await whoRings(server, customer.phone, proxy)).toBe(driver.phone);

    const digitsShown = (await page.locator('body').innerText()).replace(/\D/g, '');
    expect(digitsShown).toContain(proxy.slice(3));
    for (const { phone } of [customer, driver]) expect(digitsShown).not.toContain(phone.slice(3));
  });

  test(`Acceptance 7: 31 minutes after completion there is no Call button (${kind})`, async ({ server, open }) => {
    const { id, customer } = await finished(server);
    await server.advance(25 * MINUTE);
    const page = await open(customer, { path: `${kind}s/${id}/receipt` });
    await expect(callButtons(page).first()).toBeVisible();

    // The phone's own clock takes it away, with no word from the server.
    await page.clock.setSystemTime(Date.now() + 6 * MINUTE);
    await expect(callButtons(page)).toHaveCount(0);

    await server.advance(6 * MINUTE);
    await page.reload();
    await expect(page.getByText('Emre')).toBeVisible();
    await expect(callButtons(page)).toHaveCount(0);
  });
}
