import { limits } from '@moto/contract/limits';
import { expect, test } from 'vitest';
import { door, placeOrder } from '../testing/journeys';
import { startServer } from '../testing/server';
import { refusal } from '../testing/user';

const body = { label: 'Ev', ...door };

test('addresses are saved, changed and deleted by their owner alone, and an order keeps its own copy', async () => {
  const server = await startServer();
  const [owner, stranger, partner] = [await server.customer(), await server.customer(), await server.partner()];
  const { id } = await owner.call('POST /addresses', { body });
  const params = { id };
  const order = await placeOrder(owner, partner, { addressId: id });

  expect((await refusal(stranger.call('PUT /addresses/:id', { params, body }))).status).toBe(404);
  expect((await refusal(stranger.call('DELETE /addresses/:id', { params }))).status).toBe(404);
  expect((await refusal(placeOrder(stranger, partner, { addressId: id }))).status).toBe(404);
  expect((await stranger.call('GET /addresses')).items).toEqual([]);

  await owner.call('PUT /addresses/:id', { params, body: { ...body, flat: '8' } });
  expect((await owner.call('GET /addresses')).items).toEqual([{ ...body, id, flat: '8', placeId: '' }]);
  await owner.call('DELETE /addresses/:id', { params });
  expect((await owner.call('GET /addresses')).items).toEqual([]);
  expect(await owner.call('GET /orders/:id', { params: { id: order.id } })).toHaveProperty('address', door);
});

test('the number of addresses has a limit that saving at once cannot pass', async () => {
  const owner = await (await startServer()).signIn();
  const answers = await Promise.all(
    Array.from({ length: limits.addresses + 3 }, () => owner.send('POST /addresses', { body })),
  );
  expect(answers.filter(({ status }) => status === 201)).toHaveLength(limits.addresses);
});
