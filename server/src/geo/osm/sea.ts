import { gunzipSync, gzipSync } from 'node:zlib';
import vtPbf from 'vt-pbf';
import type { MapData } from './map-data';

/** A tile is 4096 units wide. The sea reaches a little past it, so that no seam shows. */
const [LOW, HIGH] = [-64, 4096 + 64];
const wholeTile = [
  [LOW, LOW],
  [HIGH, LOW],
  [HIGH, HIGH],
  [LOW, HIGH],
  [LOW, LOW],
];
const POLYGON = 3;

const layers: Record<string, { features: object[] }> = {
  sea: { features: [{ type: POLYGON, geometry: [wholeTile], tags: {} }] },
};
const seaLayer = vtPbf.fromGeojsonVt(layers, { version: 2 });
const openSea = gzipSync(seaLayer);

/**
 * Each tile brings its own sea, under its land, so that a tile still on its way shows as ground and not as water.
 * The layer is added when a tile is first asked for, which serves a map from any earlier import too.
 */
export function tilesOverSea(drawn: MapData['tiles']): (key: string) => Uint8Array {
  const served: MapData['tiles'] = new Map();
  return (key) => {
    const tile = drawn.get(key);
    // A vector tile is a list of layers, so two joined end to end make one.
    if (tile) served.set(key, gzipSync(Buffer.concat([seaLayer, gunzipSync(tile)])));
    drawn.delete(key);
    return served.get(key) ?? openSea;
  };
}
