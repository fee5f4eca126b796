import { accountOf, findAccount, serviceAccount } from '../ledger/accounts';
import { post } from '../ledger/post';
import type { Platform } from '../platform/platform';
import { Problem } from '../platform/problem';
import type { Payment } from './tables';

export async function creditOf(s: Platform, userId: string): Promise<number> {
  return 0 - ((await findAccount(s, 'credit', userId))?.balanceKurus ?? 0);
}

/** Credit pays first. `shownKurus` is how much of it the customer counted on, so that they never pay more than they saw. */
export function creditToward(priceKurus: number, availableKurus: number, shownKurus = 0): number {
  if (availableKurus < Math.min(shownKurus, priceKurus)) throw new Problem('credit_changed');
  return Math.min(availableKurus, priceKurus);
}

/** Takes the credit when the job is made, so that no other job can. The books give it back if the job is abandoned. */
export async function spendCredit(tx: Platform, userId: string, { jobId, creditKurus }: Payment): Promise<void> {
  if (creditKurus === 0) return;
  const accounts = await post(tx, { jobId }, [
    { account: accountOf('credit', userId), line: 'credit_spent', amountKurus: creditKurus },
    { account: serviceAccount('operator', jobId), line: 'pending', amountKurus: -creditKurus },
  ]);
  if (accounts.some(({ kind, balanceKurus }) => kind === 'credit' && balanceKurus > 0))
    throw new Problem('credit_changed');
}
