import type { PaymentMethod } from '@moto/contract/payments';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createURL, parse } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { t } from 'i18next';
import { serverUrl } from '@/environment/server';
import { webBase } from '@/environment/settings';
import { problemCode } from '@/services/errors';
import { showError, showToast } from '@/services/toast';
import { requestCardForm, saveCard } from './queries';

/** Where a provider's or a bank's page hands back to the app. */
export const cardReturnUrl = (): string => createURL(`${webBase}/card-return`);

/** The number is typed into the gateway's own form, and only its token comes back. Null if the form was closed. */
async function addCard(): Promise<PaymentMethod | null> {
  const returnUrl = cardReturnUrl();
  const form = await requestCardForm(returnUrl);
  const outcome = await openAuthSessionAsync(new URL(form.url, serverUrl).href, returnUrl);
  const cardToken = outcome.type === 'success' && parse(outcome.url).queryParams?.cardToken;
  return typeof cardToken === 'string' ? saveCard(cardToken) : null;
}

export function useAddCard(onAdded: (card: PaymentMethod) => void): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: addCard,
    onSuccess: (card) => card && onAdded(card),
    onError: (error) =>
      problemCode(error) ? showError(error) : showToast({ title: t('payments.formBlocked'), tone: 'error' }),
  });
}
