import { HOUR } from '@moto/contract/policy';
import type { RideView } from '@moto/contract/rides';
import { takeDriverStep } from '../dispatch/late-steps';
import type { BookingServices } from '../dispatch/services';
import { tapOf } from '../dispatch/taps';
import { jobsOf, personalSideOf } from '../jobs/jobs';
import { visitOf } from '../payments/provider';
import type { Host } from '../platform/host';
import { pageOf } from '../platform/paging';
import { orNotFound } from '../platform/problem';
import { waiveUndecidedFares } from './fare-review';
import { completeRide } from './meter';
import { findRide, loadRide, loadRides } from './queries';
import { estimateRide, requestRide } from './request';
import { arrive, cancelRide, startTrip } from './steps';
import { driverView, passengerView } from './views';

const steps = [
  ['POST /rides/:id/arrive', arrive],
  ['POST /rides/:id/start', startTrip],
  ['POST /rides/:id/complete', completeRide],
  ['POST /rides/:id/cancel', cancelRide],
] as const;

export function registerRides({ api, due }: Host, s: BookingServices): void {
  async function viewFor(userId: string, id: string): Promise<RideView> {
    const row = await loadRide(s, id);
    return orNotFound(personalSideOf(row.job, userId)) === 'customer' ? passengerView(s, row) : driverView(s, row);
  }

  api.route('POST /rides/estimate', ({ body }) => estimateRide(s, body));
  api.creates('POST /rides', {
    async create({ caller, body, reply }, id) {
      await requestRide(s, caller.id, id, body, visitOf(reply));
      return passengerView(s, await loadRide(s, id));
    },
    replay: (_request, id) => findRide(s, id).then((row) => row && passengerView(s, row)),
  });
  api.route('GET /rides', async ({ caller, query }) => {
    const rows = await loadRides(s, jobsOf(caller.id, 'customer', query), query.limit + 1);
    return pageOf(
      rows.map((row) => passengerView(s, row)),
      query,
    );
  });
  api.route('GET /rides/:id', ({ caller, params }) => viewFor(caller.id, params.id));
  for (const [route, take] of steps) {
    api.route(route, async ({ caller, params, body }) => {
      await takeDriverStep(s, params.id, tapOf(s, caller.id, body), take);
      return viewFor(caller.id, params.id);
    });
  }
  due.every('rides.waive-undecided-fares', HOUR, () => waiveUndecidedFares(s));
}
