import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { OverlayTapShield } from './TapShield';

export interface OverlayProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Puts a sheet or a dialog above everything else, another overlay included. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
      <OverlayTapShield />
    </Modal>
  );
}
