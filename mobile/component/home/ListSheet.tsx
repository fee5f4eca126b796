import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard, floating, HEADER_HEIGHT, MapArea, SHEET_OVERLAP, type MapAreaProps } from '@/component/common';
import { useWide } from '@/utils/useWide';
import { SheetLift } from './SheetLift';

/** A map above a sheet that holds a long list. The grip pulls the sheet up over the map. */
export function ListSheet({ children, ...area }: MapAreaProps & { children: ReactNode }): ReactNode {
  const wide = useWide();
  const header = useSafeAreaInsets().top + HEADER_HEIGHT;
  const travel = Math.max(140, useWindowDimensions().height * 0.23);
  const [raised, setRaised] = useState(false);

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
      <View className="absolute inset-x-0 top-0" style={{ height: header + travel + SHEET_OVERLAP }}>
        <MapArea {...area} />
      </View>
      <View pointerEvents="none" style={{ height: header }} />
      <SheetLift travel={travel} raised={raised} onChange={setRaised} />
      <View className="flex-1 rounded-t-sheet bg-white pt-5" style={floating}>
        {children}
      </View>
    </AboveKeyboard>
  );
}
