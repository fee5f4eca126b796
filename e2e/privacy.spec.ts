import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import { serveWebApp } from '../server/src/platform/http/web-app';
import { packageFile } from '../server/src/platform/package-files';
import { assembleCast } from '../server/src/privacy/testing/cast';
import { markersOf, type Marker } from '../server/src/privacy/testing/markers';
import { markersIn } from '../server/src/privacy/testing/search';
import { door, placeOrder, takeOffer } from '../server/src/testing/journeys';
import { startServer } from '../server/src/testing/server';
import { newPhone } from './support/browser';
import { keepSignedIn } from './support/session';
import { expect, test } from './support/test';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** From now on, notes all that the page draws (notices too) and all that it writes to storage, however briefly. */
async function keepTrace(page: Page) {
  await page.evaluate(() => {
    const trace = ((window as any).trace = { shown: new Set([document.body.innerText]), stored: new Set<string>() });
    const changes = { subtree: true, childList: true, characterData: true };
    new MutationObserver(() => trace.shown.add(document.body.innerText)).observe(document.body, changes);
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      trace.stored.add(`${key} ${value}`);
      setItem.call(this, key, value);
    };
  });
  return (kind: 'shown' | 'stored') => page.evaluate((key) => [...(window as any).trace[key]].join('\n'), kind);
}

/** Everywhere that a browser can keep something. */
async function storageOf(page: Page) {
  const { cookies, origins } = await page.context().storageState({ indexedDB: true });
  const rest = await page.evaluate(async () => [{ ...sessionStorage }, await caches.keys()]);
  return JSON.stringify([cookies, origins, rest]);
}

test('through an order, each phone shows and keeps only what it may, and is wiped at the end', async ({
  server,
  open,
}) => {
  const { customer, courier, partner, quitter, markers } = await assembleCast(server);
  async function found(inside: string, ...except: string[]) {
    const others = (await markersIn(inside, markers)).filter(({ owner }) => !except.includes(owner));
    return [...new Set(others.map(({ owner, field }) => `${owner}'s ${field}`))].sort();
  }
  await quitter.call('POST /driver/online', { body: { online: false } });
  const note = `${customer.mark.word('kitchenNote')} ${customer.mark.phone('typedContact')}`;
  const { id, code } = await placeOrder(customer, partner, { addressId: customer.address.id, note });
  const order = { params: { id } };

  const board = await open(partner);
  await expect(board.getByText(`#${code}`).first()).toBeVisible();
  const kitchens = await keepTrace(board);
  const phone = await open(courier, { at: courier.at });
  await expect(phone.getByRole('switch', { name: /You’re online/ })).toBeChecked();
  const couriers = await keepTrace(phone);
  const page = await open(customer, { path: `orders/${id}` });
  await button(page, 'What the courier sees').click();
  const customers = await keepTrace(page);

  await courier.moveTo(courier.at);
  await partner.call('POST /orders/:id/accept', order);
  await takeOffer(server, courier);
  await expect(page.getByText('Only the area, for now')).toBeVisible();
  await expect(button(phone, 'I have the order')).toBeVisible();
  expect(await found(await couriers('shown'), 'courier')).toEqual([]);

  await button(phone, 'I have the order').click();
  const directions = customer.address.note.split(' ')[0]!;
  for (const each of [phone, page]) await expect(each.getByText(`“${directions} •••”`).last()).toBeVisible();
  await courier.call('POST /orders/:id/deliver', order);
  await expect(page.getByText('Your door is hidden again')).toBeVisible();
  await expect(phone.getByText(directions)).toHaveCount(0);
  await expect.poll(() => customers('stored')).toContain('"delivered"');

  expect(await customers('shown'), 'a notice was among it').toContain(`Order #${code}`);
  expect(await found(await couriers('shown'), 'courier')).toEqual(["customer's door"]);
  expect(await found(await kitchens('shown'), 'partner')).toEqual(["customer's kitchenNote"]);
  expect(["courier's name", "courier's plate"]).toEqual(
    expect.arrayContaining(await found(await customers('shown'), 'customer')),
  );
  expect(await found((await couriers('stored')) + (await storageOf(phone)), 'courier')).toEqual([]);
  expect(await found((await kitchens('stored')) + (await storageOf(board)), 'partner')).toEqual([]);
  expect(await found((await customers('stored')) + (await storageOf(page)), 'customer')).toEqual(["courier's name"]);

  await button(page, 'Who sees what').last().click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export my data').click()]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({ orders: [{ id }] });
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await phone.goto('driver');
  await button(phone, 'Open menu').click();
  await button(phone, 'Sign out').click();
  for (const each of [page, phone]) {
    await expect(button(each, 'Send code')).toBeVisible();
    await expect.poll(async () => found(await storageOf(each))).toEqual([]);
  }
  expect((await customer.send('GET /me')).status).toBe(401);
});

test('a crash report holds the user’s id, and nothing else of theirs', async ({ browser }) => {
  const received: string[] = [];
  const standIn = createServer(async (request, response) => {
    received.push(JSON.stringify([request.url, request.headers]) + (await text(request)));
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
  }).listen(0, '127.0.0.1');
  await once(standIn, 'listening');
  const server = await startServer({
    live: true,
    sentryDsn: `http://key@127.0.0.1:${(standIn.address() as AddressInfo).port}/1`,
    prepare: (app) => serveWebApp(app.http, packageFile('mobile/dist')),
  });
  const page = await newPhone(browser, server.url);
  try {
    const markers: Marker[] = [];
    const mark = markersOf('customer', markers);
    const customer = await server.customer({ phone: mark.phone(), firstName: mark.word('name') });
    mark.known('id', customer.id);
    mark.known('secret', customer.token!);
    const address = { ...door, label: mark.word('label'), note: mark.word('door') };
    mark.point('door', address);
    await customer.call('POST /addresses', { body: address });
    await keepSignedIn(page, customer);
    await page.goto(`addresses?q=${address.label}`);
    await expect(page.getByText(address.note)).toBeVisible();

    // Sentry loads in its own time, and drops an error that repeats the one before.
    const crash = (quoted: string) => {
      console.warn(quoted);
      setTimeout(() => {
        throw new TypeError(`Cannot draw ${quoted} at ${performance.now()}`);
      });
    };
    await expect
      .poll(async () => {
        await page.evaluate(crash, JSON.stringify([address, customer.phone]));
        return received.join();
      })
      .toContain('TypeError');
    expect((await markersIn(received.join(), markers)).map(({ field }) => field)).toEqual(['id']);
  } finally {
    await page.context().close();
    await server.close();
    standIn.close();
  }
});
