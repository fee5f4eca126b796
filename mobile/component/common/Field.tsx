import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type IconName } from './Icon';
import { ErrorLine } from './Messages';
import { Text } from './Text';
import { colors } from './theme';

export interface FieldProps extends TextInputProps {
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

const looks = {
  light: { rest: 'border-field bg-field', focus: 'border-ink bg-white', error: 'border-danger bg-white' },
  dark: {
    rest: 'border-night-field bg-night-field',
    focus: 'border-brand bg-night-field-deep',
    error: 'border-night-danger bg-night-field-deep',
  },
};

export function Field(props: FieldProps): ReactNode {
  const { label, hideLabel, hint, error, icon, leading, trailing, dark, className = '', ...input } = props;
  const [focused, setFocused] = useState(false);
  const look = looks[dark ? 'dark' : 'light'][error ? 'error' : focused ? 'focus' : 'rest'];
  return (
    <View className={`gap-1.5 ${className}`}>
      {!hideLabel && (
        <Text variant="label" color={dark ? 'night-text' : 'label'} className="px-1.5">
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-2.5 border-[1.5px] px-4 ${input.multiline ? 'rounded-card' : 'rounded-[26px]'} ${look}`}
      >
        {icon && <Icon name={icon} color={dark ? 'brand' : 'ink'} />}
        {leading}
        <TextInput
          aria-label={label}
          placeholder={hideLabel ? label : undefined}
          placeholderTextColor={colors[dark ? 'night-text' : 'hint']}
          maxFontSizeMultiplier={2}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          className={`min-w-0 flex-1 text-[16px] ${input.multiline ? 'min-h-24 py-3' : 'min-h-12'} ${dark ? 'text-white' : 'text-ink'}`}
        />
        {trailing}
      </View>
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
    <Pressable
      role="button"
      aria-label={t('common.clear')}
      onPress={() => props.onChangeText('')}
      className="-mr-3 h-11 w-11 items-center justify-center active:opacity-50"
    >
      <Icon name="close-circle" color="hint" />
    </Pressable>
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
