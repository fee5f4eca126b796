import { metresBetween } from '@moto/contract/geometry';
import type { CustomerOrder } from '@moto/contract/orders';
import { eq, gt, inArray } from 'drizzle-orm';
import { afterEach, expect, test } from 'vitest';
import { users } from '../../accounts/tables';
import { drivers } from '../../drivers/tables';
import { restaurants } from '../../restaurants/tables';
import { door, rideEnds } from '../../testing/journeys';
import { near, spot, startServer } from '../../testing/server';
import { terminalIdOf } from '../../testing/terminals';
import { cast } from '../cast';
import { seedTown } from '../seed';
import { startBots, watchForPeople, type Presence } from '.';

const SPEED = 50;
const patiently = { timeout: 60_000, interval: 25 };

let bots: Awaited<ReturnType<typeof startBots>> | undefined;
afterEach(() => bots?.stop());

async function startTown({ keepData = false, speed = SPEED } = {}) {
  let people!: Presence;
  const server = await startServer({ live: true, keepData, prepare: (app) => (people = watchForPeople(app)) });
  await seedTown(server.s);
  const wake = async () => void (bots = await startBots(server.url, people, speed));
  return { server, wake };
}

type Town = Awaited<ReturnType<typeof startTown>>;

async function orderAWrap({ server }: Town, leaveAtDoor = false) {
  const customer = await server.customer();
  const { items } = await customer.call('GET /restaurants', { query: spot });
  const params = { id: items.find(({ name }) => name === cast.partners[0]!.restaurant.name)!.id };
  const { menu } = await customer.call('GET /restaurants/:id', { params });
  const dish = menu.find((item) => item.priceKurus === 12_000 && item.optionGroups.every(({ min }) => min === 0))!;
  const basket = { items: [{ menuItemId: dish.id, qty: 1 }], totalKurus: 13_500 };
  const socket = await customer.connect();
  const { id } = await customer.call('POST /orders', {
    body: {
      restaurantId: params.id,
      address: door,
      paymentMethodId: leaveAtDoor ? customer.cardId : customer.cashId,
      wishes: { leaveAtDoor },
      ...basket,
    },
  });
  return { id, customer, socket, view: () => customer.call('GET /orders/:id', { params: { id } }) };
}

async function requestARide({ server }: Town) {
  const customer = await server.customer();
  const ride = await customer.call('POST /rides', { body: { ...rideEnds, paymentMethodId: customer.cardId } });
  return { ...ride, customer, view: () => customer.call('GET /rides/:id', { params: { id: ride.id } }) };
}

test('a sample restaurant has an average and most ordered dishes, and its courier photographs what is left at the door', async () => {
  const town = await startTown();
  await town.wake();
  const { customer, view } = await orderAWrap(town, true);
  const [best] = (await customer.call('GET /restaurants', { query: { ...spot, sort: 'rating' } })).items;
  const { ratingAvg, menu } = await customer.call('GET /restaurants/:id', { params: best! });
  expect(ratingAvg).toBeGreaterThan(4);
  expect(menu[0]!.popularRank).toBe(1);
  await expect.poll(view, patiently).toHaveProperty('doorPhotoUntil');
});

test('simulated people bring a tipped order for later, and take a card at the door', async () => {
  const { server, wake } = await startTown();
  const { customer, view } = await orderAWrap({ server, wake });
  const { id, restaurantId, items, totalKurus } = (await view()) as CustomerOrder;
  await customer.call('POST /orders/:id/cancel', { params: { id } });
  const [slot] = (await customer.call('GET /restaurants/:id/slots', { params: { id: restaurantId }, query: spot }))
    .items;
  const paying = { paymentMethodId: await terminalIdOf(customer), tipKurus: 1000, totalKurus: totalKurus + 1000 };
  const params = await customer.call('POST /orders', {
    body: { restaurantId, items, address: door, deliverAt: slot.deliverAt, ...paying },
  });
  await server.advance(Date.parse(slot.kitchenAt) - Date.now());
  await wake();
  await expect
    .poll(() => customer.call('GET /orders/:id', { params }), patiently)
    .toMatchObject({ paymentStatus: 'paid', payment: { kind: 'terminal' }, tipKurus: 1000 });
});

