import { join } from 'node:path';
import type { ImportStep, OnProgress } from '../geo/osm/build/progress';
import { importMap } from '../geo/osm/import-map';

const labels: Record<ImportStep, string> = {
  reading: '[1/4] Reading the file',
  addresses: '[2/4] Indexing addresses',
  tiles: '[3/4] Drawing the web map',
  routes: '[4/4] Building routes',
};

/** A terminal gets one line a step that counts up; a log gets a line every quarter. */
function progressPrinter(): OnProgress {
  const live = process.stdout.isTTY;
  const stride = live ? 1 : 25;
  let shown = '';
  return (step, share) => {
    const line = `${labels[step]} ${Math.floor((share * 100) / stride) * stride}%`;
    if (line !== shown) process.stdout.write(live && share < 1 ? `${line}\r` : `${line}\n`);
    shown = line;
  };
}

export async function importMapCommand(file: string, dataDir: string): Promise<void> {
  const result = await importMap(file, join(dataDir, 'map'), progressPrinter());
  if (result === 'unchanged') return console.log(`${file} is already the map in use.`);
  const { streets, houseNumbers, places, areas } = result;
  console.log(`Imported ${streets} streets, ${houseNumbers} house numbers, ${places} places and ${areas} areas.`);
  console.log('A server that is already running keeps the old map until it is restarted.');
}
