import { isIPv4 } from 'node:net';
import { z } from 'zod';
import { SetupError } from './setup-error';

export type Environment = Record<string, string | undefined>;

export interface Address {
  host: string;
  port: number;
}

export const required = (hint: string): z.ZodString => z.string({ error: `is not set. ${hint}` });

export const listed = (text: string): string[] =>
  text
    .split(/[,;\n]/)
    .map((item) => item.trim())
    .filter(Boolean);

export const wholeNumber = (least: number, most: number): z.ZodType<number> =>
  z.coerce
    .number({ error: `must be a whole number from ${least} to ${most}.` })
    .int()
    .min(least)
    .max(most);

export const oneOf = <const Words extends readonly string[]>(words: Words): z.ZodType<Words[number], string> =>
  z
    .string()
    .toLowerCase()
    .pipe(z.enum(words, { error: `must be one of: ${words.join(', ')}.` }));

export const listenAddress = z
  .string()
  .transform((text): Address => ({ host: text.replace(/:\d+$/, ''), port: Number(/:(\d+)$/.exec(text)?.[1]) }))
  .refine(
    ({ host, port }) => isIPv4(host) && port < 65_536,
    'must be an IPv4 address and a port, such as 127.0.0.1:8500.',
  );

type Values<Shape extends z.ZodRawShape> = z.output<z.ZodObject<Shape>>;

/**
 * Reads settings, where a blank counts as not set. One error names every mistake, and never a value.
 * `crossCheck` names the mistakes that lie between settings, and sees those that could be read.
 */
export function readEnvironment<Shape extends z.ZodRawShape>(
  env: Environment,
  shape: Shape,
  crossCheck: (
    values: Partial<Values<Shape>>,
    isSet: (name: keyof Shape & string) => boolean,
  ) => (string | false)[] = () => [],
): Values<Shape> {
  const given = (name: string): string | undefined => env[name]?.trim() || undefined;
  const results = Object.entries(shape).map(([name, schema]) => ({ name, ...z.safeParse(schema, given(name)) }));
  const values = Object.fromEntries(results.map(({ name, data }) => [name, data])) as Values<Shape>;
  const mistakes = [
    ...results.flatMap(({ name, error }) => error?.issues.map(({ message }) => `${name} ${message}`) ?? []),
    ...crossCheck(values, (name) => given(name) !== undefined).filter(Boolean),
  ];
  if (mistakes.length === 0) return values;
  throw new SetupError([...new Set(mistakes)].join('\n'));
}
