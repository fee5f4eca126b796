import { expect, test } from 'vitest';
import { addressesOf } from '../../addresses/addresses';
import { door } from '../../testing/journeys';
import { startServer } from '../../testing/server';

test('requests that share a statement each get their own account and rows', async () => {
  const server = await startServer();
  const people = [await server.customer(), await server.customer(), await server.customer()];
  const labels = [['a1', 'a2'], [], ['c1']];
  for (const [n, person] of people.entries()) {
    for (const label of labels[n]!) await person.call('POST /addresses', { body: { label, ...door } });
  }
  await people[2]!.call('POST /auth/sign-out');

  const asking = [0, 1, 2, 0, 1, 2, 0];
  const answers = await Promise.all(asking.map((n) => people[n]!.send('GET /addresses')));
  const seen = await Promise.all(
    answers.map(async (answer) => (answer.ok ? (await answer.json()).items.map(({ label }) => label) : answer.status)),
  );
  expect(seen).toEqual([labels[0], [], 401, labels[0], [], 401, labels[0]]);

  // Asked in one turn, so these are sure to share.
  const shared = await Promise.all([2, 0, 1, 2].map((n) => addressesOf(server.s, people[n]!.id)));
  expect(shared.map((saved) => saved.map(({ label }) => label))).toEqual([['c1'], ['a1', 'a2'], [], ['c1']]);
});

test('an id in capitals names the same thing', async () => {
  const server = await startServer();
  const [customer, { restaurant }] = [await server.customer(), await server.partner()];
  const page = await customer.call('GET /restaurants/:id', { params: { id: restaurant.id.toUpperCase() } });
  expect(page.id).toBe(restaurant.id);
});
