import { limits } from '@moto/contract/limits';
import { DAY, policy } from '@moto/contract/policy';
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { callUnanswered } from '../../calls/testing/calling';
import { drivers } from '../../drivers/tables';
import { jobs } from '../../jobs/tables';
import { offerTo, orderUpTo, rideUpTo } from '../../testing/journeys';
import { near, startServer, type TestServer } from '../../testing/server';
import { refusal } from '../../testing/user';
import { withoutChance } from '../testing/chance';
import { asCsv, requestsTo } from '../testing/requests';
import { routeTable } from '../testing/route-table';

type Feedback = (server: TestServer, job: Awaited<ReturnType<typeof rideUpTo | typeof orderUpTo>>) => Promise<unknown>;

/** All that the driver can fetch or hear, from the end of the job until its feedback has closed. */
async function driversRecord(kind: 'order' | 'ride', feedback?: Feedback) {
  const server = await startServer();
  const job = await (kind === 'order' ? orderUpTo(server, 'delivered') : rideUpTo(server, 'completed'));
  const { driver, id: jobId } = job;
  // Each test driver gets a face of their own.
  await server.s.db.update(drivers).set({ portraitId: null });
  const socket = await driver.connect();
  const lines: string[] = [];
  async function note(label: string, asking: Promise<Response>) {
    const response = await asking;
    lines.push(`${label} ${response.status} ${(await response.text()).replaceAll(`;${job.code};`, ';CODE;')}`);
  }

  const message = { params: { id: jobId }, body: { text: 'Merhaba' } };
  const ticket = { body: { category: 'other', jobId, text: 'Bir şey mi oldu?' } };
  await note('ticket', driver.send('POST /tickets', ticket));
  await callUnanswered(server, job.customer, jobId);
  await job.customer.call('POST /jobs/:id/messages', message);
  await feedback?.(server, job);
  // The last of these uses up the driver's calls, which a block must not change either.
  for (let call = 0; call < limits.callsPerPersonAndSide; call++) {
    await note('call', driver.send('POST /calls', { body: { jobId } }));
    await callUnanswered(server, driver, jobId);
  }
  for (const wait of [0, 8 * DAY]) {
    await server.advance(wait);
    await note('ticket', driver.send('POST /tickets', ticket));
    await note('call', driver.send('POST /calls', { body: { jobId } }));
    await note('message', driver.send('POST /jobs/:id/messages', message));
    await note('rating', driver.send('POST /ratings', { body: { jobId, stars: 5 } }));
    await note('block', driver.send('DELETE /blocks/:id', { params: { id: jobId } }));
    for (const route of routeTable(server.app.http).filter((each) => each.startsWith('GET'))) {
      const { sample, slots } = requestsTo(route);
      await note(
        route,
        driver.send(
          route,
          slots.reduce((request, { fill }) => fill(request, jobId), sample(asCsv)),
        ),
      );
      if (slots.some(({ name }) => name === 'cursor') && slots.length === 1)
        await note(route, driver.send(route, sample()));
    }
  }
  await socket.heard('pong');
  await note('deletion', driver.send('DELETE /me'));
  await server.close();
  return withoutChance([...lines, ...socket.frames.map((frame) => JSON.stringify(frame))]);
}

const complaint: Feedback = async (server, { id: jobId, customer }) => {
  const body = { jobId, stars: 1, comment: 'Çok hızlı sürdü', blockDriver: true };
  const params = { id: (await customer.call('POST /ratings', { body })).ticketId! };
  const agent = await server.agent();
  await agent.call('GET /desk/cases/:id', { params });
  await agent.call('GET /desk/jobs/:id', { params: { id: jobId } });
  await agent.call('POST /desk/cases/:id/reply', { params, body: { text: 'İnceliyoruz' } });
  await agent.call('POST /desk/jobs/:id/remedy', { params: { id: jobId }, body: { remedy: 'refund' } });
};

test.each(['order', 'ride'] as const)(
  'one star, a comment and a block on the %s change nothing that its driver can fetch or hear',
  async (kind) => {
    const silence = await driversRecord(kind);
    expect(silence.filter((line) => line.includes('"earningsKurus"')).length).toBeGreaterThan(4);
    expect(silence.join()).toMatch(/call 429.*message 201/);
    expect(await driversRecord(kind, complaint)).toEqual(silence);
  },
);

test('the comparison notices feedback that only raises the version of its job', async () => {
  const touch: Feedback = ({ s }, { id }) =>
    s.db
      .update(jobs)
      .set({ versions: sql`versions || '{"driver": 99}'` })
      .where(eq(jobs.id, id));
  const [silence, touched] = [await driversRecord('ride'), await driversRecord('ride', touch)];
  expect(touched.find((line, at) => line !== silence[at])).toContain('"version"');
});

/** All that the restaurant's owner can fetch or hear after a delivery, that day and the next. */
async function kitchensRecord(feedback?: Feedback) {
  const server = await startServer();
  const job = await orderUpTo(server, 'delivered');
  const { partner } = job;
  const socket = await partner.connect();
  await feedback?.(server, job);
  const lines: string[] = [];
  for (const wait of [0, DAY]) {
    await server.advance(wait);
    for (const route of routeTable(server.app.http).filter((each) => each.startsWith('GET'))) {
      const { sample, slots } = requestsTo(route);
      const needed = slots.filter(({ required }) => required);
      for (const id of needed.length > 0 ? [job.id, partner.restaurant.id] : ['']) {
        const response = await partner.send(
          route,
          needed.reduce((request, { fill }) => fill(request, id), sample(asCsv)),
        );
        lines.push(`${route} ${response.status} ${(await response.text()).replaceAll(`;${job.code};`, ';CODE;')}`);
      }
    }
  }
  await socket.heard('pong');
  await server.close();
  return withoutChance([...lines, ...socket.frames.map((frame) => JSON.stringify(frame))]);
}

test('one star for the food changes nothing that its restaurant can fetch or hear', async () => {
  const silence = await kitchensRecord();
  const lowMark: Feedback = (_server, { id, customer }) =>
    customer.call('POST /ratings', { body: { jobId: id, foodStars: 1, comment: 'Börek bayattı' } });
  expect(await kitchensRecord(lowMark)).toEqual(silence);
  const touch: Feedback = ({ s }) => s.db.update(jobs).set({ versions: sql`versions || '{"restaurant": 99}'` });
  expect(await kitchensRecord(touch)).not.toEqual(silence);
});

test('an acceptance refused by a block looks like one that came too late', async () => {
  async function refusedAcceptance(cause: 'block' | 'expiry') {
    const server = await startServer();
    const { id: jobId, customer, driver } = await rideUpTo(server, 'completed');
    await driver.moveTo(near(100));
    // Someone else to ask, or the offer would simply come round again.
    await server.driver({ at: near(2000) });
    await rideUpTo(server, 'searching', { customer, driver });
    await server.advance();
    const params = { id: (await offerTo(driver))!.id };
    const socket = await driver.connect();
    await server.advance(policy.matching.offerMs - 1);
    if (cause === 'block') await customer.call('POST /ratings', { body: { jobId, blockDriver: true } });
    else await server.advance(1);

    const answer = await refusal(driver.call('POST /driver/offers/:id/accept', { params }));
    await socket.heard('pong');
    const told = [answer, socket.frames, await driver.call('GET /driver/me')];
    await server.close();
    return withoutChance(told.map((each) => JSON.stringify(each)));
  }
  const expiry = await refusedAcceptance('expiry');
  expect(expiry.join()).toMatch(/offer_expired.*offer\.expired/);
  expect(await refusedAcceptance('block')).toEqual(expiry);
});
