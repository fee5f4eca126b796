import type { Point } from '@moto/contract/common';
import { defaultTariff } from '@moto/contract/default-tariff';
import { fareKurusFor, fareLinesOf, finalFareKurus } from '@moto/contract/fares';
import { pathMetres } from '@moto/contract/geometry';
import { SECOND } from '@moto/contract/policy';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createStandInGeo } from '../geo/stand-in';
import { noisyTrack } from '../geo/testing/noisy-track';
import { seeded } from '../geo/testing/random';
import { sandboxHolds } from '../payments/sandbox/tables';
import { alertsOn } from '../testing/alerts';
import { destination, rideEnds, rideUpTo } from '../testing/journeys';
import { near, spot, startServer, type TestServer } from '../testing/server';
import { refusal } from '../testing/user';
import { approveFare } from './fare-review';

/** 25 + 9 × 5 + 10 = 80 TRY. */
const estimate = { distanceM: 5000, durationS: 600 };

/** A town in which every route is the one above, and every trip measures `riddenM`. */
function startMeasuring(riddenM: number) {
  const geo = createStandInGeo();
  const route = async () => ({ ...estimate, points: [spot, destination] });
  return startServer({ geo: { ...geo, route, trackMetres: async () => riddenM } });
}

async function rideFor(server: TestServer, seconds: number, { cash = false, track = [destination] as Point[] } = {}) {
  const ride = await rideUpTo(server, 'on_trip', { cash });
  const { customer, driver, params } = ride;
  for (const fix of track) {
    await driver.moveTo(fix);
    await server.advance((seconds * SECOND) / track.length);
  }
  const driversView = await driver.call('POST /rides/:id/complete', { params });
  await server.advance();
  return { ...ride, driversView, receipt: await customer.call('GET /rides/:id', { params }) };
}

const holds = (server: TestServer) => server.s.db.select().from(sandboxHolds).orderBy(sandboxHolds.reference);

test.each([
  [0, 0, 4500],
  [2000, 119, 4500],
  [2000, 120, 4500],
  [2000, 121, 4502],
  [4900, 660, 8010],
  // 2700.9 + 501.67 is rounded once, not twice.
  [3001, 301, 5703],
  [3005, 300, 5705],
])('%i m in %i s costs %i kuruş', (distanceM, durationS, kurus) => {
  expect(fareKurusFor({ distanceM, durationS }, defaultTariff)).toBe(kurus);
});

test("a receipt's lines add up to the fare at any rates, with no adjustment unless part of it was held back", () => {
  const trips = fc.record({ distanceM: fc.nat(60_000), durationS: fc.nat(7200) });
  const rate = fc.nat(10_000);
  const tariffs = fc.record({
    fareBaseKurus: rate,
    farePerKmKurus: rate,
    farePerMinuteKurus: rate,
    minimumFareKurus: rate,
    fareSharePercent: fc.constant(0),
  });
  const property = fc.property(trips, tariffs, (trip, rates) => {
    const fareKurus = fareKurusFor(trip, rates);
    const lines = fareLinesOf(trip, fareKurus, rates);
    expect(lines.reduce((sum, { amountKurus }) => sum + amountKurus, 0)).toBe(fareKurus);
    expect(lines.map(({ name }) => name)).not.toContain('adjustment');
  });
  fc.assert(property, { numRuns: 2000 });
  const lastLine = (distanceM: number, durationS: number, fareKurus: number) =>
    fareLinesOf({ distanceM, durationS }, fareKurus, defaultTariff).at(-1);
  expect(lastLine(1000, 120, 4500)).toEqual({ name: 'minimum', amountKurus: 900 });
  expect(lastLine(10_000, 600, 10_000)).toEqual({ name: 'adjustment', amountKurus: -2500 });
});

test('the final fare is the estimate up to 120% of its distance, and is never below it', () => {
  const trip = fc.record({ distanceM: fc.nat(80_000), durationS: fc.nat(10_000) });
  fc.assert(
    fc.property(trip, trip, (planned, actual) => {
      const [estimated, final] = [fareKurusFor(planned, defaultTariff), finalFareKurus(planned, actual, defaultTariff)];
      return (
        Number.isInteger(final) &&
        (actual.distanceM * 5 <= planned.distanceM * 6 ? final === estimated : final >= estimated)
      );
    }),
  );
});

