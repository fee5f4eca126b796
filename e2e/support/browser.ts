import type { Point } from '@moto/contract/common';
import { expect, type Browser, type Page } from '@playwright/test';
import { town } from '../../server/src/demo/town';

export interface Device {
  /** The device's fix; null denies the permission. */
  at?: (Point & { accuracy?: number }) | null;
  language?: 'en' | 'tr';
  viewport?: { width: number; height: number };
  deviceScaleFactor?: number;
}

/** A phone of its own, with nothing stored on it. */
export async function newPhone(browser: Browser, url: string, { at = town.spot, language, ...screen }: Device = {}) {
  const context = await browser.newContext({
    baseURL: `${url}/app/`,
    viewport: { width: 390, height: 844 },
    locale: language === 'tr' ? 'tr-TR' : 'en-GB',
    timezoneId: 'Europe/Istanbul',
    // Software rendering makes every animated frame costly.
    reducedMotion: 'reduce',
    // Otherwise every phone would download the whole app in the background.
    serviceWorkers: 'block',
    ...screen,
    ...(at && {
      permissions: ['geolocation'],
      geolocation: { latitude: at.lat, longitude: at.lng, accuracy: at.accuracy ?? 15 },
    }),
  });
  return context.newPage();
}

export function moveDevice(page: Page, { lat, lng }: Point) {
  return page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 15 });
}

/** Records what the page would dial, and stops it: letting a `tel:` address through freezes later clicks. */
export async function watchDialling(page: Page) {
  await page.evaluate(() => {
    const host = globalThis as any;
    host.dialled = [];
    host.navigation.addEventListener('navigate', (event: any) => {
      if (!event.destination.url.startsWith('tel:')) return;
      host.dialled.push(event.destination.url);
      event.preventDefault();
    });
  });
  return () => page.evaluate(() => (globalThis as any).dialled as string[]);
}

/** Returns a check that the page threw nothing, logged no error, and asked no host but ours. */
export function watchForTrouble(page: Page, url: string) {
  const trouble: string[] = [];
  page.on('pageerror', (error) => trouble.push(`uncaught: ${error.stack}`));
  page.on('console', (message) => {
    // The browser itself logs every refusal and lost connection, which tests bring about on purpose.
    const network = /^(Failed to load resource|WebSocket connection)/.test(message.text());
    if (message.type() === 'error' && !network) trouble.push(`console: ${message.text()}`);
  });
  page.context().on('request', (request) => {
    if (request.url().startsWith('http') && !request.url().startsWith(url)) trouble.push(`asked ${request.url()}`);
  });
  return () => expect(trouble).toEqual([]);
}
