import { orNotFound, Problem } from '../platform/problem';
import type { CardGateway } from './gateway';
import type { PaymentServices } from './services';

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
