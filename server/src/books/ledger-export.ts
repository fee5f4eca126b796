import { Readable } from 'node:stream';
import type { AccountKind, LedgerLine } from '@moto/contract/ledger';
import { writePrice } from '@moto/contract/menu-prices';
import { and, between, eq, lt, sql, sum } from 'drizzle-orm';
import { jobs } from '../jobs/tables';
import { ledgerAccounts, ledgerDays, ledgerEntries, ledgerPostings } from '../ledger/tables';
import type { Platform } from '../platform/platform';
import type { Row } from '../platform/spreadsheet';
import { ownerFields, ownerName, type Owner } from './balances';
import { BATCH_SIZE, tableFile, type FileBody } from './files';
import type { Period } from './statements';

interface Amount {
  account: { id: string; kind: AccountKind } & Owner;
  amountKurus: number;
}

interface ExportedPosting extends Amount {
  entry: number;
  at: Date;
  day: string;
  jobCode: string | null;
  line: LedgerLine;
}

const account = { id: ledgerAccounts.id, kind: ledgerAccounts.kind, ...ownerFields };

/**
 * All customers' credit shows as one account, since a label for each would link one customer's jobs. Only the letters
 * and digits of a name are kept, so that no name can break a journal's syntax.
 */
function labelOf(s: Platform, { id, kind, ...owner }: Amount['account']): string {
  if (kind !== 'restaurant' && kind !== 'driver') return kind;
  return `${kind}:${[...(ownerName(s, owner)?.match(/[\p{L}\p{N}]+/gu) ?? []), id.slice(0, 8)].join(' ')}`;
}

/** Each batch holds whole entries, oldest first. */
async function* postingsIn(s: Platform, { from, to }: Period): AsyncGenerator<ExportedPosting[]> {
  const { day, seq } = ledgerEntries;
  let last: ExportedPosting | undefined;
  do {
    const entries = s.db
      .select()
      .from(ledgerEntries)
      .where(and(between(day, from, to), last && sql`(${day}, ${seq}) > (${last.day}, ${last.entry})`))
      .orderBy(day, seq)
      .limit(BATCH_SIZE)
      .as('entries');
    const { entry, line, amountKurus } = ledgerPostings;
    const batch: ExportedPosting[] = await s.db
      .select({ entry, line, amountKurus, account, at: entries.at, day: entries.day, jobCode: jobs.code })
      .from(entries)
      .innerJoin(ledgerPostings, eq(entry, entries.seq))
      .innerJoin(ledgerAccounts, eq(ledgerAccounts.id, ledgerPostings.accountId))
      .leftJoin(jobs, eq(jobs.id, entries.jobId))
      .orderBy(entries.day, entry, ledgerAccounts.kind, line);
    yield batch;
    last = batch.at(-1);
  } while (last);
}

async function* rowsIn(s: Platform, period: Period): AsyncGenerator<Row[]> {
  for await (const batch of postingsIn(s, period)) {
    yield batch.map((posting) => {
      const { entry, at, day, jobCode, amountKurus, line } = posting;
      return [entry, at.toISOString(), labelOf(s, posting.account), jobCode ?? '', amountKurus, line, day];
    });
  }
}

const journalLine = (s: Platform, posting: Amount): string =>
  `    ${labelOf(s, posting.account)}  ${writePrice(posting.amountKurus, '.')} TRY`;

/** It opens with the balances from before the period, so that hledger's closing balances are ours. */
async function* journalOf(s: Platform, period: Period): AsyncGenerator<string> {
  const opening = await s.db
    .select({ account, amountKurus: sum(ledgerDays.amountKurus).mapWith(Number) })
    .from(ledgerAccounts)
    .innerJoin(ledgerDays, and(eq(ledgerDays.accountId, ledgerAccounts.id), lt(ledgerDays.day, period.from)))
    .groupBy(ledgerAccounts.id);
  yield [
    'commodity 1000.00 TRY',
    '',
    `${period.from} Opening balances`,
    ...opening.map((amount) => journalLine(s, amount)),
    '',
  ].join('\n');
  for await (const batch of postingsIn(s, period)) {
    const lines = batch.map((posting, index) => {
      const { entry, day, jobCode, line } = posting;
      const heading = entry === batch[index - 1]?.entry ? '' : `\n${day} (${entry}) ${jobCode ?? line}\n`;
      return `${heading}${journalLine(s, posting)}  ; line:${line}\n`;
    });
    yield lines.join('');
  }
}

export async function exportLedger(s: Platform, period: Period, format: 'csv' | 'xlsx' | 'journal'): Promise<FileBody> {
  if (format === 'journal') return Readable.from(journalOf(s, period));
  const headings = ['entry', 'at', 'account', 'jobCode', 'amountKurus', 'line', 'day'];
  return tableFile({ headings, widths: [10, 26, 44, 10, 14, 22, 12], batches: rowsIn(s, period) }, format, 'en');
}
