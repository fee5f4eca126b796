import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { metresBetween } from '@moto/contract/geometry';
import Papa from 'papaparse';
import { areaNamer } from '../osm/areas';
import { readExtract } from '../osm/build/extract';
import { middleOf } from '../osm/shapes';
import type { Street } from './typed-searches';

/** The folder of real extracts. They are not part of the project, so what needs them is skipped without it. */
export const realMaps = process.env.TEST_MAPS;
export const istanbulFile = join(realMaps ?? '', 'istanbul-central.osm.pbf');
export const monacoFile = join(realMaps ?? '', 'monaco.osm.pbf');

function pointOf(text: string) {
  const [lat, lng] = text.split(',').map(Number);
  return { lat: lat!, lng: lng! };
}

export function recordedSearches() {
  const text = readFileSync(join(realMaps ?? '', '../cases/address-searches.tsv'), 'utf8');
  const options = { header: true, delimiter: '\t', skipEmptyLines: true } as const;
  const { data } = Papa.parse<Record<'query' | 'street' | 'near' | 'at', string>>(text, options);
  return data.map(({ query, street, near, at }) => ({ query, street, near: pointOf(near), at: pointOf(at) }));
}

/** The streets for which a search has one right answer: all the ways of that name lie within 500 m of one point. */
export async function unmistakableStreets(file: string): Promise<Street[]> {
  const extract = await readExtract(file, () => undefined);
  const areaAt = areaNamer(extract);
  const lines = new Map<string, Street['at'][]>();
  for (const { name, line } of extract.roads) lines.set(name, [...(lines.get(name) ?? []), ...line()]);
  return [...lines]
    .filter(([, points]) => points.every((point) => metresBetween(point, middleOf(points)) < 500))
    .map(([street, points]) => ({ street, at: middleOf(points), ...areaAt(points[points.length >> 1]!) }));
}
