import { DAY } from '@moto/contract/policy';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { phoneHash } from '../../accounts/phones/directory';
import { users } from '../../accounts/tables';
import { hasBlocked } from '../../feedback/blocks';
import { uploadDocument } from '../../testing/applicants';
import { orderUpTo, rideUpTo } from '../../testing/journeys';
import { join } from '../../testing/members';
import { driverSeals } from '../tables';
import { handInCash } from '../testing/cash';
import { dump } from '../testing/database';
import { afterRoute, beforeRoute, outcome, proof } from '../testing/planted';

proof(
  'a driver hands in their cash before leaving, and a manager can still name them',
  async (server) => {
    const [manager, agent] = [await server.agent(), await server.agent({ manager: false })];
    const { params, driver } = await orderUpTo(server, 'delivered', { cash: true });
    await uploadDocument(server, driver, 'identity');
    await server.advance(2 * DAY);
    expect(await outcome(driver.send('DELETE /me'))).toBe('cash_not_settled');
    expect(await driver.call('GET /me/deletion')).toMatchObject({ cashToSettleKurus: 24_000, sealsIdentity: true });
    await handInCash(server, manager, driver);
    await driver.call('DELETE /me');

    const request = { params, body: { reason: 'Savcılık yazısı' } };
    expect(await outcome(agent.send('POST /desk/jobs/:id/seal', request))).toBe('forbidden');
    expect(await outcome(manager.send('POST /desk/jobs/:id/seal', { params, body: { reason: ' ' } }))).toBe(
      'invalid_request',
    );
    expect((await manager.call('POST /desk/jobs/:id/seal', request)).items).toMatchObject([
      {
        firstName: 'Emre',
        plate: '34 MTO 218',
        identityDocumentUrl: expect.stringMatching(/^data:image\/webp;base64,UklGR/),
      },
    ]);
    expect((await agent.call('GET /desk/record')).items[0]).toMatchObject({
      action: 'job.unseal',
      sealReason: 'Savcılık yazısı',
    });
    expect(await dump(server.s)).not.toMatch(/Emre|34 MTO|Savcılık/);

    await server.advance(728 * DAY);
    expect(await server.s.db.$count(driverSeals)).toBe(1);
    await server.advance(2 * DAY);
    expect(await server.s.db.$count(driverSeals)).toBe(0);
  },
  {
    'a deletion that overlooks the cash': beforeRoute(
      'DELETE /me',
      `update ledger_accounts set key = id where kind = 'driver'`,
    ),
    'a seal that is tied to no job': afterRoute('DELETE /me', 'delete from sealed_jobs'),
    'a seal that never ends': afterRoute('DELETE /me', `update driver_seals set left_at = '2100-01-01'`),
  },
);

proof(
  'a driver who has left can be suspended and blocked, before or after signing up again',
  async (server) => {
    const agent = await server.agent({ manager: false });
    for (const backEarly of [false, true]) {
      const { params, customer, driver } = await rideUpTo(server, 'completed');
      const request = { params, body: { reason: 'Kasksız sürdü' } };
      expect(await outcome(agent.send('POST /desk/jobs/:id/suspend-departed', request))).toBe('not_found');
      await driver.call('DELETE /me');
      await server.advance(30 * DAY);
      const early = backEarly ? await server.driver({ phone: driver.phone }) : undefined;
      expect(await agent.call('GET /desk/jobs/:id/seal', { params })).toEqual({ sealed: true, suspended: false });
      expect(await agent.call('POST /desk/jobs/:id/suspend-departed', request)).toMatchObject({ suspended: true });
      await customer.call('PUT /blocks/:id', { params });

      const again = early ?? (await server.driver({ phone: driver.phone }));
      expect((await again.call('GET /driver/me')).barredBy).toBe('suspended');
      expect(await hasBlocked(server.s, customer.id, again.id)).toBe(true);
      const { account } = await agent.call('POST /desk/accounts/find', { body: { phone: driver.phone } });
      expect(account?.driver?.suspension).toMatchObject(request.body);
    }
  },
  {
    'a suspension that does not wait for the number': afterRoute('PUT /blocks/:id', 'delete from standings'),
    'a driver who is forgotten too soon': beforeRoute('PUT /blocks/:id', 'delete from departed_drivers'),
  },
);

