import { limits } from '@moto/contract/limits';
import type { Reader } from '@moto/contract/text-filter';
import { useRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { MessageField } from '@/component/chat/MessageField';
import { Chip, ChipRow, ErrorLine } from '@/component/common';
import { ContactWarning } from '@/component/privacy/ContactWarning';
import type { SendMessage } from './queries';
import { useDraft } from './useDraft';

interface Props {
  ticketId: string;
  label: string;
  sendLabel: string;
  reader?: Reader;
  /** Offered while the field is empty. A tap fills it in, and sends nothing. */
  openings?: { label: string; text: string }[];
  send: SendMessage;
}

/** Give it the ticket's id as its `key`. */
export function Composer({ ticketId, label, sendLabel, reader, openings, send }: Props): ReactNode {
  const [text, write] = useDraft(ticketId);
  const field = useRef<TextInput>(null);
  const startWith = (opening: string): void => {
    write(opening);
    field.current?.focus();
  };
  const submit = (): Promise<void> =>
    send.mutateAsync({ params: { id: ticketId }, body: { text } }).then(
      () => write(''),
      () => undefined,
    );

  return (
    <View className="gap-2 px-5 py-3">
      {openings && !text && (
        <ChipRow>
          {openings.map((each) => (
            <Chip key={each.label} outlined label={each.label} onPress={() => startWith(each.text)} />
          ))}
        </ChipRow>
      )}
      <ContactWarning text={text} reader={reader} />
      <ErrorLine error={send.error} />
      <MessageField
        ref={field}
        label={label}
        sendLabel={sendLabel}
        most={limits.ticketMessageLength}
        value={text}
        onChangeText={write}
        busy={send.isPending}
        onSend={submit}
      />
    </View>
  );
}
