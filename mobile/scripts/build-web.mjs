import { cpSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { appFolder, expo, resolve } from './expo.mjs';

expo(['export', '--platform', 'web', '--output-dir', 'dist']);

// The browser loads MapLibre as it is published, and MapLibre finds its worker beside itself.
const maplibre = dirname(resolve('maplibre-gl/dist/maplibre-gl.css'));
for (const file of ['maplibre-gl.mjs', 'maplibre-gl-worker.mjs']) {
  cpSync(join(maplibre, file), join(appFolder, 'dist/maplibre', file));
}
