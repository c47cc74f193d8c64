import type { PropsWithChildren } from 'react';
import { Modal } from 'react-native';

/** A clear window over the whole screen and the system's bars. Android's back button closes it. */
export function Layer({ label, onClose, children }: PropsWithChildren<{ label: string; onClose(): void }>) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
