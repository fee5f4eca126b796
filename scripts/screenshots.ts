// Redraws the manual's pictures from the demo: npm run build && npx tsx scripts/screenshots.ts istanbul.osm.pbf
import assert from 'node:assert';
import { rmSync } from 'node:fs';
import { chromium, expect, type Page } from '@playwright/test';
import { moveDevice, newPhone, watchDialling, type Device } from '../e2e/support/browser';
import { launchOptions } from '../e2e/support/chromium';
import { scratchFolder, startMoto } from '../e2e/support/moto';
import { keepSignedIn } from '../e2e/support/session';
import { cast } from '../server/src/demo/cast';
import { Client } from '../server/src/demo/client';
import type { Person } from '../server/src/demo/people';
import { town } from '../server/src/demo/town';
import { orNotFound } from '../server/src/platform/problem';
import { TestUser } from '../server/src/testing/user';
import { savePicture } from './lib/manual-picture';

const map = process.argv[2];
assert(map, 'Name an OpenStreetMap file that covers Kadıköy.');
const data = scratchFolder();
const demo = await startMoto(['demo', '--port', '0', '--data', data, '--map', map, '--no-bots']);
const browser = await chromium.launch(launchOptions);

async function signIn(person?: Person): Promise<TestUser> {
  const { phone } = orNotFound(person);
  const { token, user } = await new Client(demo.url).signIn(phone);
  return new TestUser(demo.url, token, user.id, phone);
}

const customer = await signIn(cast.customer);
const partner = await signIn(cast.partners[0]);
const restaurant = await partner.call('GET /partner/restaurant');
const desktop = { viewport: { width: 1280, height: 760 } };

async function open(user: TestUser, link: string, device: Device = {}): Promise<Page> {
  const page = await newPhone(browser, demo.url, device);
  page.setDefaultTimeout(60_000);
  await keepSignedIn(page, user);
  await page.goto(link);
  return page;
}

const tap = (page: Page, name: string | RegExp): Promise<void> => page.getByRole('button', { name }).first().click();

/** A map says nothing when its tiles are drawn, so the picture waits a while after the text shows. */
async function shoot(page: Page, shows: string | RegExp, settleMs = 1000): Promise<Buffer> {
  await page.getByText(shows).filter({ visible: true }).first().waitFor();
  await page.mouse.move(0, 0);
  await page.waitForTimeout(settleMs);
  return page.screenshot();
}
const MAP_MS = 6000;

async function callCentre(): Promise<void> {
  const agent = await signIn(cast.agent);
  const complaint = (await agent.call('GET /desk/cases')).items.find(({ trip }) => trip?.kind === 'order');
  const page = await open(agent, `desk/escalations?id=${orNotFound(complaint).id}`, desktop);
  await savePicture('call-centre', [await shoot(page, 'Timeline', MAP_MS)]);

  const [account] = (await agent.call('GET /desk/ledger/accounts', { query: { kind: 'driver' } })).items;
  await page.setViewportSize({ width: 390, height: 844 });
  const shots = [];
  for (const [link, shows] of [
    ['desk/tariff', 'Minimum order'],
    ['desk/balances', restaurant.name],
    [`desk/balances/${orNotFound(account).id}`, 'Opening balance'],
    ['desk/books', 'Our income'],
  ] as const) {
    await page.goto(link);
    shots.push(await shoot(page, shows));
  }
  await savePicture('books', shots);
  await page.close();
}

async function ride(): Promise<void> {
  const past = orNotFound((await customer.call('GET /rides')).items[0]);
  const driver = await signIn(cast.drivers[1]);
  const page = await open(customer, 'ride');
  const shots = [await shoot(page, 'Where to?', MAP_MS)];
  await page.goto(`rides/new?again=${past.id}`);
  shots.push(await shoot(page, '₺', MAP_MS));
  await driver.call('POST /driver/online', { body: { online: true, lat: restaurant.lat, lng: restaurant.lng } });
  await tap(page, /^Request/);
  await expect.poll(async () => (await driver.call('GET /driver/me')).offer, { timeout: 20_000 }).not.toBeNull();
  const offer = orNotFound((await driver.call('GET /driver/me')).offer);
  await driver.call('POST /driver/offers/:id/accept', { params: { id: offer.id } });
  shots.push(await shoot(page, 'Your driver is on the way', MAP_MS));
  await tap(page, 'Cancel ride');
  await tap(page, 'Yes, cancel');
  await page.getByText('Request again').waitFor();
  await driver.call('POST /driver/online', { body: { online: false } });
  await page.goto(`feedback/ride/${past.id}`);
  await savePicture('rides', [...shots, await shoot(page, 'How was your ride?')]);
  await page.close();
}

