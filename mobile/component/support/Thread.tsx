import type { TicketMessage } from '@moto/contract/support';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Footnote, Skeleton, Text } from '@/component/common';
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

export const threadSkeleton = (
  <View className="p-5">
    <Skeleton />
  </View>
);

/** A ticket's messages, kept scrolled to the newest, also when the keyboard takes some of its room. */
export function Thread<Message extends TicketMessage>(props: Props<Message>): ReactNode {
  const { openedAt, messages, reader, authorOf, children } = props;
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const showNewest = (): void => scroller.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scroller}
      role="log"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={showNewest}
      onLayout={showNewest}
      className="flex-1"
      contentContainerClassName="gap-3 px-5 py-3"
    >
      {children}
      <Footnote text={t('support.openedAt', { time: formatDateTime(openedAt) })} />
      {messages.map((message, index) => {
        const own = message.from === reader;
        return (
          <View key={index} className={`max-w-[85%] gap-1 ${own ? 'items-end self-end' : 'items-start self-start'}`}>
            <Text variant="caption" className="px-1.5">
              {authorOf(message)} · {formatDateTime(message.at)}
            </Text>
            <View
              className={`max-w-full rounded-card px-4 py-2.5 ${own ? 'rounded-br-md bg-brand-soft' : 'rounded-bl-md bg-field'}`}
            >
              <Text selectable>{message.text}</Text>
            </View>
          </View>
        );
      })}
    </ScrollView>
  );
}
