import type { OfferServices } from '../../dispatch/offering';
import type { Host } from '../../platform/host';
import { wholeList } from '../../platform/paging';
import { transact } from '../../platform/platform';
import { pauseService, pauseState, resumeService } from '../../tariff/pause';
import { admitToJob } from '../impartiality';
import { record } from '../record';
import { couriersNow } from './couriers';
import { cityJobs, countJobs } from './jobs';
import { candidatesFor, offerJob } from './offers';
import { restaurantsNotAnswering } from './restaurants';

export function registerCity({ api }: Host, s: OfferServices): void {
  api.route('GET /desk/city', async ({ caller }) => {
    const [jobs, couriers, notAnswering] = await Promise.all([
      countJobs(s),
      couriersNow(s),
      restaurantsNotAnswering(s, caller.id),
    ]);
    return { jobs, couriers, notAnswering };
  });
  api.route('GET /desk/city/jobs', ({ caller, query }) => cityJobs(s, caller.id, query));

  api.route('GET /desk/jobs/:id/couriers', async ({ caller, params }) => {
    const job = await admitToJob(s, caller.id, params.id);
    return wholeList(await candidatesFor(s, job));
  });
  api.route('POST /desk/jobs/:id/offer', async ({ caller, params, body }) => {
    await offerJob(s, caller.id, params.id, body.courierId);
    return {};
  });

  api.route('PUT /desk/pause', ({ caller, body }) =>
    transact(s, async (tx) => {
      await pauseService(tx, body.message);
      await record(tx, caller.id, 'service.pause', null);
      return pauseState(tx);
    }),
  );
  api.route('DELETE /desk/pause', ({ caller }) =>
    transact(s, async (tx) => {
      await resumeService(tx);
      await record(tx, caller.id, 'service.resume', null);
      return pauseState(tx);
    }),
  );
}
