import type { PaymentMethod } from '@moto/contract/payments';
import type { RefundedLine } from '@moto/contract/refunds';
import { t } from 'i18next';

export const methodIcons = { cash: 'cash-outline', card: 'card-outline', terminal: 'calculator-outline' } as const;
export const methodArt = { cash: 'cash', card: 'card', terminal: 'card' } as const;

/** "Cash", or "Card •••• 4242". */
export function methodName({ kind, last4 }: Pick<PaymentMethod, 'kind' | 'last4'>): string {
  return kind === 'card' ? t('payments.card', { last4 }) : t(`payments.${kind}`);
}

/** "1× Ayran, 2× Su". */
export function refundedLinesText(lines: RefundedLine[]): string {
  return lines.map(({ qty, name }) => `${qty}× ${name}`).join(', ');
}
