import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { follow, linkTo, screenPaths } from './screens/links';
import { prepareTours, type Stop } from './screens/stops';
import { doubleTap } from './support/double-tap';
import { button, shown } from './support/ordering';
import { expect, test } from './support/test';

const desktop = { viewport: { width: 1280, height: 800 } };

async function expectAccessible(page: Page, name: string, part = 'html') {
  // The app has no frames, so axe needs no second page to gather their results.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .include(part)
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
  expect.soft(findings, name).toEqual([]);
}

async function expectLoaded(page: Page, stop: Stop) {
  await expect(shown(page, stop.shows).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Try again' })).toHaveCount(0);
  await expect(page).toHaveURL(`/app/${linkTo(stop)}`);
}

async function expectAccessibleDialog(page: Page, opener: string | RegExp) {
  await doubleTap(button(page, opener).first());
  const dialog = page.getByRole('dialog');
  await expect(dialog).toBeVisible();
  await expectAccessible(page, String(opener), '[role=dialog]');
  await page.keyboard.press('Escape');
  await expect(dialog).toHaveCount(0);
}

test('no screen, sheet or dialog of any role has a serious accessibility finding', async ({ server, open }) => {
  test.slow();
  const tours = await prepareTours(server);
  const visited = Object.values(tours).flatMap(({ stops }) => stops.map(({ screen }) => screen));
  expect(new Set(visited), 'every registered screen has a stop').toEqual(new Set(Object.keys(screenPaths)));

  const signIn = await open(null);
  await expect(signIn.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expectAccessible(signIn, 'Sign-in');
  await signIn.close();

  for (const [role, { user, stops }] of Object.entries(tours)) {
    const page = await open(user, { path: linkTo(stops[0]!), ...(role === 'agent' && desktop) });
    for (const stop of stops) {
      await test.step(`${role}: ${stop.screen}`, async () => {
        if (stop !== stops[0]) await follow(page, linkTo(stop));
        await expectLoaded(page, stop);
        await stop.act?.(page, (name) => name);
        await expectAccessible(page, stop.screen);
        for (const opener of stop.opens ?? []) await expectAccessibleDialog(page, opener);
      });
    }
    await page.close();
  }
});
