import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

import type { ModalLayerProps } from './modalLayerProps';
import { useIsCoveredModal } from './useIsCoveredModal';

/** The web's `Modal` renders into the document's body, so it needs no host. */
export function ModalHost({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export function ModalLayer({ label, onRequestClose, children }: ModalLayerProps): ReactElement {
  const isCovered = useIsCoveredModal();
  return (
    <Modal transparent aria-label={label} aria-hidden={isCovered} onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
