import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';
import { size } from '@/theme';

const DOUBLE_TAP_MS = 500;

const useLastTap = create<{ spot: { left: number; top: number } | null }>(() => ({ spot: null }));

/** A key press has no position, and needs no shield. */
export function shieldTappedSpot(event: GestureResponderEvent | undefined): void {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (pageX && pageY) useLastTap.setState({ spot: { left: pageX, top: pageY } });
}

/**
 * Covers the spot that was just tapped, for a moment. The next step's button often appears right
 * there, and the second half of a double tap would press it unread: Send, then Send for good.
 */
export function TapShield(): ReactElement | null {
  const spot = useLastTap((state) => state.spot);
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => useLastTap.setState({ spot: null }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  return spot && <View aria-hidden collapsable={false} style={[styles.shield, spot]} />;
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: size.touch * 2,
    height: size.touch * 2,
    margin: -size.touch,
  },
});
