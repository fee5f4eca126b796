import { createContext, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '@/utils/useWide';
import { AboveKeyboard } from './AboveKeyboard';
import { Header, type HeaderProps } from './Header';
import { Footer } from './Screen';
import { floating } from './theme';

export const HEADER_HEIGHT = 60;
const OVERLAY_HEIGHT = 56;
/** How far the sheet's round corners reach over the map. */
export const SHEET_OVERLAP = 24;

/** How much of the map is covered, so that it centres and fits in what is left. */
export const MapInsets = createContext({ top: 0, bottom: 0 });

export interface MapAreaProps extends HeaderProps {
  /** A `MapView`. */
  map: ReactNode;
  /** Floats under the header: a chip, the online switch. */
  overlay?: ReactNode;
}

export function MapArea({ map, overlay, ...header }: MapAreaProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const wide = useWide();
  return (
    <View className="flex-1 bg-land">
      <MapInsets
        value={{ top: top + HEADER_HEIGHT + (overlay ? OVERLAY_HEIGHT : 0), bottom: wide ? 0 : SHEET_OVERLAP }}
      >
        {map}
      </MapInsets>
      <View pointerEvents="box-none" className="absolute inset-x-0" style={{ top }}>
        <Header over {...header} />
        <View pointerEvents="box-none" className="max-w-[480px] gap-2 px-4">
          {overlay}
        </View>
      </View>
    </View>
  );
}

export function SheetHandle(): ReactNode {
  return <View className="my-2 h-1 w-10 self-center rounded-full bg-disabled" />;
}

interface Props extends MapAreaProps {
  footer?: ReactNode;
  children: ReactNode;
}

/** A map with a sheet as tall as its content. On a wide screen the sheet stands beside the map. */
export function MapScreen({ footer, children, ...area }: Props): ReactNode {
  const wide = useWide();
  return (
    <AboveKeyboard>
      <View className={`flex-1 bg-white ${wide ? 'flex-row-reverse' : ''}`}>
        <MapArea {...area} />
        <View
          className={`bg-white ${wide ? 'w-[420px] pt-6' : 'max-h-[70%] rounded-t-sheet'}`}
          style={[floating, !wide && { marginTop: -SHEET_OVERLAP }]}
        >
          {!wide && <SheetHandle />}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={`gap-3.5 px-5 pt-1 ${footer ? 'pb-1' : 'pb-5'}`}
          >
            {children}
          </ScrollView>
          <Footer>{footer}</Footer>
        </View>
      </View>
    </AboveKeyboard>
  );
}
