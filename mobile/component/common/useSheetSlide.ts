import { useEffect, useEffectEvent, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Dimensions,
  Easing,
  PanResponder,
  Platform,
  type GestureResponderHandlers,
} from 'react-native';

const SLIDE_MS = 220;
/** A drag this long closes the sheet. So does half of it, as a flick. */
const CLOSING_DRAG_PX = 100;
const FLICK_PX_PER_MS = 0.8;

let reduceMotion = false;
void AccessibilityInfo.isReduceMotionEnabled().then((enabled) => (reduceMotion = enabled));
AccessibilityInfo.addEventListener('reduceMotionChanged', (enabled) => (reduceMotion = enabled));

const offScreen = (): number => Dimensions.get('window').height;

function slide(
  offset: Animated.Value,
  toValue: number,
  useNativeDriver = Platform.OS !== 'web',
): Animated.CompositeAnimation {
  return Animated.timing(offset, {
    toValue,
    duration: reduceMotion ? 0 : SLIDE_MS,
    easing: toValue === 0 ? Easing.out(Easing.cubic) : Easing.quad,
    useNativeDriver,
  });
}

/** The height of a map's sheet, which slides between its lowered and its raised size. */
export function useRaisedHeight(raised: boolean, low: number, high: number): Animated.AnimatedInterpolation<number> {
  const [share] = useState(() => new Animated.Value(0));
  useEffect(() => {
    // The native driver cannot change a layout.
    const animation = slide(share, raised ? 1 : 0, false);
    animation.start();
    return () => animation.stop();
  }, [share, raised]);
  return share.interpolate({ inputRange: [0, 1], outputRange: [low, high] });
}

interface SheetSlide {
  /** How far below its resting place the sheet is. */
  offset: Animated.Value;
  dragHandlers: GestureResponderHandlers;
  close: () => void;
}

/** Slides a sheet in, lets a finger drag it down, and slides it out before `onClose` is called. */
export function useSheetSlide(onClose: () => void): SheetSlide {
  const [offset] = useState(() => new Animated.Value(reduceMotion ? 0 : offScreen()));
  const [closing, setClosing] = useState(false);
  const [drag] = useState(() =>
    PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
      onPanResponderRelease: (_, { dy, vy }) => {
        if (dy > (vy > FLICK_PX_PER_MS ? CLOSING_DRAG_PX / 2 : CLOSING_DRAG_PX)) setClosing(true);
        else slide(offset, 0).start();
      },
      onPanResponderTerminate: () => slide(offset, 0).start(),
    }),
  );

  // The owner may keep the sheet open, to ask about unsaved work. It then slides back.
  const onClosed = useEffectEvent(() => {
    onClose();
    setClosing(false);
  });
  useEffect(() => {
    const animation = slide(offset, closing ? offScreen() : 0);
    animation.start(({ finished }) => {
      if (closing && finished) onClosed();
      else if (closing) setClosing(false);
    });
    return () => animation.stop();
  }, [offset, closing]);

  return { offset, dragHandlers: drag.panHandlers, close: () => setClosing(true) };
}