test('a short hop costs the minimum, and a destination next to the pickup is refused', async () => {
  const customer = await (await startServer()).customer();
  const to = ({ lat, lng }: Point) =>
    customer.call('POST /rides/estimate', { body: { ...rideEnds, dropLat: lat, dropLng: lng } });
  expect(await to(near(400))).toMatchObject({ fareKurus: 4500, distanceM: 400 });
  expect((await refusal(to(near(30)))).code).toBe('ride_too_short');
  expect((await refusal(to({ lat: 0, lng: 0 }))).code).toBe('off_map');
});

test('at exactly 120% the estimate stands, however long the trip took', async () => {
  const server = await startMeasuring(6000);
  const { receipt } = await rideFor(server, 1800);
  expect(receipt).toMatchObject({ ...estimate, fareKurus: 8000, paymentStatus: 'paid' });
  expect(await holds(server)).toMatchObject([{ amountKurus: 8000, capturedKurus: 8000 }]);
});

test("one metre more, and the fare is worked out again, with the card's difference captured apart", async () => {
  const server = await startMeasuring(6001);
  const { receipt, driversView } = await rideFor(server, 900);
  const fareKurus = 2500 + 5401 + 1500;
  expect(receipt).toMatchObject({
    fareKurus,
    estimateKurus: 8000,
    distanceM: 6001,
    durationS: 900,
    paymentStatus: 'paid',
  });
  expect(driversView).toMatchObject({ earningsKurus: fareKurus, cashToCollectKurus: 0 });
  expect(await holds(server)).toMatchObject([{ capturedKurus: 8000 }, { capturedKurus: fareKurus - 8000 }]);
});

test('the driver of a cash ride is told the new fare', async () => {
  const { driversView } = await rideFor(await startMeasuring(7000), 600, { cash: true });
  expect(driversView).toMatchObject({ cashToCollectKurus: 9800 });
});

test('nothing above twice the estimate is charged until an agent approves it', async () => {
  const server = await startMeasuring(20_000);
  const { id, params, receipt, customer } = await rideFor(server, 600);
  expect(receipt).toMatchObject({ fareKurus: 16_000 });
  expect(await holds(server)).toMatchObject([{ capturedKurus: 8000 }, { capturedKurus: 8000 }]);
  expect(await alertsOn(server, id)).toEqual(['fare_review']);

  const agent = { by: 'agent', userId: (await server.agent()).id } as const;
  await approveFare(server.s, id, agent);
  await approveFare(server.s, id, agent);
  await server.advance();
  expect(await customer.call('GET /rides/:id', { params })).toMatchObject({ fareKurus: 21_500, paymentStatus: 'paid' });
  expect((await holds(server)).map(({ capturedKurus }) => capturedKurus)).toEqual([8000, 8000, 5500]);
});

test('noisy GPS on an unchanged route leaves the fare alone, and a real detour raises it', async () => {
  const server = await startServer();
  const noisy = noisyTrack([spot, destination], { kmh: 25, noiseM: 25 }, seeded(7));
  const straight = await rideFor(server, 400, { track: noisy });
  expect(pathMetres(noisy)).toBeGreaterThan(pathMetres([spot, destination]) * 1.2);
  expect(straight.receipt).toMatchObject({ fareKurus: straight.fareKurus });

  await straight.driver.call('POST /driver/online', { body: { online: false } });
  const around = noisyTrack([spot, near(1800, 1500), destination], { kmh: 150, noiseM: 5 }, seeded(7));
  const detour = await rideFor(server, 600, { track: around });
  expect(detour.receipt.fareKurus).toBeGreaterThan(detour.fareKurus);
});

test('a fare above the one that was shown is refused before the card is touched', async () => {
  const server = await startMeasuring(0);
  const customer = await server.customer();
  const request = (fareKurus: number) =>
    customer.call('POST /rides', { body: { ...rideEnds, paymentMethodId: customer.cardId, fareKurus } });
  expect((await refusal(request(7999))).code).toBe('fare_changed');
  expect(await holds(server)).toEqual([]);
  expect(await request(8500)).toMatchObject({ fareKurus: 8000 });
});
