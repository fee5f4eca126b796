import { orderUpTo } from '../server/src/testing/journeys';
import { enlargeText } from './screens/sheets/large-text';
import { expect, test } from './support/test';

const WIDTH = 320;

test('the names under the step bar stay apart in large text', async ({ server, open }) => {
  const { customer, id } = await orderUpTo(server, 'picked_up');
  const page = await open(customer, { path: 'profile', viewport: { width: WIDTH, height: 568 } });
  await enlargeText(page, 2);
  await page.goto(`orders/${id}`);
  const bar = page.getByRole('progressbar', { name: 'Step 4 of 6' });
  await expect(bar).toContainText('Picked up');

  const names = await bar
    .locator('[dir=auto]')
    .evaluateAll((texts) => texts.map((text) => text.getBoundingClientRect().toJSON() as DOMRect));
  const edges = [0, ...names.flatMap(({ left, right }) => [left - 1, right + 1]), WIDTH];
  expect(edges).toEqual(edges.toSorted((a, b) => a - b));
});
