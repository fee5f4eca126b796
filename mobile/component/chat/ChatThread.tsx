import type { Chat } from '@moto/contract/chat';
import type { Party } from '@moto/contract/jobs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, EmptyState, ErrorLine, Footnote, LinkButton } from '@/component/common';
import { goTo } from '@/services/navigation';
import { useOnline } from '@/services/network';
import { formatTime } from '@/utils/format';
import { ChatComposer } from './ChatComposer';
import { Bubble, MessageLog } from './MessageLog';
import { discardMessage, useUnsentMessages, type UnsentMessage } from './outbox';
import { messageText, sideKey } from './wording';

function UnsentBubble({ message: { key, body, refusal } }: { message: UnsentMessage }): ReactNode {
  const { t } = useTranslation();
  const waiting = useOnline() ? 'chat.sending' : 'chat.waiting';
  if (!refusal) return <Bubble own caption={t(waiting)} text={messageText(body)} />;
  return (
    <Bubble own caption={t('chat.notSent')} text={messageText(body)}>
      <ErrorLine error={refusal} />
      <LinkButton label={t('chat.discard')} onPress={() => discardMessage(key)} />
    </Bubble>
  );
}

interface Props {
  chat: Chat;
  to: Party;
  draft: string;
  onDraft: (draft: string) => void;
}

/** The messages with one other side, and the means to write more. */
export function ChatThread(props: Props): ReactNode {
  const { t } = useTranslation();
  const { chat, to } = props;
  const { job, viewer } = chat;
  const messages = chat.items.filter((message) => message.from === to || message.to === to);
  const unsent = useUnsentMessages(job.id, to);
  const open = chat.open.find((thread) => thread.to === to);
  const earlier = [...messages.filter(({ from }) => from === viewer), ...unsent.map(({ body }) => body)];

  return (
    <>
      <MessageLog>
        <Footnote icon="shield-checkmark" text={t('chat.private')} />
        {open && messages.length + unsent.length === 0 && (
          <EmptyState art="chat" title={t('chat.empty')} body={t('chat.emptyBody')} />
        )}
        {messages.map((message) => {
          const own = message.from === viewer;
          const author = t(own ? 'chat.you' : `chat.side.${sideKey(to, job.kind)}`);
          return (
            <Bubble
              key={message.id}
              own={own}
              caption={`${author} · ${formatTime(message.at)}`}
              text={messageText(message)}
            />
          );
        })}
        {unsent.map((message) => (
          <UnsentBubble key={message.key} message={message} />
        ))}
      </MessageLog>
      {open && chat.messagesLeft > 0 ? (
        <ChatComposer {...props} replies={open.replies} earlier={earlier} />
      ) : (
        <Banner
          tone="neutral"
          icon="lock-closed"
          title={t(open ? 'problems.too_many_messages' : 'problems.chat_closed')}
          trailing={<LinkButton label={t('chat.getHelp')} onPress={() => goTo('NewTicket', { jobId: job.id })} />}
          className="mx-5 my-3"
        />
      )}
    </>
  );
}
