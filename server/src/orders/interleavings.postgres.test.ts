import { MINUTE, SECOND } from '@moto/contract/policy';
import type { Route } from '@moto/contract/routes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { engagements, searches } from '../dispatch/tables';
import { eventsOfJob, timelineOf } from '../jobs/events';
import { jobs } from '../jobs/tables';
import { referenceOf } from '../payments/provider';
import { alertsOn } from '../testing/alerts';
import { expectBooksToBalance } from '../testing/books';
import { faultyGateway } from '../testing/gateway';
import { checkoutBody, orderUpTo } from '../testing/journeys';
import { near, spot, startServer, type Courier } from '../testing/server';
import { giveTerminal, terminalIdOf } from '../testing/terminals';

const ORDERS = Number(process.env.MODEL_ORDERS ?? 200);
const AT_ONCE = 20;
const ROUNDS = 9;
const MIDNIGHT = Date.parse('2027-03-03T00:00:00+03:00');

/** The rules' own account of an order, written apart from the server's table. */
const mayFollow: Record<string, string[]> = {
  scheduled: ['placed', 'cancelled'],
  placed: ['accepted', 'rejected', 'cancelled'],
  accepted: ['preparing', 'picked_up', 'cancelled'],
  preparing: ['picked_up', 'cancelled'],
  picked_up: ['arriving', 'delivered'],
  arriving: ['delivered'],
  delivered: [],
  rejected: [],
  cancelled: [],
};

const weighted = <Value>(...choices: [number, Value][]) =>
  fc.oneof(...choices.map(([weight, value]) => ({ weight, arbitrary: fc.constant(value) })));
const exactly = <Value>(length: number, item: fc.Arbitrary<Value>) =>
  fc.array(item, { minLength: length, maxLength: length });

const orderMove = weighted<string>(
  [12, 'kitchen accept'],
  [4, 'kitchen ready'],
  [1, 'kitchen delay'],
  [3, 'kitchen remove-line'],
  [1, 'kitchen reject'],
  [1, 'kitchen cancel'],
  [1, 'customer cancel'],
  [2, 'customer move-pin'],
  [2, 'customer retry'],
  [8, 'agent refund'],
  [4, 'nothing'],
);
const courierMove = weighted<string>([10, 'next'], [1, 'refuse'], [1, 'skip ahead'], [1, 'nothing']);
const fault = fc.tuple(fc.constantFrom('authorize', 'capture', 'refund'), fc.constantFrom('before', 'after'));

const evening = fc.record({
  orders: exactly(
    AT_ONCE,
    fc.record({
      pays: weighted([3, 'card'], [2, 'cash'], [1, 'terminal']),
      tipKurus: weighted([2, 0], [1, 1750]),
      /** The first slot that the kitchen gets after midnight, the next one, or none. */
      slot: weighted([2, 0], [1, 1], [6, Infinity]),
      creditKurus: weighted([8, 0], [1, 2500], [1, 25_000]),
      quantities: fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 1, maxLength: 3 }),
    }),
  ),
  firstFaults: fc.array(fc.constantFrom('before', 'after'), { maxLength: 6 }),
  rounds: exactly(
    ROUNDS,
    fc.record({
      moves: exactly(AT_ONCE, fc.tuple(orderMove, orderMove, fc.nat(2))),
      couriers: exactly(AT_ONCE / 2, fc.tuple(courierMove, courierMove)),
      faults: fc.array(fault, { maxLength: 3 }),
      tariff: fc.record({
        deliveryFeeKurus: fc.constantFrom(0, 1500, 2490),
        commissionPercent: fc.constantFrom(0, 12.5, 18),
        courierPayKurus: fc.constantFrom(1500, 4000),
      }),
      handInKurus: fc.integer({ min: 1, max: 30_000 }),
      waitMs: weighted([12, 2 * SECOND], [4, 21 * SECOND], [1, 3 * MINUTE]),
    }),
  ),
});

