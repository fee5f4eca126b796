import type { ResponseOf } from '@moto/contract/routes';
import { currentLanguage } from '@/i18n/language';
import { api } from '@/services/api';
import { defineMutation, useApiQuery, type QueryOf } from '@/services/queries';
import { refresh } from '@/services/queryClient';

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
