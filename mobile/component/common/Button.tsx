import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { CountBadge } from './Chip';
import { Icon, type IconName } from './Icon';
import { ActivityIndicator } from './loaders';
import { Text } from './Text';
import { colors, type Color } from './theme';

const variants = {
  primary: { box: 'bg-brand border-brand', text: 'ink', icon: 'ink' },
  dark: { box: 'bg-ink border-ink', text: 'white', icon: 'brand' },
  secondary: { box: 'bg-secondary border-secondary', text: 'ink', icon: 'ink' },
  outline: { box: 'bg-white border-line', text: 'ink', icon: 'ink' },
  danger: { box: 'bg-white border-danger', text: 'danger', icon: 'danger' },
  disabled: { box: 'bg-disabled border-disabled', text: 'body', icon: 'body' },
} satisfies Record<string, { box: string; text: Color; icon: Color }>;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: Exclude<keyof typeof variants, 'disabled'>;
  small?: boolean;
  icon?: IconName;
  iconAfter?: IconName;
  /** A black disc before the label. */
  count?: number;
  /** Set at the far end, with the label at the start. */
  amount?: string;
  busy?: boolean;
  disabled?: boolean;
  /** For a screen reader, where several buttons share a label. */
  name?: string;
  className?: string;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', small, icon, iconAfter, count, amount, busy, disabled } = props;
  const look = variants[disabled ? 'disabled' : variant];
  const words = (text: string): ReactNode => (
    <Text variant={small ? 'smallStrong' : 'strong'} color={look.text} className="shrink text-center">
      {text}
    </Text>
  );
  return (
    <Pressable
      role="button"
      aria-label={props.name}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => void onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-full border-[1.5px] py-1 active:opacity-70 ${
        small ? 'min-h-11 px-4' : 'min-h-[54px] px-5'
      } ${look.box} ${props.className ?? ''}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={colors[look.text]} />
      ) : (
        icon && <Icon name={icon} size={small ? 16 : 19} color={look.icon} />
      )}
      {count !== undefined && <CountBadge count={count} size={28} />}
      {amount ? (
        // The amount drops under the label rather than squeeze it.
        <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
          {words(label)}
          {words(amount)}
        </View>
      ) : (
        words(label)
      )}
      {iconAfter && <Icon name={iconAfter} size={small ? 16 : 19} color={look.icon} />}
    </Pressable>
  );
}

interface LinkProps extends Pick<ButtonProps, 'label' | 'onPress' | 'name' | 'icon' | 'disabled' | 'className'> {
  color?: Color;
}

/** An underlined word, with a full-size target around it. */
export function LinkButton({
  label,
  onPress,
  name,
  icon,
  disabled,
  color = 'ink',
  className = '',
}: LinkProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={name}
      disabled={disabled}
      onPress={() => void onPress()}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1 active:opacity-60 ${className}`}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="smallStrong" color={color} className={disabled ? 'shrink' : 'shrink underline'}>
        {label}
      </Text>
    </Pressable>
  );
}
