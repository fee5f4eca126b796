import { DAY } from '@moto/contract/policy';
import type { SignInServices } from '../accounts/services';
import { admitToJob } from '../desk/impartiality';
import type { AgentRequest } from '../desk/record';
import type { Job } from '../jobs/tables';
import type { Host } from '../platform/host';
import { wholeList } from '../platform/paging';
import { departureOf, suspendDeparted } from './departed-drivers';
import { deletionEffects, ERASE_IDLE, eraseAccount, eraseIfIdle, scheduleIdleErasures } from './erase';
import { exportData } from './export';
import { personalData, type PrivacyServices } from './features';
import { registerLegal } from './legal/routes';
import { looksAt } from './looks';
import { registerNumberChanges } from './numbers/routes';
import { openSeals } from './seals';

export function registerPrivacy(host: Host, s: PrivacyServices & SignInServices): void {
  const { api, due } = host;
  registerNumberChanges(host, s);
  registerLegal(host, s);

  api.route('GET /me/looks', async ({ caller }) => wholeList(await looksAt(s, caller.id)));
  api.route('GET /me/deletion', ({ caller }) => deletionEffects(s, caller.id));
  api.route('GET /me/export', ({ caller }) => exportData(s, caller.id));
  api.route('DELETE /me', async ({ caller }) => {
    await eraseAccount(s, caller.id);
    return {};
  });

  const admit = ({ caller, params }: AgentRequest): Promise<Job> => admitToJob(s, caller.id, params.id);
  api.route('GET /desk/jobs/:id/seal', async (request) => departureOf(s, await admit(request)));
  api.route('POST /desk/jobs/:id/suspend-departed', async (request) => {
    const job = await admit(request);
    await suspendDeparted(s, request.caller.id, job, request.body.reason);
    return departureOf(s, job);
  });
  api.route('POST /desk/jobs/:id/seal', async (request) =>
    wholeList(await openSeals(s, request.caller.id, (await admit(request)).id, request.body.reason)),
  );

  due.every('privacy.find-idle-accounts', DAY, () => scheduleIdleErasures(s));
  due.on(ERASE_IDLE, (userId) => eraseIfIdle(s, userId));
  for (const [feature, { expire }] of Object.entries(personalData))
    if (expire) due.every(`${feature}.forget-old-data`, expire.everyMs, () => expire.run(s));
}
