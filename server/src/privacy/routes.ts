import type { Host } from '../platform/host';
import { eraseAccount } from './erase';
import { exportData } from './export';
import { personalData, type PrivacyServices } from './features';

export function registerPrivacy({ api, due }: Host, s: PrivacyServices): void {
  api.route('GET /me/export', ({ caller }) => exportData(s, caller.id));
  api.route('DELETE /me', async ({ caller }) => {
    await eraseAccount(s, caller.id);
    return {};
  });

  for (const [feature, { expire }] of Object.entries(personalData))
    if (expire) due.every(`${feature}.forget-old-data`, expire.everyMs, () => expire.run(s));
}
