import type { LineRules } from '../accounts/phones/parse';
import type { DispatchServices } from '../dispatch/services';
import { drivers } from '../drivers/tables';
import type { GeoServices } from '../geo/geo';
import { jobs } from '../jobs/tables';
import type { Host } from '../platform/host';
import type { TeamServices } from '../restaurants/team/team';
import { registerAccountTools } from './account-routes';
import { registerAgents } from './agent-routes';
import { registerCases } from './case-routes';
import { casesFor, countCases } from './cases';
import { registerCity } from './city/routes';
import { registerDriverFiles } from './driver-routes';
import { driversFor } from './drivers';
import { registerStuckJobs } from './job-routes';
import { stuckJobsFor } from './jobs';
import { registerLedger } from './ledger-routes';
import { registerCategoryTools, registerRestaurantTools } from './restaurant-routes';
import { registerTariffChanges } from './tariff-routes';

export function registerDesk(host: Host, s: TeamServices & DispatchServices & GeoServices & LineRules): void {
  host.api.route('GET /desk/counts', async ({ caller }) => ({
    escalations: await countCases(s, casesFor(caller.id, 'all')),
    applications: await s.db.$count(drivers, driversFor(caller.id, 'waiting')),
    jobs: await s.db.$count(jobs, stuckJobsFor(caller.id)),
  }));
  registerCity(host, s);
  registerCases(host, s);
  registerStuckJobs(host, s);
  registerDriverFiles(host, s);
  registerAccountTools(host, s);
  registerRestaurantTools(host, s);
  registerCategoryTools(host, s);
  registerAgents(host, s);
  registerTariffChanges(host, s);
  registerLedger(host, s);
}
