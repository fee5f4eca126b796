import { plainDigits } from '@moto/contract/digits';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { ErrorLine } from './Messages';
import { withoutAnimation } from './paperTheme';
import { Text } from './Text';
import { colors } from './theme';
import { Touchable } from './Touchable';

export interface FieldProps extends Omit<TextInputProps, 'selectionColor'> {
  label: string;
  /** The label is then the placeholder, and still the field's name. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** On the night gradient. */
  dark?: boolean;
  ref?: Ref<TextInput>;
}

/** The border and the ground. */
const looks = {
  light: { rest: ['field', 'field'], focus: ['ink', 'white'], error: ['danger', 'white'] },
  dark: {
    rest: ['night-field', 'night-field'],
    focus: ['brand', 'night-field-deep'],
    error: ['night-danger', 'night-field-deep'],
  },
} as const;

const numberPads: TextInputProps['inputMode'][] = ['numeric', 'decimal', 'tel'];

export function Field(props: FieldProps): ReactNode {
  const {
    label,
    hideLabel,
    hint,
    error,
    icon,
    leading,
    trailing,
    dark,
    style: inputStyle,
    className = '',
    ...input
  } = props;
  const [focused, setFocused] = useState(false);
  const [border, ground] = looks[dark ? 'dark' : 'light'][error ? 'error' : focused ? 'focus' : 'rest'];
  const caret = colors[dark ? 'brand' : 'ink'];

  // Paper's own row has a fixed height and room for icons alone. This one grows with the text and holds any view.
  const renderRow = ({ style, onFocus, onBlur, ...native }: TextInputProps): ReactNode => (
    <View className="flex-row items-center gap-2.5 border-[1.5px] border-transparent px-4">
      {icon && <Icon name={icon} color={dark ? 'brand' : 'ink'} />}
      {leading}
      <TextInput
        {...native}
        style={inputStyle}
        placeholderTextColor={colors[dark ? 'night-text' : 'hint']}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        className={`min-w-0 flex-1 text-[16px] ${input.multiline ? 'min-h-24 py-3' : 'min-h-12'} ${dark ? 'text-white' : 'text-ink'}`}
      />
      {trailing}
    </View>
  );
  return (
    <View className={`gap-1.5 ${className}`}>
      {!hideLabel && (
        <Text variant="label" color={dark ? 'night-text' : 'label'} className="px-1.5">
          {label}
        </Text>
      )}
      <PaperTextInput
        dense
        mode="outlined"
        theme={withoutAnimation}
        aria-label={label}
        placeholder={hideLabel ? label : undefined}
        maxFontSizeMultiplier={2}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        {...input}
        onChangeText={(text) => input.onChangeText?.(numberPads.includes(input.inputMode) ? plainDigits(text) : text)}
        cursorColor={caret}
        activeOutlineColor={caret}
        outlineStyle={{
          borderWidth: 1.5,
          borderRadius: input.multiline ? 20 : 26,
          borderColor: colors[border],
          backgroundColor: colors[ground],
        }}
        render={renderRow}
      />
      {error ? (
        <ErrorLine message={error} dark={dark} className="px-1.5" />
      ) : (
        hint && (
          <Text variant="caption" color={dark ? 'night-text' : 'body'} className="px-1.5">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

interface SearchProps extends Omit<FieldProps, 'value' | 'onChangeText'> {
  value: string;
  onChangeText: (text: string) => void;
}

/** Pair it with `useDebounced`. */
export function SearchField(props: SearchProps): ReactNode {
  const { t } = useTranslation();
  const clear = (
    <Touchable
      role="button"
      aria-label={t('common.clear')}
      onPress={() => props.onChangeText('')}
      className="-mr-3 h-11 w-11 items-center justify-center active:opacity-50"
    >
      <Icon name="close-circle" color="hint" />
    </Touchable>
  );
  return (
    <Field
      hideLabel
      icon="search"
      enterKeyHint="search"
      autoCorrect={false}
      trailing={props.value ? clear : null}
      {...props}
    />
  );
}
