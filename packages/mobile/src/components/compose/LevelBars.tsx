import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LEVELS_KEPT } from '@/hooks/useRecorder';
import { makeStyles, radius, space } from '@/theme';

const TALLEST = 56;
const AGES = Array.from({ length: LEVELS_KEPT }, (_, age) => age);

interface LevelBarsProps {
  /** From 0 to 1, oldest first. Null while nothing is being recorded. */
  levels: number[] | null;
  towards: 'left' | 'right';
}

/** The voice, rippling away from the microphone. */
export function LevelBars({ levels, towards }: LevelBarsProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.bars, towards === 'left' && styles.reversed]}>
      {AGES.map((age) => (
        <View
          key={age}
          style={[
            styles.bar,
            levels && styles.live,
            { height: (levels?.at(-1 - age) ?? 0) * TALLEST, opacity: 1 - age / LEVELS_KEPT },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bars: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs, overflow: 'hidden' },
  reversed: { flexDirection: 'row-reverse' },
  bar: {
    width: space.xs,
    minHeight: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.fieldBorder,
  },
  live: { backgroundColor: colors.danger },
}));
