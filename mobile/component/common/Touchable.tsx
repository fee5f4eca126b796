import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { guardDoubleTap } from './tapGuard';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => unknown;
  /** For a control that people tap several times on purpose, such as a stepper's plus. */
  repeatable?: boolean;
}

/** React Native's Pressable, guarded against double taps. */
export function Touchable({ onPress, repeatable, ...rest }: TouchableProps): ReactNode {
  return <Pressable {...rest} onPress={repeatable ? () => void onPress() : guardDoubleTap(onPress)} />;
}
