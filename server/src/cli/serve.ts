import { join } from 'node:path';
import { createSmsGateway, createSmsSender } from '../accounts/sms';
import { buildApp } from '../app';
import { startCallRouter } from '../calls/router/listener';
import { readCallSettings } from '../calls/settings';
import type { Geo } from '../geo/geo';
import { openMap } from '../geo/osm/open-map';
import { loadGateway } from '../payments/gateway-module';
import { openPostgres } from '../platform/database/postgres';
import { readEnvironment } from '../platform/environment';
import { createMetricsServer } from '../platform/http/metrics';
import { createLog } from '../platform/log';
import { withKeyLabel } from '../platform/rotation/rotate';
import { SetupError } from '../platform/setup-error';
import { listen, serveBuiltApp, stopOnSignal } from './lifecycle';
import { checkAll, serviceVariables } from './settings';

async function requireMap(data: string): Promise<Geo> {
  const geo = await openMap(join(data, 'map'));
  if (!geo) throw new SetupError(`There is no map in ${data}. Run "moto map import FILE --data ${data}".`);
  return geo;
}

export async function serveCommand({ data }: { data: string }): Promise<void> {
  const { settings, calls, geo, gateway } = await checkAll({
    settings: () => readEnvironment(process.env, serviceVariables),
    calls: () => readCallSettings(process.env),
    geo: () => requireMap(data),
    gateway: () => (process.env.MOTO_CARD_GATEWAY ? loadGateway(process.env.MOTO_CARD_GATEWAY) : undefined),
  });
  const log = createLog(settings.LOG_LEVEL);
  const store = await openPostgres(
    withKeyLabel(settings.DATABASE_URL, settings.MOTO_NEW_KEY ?? settings.MOTO_KEY),
    log,
  );
  const app = await buildApp({
    ...{ store, log, geo, gateway, calls },
    clock: store.clock,
    key: settings.MOTO_KEY,
    newKey: settings.MOTO_NEW_KEY,
    countries: settings.MOTO_COUNTRIES,
    codeSender: createSmsSender(settings.MOTO_SMS_URL, log),
    smsGateway: createSmsGateway(settings.MOTO_SMS_URL, log),
    codesPerCountryAndHour: settings.MOTO_CODES_PER_HOUR,
    trustedProxies: settings.MOTO_TRUSTED_PROXIES,
    sentryDsn: settings.MOTO_SENTRY_DSN ?? null,
    limitsFloods: true,
    demo: null,
  });
  await serveBuiltApp(app.http);

  const metrics = createMetricsServer(app.http, app.services);
  if (settings.MOTO_METRICS_PORT !== undefined) await listen(metrics, '127.0.0.1', settings.MOTO_METRICS_PORT);
  const router = await startCallRouter(app.services, calls);
  const port = await listen(app.http, settings.MOTO_HOST, settings.MOTO_PORT);
  app.due.start();
  stopOnSignal([() => app.http.close(), () => router.close(), () => metrics.close(), () => store.close()]);
  console.log(`Moto is serving on http://${settings.MOTO_HOST}:${port}/app/${gateway ? '' : ' (cash only)'}`);
}
