import type { DispatchServices } from '../../dispatch/services';
import type { Host } from '../../platform/host';
import { transact } from '../../platform/platform';
import { pauseService, pauseState, resumeService } from '../../tariff/pause';
import { record } from '../record';
import { couriersNow } from './couriers';
import { cityJobs, countJobs } from './jobs';
import { restaurantsNotAnswering } from './restaurants';

export function registerCity({ api }: Host, s: DispatchServices): void {
  api.route('GET /desk/city', async ({ caller }) => {
    const [jobs, couriers, notAnswering] = await Promise.all([
      countJobs(s),
      couriersNow(s),
      restaurantsNotAnswering(s, caller.id),
    ]);
    return { jobs, couriers, notAnswering };
  });
  api.route('GET /desk/city/jobs', ({ caller, query }) => cityJobs(s, caller.id, query));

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
