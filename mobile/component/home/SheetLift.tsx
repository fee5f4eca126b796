import { useEffect, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

export interface SheetLiftProps {
  /** How far the sheet rises. */
  travel: number;
  raised: boolean;
  onChange: (raised: boolean) => void;
  /** The grip. It is drawn above the sheet, with its foot over the sheet's edge. */
  children: ReactNode;
}

/** The gap above a sheet, which closes as its grip is dragged up or the keyboard opens. */
export function SheetLift({ travel, raised, onChange, children }: SheetLiftProps): ReactNode {
  const rise = useSharedValue(0);
  const gap = useAnimatedStyle(() => ({ height: travel * (1 - rise.get()) }));
  useEffect(() => rise.set(withTiming(Number(raised))), [rise, raised]);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => onChange(true));
    return () => subscription.remove();
  }, [onChange]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeY }) => rise.set(clamp(rise.get() - changeY / travel, 0, 1)))
    .onEnd(({ velocityY }) => {
      const up = rise.get() - velocityY / 1000 > 0.5;
      rise.set(withTiming(Number(up)));
      onChange(up);
    });
  return (
    <>
      <Animated.View pointerEvents="none" style={gap} />
      <GestureDetector gesture={drag}>
        <View collapsable={false} className="z-10 -mb-5 -mt-6 self-center">
          {children}
        </View>
      </GestureDetector>
    </>
  );
}
