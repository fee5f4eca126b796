import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@moto/contract/policy';
import { parseLine, type Countries } from '../../accounts/phones/parse';
import { Problem } from '../../platform/problem';
import { SetupError } from '../../platform/setup-error';
import { writeNumber } from '../carrier-numbers';
import { askAsterisk } from './console';
import type { BridgeSettings } from './settings';

/** Both are written as the carrier will get them. */
export interface TestCall {
  dialled: string;
  shown: string;
}

const REFUSED =
  'Check MOTO_TRUNK_HOST, MOTO_TRUNK_NUMBER_FORMAT, MOTO_TRUNK_CALLER_ID_FORMAT, MOTO_TRUNK_FROM_USER and MOTO_TRUNK_MEDIA.';

/** By Asterisk's DIALSTATUS. */
const troubles: Record<string, string> = {
  ANSWER:
    'It was answered, but no 1 arrived. If you heard nothing or pressed 1, check the RTP ports and MOTO_SIP_PUBLIC_ADDRESS.',
  BUSY: 'The phone was busy, or declined the call.',
  NOANSWER: `Nobody answered. Did the phone not ring? ${REFUSED}`,
};

/** It shows a proxy number, as a user's call would. A number that the service would never dial is refused. */
export function planTestCall(settings: BridgeSettings, countries: Countries, typed: string): TestCall {
  const { MOTO_CALL_POOL: pool, MOTO_CALL_CENTRE: centreNumber, MOTO_TRUNK_NUMBER_FORMAT: format } = settings;
  try {
    const { number } = parseLine(typed, { countries, calls: { pool, centreNumber } });
    return {
      dialled: writeNumber(number, format, countries[0]),
      shown: writeNumber(pool[0] ?? centreNumber, settings.MOTO_TRUNK_CALLER_ID_FORMAT ?? format, countries[0]),
    };
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    throw new SetupError(`"${typed}" cannot be called: ${error.code.replaceAll('_', ' ')}.`);
  }
}

/** Rings the phone through the trunk and waits for its owner to press 1. It gives what went wrong, if anything did. */
export async function placeTestCall(
  settings: BridgeSettings,
  folder: string,
  call: TestCall,
): Promise<string | undefined> {
  await askAsterisk(folder, 'dialplan set global TEST_CALL pending');
  await askAsterisk(folder, `channel originate Local/s@idle/n extension ${call.dialled}*${call.shown}@test-call`);
  const deadline = AbortSignal.timeout(settings.MOTO_RING_SECONDS * SECOND + MINUTE);
  while (!deadline.aborted) {
    await sleep(SECOND);
    const result = await askAsterisk(folder, 'dialplan eval function GLOBAL(TEST_CALL)');
    const [, status, cause = ''] = /^Result: (\w*)\/(\d+)$/m.exec(result) ?? [];
    if (status === 'ACCEPTED') return undefined;
    if (status !== undefined)
      return troubles[status] ?? `The carrier did not take it (Q.850 cause ${cause}). ${REFUSED}`;
  }
  return 'Asterisk did not say how the call ended. Restart it, and try again.';
}
