import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { openMap } from '../../server/src/geo/osm/open-map';
import { at, madeUpTown } from '../../server/src/geo/testing/made-up-town';
import { openPostgres } from '../../server/src/platform/database/postgres';
import { createLog } from '../../server/src/platform/log';
import { door, placeOrder } from '../../server/src/testing/journeys';
import { startServer, type Customer } from '../../server/src/testing/server';
import { createDatabase } from '../../server/src/testing/store';
import type { TestUser } from '../../server/src/testing/user';
import { runMoto, scratchFolder, startMoto } from '../support/moto';
import { baseSettings, KEY } from '../support/service-settings';

/** A data folder in which `moto map import` has imported the made-up town. */
export function folderWithMap() {
  const folder = scratchFolder();
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'town.osm.pbf'), madeUpTown());
  const imported = runMoto(['map', 'import', 'town.osm.pbf'], { cwd: folder });
  expect(imported, imported.output).toMatchObject({ status: 0 });
  return folder;
}

/** The same person, calling another process. */
export function through<User extends TestUser>({ url }: { url: string }, user: User): User {
  return Object.assign(Object.create(user), { url });
}

/** A cash-only service in the made-up town, with one restaurant. `backstage` sets the scene and runs no due work. */
export async function openTown(givenDatabase?: string) {
  const cwd = folderWithMap();
  const databaseUrl = givenDatabase ?? (await createDatabase());
  const store = await openPostgres(databaseUrl, createLog('silent'));
  onTestFinished(() => store.close());
  const geo = await openMap(join(cwd, 'data/map'));
  const backstage = await startServer({ store, geo, key: KEY, demo: null, clock: store.clock });
  const partner = await backstage.partner(at(400, 250));

  async function serve(settings: Record<string, string> = {}, nodeFlags: string[] = []) {
    const env = { ...baseSettings, DATABASE_URL: databaseUrl, MOTO_SMS_URL: `${backstage.url}/unused`, ...settings };
    const moto = await startMoto(['serve'], { cwd, env, nodeFlags });
    onTestFinished(async () => void (await moto.stop('SIGKILL')));
    return moto;
  }

  async function order(server: { url: string }, given?: Customer) {
    const customer = given ?? (await backstage.customer());
    const address = { ...door, ...at(200, 1500) };
    return placeOrder(through(server, customer), partner, { address, paymentMethodId: customer.cashId });
  }
  return { backstage, databaseUrl, partner, serve, order };
}
