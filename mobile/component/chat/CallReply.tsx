import type { Party } from '@moto/contract/jobs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/component/common';
import { goTo } from '@/services/navigation';
import { sendMessage } from './outbox';
import { useChat } from './queries';

interface Props {
  jobId: string;
  to: Party;
  /** The caller's, or the callee's. */
  reply: 'tried_calling' | 'cannot_talk';
  onSent: () => void;
}

/** The ready reply to a call that was not taken. A courier and a kitchen have no chat, so they are offered none. */
export function CallReply({ jobId, to, reply, onSent }: Props): ReactNode {
  const { t } = useTranslation();
  if (!useChat(jobId).data?.open.some((thread) => thread.to === to)) return null;
  const send = (): void => {
    sendMessage(jobId, { to, reply });
    onSent();
    goTo('Chat', { id: jobId, to });
  };
  const words = t(`chat.replies.${reply}`);
  const label = reply === 'tried_calling' ? t('chat.noAnswer', { reply: words }) : words;
  return <Button small variant="outline" icon="chatbubble-ellipses" label={label} onPress={send} className="shrink" />;
}
