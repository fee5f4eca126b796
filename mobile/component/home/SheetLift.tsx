import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { SheetGrip } from '@/component/common';

export interface SheetLiftProps {
  /** How far the sheet rises. */
  travel: number;
  raised: boolean;
  onChange: (raised: boolean) => void;
}

/** The gap above a sheet, which closes when its grip is pulled up or the keyboard opens. */
export function SheetLift({ travel, raised, onChange }: SheetLiftProps): ReactNode {
  const gap = useAnimatedStyle(() => ({ height: withTiming(raised ? 0 : travel) }));
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => onChange(true));
    return () => subscription.remove();
  }, [onChange]);
  return (
    <>
      <Animated.View pointerEvents="none" style={gap} />
      <SheetGrip raised={raised} onChange={onChange} />
    </>
  );
}
