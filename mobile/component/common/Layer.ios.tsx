import { useEffect, type ReactNode } from 'react';
import { Animated, Keyboard, Modal, useAnimatedValue } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { LayerProps } from './Layer';

const FADE_MS = 150;

/**
 * iOS drops a modal that is asked for while another is up or still sliding away, and React Native never asks again.
 * So modals come and go at once with the fade inside them, and an urgent layer is no modal at all.
 */
export function Layer({ name, urgent, onBack, children }: LayerProps): ReactNode {
  const opacity = useAnimatedValue(0);
  useEffect(() => {
    if (urgent) Keyboard.dismiss();
    Animated.timing(opacity, { toValue: 1, duration: FADE_MS, useNativeDriver: true }).start();
  }, [opacity, urgent]);

  const faded = <Animated.View style={{ flex: 1, opacity }}>{children}</Animated.View>;
  if (urgent) return <FullWindowOverlay>{faded}</FullWindowOverlay>;
  return (
    <Modal transparent animationType="none" aria-label={name} onRequestClose={onBack}>
      {faded}
    </Modal>
  );
}
