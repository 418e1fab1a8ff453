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

/** Toasts sit under the header, clear of Back, the keyboard and main buttons, and let taps through. */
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
    <View role="status" style={[styles.layer, { top: top + size.header + space.xs }]}>
      {shown && (
        <View style={[styles.toast, styles[shown.kind]]}>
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
    borderRadius: radius.card,
    boxShadow: shadow.raised,
  },
  success: { borderColor: colors.success, backgroundColor: colors.successTint },
  error: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  message: { flexShrink: 1 },
}));