/** A neighbour's two orders fill the board's other lanes. The accepted one is not due for a courier yet. */
async function fillBoard(): Promise<void> {
  const neighbour = await signIn(cast.neighbour);
  const { menu } = await neighbour.call('GET /restaurants/:id', { params: { id: restaurant.id }, query: town.spot });
  const plain = menu.filter(({ optionGroups }) => optionGroups.every(({ min }) => min === 0));
  const payment = orNotFound((await neighbour.call('GET /payment-methods')).items[0]);
  const order = (dishes: typeof menu, note: string): Promise<{ id: string }> =>
    neighbour.call('POST /orders', {
      body: {
        restaurantId: restaurant.id,
        address: { text: 'Moda Caddesi', building: '8', ...town.spot },
        paymentMethodId: payment.id,
        items: dishes.map(({ id }) => ({ menuItemId: id, qty: 2 })),
        totalKurus: dishes.reduce((sum, { priceKurus }) => sum + 2 * priceKurus, 0),
        note,
      },
    });
  const { id } = await order(plain.slice(1, 3), '');
  await partner.call('POST /orders/:id/accept', { params: { id }, body: { preparationMinutes: 25 } });
  await order(plain.slice(4, 7), 'Çorbaya bol limon lütfen');
}

async function delivery(): Promise<void> {
  const driver = await signIn(cast.drivers[0]);
  const courier = await open(driver, 'driver', { at: cast.drivers[0]?.home });
  await courier.getByRole('switch', { name: /You’re offline/ }).click();
  const driving = [await shoot(courier, 'Looking for jobs near you', MAP_MS)];

  const page = await open(customer, 'deliver-here');
  const pin = await shoot(page, 'Building', MAP_MS);
  await page.goto('food');
  const ordering = [await shoot(page, restaurant.name, MAP_MS)];
  await page.goto(`restaurants/${restaurant.id}`);
  for (let count = 0; count < 2; count++) await tap(page, /^Add Tavuk Dürüm/);
  ordering.push(await shoot(page, 'View basket'), pin);
  await tap(page, /View basket/);
  ordering.push(await shoot(page, 'Place order', 2000));
  await tap(page, /Place order/);
  await page.waitForURL(/\/orders\/[\w-]+$/);
  const params = { id: page.url().slice(page.url().lastIndexOf('/') + 1) };

  await partner.call('POST /orders/:id/accept', { params });
  driving.push(await shoot(courier, 'Decline', MAP_MS));
  await tap(courier, 'Accept');
  driving.push(await shoot(courier, 'I have the order', MAP_MS));

  await partner.call('POST /orders/:id/ready', { params });
  await fillBoard();
  const board = await open(partner, 'kitchen', desktop);
  await board.getByText('Çorbaya bol limon').click();
  await savePicture('board', [await shoot(board, 'Sales today')]);
  await board.close();

  await moveDevice(courier, town.spot);
  await tap(courier, 'I have the order');
  await savePicture('driving', [...driving, await shoot(courier, 'I’m at the door', 2 * MAP_MS)]);
  await savePicture('ordering', [...ordering, await shoot(page, /is on the way/, MAP_MS)]);

  await driver.call('POST /jobs/:id/messages', { params, body: { reply: 'on_my_way' } });
  await customer.call('POST /jobs/:id/messages', { params, body: { text: 'The bell is broken, ring 0532 000 09 01' } });
  await driver.call('POST /jobs/:id/messages', { params, body: { reply: 'understood' } });
  await page.goto(`chat/${params.id}`);
  const chat = await shoot(page, 'The bell is broken');
  await page.goto(`orders/${params.id}`);
  await watchDialling(page);
  await tap(page, 'Call courier');
  await savePicture('chat', [await shoot(page, 'Calling from another phone?', MAP_MS), chat]);

  await page.goto('privacy');
  const promise = await shoot(page, 'The call centre');
  await page.goto(`orders/${params.id}/courier-view`);
  await savePicture('privacy', [promise, await shoot(page, 'In place of your name', MAP_MS)]);
}

try {
  await callCentre();
  await ride();
  await delivery();
} finally {
  await browser.close();
  await demo.stop();
  rmSync(data, { recursive: true });
}
