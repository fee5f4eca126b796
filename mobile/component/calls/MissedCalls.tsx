import { useState, type ReactNode } from 'react';
import { LineSheet } from './LineSheet';
import { MissedCallCard } from './MissedCallCard';
import { useDismissMissedCall, useMissedCalls } from './queries';
import { dial, type Line } from './useCall';

/** The latest call that can still be returned. The server drops it from the list when its session ends. */
export default function MissedCalls(): ReactNode {
  const [line, setLine] = useState<Line>();
  const dismiss = useDismissMissedCall();
  const missed = useMissedCalls().data?.items.find(({ id }) => id !== dismiss.variables?.params.id);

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
