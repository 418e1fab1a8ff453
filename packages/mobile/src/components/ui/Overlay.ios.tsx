import { useLayoutEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { OverlayProps } from './Overlay';
import { OverlayTapShield } from './TapShield';

/**
 * Not a Modal: iOS shows no second one beside the first, and freezes when one replaces another or
 * closes with another inside it.
 */
export function Overlay({ onDismiss, children }: OverlayProps): ReactElement {
  // Or typing would go on in a field behind it. A field of its own is not yet known as focused.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View aria-modal onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
        {children}
        <OverlayTapShield />
      </View>
    </FullWindowOverlay>
  );
}
