// A control that has just appeared or moved under the finger must not take that tap. Both guards are clear views that
// catch the pointer, so a keyboard never meets them.
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { observable, useObservable } from '@/utils/observable';

/** The slowest double tap. */
const DOUBLE_TAP_MS = 600;
/** How far the second tap strays from the first. The middle of a neighbouring target is further away. */
const DOUBLE_TAP_RADIUS = 32;
/** Nobody reads a control and taps it sooner than this. */
const REACTION_MS = 300;

const lastTap = observable<{ x: number; y: number } | null>(null);
let expiry: ReturnType<typeof setTimeout> | undefined;

function recordTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
  // A key press has no position.
  if (!pageX && !pageY) return;
  lastTap.set({ x: pageX, y: pageY });
  clearTimeout(expiry);
  expiry = setTimeout(() => lastTap.set(null), DOUBLE_TAP_MS);
}

/** Makes a press handler after which the same spot ignores the second half of a double tap, whatever is there by then. */
export function guardDoubleTap(onPress: () => unknown): (event?: GestureResponderEvent) => void {
  return (event) => {
    if (event) recordTap(event);
    onPress();
  };
}

const catchTouch = (): boolean => true;

/** Covers the spot of the last tap. The app's root and each modal draw one, in front of everything else. */
export function DoubleTapShield(): ReactNode {
  const tap = useObservable(lastTap);
  if (!tap) return null;
  const size = 2 * DOUBLE_TAP_RADIUS;
  return (
    <View pointerEvents="box-none" className="absolute inset-0 overflow-hidden">
      <View
        testID="double-tap-shield"
        onStartShouldSetResponder={catchTouch}
        // Someone who keeps hammering has still not seen what is there now.
        onResponderGrant={recordTap}
        style={{ left: tap.x - DOUBLE_TAP_RADIUS, top: tap.y - DOUBLE_TAP_RADIUS, width: size, height: size }}
      />
    </View>
  );
}

/** Covers its parent for a moment after it mounts. Put it last, with a `key` that changes when the parent moves. */
export function AppearanceShield(): ReactNode {
  const [covering, setCovering] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setCovering(false), REACTION_MS);
    return () => clearTimeout(timer);
  }, []);
  return covering && <View onStartShouldSetResponder={catchTouch} style={StyleSheet.absoluteFill} />;
}
