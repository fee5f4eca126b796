import { pathMetres, shifted } from '@moto/contract/geometry';
import { expect, test } from 'vitest';
import { withoutFalseFixes } from './false-fixes';
import { seeded } from './testing/random';
import { cleanedStreetTrack } from './testing/street-track';
import { filteredTrack } from './track';

const at = (northM: number, eastM: number) => shifted({ lat: 41, lng: 29 }, northM, eastM);

test.each([
  ['a route with two corners', [at(0, 0), at(1000, 0), at(1000, 1200), at(1800, 1200)]],
  ['a way out and back', [at(0, 0), at(1500, 0), at(1500, 400), at(0, 400)]],
])('bursts of false fixes never lengthen %s by a fifth, and take little of it away', (_, path) => {
  const random = seeded(3);
  const ratios = Array.from({ length: 500 }, () => {
    const kept = cleanedStreetTrack(path, random);
    return pathMetres(filteredTrack(kept)) / pathMetres(path);
  }).sort((a, b) => a - b);
  expect(ratios.at(-1)).toBeLessThan(1.2);
  expect(ratios[25]).toBeGreaterThan(0.9);
});

test('a gap in the fixes is no jump', () => {
  const track = [0, 40, 80, 2080, 2120, 2160].map((northM) => ({ ...at(northM, 0), at: new Date(northM * 125) }));
  expect(withoutFalseFixes(track.slice(1, -1), track[0]!, track.at(-1)!)).toEqual(track);
});
