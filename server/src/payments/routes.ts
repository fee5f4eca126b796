import { SECOND } from '@moto/contract/policy';
import { userById } from '../accounts/accounts';
import type { Host } from '../platform/host';
import { wholeList } from '../platform/paging';
import type { TariffServices } from '../tariff/tariff';
import { serveChallenges } from './challenge-routes';
import { creditOf } from './credit';
import { releaseOrphanedHolds } from './holds';
import { addCard, deleteCard, findMethod, FORGET_CARD, forgetCard, makeDefault, methodsOf } from './methods';
import { askProvider, buyerOf, visitOf } from './provider';
import type { PaymentServices } from './services';
import { settle } from './settlement';
import { SETTLE } from './tables';

export function registerPayments({ api, due, http }: Host, s: PaymentServices & TariffServices): void {
  api.route('GET /payment-methods', async ({ caller }) => ({
    ...wholeList(await methodsOf(s, caller.id)),
    cardsAccepted: s.gateway !== undefined,
  }));
  api.route('GET /me/credit', async ({ caller }) => ({ creditKurus: await creditOf(s, caller.id) }));
  api.route('POST /payment-methods/card-form', async ({ caller, body, reply }) => {
    const { sealedName } = await userById(s, caller.id);
    const buyer = buyerOf(s, { userId: caller.id, sealedName }, visitOf(reply));
    return { url: await askProvider(s, (gateway) => gateway.cardFormUrl(body.returnUrl, body.language, buyer)) };
  });
  api.creates('POST /payment-methods', {
    create: ({ caller, body }, id) => addCard(s, caller.id, body.cardToken, id),
    replay: ({ caller }, id) => findMethod(s, caller.id, id),
  });
  api.route('POST /payment-methods/:id/default', async ({ caller, params }) => {
    await makeDefault(s, caller.id, params.id);
    return {};
  });
  api.route('DELETE /payment-methods/:id', async ({ caller, params }) => {
    await deleteCard(s, caller.id, params.id);
    return {};
  });

  serveChallenges(http, s);

  due.onSlow(FORGET_CARD, (id) => forgetCard(s, id));
  due.onSlow(SETTLE, (reference, attempt) => settle(s, reference, attempt));
  due.every('payments.release-orphans', 30 * SECOND, () => releaseOrphanedHolds(s));
}
