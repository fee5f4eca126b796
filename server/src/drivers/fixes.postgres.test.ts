import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { jobs, type Job } from '../jobs/tables';
import { trackPoints } from '../rides/tables';
import { alertsOn } from '../testing/alerts';
import { orderUpTo, rideUpTo } from '../testing/journeys';
import { near, spot, startServer } from '../testing/server';

test('a step reads the fix that its driver sent just before it, even while fixes wait for their batch', async () => {
  const server = await startServer();
  const { id, params, driver } = await orderUpTo(server, 'picked_up');
  const socket = await driver.connect();
  await Promise.all([1, 2, 3, 4].map(() => driver.moveTo(near(900))));
  socket.send('driver.location', spot);
  await socket.heard('pong');
  await driver.call('POST /orders/:id/deliver', { params });
  expect(await alertsOn(server, id)).toEqual([]);
});

test("every fix of a burst joins its ride's track, though another job in the batch is broken", async () => {
  const server = await startServer();
  const broken = await orderUpTo(server, 'picked_up');
  const { driver } = await rideUpTo(server, 'on_trip');
  await server.s.db
    .update(jobs)
    .set({ places: Buffer.alloc(40) as Job['places'] })
    .where(eq(jobs.id, broken.id));
  const [courierSocket, driverSocket] = [await broken.driver.connect(), await driver.connect()];
  for (const eastM of [10, 20, 30, 40]) {
    courierSocket.send('driver.location', spot);
    driverSocket.send('driver.location', near(0, eastM));
  }
  await driverSocket.heard('pong');
  await driver.moveTo(near(0, 50));
  expect(await server.s.db.$count(trackPoints)).toBe(5);
});
