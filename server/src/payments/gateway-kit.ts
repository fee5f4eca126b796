import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { CardGateway, Hold, Sale } from './gateway';
import { referenceOf } from './provider';

/** Tokens of the provider's test cards. */
export interface KitCards {
  working: string;
  declining: string;
}

const AMOUNT_KURUS = 1000;

const newReference = (): string => referenceOf(randomUUID());

/** Nobody is there to answer a challenge, so the test cards must pay without one. */
const sale: Sale = {
  buyer: { id: newReference(), firstName: 'Deneme', ip: '192.0.2.1' },
  kind: 'order',
  neighbourhood: 'Caferağa',
  callbackUrl: null,
};

async function hold(gateway: CardGateway, token: string): Promise<[id: string, reference: string]> {
  const reference = newReference();
  const answer = await gateway.authorize(AMOUNT_KURUS, token, reference, sale);
  assert(answer !== 'declined' && 'id' in answer, 'the working card was declined or challenged');
  return [answer.id, reference];
}

async function assertFound(gateway: CardGateway, reference: string, expected: Partial<Hold>): Promise<void> {
  const found = await gateway.lookUp(reference);
  assert(typeof found === 'object', 'lookUp did not find the hold');
  assert.deepEqual(found, { ...found, ...expected });
}

/** What the server counts on. Each check that passes leaves no money held. */
const checks: Record<string, (gateway: CardGateway, cards: KitCards) => Promise<void>> = {
  async 'a card is described by its last four digits, and an unknown token by nothing'(gateway, { working }) {
    assert.match((await gateway.describeCard(working))?.last4 ?? '', /^\d{4}$/);
    assert.equal(await gateway.describeCard(randomUUID()), undefined);
  },
  async 'the card form has an address'(gateway) {
    assert.match(await gateway.cardFormUrl('https://moto.example/app/', 'tr', sale.buyer), /^(https:\/)?\//);
  },
  async 'an unknown reference, card or callback gives nothing'(gateway) {
    assert.equal(await gateway.lookUp(newReference()), undefined);
    assert.equal(await gateway.handleCallback({ status: 'success' }), undefined);
    await gateway.forgetCard(randomUUID());
  },
  async 'a declining card answers "declined"'(gateway, { declining }) {
    assert.equal(await gateway.authorize(AMOUNT_KURUS, declining, newReference(), sale), 'declined');
  },
  async 'a capture may be for less, and is refunded in parts'(gateway, { working }) {
    const [id, reference] = await hold(gateway, working);
    await gateway.capture(id, reference, 900);
    await gateway.refund(id, newReference(), 300);
    await assertFound(gateway, reference, { id, capturedKurus: 900, refundedKurus: 300, released: false });
    await gateway.refund(id, newReference(), 600);
    await assertFound(gateway, reference, { refundedKurus: 900 });
  },
  async 'a capture above the hold is refused'(gateway, { working }) {
    const held = await hold(gateway, working);
    await assert.rejects(gateway.capture(...held, AMOUNT_KURUS * 2)).finally(() => gateway.refund(...held));
  },
  async 'a hold is found by its reference, and refund with no amount releases it'(gateway, { working }) {
    const [id, reference] = await hold(gateway, working);
    await assertFound(gateway, reference, { id, capturedKurus: 0, refundedKurus: 0, released: false });
    await gateway.refund(id, reference);
    await assertFound(gateway, reference, { released: true });
    await assert.rejects(gateway.capture(id, reference, AMOUNT_KURUS));
  },
};

export async function checkGateway(
  gateway: CardGateway,
  cards: KitCards,
): Promise<{ name: string; failure?: string }[]> {
  const results = [];
  for (const [name, check] of Object.entries(checks)) {
    results.push(
      await check(gateway, cards).then(
        () => ({ name }),
        (error: unknown) => ({ name, failure: String(error) }),
      ),
    );
  }
  return results;
}
