import { expect, test } from 'vitest';
import { refusal } from '../../testing/user';
import { driverSeals } from '../tables';
import type { Cast, Person } from '../testing/cast';
import { checkpoint, openedDump } from '../testing/database';
import { openTown, playDay } from '../testing/day';
import type { Field } from '../testing/markers';
import { markersIn } from '../testing/search';

/**
 * An id that names nobody any more stays in the agents' record, and a restaurant keeps its photo and legal details.
 * What was written to the customer stays while a case about that job is open.
 */
const leftBehind: Field[] = ['id', 'menuPhoto', 'legal', 'chatUnderCase', 'chatWithheld'];

const heldBefore = {
  customer: [
    'phone',
    'name',
    'label',
    'door',
    'doorPhoto',
    'pickup',
    'destination',
    'kitchenNote',
    'caseText',
    'secret',
    'chatOnJob',
    'chatAfterJob',
    'chatToKitchen',
  ],
  courier: ['phone', 'name', 'plate', 'portrait', 'document', 'position', 'caseText'],
  rider: ['phone', 'name', 'plate', 'position', 'chatToCustomer'],
  partner: ['phone', 'name'],
  staff: ['phone', 'name', 'door'],
  agent: ['phone', 'name'],
} satisfies Record<string, Field[]>;

const underSeal: Record<string, Field[]> = { courier: ['document', 'name', 'plate'], rider: ['name', 'plate'] };

async function openHistories(cast: Cast, gone: Person, { orderId, rideId }: { orderId: string; rideId: string }) {
  const { customer, courier, rider, partner, agent } = cast;
  const [order, ride] = [{ params: { id: orderId } }, { params: { id: rideId } }];
  if (gone !== customer) {
    expect((await customer.call('GET /orders')).items).toMatchObject([order.params]);
    expect((await customer.call('GET /blocks')).items).toMatchObject([order.params]);
    expect(await customer.call('GET /orders/:id', order)).toMatchObject({ totalKurus: 25_500, paymentStatus: 'paid' });
    expect(await customer.call('GET /rides/:id', ride)).toMatchObject({ status: 'completed' });
  }
  if (gone !== courier) expect((await courier.call('GET /driver/jobs')).items).toMatchObject([order.params]);
  if (gone !== rider) expect((await rider.call('GET /driver/jobs')).items).toMatchObject([ride.params]);
  if (gone !== partner)
    expect((await partner.call('GET /orders', { query: { restaurantId: partner.restaurant.id } })).items).toMatchObject(
      [{ items: [{ qty: 2 }] }],
    );
  if (gone !== agent) {
    const { items } = await agent.call('GET /desk/cases');
    expect(items.map(({ rating }) => rating?.stars)).toContain(1);
    for (const { id } of items) await agent.call('GET /desk/cases/:id', { params: { id } });
    for (const job of [order, ride]) await agent.call('GET /desk/jobs/:id', job);
  }
  for (const person of cast.parties) if (person !== gone) await person.call('GET /me/export');
}

test('whoever deletes their account leaves no marker outside a driver’s seal, even for the holder of the key, and every history opens', async () => {
  const town = await openTown();
  const { server, cast, watch } = town;
  const day = await playDay(town);
  // The sandbox gives everyone the same test card.
  for (const other of [cast.otherCustomer, cast.staff])
    await other.call('DELETE /payment-methods/:id', { params: { id: other.cardId } });
  // A ride's track stays for as long as an agent has the job.
  await cast.agent.call('POST /desk/jobs/:id/remedy', { params: { id: day.rideId }, body: { remedy: 'seen' } });
  // The last manager could not leave.
  await server.agent();
  const putBack = await checkpoint(server.s);

  for (const name of Object.keys(heldBefore) as (keyof typeof heldBefore)[]) {
    const theirs = cast.markers.filter(({ owner, field }) => owner === name && !leftBehind.includes(field));
    const fieldsHeld = async () => (await markersIn(await openedDump(server.s), theirs)).map(({ field }) => field);
    expect(await fieldsHeld(), name).toEqual(expect.arrayContaining(heldBefore[name]));

    await cast[name].call('DELETE /me');
    // A card's token stays for the moment that it takes to have the provider forget it.
    await town.server.advance();
    expect([...new Set(await fieldsHeld())].sort(), name).toEqual(underSeal[name] ?? []);
    await server.s.db.delete(driverSeals);
    expect(await fieldsHeld(), name).toEqual([]);
    expect((await refusal(cast[name].call('GET /me'))).status).toBe(401);
    await openHistories(cast, cast[name], day);
    expect(await watch.findings()).toEqual([]);
    await putBack();
  }
});
