// Stores a database for later versions to open. Run it for each release with a migration: npx tsx e2e/faults/releases/store.ts
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { openPostgres } from '../../../server/src/platform/database/postgres';
import { createLog } from '../../../server/src/platform/log';
import { packageFile } from '../../../server/src/platform/package-files';
import { door, orderUpTo, rideUpTo } from '../../../server/src/testing/journeys';
import { near, startServer } from '../../../server/src/testing/server';
import { postgresBin, startPostgres } from '../../../server/src/testing/postgres-cluster';
import { createDatabase } from '../../../server/src/testing/store';
import { everyonesAnswers, jobViews, phones } from './answers';
import { playEveryState } from './every-state';

const cluster = await startPostgres();
const url = await createDatabase(cluster.url);
const store = await openPostgres(url, createLog('silent'));
const server = await startServer({ store });

const startedAt = server.s.clock.now();
const jobs = await playEveryState(server, await server.agent({ phone: phones.agent }));

const customer = await server.customer({ phone: phones.customer });
const partner = await server.partner({ phone: phones.partner });
const driver = await server.driver({ phone: phones.driver, at: near(900) });
await customer.call('POST /addresses', { body: { label: 'Ev', ...door } });
await orderUpTo(server, 'delivered', { customer, partner, driver, cash: true });
const ride = await rideUpTo(server, 'completed', { customer, driver });
await orderUpTo(server, 'picked_up', { customer, partner, driver });
await orderUpTo(server, 'placed', { customer, partner, driver });
await customer.call('POST /ratings', {
  body: { jobId: ride.id, stars: 1, comment: 'Çok hızlı sürdü', blockDriver: true },
});

await server.advance();

const everyState = { jobs, views: await jobViews(server, jobs), tookMs: +server.s.clock.now() - +startedAt };
const { version } = JSON.parse(readFileSync(packageFile('package.json'), 'utf8'));
const answers = await everyonesAnswers(server);
const dump = execFileSync(join(postgresBin()!, 'pg_dump'), ['--no-owner', url], { encoding: 'utf8' });
writeFileSync(join(import.meta.dirname, `${version}.json.gz`), gzipSync(JSON.stringify({ dump, answers, everyState })));

await server.close();
await store.close();
cluster.stop();
