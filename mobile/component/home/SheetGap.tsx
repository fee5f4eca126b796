import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

/** The room above a sheet, through which the map shows. It eases to each new height. */
export function SheetGap({ height }: { height: number }): ReactNode {
  return <Animated.View pointerEvents="none" style={useAnimatedStyle(() => ({ height: withTiming(height) }))} />;
}
