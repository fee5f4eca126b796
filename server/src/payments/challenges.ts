import { and, eq } from 'drizzle-orm';
import { schedule } from '../platform/due-work';
import type { Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { askProvider } from './provider';
import type { PaymentServices } from './services';
import { payments, SETTLE } from './tables';

// When a bank asks for 3-D Secure, the request that pays is refused with the address of the bank's page. The app opens
// it, the provider calls back, and the app repeats its request, which then finds the hold. Until then there is no job.

export const CHALLENGE_PATH = '/payments/challenge';
export const RETURN_PATH = '/payments/return';
export const CALLBACK_PATH = '/payments/callback';

const isOpenAttempt = (reference: string): ReturnType<typeof and> =>
  and(eq(payments.reference, reference), eq(payments.state, 'attempted'));

export function challengeProblem(reference: string): Problem {
  return new Problem('card_challenge', { challengeUrl: `${CHALLENGE_PATH}/${reference}` });
}

export async function startChallenge(s: Platform, reference: string, html: string, returnUrl?: string): Promise<void> {
  const challenge = s.cipher.seal({ html, returnUrl });
  await s.db.update(payments).set({ challenge }).where(isOpenAttempt(reference));
}

/** Gives the provider's page, and remembers where the app waits for the customer. */
export async function openChallenge(s: Platform, reference: string, returnUrl: string): Promise<string> {
  const [attempt] = await s.db.select().from(payments).where(isOpenAttempt(reference));
  const { html } = s.cipher.open(orNotFound(attempt?.challenge));
  await startChallenge(s, reference, html, returnUrl);
  return html;
}

export async function returnUrlOf(s: Platform, reference: string): Promise<string | undefined> {
  const [payment] = await s.db.select().from(payments).where(eq(payments.reference, reference));
  return payment?.challenge ? s.cipher.open(payment.challenge).returnUrl : undefined;
}

/**
 * Nothing that a callback says is believed: money moves only on the provider's answer to a look-up. It makes us look
 * again, which releases a hold that was confirmed after we had given up on it. False if it is not the provider's.
 */
export async function takeCallback(s: PaymentServices, fields: Record<string, unknown>): Promise<boolean> {
  const reference = await askProvider(s, (gateway) => gateway.handleCallback(fields));
  if (reference) await schedule(s, SETTLE, reference);
  return Boolean(reference);
}
