import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, size } from '@/theme';
import { Text } from './Text';

function initialsOf(name: string): string {
  const firstLetters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}

export function Avatar({ name, large }: { name: string; large?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, large && styles.large]}>
      <Text variant={large ? 'section' : 'strong'} color="accent" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  disc: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  large: { width: 64, height: 64 },
}));
