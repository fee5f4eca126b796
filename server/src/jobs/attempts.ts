import type { AttemptOutcome, JobAttempt } from '@moto/contract/attempts';
import type { Host } from '../platform/host';
import { lookUpKey, scopeKey, withdrawKey } from '../platform/http/idempotency';
import type { Platform } from '../platform/platform';
import { findJob } from './jobs';

const creatingRoute = { order: 'POST /orders', ride: 'POST /rides' } as const;

const keyOf = (userId: string, { kind, key }: JobAttempt): string => scopeKey(userId, creatingRoute[kind], key);

async function outcomeOf(s: Platform, key: string): Promise<AttemptOutcome> {
  const claim = await lookUpKey(s, key);
  if (claim && (await findJob(s, claim.resultId))) return { state: 'created', jobId: claim.resultId };
  return { state: claim?.running ? 'pending' : 'not_created', jobId: null };
}

export function registerAttempts({ api }: Host, s: Platform): void {
  api.route('GET /attempts', ({ caller, query }) => outcomeOf(s, keyOf(caller.id, query)));
  api.route('POST /attempts/withdraw', async ({ caller, body }) => {
    const key = keyOf(caller.id, body);
    const outcome = await outcomeOf(s, key);
    if (outcome.state !== 'not_created') return outcome;
    // The request may have arrived since the look-up.
    return (await withdrawKey(s, key)) ? outcome : ({ state: 'pending', jobId: null } as const);
  });
}
