import { gunzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import { metresBetween, pathMetres } from '@moto/contract/geometry';
import Pbf from 'pbf';
import { beforeAll, describe, expect, it } from 'vitest';
import type { Geo } from '../geo';
import { at, madeUpTown } from '../testing/made-up-town';
import { noisyTrack } from '../testing/noisy-track';
import { seeded } from '../testing/random';
import { scratchFolder } from '../testing/scratch';

const { fileOf, mapOf } = scratchFolder();
const night = new Date('2027-01-06T02:00+03:00');
const [inThePark, atSea] = [at(900, 1010), at(-300, 500)];

let geo: Geo;
beforeAll(async () => {
  geo = await mapOf(fileOf(madeUpTown()));
});

describe('searching an imported map', () => {
  it.each([
    ['isik sk no:12', 'Işık Sokağı No: 12, Yalı, Örnekkent', at(210, 250)],
    ['ışık sokak 140/a', 'Işık Sokağı No: 140/A, 19 Mayıs, Örnekkent', at(210, 1800)],
    ['kose kahv', 'Köşe Kahvecisi, Yalı, Örnekkent', at(390, 250)],
    ['huzur parki', 'Huzur Parkı, Yalı, Örnekkent', at(900, 1000)],
    ['bostan sk', 'Gül Sokağı, 19 Mayıs, Örnekkent', at(650, 1500)],
    ['lale sokak 19 mayis', 'Lale Sokağı, 19 Mayıs, Örnekkent', at(650, 2000)],
  ])('finds %j', (q, text, where) => {
    const [found] = geo.search(q, at(700, 0));
    expect(found?.text).toBe(text);
    expect(metresBetween(found!, where)).toBeLessThan(5);
  });

  it('finds a neighbourhood, on one of its streets', () => {
    const [found] = geo.search('yali mah');
    expect(found?.text).toBe('Yalı, Örnekkent');
    expect(geo.locality(found!)).toEqual({ street: 'Çınar Sokağı', neighbourhood: 'Yalı' });
  });

  it('leaves out an area that the edge of the extract cut open', () => {
    expect(geo.search('kesik')).toEqual([]);
  });
});

describe('naming a point', () => {
  it.each([
    ['a door', at(212, 255), 'Işık Sokağı No: 12, Yalı, Örnekkent', 'Işık Sokağı'],
    ['the house down the road', at(210, 300), 'Işık Sokağı, Yalı, Örnekkent', 'Işık Sokağı'],
    ['a flat above a café', at(390, 250), 'Şair Nefi Sokağı, Yalı, Örnekkent', 'Şair Nefi Sokağı'],
    ['the middle of a park', inThePark, 'Huzur Parkı, Yalı, Örnekkent', 'Gül Sokağı'],
    ['the end of a pier', at(-90, 800), 'Sahil Caddesi, Yalı, Örnekkent', 'Sahil Caddesi'],
  ])('names %s, and gives a driver only the street', (_, point, text, street) => {
    expect(geo.reverse(point)).toMatchObject({ text, ...point });
    expect(geo.locality(point)).toEqual({ street, neighbourhood: 'Yalı' });
  });

  it.each([
    ['at sea', atSea],
    ['far inland', at(3000, 1000)],
    ['on another continent', { lat: -33, lng: -70 }],
  ])('serves nobody %s', async (_, point) => {
    expect(geo.reverse(point)).toBeUndefined();
    expect(geo.locality(point)).toBeUndefined();
    expect(await geo.route(at(0, 0), point, night)).toBeUndefined();
    expect(await geo.route(point, at(0, 0), night)).toBeUndefined();
  });

  it('takes the shore from the neighbourhoods when a file has only roads and outlines', async () => {
    const bare = await mapOf(fileOf(madeUpTown({ coast: false, nature: false })));
    expect(bare.reverse(atSea)).toBeUndefined();
    expect(bare.reverse(inThePark)).toBeDefined();
  });

  it('sees no sea around an inland town', async () => {
    const inland = await mapOf(fileOf(madeUpTown({ coast: false })));
    expect(inland.reverse(atSea)?.title).toBe('Sahil Caddesi');
  });
});

describe('routes', () => {
  it('follow the streets, and go round a one-way street', async () => {
    const [west, east] = [at(200, 100), at(200, 400)];
    const along = await geo.route(west, east, night);
    const against = await geo.route(east, west, night);
    expect(along?.distanceM).toBeCloseTo(300, -1);
    expect(against?.distanceM).toBeCloseTo(1100, -1);
    expect(pathMetres(against!.points)).toBeCloseTo(1100, -1);
  });

  it('keep to the right, so that a left turn takes longer than a right one', async () => {
    const left = await geo.route(at(0, 300), at(100, 500), night);
    const right = await geo.route(at(0, 700), at(100, 500), night);
    expect(left!.distanceM).toBeCloseTo(right!.distanceM, -1);
    expect(left!.durationS).toBeGreaterThan(right!.durationS);
  });

  it('take longer in the rush hour', async () => {
    const quiet = await geo.route(at(0, 0), at(1400, 2000), night);
    const rush = await geo.route(at(0, 0), at(1400, 2000), new Date('2027-01-06T18:00+03:00'));
    expect(rush!.durationS / quiet!.durationS).toBeCloseTo(1 / 0.55, 1);
  });

  it('reach a pin in the middle of a park', async () => {
    const route = await geo.route(at(0, 0), inThePark, night);
    expect(route?.points.at(-1)).toEqual(inThePark);
    expect(route?.distanceM).toBeCloseTo(pathMetres(route!.points), -2);
  });

  it('join a point to itself', async () => {
    expect(await geo.route(at(0, 300), at(0, 300), night)).toMatchObject({ distanceM: 0, durationS: 0 });
  });

  it('take no ferry', async () => {
    const island = at(-3000, 950);
    expect(geo.reverse(island)?.title).toBe('Ada Sokağı');
    expect(await geo.route(at(0, 0), island, night)).toBeUndefined();
  });
});

describe('measuring a trip', () => {
  it('puts back the corners that sparse fixes cut', async () => {
    const fixes = noisyTrack([at(0, 150), at(0, 500), at(400, 500), at(400, 50)], { kmh: 72, noiseM: 0 }, seeded(2));
    expect(pathMetres(fixes)).toBeLessThan(1150);
    expect(await geo.trackMetres(fixes)).toBeCloseTo(1200, -1);
  });

  it('sees through noise', async () => {
    const track = noisyTrack([at(0, 0), at(0, 1500), at(1400, 1500)], { kmh: 12, noiseM: 15 }, seeded(2));
    expect(await geo.trackMetres(track)).toBeCloseTo(2900, -2);
  });

  it('counts a stretch that the map has no road for', async () => {
    const track = noisyTrack([at(0, 0), at(1600, 0), at(3600, 0)], { kmh: 30, noiseM: 0 }, seeded(2));
    expect(await geo.trackMetres(track)).toBeCloseTo(3600, -2);
    expect(await geo.trackMetres([])).toBe(0);
  });
});

describe('tiles', () => {
  function propertiesIn(z: number, x: number, y: number) {
    const { layers } = new VectorTile(new Pbf(gunzipSync(geo.tile(z, x, y)!)));
    const of = (name: string) =>
      Array.from({ length: layers[name].length }, (_, i) => layers[name].feature(i).properties);
    return Object.fromEntries(Object.keys(layers).map((name) => [name, of(name)]));
  }

  it('show everything from close by', () => {
    const layers = propertiesIn(14, 9580, 6172);
    expect(Object.keys(layers).sort()).toEqual(['land', 'parks', 'places', 'roads', 'sea', 'spots', 'water']);
    expect(layers.roads).toContainEqual({ class: 'minor', name: 'Çınar Sk.' });
    expect(layers.places).toContainEqual({ name: 'Yalı' });
  });

  it('show only the main roads and districts from afar', () => {
    const { roads, places } = propertiesIn(10, 598, 385);
    expect(roads).toEqual([{ class: 'major' }, { class: 'major' }]);
    expect(places).toEqual([{ name: 'Örnekkent' }]);
  });

  it('are all sea away from the land, and the same when asked for again', () => {
    const { layers } = new VectorTile(new Pbf(gunzipSync(geo.tile(14, 9580, 6177)!)));
    expect(Object.keys(layers)).toEqual(['sea']);
    expect(layers.sea.feature(0).bbox()).toEqual([-64, -64, layers.sea.extent + 64, layers.sea.extent + 64]);
    expect(propertiesIn(12, 2395, 1543).land).toBeDefined();
    expect(propertiesIn(12, 2395, 1543).land).toBeDefined();
  });
});
