import type { Party } from '@moto/contract/jobs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallControl, type CallLook } from './CallControl';
import { CallSheet } from './CallSheet';
import { useJobCall, type CallableJob } from './useJobCall';

interface Props extends CallLook {
  job: CallableJob;
  to: Party;
}

/** Draws nothing unless the job's view allows that call, and goes by itself when the time is up. */
export function CallButton({ job, to, variant = 'disc', label, ...look }: Props): ReactNode {
  const { t } = useTranslation();
  const call = useJobCall(job, to);
  const usualLabel = t(variant === 'disc' ? 'calls.call' : `calls.callTo.${to}`);
  return (
    <>
      {call.offered && <CallControl {...look} call={call} variant={variant} label={label ?? usualLabel} />}
      <CallSheet call={call} />
    </>
  );
}
