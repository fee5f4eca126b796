import type { Point } from '@moto/contract/common';
import { between, nearestOf } from '@moto/contract/geometry';
import type { Entry } from '../../entry';
import { nameParts } from '../../search/words';
import type { AreaNames } from '../areas';
import { edgesOf, middleOf } from '../shapes';
import type { Extract, Named } from './extract';

/** Pieces of one name that are further apart than this, even in one neighbourhood, are entries of their own. */
const SAME_STREET_M = 1200;

interface Stretch extends Point {
  entry: Entry;
  points: Point[];
}

export interface Streets {
  entries: Entry[];
  /** The lines that a door can be on. */
  lines: { entry: Entry; line: Point[] }[];
}

/** An address may say `Moda Cd.` where the road says `Moda Caddesi`. */
function keyOf(name: string): string {
  const { words, types } = nameParts(name);
  return `${words.join('')} ${types}`;
}

/** OpenStreetMap cuts a street into many ways. This gathers them into one entry for each neighbourhood. */
export function streetsOf({ roads, doors }: Extract, areaAt: (point: Point) => AreaNames): Streets {
  const stretches = new Map<string, Stretch[]>();
  const lines: Streets['lines'] = [];

  function stretchesNamed(name: string): Stretch[] {
    const key = keyOf(name);
    const namesakes = stretches.get(key) ?? [];
    stretches.set(key, namesakes);
    return namesakes;
  }

  function entryAt({ id, name, aliases }: Named, namesakes: Stretch[], point: Point): Entry {
    const area = areaAt(point);
    const local = namesakes.filter(({ entry }) => entry.neighbourhood === area.neighbourhood);
    let stretch = nearestOf(local, point, SAME_STREET_M);
    if (!stretch) {
      const entry: Entry = { id: `${id}-${namesakes.length}`, kind: 'street', name, ...area, ...point };
      stretch = { ...point, entry, points: [] };
      namesakes.push(stretch);
    }
    if (aliases.length > 0) stretch.entry.aliases = [...new Set([...(stretch.entry.aliases ?? []), ...aliases])];
    stretch.points.push(point);
    return stretch.entry;
  }

  for (const road of roads.filter(({ name }) => name)) {
    const namesakes = stretchesNamed(road.name);
    let run: Streets['lines'][number] | undefined;
    for (const [from, to] of edgesOf(road.line)) {
      const entry = entryAt(road, namesakes, between(from, to, 0.5));
      if (run?.entry !== entry) {
        run = { entry, line: [from] };
        if (road.takesAddresses) lines.push(run);
      }
      run.line.push(to);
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
    const entry = onStreet?.entry ?? entryAt({ id: `a${index}`, name: street, aliases: [] }, namesakes, at);
    for (const each of number.split(';')) (entry.doors ??= []).push({ ...at, number: each.trim() });
  }

  const entries = [...stretches.values()]
    .flat()
    .map(({ entry, points }) => Object.assign(entry, nearestOf(points, middleOf(points))));
  return { entries, lines };
}
