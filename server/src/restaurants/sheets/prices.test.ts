import { parsePrice, repriced, roundingSteps, writePrice } from '@moto/contract/menu-prices';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const anyKurus = fc.integer({ min: 1, max: 100_000_000 });

test('every amount is read back from each way of writing it', () => {
  const locale = fc.constantFrom('tr-TR', 'en-GB', 'fr-FR', 'de-CH');
  const dressed = fc.constantFrom('#', '₺#', '# TL', '#tl', 'TRY #', ' # ₺ ', '\u200E#\u00A0TL');
  fc.assert(
    fc.property(anyKurus, locale, dressed, fc.boolean(), (kurus, language, dress, useGrouping) => {
      const figure = (kurus / 100).toLocaleString(language, { minimumFractionDigits: 2, useGrouping });
      expect(parsePrice(dress.replace('#', figure))).toBe(kurus);
      expect(parsePrice(writePrice(kurus, ','))).toBe(kurus);
    }),
    { numRuns: 1000 },
  );
});

test.each(
  Object.entries({
    '85': 8500,
    '85,5': 8550,
    '85,-': 8500,
    '1 250': 125_000,
    '1.000.000': 100_000_000,
    '19.989999999999998': 1999,
    '': 'price_missing',
    '1.250': 'price_unclear',
    '80,125': 'price_unclear',
    '1250,125': 'price_unclear',
    '1.250.50': 'price_unclear',
    '12,50,00': 'price_unclear',
    '-5': 'price_negative',
    '-₺5': 'price_negative',
    '(5,00)': 'price_negative',
    '9O,00': 'price_unreadable',
    $85: 'price_unreadable',
    '85-90': 'price_unreadable',
    '85 90': 'price_unreadable',
    '1000000,01': 'price_too_high',
  }),
)('"%s" is %s', (typed, result) => expect(parsePrice(typed)).toBe(result));

test('a percentage lands within half a step of the exact price, or leaves the price alone', () => {
  const change = fc.record({
    percent: fc.integer({ min: -9000, max: 20_000 }).map((n) => n / 100),
    stepKurus: fc.constantFrom(...roundingSteps),
  });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 500_000 }), change, (kurus, { percent, stepKurus }) => {
      const exact = kurus * (1 + percent / 100);
      const price = repriced(kurus, { percent, stepKurus });
      if (price === kurus) return Math.min(Math.abs(exact - kurus), exact) <= stepKurus / 2 + 1e-6;
      expect([price > 0, price % stepKurus, Math.sign(price - kurus)]).toEqual([true, 0, Math.sign(percent)]);
      return Math.abs(price - exact) <= stepKurus / 2 + 1e-6;
    }),
    { numRuns: 1000 },
  );
});
