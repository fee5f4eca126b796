import { z } from 'zod';
import { listed, listenAddress, oneOf, readEnvironment, required, wholeNumber } from '../platform/environment';
import type { Address, Environment } from '../platform/environment';
import { numberFormats, readNumber, type NumberFormat } from './carrier-numbers';

export interface CallSettings {
  /** The proxy numbers, in E.164. */
  pool: readonly string[];
  /** Outside the pool, so that the call centre stays in reach when the pool is used up. */
  centreNumber: string;
  callsPerCountryAndHour: number;
}

export interface RouterSettings {
  listen: Address;
  secret: string;
  numberFormat: NumberFormat;
  /** Left out, it is the same as `numberFormat`. */
  callerIdFormat?: NumberFormat | undefined;
}

/** Made-up numbers that no carrier routes. */
export const standInCalls: CallSettings = {
  pool: Array.from({ length: 20 }, (_, index) => `+9085000000${String(index + 1).padStart(2, '0')}`),
  centreNumber: '+908500000000',
  callsPerCountryAndHour: Infinity,
};

const ownNumber = z.string().transform((typed, context) => {
  const number = readNumber(typed.replace(/\p{Cf}/gu, ''), 'TR');
  if (!number) context.addIssue(`holds "${typed}", which is not a phone number.`);
  return number ?? typed;
});

export const callVariables = {
  MOTO_CALL_POOL: required("List the trunk's proxy numbers, with commas between them.")
    .transform(listed)
    .pipe(z.array(ownNumber).min(1, 'lists no number.'))
    .transform((numbers) => [...new Set(numbers)]),
  MOTO_CALL_CENTRE: required("Give the call centre's number on the trunk.").pipe(ownNumber),
  MOTO_CALLS_PER_HOUR: wholeNumber(1, 10_000_000).default(5000),
  MOTO_ROUTER_SECRET: required('Make one with `openssl rand -hex 32`.').regex(
    /^[\w-]{32,200}$/,
    'must be 32 to 200 letters, digits, - or _. Make one with `openssl rand -hex 32`.',
  ),
  MOTO_ROUTER_LISTEN: listenAddress.prefault('127.0.0.1:8500'),
  MOTO_TRUNK_NUMBER_FORMAT: oneOf(numberFormats).default('plus'),
  MOTO_TRUNK_CALLER_ID_FORMAT: oneOf(numberFormats).optional(),
};

export function centreInPool(values: { MOTO_CALL_POOL?: string[]; MOTO_CALL_CENTRE?: string }): string | false {
  const clash = values.MOTO_CALL_POOL?.includes(values.MOTO_CALL_CENTRE ?? '') ?? false;
  return clash && 'MOTO_CALL_CENTRE is also in MOTO_CALL_POOL. It needs a number of its own.';
}

/** What the server needs. The trunk's own settings, with its password, are for the bridge alone. */
export function readCallSettings(env: Environment): CallSettings & { router: RouterSettings } {
  const values = readEnvironment(env, callVariables, (read) => [centreInPool(read)]);
  return {
    pool: values.MOTO_CALL_POOL,
    centreNumber: values.MOTO_CALL_CENTRE,
    callsPerCountryAndHour: values.MOTO_CALLS_PER_HOUR,
    router: {
      listen: values.MOTO_ROUTER_LISTEN,
      secret: values.MOTO_ROUTER_SECRET,
      numberFormat: values.MOTO_TRUNK_NUMBER_FORMAT,
      callerIdFormat: values.MOTO_TRUNK_CALLER_ID_FORMAT,
    },
  };
}
