import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { Client } from '../../server/src/demo/client';
import { drawPortrait } from '../../server/src/demo/portraits';
import { at } from '../../server/src/geo/testing/made-up-town';
import { testCards } from '../../server/src/payments/sandbox/gateway';
import { packageFile } from '../../server/src/platform/package-files';
import { freePort } from '../../server/src/testing/free-port';
import { acceptLatestInvitation } from '../../server/src/testing/members';
import { postgresBin } from '../../server/src/testing/postgres-cluster';
import { createDatabase } from '../../server/src/testing/store';
import { refusal } from '../../server/src/testing/user';
import { runMoto, scratchFolder, startMoto } from '../support/moto';
import { baseSettings } from '../support/service-settings';
import { startKannel } from './kannel';
import { startProvider } from './provider';
import { folderWithMap } from './town';

test('with nothing set, moto serve names every mistake at once, and each is on the operator’s page', () => {
  const cwd = scratchFolder();
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  const { status, output } = runMoto(['serve'], {
    cwd,
    env: {
      DATABASE_URL: 'postgres://moto:a@short#b@127.0.0.1/moto',
      MOTO_KEY: 'short',
      MOTO_PORT: 'eighty',
      MOTO_CARD_GATEWAY: 'none.js',
    },
  });
  expect(status).toBe(1);
  for (const named of [
    'DATABASE_URL',
    'MOTO_KEY',
    'MOTO_PORT',
    'MOTO_SMS_URL',
    'MOTO_CALL_POOL',
    'moto map import',
    'none.js',
  ])
    expect(output).toContain(named);
  expect(output).not.toContain('short');
  const pages = ['operating', 'calls'].map((page) => readFileSync(packageFile(`docs/${page}.md`), 'utf8')).join();
  for (const setting of output.match(/MOTO_\w+/g)!) expect(pages).toContain(setting);
});

test('moto tells its version, and names a data folder that it cannot make, with no stack', () => {
  expect(runMoto(['--version']).output).toMatch(/^\d+\.\d+\.\d+\n$/);
  expect(runMoto(['demo', '--data', packageFile('package.json')])).toEqual({
    status: 1,
    output: expect.stringMatching(/^The system refused: .*package\.json.*\n$/),
  });
});

test('moto gateway check passes a sound module, and fails it on a card that does not decline', async () => {
  const provider = await startProvider();
  onTestFinished(provider.close);
  const check = (declining: string) =>
    startMoto(
      ['gateway', 'check', provider.module, '--working', testCards.working.token, '--declining', declining],
      provider,
    ).catch(String);
  expect(await check(testCards.declining.token)).toMatch(/(\nok .*){7}\n$/);
  expect(await check(testCards.working.token)).toContain('FAIL  a declining card');
});

