import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface DialogLayerProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Puts a dialog above everything else, an open sheet included. */
export function DialogLayer({ label, onDismiss, children }: DialogLayerProps): ReactElement {
  // iOS refuses to present a second modal from the view that already shows one.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        <View aria-modal onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
