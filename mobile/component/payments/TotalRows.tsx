import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, ValueRow } from '@/component/common';
import { formatMoney } from '@/utils/format';

/** The foot of a bill. Credit is a line of its own, and what is left after it stands in place of the total. */
export function TotalRows({ priceKurus, creditKurus }: { priceKurus: number; creditKurus: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {creditKurus > 0 && <ValueRow label={t('payments.credit.title')} value={formatMoney(-creditKurus)} />}
      <Divider className="my-1" />
      <ValueRow
        total
        label={t(creditKurus > 0 ? 'payments.credit.left' : 'food.total')}
        value={formatMoney(priceKurus - creditKurus)}
      />
    </>
  );
}
