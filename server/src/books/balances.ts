import type { List } from '@moto/contract/common';
import { foldWithoutSpaces } from '@moto/contract/folding';
import type { LedgerAccountView, StatementFile } from '@moto/contract/ledger';
import type { ParsedRequestOf, ResponseOf } from '@moto/contract/routes';
import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { users, type User } from '../accounts/tables';
import { ledgerAccounts } from '../ledger/tables';
import type { AccountRef } from '../ledger/accounts';
import type { Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import type { Row } from '../platform/spreadsheet';
import { tableFile, type FileBody } from './files';

const { id, key, kind, ownerId, balanceKurus } = ledgerAccounts;

const ofRestaurant = (column: SQL): SQL => sql`(select ${column} from restaurants where id = ledger_accounts.owner_id)`;
const plate = sql`(select plate from drivers where user_id = ledger_accounts.owner_id)`;

/** Select these for a row of `ledger_accounts`, and give them to `ownerName`. A customer's credit is never named. */
export const ownerFields = {
  restaurantName: sql<string | null>`${ofRestaurant(sql`name`)}`,
  driverName:
    sql`(select sealed_name from users where id = ledger_accounts.owner_id and ledger_accounts.kind = 'driver')`.mapWith(
      users.sealedName,
    ),
};

export interface Owner {
  restaurantName: string | null;
  driverName: User['sealedName'];
}

export function ownerName(s: Platform, { restaurantName, driverName }: Owner): string | null {
  return restaurantName ?? s.cipher.openOrNull(driverName);
}

const accountFields = {
  id,
  key,
  ownerId,
  kind: sql<LedgerAccountView['kind']>`${kind}`,
  ...ownerFields,
  detail: sql<string | null>`coalesce(${plate}, ${ofRestaurant(sql`neighbourhood`)})`,
  balanceKurus: sql`-${balanceKurus}`.mapWith(Number),
};

export async function accountById(s: Platform, accountId: string): Promise<LedgerAccountView & AccountRef> {
  const [account] = await s.db
    .select(accountFields)
    .from(ledgerAccounts)
    .where(and(eq(id, accountId), inArray(kind, ['restaurant', 'driver'])));
  const found = orNotFound(account);
  return { ...found, name: ownerName(s, found) };
}

async function largestFirst(
  s: Platform,
  ofKind: LedgerAccountView['kind'],
  limit = Number.MAX_SAFE_INTEGER,
): Promise<LedgerAccountView[]> {
  const rows = await s.db
    .select(accountFields)
    .from(ledgerAccounts)
    .where(eq(kind, ofKind))
    .orderBy(desc(sql`abs(${balanceKurus})`), id)
    .limit(limit);
  return rows.map((row) => ({ ...row, name: ownerName(s, row) }));
}

/** The cursor is an offset, since balances move while someone reads the list. */
export async function listAccounts(
  s: Platform,
  wanted: ParsedRequestOf<'GET /desk/ledger/accounts'>['query'],
): Promise<List<LedgerAccountView>> {
  const offset = Number(wanted.cursor ?? 0);
  const end = offset + wanted.limit;
  // A city has a few thousand accounts, and only our own folding reads Turkish names as people type them.
  const matching = wanted.q
    ? (await largestFirst(s, wanted.kind)).filter(({ name, detail }) =>
        foldWithoutSpaces([name, detail].join('\n')).includes(foldWithoutSpaces(wanted.q)),
      )
    : await largestFirst(s, wanted.kind, end + 1);
  return { items: matching.slice(offset, end), nextCursor: matching.length > end ? String(end) : null };
}

export function balancesByKind(s: Platform): Promise<ResponseOf<'GET /desk/ledger/balances'>['items']> {
  return s.db
    .select({
      kind,
      owedKurus: sql`-sum(least(${balanceKurus}, 0))`.mapWith(Number),
      heldKurus: sql`sum(greatest(${balanceKurus}, 0))`.mapWith(Number),
    })
    .from(ledgerAccounts)
    .groupBy(kind)
    .orderBy(kind);
}

const fileWords = {
  en: {
    headings: ['Account', 'Name', 'Area or plate', 'We owe', 'Owes us'],
    restaurant: 'Restaurant',
    driver: 'Driver',
  },
  tr: {
    headings: ['Hesap', 'Ad', 'Semt ya da plaka', 'Borcumuz', 'Alacağımız'],
    restaurant: 'Restoran',
    driver: 'Sürücü',
  },
};

export function exportBalances(s: Platform, { format, language }: StatementFile): Promise<FileBody> {
  const words = fileWords[language];
  async function* batches(): AsyncGenerator<Row[]> {
    for (const ofKind of ['restaurant', 'driver'] as const) {
      yield (await largestFirst(s, ofKind)).map(({ name, detail, balanceKurus: owedKurus }) => [
        words[ofKind],
        name ?? '',
        detail ?? '',
        { kurus: Math.max(0, owedKurus) },
        { kurus: Math.max(0, -owedKurus) },
      ]);
    }
  }
  return tableFile({ headings: words.headings, widths: [14, 44, 22, 16, 16], batches: batches() }, format, language);
}
