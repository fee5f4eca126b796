import { DAY, MINUTE, policy } from '@moto/contract/policy';
import { describe, expect, test } from 'vitest';
import { tickets } from '../support/tables';
import { offerTo, orderUpTo, rideUpTo } from '../testing/journeys';
import { near, startServer, type TestServer } from '../testing/server';
import { refusal } from '../testing/user';
import { RATINGS_PER_BATCH } from './averages';

const finished = {
  order: (server: TestServer) => orderUpTo(server, 'delivered'),
  ride: (server: TestServer) => rideUpTo(server, 'completed'),
};

describe.each(['order', 'ride'] as const)('feedback on a finished %s', (kind) => {
  test('is taken once, however many taps send it', async () => {
    const server = await startServer();
    const { id, params, customer } = await finished[kind](server);
    expect((await customer.call('GET /ratings/due')).items).toEqual([{ id }]);
    expect(await customer.call('GET /jobs/:id/feedback', { params })).toMatchObject({
      state: 'due',
      driver: { firstName: 'Emre' },
    });

    const request = { body: { jobId: id, stars: 4, comment: 'İyiydi, 0532 000 00 01' }, idempotencyKey: 'tap' };
    const [first, second] = await Promise.all([1, 2].map(() => customer.call('POST /ratings', request)));
    expect(second).toEqual(first);
    expect(first).toMatchObject({ jobType: kind, stars: 4, comment: 'İyiydi, •••', escalated: false });
    expect(await refusal(customer.call('POST /ratings', { body: request.body }))).toMatchObject({
      code: 'already_rated',
    });
    expect((await customer.call('GET /ratings/due')).items).toEqual([]);
    expect((await customer.call('GET /jobs/:id/feedback', { params })).state).toBe('given');
  });

  test('with a block keeps that driver from the customer alone, until it is lifted', async () => {
    const server = await startServer();
    const { id, code, params, customer, driver } = await finished[kind](server);
    const rating = await customer.call('POST /ratings', { body: { jobId: id, blockDriver: true } });
    expect(rating).toMatchObject({ stars: null, escalated: false });
    expect((await customer.call('GET /blocks')).items).toEqual([
      { id, kind, code, firstName: 'Emre', createdAt: rating.createdAt },
    ]);

    const blocked = await rideUpTo(server, 'searching', { customer, driver });
    await server.advance();
    expect(await offerTo(driver)).toBeNull();
    await rideUpTo(server, 'completed', { driver });

    await customer.call('DELETE /blocks/:id', { params });
    await server.advance(policy.matching.offerMs);
    expect((await offerTo(driver))?.jobId).toBe(blocked.id);
    expect((await customer.call('GET /blocks')).items).toEqual([]);
  });
});

test.each([
  [1, true],
  [2, true],
  [3, false],
])('%i stars: a ticket in the customer’s name is %s', async (stars, escalated) => {
  const server = await startServer();
  const { id, customer } = await finished.ride(server);
  const rating = await customer.call('POST /ratings', { body: { jobId: id, stars } });
  expect(rating.escalated).toBe(escalated);
  expect(await server.s.db.select().from(tickets)).toMatchObject(
    escalated ? [{ id: rating.ticketId, userId: customer.id, jobId: id, category: 'low_rating' }] : [],
  );
});

test('a low mark for the food goes to an agent beside the courier’s high one, and a ride takes none', async () => {
  const server = await startServer();
  const { id, customer, driver } = await finished.order(server);
  const marks = { stars: 5, foodStars: 2 };
  await customer.call('POST /ratings', { body: { jobId: id, ...marks } });
  expect((await (await server.agent()).call('GET /desk/cases')).items).toMatchObject([
    { category: 'low_rating', rating: marks },
  ]);
  expect((await customer.call('GET /me/export')).ratingsGiven).toMatchObject([marks]);

  const ride = await rideUpTo(server, 'completed', { customer, driver });
  expect((await refusal(customer.call('POST /ratings', { body: { jobId: ride.id, ...marks } }))).code).toBe(
    'no_food_to_rate',
  );
  expect((await customer.call('GET /ratings/due')).items).toEqual([ride.params]);
});

test('feedback opens when the job completes and closes seven days later', async () => {
  const server = await startServer();
  const { id, params, customer, driver } = await rideUpTo(server, 'on_trip');
  const rate = () => refusal(customer.call('POST /ratings', { body: { jobId: id, stars: 5 } }));
  expect((await rate()).code).toBe('feedback_closed');

  await driver.call('POST /rides/:id/complete', { params });
  await server.advance(7 * DAY);
  expect(await customer.call('GET /jobs/:id/feedback', { params })).toMatchObject({
    state: 'due',
    driver: { photoUrl: null },
  });
  await server.advance(MINUTE);
  expect((await rate()).code).toBe('feedback_closed');
  expect((await customer.call('GET /ratings/due')).items).toEqual([]);
});

test.each([{}, { comment: 'Yalnız yorum' }, { stars: 0 }, { stars: 6 }, { stars: 2.5 }])(
  '%j is refused for its stars',
  async (fields) => {
    const server = await startServer();
    const { id, customer } = await finished.ride(server);
    expect(await refusal(customer.call('POST /ratings', { body: { jobId: id, ...fields } }))).toMatchObject({
      code: 'invalid_request',
      fields: [{ path: expect.stringContaining('stars') }],
    });
  },
);

test('the average moves at most daily, and only after five new ratings', async () => {
  const server = await startServer();
  const [customer, driver] = [await server.customer(), await server.driver({ at: near(1000) })];
  async function rate(...given: (number | undefined)[]) {
    for (const stars of given) {
      await driver.call('POST /driver/online', { body: { online: true, ...near(1000) } });
      const { id, params } = await rideUpTo(server, 'completed', { customer, driver });
      await customer.call('POST /ratings', { body: { jobId: id, stars, blockDriver: !stars } });
      if (!stars) await customer.call('DELETE /blocks/:id', { params });
    }
  }
  async function averageAfter(ms: number) {
    await server.advance(ms);
    return (await driver.call('GET /driver/me')).ratingAvg;
  }

  await rate(5, 5, 5, 4, undefined);
  expect(await averageAfter(DAY)).toBeNull();
  await rate(4, 5);
  expect(await averageAfter(DAY - MINUTE)).toBeNull();
  expect(await averageAfter(MINUTE)).toBe(4.7);
  await rate(...Array<number>(RATINGS_PER_BATCH - 1).fill(1));
  expect(await averageAfter(DAY)).toBe(4.7);
  await rate(1);
  expect(await averageAfter(DAY)).toBe(3);
});
