import { MINUTE, policy } from '@moto/contract/policy';
import { callUnanswered } from '../../calls/testing/calling';
import { placeOrder, takeOffer } from '../../testing/journeys';
import { join } from '../../testing/members';
import { near, startServer, type TestOptions } from '../../testing/server';
import { assembleCast, type Person } from './cast';
import { watchEverything } from './watch';

export type Moment = 'before' | 'assigned' | 'during' | 'after' | 'later';
export type Town = Awaited<ReturnType<typeof openTown>>;

/** A server whose people are all marked and all watched. */
export async function openTown(options?: TestOptions) {
  const server = await startServer(options);
  const cast = await assembleCast(server);
  return { server, cast, watch: await watchEverything(server, cast) };
}

/** One customer's order and ride side by side, with calls, tickets and feedback. It pauses at each moment. */
export async function playDay({ server, cast, watch }: Town, at: (moment: Moment) => unknown = () => undefined) {
  const { customer, courier, rider, quitter, partner, agent, otherDriver } = cast;
  const { mark } = customer;
  const withContact = (text: string) =>
    `${text} ${mark.phone('typedContact')} ${mark.word('typedContact')}@example.com`;

  async function steps(...actions: (() => Promise<unknown>)[]) {
    for (const action of actions) {
      await action();
      await watch.judge();
    }
  }
  const everyoneMoves = () => Promise.all([courier, rider, quitter, otherDriver].map((each) => each.moveTo(each.at)));

  const write = (from: Person, id: string, text: string, to?: 'restaurant') =>
    from.call('POST /jobs/:id/messages', { params: { id }, body: { text, to } });

  async function ticket(from: Person, jobId: string) {
    const text = from === customer ? withContact(mark.word('caseText')) : from.mark.word('caseText');
    const { id } = await from.call('POST /tickets', { body: { category: 'other', jobId, text } });
    await agent.call('POST /desk/cases/:id/reply', { params: { id }, body: { text: from.mark.word('caseText') } });
    await agent.call('POST /calls/tickets/:id', { params: { id } });
  }

  async function reportAndRefund(params: { id: string }) {
    const body = { lines: [{ index: 0, qty: 1, fault: 'wrong' as const }], text: withContact(mark.word('caseText')) };
    const { id } = await customer.call('POST /orders/:id/complaint', { params, body });
    await customer.call('PUT /tickets/:id/photo', { params: { id }, file: await mark.photo('casePhoto') });
    await agent.call('POST /desk/jobs/:id/remedy', {
      params,
      body: { remedy: 'refund', lines: body.lines, borneBy: 'restaurant' },
    });
  }

  await server.anonymous.signIn('0534 000 00 03');
  const query = { restaurantId: partner.restaurant.id };
  const legal = { legalName: partner.mark.word('legal'), address: partner.mark.word('legal') };
  await agent.call('PATCH /desk/restaurants/:id', { params: partner.restaurant, body: legal });
  await join(partner, cast.staff);
  const removed = await join(partner, cast.removedMember);
  const { photoUrl } = await partner.call('PUT /partner/photo', { query, file: await partner.mark.photo('menuPhoto') });
  await server.anonymous.call('GET /menu-photos/:id', { params: { id: photoUrl!.split('/').at(-1)! } });

  const { id: orderId } = await placeOrder(customer, partner, {
    addressId: customer.address.id,
    wishes: { leaveAtDoor: true },
    note: withContact(mark.word('kitchenNote')),
    items: [{ menuItemId: partner.menu[0]!.id, qty: 2, note: withContact(mark.word('kitchenNote')) }],
  });
  const order = { params: { id: orderId } };
  await steps(
    () => removed.call('GET /partner/board', { query }),
    () => partner.call('DELETE /partner/members/:id', { query, params: { id: removed.memberId } }),
    () => partner.call('POST /orders/:id/accept', order),
    () => takeOffer(server, quitter),
    everyoneMoves,
    () => write(quitter, orderId, quitter.mark.word('chatUnderCase')),
    () => quitter.call('POST /jobs/:id/hand-back', order),
    () => server.advance(),
  );

  const [from, to] = [mark.point('pickup', near(-503, 419)), mark.point('destination', near(557, 2903))];
  const { id: rideId } = await customer.call('POST /rides', {
    body: {
      pickupLat: from.lat,
      pickupLng: from.lng,
      dropLat: to.lat,
      dropLng: to.lng,
      paymentMethodId: customer.cashId,
    },
  });
  const ride = { params: { id: rideId } };
  await steps(() => server.advance(), everyoneMoves);
  await at('before');

  await steps(
    () => takeOffer(server, courier),
    () => takeOffer(server, rider),
    everyoneMoves,
    () => callUnanswered(server, partner, orderId, 'customer'),
    () => write(partner, orderId, partner.mark.word('chatUnderCase')),
    () => write(customer, orderId, withContact(mark.word('chatToKitchen')), 'restaurant'),
  );
  await at('assigned');

  await steps(
    () => courier.call('POST /orders/:id/pickup', order),
    () => rider.call('POST /rides/:id/arrive', { ...ride, body: { fix: from } }),
    () => rider.call('POST /rides/:id/start', ride),
    everyoneMoves,
    () => callUnanswered(server, courier, orderId, 'customer'),
    () => callUnanswered(server, customer, rideId, 'driver'),
    () => write(customer, orderId, withContact(mark.word('chatOnJob'))),
    // A courier can repeat the door in a message of their own.
    () => write(courier, orderId, mark.word('chatOnJob')),
    () => write(rider, rideId, rider.mark.word('chatToCustomer')),
    () => ticket(customer, orderId),
    () => ticket(courier, orderId),
  );
  await at('during');

  const comment = withContact(mark.word('caseText'));
  await steps(
    () => courier.call('POST /orders/:id/deliver', order),
    async () => courier.call('PUT /orders/:id/door-photo', { ...order, file: await mark.photo('doorPhoto') }),
    () => rider.call('POST /rides/:id/complete', ride),
    () => rider.call('POST /jobs/:id/cash-collected', ride),
    () => reportAndRefund(order.params),
    () => server.advance(MINUTE),
    everyoneMoves,
    () => write(customer, orderId, mark.word('chatAfterJob')),
    () =>
      customer.call('POST /ratings', { body: { jobId: orderId, stars: 1, foodStars: 1, comment, blockDriver: true } }),
    () => write(courier, orderId, courier.mark.word('chatWithheld')),
  );
  await at('after');

  await steps(() => server.advance(policy.calls.afterCompletionMs), everyoneMoves);
  await at('later');
  return { orderId, rideId };
}
