import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconDisc, type DiscTone, type IconName } from './Icon';
import { Text } from './Text';
import { floating } from './theme';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
}

/** `white` floats over a map or a picture. */
export function IconButton({ icon, label, onPress, disabled, tone = 'mist' }: Props & { tone?: DiscTone }): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      className={`rounded-full active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
      style={tone === 'white' && floating}
    >
      <IconDisc icon={icon} tone={tone} size={44} />
    </Pressable>
  );
}

/** A yellow disc with a caption: Call, Navigate, Help. Set them in a `flex-row justify-evenly`. */
export function ActionDisc({ icon, label, onPress, disabled }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => void onPress()}
      className={`min-w-[72px] shrink items-center gap-1.5 active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      <IconDisc icon={icon} tone="brand" size={48} />
      <Text variant="smallStrong" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}

/** Goes in `Screen`'s `floating`. */
export function FloatingPlus({ label, onPress }: Pick<Props, 'label' | 'onPress'>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => void onPress()}
      className="absolute right-5 rounded-full active:opacity-70"
      style={[floating, { bottom: bottom + 20 }]}
    >
      <IconDisc icon="add" tone="brand" size={58} />
    </Pressable>
  );
}
