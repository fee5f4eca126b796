import { policy } from '@moto/contract/policy';
import { useState, type ReactNode } from 'react';
import { useApiMutation, useApiQuery } from '@/services/queries';
import { LineSheet } from './LineSheet';
import { MissedCallCard } from './MissedCallCard';
import { dial, type Line } from './useCall';

/** The latest call that can still be returned. The server drops it from the list when its session ends. */
export default function MissedCalls(): ReactNode {
  const [line, setLine] = useState<Line>();
  const dismiss = useApiMutation('DELETE /calls/missed/:id', { invalidates: ['GET /calls/missed'] });
  const missed = useApiQuery(
    'GET /calls/missed',
    {},
    { refetchInterval: ({ state }) => (state.data?.items.length ? policy.jobs.refetchMs : false) },
  ).data?.items.find(({ id }) => id !== dismiss.variables?.params.id);

  if (line) return <LineSheet line={line} onClose={() => setLine(undefined)} />;
  if (!missed) return null;
  const close = (): void => dismiss.mutate({ params: { id: missed.id } });
  const callBack = (): void => {
    dial(missed.session);
    setLine(missed.session);
    close();
  };
  return <MissedCallCard missed={missed} onCallBack={callBack} onDismiss={close} />;
}
