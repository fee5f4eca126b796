import { limits } from '@moto/contract/limits';
import type { Reader } from '@moto/contract/text-filter';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type TextInput } from 'react-native';
import { Chip, ChipRow, ErrorLine, Field, IconButton } from '@/component/common';
import { ContactWarning } from '@/component/privacy/ContactWarning';
import { useMe } from '@/store/store';
import type { SendMessage } from './queries';

/** Unsent words outlast a look at another ticket. */
const drafts = new Map<string, string>();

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
  const { t } = useTranslation();
  const draftKey = `${useMe().id} ${ticketId}`;
  const [text, setText] = useState(drafts.get(draftKey) ?? '');
  const write = (typed: string): void => {
    drafts.set(draftKey, typed);
    setText(typed);
  };
  const field = useRef<TextInput>(null);
  const startWith = (opening: string): void => {
    write(opening);
    field.current?.focus();
  };
  const oneLine = 26 + 24 * useWindowDimensions().fontScale;
  const most = limits.ticketMessageLength;
  const tooLong = text.trim().length > most;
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
      <Field
        ref={field}
        hideLabel
        multiline
        label={label}
        value={text}
        onChangeText={write}
        readOnly={send.isPending}
        error={tooLong ? t('common.tooLong', { most }) : undefined}
        style={text ? { maxHeight: 140 } : { height: oneLine, minHeight: oneLine }}
        trailing={
          <View className="-mr-3 mb-1 self-end">
            <IconButton
              icon="send"
              tone="brand"
              label={sendLabel}
              disabled={send.isPending || tooLong || text.trim() === ''}
              onPress={submit}
            />
          </View>
        }
      />
    </View>
  );
}