async function courierTurn(courier: Courier, moves: string[]) {
  await courier.moveTo(near(400));
  const { offer, job } = await courier.call('GET /driver/me');
  const next = job?.endedAt
    ? (`POST /jobs/:id/${job.needsTerminal ? 'card' : 'cash'}-collected` as const)
    : job?.status.match(/picked_up|arriving/)
      ? 'POST /orders/:id/deliver'
      : 'POST /orders/:id/pickup';
  const routes: Record<string, Route> = offer
    ? { next: 'POST /driver/offers/:id/accept', refuse: 'POST /driver/offers/:id/decline' }
    : job?.endedAt
      ? { next, refuse: 'POST /jobs/:id/not-paid', 'skip ahead': 'POST /jobs/:id/cash-collected' }
      : { next, refuse: 'POST /jobs/:id/hand-back', 'skip ahead': 'POST /orders/:id/deliver' };
  const id = (offer ?? job)?.id;
  return Promise.all(
    moves.filter((move) => id && routes[move]).map((move) => courier.send(routes[move], { params: { id } })),
  );
}

const plans = fc.sample(evening, { numRuns: Math.ceil(ORDERS / AT_ONCE), unbiased: true });
const reached = new Set<string>();

test.each(plans)(
  'evening %#: whatever races, totals add up, holds end once, the books balance, and no order is left adrift',
  async (plan) => {
    const { gateway, faults, books } = await faultyGateway();
    let now = MIDNIGHT - 40 * MINUTE;
    const options = { gateway, clock: { now: () => new Date(now) } };
    let server = await startServer(options);
    const advance = (ms: number) => ((now += ms), server.advance());
    const kitchen = await server.partner();
    const manager = await server.agent();
    const refund = (id: string, body: object) =>
      manager.send('POST /desk/jobs/:id/remedy', { params: { id }, body: { remedy: 'refund', ...body } });
    const changeTariff = (round: (typeof plan.rounds)[number]) =>
      manager.send('POST /desk/tariff', { body: round.tariff });

    // Some customers come with credit from a lunch that went wrong.
    const customers = await Promise.all(plan.orders.map(() => server.customer()));
    const driver = await server.driver({ at: near(400), plate: '34 MTO 100' });
    const lunches: string[] = [];
    for (const [at, { creditKurus }] of plan.orders.entries()) {
      if (creditKurus === 0) continue;
      lunches.push(
        (await orderUpTo(server, 'delivered', { customer: customers[at], partner: kitchen, driver, cash: true })).id,
      );
      await refund(lunches.at(-1)!, { amountKurus: creditKurus });
    }
    const others = plan.rounds[0].couriers
      .slice(1)
      .map((_, at) => server.driver({ at: near(400), plate: `34 MTO ${101 + at}` }));
    const couriers = [driver, ...(await Promise.all(others))];
    await manager.call('POST /desk/tariff', { body: { cardAtDoor: true } });
    const withTerminals = couriers.filter((_, at) => at % 2 === 0);
    await Promise.all(withTerminals.map((courier) => giveTerminal(server, manager, courier)));
    const offered = await manager.call('GET /restaurants/:id/slots', { params: kitchen.restaurant, query: spot });
    const slots = offered.items.filter(({ kitchenAt }) => Date.parse(kitchenAt) >= MIDNIGHT);

    const transfers: [string, number][] = [];
    async function handIn(amountKurus: number) {
      const [params] = (await manager.call('GET /desk/ledger/accounts', { query: { kind: 'driver' } })).items;
      if (!params) return [];
      const answer = await manager.send('POST /desk/ledger/accounts/:id/transfers', {
        params,
        body: { kind: 'hand_in', amountKurus },
      });
      if (answer.ok) transfers.push([`driver ${couriers[Number(params.detail!.slice(-2))].id}`, amountKurus]);
      return answer;
    }

    const checkouts = await Promise.all(
      plan.orders.map(async ({ pays, tipKurus, slot, quantities }, at) => {
        const customer = customers[at];
        const items = quantities.map((qty, line) => ({ menuItemId: kitchen.menu[line].id, qty }));
        const body = checkoutBody(customer, kitchen, {
          items,
          tipKurus,
          deliverAt: slots[slot]?.deliverAt,
          paymentMethodId: { cash: customer.cashId, card: customer.cardId }[pays] ?? (await terminalIdOf(customer)),
        });
        const order: any = { customer, body, place };
        async function place() {
          const answer = await customer.send('POST /orders', {
            body,
            idempotencyKey: `tonight for ${body.totalKurus}`,
          });
          const { id, deliveryFeeKurus, basket } = (await answer.json()) as any;
          if (id) Object.assign(order, { id, soldFeeKurus: order.soldFeeKurus ?? deliveryFeeKurus });
          order.newTotalKurus = basket?.totalKurus;
          return answer;
        }
        return order;
      }),
    );

    // The orders for later are sold under the old tariff, by a process that is gone when their time comes.
    await Promise.all(checkouts.filter(({ body }) => body.deliverAt).map(({ place }) => place()));
    await server.close();
    now = Date.parse(slots[0].kitchenAt) - SECOND;
    server = await startServer({ ...options, keepData: true });
    for (const person of [kitchen, manager, ...customers, ...couriers]) Object.assign(person, { url: server.url });
    await Promise.all(
      couriers.map((courier) => courier.call('POST /driver/online', { body: { online: true, ...near(400) } })),
    );

    faults.authorize.push(...plan.firstFaults);
    // Half of them check out while the tariff is changing, and half just after.
    const changing = changeTariff(plan.rounds[0]);
    const answers = await Promise.all(checkouts.map(({ place }, at) => (at % 2 ? changing.then(place) : place())));
    for (const round of plan.rounds) {
      // Whoever was refused because the fee had changed agrees to the new total.
      for (const order of checkouts)
        if (!order.id) order.body.totalKurus = order.newTotalKurus ?? order.body.totalKurus;
      for (const [call, when] of round.faults) faults[call].push(when);
      const moves = round.moves.flatMap(([first, second, index], at) =>
        [first, second].map((move) => {
          const { customer, id, place } = checkouts[at];
          const [who, step] = move.split(' ');
          if (!id || step === 'retry') return step ? place() : [];
          if (!step) return [];
          if (who === 'agent')
            return refund(
              id,
              index ? { lines: [{ index: index - 1, qty: 1 }], borneBy: 'restaurant' } : { amountKurus: 1250 },
            );
          const body = { index, delayMinutes: index + 1, ...near(index * 100) };
          return (who === 'kitchen' ? kitchen : customer).send(`POST /orders/:id/${step}` as Route, {
            params: { id },
            body,
          });
        }),
      );
      const turns = couriers.map((courier, at) => courierTurn(courier, round.couriers[at]));
      const [, ...raced] = await Promise.all([
        advance(round.waitMs),
        ...moves,
        ...turns,
        changeTariff(round),
        handIn(round.handInKurus),
      ]);
      answers.push(...raced.flat());
    }
    // Everyone goes home. The deadlines, and then the gateway's recovery, must finish the rest.
    for (let step = 0; step < 6; step++) await advance(16 * MINUTE);
    for (const queued of Object.values(faults)) queued.length = 0;
    await advance(16 * MINUTE);

    expect(answers.filter(({ status }) => status === 500)).toEqual([]);
    await expectBooksToBalance(server.s, { transfers });
    if (transfers.length > 0) reached.add('hand-in');
    const all = (await server.s.db.select().from(jobs)).filter(({ id }) => !lunches.includes(id));
    const holds = await books();
    expect(all.map(({ id }) => id).sort()).toEqual(checkouts.flatMap(({ id }) => id ?? []).sort());
    for (const job of all) {
      const { customer, soldFeeKurus, body } = checkouts.find(({ id }) => id === job.id)!;
      const order: any = await customer.call('GET /orders/:id', { params: { id: job.id } });
      reached.add(order.status).add(`fee ${order.deliveryFeeKurus}`);
      if (order.creditKurus > 0) reached.add(`credit ${order.status}`);
      if (order.refundedKurus > 0) reached.add(`refund ${order.payment.kind}`);

      const timeline = timelineOf({ job, events: await eventsOfJob(server.s, job.id) });
      const statuses = timeline.map(({ status }) => status).filter((status, at, list) => status !== list[at - 1]);
      statuses.slice(1).forEach((status, at) => expect(mayFollow[statuses[at]]).toContain(status));
      expect(job.version).toBe(timeline.filter(({ action }) => !action.startsWith('attention:')).length);
      const alerted = (await alertsOn(server, job.id)).length > 0;
      expect(mayFollow[order.status].length === 0 || alerted, `adrift in ${order.status}`).toBe(true);

      if (body.deliverAt) {
        reached.add(`later ${statuses[1]}`).add(`later ${order.status}`);
        const { kitchenAt } = slots.find(({ deliverAt }) => deliverAt === body.deliverAt)!;
        const sent = timeline.filter(({ action }) => action === 'place');
        expect(sent.filter(({ at }) => at < new Date(kitchenAt))).toEqual([]);
        expect(sent.length === 1 || ['customer', 'other', 'restaurant_closed'].includes(order.endReason)).toBe(true);
        expect([0, 1500]).toContain(order.deliveryFeeKurus);
        expect(job.earningsKurus).toBe(1500);
      }
      if (job.needsTerminal && job.driverId) expect(withTerminals.map(({ id }) => id)).toContain(job.driverId);
      if (order.paymentStatus === 'paid') reached.add(`${order.tipKurus ? 'tipped' : 'paid'} ${order.payment.kind}`);

      const kept = order.items.filter((line: any) => !line.removed);
      expect(order.subtotalKurus).toBe(
        kept.reduce((sum: number, line: any) => sum + line.unitPriceKurus * line.qty, 0),
      );
      expect(order.deliveryFeeKurus).toBe(soldFeeKurus);
      expect(order.totalKurus).toBe(order.subtotalKurus + order.deliveryFeeKurus + body.tipKurus);

      const payable = order.totalKurus - order.creditKurus;
      const paid = order.status === 'delivered' && order.paymentStatus !== 'failed' && payable > 0;
      const hold = paid
        ? { capturedKurus: payable, refunded: order.refundedKurus >= payable }
        : { refunded: job.endedAt !== null };
      const own = holds.filter(({ reference }) => reference === referenceOf(job.id));
      // Credit that covered the order from the start needed no hold.
      expect(own).toMatchObject(job.paysCash || (payable === 0 && own.length === 0) ? [] : [hold]);
    }
    const orphans = holds.filter(({ reference }) => !all.some(({ id }) => referenceOf(id) === reference));
    expect(orphans.filter(({ refunded }) => !refunded)).toEqual([]);
    expect(await server.s.db.select().from(searches)).toEqual([]);
    for (const { jobId } of await server.s.db.select().from(engagements)) {
      const job = all.find(({ id }) => id === jobId)!;
      expect(job.endedAt === null || (job.completed && job.paysCash), 'a driver is held by nothing').toBe(true);
    }
  },
);

test('the evenings reached every ending, and every way that money moves', () => {
  const money = ['fee 2490', 'refund card', 'refund cash', 'credit delivered', 'hand-in'];
  const choices = ['later delivered', 'later cancelled', 'tipped card', 'tipped cash', 'paid terminal'];
  expect([...reached]).toEqual(expect.arrayContaining(['delivered', 'rejected', 'cancelled', ...money, ...choices]));
});
