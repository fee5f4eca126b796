import { test as base, expect, type Page } from '@playwright/test';
import { serveWebApp } from '../../server/src/platform/http/web-app';
import { packageFile } from '../../server/src/platform/package-files';
import { startServer, type TestServer } from '../../server/src/testing/server';
import type { TestUser } from '../../server/src/testing/user';
import { newPhone, watchForTrouble, type Device } from './browser';
import { keepSignedIn } from './session';

interface Fixtures {
  /** The real server with an empty database and no simulated people. `advance` jumps its clock. */
  server: TestServer;
  /** Opens the app on a phone of its own: signed in as that user, or with null at Sign-in. `path` is under /app/. */
  open: (user: TestUser | null, options?: Device & { path?: string }) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, use) => {
    const server = await startServer({
      live: true,
      prepare: (app) => serveWebApp(app.http, packageFile('mobile/dist')),
    });
    await use(server);
    await server.close();
  },
  open: async ({ browser, server }, use, testInfo) => {
    const opened: { page: Page; check: () => void }[] = [];
    await use(async (user, { path = '', ...device } = {}) => {
      const page = await newPhone(browser, server.url, device);
      opened.push({ page, check: watchForTrouble(page, server.url) });
      if (user) await keepSignedIn(page, user);
      await page.goto(path);
      return page;
    });
    for (const [index, { page }] of opened.entries()) {
      const failed = testInfo.status !== testInfo.expectedStatus;
      if (failed && !page.isClosed()) await page.screenshot({ path: testInfo.outputPath(`phone-${index}.png`) });
      await page.context().close();
    }
    for (const { check } of opened) check();
  },
});

export { expect };
