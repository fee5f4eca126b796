import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStatement } from '@/component/books/queries';
import { balanceWords } from '@/component/books/wording';
import { Banner, ListRow } from '@/component/common';
import { goToWorkspace } from '@/services/navigation';
import { useTariff } from '@/services/service';
import { formatMoney } from '@/utils/format';

export function BalanceRow(): ReactNode {
  const { t } = useTranslation();
  const balanceKurus = useStatement('driver').data?.balanceKurus;
  return (
    <ListRow
      icon="wallet-outline"
      title={t('books.driverTitle')}
      subtitle={
        balanceKurus ? `${balanceWords(balanceKurus, 'holder')}: ${formatMoney(Math.abs(balanceKurus))}` : undefined
      }
      onPress={() => goToWorkspace('DriverStatement')}
    />
  );
}

/** Tells a driver who owes too much why they are offered no cash jobs. */
export function CashCeilingBanner(): ReactNode {
  const { t } = useTranslation();
  const owesKurus = -(useStatement('driver').data?.balanceKurus ?? 0);
  const ceilingKurus = useTariff()?.driverCashCeilingKurus ?? Infinity;
  if (owesKurus <= ceilingKurus) return null;
  const body = t('books.cashStoppedBody', { ceiling: formatMoney(ceilingKurus) });
  return <Banner tone="danger" icon="cash-outline" title={t('books.cashStopped')} body={body} />;
}
