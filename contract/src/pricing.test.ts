import fc from 'fast-check';
import { expect, test } from 'vitest';
import { defaultTariff } from './default-tariff';
import { priceBasket } from './pricing';

const seed = 2027;
const lines = fc.array(
  fc.record({
    priceKurus: fc.integer({ min: 0, max: 30_000 }),
    extrasKurus: fc.array(fc.integer({ min: 0, max: 5000 }), { maxLength: 3 }),
    qty: fc.integer({ min: 1, max: 3 }),
    available: fc.boolean(),
  }),
  { maxLength: 6 },
);

test("a basket costs the restaurant's prices to the kuruş, plus the fee on a line of its own", () => {
  const property = fc.property(lines, (given) => {
    const menu = given.map(({ priceKurus, available, extrasKurus }, index) => {
      const options = extrasKurus.map((priceKurus, at) => ({ id: `${index}.${at}`, name: 'extra', priceKurus }));
      const optionGroups = [{ id: 'extras', name: 'extras', min: 0, max: 3, options }];
      return { id: String(index), name: 'dish', priceKurus, available, optionGroups };
    });
    const basket = priceBasket(
      menu,
      menu.map(({ id, optionGroups }, index) => ({
        menuItemId: id,
        qty: given[index].qty,
        optionIds: optionGroups[0].options.map((option) => option.id),
        note: '',
      })),
      defaultTariff,
    );
    const coins = given
      .filter((line) => line.available)
      .flatMap((line) =>
        Array(line.qty)
          .fill([line.priceKurus, ...line.extrasKurus])
          .flat(),
      );
    const subtotal = coins.reduce((sum, kurus) => sum + kurus, 0);
    expect(basket).toMatchObject({
      subtotalKurus: subtotal,
      totalKurus: subtotal < 25_000 ? subtotal + 1500 : subtotal,
    });
    expect(basket.items.length + basket.dropped.length).toBe(given.length);
  });
  fc.assert(property, { seed });
});
