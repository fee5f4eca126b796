import { HOUR, MINUTE, policy, SECOND } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { orderUpTo, takeOffer } from '../testing/journeys';
import { near, spot, startServer } from '../testing/server';
import { refusal } from '../testing/user';

async function watchedOrder(stage: Parameters<typeof orderUpTo>[1], given: Parameters<typeof orderUpTo>[2] = {}) {
  const server = await startServer();
  const agent = await server.agent();
  const order = await orderUpTo(server, stage, given);
  const { params, driver } = order;
  return {
    ...order,
    server,
    agent,
    look: () => agent.call('GET /desk/jobs/:id', { params }),
    queue: async () => (await agent.call('GET /desk/jobs')).items,
    markSeen: (alertIds?: number[]) =>
      agent.call('POST /desk/jobs/:id/remedy', { params, body: { remedy: 'seen', alertIds } }),
    async reportNobodyHome() {
      for (let minutes = 0; minutes < 5; minutes++) {
        await driver.moveTo(spot);
        await server.advance(MINUTE);
      }
      await driver.call('POST /orders/:id/unreachable', { params });
    },
  };
}

test('a second trouble stands beside the first, and is not marked as seen with it', async () => {
  const { agent, look, queue, markSeen, reportNobodyHome } = await watchedOrder('picked_up');
  await reportNobodyHome();
  const shown = await look();
  await agent.call('POST /desk/drivers/:id/suspend', { params: shown.driver!, body: { reason: 'Kırmızıda geçti' } });
  expect(await queue()).toMatchObject([
    { alerts: [{ reason: 'customer_unreachable' }, { reason: 'driver_suspended' }] },
  ]);

  await markSeen(shown.alerts.map(({ id }) => id));
  expect(await queue()).toMatchObject([
    { attention: 'driver_suspended', alerts: [{ seenAt: expect.any(String) }, { seenAt: null }] },
  ]);
  await markSeen();
  expect(await queue()).toEqual([]);
});

test('a silence is reported once, ends when the courier is heard, and is reported again the next time', async () => {
  const { server, driver, queue, markSeen } = await watchedOrder('picked_up');
  await server.advance(3 * MINUTE);
  await markSeen();
  await server.advance(10 * MINUTE);
  expect(await queue()).toEqual([]);

  await driver.moveTo(near(500));
  await server.advance(3 * MINUTE);
  expect(await queue()).toMatchObject([{ attention: 'driver_silent' }]);
  await driver.moveTo(near(450));
  await server.advance(10 * SECOND);
  expect(await queue()).toEqual([]);
});

test("marking an alert as seen leaves the customer's warning, until the food is handed over", async () => {
  const { params, customer, driver, markSeen, reportNobodyHome } = await watchedOrder('picked_up');
  await reportNobodyHome();
  await markSeen();
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({ unreachable: true });
  expect(await driver.call('GET /orders/:id', { params })).toMatchObject({ withAgent: true });
  await driver.call('POST /orders/:id/deliver', { params });
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({ unreachable: false });
});

test('the alert about a suspended courier ends when another takes the order', async () => {
  const { server, agent, look } = await watchedOrder('assigned');
  await agent.call('POST /desk/drivers/:id/suspend', {
    params: (await look()).driver!,
    body: { reason: 'Kırmızıda geçti' },
  });
  await takeOffer(server, await server.driver({ at: near(500), firstName: 'Tolga' }));
  expect(await look()).toMatchObject({ attention: null, driver: { firstName: 'Tolga' } });
});

test("an order cancelled for want of a courier stays on the agents' list until one has seen that", async () => {
  const { server, id, queue, markSeen } = await watchedOrder('accepted');
  await server.advance();
  await server.advance(policy.matching.roundMs);
  await server.advance(policy.orders.searchGivesUpMs);
  expect(await queue()).toMatchObject([{ id, status: 'cancelled', alerts: [{ reason: 'cancelled_no_courier' }] }]);
  expect((await markSeen()).alerts).toEqual([]);
});

test('the alert about unconfirmed cash ends when the driver confirms it', async () => {
  const { server, params, driver, queue } = await watchedOrder('picked_up', { cash: true });
  await driver.moveTo(spot);
  await driver.call('POST /orders/:id/deliver', { params });
  await server.advance(2 * HOUR);
  expect(await queue()).toMatchObject([{ attention: 'overdue' }]);
  await driver.call('POST /jobs/:id/cash-collected', { params });
  expect(await queue()).toEqual([]);
});

test("a side's version counts only what that side may hear of, in a refusal too", async () => {
  const { server, agent, params, customer, partner, driver } = await watchedOrder('picked_up');
  const versionFor = async (user: typeof agent) => (await user.call('GET /orders/:id', { params })).version;
  const kitchens = await versionFor(partner);
  await customer.call('POST /orders/:id/move-pin', { params, body: near(100) });
  expect(await versionFor(partner)).toBe(kitchens);

  const { version } = await driver.call('POST /orders/:id/deliver', { params });
  await server.advance();
  await agent.call('POST /desk/jobs/:id/remedy', { params, body: { remedy: 'refund' } });
  expect(await versionFor(driver)).toBe(version);
  expect((await refusal(driver.call('POST /jobs/:id/not-paid', { params }))).current?.version).toBe(version);
});
