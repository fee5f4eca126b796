import type { Page } from '@playwright/test';
import type { TestUser } from '../../server/src/testing/user';

/** Stores the session as the app would after Sign-in, once, so that signing out still works. */
export async function keepSignedIn(page: Page, user: TestUser) {
  const session = JSON.stringify({ token: user.token, user: await user.call('GET /me') });
  await page.addInitScript((value) => {
    const { sessionStorage } = globalThis as any;
    if (sessionStorage.getItem('test.signed-in')) return;
    sessionStorage.setItem('test.signed-in', 'yes');
    sessionStorage.setItem('session', value);
  }, session);
}
