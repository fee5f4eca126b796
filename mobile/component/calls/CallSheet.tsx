import type { Party } from '@moto/contract/jobs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallReply } from '@/component/chat/CallReply';
import { Banner, Button, Sheet } from '@/component/common';
import { errorMessage } from '@/services/errors';
import { LineSheet } from './LineSheet';
import { useSupportCall, type Call } from './useCall';

interface Props {
  call: Call;
  /** The call already goes to the call centre, so a failure does not offer it. */
  toSupport?: boolean;
  /** The side of a job that the call goes to. */
  about?: { jobId: string; to: Party };
}

/** What follows a tap on Call: the number, or why there is none. */
export function CallSheet({ call, toSupport, about }: Props): ReactNode {
  const { t } = useTranslation();
  const support = useSupportCall();
  const line = call.line ?? support.line;
  const failure = support.failure ?? call.failure;
  const close = (): void => [call, support].forEach((each) => each.close());

  if (line)
    return (
      <LineSheet line={line} onClose={close}>
        {about && <CallReply {...about} reply="tried_calling" onSent={close} />}
      </LineSheet>
    );
  if (!failure) return null;
  const retry = (): void => {
    support.close();
    call.start();
  };
  return (
    <Sheet title={t('calls.failed')} onClose={close}>
      <Banner tone="danger" icon="alert-circle" title={errorMessage(failure)} />
      {failure.code !== 'too_many_calls' && <Button icon="refresh" label={t('calls.retry')} onPress={retry} />}
      {!toSupport && failure.code !== 'network' && (
        <Button
          variant="secondary"
          icon="headset"
          label={t('calls.callSupport')}
          busy={support.busy}
          onPress={support.start}
        />
      )}
    </Sheet>
  );
}
