import { DAY } from '@moto/contract/policy';
import type { SignInServices } from '../accounts/services';
import { partiesOf, requireOutsider } from '../desk/impartiality';
import type { AgentRequest } from '../desk/record';
import { findJob } from '../jobs/jobs';
import type { Host } from '../platform/host';
import { wholeList } from '../platform/paging';
import { orNotFound } from '../platform/problem';
import { deletionEffects, ERASE_IDLE, eraseAccount, eraseIfIdle, scheduleIdleErasures } from './erase';
import { exportData } from './export';
import { personalData, type PrivacyServices } from './features';
import { registerLegal } from './legal/routes';
import { looksAt } from './looks';
import { registerNumberChanges } from './numbers/routes';
import { hasSeal, openSeals } from './seals';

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

  async function admit({ caller, params }: AgentRequest): Promise<string> {
    requireOutsider(caller.id, ...partiesOf(orNotFound(await findJob(s, params.id))));
    return params.id;
  }
  api.route('GET /desk/jobs/:id/seal', async (request) => ({ sealed: await hasSeal(s, await admit(request)) }));
  api.route('POST /desk/jobs/:id/seal', async (request) =>
    wholeList(await openSeals(s, request.caller.id, await admit(request), request.body.reason)),
  );

  due.every('privacy.find-idle-accounts', DAY, () => scheduleIdleErasures(s));
  due.on(ERASE_IDLE, (userId) => eraseIfIdle(s, userId));
  for (const [feature, { expire }] of Object.entries(personalData))
    if (expire) due.every(`${feature}.forget-old-data`, expire.everyMs, () => expire.run(s));
}
