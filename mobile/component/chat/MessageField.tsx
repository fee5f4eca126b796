import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Field, IconButton, type FieldProps } from '@/component/common';

interface Props extends Pick<FieldProps, 'ref' | 'label' | 'onChangeText'> {
  value: string;
  /** The longest message, in characters. */
  most: number;
  sendLabel: string;
  busy?: boolean;
  onSend: () => unknown;
}

/** A field that grows with its text, with a send button inside it. */
export function MessageField({ value, most, sendLabel, busy, onSend, ...field }: Props): ReactNode {
  const { t } = useTranslation();
  const oneLine = 26 + 24 * useWindowDimensions().fontScale;
  const tooLong = value.trim().length > most;
  return (
    <Field
      {...field}
      hideLabel
      multiline
      value={value}
      readOnly={busy}
      error={tooLong ? t('common.tooLong', { most }) : undefined}
      style={value ? { maxHeight: 140 } : { height: oneLine, minHeight: oneLine }}
      trailing={
        <View className="-mr-3 mb-1 self-end">
          <IconButton
            icon="send"
            tone="brand"
            label={sendLabel}
            disabled={tooLong || value.trim() === '' || busy}
            onPress={onSend}
          />
        </View>
      }
    />
  );
}
