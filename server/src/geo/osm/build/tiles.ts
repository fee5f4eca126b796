import { gzipSync } from 'node:zlib';
import type { Feature } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import vtPbf from 'vt-pbf';
import { MAX_ZOOM, MIN_ZOOM, tileKey } from '../map-data';
import { boxIndex, type Box } from '../shapes';
import type { Drawing } from './layers';

/** geojson-vt keeps every tile that it cuts, so close views are cut one tile of this zoom at a time. */
const CELL_ZOOM = 11;
/** A tile holds a little of what lies beyond its edge. */
const CELL_OVERLAP = 0.02;
const STREET_NAMES_ZOOM = 13;

type Tile = [z: number, x: number, y: number];

function tilesOver({ west, south, east, north }: Box, z: number): Tile[] {
  const column = (lng: number): number => Math.floor(((lng + 180) / 360) * 2 ** z);
  const row = (lat: number): number =>
    Math.floor((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) * 2 ** (z - 1));
  const tiles: Tile[] = [];
  for (let x = column(west); x <= column(east); x++)
    for (let y = row(north); y <= row(south); y++) tiles.push([z, x, y]);
  return tiles;
}

function boxAround([z, x, y]: Tile): Box {
  const lng = (column: number): number => (column / 2 ** z) * 360 - 180;
  const lat = (row: number): number => (Math.atan(Math.sinh(Math.PI * (1 - row / 2 ** (z - 1)))) * 180) / Math.PI;
  const far = 1 + CELL_OVERLAP;
  return { west: lng(x - CELL_OVERLAP), east: lng(x + far), north: lat(y - CELL_OVERLAP), south: lat(y + far) };
}

function withDescendants([z, x, y]: Tile): Tile[] {
  const quarters = z < MAX_ZOOM ? [0, 1, 2, 3] : [];
  return [[z, x, y], ...quarters.flatMap((at) => withDescendants([z + 1, x * 2 + (at % 2), y * 2 + (at >> 1)]))];
}

function* cut(drawings: Drawing[], tiles: Tile[]): Generator<[key: string, gzipped: Uint8Array]> {
  const features = drawings.map(({ geometry }, id): Feature => ({
    type: 'Feature',
    id,
    geometry: geometry(),
    properties: null,
  }));
  const index = new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom: MAX_ZOOM });
  for (const [z, x, y] of tiles) {
    const layers: Record<string, { features: object[] }> = {};
    for (const { id, type, geometry } of index.getTile(z, x, y)?.features ?? []) {
      const drawing = drawings[Number(id)];
      if (!drawing || z < drawing.minZoom) continue;
      const { layer, properties } = drawing;
      const tags = layer === 'roads' && z < STREET_NAMES_ZOOM ? { class: properties.class } : properties;
      (layers[layer] ??= { features: [] }).features.push({ type, geometry, tags });
    }
    if (Object.keys(layers).length > 0) yield [tileKey(z, x, y), gzipSync(vtPbf.fromGeojsonVt(layers, { version: 2 }))];
  }
}

export function tilesOf(drawings: Drawing[], box: Box, onShare: (share: number) => void): Map<string, Uint8Array> {
  const farZooms = Array.from({ length: CELL_ZOOM - MIN_ZOOM }, (_, step) => MIN_ZOOM + step);
  const seenFromFar = drawings.filter(({ minZoom }) => minZoom < CELL_ZOOM);
  const tiles = new Map(
    cut(
      seenFromFar,
      farZooms.flatMap((z) => tilesOver(box, z)),
    ),
  );

  const drawingsIn = boxIndex(drawings, (drawing) => drawing.box);
  const cells = tilesOver(box, CELL_ZOOM);
  for (const [done, cell] of cells.entries()) {
    for (const [key, tile] of cut(drawingsIn(boxAround(cell)), withDescendants(cell))) tiles.set(key, tile);
    onShare((done + 1) / cells.length);
  }
  return tiles;
}
