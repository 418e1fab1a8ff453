import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, shadow, space, useTheme, type Tone } from '@/theme';
import { Touchable } from './Touchable';
import { unlayered } from './unlayered';

type CardProps = {
  children: ReactNode;
  stripe?: Tone;
  /** No padding or gap, for a group of list rows. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
} & ({ onPress?: undefined; label?: undefined } | { onPress: () => void; label: string });

export function Card({ stripe, flush, style, onPress, label, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const look = [
    unlayered,
    styles.card,
    !flush && styles.padded,
    stripe && { borderLeftWidth: space.xs, borderLeftColor: colors[stripe] },
    style,
  ];
  return onPress ? (
    <Touchable {...props} label={label} singleTap="briefly" onPress={onPress} style={look} />
  ) : (
    <View {...props} style={look} />
  );
}

const useStyles = makeStyles(({ colors, scheme }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    // A shadow can't be seen on a dark page.
    ...(scheme === 'dark'
      ? { borderWidth: 1, borderColor: colors.border }
      : { boxShadow: shadow.card }),
  },
  padded: { padding: space.lg, gap: space.md },
}));
