import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, space } from '@/theme';

/** Marks the room for toasts. It comes from the navigator, which knows what screen is in front. */
export const ToastAreaContext = createContext<ReactNode>(null);

/** Lies over a screen's content: its floating button, and above that the room for toasts. */
export function FloatingLayer({ fab }: { fab?: ReactNode }): ReactElement {
  return (
    <View style={styles.layer}>
      {use(ToastAreaContext)}
      {fab ? <View style={styles.fab}>{fab}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  fab: {
    ...column,
    alignItems: 'flex-end',
    padding: space.lg,
    paddingTop: 0,
    pointerEvents: 'box-none',
  },
});
