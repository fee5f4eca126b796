import type { LedgerLine, StatementEntry } from '@moto/contract/ledger';
import { t } from 'i18next';

/** With no lines named, the sum of them all. */
export function sumOfLines(lines: StatementEntry['lines'], ...wanted: LedgerLine[]): number {
  return lines.reduce(
    (sum, { line, amountKurus }) => sum + (wanted.length === 0 || wanted.includes(line) ? amountKurus : 0),
    0,
  );
}

/** Says who owes whom, to the account's holder or to a manager. */
export function balanceWords(balanceKurus: number, reader: 'holder' | 'manager'): string {
  if (balanceKurus === 0) return t('books.settled');
  return t(`books.${balanceKurus > 0 ? 'owed' : 'owes'}.${reader}`);
}
