import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Switch as PaperSwitch, TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { guardDoubleTap } from './tapGuard';
import { Text } from './Text';
import { colors } from './theme';
import { Touchable } from './Touchable';

const styles = StyleSheet.create({ row: { borderRadius: 12 }, webSwitch: { height: 22 } });

/** Only a picture: the row around it has the role and takes the press. */
function SwitchMark({ value }: { value: boolean }): ReactNode {
  const track = colors[value ? 'brand' : 'disabled'];
  const look = { value, thumbColor: colors[value ? 'ink' : 'white'], trackColor: { true: track, false: track } };
  if (Platform.OS !== 'web') return <PaperSwitch {...look} ios_backgroundColor={track} />;
  // A browser's track is thinner than its thumb, and `disabled` keeps its checkbox out of the tab order.
  return (
    <View className="rounded-full px-[3px] py-1" style={{ backgroundColor: track }}>
      <PaperSwitch {...look} disabled {...{ activeThumbColor: colors.ink }} style={styles.webSwitch} />
    </View>
  );
}

interface SwitchProps {
  label: string;
  hint?: string;
  icon?: IconName;
  /** In place of the icon. */
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** On a night card. */
  dark?: boolean;
  className?: string;
}

export function SwitchRow(props: SwitchProps): ReactNode {
  const { label, hint, icon, leading, value, onChange, disabled, dark, className = '' } = props;
  return (
    <View className={className}>
      <TouchableRipple
        borderless
        role="switch"
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        rippleColor={dark ? colors['night-field'] : undefined}
        style={styles.row}
      >
        <View className="min-h-11 flex-row items-center gap-3 py-1">
          {leading ?? (icon && <Icon name={icon} color={dark ? 'white' : 'ink'} />)}
          <View className="shrink grow">
            <Text variant={hint ? 'strong' : 'text'} color={dark ? 'white' : 'ink'}>
              {label}
            </Text>
            {hint && (
              <Text variant="small" color={dark ? 'night-text' : 'body'}>
                {hint}
              </Text>
            )}
          </View>
          <View aria-hidden pointerEvents="none" className={disabled ? 'opacity-50' : ''}>
            <SwitchMark value={value} />
          </View>
        </View>
      </TouchableRipple>
    </View>
  );
}

interface ChoiceProps {
  kind: 'radio' | 'checkbox';
  label: string;
  /** At the far end: a price, say. */
  detail?: string;
  checked: boolean;
  onPress: () => void;
  disabled?: boolean;
  className?: string;
}

export function ChoiceRow({ kind, label, detail, checked, onPress, disabled, className = '' }: ChoiceProps): ReactNode {
  const mark =
    kind === 'radio' ? <View className="h-2.5 w-2.5 rounded-full bg-ink" /> : <Icon name="checkmark-sharp" size={16} />;
  return (
    <View className={`${disabled ? 'opacity-50' : ''} ${className}`}>
      <TouchableRipple
        borderless
        role={kind}
        aria-checked={checked}
        disabled={disabled}
        // A radio may close its sheet. A checkbox stays where it is, and people tick several in a row.
        onPress={kind === 'radio' ? guardDoubleTap(onPress) : onPress}
        style={styles.row}
      >
        <View className="min-h-11 flex-row items-center gap-3 py-1">
          {/* Paper's own marks have one colour, and yellow needs black on it. */}
          <View
            className={`h-6 w-6 items-center justify-center border-[1.5px] ${kind === 'radio' ? 'rounded-full' : 'rounded-[7px]'} ${
              checked ? 'border-brand bg-brand' : 'border-line bg-white'
            }`}
          >
            {checked && mark}
          </View>
          <Text variant={checked ? 'strong' : 'text'} className="shrink grow">
            {label}
          </Text>
          {detail && (
            <Text variant="small" className="shrink-0">
              {detail}
            </Text>
          )}
        </View>
      </TouchableRipple>
    </View>
  );
}

interface StepperProps {
  /** What is being counted, for a screen reader. */
  name: string;
  value: number;
  onChange: (value: number) => void;
  /** With 0, the minus turns into a bin at 1. */
  min?: number;
  max: number;
  large?: boolean;
}

export function Stepper({ name, value, onChange, min = 1, max, large }: StepperProps): ReactNode {
  const { t } = useTranslation();
  const step = (to: number, icon: IconName, label: string): ReactNode => (
    <Touchable
      repeatable
      role="button"
      aria-label={label}
      disabled={to < min || to > max}
      onPress={() => onChange(to)}
      className="h-11 w-11 items-center justify-center active:opacity-50"
    >
      <Icon name={icon} size={18} color={to < min || to > max ? 'line' : 'ink'} />
    </Touchable>
  );
  return (
    <View className={`flex-row items-center rounded-full bg-field ${large ? 'min-h-[54px] px-1' : ''}`}>
      {step(value - 1, value === 1 && min === 0 ? 'trash-outline' : 'remove', t('common.fewer', { name }))}
      <Text variant="strong" aria-live="polite" className="min-w-4 text-center">
        {value}
      </Text>
      {step(value + 1, 'add', t('common.more', { name }))}
    </View>
  );
}
