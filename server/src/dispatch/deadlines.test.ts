import { HOUR, MINUTE, SECOND } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { findJob } from '../jobs/jobs';
import type { JobListener } from '../jobs/services';
import { GAP } from '../platform/bus';
import { after } from '../platform/clock';
import { alertsOn } from '../testing/alerts';
import { offerTo, orderUpTo, rideUpTo } from '../testing/journeys';
import { near, spot, startServer } from '../testing/server';

test('a silence that an agent has seen does not hide that the job is overdue', async () => {
  const server = await startServer();
  const agent = await server.agent();
  const { id, params } = await orderUpTo(server, 'picked_up');
  await server.advance(3 * MINUTE);
  await agent.call('POST /desk/jobs/:id/remedy', { params, body: { remedy: 'seen' } });
  await server.advance(HOUR);
  expect(await alertsOn(server, id)).toEqual([]);
  await server.advance(HOUR);
  expect(await alertsOn(server, id)).toEqual(['overdue']);
});

test('cash that the driver never confirms comes to an agent', async () => {
  const server = await startServer();
  const { id, params, driver } = await orderUpTo(server, 'picked_up', { cash: true });
  await driver.moveTo(spot);
  await driver.call('POST /orders/:id/deliver', { params });
  await server.advance(HOUR);
  expect(await alertsOn(server, id)).toEqual([]);
  await server.advance(HOUR);
  expect(await alertsOn(server, id)).toEqual(['overdue']);
});

test("the alert for a driver's third hand-back outlasts the job", async () => {
  const server = await startServer();
  const [customer, driver] = [await server.customer(), await server.driver({ at: near(700) })];
  const alerts = [];
  for (let round = 0; round < 3; round++) {
    const { id, params } = await rideUpTo(server, 'assigned', { customer, driver });
    await driver.call('POST /jobs/:id/hand-back', { params });
    await customer.call('POST /rides/:id/cancel', { params });
    alerts.push(await alertsOn(server, id));
  }
  expect(alerts).toEqual([[], [], ['hand_backs']]);
});

test('a no-show reported far from the pickup comes to an agent', async () => {
  const server = await startServer();
  const { id, params, driver } = await rideUpTo(server, 'arrived');
  for (let waits = 0; waits < 3; waits++) {
    await driver.moveTo(near(4000));
    await server.advance(2 * MINUTE);
  }
  await driver.call('POST /rides/:id/cancel', { params });
  expect(await alertsOn(server, id)).toEqual(['finished_far_away']);
});

test('a long delay puts off a search that has begun, so that it does not give up before the food is due', async () => {
  const server = await startServer();
  const { id, params, partner, driver } = await orderUpTo(server, 'accepted');
  await server.advance();
  await partner.call('POST /orders/:id/delay', { params, body: { delayMinutes: 30 } });
  expect(await offerTo(driver)).toBeNull();
  await server.advance(30 * MINUTE - SECOND);
  await driver.moveTo(near(900));
  await server.advance(SECOND);
  expect((await offerTo(driver))?.jobId).toBe(id);
});

test('an order handed back during a long delay waits for its time too, or for Ready', async () => {
  const server = await startServer();
  const { id, params, customer, partner, driver } = await orderUpTo(server, 'assigned');
  await partner.call('POST /orders/:id/delay', { params, body: { delayMinutes: 30 } });
  await driver.call('POST /jobs/:id/hand-back', { params });
  await server.advance(20 * MINUTE);
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({ status: 'preparing', courierLate: false });
  await driver.moveTo(near(900));
  await partner.call('POST /orders/:id/ready', { params });
  await server.advance();
  expect((await offerTo(driver))?.jobId).toBe(id);
});

test("the server's own outage is not a driver's silence", async () => {
  const first = await startServer();
  const { id, driver } = await rideUpTo(first, 'assigned');
  await first.close();
  let now = after(first.s.clock.now(), 10 * MINUTE);
  const server = await startServer({ keepData: true, clock: { now: () => now } });
  async function driverAfter(ms: number) {
    now = after(now, ms);
    await server.advance();
    return (await findJob(server.s, id))?.driverId;
  }
  expect(await driverAfter(2 * MINUTE)).toBe(driver.id);
  server.s.bus.publish(GAP, '');
  expect(await driverAfter(2 * MINUTE)).toBe(driver.id);
  expect(await driverAfter(MINUTE)).toBeNull();
});

test('a job that cannot be moved on keeps no other from its deadline', async () => {
  const server = await startServer();
  const ids = [(await rideUpTo(server, 'on_trip')).id, (await rideUpTo(server, 'on_trip')).id];
  let broken: string | undefined;
  const failsForTheFirst: JobListener = async (_tx, { id }) => {
    if ((broken ??= id) === id) throw new Error('on purpose');
  };
  server.s.jobListeners = [...server.s.jobListeners, failsForTheFirst];
  await server.advance(3 * MINUTE);
  expect(
    await alertsOn(
      server,
      ids.find((id) => id !== broken)!,
    ),
  ).toEqual(['driver_silent']);
});
