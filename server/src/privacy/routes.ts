import { DAY, HOUR } from '@moto/contract/policy';
import type { Host } from '../platform/host';
import { eraseAccount } from './erase';
import { exportData, type ExportServices } from './export';
import { forgetPositions, forgetUnusedCards } from './retention';

export function registerPrivacy({ api, due }: Host, s: ExportServices): void {
  api.route('GET /me/export', ({ caller }) => exportData(s, caller.id));
  api.route('DELETE /me', async ({ caller }) => {
    await eraseAccount(s, caller.id);
    return {};
  });

  due.every('privacy.forget-positions', HOUR, () => forgetPositions(s));
  due.every('privacy.forget-unused-cards', DAY, () => forgetUnusedCards(s));
}
