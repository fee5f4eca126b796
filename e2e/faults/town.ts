import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { madeUpTown } from '../../server/src/geo/testing/made-up-town';
import { runMoto, scratchFolder } from '../support/moto';

export const KEY = 'a key for the fault tests, 32 or more';

/** A data folder in which `moto map import` has imported the made-up town. */
export function folderWithMap() {
  const folder = scratchFolder();
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'town.osm.pbf'), madeUpTown());
  const imported = runMoto(['map', 'import', 'town.osm.pbf'], { cwd: folder });
  expect(imported, imported.output).toMatchObject({ status: 0 });
  return folder;
}

/** What `moto serve` needs beside a database and an SMS gateway. Every listener takes a free loopback port. */
export const baseSettings = {
  MOTO_KEY: KEY,
  MOTO_PORT: '0',
  MOTO_CALL_POOL: '+908500000001,+908500000002',
  MOTO_CALL_CENTRE: '+908500000000',
  MOTO_ROUTER_SECRET: 's'.repeat(32),
  MOTO_ROUTER_LISTEN: '127.0.0.1:0',
  LOG_LEVEL: 'warn',
};
