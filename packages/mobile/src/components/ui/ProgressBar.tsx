import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from '@/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  share: number;
}

export function ProgressBar({ label, share }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.floor(100 * Math.min(share, 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { height: space.sm, borderRadius: radius.pill, backgroundColor: colors.neutralTint },
  done: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.accent },
}));
