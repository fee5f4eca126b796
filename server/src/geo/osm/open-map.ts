import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { deserialize } from 'node:v8';
import { SetupError } from '../../platform/setup-error';
import { areaCentreCheck } from '../entry';
import type { Geo } from '../geo';
import { createSearch } from '../search/search';
import { createLocator } from './locator';
import { MAP_FORMAT, MAX_ZOOM, MIN_ZOOM, tileKey, type MapData } from './map-data';
import { dataFileIn, graphDirIn, isUsable, readManifest } from './map-folder';
import { createRouter } from './router';
import { tilesOverSea } from './sea';
import { actorFor } from './valhalla';

/** The map last imported into the folder, if there is one. */
export async function openMap(mapDir: string): Promise<Geo | undefined> {
  const manifest = await readManifest(mapDir);
  if (!manifest) return undefined;
  if (!isUsable(mapDir, manifest)) {
    throw new SetupError(
      `The map in ${mapDir} is incomplete or from another version. Run "moto map import FILE" again.`,
    );
  }
  const importDir = resolve(mapDir, manifest.folder);
  const map = deserialize(await readFile(dataFileIn(importDir))) as MapData;
  const { serves, ...naming } = createLocator(map);
  const tileAt = tilesOverSea(map.tiles);
  // Tiles are cached for long, so their address changes with the map and with their layers.
  const path = `/geo/tiles/{z}/{x}/{y}?v=${MAP_FORMAT}-sea-${manifest.sourceHash.slice(0, 12)}`;
  return {
    info: { centre: map.centre, tiles: { path, minZoom: MIN_ZOOM, maxZoom: MAX_ZOOM }, places: [] },
    search: createSearch(map.entries, map.centre),
    isAreaCentre: areaCentreCheck(map.entries),
    ...naming,
    ...createRouter(await actorFor(graphDirIn(importDir)), serves),
    tile: (z, x, y) => tileAt(tileKey(z, x, y)),
  };
}
