import type { Point } from '@moto/contract/common';
import { metresBetween, pathMetres, shifted } from '@moto/contract/geometry';
import { policy } from '@moto/contract/policy';
import { beforeAll, describe, expect, it } from 'vitest';
import type { Geo } from '../geo';
import { noisyTrack } from '../testing/noisy-track';
import { seeded, type Random } from '../testing/random';
import { istanbulFile, monacoFile, realMaps, recordedSearches, unmistakableStreets } from '../testing/real-maps';
import { scratchFolder } from '../testing/scratch';
import { cleanedStreetTrack } from '../testing/street-track';
import { rankOf, shareWithin, typedSearches } from '../testing/typed-searches';

const IMPORT_TIMEOUT_MS = 180_000;
const { mapOf } = scratchFolder();
const night = new Date('2027-01-06T02:00+03:00');

describe.skipIf(!realMaps)('central Istanbul', () => {
  const [moda, besiktas] = [
    { lat: 40.9848, lng: 29.0268 },
    { lat: 41.0435, lng: 29.0055 },
  ];
  let geo: Geo;
  beforeAll(async () => {
    geo = await mapOf(istanbulFile);
  }, IMPORT_TIMEOUT_MS);

  it.each([
    ['recorded', async () => recordedSearches()],
    ['generated', async () => typedSearches(await unmistakableStreets(istanbulFile), 1100, seeded(7))],
  ])('puts the street first in 95 of 100 %s searches, and in the top five in 99', async (_, searches) => {
    const ranks = (await searches()).map((typed) => rankOf(geo.search(typed.query, typed.near), typed));
    expect(shareWithin(ranks, 1)).toBeGreaterThanOrEqual(0.95);
    expect(shareWithin(ranks, 5)).toBeGreaterThanOrEqual(0.99);
  });

  it('crosses the Bosphorus by the bridge', async () => {
    const { points, distanceM } = (await geo.route(moda, besiktas, night))!;
    expect(Math.min(...points.map((point) => metresBetween(point, { lat: 41.0455, lng: 29.0345 })))).toBeLessThan(600);
    expect(distanceM).toBeGreaterThan(2 * metresBetween(moda, besiktas));
  });

  it('serves the parks and the shore, but not the water', async () => {
    expect(geo.locality({ lat: 41.0492, lng: 29.0152 })?.neighbourhood).toBe('Yıldız');
    expect(geo.locality({ lat: 40.9791, lng: 29.0252 })?.neighbourhood).toBe('Caferağa');
    expect(await geo.route(moda, { lat: 41.031, lng: 29.01 }, night)).toBeUndefined();
  });

  it('measures a slow, noisy ride to within a twentieth', async () => {
    const { points } = (await geo.route(moda, { lat: 41.0025, lng: 29.0443 }, night))!;
    const track = noisyTrack(points, { kmh: 15, noiseM: 12 }, seeded(5));
    expect(pathMetres(track) / pathMetres(points)).toBeGreaterThan(1.3);
    expect((await geo.trackMetres(track)) / pathMetres(points)).toBeCloseTo(1, 1);
  });

  /** Quoted rides of 2 to 8 km around Kadıköy. A shorter one costs the minimum. */
  async function* quotedRides(random: Random) {
    const somewhere = () => shifted(moda, random.between(0, 3500), random.between(0, 2500));
    for (;;) {
      const [from, via, to] = [somewhere(), somewhere(), somewhere()];
      const quote = await geo.route(from, to, night);
      if (quote && quote.distanceM > 2000 && quote.distanceM < 8000) yield { from, via, to, quote };
    }
  }
  const raisesFareAbove = policy.rides.refareAbovePercent / 100;

  it('raises none of 1,000 fares for bursts of false fixes on the quoted route', { timeout: 400_000 }, async () => {
    const random = seeded(18);
    const ratios = [];
    for await (const { quote } of quotedRides(random)) {
      const measuredM = await geo.trackMetres(cleanedStreetTrack(quote.points, random));
      if (ratios.push(measuredM / quote.distanceM) === 1000) break;
    }
    expect(Math.max(...ratios)).toBeLessThanOrEqual(raisesFareAbove);
  });

  it('still charges real detours of 30 to 35%', { timeout: 400_000 }, async () => {
    const random = seeded(19);
    const charged = [];
    for await (const { from, via, to, quote } of quotedRides(random)) {
      if (pathMetres([from, via, to]) > 1.4 * metresBetween(from, to)) continue;
      const [out, on] = [await geo.route(from, via, night), await geo.route(via, to, night)];
      if (!out || !on) continue;
      const ridden = [...out.points.slice(0, -1), ...on.points.slice(1)];
      const detour = pathMetres(ridden) / quote.distanceM;
      if (detour < 1.3 || detour > 1.35) continue;
      const isCharged = async (track: Point[]) => (await geo.trackMetres(track)) > raisesFareAbove * quote.distanceM;
      const noisy = await isCharged(cleanedStreetTrack(ridden, random, { bursts: false }));
      if (charged.push({ noisy, withBursts: await isCharged(cleanedStreetTrack(ridden, random)) }) === 50) break;
    }
    expect(charged.filter(({ noisy }) => noisy)).toHaveLength(50);
    // What a burst hides is measured as a straight line, so the doubt goes to the passenger.
    expect(charged.filter(({ withBursts }) => withBursts).length).toBeGreaterThanOrEqual(45);
  });
});

describe.skipIf(!realMaps)('Monaco', () => {
  let geo: Geo;
  beforeAll(async () => {
    geo = await mapOf(monacoFile);
  }, IMPORT_TIMEOUT_MS);

  it('finds a house number and a named café, and a route between them', async () => {
    const [house] = geo.search('62 bd du jardin exotique');
    const [cafe] = geo.search('café de paris');
    expect(geo.reverse(house!)?.text).toBe('Boulevard du Jardin Exotique No: 62, Jardin Exotique, Monaco');
    expect(cafe?.text).toBe('Cafe de Paris, Monte-Carlo, Monaco');
    expect((await geo.route(house!, cafe!, night))?.distanceM).toBeGreaterThan(metresBetween(house!, cafe!));
  });

  it('knows the sea from a coastline that the extract cuts off', () => {
    expect(geo.reverse({ lat: 43.733, lng: 7.433 })).toBeUndefined();
  });
});
