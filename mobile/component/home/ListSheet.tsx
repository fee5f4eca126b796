import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard, floating, MapArea, SHEET_OVERLAP, SheetHandle, type MapAreaProps } from '@/component/common';
import { useWide } from '@/utils/useWide';

const HEADER_ROOM = 60;

/** A map above a sheet that holds a long list. The handle pulls the sheet up over the map. */
export function ListSheet({ children, ...area }: MapAreaProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const { top } = useSafeAreaInsets();
  const travel = clamp(useWindowDimensions().height * 0.23, 130, 220);
  const [raised, setRaised] = useState(false);
  const rise = useSharedValue(0);
  const gap = useAnimatedStyle(() => ({ height: top + HEADER_ROOM + travel * (1 - rise.get()) }));

  const settle = (up: boolean): void => {
    setRaised(up);
    rise.set(withTiming(up ? 1 : 0));
  };
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeY }) => rise.set(clamp(rise.get() - changeY / travel, 0, 1)))
    .onEnd(({ velocityY }) => settle(rise.get() - velocityY / 1000 > 0.5));

  if (wide) {
    return (
      <View className="flex-1 flex-row-reverse">
        <MapArea {...area} />
        <View className="w-[420px] bg-white pt-4">{children}</View>
      </View>
    );
  }
  return (
    <AboveKeyboard>
      <View className="absolute inset-x-0 top-0" style={{ height: top + HEADER_ROOM + travel + SHEET_OVERLAP }}>
        <MapArea {...area} />
      </View>
      <Animated.View pointerEvents="none" style={gap} />
      <View className="flex-1 rounded-t-sheet bg-white" style={floating}>
        <GestureDetector gesture={drag}>
          <View collapsable={false} className="-mt-6 h-11 w-40 self-center">
            <Pressable
              role="button"
              aria-label={t(raised ? 'common.collapse' : 'common.expand')}
              onPress={() => settle(!raised)}
              className="flex-1 justify-end"
            >
              <SheetHandle />
            </Pressable>
          </View>
        </GestureDetector>
        {children}
      </View>
    </AboveKeyboard>
  );
}
