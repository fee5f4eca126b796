import type { List } from '@moto/contract/common';
import {
  ledgerLine,
  type AskedPeriod,
  type BooksSummary,
  type LedgerLine,
  type Statement,
  type StatementEntry,
} from '@moto/contract/ledger';
import { and, asc, between, desc, eq, gte, sql, sum, type SQL } from 'drizzle-orm';
import { jobs } from '../jobs/tables';
import { postedBy } from '../ledger/post';
import { ledgerAccounts, ledgerDays, ledgerEntries, ledgerPostings } from '../ledger/tables';
import { totalOf } from '../payments/amounts';
import { businessDate } from '../platform/local-time';
import { cursorId, pageOf, type Page } from '../platform/paging';
import type { Platform } from '../platform/platform';
import { Problem } from '../platform/problem';

// The ledger counts debits as positive. Statements are read from the account holder's side, so they turn the sign.

export interface Period {
  from: string;
  to: string;
}

interface DayTotal {
  day: string;
  line: LedgerLine;
  amountKurus: number;
  count: number;
}

export function periodOf(s: Platform, asked: AskedPeriod): Period {
  const { to = businessDate(s.clock.now()), from = to } = asked;
  if (from > to) throw new Problem('period_reversed');
  return { from, to };
}

/** One statement reads the balance and the days since `from`, so that a job ending meanwhile is in both or in neither. */
async function totalsSince(
  s: Platform,
  accounts: SQL,
  from: string,
): Promise<{ balanceKurus: number; days: DayTotal[] }> {
  const held = s.db
    .select({
      ids: sql`array_agg(${ledgerAccounts.id})`.as('ids'),
      balanceKurus: sql`coalesce(-sum(${ledgerAccounts.balanceKurus}), 0)`.mapWith(Number).as('balance'),
    })
    .from(ledgerAccounts)
    .where(accounts)
    .as('held');
  const rows = await s.db
    .select({
      balanceKurus: held.balanceKurus,
      day: ledgerDays.day,
      line: ledgerDays.line,
      amountKurus: sql`-sum(${ledgerDays.amountKurus})`.mapWith(Number),
      count: sum(ledgerDays.count).mapWith(Number),
    })
    .from(held)
    .leftJoin(ledgerDays, and(sql`${ledgerDays.accountId} = any(${held.ids})`, gte(ledgerDays.day, from)))
    .groupBy(sql`${held.balanceKurus}`, ledgerDays.day, ledgerDays.line);
  return {
    balanceKurus: rows[0]?.balanceKurus ?? 0,
    days: rows.flatMap(({ day, line, amountKurus, count }) => (day && line ? [{ day, line, amountKurus, count }] : [])),
  };
}

function byLine(days: DayTotal[]): Statement['lines'] {
  return ledgerLine.options.flatMap((line) => {
    const onLine = days.filter((total) => total.line === line);
    const amountKurus = totalOf(onLine, 'amountKurus');
    return amountKurus === 0 ? [] : [{ line, amountKurus, count: totalOf(onLine, 'count') }];
  });
}

export async function statementOf(s: Platform, accountKey: string, { from, to }: Period): Promise<Statement> {
  const { balanceKurus, days } = await totalsSince(s, eq(ledgerAccounts.key, accountKey), from);
  const lines = byLine(days.filter(({ day }) => day <= to));
  const openingKurus = balanceKurus - totalOf(days, 'amountKurus');
  return { from, to, openingKurus, lines, closingKurus: openingKurus + totalOf(lines, 'amountKurus'), balanceKurus };
}

/** The operator's own statement, without the lines that only say where its money is. What is left adds up to its income. */
export async function summaryOf(s: Platform, { from, to }: Period): Promise<BooksSummary> {
  const { days } = await totalsSince(s, eq(ledgerAccounts.kind, 'operator'), from);
  const income = days.filter(({ day, line }) => day <= to && line !== 'pending' && line !== 'settled_before');
  const daily = [...new Set(income.map(({ day }) => day))].sort().map((day) => {
    const onDay = income.filter((total) => total.day === day);
    const sales = onDay.filter(({ line }) => line === 'order_sales' || line === 'ride_sales');
    return { day, salesKurus: totalOf(sales, 'amountKurus'), incomeKurus: totalOf(onDay, 'amountKurus') };
  });
  return { from, to, lines: byLine(income), days: daily };
}

function inStatementOrder(lines: StatementEntry['lines']): StatementEntry['lines'] {
  return lines.toSorted((a, b) => ledgerLine.options.indexOf(a.line) - ledgerLine.options.indexOf(b.line));
}

/** Another restaurant's job has no lines on this account, exactly like one that does not exist. */
export async function linesOfJob(s: Platform, accountKey: string, jobId: string): Promise<StatementEntry['lines']> {
  const own = (await postedBy(s, 'jobId', jobId)).filter(
    ({ account, amountKurus }) => account.key === accountKey && amountKurus !== 0,
  );
  return inStatementOrder(own.map(({ line, amountKurus }) => ({ line, amountKurus: -amountKurus })));
}

export async function entriesOf(
  s: Platform,
  accountKey: string,
  { from, to }: Period,
  page: Page & { oldestFirst?: boolean },
): Promise<List<StatementEntry>> {
  const { entry, day, accountId, line, amountKurus } = ledgerPostings;
  const [order, beyond] = page.oldestFirst ? [asc, sql`>`] : [desc, sql`<`];
  const account = s.db.select({ id: ledgerAccounts.id }).from(ledgerAccounts).where(eq(ledgerAccounts.key, accountKey));
  const cursor = cursorId(page);
  const atCursor = (id: string): SQL =>
    sql`${s.db
      .select({ day, entry })
      .from(ledgerPostings)
      .innerJoin(ledgerEntries, eq(ledgerEntries.seq, entry))
      .where(and(eq(ledgerEntries.id, id), eq(accountId, account)))
      .limit(1)}`;
  const lines = sql<
    StatementEntry['lines']
  >`json_agg(json_build_object('line', ${line}, 'amountKurus', -${amountKurus}))`;
  const own = s.db
    .select({ day, entry, lines: lines.as('lines') })
    .from(ledgerPostings)
    .where(
      and(
        eq(accountId, account),
        between(day, from, to),
        cursor ? sql`(${day}, ${entry}) ${beyond} ${atCursor(cursor)}` : undefined,
      ),
    )
    .groupBy(day, entry)
    .orderBy(order(day), order(entry))
    .limit(page.limit + 1)
    .as('own');
  const { id, at, jobId, reverses } = ledgerEntries;
  const undone = sql`(select true from ledger_entries reversal where reversal.reverses = ${id})`;
  const rows = await s.db
    .select({
      id,
      at,
      job: { id: jobs.id, kind: jobs.kind, code: jobs.code },
      lines: own.lines,
      reversible: sql<boolean>`${jobId} is null and ${reverses} is null and ${undone} is null`,
    })
    .from(own)
    .innerJoin(ledgerEntries, eq(ledgerEntries.seq, own.entry))
    .leftJoin(jobs, eq(jobs.id, jobId))
    .orderBy(order(own.day), order(own.entry));
  return pageOf(
    rows.map((row) => ({ ...row, at: row.at.toISOString(), lines: inStatementOrder(row.lines) })),
    page,
  );
}
