import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { encodeJson } from './encoded-json';

const item = z.object({ name: z.string() });
const view = z.object({ note: z.string().optional(), owner: item.nullable(), items: z.array(item) });

test('encoded JSON is what the view would give, and holds no field that the view does not name', async () => {
  const anyItem = fc.record({ name: fc.string({ unit: 'grapheme' }), phone: fc.string() });
  const anyValue = fc.record({
    note: fc.option(fc.string(), { nil: undefined }),
    owner: fc.option(anyItem),
    items: fc.array(anyItem),
    phone: fc.string(),
  });
  await fc.assert(
    fc.asyncProperty(anyValue, async (value) => {
      const partlyEncoded = { ...value, items: await encodeJson(view.shape.items, value.items) };
      for (const given of [value, partlyEncoded]) {
        const { chunks } = await encodeJson(view, given);
        expect(Buffer.concat(chunks).toString()).toBe(JSON.stringify(view.parse(value)));
      }
    }),
  );
});
