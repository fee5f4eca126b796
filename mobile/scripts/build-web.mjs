import { cpSync, readdirSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { appFolder, expo, resolve } from './expo.mjs';
import { writeTrimmedIconFont } from './icon-font.mjs';
import { licenceTexts } from './licences.mjs';

const dist = join(appFolder, 'dist');

/** The server sends these in place of the file. Brotli's top quality is ten times slower, so only the first download gets it. */
async function writeCompressed(file) {
  const bytes = await readFile(file);
  const quality = /^(index|__common)-/.test(basename(file)) ? 11 : 9;
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
  await writeFile(
    `${file}.br`,
    await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: quality } }),
  );
}

await writeTrimmedIconFont();
expo(['export', '--platform', 'web', '--output-dir', dist]);

// The browser loads MapLibre as it is published, and MapLibre finds its worker beside itself.
const maplibre = dirname(resolve('maplibre-gl/dist/maplibre-gl.css'));
for (const file of ['maplibre-gl.mjs', 'maplibre-gl-worker.mjs']) {
  cpSync(join(maplibre, file), join(dist, 'maplibre', file));
}

await writeFile(join(dist, 'licences.txt'), licenceTexts());

const compressible = readdirSync(dist, { recursive: true }).filter((file) => /\.(m?js|css|ttf)$/.test(file));
await Promise.all(compressible.map((file) => writeCompressed(join(dist, file))));
