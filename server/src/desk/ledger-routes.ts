import { accountById, balancesByKind, exportBalances, listAccounts } from '../books/balances';
import { asDownload } from '../books/files';
import { exportLedger } from '../books/ledger-export';
import { exportStatement } from '../books/statement-export';
import { entriesOf, periodOf, statementOf, summaryOf } from '../books/statements';
import { recordTransfer, reverseTransfer, transferExists } from '../books/transfers';
import type { Host } from '../platform/host';
import { wholeList } from '../platform/paging';
import { transact, type Platform } from '../platform/platform';
import { record, recordChange } from './record';

export function registerLedger({ api }: Host, s: Platform): void {
  api.route('GET /desk/ledger/summary', ({ query }) => summaryOf(s, periodOf(s, query)));
  api.route('GET /desk/ledger/balances', async () => wholeList(await balancesByKind(s)));
  api.route('GET /desk/ledger/balances/export', async ({ query, reply }) =>
    asDownload(reply, 'balances', periodOf(s, {}), query.format, await exportBalances(s, query)),
  );
  api.route('GET /desk/ledger/export', async ({ caller, query, reply }) => {
    const period = periodOf(s, query);
    const body = await exportLedger(s, period, query.format);
    await record(s, caller.id, 'ledger.export', null);
    return asDownload(reply, 'ledger', period, query.format, body);
  });

  api.route('GET /desk/ledger/accounts', ({ query }) => listAccounts(s, query));
  api.route('GET /desk/ledger/accounts/:id', ({ params }) => accountById(s, params.id));
  api.route('GET /desk/ledger/accounts/:id/statement', async ({ params, query }) =>
    statementOf(s, (await accountById(s, params.id)).key, periodOf(s, query)),
  );
  api.route('GET /desk/ledger/accounts/:id/statement/entries', async ({ params, query }) =>
    entriesOf(s, (await accountById(s, params.id)).key, periodOf(s, query), query),
  );
  api.route('GET /desk/ledger/accounts/:id/statement/export', async ({ params, query, reply }) =>
    exportStatement(s, await accountById(s, params.id), query, reply),
  );

  api.creates('POST /desk/ledger/accounts/:id/transfers', {
    create: ({ caller, params, body }, id) =>
      transact(s, async (tx) => {
        const account = await recordTransfer(tx, id, params.id, body);
        await recordChange(tx, caller.id, `ledger.${body.kind}`, account.ownerId ?? account.id);
        return { id };
      }),
    replay: async (_request, id) => ((await transferExists(s, id)) ? { id } : undefined),
  });
  api.route('POST /desk/ledger/transfers/:id/reverse', async ({ caller, params }) => {
    await transact(s, async (tx) => {
      const account = await reverseTransfer(tx, params.id);
      if (account) await recordChange(tx, caller.id, 'ledger.reverse', account.ownerId ?? account.id);
    });
    return {};
  });
}
