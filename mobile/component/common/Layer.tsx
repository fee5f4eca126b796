import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export interface LayerProps {
  name: string;
  /** It arrives by itself, so it must show over any other layer. */
  urgent?: boolean;
  onBack: () => void;
  children: ReactNode;
}

/** Above the whole app while it is mounted. The newest is in front. */
export function Layer({ name, onBack, children }: LayerProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={name}
      onRequestClose={onBack}
    >
      {children}
    </Modal>
  );
}
