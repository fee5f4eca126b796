import { cpSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { serveWebApp } from '../server/src/platform/http/web-app';
import { packageFile } from '../server/src/platform/package-files';
import { orderUpTo } from '../server/src/testing/journeys';
import { startServer } from '../server/src/testing/server';
import { newPhone } from './support/browser';
import { scratchFolder } from './support/moto';
import { button, shown } from './support/ordering';
import { keepSignedIn } from './support/session';

const storedPaths = `(async () => {
  const requests = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
  return requests.flat().map(({ url }) => new URL(url).pathname);
})()`;

test('the web app starts offline, stores only its own files, and gives way to a new build', async ({ browser }) => {
  const build = scratchFolder();
  cpSync(packageFile('mobile/dist'), build, { recursive: true });
  const server = await startServer({ live: true, prepare: (app) => serveWebApp(app.http, build) });
  const customer = await server.customer();
  await orderUpTo(server, 'delivered', { customer });
  const page = await newPhone(browser, server.url, { serviceWorkers: 'allow' } as object);
  await keepSignedIn(page, customer);
  await page.goto('history');
  await page.waitForFunction(() => Object.values(localStorage).some((kept) => kept.includes('"delivered"')));
  await page.evaluate('navigator.serviceWorker.ready.then(() => true)');
  // Only from the next visit on do the page's requests pass through the worker.
  await Promise.all([page.waitForResponse('**/service'), page.reload()]);

  await page.context().setOffline(true);
  writeFileSync(join(build, 'index.html'), '<h1>The next build</h1>');
  await page.reload();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await button(page, /Deneme Dürüm.*Delivered/).click();
  await expect(shown(page, 'Charged to your card')).toBeVisible();
  const stored = await page.evaluate<string[]>(storedPaths);
  expect(stored.filter((path) => !path.startsWith('/app/static/'))).toEqual(['/app/index.html']);

  await page.context().setOffline(false);
  await page.getByText('A new version is ready').dispatchEvent('click');
  await expect(page.getByRole('heading', { name: 'The next build' })).toBeVisible();

  await page.context().close();
  await server.close();
  rmSync(build, { recursive: true });
});
