import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import type { OverlayProps } from './overlay';

export { Fragment as OverlayHost } from 'react';

/** In a browser a modal also traps the keyboard's focus, and closes on Escape. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
