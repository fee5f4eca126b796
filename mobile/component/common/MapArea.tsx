import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '@/utils/useWide';
import { Header, type HeaderProps } from './Header';

export const HEADER_HEIGHT = 60;
const OVERLAY_HEIGHT = 56;
/** How far the sheet's round corners reach over the map. */
export const SHEET_OVERLAP = 24;

/** How much of the map is covered, so that it centres and fits in what is left. */
export const MapInsets = createContext({ top: 0, bottom: 0 });

export interface MapAreaProps extends HeaderProps {
  /** A `MapView`. */
  map: ReactNode;
  /** Floats under the header, or in the title's place when there is none: a chip, the online switch. */
  overlay?: ReactNode;
}

/** How much of the map the status bar, the header and the overlay cover. */
export function useMapTop({ title, overlay }: MapAreaProps): number {
  return useSafeAreaInsets().top + HEADER_HEIGHT + (title && overlay ? OVERLAY_HEIGHT : 0);
}

export function MapArea(props: MapAreaProps): ReactNode {
  const { map, overlay, ...header } = props;
  const { top } = useSafeAreaInsets();
  const insets = { top: useMapTop(props), bottom: useWide() ? 0 : SHEET_OVERLAP };
  return (
    <View className="flex-1 bg-land" style={{ minHeight: top + HEADER_HEIGHT + insets.bottom }}>
      <MapInsets value={insets}>{map}</MapInsets>
      <View pointerEvents="box-none" className="absolute inset-x-0" style={{ top }}>
        <Header over {...header} />
        <View
          pointerEvents="box-none"
          className={`max-w-[480px] gap-2 ${header.title ? 'px-4' : 'absolute left-[68px] right-4 top-2'}`}
        >
          {overlay}
        </View>
      </View>
    </View>
  );
}
