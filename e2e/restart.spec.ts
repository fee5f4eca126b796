import { rmSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { freePort } from '../server/src/testing/free-port';
import { newPhone } from './support/browser';
import { acceptedDemoOrder } from './support/demo-order';
import { scratchFolder, startMoto } from './support/moto';
import { keepSignedIn } from './support/session';

test('killed mid-order and started again, the demo loses nothing and the screen recovers by itself', async ({
  browser,
}) => {
  const data = scratchFolder();
  const command = ['demo', '--no-bots', '--data', data, '--port', String(await freePort())];
  let demo = await startMoto(command);
  const { params, customer, partner } = await acceptedDemoOrder(demo.url);
  const page = await newPhone(browser, demo.url);
  await keepSignedIn(page, customer);
  await page.goto(`orders/${params.id}`);
  const { code } = await customer.call('GET /orders/:id', { params });
  await expect(page.getByText(`#${code}`)).toBeVisible();

  await demo.stop('SIGKILL');
  demo = await startMoto(command);

  // Nobody touches the order: only the timer set before the kill can move it on.
  const status = async () => (await customer.call('GET /orders/:id', { params })).status;
  await expect.poll(status, { timeout: 90_000 }).toBe('preparing');
  await partner.call('POST /orders/:id/cancel', { params, body: { reason: 'closing' } });
  await expect(page.getByRole('heading', { name: 'Your order was cancelled' })).toBeVisible();
  await expect(page.getByText('Hold released').first()).toBeVisible();

  await page.context().close();
  await demo.stop();
  rmSync(data, { recursive: true });
});
