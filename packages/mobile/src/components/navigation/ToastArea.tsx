import { useIsFocused } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToast } from '@/stores/toast.store';

/** Tells toasts where the buttons, tabs or keyboard of the screen in front begin. */
export function ToastArea(): ReactElement | null {
  const area = useRef<View>(null);
  if (!useIsFocused()) return null;

  function reportFloor(): void {
    area.current?.measure((_x, _y, _width, height, _left, top) => {
      if (height > 0) useToast.setState({ floor: top + height });
    });
  }

  return <View ref={area} collapsable={false} onLayout={reportFloor} style={styles.area} />;
}

const styles = StyleSheet.create({ area: { flex: 1, pointerEvents: 'none' } });
