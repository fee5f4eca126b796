import { accountOf, type AccountRef } from '../ledger/accounts';
import type { Host } from '../platform/host';
import type { Caller } from '../platform/http/caller';
import type { Platform } from '../platform/platform';
import { memberRestaurant } from '../restaurants/members';
import { exportStatement } from './statement-export';
import { entriesOf, linesOfJob, periodOf, statementOf } from './statements';

/** A restaurant's and a driver's own statements. The managers' routes are the desk's. */
export function registerBooks({ api }: Host, s: Platform): void {
  async function ownAccount(caller: Caller, query: object): Promise<AccountRef> {
    if (caller.role === 'driver') return accountOf('driver', caller.id);
    return accountOf('restaurant', (await memberRestaurant(s, { caller, query }, 'owner')).id);
  }

  api.route('GET /partner/statement/orders/:id', async ({ caller, params, query }) => ({
    lines: await linesOfJob(s, (await ownAccount(caller, query)).key, params.id),
  }));
  for (const role of ['partner', 'driver'] as const) {
    api.route(`GET /${role}/statement`, async ({ caller, query }) =>
      statementOf(s, (await ownAccount(caller, query)).key, periodOf(s, query)),
    );
    api.route(`GET /${role}/statement/entries`, async ({ caller, query }) =>
      entriesOf(s, (await ownAccount(caller, query)).key, periodOf(s, query), query),
    );
    api.route(`GET /${role}/statement/export`, async ({ caller, query, reply }) =>
      exportStatement(s, await ownAccount(caller, query), query, reply),
    );
  }
}