test('from an empty database to a delivered order, a backup and a restore, as the operator’s page says', async () => {
  const cwd = folderWithMap();
  const kannel = await startKannel(cwd);
  const metricsPort = await freePort();
  const env = {
    ...baseSettings,
    DATABASE_URL: await createDatabase(),
    MOTO_SMS_URL: kannel.url,
    MOTO_METRICS_PORT: String(metricsPort),
  };
  expect(runMoto(['agent', 'add', '0216 345 67 89'], { env })).toEqual({
    status: 1,
    output: 'No agent was added: phone not mobile.\n',
  });
  expect(runMoto(['agent', 'add', '0532', '000', '00', '01'], { env }).status).toBe(0);
  const service = await startMoto(['serve'], { cwd, env });
  const visitor = new Client(service.url);

  async function signIn(phone: string, firstName: string) {
    expect(await visitor.call('POST /auth/otp', { body: { phone } })).toEqual({});
    const code = /\d{6}/.exec(await kannel.messageTo(phone))![0];
    const user = new Client(service.url, (await visitor.call('POST /auth/verify', { body: { phone, code } })).token);
    await user.call('PATCH /me', { body: { firstName } });
    return user;
  }

  expect((await refusal(visitor.call('GET /demo/accounts'))).status).toBe(404);
  for (const path of ['/sandbox/card-form', '/metrics']) expect((await fetch(service.url + path)).status).toBe(404);
  expect((await fetch(`${service.url}/app/`)).headers.get('content-security-policy')).toContain("script-src 'self'");

  const agent = await signIn('+905320000001', 'Nehir');
  const restaurant = { name: 'Örnek Lokanta', category: 'home_cooking', radiusKm: 3, ...at(400, 250) } as const;
  const { id: restaurantId } = await agent.call('POST /desk/restaurants', {
    body: { ...restaurant, partnerPhone: '0532 000 00 02' },
  });
  const partner = await signIn('+905320000002', 'Usta');
  await acceptLatestInvitation(partner);
  const dish = await partner.call('POST /partner/menu/items', { body: { name: 'Kuru Fasulye', priceKurus: 14_000 } });
  await partner.call('PATCH /partner/restaurant', { body: { switchedOn: true } });

  const courier = await signIn('+905320000003', 'Emre');
  const file = new File([await drawPortrait(1)], 'photo.webp');
  for (const type of ['licence', 'registration', 'identity', 'insurance', 'criminal_record'] as const) {
    await courier.call('POST /application/documents', {
      file,
      query: { type, expiresOn: `${new Date().getFullYear() + 5}-01-01`, consent: 'true' },
    });
  }
  await courier.call('POST /application/portrait', { file });
  await courier.call('PUT /application/plate', { body: { plate: '34 MTO 218' } });
  const { documents } = await courier.call('POST /application/submit');
  const applicant = { params: { id: (await agent.call('GET /desk/drivers')).items[0].id } };
  for (const { id } of documents)
    await agent.call('POST /desk/documents/:id/review', { params: { id }, body: { verdict: 'ok' } });
  const nextWeek = new Date(Date.now() + 7 * 86_400_000).toISOString().slice(0, 10);
  await agent.call('POST /desk/drivers/:id/interview', { ...applicant, body: { date: nextWeek, time: '10:00' } });
  await agent.call('POST /desk/drivers/:id/interview-passed', applicant);
  await agent.call('POST /desk/drivers/:id/test', { ...applicant, body: { passed: true } });
  await agent.call('POST /desk/drivers/:id/decision', { ...applicant, body: { decision: 'approved' } });

  const customer = await signIn('+905320000004', 'Defne');
  const methods = await customer.call('GET /payment-methods');
  expect(methods).toMatchObject({ cardsAccepted: false, items: [{ kind: 'cash' }] });
  const [address] = (await customer.call('GET /geo/search', { query: { q: 'isik sok 12' } })).items;
  await courier.call('POST /driver/online', { body: { online: true, ...at(200, 500) } });
  const items = [{ menuItemId: dish.id, qty: 1 }];
  const body = { restaurantId, address, paymentMethodId: methods.items[0].id, items, totalKurus: 15_500 };
  const params = { id: (await customer.call('POST /orders', { body })).id };
  await partner.call('POST /orders/:id/accept', { params });
  const offer = async () => (await courier.call('GET /driver/me')).offer;
  await expect.poll(offer).not.toBeNull();
  await courier.call('POST /driver/offers/:id/accept', { params: { id: (await offer())!.id } });
  await courier.call('POST /orders/:id/pickup', { params });
  await courier.call('POST /orders/:id/deliver', { params });
  await courier.call('POST /jobs/:id/cash-collected', { params });
  const receipt = { status: 'delivered', paymentStatus: 'paid', address: { text: address.text } };
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject(receipt);

  for (const [kind, transfer] of [
    ['driver', { kind: 'hand_in', amountKurus: 14_000 }],
    ['restaurant', { kind: 'payout', amountKurus: 14_000 }],
  ] as const) {
    const [account] = (await agent.call('GET /desk/ledger/accounts', { query: { kind } })).items;
    await agent.call('POST /desk/ledger/accounts/:id/transfers', { params: account, body: transfer });
    expect((await agent.call('GET /desk/ledger/accounts/:id', { params: account })).balanceKurus).toBe(0);
  }

  const metrics = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
  expect(metrics).toContain('moto_request_seconds_count{method="POST",route="/orders",status="201"} 1');
  expect(await service.stop()).toBe(0);

  const restored = { ...env, DATABASE_URL: await createDatabase() };
  execFileSync(join(postgresBin()!, 'pg_dump'), ['--format=custom', '--file=moto.dump', env.DATABASE_URL], { cwd });
  execFileSync(
    join(postgresBin()!, 'pg_restore'),
    ['--no-owner', '--exit-on-error', `--dbname=${restored.DATABASE_URL}`, 'moto.dump'],
    { cwd },
  );
  const withoutTheKey = runMoto(['serve'], { cwd, env: { ...restored, MOTO_KEY: 'x'.repeat(32) } });
  expect(withoutTheKey).toMatchObject({ status: 1, output: expect.stringContaining('encrypted with another key') });
  const again = await startMoto(['serve'], { cwd, env: restored });
  expect(await new Client(again.url, customer.token).call('GET /orders/:id', { params })).toMatchObject(receipt);
  const rotation = runMoto(['key', 'rotate'], { env: { ...restored, MOTO_NEW_KEY: 'n'.repeat(32) } });
  expect(rotation).toMatchObject({ status: 1, output: expect.stringContaining('lacks this MOTO_NEW_KEY') });
  await again.stop();
});
