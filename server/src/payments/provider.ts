import { hash } from 'node:crypto';
import { SECOND } from '@moto/contract/policy';
import { and, eq, isNull, lte, or } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import type { User } from '../accounts/tables';
import { after } from '../platform/clock';
import type { Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import type { Buyer, CardGateway } from './gateway';
import type { PaymentServices } from './services';
import { payments, type Payment } from './tables';

/** Long enough for a look-up and one call after it. */
export const CLAIMED_FOR_MS = 30 * SECOND;

/** The request in which a customer pays. `origin` is this server's address as they reached it. */
export interface Visit {
  ip: string;
  origin: string;
}

export function visitOf({ request }: FastifyReply): Visit {
  return { ip: request.ip, origin: `${request.protocol}://${request.host}` };
}

export function buyerOf(s: Platform, user: { userId: string } & Pick<User, 'sealedName'>, visit?: Visit): Buyer {
  return {
    id: hash('sha256', user.userId).slice(0, 32),
    firstName: s.cipher.openOrNull(user.sealedName) ?? '',
    ip: visit?.ip ?? null,
  };
}

/** PayTR takes only letters and digits. */
export function referenceOf(jobId: string, part = 0): string {
  return jobId.replaceAll('-', '') + (part > 0 ? `P${part}` : '');
}

/** For a call that a user is waiting on, who is told when the provider is the cause. */
export async function askProvider<Answer>(
  s: PaymentServices,
  ask: (gateway: CardGateway) => Promise<Answer>,
): Promise<Answer> {
  return ask(orNotFound(s.gateway, 'cards_not_accepted')).catch((err: unknown) => {
    s.log.warn({ err }, 'the card gateway did not answer');
    throw new Problem('payment_unavailable');
  });
}

/**
 * Providers do not recognise a repeated call, so only the process that has claimed a payment may call about it.
 * Gives nothing while another has it. Whoever writes the outcome clears `busyUntil`.
 */
export async function claimPayment(s: Platform, reference: string): Promise<Payment | undefined> {
  const now = s.clock.now();
  const [claimed] = await s.db
    .update(payments)
    .set({ busyUntil: after(now, CLAIMED_FOR_MS) })
    .where(and(eq(payments.reference, reference), or(isNull(payments.busyUntil), lte(payments.busyUntil, now))))
    .returning();
  return claimed;
}

/** Ends it now, or at `at`. It leaves alone a later claim, made after this one ran out. */
export async function endClaim(s: Platform, { reference, busyUntil }: Payment, at: Date | null = null): Promise<void> {
  await s.db
    .update(payments)
    .set({ busyUntil: at })
    .where(and(eq(payments.reference, reference), eq(payments.busyUntil, orNotFound(busyUntil))));
}
