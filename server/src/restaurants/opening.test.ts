import { everyDay, type OpeningRange } from '@moto/contract/hours';
import { DAY, HOUR, MINUTE } from '@moto/contract/policy';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ownerOfNumber } from '../accounts/phones/directory';
import { placeOrder } from '../testing/journeys';
import { near, spot, startServer } from '../testing/server';
import { refusal } from '../testing/user';
import { firstOpenMoment } from './hours';

/** The test clock starts on a Tuesday at 12:00 in Istanbul, which is 09:00 UTC. */
async function town(hours?: OpeningRange[]) {
  const server = await startServer();
  const [customer, partner] = [await server.customer(), await server.partner(hours && { hours })];
  const page = () => customer.call('GET /restaurants/:id', { params: { id: partner.restaurant.id } });
  /** The list asks the database and the page asks the code, so each check holds the two together. */
  async function isOpen() {
    const { open } = await page();
    expect((await customer.call('GET /restaurants', { query: spot })).items).toHaveLength(Number(open));
    return open;
  }
  return { server, customer, partner, page, isOpen };
}

test('18:00–02:00 is open at 01:00, also from Sunday into Monday, and refuses orders outside it', async () => {
  const { server, customer, partner, page, isOpen } = await town([{ day: 6, from: 18 * 60, to: 2 * 60 }]);
  expect(await page()).toMatchObject({ open: false, opensAt: '2027-03-07T15:00:00.000Z' });
  expect((await refusal(placeOrder(customer, partner))).code).toBe('restaurant_closed');

  const seen = [];
  for (const step of [5 * DAY + 6 * HOUR - 1, 1, 7 * HOUR, HOUR - 1, 1]) {
    await server.advance(step);
    seen.push(await isOpen());
  }
  expect(seen).toEqual([false, true, true, true, false]);
});

test('round the clock has no gap at midnight, and no hours never opens', async () => {
  const { server, partner, page, isOpen } = await town();
  for (const step of [12 * HOUR - 1, 1, 5 * DAY - 1, 1]) {
    await server.advance(step);
    expect(await isOpen()).toBe(true);
  }
  await partner.call('PATCH /partner/restaurant', { body: { hours: [] } });
  expect([await isOpen(), (await page()).opensAt]).toEqual([false, null]);
});

test('the next opening is the first minute that a walk along the clock finds open', () => {
  const minute = fc.integer({ min: 0, max: 1439 });
  const range = fc.record({ day: fc.integer({ min: 0, max: 6 }), from: minute, to: minute });
  const monday = Date.parse('2027-03-01T00:00:00+03:00');
  fc.assert(
    fc.property(fc.array(range, { minLength: 1, maxLength: 4 }), fc.nat(7 * 1440), (hours, start) => {
      const openAt = (at: number) =>
        hours.some(
          ({ day, from, to }) => (at - day * 1440 - from + 2 * 10_080) % 10_080 < ((to - from + 1440) % 1440 || 1440),
        );
      let expected = start;
      while (!openAt(expected)) expected++;
      expect(firstOpenMoment(hours, new Date(monday + start * MINUTE))).toEqual(new Date(monday + expected * MINUTE));
    }),
  );
});

test('a pause ends by itself, or runs into the closed hours; the switch and the radius hold at once', async () => {
  const { server, customer, partner, page, isOpen } = await town(everyDay(9 * 60, 13 * 60));
  await partner.call('PUT /partner/pause', { body: { minutes: 30 } });
  expect([await isOpen(), (await page()).opensAt]).toEqual([false, '2027-03-02T09:30:00.000Z']);
  await server.advance(30 * MINUTE);
  expect(await isOpen()).toBe(true);
  await partner.call('PUT /partner/pause', { body: { minutes: 60 } });
  expect((await page()).opensAt).toBe('2027-03-03T06:00:00.000Z');
  expect(await partner.call('DELETE /partner/pause')).toMatchObject({ open: true, pausedUntil: null });

  await partner.call('PATCH /partner/restaurant', { body: { switchedOn: false } });
  expect([await isOpen(), (await page()).opensAt]).toEqual([false, null]);
  await partner.call('PATCH /partner/restaurant', { body: { switchedOn: true, radiusKm: 0.5 } });
  expect((await refusal(placeOrder(customer, partner))).code).toBe('outside_radius');
  expect((await customer.call('GET /restaurants', { query: near(200) })).items).toHaveLength(1);
});

test('two unanswered orders in a row close it until the partner is back', async () => {
  const { server, customer, partner, isOpen } = await town();
  for (const stillOpen of [true, false]) {
    await placeOrder(customer, partner);
    await server.advance(5 * MINUTE);
    expect(await isOpen()).toBe(stillOpen);
  }
  await server.advance(DAY);
  expect(await partner.call('GET /partner/restaurant')).toMatchObject({ open: false, away: true });
  await partner.call('DELETE /partner/pause');
  expect(await isOpen()).toBe(true);
});

test("the restaurant's line may be a landline, and is never read back", async () => {
  const { server, partner } = await town();
  const setLine = (phone: string) => partner.call('PUT /partner/line', { body: { phone } });
  const owner = () => ownerOfNumber(server.s, '+902160000001', 'line');

  expect((await refusal(setLine('0900 000 00 01'))).code).toBe('phone_not_mobile');
  const answer = await setLine('0 (216) 000 00 01');
  expect([answer.hasLine, await owner()]).toEqual([true, partner.restaurant.id]);
  expect(JSON.stringify(answer)).not.toContain('2160000001');
  expect([(await partner.call('DELETE /partner/line')).hasLine, await owner()]).toEqual([false, undefined]);
});
