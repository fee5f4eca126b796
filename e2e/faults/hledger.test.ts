import { execFileSync } from 'node:child_process';
import { DAY } from '@moto/contract/policy';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { ledgerAccounts } from '../../server/src/ledger/tables';
import { totalsBy } from '../../server/src/testing/books';
import { orderUpTo, rideUpTo } from '../../server/src/testing/journeys';
import { startServer } from '../../server/src/testing/server';

test('hledger accepts the journal and finds our balances, whatever day it starts on', async () => {
  const server = await startServer();
  const manager = await server.agent();
  await manager.call('POST /desk/tariff', { body: { commissionPercent: 12.5, fareSharePercent: 20 } });
  const partner = await server.partner({ name: 'Şişçi  Ali; (Çarşı): 5 TRY\n2027-01-01 x' });
  const { params, customer } = await orderUpTo(server, 'delivered', { partner, cash: true });
  await manager.call('POST /desk/jobs/:id/remedy', {
    params,
    body: { remedy: 'refund', amountKurus: 12_000, borneBy: 'restaurant' },
  });
  await server.advance(DAY);
  const { driver } = await rideUpTo(server, 'completed', { customer });
  await orderUpTo(server, 'delivered', { partner, driver });
  const [account] = (await manager.call('GET /desk/ledger/accounts')).items;
  // More entries than the export reads at a time.
  for (let amountKurus = 1000; amountKurus > 740; amountKurus--) {
    await manager.call('POST /desk/ledger/accounts/:id/transfers', {
      params: account!,
      body: { kind: 'payout', amountKurus },
    });
  }

  const accounts = await server.s.db.select().from(ledgerAccounts);
  const ours = totalsBy(
    accounts.map(({ id, kind, balanceKurus }) => [
      /driver|restaurant/.test(kind) ? `${kind}:${id.slice(0, 8)}` : kind,
      balanceKurus,
    ]),
  );
  expect(Object.keys(ours)).toHaveLength(7);
  for (const from of ['2027-03-01', '2027-03-03']) {
    const input = await (await manager.send('GET /desk/ledger/export', { query: { from, format: 'journal' } })).text();
    const env = { ...process.env, LC_ALL: 'C.UTF-8' };
    const report = execFileSync('hledger', ['--file=-', 'balance', '--no-total', '--output-format=csv'], {
      input,
      env,
    });
    const { data } = Papa.parse<any>(String(report), { header: true, skipEmptyLines: true });
    expect(
      totalsBy(data.map((row) => [row.account.replace(/:.* /, ':'), Math.round(parseFloat(row.balance) * 100)])),
    ).toEqual(ours);
  }
});
