import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from './AboveKeyboard';
import { Layer, type LayerProps } from './Layer';
import { Toasts } from './Toasts';

interface Props extends Pick<LayerProps, 'name' | 'urgent'> {
  /** Without it, neither the scrim nor the back button closes the overlay. */
  onClose?: () => void;
  className: string;
  children: ReactNode;
}

/** The half-black scrim. A modal covers the app's own toasts, so it carries its own. */
export function Overlay({ name, urgent, onClose, className, children }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Layer name={name} urgent={urgent} onBack={() => onClose?.()}>
      <View className="flex-1 bg-ink/50" style={{ paddingTop: top }}>
        <AboveKeyboard>
          <View className={`flex-1 items-center ${className}`}>
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
            {children}
          </View>
        </AboveKeyboard>
      </View>
      <Toasts />
    </Layer>
  );
}
