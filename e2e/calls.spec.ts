import { MINUTE } from '@moto/contract/policy';
import type { Page } from '@playwright/test';
import { recordEnd } from '../server/src/calls/records';
import { routeCall } from '../server/src/calls/router/route-call';
import { sessionOf, whoRings } from '../server/src/calls/testing/calling';
import { orderUpTo } from '../server/src/testing/journeys';
import { watchDialling } from './support/browser';
import { expect, test } from './support/test';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test('a missed call is returned with a PIN; a failure offers support; a refusal hides Call', async ({
  server,
  open,
}) => {
  const { id, code, customer, driver } = await orderUpTo(server, 'delivered');
  const { proxyNumber } = await sessionOf(driver, id);
  const page = await open(customer, { path: `orders/${id}/receipt` });
  const dialled = await watchDialling(page);
  const call = page.getByRole('button', { name: /^Call (driver|courier)$/ });
  await expect(call).toBeVisible();

  const ringing = await routeCall(server.s, { from: driver.phone, dialled: proxyNumber });
  if (typeof ringing === 'string') throw new Error(ringing);
  await recordEnd(server.s, ringing.callId, { outcome: 'unanswered', seconds: 0 });
  const notice = page.getByRole('alert').filter({ hasText: 'Missed call from the courier' });
  await expect(notice).toContainText(`#${code}`);
  await button(page, 'Call back').click();
  await expect(page.getByText('This number is made up')).toBeVisible();
  await button(page, 'Calling from another phone?').click();
  const pin = (await page.getByText(/^\d{3} \d{3}$/).innerText()).replace(' ', '');
  expect(await whoRings(server, undefined, proxyNumber, pin)).toBe(driver.phone);
  await button(page, 'Close').click();
  await expect(notice).toBeHidden();

  await page.route('**/calls', (route) =>
    route.fulfill({ status: 503, json: { status: 503, code: 'no_free_number' } }),
  );
  await call.click();
  await expect(page.getByText('All our lines are busy')).toBeVisible();
  await button(page, 'Call support').click();
  await expect.poll(dialled).toEqual([`tel:${proxyNumber}`, `tel:${server.s.calls.centreNumber}`]);
  await button(page, 'Close').click();

  await call.click();
  await expect(button(page, 'Try again')).toBeVisible();
  await page.unroute('**/calls');
  await server.advance(31 * MINUTE);
  await button(page, 'Try again').click();
  await expect(page.getByText('This call is no longer available')).toBeVisible();
  await expect(call).toBeHidden();
  expect(await dialled()).toHaveLength(2);
});
