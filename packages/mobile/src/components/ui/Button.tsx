import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, size, space, useTheme, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'ghost' | 'danger' | 'dangerGhost';

const LOOKS: Record<ButtonVariant, { ink: ColorName; fill?: ColorName }> = {
  primary: { ink: 'onSolid', fill: 'accent' },
  secondary: { ink: 'accent', fill: 'accentTint' },
  ghost: { ink: 'accent' },
  danger: { ink: 'onSolid', fill: 'danger' },
  dangerGhost: { ink: 'danger' },
};

export interface Action {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
}

export interface ButtonProps extends Action {
  variant?: ButtonVariant;
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** For a label that is unclear out of context, such as one "Remove" among many. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  compact,
  loading,
  disabled,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { ink, fill } = LOOKS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      singleTap
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => void onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={compact ? 18 : 20} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
});
