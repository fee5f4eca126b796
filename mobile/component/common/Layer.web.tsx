import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import type { LayerProps } from './Layer';

/** An animated modal is no dialog, and ignores the keyboard, until its animation ends. So page.css fades it in. */
export function Layer({ name, onBack, children }: LayerProps): ReactNode {
  return (
    <Modal transparent animationType="none" aria-label={name} onRequestClose={onBack}>
      {/* Focus goes to whatever comes first, which must be nothing that Enter would press. */}
      <View tabIndex={-1} />
      {children}
    </Modal>
  );
}
