import { gzipSync } from 'node:zlib';
import type { Point } from '@moto/contract/common';
import type { Feature, Geometry } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import vtPbf from 'vt-pbf';
import type { Entry } from '../../entry';
import { MAX_ZOOM, MIN_ZOOM, tileKey } from '../map-data';
import type { Box, Polygon, Shape } from '../shapes';
import type { Extract } from './extract';

/** The zoom at which each kind of thing first shows. */
const from = { major: 8, water: 8, parks: 11, area: 11, minor: 12, path: 14, names: 13, spots: 14 };
const shortTypes: Record<string, string> = { Sokağı: 'Sk.', Sokak: 'Sk.', Caddesi: 'Cd.', Bulvarı: 'Blv.' };

interface Drawn extends Record<string, unknown> {
  layer: string;
  minZoom: number;
}

const position = ({ lat, lng }: Point): number[] => [lng, lat];
const feature = (geometry: Geometry, properties: Drawn): Feature => ({ type: 'Feature', geometry, properties });

function filled(polygons: Polygon[], layer: string, minZoom: number): Feature[] {
  return polygons.map((rings) =>
    feature({ type: 'Polygon', coordinates: rings.map((ring) => ring.map(position)) }, { layer, minZoom }),
  );
}

function labelOf(entry: Entry): Feature {
  const { kind, name, neighbourhood } = entry;
  const shown =
    kind === 'area'
      ? { layer: 'places', minZoom: neighbourhood ? from.area : 0 }
      : { layer: 'spots', minZoom: from.spots };
  return feature({ type: 'Point', coordinates: position(entry) }, { ...shown, name });
}

function featuresOf(extract: Extract, land: Shape, entries: Entry[]): Feature[] {
  return [
    ...filled(land.polygons, 'land', 0),
    ...filled(extract.green, 'parks', from.parks),
    ...filled(extract.water, 'water', from.water),
    ...extract.roads.map((road) => {
      const name = road.name.replace(/\S+$/, (type) => shortTypes[type] ?? type) || null;
      const drawn = { layer: 'roads', minZoom: from[road.class], class: road.class, name };
      return feature({ type: 'LineString', coordinates: road.line.map(position) }, drawn);
    }),
    ...entries.filter(({ kind }) => kind !== 'street').map(labelOf),
  ];
}

function encode(index: GeoJSONVT, z: number, x: number, y: number): Uint8Array | undefined {
  const layers: Record<string, { features: object[] }> = {};
  for (const { tags, ...shape } of index.getTile(z, x, y)?.features ?? []) {
    const { layer, minZoom, ...properties } = tags as Drawn;
    if (layer === 'roads' && z < from.names) delete properties.name;
    if (z >= minZoom) (layers[layer] ??= { features: [] }).features.push({ ...shape, tags: properties });
  }
  if (Object.keys(layers).length === 0) return undefined;
  return gzipSync(vtPbf.fromGeojsonVt(layers, { version: 2 }));
}

function* tilesOver({ west, south, east, north }: Box): Generator<[z: number, x: number, y: number]> {
  for (let z = MIN_ZOOM; z <= MAX_ZOOM; z++) {
    const column = (lng: number): number => Math.floor(((lng + 180) / 360) * 2 ** z);
    const row = (lat: number): number =>
      Math.floor((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) * 2 ** (z - 1));
    for (let x = column(west); x <= column(east); x++) for (let y = row(north); y <= row(south); y++) yield [z, x, y];
  }
}

export function tilesOf(
  source: { extract: Extract; land: Shape; entries: Entry[]; box: Box },
  onShare: (share: number) => void,
): Map<string, Uint8Array> {
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features: featuresOf(source.extract, source.land, source.entries) },
    { maxZoom: MAX_ZOOM },
  );
  const tiles = new Map<string, Uint8Array>();
  const wanted = [...tilesOver(source.box)];
  for (const [done, [z, x, y]] of wanted.entries()) {
    const tile = encode(index, z, x, y);
    if (tile) tiles.set(tileKey(z, x, y), tile);
    onShare((done + 1) / wanted.length);
  }
  return tiles;
}
