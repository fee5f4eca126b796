import type { PaymentMethod } from '@moto/contract/payments';
import type { RefundedLine } from '@moto/contract/refunds';
import { t } from 'i18next';

export const methodIcons = { cash: 'cash-outline', card: 'card-outline' } as const;

/** "Cash", or "Card •••• 4242". */
export function methodName({ kind, last4 }: Pick<PaymentMethod, 'kind' | 'last4'>): string {
  return kind === 'cash' ? t('payments.cash') : t('payments.card', { last4 });
}

/** "1× Ayran, 2× Su". */
export function refundedLinesText(lines: RefundedLine[]): string {
  return lines.map(({ qty, name }) => `${qty}× ${name}`).join(', ');
}
