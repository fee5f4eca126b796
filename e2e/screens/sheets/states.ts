import type { Browser, Page, Route } from '@playwright/test';
import type { TestUser } from '../../../server/src/testing/user';
import { newPhone, type Device } from '../../support/browser';
import { button } from '../../support/ordering';
import { keepSignedIn } from '../../support/session';
import { follow, linkTo } from '../links';
import type { Stop } from '../stops';
import { enlargeText } from './large-text';
import { misfitsOn } from './misfits';
import type { Shot } from './side-by-side';
import { inTurkish } from './turkish';

interface Setting {
  browser: Browser;
  url: string;
  device: Device;
  textScale: number;
  users: { user: TestUser; newcomer: TestUser };
}

const SETTLE_MS = 900;
const isData = ({ pathname }: URL) => !/^\/(app\/|health|service|me$|geo\/(tiles|map))/.test(pathname);
const neverAnswer = () => undefined;
const fail = (route: Route) => route.fulfill({ status: 500, json: { code: 'server_error', status: 500 } });

export function cameraFor({ browser, url, device, textScale, users }: Setting) {
  const say = device.language === 'tr' ? inTurkish : (name: string | RegExp) => name;
  // One phone for the full states, since a stop may need what the one before it left.
  let phone: Page | undefined;

  async function copyBasket(to: Page) {
    const stored = (await phone?.context().storageState())?.origins[0]?.localStorage ?? [];
    const basket = stored.find(({ name }) => name.endsWith(':basket'));
    if (basket) await to.addInitScript(({ name, value }) => localStorage.setItem(name, value), basket);
  }

  /** Gives up in the end, since a screen that never stops loading is worth a picture too. */
  async function loaded(page: Page) {
    await page.waitForTimeout(SETTLE_MS);
    const skeleton = page.getByRole('progressbar', { name: say('Loading') }).first();
    await skeleton.waitFor({ state: 'hidden', timeout: 10_000 }).catch(() => undefined);
  }

  async function open(user: TestUser, stop: Stop, answer?: (route: Route) => unknown) {
    const page = await newPhone(browser, url, device);
    if (textScale !== 1) await enlargeText(page, textScale);
    if (answer) await page.route(isData, answer);
    await Promise.all([keepSignedIn(page, user), copyBasket(page)]);
    await page.goto(linkTo(stop));
    await page.getByRole('button').first().waitFor();
    if (answer !== neverAnswer) await loaded(page);
    return page;
  }

  async function shoot(page: Page, state: string): Promise<Shot> {
    await page.waitForTimeout(SETTLE_MS);
    for (const misfit of await misfitsOn(page)) console.log(`  ${state}, ${misfit}`);
    return { state, picture: await page.screenshot() };
  }

  async function shootOnce(opening: Promise<Page>, state: string) {
    const page = await opening;
    const shot = await shoot(page, state);
    await page.context().close();
    return shot;
  }

  async function visit(stop: Stop) {
    if (phone) await follow(phone, linkTo(stop));
    else phone = await open(users.user, stop);
    await loaded(phone);
    await stop.act?.(phone, say);
    return phone;
  }

  /** Full, with each sheet open, offline, loading, failing, and as a new account sees it. */
  async function everyState(stop: Stop): Promise<Shot[]> {
    const others = await Promise.all([
      shootOnce(open(users.user, stop, neverAnswer), 'loading'),
      shootOnce(open(users.user, stop, fail), 'error'),
      shootOnce(open(users.newcomer, stop), 'a new account'),
    ]);
    const page = await visit(stop);
    const shots = [await shoot(page, 'full')];
    for (const opener of stop.opens ?? []) {
      await button(page, say(opener)).first().click();
      shots.push(await shoot(page, 'sheet'));
      await page.keyboard.press('Escape');
    }
    await page.context().setOffline(true);
    shots.push(await shoot(page, 'offline'));
    await page.context().setOffline(false);
    await page.getByText(say('You’re offline. Reconnecting…')).waitFor({ state: 'hidden' });
    return [...shots, ...others];
  }

  return { visit, everyState };
}
