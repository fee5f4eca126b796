import { SECOND } from '@moto/contract/policy';
import type { Host } from '../platform/host';
import { wholeList } from '../platform/paging';
import { releaseOrphanedHolds } from './holds';
import { addCard, deleteCard, findMethod, makeDefault, methodsOf } from './methods';
import { askProvider } from './provider';
import type { PaymentServices } from './services';
import { settle, SETTLE } from './settlement';

export function registerPayments({ api, due }: Host, s: PaymentServices): void {
  api.route('GET /payment-methods', async ({ caller }) => ({
    ...wholeList(await methodsOf(s, caller.id)),
    cardsAccepted: s.gateway !== undefined,
  }));
  api.route('POST /payment-methods/card-form', async ({ body }) => ({
    url: await askProvider(s, (gateway) => gateway.cardFormUrl(body.returnUrl, body.language)),
  }));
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

  due.onSlow(SETTLE, (reference, attempt) => settle(s, reference, attempt));
  due.every('payments.release-orphans', 30 * SECOND, () => releaseOrphanedHolds(s));
}
