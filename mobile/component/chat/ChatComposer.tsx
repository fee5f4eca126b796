import type { Chat, MessageContent, ReadyReply } from '@moto/contract/chat';
import { filterMessage, typedPartsOf } from '@moto/contract/chat-filter';
import type { Party } from '@moto/contract/jobs';
import { limits } from '@moto/contract/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button, Footnote } from '@/component/common';
import { FilterPreview } from '@/component/privacy/ContactWarning';
import { MessageField } from './MessageField';
import { sendMessage } from './outbox';
import { SubstituteSheet } from './SubstituteSheet';

const FEW_MESSAGES_LEFT = 5;

interface Props {
  chat: Chat;
  to: Party;
  replies: ReadyReply[];
  /** The writer's earlier messages in this thread, which the filter reads too. */
  earlier: MessageContent[];
  draft: string;
  onDraft: (draft: string) => void;
}

/** The ready replies are full-size buttons, for a gloved thumb. They make way while the user types. */
export function ChatComposer({
  chat: { job, viewer, messagesLeft },
  to,
  replies,
  earlier,
  draft,
  onDraft,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const [substituting, setSubstituting] = useState(false);
  const text = draft.trim();
  const sendText = (): void => {
    sendMessage(job.id, { to, text });
    onDraft('');
  };

  return (
    <View className="gap-2 border-t border-hairline px-5 py-3">
      {!draft && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight: height / 4 }}
          contentContainerClassName="flex-row flex-wrap gap-2"
        >
          {viewer === 'restaurant' && (
            <View className="grow" style={{ flexBasis: 130 * fontScale }}>
              <Button label={t('chat.substitute.button')} onPress={() => setSubstituting(true)} />
            </View>
          )}
          {replies.map((reply) => (
            <View key={reply} className="grow" style={{ flexBasis: 130 * fontScale }}>
              <Button
                variant="secondary"
                label={t(`chat.replies.${reply}`)}
                onPress={() => sendMessage(job.id, { to, reply })}
              />
            </View>
          ))}
        </ScrollView>
      )}
      <FilterPreview typed={[text]} filtered={typedPartsOf(filterMessage({ text }, earlier).content)} />
      {messagesLeft <= FEW_MESSAGES_LEFT && <Footnote text={t('chat.left', { count: messagesLeft })} />}
      <MessageField
        label={t('chat.write')}
        sendLabel={t('chat.send')}
        most={limits.noteLength}
        value={draft}
        onChangeText={onDraft}
        onSend={sendText}
      />
      {substituting && <SubstituteSheet orderId={job.id} onClose={() => setSubstituting(false)} />}
    </View>
  );
}
