import type { ReactElement } from 'react';
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import { textStyles, useTheme, type ColorName, type TextVariant } from '@/theme';
import { unlayered } from './unlayered';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Digits of equal width, so that amounts line up. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  tabular,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        unlayered,
        styles.text,
        styles[variant],
        { color: colors[color], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...textStyles,
  // A browser would otherwise widen a row to fit a long word, where a phone breaks it.
  text: Platform.OS === 'web' ? { minWidth: 0, maxWidth: '100%' } : {},
  tabular: { fontVariant: ['tabular-nums'] },
});