test('simulated people carry a cash order through every step, ride up to the door, and answer messages', async () => {
  const town = await startTown();
  await town.wake();
  const { id, customer, socket, view } = await orderAWrap(town);

  const steps = ['placed', 'accepted', 'preparing', 'picked_up', 'arriving', 'delivered'].map((status) => ({ status }));
  await expect.poll(view, patiently).toMatchObject({ steps, paymentStatus: 'paid' });
  const awayM = (await socket.heard('driver.location')).map((fix) => Math.round(metresBetween(fix, door)));
  expect(awayM).toEqual(awayM.toSorted((a, b) => b - a));
  expect(awayM.at(-1)).toBe(0);

  for (const body of [{ reply: 'thanks' }, { text: 'Ayran nerede?', to: 'restaurant' }] as const)
    await customer.call('POST /jobs/:id/messages', { params: { id }, body });
  const answers = async () =>
    (await socket.heard('chat.message')).map(({ message }) => `${message.from} ${message.reply}`);
  await expect.poll(async () => (await answers()).sort(), patiently).toEqual(['driver thanks', 'restaurant checking']);
});

test('a lone simulated courier takes two orders as one run', async () => {
  const town = await startTown({ speed: 10 });
  const { db } = town.server.s;
  const lone = await town.server.signIn(cast.drivers[0]!.phone);
  const others = (await db.select().from(drivers)).map(({ userId }) => userId).filter((id) => id !== lone.id);
  await db.update(users).set({ suspended: true }).where(inArray(users.id, others));
  const orders = [await orderAWrap(town), await orderAWrap(town)];
  await town.wake();

  const views = () => Promise.all(orders.map(({ view }) => view()));
  const bothOnTheWay = { driver: expect.any(Object), endedAt: null };
  await expect
    .poll(async () => (await views()).filter((view: any) => view.driver), patiently)
    .toMatchObject([bothOnTheWay, bothOnTheWay]);
  await expect.poll(views, patiently).toMatchObject([{ paymentStatus: 'paid' }, { paymentStatus: 'paid' }]);
});

test('after a restart in mid-trip, the driver finishes the ride at the estimated fare', async () => {
  const before = await startTown({ speed: 25 });
  await before.wake();
  const { id, fareKurus, customer, view } = await requestARide(before);
  await expect.poll(async () => (await view()).status, patiently).toMatch(/on_trip|completed/);
  await bots!.stop();
  await before.server.close();

  const after = await startTown({ keepData: true });
  await after.wake();
  const again = await after.server.signIn(customer.phone);
  await expect
    .poll(() => again.call('GET /rides/:id', { params: { id } }), patiently)
    .toMatchObject({ status: 'completed', fareKurus });
});

test('a kitchen stands aside while a person has its board open, and returns when they sign out', async () => {
  const town = await startTown();
  const partner = await town.server.signIn(cast.partners[0]!.phone);
  await partner.call('GET /partner/board');
  await town.wake();
  const order = await orderAWrap(town);

  // A simulated driver's arrival takes several times as long as a kitchen's answer would.
  const ride = await requestARide(town);
  const rideWhileBoardIsOpen = async () => {
    await partner.call('GET /partner/board');
    return (await ride.view()).status;
  };
  await expect.poll(rideWhileBoardIsOpen, patiently).toMatch(/arrived|on_trip|completed/);
  expect((await order.view()).status).toBe('placed');

  await town.server.s.db.update(restaurants).set({ unansweredInARow: 2 });
  await partner.call('POST /auth/sign-out');
  await expect.poll(async () => (await order.view()).status, patiently).not.toBe('placed');
  await expect.poll(() => town.server.s.db.$count(restaurants, gt(restaurants.unansweredInARow, 0)), patiently).toBe(0);
});

test('a person driving is asked before nearer simulated drivers, who take the job if the person declines', async () => {
  const town = await startTown();
  const person = await town.server.signIn(cast.drivers[1]!.phone);
  await person.call('POST /driver/online', { body: { online: true, ...near(0, 4500) } });
  await town.wake();
  const everyone = cast.drivers.length + cast.fleet.length;
  await expect.poll(() => town.server.s.db.$count(drivers, eq(drivers.online, true)), patiently).toBe(everyone);
  const offer = async () => (await person.call('GET /driver/me')).offer;

  const ride = await requestARide(town);
  await expect.poll(offer, patiently).toMatchObject({ jobId: ride.id });
  await person.call('POST /driver/offers/:id/decline', { params: { id: (await offer())!.id } });

  await expect.poll(ride.view, patiently).toMatchObject({ driver: { firstName: expect.not.stringMatching('Tolga') } });
});
