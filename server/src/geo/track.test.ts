import { pathMetres, shifted } from '@moto/contract/geometry';
import { describe, expect, it } from 'vitest';
import { noisyTrack } from './testing/noisy-track';
import { seeded } from './testing/random';
import { filteredTrack } from './track';

const at = (northM: number, eastM: number) => shifted({ lat: 41, lng: 29 }, northM, eastM);
const threeKilometres = [at(0, 0), at(1000, 0), at(1000, 1200), at(1800, 1200)];
const measured = (track: typeof threeKilometres) => pathMetres(filteredTrack(track));

describe('a filtered track', () => {
  it.each([
    { kmh: 30, noiseM: 15 },
    { kmh: 10, noiseM: 10 },
    { kmh: 10, noiseM: 25 },
  ])('does not overstate a trip at $kmh km/h with $noiseM m of noise', (riding) => {
    const track = noisyTrack(threeKilometres, riding, seeded(1));
    expect(pathMetres(track)).toBeGreaterThan(3000 * 1.2);
    expect(measured(track)).toBeGreaterThan(3000 * 0.92);
    expect(measured(track)).toBeLessThan(3000 * 1.08);
  });

  it('ignores one fix from across the city', () => {
    const track = noisyTrack(threeKilometres, { kmh: 30, noiseM: 0 }, seeded(1));
    expect(measured(track.toSpliced(20, 0, at(-4000, 0)))).toBeCloseTo(measured(track), 0);
  });

  it('keeps a real detour, even from a few fixes', () => {
    expect(measured([at(0, 0), at(2000, 0), at(0, 0), at(0, 500)])).toBeCloseTo(4500, -1);
  });

  it('is nothing long without two fixes', () => {
    expect([measured([]), measured([at(0, 0)])]).toEqual([0, 0]);
  });
});
