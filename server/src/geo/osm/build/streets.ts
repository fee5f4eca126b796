import type { Point } from '@moto/contract/common';
import { between, metresBetween, nearestOf } from '@moto/contract/geometry';
import type { Entry } from '../../entry';
import { nameKey } from '../../search/words';
import type { AreaNames } from '../areas';
import type { MapData } from '../map-data';
import { SegmentList } from '../segments';
import { edgesOf, middleOf } from '../shapes';
import type { Extract, Named } from './extract';

/** Pieces of one name that are further apart than this, even in one neighbourhood, are entries of their own. */
const SAME_STREET_M = 1200;
const SAMPLE_M = 30;

interface Stretch extends Point {
  entry: Entry;
  /** Its place in the list of entries. */
  number: number;
  points: Point[];
}

/** OpenStreetMap cuts a street into many ways. This gathers them into one entry for each neighbourhood. */
export function streetsOf({ roads, doors }: Extract, areaAt: (point: Point) => AreaNames): MapData['streets'] {
  const stretches = new Map<string, Stretch[]>();
  const entries: Entry[] = [];
  const segments = new SegmentList();

  function stretchesNamed(name: string): Stretch[] {
    const key = nameKey(name);
    const namesakes = stretches.get(key) ?? [];
    stretches.set(key, namesakes);
    return namesakes;
  }

  function stretchAt({ id, name, aliases }: Named, namesakes: Stretch[], point: Point): Stretch {
    const area = areaAt(point);
    const local = namesakes.filter(({ entry }) => entry.name === name && entry.neighbourhood === area.neighbourhood);
    let stretch = nearestOf(local, point, SAME_STREET_M);
    if (!stretch) {
      const entry: Entry = { id: `${id}-${namesakes.length}`, kind: 'street', name, ...area, ...point };
      stretch = { lat: point.lat, lng: point.lng, entry, number: entries.push(entry) - 1, points: [point] };
      namesakes.push(stretch);
    }
    if (aliases.length > 0) stretch.entry.aliases = [...new Set([...(stretch.entry.aliases ?? []), ...aliases])];
    if (metresBetween(stretch.points.at(-1) ?? point, point) > SAMPLE_M) stretch.points.push(point);
    return stretch;
  }

  for (const road of roads.filter(({ name }) => name)) {
    const namesakes = stretchesNamed(road.name);
    for (const edge of edgesOf(road.line())) {
      const { number } = stretchAt(road, namesakes, between(...edge, 0.5));
      if (road.takesAddresses) segments.add(edge, number);
    }
  }

  for (const [index, { street, number, ...at }] of doors.entries()) {
    const namesakes = stretchesNamed(street);
    const onStreet = nearestOf(
      namesakes.flatMap(({ entry, points }) => {
        const point = nearestOf(points, at);
        return point ? [{ ...point, entry }] : [];
      }),
      at,
      SAME_STREET_M,
    );
    const { entry } = onStreet ?? stretchAt({ id: `a${index}`, name: street, aliases: [] }, namesakes, at);
    for (const each of number.split(';')) (entry.doors ??= []).push({ ...at, number: each.trim() });
  }

  for (const { entry, points } of [...stretches.values()].flat())
    Object.assign(entry, nearestOf(points, middleOf(points)));
  return { entries, segments: segments.packed() };
}
