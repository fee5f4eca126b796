import type { Totals as BasketTotals } from '@moto/contract/basket';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { AmountRows } from '@/component/payments/AmountRows';
import { amountLine, totalLines, type AmountLine } from '@/component/payments/bill';

type Amounts = BasketTotals & { tipKurus: number; creditKurus: number };

/** An order's sums, for Checkout, the receipt and its PDF alike. */
export function orderAmounts(amounts: Amounts): AmountLine[] {
  return [
    amountLine(t('food.subtotal'), amounts.subtotalKurus),
    amountLine(t('food.deliveryFee'), amounts.deliveryFeeKurus),
    ...(amounts.tipKurus > 0 ? [amountLine(t('food.tip.title'), amounts.tipKurus)] : []),
    ...totalLines(amounts.totalKurus, amounts.creditKurus),
  ];
}

export function Totals({ amounts }: { amounts: Amounts }): ReactNode {
  return <AmountRows lines={orderAmounts(amounts)} />;
}
