import { isSupportedCountry, type CountryCode } from 'libphonenumber-js/max';
import { z } from 'zod';
import { listed, oneOf, required, wholeNumber } from '../platform/environment';
import { SetupError } from '../platform/setup-error';

const country = z.custom<CountryCode>((code) => isSupportedCountry(String(code)), 'must list codes such as TR,DE.');
const ipRange = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list addresses, or ranges such as 10.0.0.0/8.',
);
const port = wholeNumber(0, 65_535);

function address(protocol: RegExp, example: string): z.ZodType<string, string> {
  const error = `must look like ${example} (in a password, write # as %23 and / as %2F)`;
  // A # would end the address there, and the rest of the password and the host would be lost without a word.
  return required(`It looks like ${example}`).pipe(z.url({ protocol, error }).regex(/^[^#]*$/, error));
}

export const logLevel = oneOf(['silent', 'error', 'warn', 'info']);

/** What every command that opens a real service's database needs. */
export const databaseVariables = {
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://USER:PASSWORD@HOST/NAME'),
  MOTO_KEY: required('Make one with `openssl rand -hex 32`.').min(32, 'must be at least 32 characters long.'),
  MOTO_NEW_KEY: z.string().min(32, 'must be at least 32 characters long.').optional(),
  MOTO_COUNTRIES: z
    .string()
    .toUpperCase()
    .transform(listed)
    .pipe(z.tuple([country], country))
    .prefault('TR'),
};

export const serviceVariables = {
  ...databaseVariables,
  MOTO_SMS_URL: address(/^https?$/, 'http://HOST:13013/cgi-bin/sendsms?username=USER&password=PASSWORD&from=SENDER'),
  MOTO_CODES_PER_HOUR: wholeNumber(1, 1_000_000).default(2000),
  MOTO_HOST: z.string().default('127.0.0.1'),
  MOTO_PORT: port.default(8080),
  MOTO_METRICS_PORT: port.optional(),
  MOTO_TRUSTED_PROXIES: z.string().transform(listed).pipe(z.array(ipRange)).prefault('127.0.0.1,::1'),
  MOTO_SENTRY_DSN: address(/^https?$/, 'https://KEY@HOST/PROJECT').optional(),
  LOG_LEVEL: logLevel.default('info'),
};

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
