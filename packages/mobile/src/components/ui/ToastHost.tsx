import { useEffect, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { toast, useToast } from '@/stores/toast.store';
import { makeStyles, radius, shadow, size, space } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const LOOKS = {
  success: { icon: 'checkmark-circle', color: 'success', durationMs: 2500 },
  error: { icon: 'alert-circle', color: 'danger', durationMs: 6000 },
} as const;

/** Toasts sit just above a screen's buttons, tabs or keyboard. A tap or typing puts one away. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const floor = useToast((state) => state.floor);
  const shown = useToast((state) => state.shown);

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(toast.dismiss, LOOKS[shown.kind].durationMs);
    return () => clearTimeout(timer);
  }, [shown]);
  useEffect(() => toast.dismiss, []);

  return (
    <View role="status" style={[styles.layer, { height: floor ?? '100%' }]}>
      {shown && (
        <Pressable
          testID="toast"
          tabIndex={-1}
          onPress={toast.dismiss}
          style={[styles.toast, styles[shown.kind]]}
        >
          <Icon name={LOOKS[shown.kind].icon} color={LOOKS[shown.kind].color} />
          <Text variant="label" style={styles.message}>
            {shown.message}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    padding: space.sm,
    justifyContent: 'flex-end',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: size.column,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadow.raised,
  },
  success: { borderColor: colors.success, backgroundColor: colors.successTint },
  error: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  message: { flexShrink: 1 },
}));
