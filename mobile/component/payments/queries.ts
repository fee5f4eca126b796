import type { JobAction } from '@moto/contract/job-events';
import type { ResponseOf } from '@moto/contract/routes';
import { currentLanguage } from '@/i18n/language';
import { api } from '@/services/api';
import { defineMutation, useApiQuery, type QueryOf } from '@/services/queries';
import { refresh } from '@/services/queryClient';
import type { EventUpdates } from '@/services/socket';

export type PaymentMethodsQuery = QueryOf<'GET /payment-methods'>;

export function usePaymentMethods(): PaymentMethodsQuery {
  return useApiQuery('GET /payment-methods', {});
}

export const refreshPaymentMethods = (): Promise<void> => refresh('GET /payment-methods');

export const useSetDefaultMethod = defineMutation('POST /payment-methods/:id/default', {
  refresh: refreshPaymentMethods,
});
export const useDeleteCard = defineMutation('DELETE /payment-methods/:id', { refresh: refreshPaymentMethods });

export function requestCardForm(returnUrl: string): Promise<ResponseOf<'POST /payment-methods/card-form'>> {
  return api('POST /payment-methods/card-form', { body: { returnUrl, language: currentLanguage() } });
}

export async function saveCard(cardToken: string): Promise<ResponseOf<'POST /payment-methods'>> {
  const card = await api('POST /payment-methods', { body: { cardToken } });
  await refreshPaymentMethods();
  return card;
}

/** The server applies credit by itself, so a figure that is missing or too low here only makes the bill smaller. */
export function useCreditKurus(): number {
  return useApiQuery('GET /me/credit', {}).data?.creditKurus ?? 0;
}

const refreshCredit = (): Promise<void> => refresh('GET /me/credit');

/** For a request that was refused, perhaps because the app's prices were out of date. */
export const refreshPrices = (): Promise<unknown> =>
  Promise.all([refresh('GET /tariff'), refresh('POST /rides/estimate'), refreshCredit()]);

const movesCredit: string[] = [
  'request',
  'reject',
  'cancel',
  'give_up',
  'deliver',
  'refund',
  'refund_food',
  'pay_back',
] satisfies JobAction[];
const followCredit = ({ audience, action }: { audience: string; action: string }): unknown =>
  audience === 'customer' && movesCredit.includes(action) && refreshCredit();

export const paymentsUpdates: EventUpdates = {
  'tariff.changed': () => Promise.all([refreshPrices(), refreshPaymentMethods()]),
  'order.status': followCredit,
  'ride.status': followCredit,
};
