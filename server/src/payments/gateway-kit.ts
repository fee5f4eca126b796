import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { CardGateway } from './gateway';

/** Tokens of the provider's test cards. */
export interface KitCards {
  working: string;
  declining: string;
}

const AMOUNT_KURUS = 1000;

async function hold(gateway: CardGateway, token: string, reference: string = randomUUID()): Promise<[string, string]> {
  const answer = await gateway.authorize(AMOUNT_KURUS, token, reference);
  assert(answer !== 'declined', 'the working card was declined');
  return [answer.id, reference];
}

/** What the server counts on. Each check leaves no money held. */
const checks: Record<string, (gateway: CardGateway, cards: KitCards) => Promise<void>> = {
  async 'a card is described by its last four digits, and an unknown token by nothing'(gateway, { working }) {
    assert.match((await gateway.describeCard(working))?.last4 ?? '', /^\d{4}$/);
    assert.equal(await gateway.describeCard(randomUUID()), undefined);
  },
  async 'the card form has an address'(gateway) {
    assert.match(await gateway.cardFormUrl('https://moto.example/app/', 'tr'), /^(https:\/)?\//);
  },
  async 'a declining card answers "declined", again when repeated'(gateway, { declining }) {
    const reference = randomUUID();
    assert.equal(await gateway.authorize(AMOUNT_KURUS, declining, reference), 'declined');
    assert.equal(await gateway.authorize(AMOUNT_KURUS, declining, reference), 'declined');
  },
  async 'one reference gives one hold, even when asked twice at once'(gateway, { working }) {
    const reference = randomUUID();
    const [first, second] = await Promise.all([hold(gateway, working, reference), hold(gateway, working, reference)]);
    const other = await hold(gateway, working);
    await Promise.all([gateway.refund(...first), gateway.refund(...other)]);
    assert.equal(second[0], first[0]);
    assert.notEqual(other[0], first[0]);
  },
  async 'a capture may be for less, repeated, and refunded twice'(gateway, { working }) {
    const held = await hold(gateway, working);
    await gateway.capture(...held, AMOUNT_KURUS - 1);
    await gateway.capture(...held, AMOUNT_KURUS - 1);
    await gateway.refund(...held);
    await gateway.refund(...held);
  },
  async 'a capture above the hold is refused'(gateway, { working }) {
    const held = await hold(gateway, working);
    await assert.rejects(gateway.capture(...held, AMOUNT_KURUS * 2)).finally(() => gateway.refund(...held));
  },
  async 'refund releases a hold, which then cannot be captured or placed anew'(gateway, { working }) {
    const held = await hold(gateway, working);
    await gateway.refund(...held);
    await assert.rejects(gateway.capture(...held, AMOUNT_KURUS));
    assert.deepEqual(await hold(gateway, working, held[1]), held);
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
