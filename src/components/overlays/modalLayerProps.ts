import type { ReactNode } from 'react';

export interface ModalLayerProps {
  label: string;
  /** Called on Escape and on Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}
