import { shifted } from '@moto/contract/geometry';
import { describe, expect, it } from 'vitest';
import { createStandInGeo } from '.';
import { knownAreas, knownLandmarks, knownStreets } from './places';

const geo = createStandInGeo();
const ankara = { lat: 39.92, lng: 32.85 };
const night = new Date('2027-01-06T02:00+03:00');

describe('the stand-in map', () => {
  it('finds each of a hundred or more places by its name', () => {
    const known = [...knownStreets, ...knownLandmarks, ...knownAreas];
    expect(new Set(known.map(({ id }) => id)).size).toBe(known.length);
    expect(known.length).toBeGreaterThanOrEqual(100);
    for (const place of known) expect(geo.search(place.name, place)[0]?.placeId).toBe(place.id);
  });

  it('names a landmark to the customer but only a street to the driver', () => {
    const inThePark = { lat: 40.9857, lng: 29.0338 };
    expect(geo.reverse(inThePark)).toMatchObject({ title: 'Yoğurtçu Parkı', ...inThePark });
    expect(geo.locality(inThePark)).toEqual({ street: 'Dr. Esat Işık Caddesi', neighbourhood: 'Caferağa' });
  });

  it('routes in a straight line', async () => {
    const points = [geo.info.centre, shifted(geo.info.centre, 3000, 0)] as const;
    expect(await geo.route(...points, night)).toEqual({ distanceM: 3000, durationS: 360, points });
  });

  it('serves the far suburbs and no other city', async () => {
    expect(geo.reverse({ lat: 41.01, lng: 28.63 })?.text).toBe('Beylikdüzü');
    expect(geo.reverse(ankara)).toBeUndefined();
    expect(geo.locality(ankara)).toBeUndefined();
    expect(await geo.route(geo.info.centre, ankara, night)).toBeUndefined();
  });
});
