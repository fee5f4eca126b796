import type { Point } from '@moto/contract/common';
import { metresBetween, nearestOf, shifted } from '@moto/contract/geometry';
import { SetupError } from '../../../platform/setup-error';
import type { Entry } from '../../entry';
import { areaNamer } from '../areas';
import type { Ground, MapData } from '../map-data';
import { nearestLineIn, SegmentList, type Segments } from '../segments';
import { boxOf, edgesOf, type Box } from '../shapes';
import { areaEntries } from './area-entries';
import { readExtract, type Road } from './extract';
import { landOf } from './land';
import { drawingsOf } from './layers';
import type { OnProgress } from './progress';
import { streetsOf } from './streets';
import { tilesOf } from './tiles';

const MAX_SPAN_KM = 400;
/** An extract may bring along a few far-off roads, as members of long routes and borders. */
const STRAY_ROADS = 0.01;
/** The web map is drawn this far beyond the last road. */
const MARGIN_M = 10_000;
const ON_STREET_M = 100;

function* linesOf(roads: Road[]): Generator<Point[]> {
  for (const { line } of roads) yield line();
}

function segmentsOf(roads: Road[]): Segments {
  const segments = new SegmentList();
  for (const line of linesOf(roads)) for (const edge of edgesOf(line)) segments.add(edge);
  return segments.packed();
}

function boxAround(roads: Road[], centre: Point, file: string): Box {
  const inReach = (point: Point): boolean => metresBetween(centre, point) < (MAX_SPAN_KM * 1000) / 2;
  const local = roads.filter(({ line }) => line().every(inReach));
  if (local.length < roads.length * (1 - STRAY_ROADS)) {
    throw new SetupError(`${file} spans over ${MAX_SPAN_KM} km. Cut your city out of it with "osmium extract".`);
  }
  const { west, south, east, north } = boxOf(linesOf(local));
  const [low, high] = [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
  return boxOf([[shifted(low, -MARGIN_M, -MARGIN_M), shifted(high, MARGIN_M, MARGIN_M)]]);
}

/** A point on a road, where the roads are thickest. */
function centreOf(roads: Road[]): Point {
  const starts = roads.flatMap(({ line }) => line().slice(0, 1));
  const median = (axis: keyof Point): number =>
    Float64Array.from(starts, (start) => start[axis]).sort()[starts.length >> 1] ?? 0;
  const middle = { lat: median('lat'), lng: median('lng') };
  return nearestOf(starts, middle) ?? middle;
}

export async function buildMapData(file: string, onProgress: OnProgress): Promise<MapData> {
  onProgress('reading', 0);
  const extract = await readExtract(file, (share) => onProgress('reading', share));
  const roads = extract.roads.filter((road) => road.class !== 'path');
  if (roads.length === 0) throw new SetupError(`${file} has no roads. It may be cut off, or not a city's extract.`);
  const centre = centreOf(roads);
  const box = boxAround(roads, centre, file);

  onProgress('addresses', 0);
  const areaAt = areaNamer(extract);
  const streets = streetsOf(extract, areaAt);
  const nearestStreet = nearestLineIn(streets.segments, centre);
  const grounds: Ground[] = [];
  const places = extract.places.map(({ ground, ...place }) => {
    const street = streets.entries[nearestStreet(place, ON_STREET_M)?.line ?? -1]?.name;
    const entry: Entry = { ...place, ...areaAt(place), kind: 'place', street };
    if (ground) grounds.push({ ...ground, entry });
    return entry;
  });
  const entries = [...streets.entries, ...places, ...areaEntries(extract, streets.entries, areaAt)];
  onProgress('addresses', 1);

  onProgress('tiles', 0);
  const land = landOf(extract, box);
  const tiles = tilesOf(drawingsOf(extract, land, entries), box, (share) => onProgress('tiles', share));
  const areas = { boundaries: extract.boundaries, settlements: extract.settlements };
  return { centre, entries, areas, land, grounds, roads: segmentsOf(roads), streets, tiles };
}
