import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import type { OfferAnswer } from './queries';

const SWIPE_PX = 120;

const styles = StyleSheet.create({
  root: { width: '100%', maxWidth: 420, maxHeight: '92%' },
  card: { flexShrink: 1 },
});

/** Right accepts, left declines. */
export function Swipeable({
  onAnswer,
  children,
}: {
  onAnswer: (answer: OfferAnswer) => void;
  children: ReactNode;
}): ReactNode {
  const offset = useSharedValue(0);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-30, 30])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, finished) => {
      if (finished && Math.abs(translationX) > SWIPE_PX) onAnswer(translationX > 0 ? 'accept' : 'decline');
      offset.set(withSpring(0));
    });
  const dragged = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }, { rotate: `${offset.get() / 40}deg` }],
  }));
  return (
    // Android needs a gesture root inside each modal.
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.card, dragged]}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
