import type { Transfer } from '@moto/contract/ledger';
import { MINUTE } from '@moto/contract/policy';
import { and, eq, gt, gte, inArray, isNull, sum } from 'drizzle-orm';
import { lockAccountKeys, serviceAccount } from '../ledger/accounts';
import { post, postedBy, reversed } from '../ledger/post';
import { ledgerEntries, ledgerPostings, type LedgerAccount } from '../ledger/tables';
import { after } from '../platform/clock';
import { businessDate } from '../platform/local-time';
import type { Platform } from '../platform/platform';
import { Problem } from '../platform/problem';
import { accountById } from './balances';

/** The same sum again this soon is taken for two managers recording one hand-in. */
const REPEAT_WITHIN_MS = 5 * MINUTE;

type Account = Omit<LedgerAccount, 'balanceKurus'>;

/** One that has been undone does not count, since its reversal cancels it in the sum. */
async function postedLately(s: Platform, account: Account, line: Transfer['kind'], kurus: number): Promise<boolean> {
  const since = after(s.clock.now(), -REPEAT_WITHIN_MS);
  const [lately] = await s.db
    .select({ amountKurus: sum(ledgerPostings.amountKurus).mapWith(Number) })
    .from(ledgerPostings)
    .innerJoin(ledgerEntries, eq(ledgerEntries.seq, ledgerPostings.entry))
    .where(
      and(
        eq(ledgerPostings.accountId, account.id),
        gte(ledgerPostings.day, businessDate(since)),
        eq(ledgerPostings.line, line),
        inArray(ledgerPostings.amountKurus, [kurus, -kurus]),
        gt(ledgerEntries.at, since),
      ),
    );
  return lately?.amountKurus === kurus;
}

export async function recordTransfer(
  tx: Platform,
  id: string,
  accountId: string,
  transfer: Transfer,
): Promise<Account> {
  const line = transfer.kind;
  const amountKurus = line === 'payout' ? transfer.amountKurus : -transfer.amountKurus;
  await lockAccountKeys(tx);
  const account = await accountById(tx, accountId);
  if (await postedLately(tx, account, line, amountKurus)) throw new Problem('transfer_repeated');
  await post(tx, { id }, [
    { account, line, amountKurus },
    { account: serviceAccount('till', id), line, amountKurus: -amountKurus },
  ]);
  return account;
}

export async function transferExists(s: Platform, id: string): Promise<boolean> {
  const isTransfer = and(eq(ledgerEntries.id, id), isNull(ledgerEntries.jobId), isNull(ledgerEntries.reverses));
  return (await s.db.$count(ledgerEntries, isTransfer)) > 0;
}

/** Returns the restaurant's or driver's account, or nothing if the transfer was undone already. */
export async function reverseTransfer(tx: Platform, id: string): Promise<Account | undefined> {
  await lockAccountKeys(tx);
  if (!(await transferExists(tx, id))) throw new Problem('not_found');
  if ((await tx.db.$count(ledgerEntries, eq(ledgerEntries.reverses, id))) > 0) return undefined;
  const accounts = await post(tx, { reverses: id }, reversed(await postedBy(tx, 'id', id)));
  return accounts.find(({ kind }) => kind !== 'till');
}
