import type { ReactNode } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';

/** Springs into place once, unless the user has asked for less motion. */
export function PopIn({ children }: { children: ReactNode }): ReactNode {
  return <Animated.View entering={ZoomIn.springify()}>{children}</Animated.View>;
}