proof(
  'a safety report outlives its author until it is closed',
  async (server) => {
    const agent = await server.agent();
    const { id: jobId, customer } = await rideUpTo(server, 'completed');
    await server.advance();
    const { id } = await customer.call('POST /tickets', { body: { category: 'safety', jobId, text: 'Kask vermedi' } });
    const other = await customer.call('POST /tickets', { body: { category: 'other', text: 'Merhaba' } });
    await agent.call('POST /desk/cases/:id/reply', { params: { id }, body: { text: 'İnceliyoruz' } });
    expect((await customer.call('GET /me/deletion')).keepsSafetyReport).toBe(true);
    await customer.call('DELETE /me');
    await server.advance(DAY);

    const opens = (params: { id: string }) => outcome(agent.send('GET /desk/cases/:id', { params }));
    expect([await opens({ id }), await opens({ id: other.id })]).toEqual(['ok', 'not_found']);
    const report = JSON.stringify(await agent.call('GET /desk/cases/:id', { params: { id } }));
    expect(report).toMatch(/Kask vermedi.*İnceliyoruz/);
    expect(report).not.toContain('Defne');
    await agent.call('POST /desk/cases/:id/close', { params: { id } });
    await server.advance(DAY);
    expect(await opens({ id })).toBe('not_found');
  },
  { 'a report that goes with its author': afterRoute('DELETE /me', 'delete from tickets') },
);

proof(
  'a sole owner is told what becomes of their restaurant, which stays',
  async (server) => {
    const [partner, agent] = [await server.partner(), await server.agent()];
    expect((await partner.call('GET /me/deletion')).restaurantsSwitchedOff).toEqual([partner.restaurant.name]);
    const cook = await server.signIn();
    await join(partner, cook);
    await partner.call('DELETE /me');
    expect((await cook.call('GET /me/deletion')).restaurantsSwitchedOff).toEqual([]);
    expect(await outcome(agent.send('GET /desk/restaurants/:id', { params: { id: partner.restaurant.id } }))).toBe(
      'ok',
    );
    expect(await dump(server.s)).toContain(partner.menu[0]!.id);
  },
  { 'a menu that goes with its owner': afterRoute('DELETE /me', 'delete from menu_items') },
);

proof(
  'an idle account goes after three years, unless money is owed either way',
  async (server) => {
    const owing = await rideUpTo(server, 'on_trip', { cash: true });
    await owing.driver.call('POST /rides/:id/complete', { params: owing.params });
    await owing.driver.call('POST /jobs/:id/not-paid', { params: owing.params });
    await owing.driver.call('POST /driver/online', { body: { online: false } });
    const [owed, settledPartner] = [await orderUpTo(server, 'delivered'), await server.partner()];
    await server.advance();
    const exist = (...people: { id: string }[]) =>
      Promise.all(people.map(({ id }) => server.s.db.$count(users, eq(users.id, id))));

    await server.advance(1095 * DAY);
    expect(await exist(owed.customer)).toEqual([1]);
    // By now the carrier has given the number to someone else.
    const newcomer = await server.signIn(owed.customer.phone);
    const invitation = { phone: newcomer.phone, name: 'Aşçı', role: 'staff' } as const;
    await (await server.partner()).call('POST /partner/invitations', { body: invitation });
    await server.advance(DAY);
    expect(await exist(owed.customer, settledPartner)).toEqual([0, 0]);
    expect(await exist(owed.partner, owed.driver, owing.customer)).toEqual([1, 1, 1]);
    expect((await newcomer.call('GET /me/invitations')).items).toHaveLength(1);
    expect((await server.signIn(newcomer.phone)).id).toBe(newcomer.id);
  },
  {
    'an account that is never erased': afterRoute(
      'POST /orders/:id/deliver',
      `update users set last_seen_at = '2028-01-01'`,
    ),
    'a debt that is overlooked': afterRoute('POST /jobs/:id/not-paid', 'delete from tickets'),
  },
);

proof(
  'what stays under a number’s hash ends after two years',
  async (server) => {
    const { id: jobId, customer, driver } = await rideUpTo(server, 'completed');
    await customer.call('POST /ratings', { body: { jobId, blockDriver: true } });
    const agent = await server.agent();
    const [file] = (await agent.call('GET /desk/drivers', { query: { filter: 'approved' } })).items;
    await agent.call('POST /desk/drivers/:id/suspend', { params: { id: file!.id }, body: { reason: 'Kasksız sürdü' } });
    await driver.call('DELETE /me');

    const hash = phoneHash(server.s, driver.phone);
    const holders = async () =>
      (await dump(server.s))
        .split('\n')
        .filter((row) => row.includes(hash))
        .map((row) => row.split(' ')[0]);
    await server.advance(729 * DAY);
    expect(await holders()).toEqual(['departed_drivers', 'driver_blocks', 'sanctions', 'standings']);
    await server.advance(DAY);
    expect(await holders()).toEqual([]);
  },
  { 'a block with no end': afterRoute('DELETE /me', 'update driver_blocks set driver_left_at = null') },
);
