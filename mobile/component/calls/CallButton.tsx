import type { Party } from '@moto/contract/jobs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContactableJob } from '@/component/chat/ChatButton';
import { sideKey } from '@/component/chat/wording';
import { CallControl, type CallLook } from './CallControl';
import { CallSheet } from './CallSheet';
import { useJobCall } from './useJobCall';

interface Props extends CallLook {
  job: ContactableJob;
  to: Party;
}

/** Draws nothing unless the job's view allows that call, and goes by itself when the time is up. */
export function CallButton({ job, to, variant = 'disc', label, ...look }: Props): ReactNode {
  const { t } = useTranslation();
  const call = useJobCall(job, to);
  const usualLabel = t(variant === 'disc' ? 'calls.call' : `calls.callTo.${sideKey(to, job.kind)}`);
  return (
    <>
      {call.offered && <CallControl {...look} call={call} variant={variant} label={label ?? usualLabel} />}
      <CallSheet call={call} about={{ jobId: job.id, to }} />
    </>
  );
}
