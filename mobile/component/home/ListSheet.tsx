import { createContext, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  AboveKeyboard,
  floating,
  MapArea,
  SHEET_OVERLAP,
  SheetGrip,
  useMapTop,
  type MapAreaProps,
} from '@/component/common';
import { useWide } from '@/utils/useWide';
import { SheetGap } from './SheetGap';

/** For a field in the list, which needs the room once it has the keyboard. */
export const SetSheetRaised = createContext<(raised: boolean) => void>(() => undefined);

/** A map above a sheet that holds a long list. The grip pulls the sheet up over the map, as far as the overlay. */
export function ListSheet({ children, ...area }: MapAreaProps & { children: ReactNode }): ReactNode {
  const wide = useWide();
  const header = useMapTop(area);
  const travel = Math.max(140, useWindowDimensions().height * 0.165);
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
      <SheetGap height={raised ? 0 : travel} />
      <SheetGrip raised={raised} onChange={setRaised} />
      <View className="flex-1 rounded-t-sheet bg-white pt-5" style={floating}>
        <SetSheetRaised value={setRaised}>{children}</SetSheetRaised>
      </View>
    </AboveKeyboard>
  );
}
