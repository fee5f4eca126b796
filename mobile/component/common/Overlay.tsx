import type { ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { AboveKeyboard } from './Screen';
import { Toasts } from './Toasts';

interface Props {
  name: string;
  /** Without it, neither the scrim nor the back button closes the overlay. */
  onClose?: () => void;
  className: string;
  children: ReactNode;
}

/** The half-black scrim. A modal covers the app's own toasts, so it carries its own. */
export function Overlay({ name, onClose, className, children }: Props): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={name}
      onRequestClose={() => onClose?.()}
    >
      <View className="flex-1 bg-ink/50">
        <AboveKeyboard>
          <View className={`flex-1 items-center ${className}`}>
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
            {children}
          </View>
        </AboveKeyboard>
      </View>
      <Toasts />
    </Modal>
  );
}
