import type { Point } from '@moto/contract/common';
import { pathMetres, pointAlong, shifted } from '@moto/contract/geometry';
import { DAY, HOUR, MINUTE, SECOND } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { sandboxHolds } from '../payments/sandbox/tables';
import { alertsOn } from '../testing/alerts';
import { expectBooksToBalance } from '../testing/books';
import { destination, rideUpTo } from '../testing/journeys';
import { near, spot, startServer } from '../testing/server';
import { refusal } from '../testing/user';

const STEP_MS = 5 * SECOND;
const STEP_M = 75;

function fixesAlong(...path: [Point, ...Point[]]) {
  return Array.from({ length: Math.ceil(pathMetres(path) / STEP_M) }, (_, step) =>
    pointAlong(path, (step + 1) * STEP_M),
  );
}

const detour = fixesAlong(spot, near(1800, 1500), destination);

async function ridden(fixes: Point[], { cash = false } = {}) {
  const server = await startServer();
  const ride = await rideUpTo(server, 'on_trip', { cash });
  for (const fix of fixes) {
    await server.advance(STEP_MS);
    await ride.driver.moveTo(fix);
  }
  return { ...ride, server, receipt: async () => (await ride.customer.call('GET /rides')).items[0]! };
}

test.each([
  [2, 800],
  [3, 2000],
])('%i false fixes %i m off the quoted route leave the fare at the quote', async (count, offM) => {
  const fixes = fixesAlong(spot, destination).map((fix, step) =>
    step >= 20 && step < 20 + count ? shifted(fix, offM, 0) : fix,
  );
  const { params, fareKurus, driver, receipt } = await ridden(fixes);
  await driver.call('POST /rides/:id/complete', { params });
  expect((await receipt()).fareKurus).toBe(fareKurus);
});

test.each(['approve_fare', 'waive_fare', 'nobody'] as const)(
  'a ride finished 2.5 km past its drop costs no extra until: %s',
  async (remedy) => {
    const { server, id, params, fareKurus, driver, receipt } = await ridden(
      fixesAlong(spot, destination, near(500, 5500)),
    );
    const agent = await server.agent();
    await driver.call('POST /rides/:id/complete', { params });
    await server.advance();
    expect(await server.s.db.select().from(sandboxHolds)).toMatchObject([{ capturedKurus: fareKurus }]);
    await server.advance(7 * DAY - HOUR);
    expect(await alertsOn(server, id)).toEqual(['finished_far_away', 'fare_review']);
    const { meteredKurus } = await agent.call('GET /desk/jobs/:id', { params });
    expect(meteredKurus).toBeGreaterThan(fareKurus + 2000);

    await (remedy === 'nobody'
      ? server.advance(HOUR)
      : agent.call('POST /desk/jobs/:id/remedy', { params, body: { remedy } }));
    expect((await receipt()).fareKurus).toBe(remedy === 'approve_fare' ? meteredKurus : fareKurus);
    expect(await agent.call('GET /desk/jobs/:id', { params })).toMatchObject({ meteredKurus: null, alerts: [] });
    if (remedy === 'approve_fare')
      await refusal(agent.call('POST /desk/jobs/:id/remedy', { params, body: { remedy: 'waive_fare' } }));
  },
);

test('the minutes that a finish waits for a signal are not charged', async () => {
  const { server, params, fareKurus, driver, receipt } = await ridden(detour);
  await server.advance(8 * MINUTE);
  await driver.moveTo(near(500, 6000));
  await driver.call('POST /rides/:id/complete', { params, body: { ageMs: 8 * MINUTE, fix: destination } });
  expect((await receipt()).durationS).toBe((detour.length * STEP_MS) / SECOND);
  expect((await receipt()).fareKurus).toBeGreaterThan(fareKurus);
});

test.each(['never got through', 'lost its answer'])(
  'a longer cash ride whose finish %s is recorded at the sum shown',
  async (fate) => {
    const { server, id, params, fareKurus, driver, receipt } = await ridden(detour, { cash: true });
    const shown = { amountKurus: fareKurus };
    await driver.call('POST /rides/:id/complete', { params, body: fate === 'lost its answer' ? {} : shown });
    expect((await receipt()).fareKurus > fareKurus).toBe(fate === 'lost its answer');
    await driver.call('POST /jobs/:id/cash-collected', { params, body: shown });
    expect(await receipt()).toMatchObject({ fareKurus, paymentStatus: 'paid' });
    expect((await driver.call('GET /driver/me')).today.earningsKurus).toBe(fareKurus);
    expect(await alertsOn(server, id)).toEqual([]);
    await expectBooksToBalance(server.s);
  },
);

test('a driver cannot lower a fare by naming a sum that was never shown', async () => {
  const { server, id, params, fareKurus, driver, receipt } = await ridden([destination], { cash: true });
  await driver.call('POST /rides/:id/complete', { params, body: { amountKurus: 100 } });
  await driver.call('POST /jobs/:id/cash-collected', { params, body: { amountKurus: 100 } });
  expect((await receipt()).fareKurus).toBe(fareKurus);
  expect(await alertsOn(server, id)).toEqual(['cash_differs']);
});

test('a driver who never heard that an extra was approved owes only the cash that they were shown', async () => {
  const longWay = fixesAlong(spot, near(4800, 4200), destination);
  const { server, params, fareKurus, driver, receipt } = await ridden(longWay, { cash: true });
  await driver.call('POST /rides/:id/complete', { params });
  await (await server.agent()).call('POST /desk/jobs/:id/remedy', { params, body: { remedy: 'approve_fare' } });
  expect((await receipt()).fareKurus).toBeGreaterThan(2 * fareKurus);
  await driver.call('POST /jobs/:id/cash-collected', { params, body: { amountKurus: 2 * fareKurus } });
  expect(await receipt()).toMatchObject({ fareKurus: 2 * fareKurus, paymentStatus: 'paid' });
  await expectBooksToBalance(server.s);
});
