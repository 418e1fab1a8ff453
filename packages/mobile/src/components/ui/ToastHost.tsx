import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, useToast } from '@/stores/toast.store';
import { makeStyles, radius, shadow, size, space } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const LOOKS = {
  success: { icon: 'checkmark-circle', color: 'success', durationMs: 2500 },
  error: { icon: 'alert-circle', color: 'danger', durationMs: 6000 },
} as const;

/** Toasts sit over the header, clear of the keyboard and main buttons, and let taps through. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const shown = useToast((state) => state.shown);

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(toast.dismiss, LOOKS[shown.kind].durationMs);
    return () => clearTimeout(timer);
  }, [shown]);
  useEffect(() => toast.dismiss, []);

  return (
    <View role="status" style={[styles.layer, { top: top + space.xs }]}>
      {shown && (
        <View style={styles.toast}>
          <Icon name={LOOKS[shown.kind].icon} color={LOOKS[shown.kind].color} />
          <Text variant="label" style={styles.message}>
            {shown.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  layer: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: size.column,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadow.raised,
  },
  message: { flexShrink: 1 },
}));
