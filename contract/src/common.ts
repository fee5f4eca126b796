import { z } from 'zod';
import { limits } from './limits';

/** In lower case, as the database gives it, so that ids can be compared as text. */
export const id = z.uuid().toLowerCase();
export const byId = z.object({ id });
export const nothing = z.object({});
export const instant = z.iso.datetime();
export const kurus = z.int().min(0).max(limits.amountKurus);

/** Less than a tenth of a millimetre is zero: PostgreSQL's geometry fails on numbers small enough to underflow. */
const degrees = z.number().overwrite((value) => (Math.abs(value) < 1e-9 ? 0 : value));
export const lat = degrees.min(-90).max(90);
export const lng = degrees.min(-180).max(180);
export const point = z.object({ lat, lng });
export type Point = z.infer<typeof point>;

/** A number in a query string. `z.coerce` alone would read an empty value as 0. */
export function queryNumber(schema: z.ZodNumber): z.ZodType<number, string | number> {
  return z
    .union([z.string().trim().min(1), z.number()])
    .transform(Number)
    .pipe(schema);
}

/** No language stacks over 30 accents on a letter, and normalizing thousands takes most of a second. */
const excessAccents = /(\p{M}{30})\p{M}+/gu;

/** Typed text: composed, trimmed, and free of the control characters and broken pairs that PostgreSQL refuses. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((value) =>
      value
        .replace(/[^\P{Cc}\n\t]|\p{Cs}/gu, '')
        .replace(excessAccents, '$1')
        .normalize('NFC'),
    )
    .trim()
    .max(maxLength);
}

export const note = text(limits.noteLength);

export const paging = z.object({
  cursor: z.string().max(200).optional(),
  limit: queryNumber(z.int().min(1).max(100)).default(20),
});

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}
