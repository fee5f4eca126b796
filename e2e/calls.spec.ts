import { MINUTE } from '@moto/contract/policy';
import type { Page } from '@playwright/test';
import { recordAnswer } from '../server/src/calls/queue';
import { recordEnd } from '../server/src/calls/records';
import { routeToCentre } from '../server/src/calls/router/centre';
import type { Dial } from '../server/src/calls/router/dialling';
import { callUnanswered, sessionOf, whoRings } from '../server/src/calls/testing/calling';
import { orderUpTo, takeOffer } from '../server/src/testing/journeys';
import { near } from '../server/src/testing/server';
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

  await callUnanswered(server, driver, id);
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

test('a kitchen’s missed call covers nothing and goes with its courier; after pickup the kitchen can still call', async ({
  server,
  open,
}) => {
  const { id, params, customer, driver, partner } = await orderUpTo(server, 'assigned');
  const page = await open(partner, { path: 'kitchen' });
  await callUnanswered(server, driver, id, 'restaurant');
  const notice = page.getByRole('alert').filter({ hasText: 'Missed call from the courier' });
  const bar = (await notice.boundingBox())!;
  for (const part of [button(page, 'Open menu'), page.getByRole('tab').first()])
    expect((await part.boundingBox())!.y).toBeGreaterThanOrEqual(bar.y + bar.height);

  // The kitchen has not heard of the hand-back when it taps.
  const dialled = await watchDialling(page);
  await page.route('**/calls/missed', (route) => route.abort());
  await driver.call('POST /jobs/:id/hand-back', { params });
  await button(page, 'Call back').click();
  await expect(page.getByText('This call is no longer available')).toBeVisible();
  await page.unroute('**/calls/missed');
  expect(await dialled()).toEqual([]);

  const next = await server.driver({ at: near(700) });
  await takeOffer(server, next);
  await next.call('POST /orders/:id/pickup', { params });
  await expect(notice).toBeHidden();
  await page.getByRole('tab', { name: 'History' }).click();
  await button(page, 'Call customer').click();
  await expect.poll(dialled).toEqual([`tel:${(await sessionOf(customer, id, 'restaurant')).proxyNumber}`]);
});

test('an agent finds a call-back ticket, and sees who is on the line until the call ends', async ({ server, open }) => {
  const { id, code, customer } = await orderUpTo(server, 'picked_up');
  const agent = await server.agent();
  await routeToCentre(server.s, { from: customer.phone });
  const page = await open(agent, { path: 'desk/escalations' });
  await expect(page.getByText('Call-back', { exact: true })).toBeVisible();

  await agent.call('PUT /calls/duty', { body: { onDuty: true } });
  const { callId } = (await routeToCentre(server.s, { from: customer.phone })) as Dial;
  await recordAnswer(server.s, callId);
  const bar = page.getByRole('alert').filter({ hasText: 'On the line: Defne' });
  await expect(bar).toContainText(`Customer · #${code}`);
  await button(page, 'Open order').click();
  await expect(page).toHaveURL(new RegExp(id));
  await expect(bar).toBeVisible();
  await recordEnd(server.s, callId, { outcome: 'connected', seconds: 5 });
  await expect(bar).toBeHidden();
});
