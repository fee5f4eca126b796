import { useState } from 'react';
import { useConfirm, type confirm } from '@/component/common';

interface Cancelling {
  /** Asks whether to cancel. On a yes, the caller sends the request. */
  confirm: typeof confirm;
  /** The job moved on while the question was open, or while the request was on its way. */
  tooLate: boolean;
  dismiss: () => void;
}

export function useCancelling(canCancel: boolean): Cancelling {
  const ask = useConfirm(canCancel);
  const [state, setState] = useState<'idle' | 'trying' | 'tooLate'>('idle');
  if (state === 'trying' && !canCancel) setState('tooLate');
  if (state === 'tooLate' && canCancel) setState('idle');
  return {
    confirm: async (question) => {
      setState('trying');
      const agreed = await ask(question);
      if (!agreed) setState((now) => (now === 'trying' ? 'idle' : now));
      return agreed;
    },
    tooLate: state === 'tooLate',
    dismiss: () => setState('idle'),
  };
}
