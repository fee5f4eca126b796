import { policy, SECOND } from '@moto/contract/policy';
import type { SignOutListener } from '../accounts/services';
import { driverById, goOffline, goOnline } from '../drivers/presence';
import { after } from '../platform/clock';
import { onlyRow } from '../platform/database/database';
import { publish } from '../platform/events';
import type { Host } from '../platform/host';
import type { Platform } from '../platform/platform';
import { Problem } from '../platform/problem';
import { answerForCash } from './cash';
import { driverHome, driverJobs, pastJobs } from './driver-home';
import { handBack } from './hand-backs';
import type { OfferServices } from './offering';
import { acceptOffer, declineOffer, withdrawOfferTo } from './offers';
import { createQueue } from './queue';
import { ADVANCE, advanceSearch } from './search';
import { tapOf } from './taps';
import { SERVE_QUEUE, wakeQueue } from './wake';
import { watchAssignedJobs } from './watch';

async function endShift(s: Platform, driverId: string): Promise<void> {
  await goOffline(s, driverId);
  await withdrawOfferTo(s, driverId);
}

/** A driver who has been heard since they signed out is at work on another phone. */
export const endShiftAtSignOut: SignOutListener = async (s, { id, role }, at) => {
  if (role !== 'driver') return;
  const { lastSeenAt } = await driverById(s, id);
  if (!lastSeenAt || lastSeenAt <= after(at, policy.matching.seenWithinMs)) await endShift(s, id);
};

export function registerDispatch({ api, sockets, due, health }: Host, s: OfferServices): void {
  api.route('GET /driver/me', ({ caller }) => driverHome(s, caller.id));
  api.route('GET /driver/jobs', ({ caller, query }) => pastJobs(s, caller.id, query));
  api.route('POST /driver/online', async ({ caller, body: { online, lat, lng, accuracyM } }) => {
    if (online) {
      await goOnline(s, caller.id, lat === undefined || lng === undefined ? undefined : { lat, lng }, accuracyM);
      await wakeQueue(s, caller.id);
    } else {
      await endShift(s, caller.id);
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

  const cashAnswers = [
    ['POST /jobs/:id/cash-collected', 'cash'],
    ['POST /jobs/:id/card-collected', 'terminal'],
    ['POST /jobs/:id/not-paid', 'unpaid'],
  ] as const;
  for (const [route, collection] of cashAnswers) {
    api.route(route, async ({ caller, params, body }) => {
      await answerForCash(s, params.id, tapOf(s, caller.id, body), collection);
      return onlyRow(await driverJobs(s, caller.id, [params.id]));
    });
  }

  due.on(SERVE_QUEUE, createQueue(s));
  due.on(ADVANCE, (jobId) => advanceSearch(s, jobId));
  due.every('dispatch.watch', 10 * SECOND, () => watchAssignedJobs(s, health.availableSince));
}
