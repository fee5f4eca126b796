import type { TicketMessage } from '@moto/contract/support';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Bubble, MessageLog } from '@/component/chat/MessageLog';
import { Footnote } from '@/component/common';
import { formatDateTime } from '@/utils/format';

interface Props<Message> {
  openedAt: string;
  messages: Message[];
  /** Whose messages stand on the right. */
  reader: TicketMessage['from'];
  authorOf: (message: Message) => string;
  /** Above the messages. */
  children?: ReactNode;
}

export function Thread<Message extends TicketMessage>(props: Props<Message>): ReactNode {
  const { openedAt, messages, reader, authorOf, children } = props;
  const { t } = useTranslation();
  return (
    <MessageLog>
      {children}
      <Footnote text={t('support.openedAt', { time: formatDateTime(openedAt) })} />
      {messages.map((message, index) => (
        <Bubble
          key={index}
          own={message.from === reader}
          caption={`${authorOf(message)} · ${formatDateTime(message.at)}`}
          text={message.text}
        />
      ))}
    </MessageLog>
  );
}
