import type { CallOption, Party } from '@moto/contract/jobs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/services/api';
import { useNow } from '@/services/clock';
import { CallControl, type CallLook } from './CallControl';
import { CallSheet } from './CallSheet';
import { useCall } from './useCall';

interface Props extends CallLook {
  job: { id: string; calls: CallOption[] };
  to: Party;
}

/** Draws nothing unless the job's view allows that call, and goes by itself when the time is up. */
export function CallButton({ job, to, variant = 'disc', label, ...look }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const until = job.calls.find((option) => option.to === to)?.until;
  // A refusal outdates this view alone: a later one, with a new driver say, may allow the call again.
  const [refused, setRefused] = useState<string>();
  const call = useCall(
    () => api('POST /calls', { body: { jobId: job.id, to } }),
    () => setRefused(until),
  );
  if (!until || until === refused || Date.parse(until) <= now) return null;
  return (
    <>
      <CallControl
        {...look}
        call={call}
        variant={variant}
        label={label ?? t(variant === 'disc' ? 'calls.call' : `calls.callTo.${to}`)}
      />
      <CallSheet call={call} />
    </>
  );
}
