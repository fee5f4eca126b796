import type { MissedCall } from '@moto/contract/calls';
import type { ReactNode } from 'react';
import { problemCode } from '@/services/errors';
import { CallSheet } from './CallSheet';
import { MissedCallBar } from './MissedCallBar';
import { connectJobCall, dismissMissedCall, refreshMissedCalls, useMissedCall } from './queries';
import { useCall, type Line } from './useCall';

/** Asks for the number again, since the job may have changed hands. With no data, the known one is the best guess. */
async function lineBack({ job, from, session }: MissedCall): Promise<Line> {
  if (!job || from === 'agent') return session;
  try {
    return await connectJobCall(job.id, from);
  } catch (error) {
    if (problemCode(error) === 'network') return session;
    throw error;
  }
}

export default function MissedCalls(): ReactNode {
  const missed = useMissedCall();
  const call = useCall(
    async () => {
      if (!missed) throw new Error('There is no call to return');
      const line = await lineBack(missed);
      dismissMissedCall(missed.id);
      return line;
    },
    () => void refreshMissedCalls(),
  );
  return (
    <>
      {missed && <MissedCallBar missed={missed} call={call} />}
      <CallSheet call={call} />
    </>
  );
}
