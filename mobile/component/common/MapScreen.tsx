import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, ScrollView, useWindowDimensions, View } from 'react-native';
import { useWide } from '@/utils/useWide';
import { AboveKeyboard } from './AboveKeyboard';
import { MapArea, SHEET_OVERLAP, useMapTop, type MapAreaProps } from './MapArea';
import { Footer } from './Screen';
import { SheetGrip } from './SheetGrip';
import { floating } from './theme';
import { useRaisedHeight } from './useSheetSlide';

/** Enough for a pin under its hint, or for a courier and a door apart. */
const LEAST_MAP_HEIGHT = 200;
/** Under a browser's keyboard, or above a tall footer, the map gives way to this much of the sheet. */
const LEAST_CONTENT_HEIGHT = 220;

interface Props extends MapAreaProps {
  footer?: ReactNode;
  /** When it changes, the sheet scrolls back to its top: a job's step, say. */
  sheetKey?: string;
  children: ReactNode;
}

/**
 * A map with a sheet as tall as its content. A sheet that would crowd out the map scrolls, and gets a grip that
 * raises it. On a wide screen the sheet stands beside the map.
 */
export function MapScreen({ footer, sheetKey, children, ...area }: Props): ReactNode {
  const wide = useWide();
  const windowHeight = useWindowDimensions().height;
  const underMap = windowHeight - useMapTop(area) - LEAST_MAP_HEIGHT;
  const [raised, setRaised] = useState(false);
  const [shownHeight, setShownHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const lowered = Math.max(underMap, LEAST_CONTENT_HEIGHT + footerHeight);
  const maxHeight = useRaisedHeight(raised, lowered, windowHeight);
  const sheet = useRef<ScrollView>(null);
  useEffect(() => {
    sheet.current?.scrollTo({ y: 0 });
  }, [sheetKey]);
  return (
    <AboveKeyboard>
      <View className={`flex-1 bg-white ${wide ? 'flex-row-reverse' : ''}`}>
        <MapArea {...area} />
        {!wide && <View style={{ marginTop: -SHEET_OVERLAP }} />}
        {!wide && (raised || contentHeight > shownHeight + 1) && <SheetGrip raised={raised} onChange={setRaised} />}
        <Animated.View style={!wide && { flexShrink: 1, maxHeight }}>
          <View
            className={`bg-white ${wide ? 'w-[420px] flex-1 pt-6' : 'shrink rounded-t-sheet pt-5'}`}
            style={floating}
          >
            <ScrollView
              ref={sheet}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName={`gap-3.5 px-5 pt-1 ${footer ? 'pb-1' : 'pb-5'}`}
              onLayout={({ nativeEvent }) => setShownHeight(nativeEvent.layout.height)}
              onContentSizeChange={(_width, height) => setContentHeight(height)}
            >
              {children}
            </ScrollView>
            <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
              <Footer>{footer}</Footer>
            </View>
          </View>
        </Animated.View>
      </View>
    </AboveKeyboard>
  );
}
