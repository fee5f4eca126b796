import { MINUTE } from '@moto/contract/policy';
import { expect } from 'vitest';
import { placeOrder } from '../../testing/journeys';
import { afterRoute, outcome, proof } from '../testing/planted';

const wording = (version: number) => ({ en: `Text ${version}`, tr: `Metin ${version}`, replaces: version - 1 });

proof(
  'managers publish versions, and a sign-in records the ones that it showed',
  async (server) => {
    const [manager, agent] = [await server.agent(), await server.agent({ manager: false })];
    const params = { kind: 'terms' } as const;
    expect(await server.anonymous.call('GET /legal/:kind', { params })).toMatchObject({
      version: 0,
      en: expect.stringContaining('lawyer'),
      tr: expect.stringContaining('avukat'),
    });
    const publish = (by: typeof agent, body: ReturnType<typeof wording>) =>
      outcome(by.send('POST /desk/legal/:kind', { params, body }));
    expect(await publish(agent, wording(1))).toBe('forbidden');
    expect(await publish(manager, { ...wording(1), tr: '' })).toBe('invalid_request');
    for (const version of [1, 2, 2]) expect(await publish(manager, wording(version))).toBe('ok');
    expect(await publish(manager, wording(1))).toBe('legal_text_changed');
    expect(await server.anonymous.call('GET /legal')).toEqual({ privacy: 0, terms: 2, precontract: 0 });

    const { demoCode } = await server.anonymous.call('POST /auth/otp', { body: { phone: agent.phone } });
    await server.anonymous.call('POST /auth/verify', {
      body: { phone: agent.phone, code: demoCode!, legalShown: { privacy: 0, terms: 1 } },
    });
    expect((await agent.call('GET /me/export')).legalTextsShown).toMatchObject([
      { kind: 'privacy', version: 0 },
      { kind: 'terms', version: 1 },
    ]);
  },
  { 'a showing that is not recorded': afterRoute('POST /auth/verify', 'delete from legal_showings') },
);

proof(
  'a receipt keeps the seller and the version that its checkout showed',
  async (server) => {
    const [manager, customer, partner] = [await server.agent(), await server.customer(), await server.partner()];
    const params = { id: partner.restaurant.id };
    const publish = (version: number) =>
      manager.call('POST /desk/legal/:kind', { params: { kind: 'precontract' }, body: wording(version) });
    const seller = { legalName: 'Deneme Gıda Ltd.', taxNumber: '1234567890', address: 'Moda Caddesi 1' };
    await manager.call('PATCH /desk/restaurants/:id', { params, body: seller });
    await publish(1);
    await publish(2);
    const placed = [
      await placeOrder(customer, partner, { precontractVersion: 1 }),
      await placeOrder(customer, partner),
    ];
    await server.advance(MINUTE);
    await publish(3);
    await manager.call('PATCH /desk/restaurants/:id', {
      params,
      body: { legalName: 'Ali Usta', taxNumber: '10000000146' },
    });

    const kept = placed.map(({ id }) => customer.call('GET /orders/:id/precontract', { params: { id } }));
    expect(await Promise.all(kept)).toMatchObject([
      { version: 1, seller },
      { version: 2, seller },
    ]);
    expect(await customer.call('GET /restaurants/:id/seller', { params })).toMatchObject({
      legalName: 'Ali Usta',
      taxNumber: '',
    });
    expect(await outcome(partner.send('GET /orders/:id/precontract', { params: { id: placed[0]!.id } }))).toBe(
      'not_found',
    );
  },
  { 'an order that forgets its version': afterRoute('POST /orders', 'update orders set precontract_version = null') },
);
