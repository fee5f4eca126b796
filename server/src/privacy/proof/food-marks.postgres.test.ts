import { DAY, MINUTE } from '@moto/contract/policy';
import { expect } from 'vitest';
import { orderUpTo } from '../../testing/journeys';
import { join } from '../../testing/members';
import { near, type Customer } from '../../testing/server';
import { afterRoute, proof } from '../testing/planted';

proof(
  'a restaurant’s average moves at most daily, after five customers who are not its members, and its courier’s not at all',
  async (server) => {
    const [partner, driver] = [await server.partner(), await server.driver()];
    async function rate(foodStars: number, customer?: Customer) {
      await driver.call('POST /driver/online', { body: { online: true, ...near(900) } });
      const order = await orderUpTo(server, 'delivered', { customer, partner, driver });
      await order.customer.call('POST /ratings', { body: { jobId: order.id, foodStars } });
    }
    async function averageAfter(ms: number) {
      await server.advance(ms);
      return (await partner.call('GET /restaurants/:id', { params: partner.restaurant })).ratingAvg;
    }
    const [cook, regular] = [await server.customer(), await server.customer()];
    await join(partner, cook);
    await rate(5, cook);
    for (const customer of [regular, regular, undefined, undefined, undefined]) await rate(4, customer);
    expect(await averageAfter(DAY)).toBeUndefined();
    await rate(1);
    expect(await averageAfter(DAY - MINUTE)).toBeUndefined();
    expect(await averageAfter(MINUTE)).toBe(3.5);
    await rate(1);
    expect(await averageAfter(DAY)).toBe(3.5);
    expect((await driver.call('GET /driver/me')).ratingAvg).toBeNull();
  },
  {
    'a member who fills the batch': afterRoute(
      'POST /ratings',
      'update ratings set restaurant_id = (select id from restaurants)',
    ),
    'an average that follows each mark': afterRoute(
      'POST /ratings',
      'update restaurants set rating_avg = (select avg(food_stars) from ratings)',
    ),
  },
);
