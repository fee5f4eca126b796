import type { CallSession } from '@moto/contract/calls';
import type { CallOption, Party } from '@moto/contract/jobs';
import { useState } from 'react';
import { api } from '@/services/api';
import { serverNow, useNow } from '@/services/clock';
import { problemCode } from '@/services/errors';
import { useApiQuery } from '@/services/queries';
import { useMe } from '@/store/store';
import { observable, useObservable } from '@/utils/observable';
import { useCall, type Call } from './useCall';

export interface CallableJob {
  id: string;
  endedAt: string | null;
  calls: CallOption[];
}

/** A person's calls are counted over a whole job, so reaching the limit takes away all its buttons. */
const usedUp = observable<string[]>([]);

/** By user, job and whom it reaches. */
const lastSessions = new Map<string, CallSession>();

/** Only the customer's own screen follows a block. The session stays as it is, or the driver could tell. */
function useNotBlocked(jobId: string, couldBe: boolean): boolean {
  const blocks = useApiQuery('GET /blocks', couldBe ? {} : null);
  return !couldBe || !(blocks.isPending || blocks.data?.items.some(({ id }) => id === jobId));
}

/** The call to another side of a job, and whether to offer it now. */
export function useJobCall(job: CallableJob, to: Party): Call & { offered: boolean } {
  const now = useNow();
  const mine = `${useMe().id}:${job.id}`;
  const until = job.calls.find((option) => option.to === to)?.until;
  // A refusal outdates this view alone: a later one, with a new driver say, may allow the call again.
  const [refused, setRefused] = useState<string>();

  const connect = async (): Promise<CallSession> => {
    const key = `${mine}:${to}`;
    try {
      const session = await api('POST /calls', { body: { jobId: job.id, to } });
      lastSessions.set(key, session);
      return session;
    } catch (error) {
      if (problemCode(error) === 'too_many_calls') usedUp.set([...usedUp.get(), mine]);
      // A phone with no data can often still dial, and the server checks the call when it arrives.
      const known = lastSessions.get(key);
      if (problemCode(error) === 'network' && known && Date.parse(known.expiresAt) > serverNow()) return known;
      lastSessions.delete(key);
      throw error;
    }
  };
  const call = useCall(connect, () => setRefused(until));

  const allowed = until !== undefined && until !== refused && Date.parse(until) > now;
  const hasCallsLeft = !useObservable(usedUp).includes(mine);
  const notBlocked = useNotBlocked(job.id, allowed && to === 'driver' && job.endedAt !== null);
  return { ...call, offered: allowed && hasCallsLeft && notBlocked };
}
