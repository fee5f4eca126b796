import type { Point } from '@moto/contract/common';
import type { Door } from '../../entry';
import type { Areas } from '../areas';
import { middleOf, type Polygon, type Shape } from '../shapes';
import { ElementStore } from './element-store';
import { elementsIn, type OsmElement, type Tags } from './pbf';
import { chained, isClosed, polygonsOf } from './rings';
import * as tagged from './tags';

export interface Named {
  id: string;
  name: string;
  aliases: string[];
}

export interface Road extends Named {
  class: tagged.RoadClass;
  takesAddresses: boolean;
  /** Read from the packed store each time, because a city's roads as objects would fill the memory. */
  line: () => Point[];
}

/** What a delivery service needs of an OpenStreetMap file. */
export interface Extract extends Areas {
  roads: Road[];
  places: (Named & Point & { ground?: Shape })[];
  doors: (Door & { street: string })[];
  coast: Point[][];
  water: Polygon[];
  green: Polygon[];
}

/** The outlines of a way or relation, worked out only if asked for: most are buildings that nothing needs. */
type Outlines = (role: 'outer' | 'inner') => Point[][];

function namesOf({ type, id }: OsmElement, tags: Tags): Named {
  return { id: `${type.charAt(0)}${id}`, name: tags.name?.trim() ?? '', aliases: tagged.aliasesOf(tags) };
}

const withoutMahallesi = (name: string): string => name.replace(/ (Mahallesi|Mah\.|Mh\.)$/i, '');

function takeWay(extract: Extract, named: Named, tags: Tags, line: () => Point[]): void {
  const roadClass = tagged.roadClassOf(tags);
  if (tags.natural === 'coastline') extract.coast.push(line());
  if (roadClass && line().length > 1) {
    extract.roads.push({ ...named, class: roadClass, takesAddresses: tagged.takesAddresses(tags), line });
  }
}

function takeArea(extract: Extract, tags: Tags, outlines: Outlines): void {
  const polygons = (): Polygon[] => polygonsOf(outlines('outer'), outlines('inner'));
  const level = tagged.boundaryLevelOf(tags);
  if (tagged.isWater(tags)) extract.water.push(...polygons());
  else if (tagged.isGreen(tags)) extract.green.push(...polygons());
  else if (level && tags.name) {
    const boundary = { name: withoutMahallesi(tags.name), level, polygons: polygons() };
    // Of a boundary that the extract cuts open, only stray islets would be left.
    if (boundary.polygons.length > 0 && chained(outlines('outer')).every(isClosed)) extract.boundaries.push(boundary);
  }
}

function takeSpot(extract: Extract, element: OsmElement, tags: Tags, outlines: Outlines): void {
  const { name, 'addr:housenumber': number, 'addr:street': street } = tags;
  const points = name || number ? outlines('outer').flat() : [];
  if (points.length === 0) return;
  const at = middleOf(points);
  if (number && street) extract.doors.push({ ...at, number, street });
  if (name && tagged.isSettlement(tags)) extract.settlements.push({ ...at, name: withoutMahallesi(name) });
  else if (name && tagged.isPlace(tags)) {
    const ground = tagged.isGround(tags) ? { polygons: polygonsOf(outlines('outer'), outlines('inner')) } : undefined;
    extract.places.push({ ...namesOf(element, tags), ...at, ground });
  }
}

function outlinesOf(element: OsmElement, store: ElementStore): Outlines {
  return (role) => {
    if (element.type === 'relation') {
      const ways = element.members.filter((member) => member.type === 'way' && (member.role || 'outer') === role);
      return ways.map(({ ref }) => store.lineOf(ref));
    }
    if (role === 'inner') return [];
    return [element.type === 'way' ? store.lineOf(element.id) : [{ lat: element.lat, lng: element.lon }]];
  };
}

export async function readExtract(file: string, onShare: (share: number) => void): Promise<Extract> {
  const store = new ElementStore();
  const extract: Extract = {
    roads: [],
    places: [],
    doors: [],
    boundaries: [],
    settlements: [],
    coast: [],
    water: [],
    green: [],
  };
  for await (const block of elementsIn(file, onShare)) {
    for (const element of block) {
      if (element.type === 'node') store.addNode(element.id, { lat: element.lat, lng: element.lon });
      if (element.type === 'way') store.addWay(element.id, element.refs);
      if (!element.tags) continue;
      const outlines = outlinesOf(element, store);
      if (element.type === 'way')
        takeWay(extract, namesOf(element, element.tags), element.tags, store.lineOf.bind(store, element.id));
      if (element.type !== 'node') takeArea(extract, element.tags, outlines);
      takeSpot(extract, element, element.tags, outlines);
    }
  }
  return extract;
}
