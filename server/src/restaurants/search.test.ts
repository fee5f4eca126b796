import { everyDay } from '@moto/contract/hours';
import { expect, test } from 'vitest';
import { near, spot, startServer } from '../testing/server';

const menuOf = (sections: Record<string, string[]>) =>
  Object.entries(sections).flatMap(([section, names]) => names.map((name) => ({ section, name, priceKurus: 9000 })));

test('food is found as people type it', async () => {
  const server = await startServer();
  const customer = await server.customer();
  const grill = menuOf({
    '': ['Çiğ Köfte', 'Kuru Fasulye', 'Adana Kebabı', 'Izgara Köfte', 'Mantar Sote', 'Su Böreği'],
  });
  await server.partner({ name: 'Ocak', category: 'home_cooking', ...near(100), menu: grill });
  const oven = menuOf({ Pizzalar: ['Margarita'], 'Pideler ve Lahmacun': ['Kıymalı', 'Kaşarlı', 'Lahmacun'] });
  await server.partner({ name: 'Fırın', category: 'breakfast', ...near(200), menu: oven });
  await server.partner({ name: 'Şekerci', category: 'dessert', ...near(300), menu: menuOf({ '': ['Revani'] }) });
  await server.partner({ name: 'Gece Çekirdeği', category: 'coffee', ...near(400), menu: menuOf({ '': ['Latte'] }) });
  await server.partner({ name: 'Gece Kuşu', category: 'seafood', ...near(50), hours: everyDay(18 * 60, 120) });

  const list = async (q: string) => (await customer.call('GET /restaurants', { query: { ...spot, q } })).items;
  const expected = {
    çiğköfte: ['Ocak: Çiğ Köfte'],
    kurufasulye: ['Ocak: Kuru Fasulye'],
    kebap: ['Ocak: Adana Kebabı'],
    börekler: ['Ocak: Su Böreği'],
    köftesi: ['Ocak: Çiğ Köfte,Izgara Köfte'],
    pizza: ['Fırın: Margarita'],
    'kıymalı pide': ['Fırın: Kıymalı'],
    lahmacın: ['Fırın: Lahmacun,Kıymalı,Kaşarlı'],
    tatlı: ['Şekerci: '],
    dessert: ['Şekerci: '],
    desserts: ['Şekerci: '],
    coffee: ['Gece Çekirdeği: '],
    gece: ['Gece Çekirdeği: ', 'Gece Kuşu: '],
    mantı: [],
    sushi: [],
    // Only its name finds a closed restaurant.
    ayran: [],
  };
  for (const [q, finds] of Object.entries(expected))
    expect
      .soft(
        (await list(q)).map(({ name, matchedDishes }) => `${name}: ${matchedDishes.join()}`),
        q,
      )
      .toEqual(finds);
  expect(await list('gece kusu')).toMatchObject([{ open: false, opensAt: '2027-03-02T15:00:00.000Z' }]);
});
