import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconDisc, type DiscTone, type IconName } from './Icon';
import { Text } from './Text';
import { floating } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
}

interface IconButtonProps extends Props, Pick<TouchableProps, 'repeatable'> {
  /** `white` floats over a map or a picture. */
  tone?: DiscTone;
}

export function IconButton({ icon, label, onPress, disabled, repeatable, tone = 'mist' }: IconButtonProps): ReactNode {
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={disabled}
      repeatable={repeatable}
      onPress={onPress}
      className={`rounded-full active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
      style={tone === 'white' && floating}
    >
      <IconDisc icon={icon} tone={tone} size={44} />
    </Touchable>
  );
}

/** A yellow disc with a caption: Call, Navigate, Help. Set them in a `flex-row justify-evenly`. */
export function ActionDisc({ icon, label, name, onPress, disabled }: Props & { name?: string }): ReactNode {
  return (
    <Touchable
      role="button"
      aria-label={name}
      disabled={disabled}
      onPress={onPress}
      className={`min-w-14 shrink items-center gap-1.5 active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      <IconDisc icon={icon} tone="brand" size={48} />
      <Text variant="captionStrong" color="ink" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Goes in `Screen`'s `floating`. */
export function FloatingPlus({ label, onPress }: Pick<Props, 'label' | 'onPress'>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="absolute right-5 rounded-full active:opacity-70"
      style={[floating, { bottom: bottom + 20 }]}
    >
      <IconDisc icon="add" tone="brand" size={58} />
    </Touchable>
  );
}
