import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { SECOND } from '@moto/contract/policy';
import pTimeout from 'p-timeout';
import { SetupError } from '../platform/setup-error';
import type { CardGateway } from './gateway';

const addedIn040 = ['lookUp', 'handleCallback', 'forgetCard'] as const;
const methods = ['authorize', 'capture', 'refund', 'cardFormUrl', 'describeCard', ...addedIn040] as const;

const UPGRADE_STEP =
  'A module written for 0.3.0 would refund a whole payment when asked for a part. Make refund(id, reference, amount) ' +
  `give back only the amount, then add ${addedIn040.join(', ')}, as docs/cards.md describes.`;

/** Two calls must fit in a lease of due work, and a checkout must end long before its hold counts as orphaned. */
const ANSWER_WITHIN_MS = 12 * SECOND;

const inTime = <Result>(call: Promise<Result>): Promise<Result> =>
  pTimeout(Promise.resolve(call), { milliseconds: ANSWER_WITHIN_MS, message: 'No answer in time' });

/** Loads the operator's module, whose default export is a `CardGateway`. */
export async function loadGateway(file: string): Promise<CardGateway> {
  const module = (await import(pathToFileURL(resolve(file)).href).catch((error: unknown) => {
    throw new SetupError(`The card gateway ${file} did not load: ${String(error)}`);
  })) as { default?: Partial<CardGateway> };
  const lacking = methods.filter((name) => typeof module.default?.[name] !== 'function');
  if (lacking.length > 0) {
    const advice = lacking.includes('lookUp') ? ` ${UPGRADE_STEP}` : '';
    throw new SetupError(`The default export of ${file} lacks ${lacking.join(', ')}.${advice}`);
  }
  const gateway = module.default as CardGateway;
  return {
    authorize: async (...args) => inTime(gateway.authorize(...args)),
    capture: async (...args) => inTime(gateway.capture(...args)),
    refund: async (...args) => inTime(gateway.refund(...args)),
    lookUp: async (...args) => inTime(gateway.lookUp(...args)),
    handleCallback: async (...args) => inTime(gateway.handleCallback(...args)),
    cardFormUrl: async (...args) => inTime(gateway.cardFormUrl(...args)),
    describeCard: async (...args) => inTime(gateway.describeCard(...args)),
    forgetCard: async (...args) => inTime(gateway.forgetCard(...args)),
  };
}
