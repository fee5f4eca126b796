import { expect, test } from 'vitest';
import { drivers } from '../../drivers/tables';
import { placeOrder, takeOffer } from '../../testing/journeys';
import { near, spot, startServer } from '../../testing/server';
import { giveTerminal, terminalIdOf } from '../../testing/terminals';
import type { TestUser } from '../../testing/user';
import { withoutChance } from '../testing/chance';
import { asCsv, requestsTo } from '../testing/requests';
import { routeTable } from '../testing/route-table';

/** All that can be fetched or heard of an order for later: by its courier until pickup, and by its kitchen ever. */
async function records(pays: 'cash' | 'terminal', tipKurus: number) {
  const server = await startServer();
  const [agent, customer, partner] = [
    await server.agent(),
    await server.customer({ firstName: 'Nurbanu' }),
    await server.partner(),
  ];
  const driver = await server.driver();
  // Each test driver gets a face of their own.
  await server.s.db.update(drivers).set({ portraitId: null });
  await agent.call('POST /desk/tariff', { body: { cardAtDoor: true } });
  await giveTerminal(server, agent, driver);
  const [courierSocket, kitchenSocket] = [await driver.connect(), await partner.connect()];
  const { id, code, kitchenAt } = await placeOrder(customer, partner, {
    tipKurus,
    deliverAt: '2027-03-02T13:00:00+03:00',
    paymentMethodId: pays === 'cash' ? customer.cashId : await terminalIdOf(customer),
    wishes: { payingWithKurus: 30_000 + tipKurus },
  });
  const params = { id };

  async function everythingFor(user: TestUser) {
    const lines = [];
    for (const route of routeTable(server.app.http).filter((each) => /^GET (?!\/desk)/.test(each))) {
      const { sample, slots } = requestsTo(route);
      const request = slots
        .filter(({ required }) => required)
        .reduce((each, { fill }) => fill(each, id), sample(asCsv));
      lines.push(`${route} ${(await (await user.send(route, request)).text()).replaceAll(`;${code};`, ';CODE;')}`);
    }
    return lines;
  }
  async function framesOf(socket: typeof courierSocket) {
    await socket.heard('pong');
    return socket.frames.map((frame) => JSON.stringify(frame));
  }

  const kitchen = await everythingFor(partner);
  await server.advance(Date.parse(kitchenAt!) - +server.s.clock.now());
  await driver.call('POST /driver/online', { body: { online: true, ...near(900) } });
  await partner.call('POST /orders/:id/accept', { params });
  await takeOffer(server, driver);
  const courier = [...(await everythingFor(driver)), ...(await framesOf(courierSocket))];
  const atPickup = await driver.call('POST /orders/:id/pickup', { params });
  await driver.call('POST /orders/:id/deliver', { params, body: { fix: spot } });
  await driver.call(`POST /jobs/:id/${pays === 'cash' ? 'cash' : 'card'}-collected`, { params });
  await agent.call('POST /desk/jobs/:id/remedy', { params, body: { remedy: 'refund', borneBy: 'restaurant' } });
  kitchen.push(...(await everythingFor(partner)), ...(await framesOf(kitchenSocket)));
  await server.close();
  return { courier: withoutChance(courier), kitchen: withoutChance(kitchen), atPickup };
}

test('a tip changes nothing for the courier until pickup, and neither it nor the way of paying does for the kitchen', async () => {
  const [plain, tipped, byCard] = [
    await records('cash', 0),
    await records('cash', 5000),
    await records('terminal', 5000),
  ];
  expect(plain.courier.join()).toMatch(/offer\.new.*"cashToCollectKurus":25500/);
  expect(plain.kitchen.join()).toMatch(/"coming":\[\{.*"status":"delivered"/s);
  expect(tipped.courier).toEqual(plain.courier);
  expect(tipped.kitchen).toEqual(plain.kitchen);
  expect(byCard.kitchen).toEqual(plain.kitchen);
  const asIfCash = (line: string) =>
    line.replaceAll(',"needsTerminal":true', '').replaceAll('"payingWithKurus":null', '"payingWithKurus":30000');
  expect(byCard.courier.map(asIfCash)).toEqual(plain.courier);
  expect(tipped.atPickup).toMatchObject({ tipKurus: 5000, cashToCollectKurus: 30_500, payingWithKurus: 35_000 });
  expect(byCard.atPickup).toMatchObject({ cashToCollectKurus: 30_500, payingWithKurus: null });
  // The list of coming orders names no door and no customer.
  expect(plain.kitchen.join()).not.toMatch(/Yeşil kapı|Nurbanu/);
});
