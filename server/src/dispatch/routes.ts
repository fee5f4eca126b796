import type { DriverJob } from '@moto/contract/driving';
import { SECOND } from '@moto/contract/policy';
import { goOffline, goOnline } from '../drivers/presence';
import { reportCash } from '../payments/cash';
import { onlyRow } from '../platform/database/database';
import { publish } from '../platform/events';
import type { Host } from '../platform/host';
import { transact } from '../platform/platform';
import { Problem } from '../platform/problem';
import { driverHome, driverJobs, pastJobs } from './driver-home';
import { handBack } from './hand-backs';
import { acceptOffer, declineOffer, withdrawOfferTo } from './offers';
import { ADVANCE, advanceSearch } from './search';
import type { DispatchServices } from './services';
import { watchAssignedJobs } from './watch';

export function registerDispatch({ api, sockets, due, health }: Host, s: DispatchServices): void {
  api.route('GET /driver/me', ({ caller }) => driverHome(s, caller.id));
  api.route('GET /driver/jobs', ({ caller, query }) => pastJobs(s, caller.id, query));
  api.route('POST /driver/online', async ({ caller, body: { online, lat, lng } }) => {
    if (online) {
      await goOnline(s, caller.id, lat === undefined || lng === undefined ? undefined : { lat, lng });
    } else {
      await goOffline(s, caller.id);
      await withdrawOfferTo(s, caller.id);
    }
    return driverHome(s, caller.id);
  });

  const answers = [
    ['POST /driver/offers/:id/accept', acceptOffer],
    ['POST /driver/offers/:id/decline', declineOffer],
    ['POST /jobs/:id/hand-back', handBack],
  ] as const;
  for (const [route, answer] of answers) {
    api.route(route, async ({ caller, params }) => {
      await answer(s, caller.id, params.id);
      return driverHome(s, caller.id);
    });
  }
  sockets.on('offer.decline', 'driver', (caller, { id }) => declineOffer(s, caller.id, id));
  sockets.on('offer.accept', 'driver', (caller, { id }) =>
    acceptOffer(s, caller.id, id).catch((error: unknown) => {
      if (!(error instanceof Problem)) throw error;
      publish(s, caller.id, 'offer.expired', { id });
    }),
  );

  async function answerForCash(driverId: string, jobId: string, paid: boolean): Promise<DriverJob> {
    await transact(s, (tx) => reportCash(tx, jobId, driverId, paid));
    return onlyRow(await driverJobs(s, driverId, [jobId]));
  }
  api.route('POST /jobs/:id/cash-collected', ({ caller, params }) => answerForCash(caller.id, params.id, true));
  api.route('POST /jobs/:id/not-paid', ({ caller, params }) => answerForCash(caller.id, params.id, false));

  due.on(ADVANCE, (jobId) => advanceSearch(s, jobId));
  due.every('dispatch.watch', 10 * SECOND, () => watchAssignedJobs(s, health.availableSince));
}
