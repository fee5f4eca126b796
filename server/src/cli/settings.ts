import { isSupportedCountry, type CountryCode } from 'libphonenumber-js/max';
import { z } from 'zod';
import { SetupError } from '../platform/setup-error';

const list = z.string().transform((value) => value.split(/[\s,]+/).filter(Boolean));
const country = z.custom<CountryCode>((code) => isSupportedCountry(String(code)), 'two-letter codes, such as TR,DE');
const whole = (max: number): z.ZodType<number> => {
  const error = `a whole number up to ${max}`;
  return z.coerce.number(error).int(error).min(0, error).max(max, error);
};
const keyHelp = 'a secret of at least 32 characters, such as the output of "openssl rand -base64 32"';

export const logLevel = z.enum(['silent', 'error', 'warn', 'info'], 'one of silent, error, warn, info');

/** What every command that opens a real service's database needs. */
export const databaseSettings = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'a PostgreSQL address, postgres://USER:PASSWORD@HOST/NAME',
  }),
  MOTO_KEY: z.string(keyHelp).min(32, keyHelp),
  MOTO_COUNTRIES: list.pipe(z.tuple([country], country)).prefault('TR'),
});

export const serviceSettings = databaseSettings.extend({
  MOTO_SMS_URL: z.url({
    protocol: /^https?$/,
    error: "your SMS gateway's address, http://HOST:13013/cgi-bin/sendsms?username=…&password=…&from=…",
  }),
  MOTO_CODES_PER_HOUR: whole(1_000_000).default(2000),
  MOTO_HOST: z.string().default('127.0.0.1'),
  MOTO_PORT: whole(65_535).default(8080),
  MOTO_METRICS_PORT: whole(65_535).optional(),
  MOTO_TRUSTED_PROXIES: list
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'addresses or ranges, such as 10.0.0.0/8')))
    .prefault('127.0.0.1,::1'),
  MOTO_SENTRY_DSN: z.url("your Sentry project's DSN").optional(),
  LOG_LEVEL: logLevel.default('info'),
});

/** Names every mistake at once, and never repeats a value, which may be a secret. */
export function readSettings<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  const given = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
  const { data, error } = schema.safeParse(given);
  if (!error) return data;
  const mistakes = error.issues.map(({ path, message }) => `Set ${String(path[0])} to ${message}.`);
  throw new SetupError([...new Set(mistakes)].join('\n'));
}

type Results<Steps> = { [Name in keyof Steps]: Steps[Name] extends () => infer Result ? Awaited<Result> : never };

/** Runs every check even when one fails, so that the operator hears of all the mistakes in one go. */
export async function checkAll<Steps extends Record<string, () => unknown>>(steps: Steps): Promise<Results<Steps>> {
  const results: Record<string, unknown> = {};
  const mistakes: string[] = [];
  for (const [name, step] of Object.entries(steps)) {
    try {
      results[name] = await step();
    } catch (error) {
      if (!(error instanceof SetupError)) throw error;
      mistakes.push(error.message);
    }
  }
  if (mistakes.length > 0) throw new SetupError(mistakes.join('\n'));
  return results as Results<Steps>;
}
