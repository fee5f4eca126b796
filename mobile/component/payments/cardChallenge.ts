import { openAuthSessionAsync } from 'expo-web-browser';
import { t } from 'i18next';
import { confirm } from '@/component/common';
import { serverUrl } from '@/environment/server';
import { ApiError } from '@/services/errors';
import { cardReturnUrl } from './useAddCard';

/**
 * Sends a request that pays by card. If the bank asks for 3-D Secure, it opens the bank's page and then sends the
 * request again, which must carry the same Idempotency-Key. A challenge that is abandoned ends as `card_challenge`.
 */
export async function withCardChallenge<Answer>(send: () => Promise<Answer>): Promise<Answer> {
  try {
    return await send();
  } catch (error) {
    const path = error instanceof ApiError ? error.details.challengeUrl : undefined;
    if (!path) throw error;
    // A browser opens a pop-up only straight after a tap, so the customer is asked first.
    const question = { title: t('payments.challenge.title'), body: t('payments.challenge.body') };
    if (!(await confirm({ ...question, art: 'shield', confirmLabel: t('payments.challenge.open') }))) throw error;
    const returnUrl = cardReturnUrl();
    const page = `${serverUrl}${path}?returnUrl=${encodeURIComponent(returnUrl)}`;
    // However the page ends, only the server knows whether the bank agreed.
    await openAuthSessionAsync(page, returnUrl).catch(() => undefined);
    return send();
  }
}
