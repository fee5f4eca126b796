import { everyDay } from '@moto/contract/hours';
import type { RequestOf } from '@moto/contract/routes';
import { expect, test } from 'vitest';
import { near, spot, startServer, type Customer } from '../testing/server';
import { updateRestaurant } from './restaurants';

type Filter = Partial<RequestOf<'GET /restaurants'>['query']>;

const list = (customer: Customer, filter: Filter = {}) =>
  customer.call('GET /restaurants', { query: { ...spot, ...filter } });
const names = async (customer: Customer, filter?: Filter) =>
  (await list(customer, filter)).items.map(({ name }) => name);
const dishes = (...dishNames: string[]) => dishNames.map((name) => ({ section: '', name, priceKurus: 9000 }));

test('the best rated come first, then the nearest of equals, and those with no average last', async () => {
  const server = await startServer();
  const averages = { New: null, Near: 4.6, Far: 4.6, Best: 4.7 };
  for (const [index, [name, ratingAvg]] of Object.entries(averages).entries()) {
    const { restaurant } = await server.partner({ name, ...near(index * 900) });
    await updateRestaurant(server.s, restaurant.id, { ratingAvg });
  }
  const customer = await server.customer();
  const query = { ...near(0), sort: 'rating', limit: 2 } as const;
  const first = await customer.call('GET /restaurants', { query });
  const second = await customer.call('GET /restaurants', { query: { ...query, cursor: first.nextCursor! } });
  expect([...first.items, ...second.items].map(({ name }) => name)).toEqual(['Best', 'Near', 'Far', 'New']);
});

test('the list holds open restaurants that reach the point, in the order asked for', async () => {
  const server = await startServer();
  const customer = await server.customer();
  await server.partner({ name: 'Yavaş', ...near(300), preparationMinutes: 40 });
  await server.partner({ name: 'Çabuk', ...near(900), category: 'coffee' });
  await server.partner({ name: 'Kıyıda', ...near(0, 2999), radiusKm: 3 });
  await server.partner({ name: 'Uzak', ...near(0, 3001), radiusKm: 3 });
  await server.partner({ name: 'Gececi', hours: everyDay(18 * 60, 2 * 60) });

  expect(await names(customer)).toEqual(['Yavaş', 'Çabuk', 'Kıyıda']);
  expect(await names(customer, { sort: 'fastest' })).toEqual(['Çabuk', 'Kıyıda', 'Yavaş']);
  expect(await names(customer, { sort: 'name' })).toEqual(['Çabuk', 'Kıyıda', 'Yavaş']);
  expect((await list(customer, { category: 'coffee' })).items).toMatchObject([
    { name: 'Çabuk', distanceM: 900, etaMinutes: { from: 10, to: 25 }, open: true, opensAt: null, matchedDishes: [] },
  ]);
});

test('search folds Turkish letters, over names and dishes', async () => {
  const server = await startServer();
  const customer = await server.customer();
  await server.partner({ name: 'Işık Lokantası', ...near(100), menu: dishes('İSKENDER', 'Ayran') });
  const hidden = { section: '', name: 'İskender', priceKurus: 9000, available: false };
  await server.partner({ name: "Ali'nin Yeri", menu: [...dishes('Cheeseburger', 'Ayran'), hidden] });

  expect((await list(customer, { q: 'iskender' })).items).toMatchObject([{ matchedDishes: ['İSKENDER'] }]);
  for (const q of ['isik', 'ık', 'IŞIK', ' ışık  ayran ', 'Işık'.normalize('NFD')])
    expect(await names(customer, { q })).toEqual(['Işık Lokantası']);
  for (const q of ['burger', 'alinin', 'Ali’nin']) expect(await names(customer, { q })).toEqual(["Ali'nin Yeri"]);
  expect(await names(customer, { q: 'ayran' })).toHaveLength(2);
  expect(await names(customer, { q: 'a%n_x' })).toEqual([]);
});

test.each(['nearest', 'fastest', 'name'] as const)(
  'pages by %s skip and repeat nothing, ties included',
  async (sort) => {
    const server = await startServer();
    const customer = await server.customer();
    for (const metres of [500, 200, 200, 200, 800]) await server.partner(near(metres));

    const paged: string[] = [];
    let cursor: string | null = null;
    do {
      const page = await list(customer, { sort, limit: 2, ...(cursor && { cursor }) });
      paged.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor as string | null;
    } while (cursor);
    expect(paged).toHaveLength(5);
    expect(paged).toEqual((await list(customer, { sort })).items.map(({ id }) => id));
  },
);

test("favourites are each customer's own, and the page shows the menu", async () => {
  const server = await startServer();
  const [customer, other] = [await server.customer(), await server.customer()];
  const { restaurant, menu } = await server.partner({ name: 'Sevilen' });
  await server.partner();
  const params = { id: restaurant.id };

  await customer.call('PUT /favourites/:id', { params });
  await customer.call('PUT /favourites/:id', { params });
  expect(await names(customer, { favourites: 'true' })).toEqual(['Sevilen']);
  const page = await customer.call('GET /restaurants/:id', { params });
  expect(page).toMatchObject({ favourite: true, distanceM: null, menu, coverArt: menu.slice(1).map(({ art }) => art) });
  expect(page).not.toHaveProperty('partnerId');
  expect(await other.call('GET /restaurants/:id', { params, query: spot })).toMatchObject({
    favourite: false,
    distanceM: 600,
  });
  await customer.call('DELETE /favourites/:id', { params });
  expect(await names(customer, { favourites: 'true' })).toEqual([]);
});
