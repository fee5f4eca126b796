import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { CountBadge } from './Chip';
import { Icon, type IconName } from './Icon';
import { ActivityIndicator } from './loaders';
import { AppearanceShield, guardDoubleTap } from './tapGuard';
import { Text } from './Text';
import { colors, type Color } from './theme';
import { Touchable } from './Touchable';

const variants = {
  primary: { ground: 'brand', border: 'brand', text: 'ink', icon: 'ink' },
  dark: { ground: 'ink', border: 'ink', text: 'white', icon: 'brand' },
  secondary: { ground: 'secondary', border: 'secondary', text: 'ink', icon: 'ink' },
  outline: { ground: 'white', border: 'line', text: 'ink', icon: 'ink' },
  danger: { ground: 'white', border: 'danger', text: 'danger', icon: 'danger' },
  disabled: { ground: 'disabled', border: 'disabled', text: 'body', icon: 'body' },
} satisfies Record<string, Record<'ground' | 'border' | 'text' | 'icon', Color>>;

const styles = StyleSheet.create({
  pill: { borderRadius: 999 },
  content: { flexDirection: 'column', alignItems: 'stretch', borderWidth: 1.5, paddingVertical: 4 },
  // Paper adds 8 px at the start.
  regular: { minHeight: 54, paddingLeft: 12, paddingRight: 20 },
  small: { minHeight: 44, paddingLeft: 8, paddingRight: 16 },
  hidden: { display: 'none' },
});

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
  const content = (): ReactNode => (
    <View className="flex-row items-center justify-center gap-2">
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
    </View>
  );
  return (
    <View aria-busy={busy} className={`max-w-full justify-center ${props.className ?? ''}`}>
      {/* Paper cuts its own label off after one line. Ours must wrap in large text, so it takes the icon's place. */}
      <PaperButton
        compact
        mode="contained"
        icon={content}
        accessibilityLabel={props.name}
        disabled={disabled}
        onPress={busy ? undefined : guardDoubleTap(onPress)}
        buttonColor={colors[look.ground]}
        textColor={colors[look.text]}
        style={styles.pill}
        contentStyle={[
          styles.pill,
          styles.content,
          styles[small ? 'small' : 'regular'],
          { borderColor: colors[look.border] },
        ]}
        labelStyle={styles.hidden}
      >
        {null}
      </PaperButton>
      <AppearanceShield key={label} />
    </View>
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
    <Touchable
      role="button"
      aria-label={name}
      disabled={disabled}
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1 active:opacity-60 ${className}`}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="smallStrong" color={color} className={disabled ? 'shrink' : 'shrink underline'}>
        {label}
      </Text>
    </Touchable>
  );
}
