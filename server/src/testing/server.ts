import type { Point } from '@moto/contract/common';
import { shifted } from '@moto/contract/geometry';
import { grantRole } from '../accounts/accounts';
import { setManager } from '../accounts/managers';
import { buildApp, type App, type AppOptions } from '../app';
import { Client } from '../demo/client';
import { makeApprovedDriver } from '../demo/people';
import { registerDemo } from '../demo/routes';
import { standIns } from '../demo/stand-ins';
import { town } from '../demo/town';
import { createStandInGeo } from '../geo/stand-in';
import { testCards } from '../payments/sandbox/gateway';
import { createLog } from '../platform/log';
import { addMember } from '../restaurants/members';
import { addMenuItems, type NewMenuItem } from '../restaurants/menu';
import { addRestaurant, type NewRestaurant } from '../restaurants/restaurants';
import { emptyStore, sharedStore } from './store';
import { TestUser } from './user';

export const spot = town.spot;

/** A point that many metres north and east of the town's spot. */
export const near = (northM: number, eastM = 0) => shifted(spot, northM, eastM);

/** A Tuesday, 12:00 in Istanbul. */
const START = Date.parse('2027-03-02T09:00:00Z');

const geo = createStandInGeo();
const running = new Set<{ close(): Promise<void> }>();
let serial = 0;

export interface TestOptions extends Partial<AppOptions> {
  /** The clock runs from the real time and due work runs by itself, as a browser needs. Otherwise both stand still. */
  live?: boolean;
  /** Joins the database as it is, like a restart or a second process. */
  keepData?: boolean;
  /** Runs before listening. */
  prepare?: (app: App) => unknown;
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** The real app on stand-ins, listening on loopback, with an empty database. */
export async function startServer({ live, keepData, prepare, ...overrides }: TestOptions = {}) {
  const store = overrides.store ?? (await sharedStore());
  if (!keepData) await emptyStore(store);
  let aheadMs = 0;
  const clock = { now: () => new Date((live ? Date.now() : START) + aheadMs) };
  const logLines: string[] = [];
  const log = createLog('info', { write: (line) => logLines.push(line) });
  const app = await buildApp({ ...standIns(store), key: 'the key of the tests', clock, log, geo, ...overrides });
  if (overrides.demo !== null) registerDemo(app);
  await prepare?.(app);
  const url = await app.http.listen({ port: 0, host: '127.0.0.1' });
  if (live) app.due.start();
  const s = app.services;
  const anonymous = new Client(url);

  async function signIn(phone = `+90533${String(++serial).padStart(7, '0')}`, firstName?: string) {
    const { token, user } = await anonymous.signIn(phone);
    const person = new TestUser(url, token, user.id, phone);
    if (firstName) await person.call('PATCH /me', { body: { firstName } });
    return person;
  }

  const server = {
    app,
    s,
    url,
    logLines,
    anonymous,
    signIn,

    /** Jumps the clock ahead, then runs all the work that is due. */
    async advance(ms = 0) {
      aheadMs += ms;
      await app.due.drain();
    },

    /** With cash, a working card and a declining one. */
    async customer({ firstName = 'Defne', phone }: { firstName?: string; phone?: string } = {}) {
      const user = await signIn(phone, firstName);
      const cashId = (await user.call('GET /payment-methods')).items[0]!.id;
      const add = async (cardToken: string) => (await user.call('POST /payment-methods', { body: { cardToken } })).id;
      const cards = s.gateway ? [await add(testCards.working.token), await add(testCards.declining.token)] : [];
      return Object.assign(user, { cashId, cardId: cards[0]!, decliningCardId: cards[1]! });
    },

    /** Approved, and online at `at` when that is given. */
    async driver({ at, firstName = 'Emre', plate = '34 MTO 218', phone }: DriverOptions = {}) {
      const user = await signIn(phone, firstName);
      await makeApprovedDriver(s, user.id, { plate, ratingAvg: null, portraitSeed: serial });
      if (at) await user.call('POST /driver/online', { body: { online: true, ...at } });
      return Object.assign(user, { moveTo: (body: Point) => user.call('POST /driver/location', { body }) });
    },

    /** With an open restaurant 600 m north of the spot. Its first dish costs 120 TRY. */
    async partner({ menu = defaultMenu, firstName = 'Usta', phone, ...fields }: PartnerOptions = {}) {
      const user = await signIn(phone, firstName);
      const defaults = { name: 'Deneme Dürüm', category: 'kebab', radiusKm: 3, ...near(600) } as const;
      const restaurant = await addRestaurant(s, { ...defaults, ...fields });
      await addMember(s, { restaurantId: restaurant.id, userId: user.id, role: 'owner', name: '' });
      return Object.assign(user, { restaurant, menu: await addMenuItems(s, restaurant.id, menu) });
    },

    async agent({ firstName = 'Nehir', phone, manager = true }: AgentOptions = {}) {
      const user = await signIn(phone, firstName);
      await grantRole(s, user.id, 'agent');
      if (manager) await setManager(s, user.id, true);
      return user;
    },

    async close() {
      running.delete(server);
      for (const socket of app.http.websocketServer.clients) socket.terminate();
      const closed = app.http.close();
      app.http.server.closeAllConnections();
      await closed;
    },
  };
  running.add(server);
  return server;
}

export async function closeServers() {
  await Promise.all([...running].map((server) => server.close()));
}

type AgentOptions = { firstName?: string; phone?: string; manager?: boolean };
type DriverOptions = { at?: Point; firstName?: string; plate?: string; phone?: string };
type PartnerOptions = Partial<NewRestaurant> & { menu?: NewMenuItem[]; firstName?: string; phone?: string };

const defaultMenu: NewMenuItem[] = [
  { section: 'Dürümler', name: 'Tavuk Dürüm', priceKurus: 12_000, art: 'burrito' },
  { section: 'Çorbalar', name: 'Mercimek Çorbası', priceKurus: 8550, art: 'pot-of-food' },
  { section: 'İçecekler', name: 'Ayran', priceKurus: 2500, art: 'glass-of-milk' },
];

export type Customer = Awaited<ReturnType<TestServer['customer']>>;
export type Courier = Awaited<ReturnType<TestServer['driver']>>;
export type Partner = Awaited<ReturnType<TestServer['partner']>>;
