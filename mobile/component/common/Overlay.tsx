import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from './AboveKeyboard';
import { Layer, type LayerProps } from './Layer';
import { DoubleTapShield } from './tapGuard';
import { Toasts } from './Toasts';
import { Touchable } from './Touchable';

interface Props extends Pick<LayerProps, 'name' | 'urgent'> {
  /** Without it, neither the scrim nor the back button closes the overlay. */
  onClose?: () => void;
  className: string;
  children: ReactNode;
}

/** A modal covers the app's own toasts and double-tap shield, so it carries its own. */
export function ModalLayer({ children, ...layer }: LayerProps): ReactNode {
  return (
    <Layer {...layer}>
      {children}
      <Toasts />
      <DoubleTapShield />
    </Layer>
  );
}

/** A modal on the half-black scrim, clear of the status bar and the keyboard. */
export function Overlay({ name, urgent, onClose, className, children }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  const close = (): void => onClose?.();
  return (
    <ModalLayer name={name} urgent={urgent} onBack={close}>
      <View className="flex-1 bg-ink/50" style={{ paddingTop: top }}>
        <AboveKeyboard>
          <View className={`flex-1 items-center ${className}`}>
            <Touchable aria-hidden tabIndex={-1} onPress={close} className="absolute inset-0" />
            {children}
          </View>
        </AboveKeyboard>
      </View>
    </ModalLayer>
  );
}
