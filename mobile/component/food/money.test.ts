import { fareKurusFor } from '@moto/contract/fares';
import { assert, integer, property, record } from 'fast-check';
import { fareParts } from '../history/fareParts';
import { sumsToPayWith, wishesThatApply } from './checkout/cash';

const seeded = { seed: 1, numRuns: 2000 };

test("a receipt's parts add up to the fare, with no adjustment unless an agent made one", () => {
  const trips = record({ distanceM: integer({ min: 100, max: 60_000 }), durationS: integer({ min: 10, max: 7200 }) });
  assert(
    property(trips, (trip) => {
      const fareKurus = fareKurusFor(trip);
      const parts = fareParts({ ...trip, fareKurus });
      expect(parts.reduce((sum, [, kurus]) => sum + kurus, 0)).toBe(fareKurus);
      expect(parts.map(([name]) => name)).not.toContain('adjustment');
    }),
    seeded,
  );
  expect(fareParts({ distanceM: 1000, durationS: 120, fareKurus: 4500 }).at(-1)).toEqual(['minimum', 900]);
  expect(fareParts({ distanceM: 10_000, durationS: 600, fareKurus: 10_000 }).at(-1)).toEqual(['adjustment', -2500]);
});

test('the sums offered for cash are round and above the total', () => {
  expect(sumsToPayWith(13_500)).toEqual([15_000, 20_000]);
  expect(sumsToPayWith(30_000)).toEqual([40_000]);
  expect(sumsToPayWith(40_000)).toEqual([]);
});

test('a wish that the server would refuse is left out of the order', () => {
  const wishes = { dontRing: true, noCutlery: false, leaveAtDoor: true, payingWithKurus: 20_000 };
  expect(wishesThatApply(wishes, 'card', 13_500)).toEqual({ ...wishes, payingWithKurus: null });
  expect(wishesThatApply(wishes, 'cash', 13_500)).toEqual({ ...wishes, leaveAtDoor: false });
  expect(wishesThatApply(wishes, 'cash', 20_001).payingWithKurus).toBeNull();
});
