import type { PaymentMethod } from '@moto/contract/payments';
import { t } from 'i18next';

export const methodIcons = { cash: 'cash-outline', card: 'card-outline' } as const;

/** "Cash", or "Card •••• 4242". */
export function methodName({ kind, last4 }: Pick<PaymentMethod, 'kind' | 'last4'>): string {
  return kind === 'cash' ? t('payments.cash') : t('payments.card', { last4 });
}
