import { MINUTE, policy } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { mean } from '../../bench/load';
import { playOnServer } from '../../bench/rush/on-server';
import { replay } from '../../bench/rush/replay';
import { checkedDeliveries, type Delivery } from '../../bench/rush/trips';
import { planOffers } from '../../server/src/dispatch/planning/plan';

const meanMinutes = (deliveries: Delivery[]) =>
  mean(deliveries.map((each) => each.deliveredAt - each.placedAt)) / MINUTE;

test('a short rush on the real server agrees with its replay, and every trip in both is possible', async () => {
  const played = await playOnServer();
  const replayed = replay(played.day, { plan: planOffers, givesUpMs: policy.orders.searchGivesUpMs });
  const [real, expected] = [checkedDeliveries(played), checkedDeliveries(replayed)];
  expect(real).toHaveLength(expected.length);
  expect(Math.abs(meanMinutes(real) - meanMinutes(expected))).toBeLessThan(2);
  expect(real.filter(({ shared }) => shared).length).toBeGreaterThan(10);

  replayed.riders.find(({ done }) => done.length > 0)!.done.at(-1)!.doneAt -= MINUTE;
  expect(() => checkedDeliveries(replayed)).toThrow('ridden too fast');
});
