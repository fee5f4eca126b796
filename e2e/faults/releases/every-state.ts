import type { JobKind, Party } from '@moto/contract/jobs';
import { HOUR, MINUTE, policy } from '@moto/contract/policy';
import { destination, orderUpTo, rideUpTo } from '../../../server/src/testing/journeys';
import { near, spot, type Courier, type TestServer } from '../../../server/src/testing/server';
import type { TestUser } from '../../../server/src/testing/user';

export interface StoredJob {
  name: string;
  id: string;
  kind: JobKind;
  /** Those of its people who still have an account. */
  phones: Partial<Record<Party, string>>;
}

const goOffline = (driver: Courier) => driver.call('POST /driver/online', { body: { online: false } });

/**
 * Leaves an order or a ride in every state, each with people of its own. Those that need time to pass come first.
 * Drivers go offline once they have their job, so that none takes another's offer.
 */
export async function playEveryState(server: TestServer, agent: TestUser): Promise<StoredJob[]> {
  const stored: StoredJob[] = [];
  type Given = NonNullable<Parameters<typeof orderUpTo>[2]> & { staysOnline?: true };

  async function order(name: string, stage: Parameters<typeof orderUpTo>[1], given: Given = {}) {
    const played = await orderUpTo(server, stage, given);
    const { id, customer, driver, partner } = played;
    const phones = { customer: customer.phone, driver: driver.phone, restaurant: partner.phone };
    stored.push({ name, id, kind: 'order', phones });
    await (given.staysOnline ? server.advance() : goOffline(driver));
    return played;
  }

  async function ride(name: string, stage: Parameters<typeof rideUpTo>[1], given: Given = {}) {
    const played = await rideUpTo(server, stage, given);
    const { id, customer, driver } = played;
    stored.push({ name, id, kind: 'ride', phones: { customer: customer.phone, driver: driver.phone } });
    await (given.staysOnline ? server.advance() : goOffline(driver));
    return played;
  }

  async function endedJobs() {
    const refunded = await order('refunded', 'delivered');
    const complaint = { category: 'other', text: 'Çorba dökülmüş', jobId: refunded.id } as const;
    const ticket = await refunded.customer.call('POST /tickets', { body: complaint });
    await agent.call('POST /desk/cases/:id/reply', { params: ticket, body: { text: 'İade ediyoruz' } });
    await agent.call('POST /desk/jobs/:id/remedy', { params: refunded.params, body: { remedy: 'refund' } });
    await agent.call('POST /desk/cases/:id/close', { params: ticket });

    const rejected = await order('rejected', 'placed');
    await rejected.partner.call('POST /orders/:id/reject', { params: rejected.params, body: { reason: 'too_busy' } });
    const cancelled = await order('cancelled, and ringing in the kitchen', 'placed');
    await cancelled.customer.call('POST /orders/:id/cancel', { params: cancelled.params });

    const farAway = await order('delivered far away', 'picked_up');
    await farAway.driver.call('POST /orders/:id/deliver', { params: farAway.params });

    const unpaid = await ride('not paid', 'on_trip', { cash: true });
    await unpaid.driver.moveTo(destination);
    await unpaid.driver.call('POST /rides/:id/complete', { params: unpaid.params });
    await unpaid.driver.call('POST /jobs/:id/not-paid', { params: unpaid.params });

    const detour = await ride('fare under review', 'on_trip');
    for (const at of [spot, near(3000), near(6000), near(9000), near(6000, 3000), near(3000, 3000), destination]) {
      await detour.driver.moveTo(at);
      await server.advance(2 * MINUTE);
    }
    await detour.driver.call('POST /rides/:id/complete', { params: detour.params });

    const fickle = await server.driver();
    for (const count of ['first', 'second', 'third']) {
      await fickle.call('POST /driver/online', { body: { online: true, ...near(700) } });
      const { params, customer } = await ride(`${count} hand-back`, 'assigned', { driver: fickle });
      await fickle.call('POST /jobs/:id/hand-back', { params });
      await customer.call('POST /rides/:id/cancel', { params });
    }

    const deleted = await order('customer and courier deleted', 'delivered');
    for (const user of [deleted.customer, deleted.driver]) await user.call('DELETE /me');
    stored.at(-1)!.phones = { restaurant: deleted.partner.phone };
  }

  async function jobsThatTimeOut() {
    const forgotten = await order('cash never confirmed', 'picked_up', { cash: true });
    await forgotten.driver.moveTo(spot);
    await forgotten.driver.call('POST /orders/:id/deliver', { params: forgotten.params });
    const overdue = await order('overdue', 'picked_up');
    await order('unanswered', 'placed');
    await order('cancelled for want of a courier', 'accepted');
    await ride('no driver', 'searching');
    await server.advance();
    await server.advance(policy.jobs.silenceMs);
    await agent.call('POST /desk/jobs/:id/remedy', { params: overdue.params, body: { remedy: 'seen' } });
    await server.advance(2 * HOUR);

    await order('courier silent', 'picked_up');
    const nobodyHome = await order('customer unreachable', 'picked_up');
    await order('no courier yet', 'accepted');
    for (let minutes = 0; minutes < 5; minutes++) {
      await nobodyHome.driver.moveTo(spot);
      await server.advance(MINUTE);
    }
    await nobodyHome.driver.call('POST /orders/:id/unreachable', { params: nobodyHome.params });
  }

  async function runningJobs() {
    const suspended = await ride('driver suspended', 'on_trip');
    const { driver } = await agent.call('GET /desk/jobs/:id', { params: suspended.params });
    await agent.call('POST /desk/drivers/:id/suspend', { params: driver!, body: { reason: 'Kırmızıda geçti' } });

    const unconfirmed = await ride('cash to confirm', 'on_trip', { cash: true });
    await unconfirmed.driver.moveTo(destination);
    await unconfirmed.driver.call('POST /rides/:id/complete', { params: unconfirmed.params });

    for (const stage of ['assigned', 'arrived', 'on_trip'] as const) await ride(stage, stage);
    await order('placed', 'placed', { cash: true });
    const ready = await order('ready', 'assigned');
    await ready.partner.call('POST /orders/:id/ready', { params: ready.params });
    await ready.customer.call('POST /calls', { body: { jobId: ready.id, to: 'restaurant' } });
    const moved = await order('picked up, with its pin moved', 'picked_up', { cash: true });
    await moved.customer.call('POST /orders/:id/move-pin', { params: moved.params, body: near(100) });
    await moved.customer.call('POST /calls', { body: { jobId: moved.id } });
    await moved.driver.call('POST /tickets', { body: { category: 'other', text: 'Yol kapalı', jobId: moved.id } });
    await (await order('arriving', 'picked_up')).driver.moveTo(spot);

    await order('order on offer', 'accepted', { staysOnline: true });
    await ride('ride on offer', 'searching', { staysOnline: true });
  }

  await endedJobs();
  await jobsThatTimeOut();
  await runningJobs();
  return stored;
}
