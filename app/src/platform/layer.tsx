import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import type { LayerProps } from './layer-types';

/** Draws its children over the whole window, on Android and in a browser. */
export function Layer({ label, covered, onBack, children }: LayerProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={onBack}
    >
      {children}
    </Modal>
  );
}
