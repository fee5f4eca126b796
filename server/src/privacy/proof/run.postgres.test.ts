import { metresBetween, shifted, snappedToGrid } from '@moto/contract/geometry';
import { MINUTE } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { door, orderUpTo, rideUpTo, runOfThree } from '../../testing/journeys';
import { near, spot, startServer } from '../../testing/server';

test('on a run of three, no customer is shown a position near another’s door, or anything of another’s order', async () => {
  const server = await startServer();
  const { driver, orders } = await runOfThree(server);
  const sockets = await Promise.all(orders.map(({ customer }) => customer.connect()));
  const views: any[][] = [[], [], []];
  for (const order of orders) await driver.call('POST /orders/:id/pickup', order);
  for (let northM = 900; northM >= -2100; northM -= 300) {
    await driver.moveTo(near(northM));
    for (const [index, { customer, params }] of orders.entries())
      views[index].push(await customer.call('GET /orders/:id', { params }));
    const reached = orders.find(({ at }) => metresBetween(at, near(northM)) < 1);
    if (reached) await driver.call('POST /orders/:id/deliver', reached);
  }

  for (const [index, order] of orders.entries()) {
    const shown = [
      ...(await sockets[index].heard('driver.location')),
      ...views[index].flatMap((view) => view.driver.position ?? []),
    ];
    const nearestM = (to: typeof spot) => Math.min(...shown.map((position) => metresBetween(position, to)));
    expect(nearestM(order.at)).toBe(0);
    for (const other of orders.filter((each) => each !== order)) {
      expect(nearestM(other.at)).toBeGreaterThan(400);
      expect(JSON.stringify([sockets[index].frames, views[index]])).not.toMatch(
        new RegExp(`${other.id}|"${other.code}"`),
      );
    }
  }
  expect(views.map(([first]) => first.driver.stopBefore)).toEqual([undefined, true, true]);
});

test('where in its grid cell the earlier door is changes nothing that the next customer sees', async () => {
  async function seenWithEarlierDoorAt(northM: number, eastM: number) {
    const server = await startServer();
    const earlier = shifted(snappedToGrid(near(-600), 250), northM, eastM);
    const { driver, partner, params } = await orderUpTo(server, 'assigned', {
      checkout: { address: { ...door, ...earlier } },
    });
    const next = await orderUpTo(server, 'picked_up', {
      driver,
      partner,
      checkout: { address: { ...door, ...near(-2000) } },
    });
    const seen: unknown[] = [];
    async function rideThrough(...positions: (typeof spot)[]) {
      for (const position of positions) {
        await server.advance(15_000);
        await driver.moveTo(position);
        const { etaAt, driver: card }: any = await next.customer.call('GET /orders/:id', next);
        seen.push([etaAt, card.position, card.resting, card.stopBefore]);
      }
    }
    await driver.call('POST /orders/:id/pickup', { params });
    await rideThrough(near(200), near(0), near(-100), near(-200), earlier, earlier);
    await driver.call('POST /orders/:id/deliver', { params });
    await rideThrough(earlier, earlier, near(-1000), near(-1100), near(-1200), near(-1400));
    await server.close();
    return seen;
  }
  expect(await seenWithEarlierDoorAt(110, 100)).toEqual(await seenWithEarlierDoorAt(-110, -100));
});

test('a passenger does not watch their driver leave the last drop, even if the phone fell silent there', async () => {
  const server = await startServer();
  const lastDoor = near(2000);
  const { driver } = await orderUpTo(server, 'delivered', { checkout: { address: { ...door, ...lastDoor } } });
  const { customer, params } = await rideUpTo(server, 'assigned', { driver });
  const socket = await customer.connect();
  const card = async () => ((await customer.call('GET /rides/:id', { params })) as any).driver;
  await server.advance(2 * MINUTE - 1);
  await driver.moveTo(lastDoor);
  await server.advance(1);
  expect(await card()).toMatchObject({ position: null, resting: true });
  await driver.moveTo(near(1900));
  expect(await socket.heard('driver.location')).toMatchObject([near(1900)]);
  expect((await card()).position).toMatchObject(near(1900));
});
