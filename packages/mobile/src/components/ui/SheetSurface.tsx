import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { radius, space, useTheme } from '@/theme';

export interface SheetSurfaceProps {
  header: ReactNode;
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

const RISE = 160;
const DISMISS_DISTANCE = 80;

/** On a phone a sheet rises into place, and dragging its header down dismisses it. */
export function SheetSurface({
  header,
  onDismiss,
  style,
  children,
}: SheetSurfaceProps): ReactElement {
  const { colors } = useTheme();
  const [translateY] = useState(() => new Animated.Value(RISE));

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('sheet-drag')
        .runOnJS(true)
        .activeOffsetY(space.sm)
        .onUpdate(({ translationY }) => translateY.setValue(Math.max(0, translationY)))
        .onEnd(({ translationY }, wasReleased) => {
          settle(translateY);
          if (wasReleased && translationY > DISMISS_DISTANCE) onDismiss();
        }),
    [translateY, onDismiss],
  );

  return (
    <Animated.View
      onLayout={() => settle(translateY)}
      style={[style, { transform: [{ translateY }] }]}
    >
      {/* An Android modal is a window of its own, so it needs its own gesture root. */}
      <GestureHandlerRootView style={styles.gestureRoot}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View style={[styles.grip, { backgroundColor: colors.fieldBorder }]} />
            {header}
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      {children}
    </Animated.View>
  );
}

function settle(translateY: Animated.Value): void {
  Animated.spring(translateY, {
    toValue: 0,
    speed: 20,
    bounciness: 0,
    useNativeDriver: true,
  }).start();
}

const styles = StyleSheet.create({
  gestureRoot: { flexGrow: 0 },
  grip: {
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 36,
    height: space.xs,
    borderRadius: radius.pill,
  },
});
