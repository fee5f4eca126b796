import type { DemoTown } from '@moto/contract/demo';
import type { Logger } from 'pino';
import { registerAccounts } from './accounts/routes';
import type { NoticeServices, SignInServices } from './accounts/services';
import { createAuthenticator } from './accounts/sessions';
import { registerAddresses } from './addresses/routes';
import { followJobWithBooks } from './books/job-postings';
import { registerBooks } from './books/routes';
import { endDutyAtSignOut } from './calls/duty';
import { followOrderWithSms, registerOrderSms } from './calls/router/order-sms';
import { registerCalls } from './calls/routes';
import type { CallBackServices } from './calls/services';
import { endCallsOfMember, followJobWithCalls } from './calls/sessions';
import type { CallSettings } from './calls/settings';
import { registerChat } from './chat/routes';
import { recordCallBack } from './desk/record';
import { registerDesk } from './desk/routes';
import { followJobWithDispatch } from './dispatch/engagements';
import { endShiftAtSignOut, registerDispatch } from './dispatch/routes';
import type { BookingServices } from './dispatch/services';
import { registerApplications } from './drivers/application/routes';
import { batchedFixListener } from './drivers/fixes';
import { followJobWithMarker } from './drivers/marker';
import { registerDrivers } from './drivers/routes';
import { hasBlocked } from './feedback/blocks';
import { registerFeedback } from './feedback/routes';
import type { Geo } from './geo/geo';
import { withGuardedRouter } from './geo/guarded';
import { registerGeo } from './geo/routes';
import { registerAttempts } from './jobs/attempts';
import { noticeArrival } from './orders/courier';
import { orderDispatch } from './orders/dispatching';
import { registerOrders } from './orders/routes';
import type { CardGateway } from './payments/gateway';
import { followJobWithMoney } from './payments/outcomes';
import { registerPayments } from './payments/routes';
import { Cipher } from './platform/cipher';
import type { Clock } from './platform/clock';
import type { Store } from './platform/database/database';
import { DueWorker } from './platform/due-worker';
import { Health } from './platform/health';
import type { Host } from './platform/host';
import { Api } from './platform/http/api';
import { createHttpServer, type HttpSettings } from './platform/http/server';
import { Sockets } from './platform/http/sockets';
import { checkInstallation, watchForRotation } from './platform/installation';
import { restoreStanding } from './privacy/erase';
import { recordShowing } from './privacy/legal/texts';
import { registerPrivacy } from './privacy/routes';
import { sealPlainData } from './privacy/seal-plain-data';
import { registerRestaurants } from './restaurants/routes';
import type { TeamServices } from './restaurants/team/team';
import { rideDispatch } from './rides/dispatching';
import { recordTracks } from './rides/meter';
import { registerRides } from './rides/routes';
import { registerSupport } from './support/routes';
import { registerTariff } from './tariff/routes';
import { TariffCache } from './tariff/tariff';

export interface AppOptions
  extends
    HttpSettings,
    Pick<NoticeServices, 'smsGateway'>,
    Pick<SignInServices, 'countries' | 'codeSender' | 'codesPerCountryAndHour'> {
  store: Store;
  /** Encrypts what the database holds of people. It is never stored there. */
  key: string;
  /** The key that `moto key rotate` moves the database to. */
  newKey?: string | undefined;
  clock: Clock;
  log: Logger;
  geo: Geo;
  gateway: CardGateway | undefined;
  calls: CallSettings;
  demo: DemoTown | null;
}

export type Services = SignInServices & NoticeServices & TeamServices & BookingServices & CallBackServices;

export interface App extends Host {
  services: Services;
}

function createServices(options: AppOptions): Services {
  const { store, key, clock, log, geo, gateway, calls, countries, codeSender, codesPerCountryAndHour } = options;
  return {
    ...{
      db: store.db,
      transaction: store.transaction,
      bus: store.bus,
      cipher: new Cipher(key, options.newKey),
      clock,
      log,
    },
    ...{ geo: withGuardedRouter(geo, log), gateway, calls, countries, codeSender, codesPerCountryAndHour },
    smsGateway: options.smsGateway,
    tariffs: new TariffCache(store.bus),
    onAccountCreated: restoreStanding,
    onLegalShown: recordShowing,
    signOutListeners: [endShiftAtSignOut, endDutyAtSignOut],
    onMemberRemoved: endCallsOfMember,
    onCallBack: recordCallBack,
    hasBlocked,
    // Money first: dispatch frees a driver only when no cash is left to confirm.
    // The books come last, since they lock shared accounts.
    jobListeners: [
      followJobWithMoney,
      followJobWithDispatch,
      followJobWithMarker,
      followJobWithCalls,
      followOrderWithSms,
      followJobWithBooks,
    ],
    jobKinds: { order: orderDispatch, ride: rideDispatch },
  };
}

/** Wires every feature. The caller listens, starts due work, and closes the store after `http`. */
export async function buildApp(options: AppOptions): Promise<App> {
  const s = createServices(options);
  await checkInstallation(s, options.demo !== null);
  await sealPlainData(s);

  const http = await createHttpServer(s.log, options);
  const authenticate = createAuthenticator(s);
  const sockets = new Sockets(http, s, authenticate);
  const host: Host = {
    http,
    sockets,
    api: new Api(http, s, authenticate, sockets),
    due: new DueWorker(s),
    health: new Health(http, s),
  };

  host.api.route('GET /health', async () => {
    await host.health.check();
    return { ok: true as const };
  });
  host.api.route('GET /service', () => ({
    now: s.clock.now().toISOString(),
    demo: options.demo,
    sentryDsn: options.sentryDsn,
  }));

  registerTariff(host, s);
  registerAccounts(host, s);
  registerGeo(host, s);
  registerAddresses(host, s);
  registerRestaurants(host, s);
  registerDrivers(host, s, [(fix) => noticeArrival(s, fix), batchedFixListener((fixes) => recordTracks(s, fixes))]);
  registerApplications(host, s);
  registerSupport(host, s);
  registerPayments(host, s);
  registerCalls(host, s);
  registerOrderSms(host, s);
  registerFeedback(host, s);
  registerChat(host, s);
  registerDispatch(host, s);
  registerOrders(host, s);
  registerRides(host, s);
  registerAttempts(host, s);
  registerBooks(host, s);
  registerDesk(host, s);
  registerPrivacy(host, s);

  await host.due.scheduleSweeps();
  // Due work winds down while the last requests do, so that the two waits do not add up.
  http.addHook('preClose', (done) => {
    void host.due.stop();
    done();
  });
  http.addHook('onClose', () => host.due.stop());
  const stopWatching = watchForRotation(s);
  http.addHook('onClose', (_http, done) => {
    stopWatching();
    done();
  });
  return { ...host, services: s };
}
