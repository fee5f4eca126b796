import { DAY, HOUR } from '@moto/contract/policy';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { drivers } from '../drivers/tables';
import { testCards } from '../payments/sandbox/gateway';
import { payments } from '../payments/tables';
import { rides, trackPoints } from '../rides/tables';
import { placeOrder, rideUpTo } from '../testing/journeys';
import { startServer } from '../testing/server';
import { refusal } from '../testing/user';
import { openedDump } from './testing/database';

test('a track goes a day after its ride, or once the case about it is closed', async () => {
  const server = await startServer();
  const [quiet, disputed] = [await rideUpTo(server, 'completed'), await rideUpTo(server, 'completed')];
  const { ticketId } = await disputed.customer.call('POST /ratings', { body: { jobId: disputed.id, stars: 1 } });
  async function tracksAfter(ms: number) {
    await server.advance(ms);
    return Promise.all(
      [quiet, disputed].map(async ({ id }) => (await server.s.db.$count(trackPoints, eq(trackPoints.jobId, id))) > 0),
    );
  }

  expect(await tracksAfter(DAY - HOUR)).toEqual([true, true]);
  expect(await tracksAfter(HOUR)).toEqual([false, true]);
  await (await server.agent()).call('POST /desk/cases/:id/close', { params: { id: ticketId! } });
  expect(await tracksAfter(HOUR)).toEqual([false, false]);
});

test('a driver’s last position and a declined card go after a day, and a card on a receipt stays', async () => {
  const server = await startServer();
  const { customer } = await rideUpTo(server, 'completed');
  await refusal(placeOrder(customer, await server.partner(), { paymentMethodId: customer.decliningCardId }));
  const { db } = server.s;

  await server.advance(DAY - HOUR);
  expect(await db.select().from(drivers)).toMatchObject([{ lastLat: expect.any(Number) }]);
  await server.advance(HOUR);
  expect(await db.select().from(drivers)).toMatchObject([{ lastLat: null, lastLng: null }]);
  expect(await db.select().from(payments).orderBy(payments.state)).toMatchObject([
    { state: 'captured', last4: '4242' },
    { state: 'declined', last4: null },
  ]);
});

test('a deleted card leaves no token behind, even while a fare on it waits for an agent', async () => {
  const server = await startServer();
  const { customer, driver, id: paid } = await rideUpTo(server, 'completed');
  const { id: waiting } = await rideUpTo(server, 'completed', { customer, driver });
  await server.s.db.update(rides).set({ meteredKurus: 99_000 }).where(eq(rides.id, waiting));
  await placeOrder(customer, await server.partner());
  await customer.call('DELETE /payment-methods/:id', { params: { id: customer.cardId } });
  await server.advance();
  const everything = await openedDump(server.s);
  const isKept = ({ token }: { token: string }) => everything.includes(Buffer.from(token).toString('hex'));
  expect([testCards.working, testCards.declining].map(isKept)).toEqual([false, true]);
  expect(await customer.call('GET /rides/:id', { params: { id: paid } })).toMatchObject({ payment: { last4: '4242' } });
});
