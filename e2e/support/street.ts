import type { Point } from '@moto/contract/common';
import { MINUTE } from '@moto/contract/policy';
import { expect, type Page, type WebSocketRoute } from '@playwright/test';
import type { Courier, TestServer } from '../../server/src/testing/server';
import { moveDevice } from './browser';

/** A driver's phone whose signal can be cut, and whose clock jumps along with the server's. */
export async function onTheStreet(server: TestServer, driver: Courier, page: Page) {
  let signal = true;
  const sockets: WebSocketRoute[] = [];
  // The app's own files are on the phone.
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => (signal ? route.fallback() : route.abort()),
  );
  await page.routeWebSocket('**/ws', (socket) => {
    if (!signal) return socket.close();
    socket.connectToServer();
    sockets.push(socket);
  });
  await page.addInitScript(`{
    const { now } = Date;
    Date.now = () => now() + Number(sessionStorage.getItem('test.ahead'));
  }`);
  await page.reload();

  let aheadMs = 0;
  const storedSteps = () =>
    page.evaluate(() => Object.entries(localStorage).find(([key]) => key.endsWith(':steps'))?.[1] ?? '[]');

  return {
    hasSignal: () => signal,
    async cutSignal() {
      signal = false;
      await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    },
    /** Resolves once every waiting step has been answered. */
    async restoreSignal() {
      signal = true;
      await expect.poll(storedSteps).toBe('[]');
    },
    /** With a signal, the server hears a fix each minute, as it would have from the app's timer. */
    async rideTo(place: Point, minutes: number) {
      for (let passed = 0; passed < minutes; passed++) {
        await page.evaluate((ms) => sessionStorage.setItem('test.ahead', String(ms)), (aheadMs += MINUTE));
        await server.advance(MINUTE);
        if (signal) await driver.moveTo(place);
      }
      await moveDevice(page, place);
      await page.evaluate(
        'new Promise((resolve) => navigator.geolocation.getCurrentPosition(resolve, resolve, { timeout: 1000 }))',
      );
    },
  };
}
