import { deliversTo } from '@moto/contract/delivery-area';
import { HOUR } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { spot, startServer } from '../../testing/server';
import { addSampleRestaurant, sampleRestaurants } from '.';

test('every sample restaurant reaches the spot, and several are open at half past four in the morning', async () => {
  const server = await startServer();
  for (const sample of sampleRestaurants) {
    expect(deliversTo(sample, spot) && sample.radiusKm >= 3, sample.name).toBe(true);
    await addSampleRestaurant(server.s, sample, (await server.signIn()).id);
  }
  const customer = await server.signIn();
  const open = async () => (await customer.call('GET /restaurants', { query: spot })).items;
  expect(await open()).toHaveLength(13);

  await server.advance(16.5 * HOUR);
  const atNight = await open();
  expect(atNight).toHaveLength(5);
  const { id } = atNight.find(({ name }) => name === sampleRestaurants[0]!.name)!;
  const { menu } = await customer.call('GET /restaurants/:id', { params: { id } });
  expect(menu[0]).toMatchObject({ priceKurus: 12_000, optionGroups: [] });
});
