import { documentType } from '@moto/contract/driving';
import { testCards } from '../../payments/sandbox/gateway';
import { inDays } from '../../testing/applicants';
import { join } from '../../testing/members';
import { near, type TestServer } from '../../testing/server';
import type { TestUser } from '../../testing/user';
import { idsByTable } from './database';
import { markersOf, type Marker } from './markers';

export type Cast = Awaited<ReturnType<typeof assembleCast>>;

/** People of every role, with a marker in each personal field. The strangers have no part in any job. */
export async function assembleCast(server: TestServer) {
  const markers: Marker[] = [];

  async function person<User extends TestUser>(
    name: string,
    create: (fields: { phone: string; firstName: string }, mark: ReturnType<typeof markersOf>) => Promise<User>,
  ) {
    const mark = markersOf(name, markers);
    const user = await create({ phone: mark.phone(), firstName: mark.word('name') }, mark);
    mark.known('id', user.id);
    mark.known('secret', user.token!);
    return Object.assign(user, { name, mark });
  }

  const customer = (name: string, northM: number) =>
    person(name, async (fields, mark) => {
      const user = await server.customer(fields);
      const door = () => mark.word('door');
      const address = await user.call('POST /addresses', {
        body: {
          ...mark.point('door', near(northM, 173)),
          label: mark.word('label'),
          ...{ text: door(), building: door(), floor: door(), flat: door() },
          note: `${door()} ${mark.phone('typedContact')}`,
        },
      });
      for (const id of [address.id, user.cashId, user.cardId]) mark.known('ownId', id);
      return Object.assign(user, { address });
    });

  const driver = (name: string, plate: string, northM: number) =>
    person(name, async (fields, mark) => {
      const at = mark.point('position', near(northM, 331));
      return Object.assign(await server.driver({ ...fields, at, plate: mark.known('plate', plate) }), { at });
    });

  const partner = (name: string, restaurant: string) =>
    person(name, async (fields, mark) => {
      const user = await server.partner({ ...fields, name: restaurant });
      await user.call('PUT /partner/line', { body: { phone: mark.phone('phone', '216') } });
      return user;
    });

  /** Through the real application, so that documents and portrait are uploads. */
  const applicant = (name: string, plate: string, northM: number, agent: TestUser) =>
    person(name, async ({ phone, firstName }, mark) => {
      const user = await server.signIn(phone, firstName);
      for (const type of documentType.options) {
        const query = { type, consent: 'true', expiresOn: inDays(server, 365) } as const;
        await user.call('POST /application/documents', { query, file: await mark.photo('document') });
      }
      await user.call('POST /application/portrait', { file: await mark.photo('portrait') });
      await user.call('PUT /application/plate', { body: { plate: mark.known('plate', plate) } });
      const { documents } = await user.call('POST /application/submit');
      const params = { id: (await agent.call('GET /desk/drivers')).items[0]!.id };
      for (const { id } of documents)
        await agent.call('POST /desk/documents/:id/review', { params: { id }, body: { verdict: 'ok' } });
      await agent.call('POST /desk/drivers/:id/interview', {
        params,
        body: { date: inDays(server, 1), time: '14:30' },
      });
      await agent.call('POST /desk/drivers/:id/interview-passed', { params });
      await agent.call('POST /desk/drivers/:id/test', { params, body: { passed: true } });
      const body = { decision: 'approved', notes: mark.word('caseText') } as const;
      await agent.call('POST /desk/drivers/:id/decision', { params, body });
      const at = mark.point('position', near(northM, 331));
      await user.call('POST /driver/online', { body: { online: true, ...at } });
      return Object.assign(user, { at, moveTo: (to: typeof at) => user.call('POST /driver/location', { body: to }) });
    });

  const strangers = {
    otherCustomer: await customer('otherCustomer', -417),
    otherDriver: await driver('otherDriver', '34 KNR 9104', 2519),
    otherPartner: await partner('otherPartner', 'Öteki Pide'),
    /** Works for the partner, but at another branch. */
    branchStaff: await partner('branchStaff', 'Deneme Dürüm Şube'),
    /** Sees the order as one of the partner's staff, and is then removed. Still has a restaurant of their own. */
    removedMember: await partner('removedMember', 'Ayrılanın Yeri'),
    /** Not a manager. */
    otherAgent: await person('otherAgent', (fields) => server.agent({ ...fields, manager: false })),
  };
  const strangersIds = new Set([...(await idsByTable(server.s)).values()].flat());
  const firstCustomer = await customer('customer', -211);
  const agent = await person('agent', (fields) => server.agent(fields));
  const parties = {
    customer: firstCustomer,
    agent,
    courier: await applicant('courier', '34 KNR 9101', 1013, agent),
    rider: await driver('rider', '34 KNR 9102', -709),
    /** Nearest to the restaurant. Takes the order, and hands it back. */
    quitter: await driver('quitter', '34 KNR 9103', 647),
    partner: await partner('partner', 'Deneme Dürüm'),
    staff: await customer('staff', -619),
  };
  await join(strangers.branchStaff, parties.partner, 'owner');
  const [founder] = (await strangers.branchStaff.call('GET /partner/members')).members;
  await strangers.branchStaff.call('PATCH /partner/members/:id', { params: founder!, body: { role: 'staff' } });
  parties.customer.mark.known('secret', testCards.working.token);

  const people = { ...parties, ...strangers };
  return {
    ...people,
    markers,
    strangersIds,
    everyone: Object.values(people),
    parties: Object.values(parties),
    strangers: Object.values(strangers),
  };
}

export type Person = Cast['everyone'][number];
