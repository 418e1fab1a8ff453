import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';
import { size } from '@/theme';

const DOUBLE_TAP_MS = 500;
/** The shield stops a swipe too, and one soon follows the tap that opens something to read. */
const QUICK_DOUBLE_TAP_MS = 250;

export type Shielding = boolean | 'briefly';

interface LastTap {
  /** Null once a second tap would no longer make a double one. */
  spot: { left: number; top: number } | null;
  isShielded: Shielding;
}

const useLastTap = create<LastTap>(() => ({ spot: null, isShielded: false }));

/** A key press has no position, and needs no shield. */
export function noteTap(event: GestureResponderEvent | undefined, isShielded: Shielding): void {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (pageX && pageY) useLastTap.setState({ spot: { left: pageX, top: pageY }, isShielded });
}

function shieldLastTap(): void {
  useLastTap.setState({ isShielded: true });
}

function Cover(): ReactElement | null {
  const spot = useLastTap((tap) => (tap.isShielded ? tap.spot : null));
  return (
    spot && (
      <View aria-hidden testID="tap-shield" collapsable={false} style={[styles.shield, spot]} />
    )
  );
}

/**
 * Covers the spot that was just tapped, for a moment. The next step's button often appears right
 * there, and the second half of a double tap would press it unread: Send, then Send for good.
 */
export function TapShield(): ReactElement {
  const { spot, isShielded } = useLastTap();
  const durationMs = isShielded === 'briefly' ? QUICK_DOUBLE_TAP_MS : DOUBLE_TAP_MS;
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => useLastTap.setState({ spot: null }), durationMs);
    return () => clearTimeout(timer);
  }, [spot, durationMs]);
  return <Cover />;
}

/**
 * A sheet or a dialog is drawn over the app's shield, so it has its own. Whatever tap opens or
 * closes it changes what is under the finger.
 */
export function OverlayTapShield(): ReactElement {
  useLayoutEffect(() => {
    shieldLastTap();
    return shieldLastTap;
  }, []);
  return <Cover />;
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: size.touch * 2,
    height: size.touch * 2,
    margin: -size.touch,
  },
});
