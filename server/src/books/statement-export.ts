import { ledgerLine, type LedgerLine, type StatementEntry, type StatementFile } from '@moto/contract/ledger';
import { ledgerWords } from '@moto/contract/ledger-words';
import type { FastifyReply } from 'fastify';
import type { AccountRef } from '../ledger/accounts';
import { totalOf } from '../payments/amounts';
import { inCity } from '../platform/local-time';
import type { Platform } from '../platform/platform';
import type { Row } from '../platform/spreadsheet';
import { asDownload, BATCH_SIZE, tableFile, type FileBody } from './files';
import { entriesOf, periodOf, statementOf } from './statements';

const headingsIn = {
  en: { first: ['Date', 'Code'], balance: 'Balance' },
  tr: { first: ['Tarih', 'Kod'], balance: 'Bakiye' },
};

const transferLines = ledgerLine.extract(['hand_in', 'payout', 'settled_before']).options;
const restaurantLines: LedgerLine[] = ['food', 'cancelled_food', 'commission', 'refund', 'commission_returned'];
const driverLines: LedgerLine[] = ['courier_pay', 'tips', 'fares', 'fare_share', 'unpaid', 'cash'];

/** A row for each entry, with each kind of earning and deduction in a column of its own, and a running balance. */
export async function exportStatement(
  s: Platform,
  account: AccountRef,
  { format, language, ...asked }: StatementFile,
  reply: FastifyReply,
): Promise<FileBody> {
  const period = periodOf(s, asked);
  const words = ledgerWords[language];
  const columns = [...(account.kind === 'driver' ? driverLines : restaurantLines), ...transferLines];
  let balanceKurus = (await statementOf(s, account.key, period)).openingKurus;
  const totals = new Map<LedgerLine, number>();

  function rowOf({ at, job, lines }: StatementEntry): Row {
    balanceKurus += totalOf(lines, 'amountKurus');
    for (const { line, amountKurus } of lines) totals.set(line, (totals.get(line) ?? 0) + amountKurus);
    const amounts = columns.map((column) => ({ kurus: lines.find(({ line }) => line === column)?.amountKurus ?? 0 }));
    const cityTime = inCity(new Date(at)).toISOString().slice(0, 16).replace('T', ' ');
    return [cityTime, job?.code ?? '', ...amounts, { kurus: balanceKurus }];
  }

  async function* batches(): AsyncGenerator<Row[]> {
    yield [[period.from, words.opening, ...columns.map(() => ''), { kurus: balanceKurus }]];
    let cursor: string | undefined;
    do {
      const page = await entriesOf(s, account.key, period, { cursor, limit: BATCH_SIZE, oldestFirst: true });
      yield page.items.map(rowOf);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    const sums = columns.map((column) => ({ kurus: totals.get(column) ?? 0 }));
    yield [[period.to, words.closing, ...sums, { kurus: balanceKurus }]];
  }

  const { first, balance } = headingsIn[language];
  const headings = [...first, ...columns.map((line) => words[line]), balance];
  const body = await tableFile({ headings, widths: headings.map(() => 22), batches: batches() }, format, language);
  return asDownload(reply, 'statement', period, format, body);
}
