import { createHash } from 'node:crypto';
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'vite';
import { appFolder, resolve } from './expo.mjs';
import { writeIconFont } from './icon-font.mjs';
import { licenceTexts } from './licences.mjs';

const dist = join(appFolder, 'dist');

/** The server sends these in place of the file. */
async function writeCompressed(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
}

/** Few visits need Sentry, or make a PDF. */
const leftToTheServer = /^(sentry|pdfmake|Roboto)-|\.map$/;

/** Workbox needs a revision only for a file whose name holds no hash. */
function shellFiles() {
  const hashed = readdirSync(join(dist, 'static')).filter((file) => !leftToTheServer.test(file));
  const revision = createHash('sha256')
    .update(readFileSync(join(dist, 'index.html')))
    .digest('hex');
  return [{ url: 'index.html', revision }, ...hashed.map((file) => ({ url: `static/${file}`, revision: null }))];
}

await writeIconFont();
await build({ root: appFolder, build: { sourcemap: process.argv.includes('--source-maps') } });
await build({
  root: appFolder,
  configFile: false,
  logLevel: 'warn',
  define: { SHELL: shellFiles() },
  build: {
    emptyOutDir: false,
    rolldownOptions: { input: 'web/service-worker.js', output: { format: 'iife', entryFileNames: '[name].js' } },
  },
});

// The browser loads MapLibre as it is published, and MapLibre finds its worker beside itself.
const maplibre = dirname(resolve('maplibre-gl/dist/maplibre-gl.css'));
for (const file of ['maplibre-gl.mjs', 'maplibre-gl-worker.mjs']) {
  cpSync(join(maplibre, file), join(dist, 'maplibre', file));
}

await writeFile(join(dist, 'licences.txt'), licenceTexts());

const compressible = readdirSync(dist, { recursive: true }).filter((file) => /\.(m?js|css)$/.test(file));
await Promise.all(compressible.map((file) => writeCompressed(join(dist, file))));
