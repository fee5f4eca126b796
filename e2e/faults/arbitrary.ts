import fc from 'fast-check';

/** Values that have broken other servers. */
const nasty = fc.oneof(
  fc.constantFrom<unknown>(
    null,
    '',
    ' ',
    '\u0000',
    '\ud800',
    "'; select --",
    '%',
    '_\\',
    '${1}',
    '__proto__',
    'İı',
    '👩‍🍳',
    '1e999',
    'NaN',
  ),
  fc.constantFrom<unknown>(-1, 0, -0.5, 2 ** 31, 2 ** 53, -1e308, 1e-320, true, [], {}, [[]], 'x'.repeat(6000)),
  fc.constantFrom<unknown>('0000-00-00', '2027-02-30', '9999-12-31', '0001-01-01', '24:00', '90,180', '-90,-180', ','),
  fc.jsonValue({ maxDepth: 2 }),
);

/** What the world holds, so that requests get past look-ups and into the logic. */
export interface Known {
  ids: string[];
  byName: Record<string, unknown[]>;
}

function valid(schema: any, known: Known, broken: boolean): fc.Arbitrary<unknown> {
  const inner = (part: any, name?: string) => valuesOf(part, known, broken, name);
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice: any) => inner(choice)));
  if ('const' in schema || schema.enum) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (schema.format === 'uuid') return fc.constantFrom(...known.ids);
  if (schema.format === 'uri') return fc.webUrl();
  if (schema.format === 'date') {
    return fc
      .date({ min: new Date('0000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10));
  }
  const { minimum: min, maximum: max } = schema;
  switch ([schema.type].flat()[0]) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([name, part]) => [name, inner(part, name)]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      if (schema.prefixItems) return fc.tuple(...schema.prefixItems.map((part: any) => inner(part)));
      return fc.array(inner(schema.items ?? {}), {
        minLength: schema.minItems,
        maxLength: Math.min(schema.maxItems ?? 4, 4),
      });
    case 'string':
      return fc.string({ unit: 'binary', minLength: schema.minLength, maxLength: schema.maxLength });
    case 'integer':
      return fc.oneof(fc.integer({ min: min ?? -(2 ** 31), max: max ?? 2 ** 31 }), fc.constant(Math.max(min ?? 1, 1)));
    case 'number':
      return fc.double({ min, max, noNaN: true, noDefaultInfinity: true });
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

/** Values of a JSON Schema. With `broken`, any part may be something else. */
export function valuesOf(schema: any, known: Known, broken: boolean, name = ''): fc.Arbitrary<unknown> {
  return fc.oneof(
    { weight: 4, arbitrary: valid(schema, known, broken) },
    { weight: broken ? 1 : 0, arbitrary: nasty },
    { weight: known.byName[name] ? 12 : 0, arbitrary: fc.constantFrom(...(known.byName[name] ?? [null])) },
  );
}

/** One of the files, cut short or with some bytes changed. */
export function damaged(files: Buffer[]) {
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 6 });
  return fc.tuple(fc.constantFrom(...files), edits, fc.option(fc.nat(), { freq: 2 })).map(([file, changes, cut]) => {
    const bytes = Buffer.from(file);
    for (const [offset, value] of changes) bytes[offset % bytes.length] = value;
    return bytes.subarray(0, cut === null ? undefined : cut % bytes.length);
  });
}
