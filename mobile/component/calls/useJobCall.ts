import type { CallSession } from '@moto/contract/calls';
import type { CallOption, Party } from '@moto/contract/jobs';
import { useState } from 'react';
import type { ContactableJob } from '@/component/chat/ChatButton';
import { useNotBlocked } from '@/component/feedback/queries';
import { serverNow, useNow } from '@/services/clock';
import { problemCode } from '@/services/errors';
import { useMe } from '@/store/store';
import { connectJobCall } from './queries';
import { useCall, type Call } from './useCall';

/** For redialling with no data. By user, job, whom it reaches, and since when: a new driver has a new number. */
const lastSessions = new Map<string, CallSession>();

async function connect(key: string, jobId: string, to: Party): Promise<CallSession> {
  try {
    const session = await connectJobCall(jobId, to);
    lastSessions.set(key, session);
    return session;
  } catch (error) {
    // A phone with no data can often still dial, and the server checks the call when it arrives.
    const known = lastSessions.get(key);
    if (problemCode(error) === 'network' && known && Date.parse(known.expiresAt) > serverNow()) return known;
    lastSessions.delete(key);
    throw error;
  }
}

/** The button stays when the calls are used up, so that a tap can say so. */
export function optionToCall({ calls, callsUsedUp = [] }: ContactableJob, to: Party): CallOption | undefined {
  return [...calls, ...callsUsedUp].find((option) => option.to === to);
}

/** The call to another side of a job, and whether to offer it now. */
export function useJobCall(job: ContactableJob, to: Party): Call & { offered: boolean } {
  const now = useNow();
  const { until, since } = optionToCall(job, to) ?? {};
  const key = [useMe().id, job.id, to, since].join(' ');
  const [dialled, setDialled] = useState<string>();
  // A refusal outdates this view alone: a later one, with a new driver say, may allow the call again.
  const [refused, setRefused] = useState<string>();
  const call = useCall(
    () => {
      setDialled(key);
      return connect(key, job.id, to);
    },
    () => setRefused(until),
  );

  const allowed = until !== undefined && until !== refused && Date.parse(until) > now;
  const notBlocked = useNotBlocked(job.id, allowed && to === 'driver' && job.endedAt !== null);
  // A sheet left open behind the dialler must not go on offering a number that has ended.
  const line = allowed && dialled === key ? call.line : undefined;
  return { ...call, line, offered: allowed && notBlocked };
}
