import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon, Touchable } from '@/components/ui';
import type { Dictation } from '@/hooks/useDictation';
import { makeStyles, radius, space, useTheme } from '@/theme';

const RING_SIZE = 96;
const HOLD_MS = 400;

/** Held, it records until it is let go. Tapped, it records until it is tapped again. */
export function MicrophoneButton({
  dictation: { phase, start, stop },
  disabled,
}: {
  dictation: Dictation;
  disabled: boolean;
}): ReactElement {
  const { t } = useTranslation('compose');
  const styles = useStyles();
  const { colors } = useTheme();
  const touch = useRef<'none' | 'down' | 'held'>('none');
  const isLive = phase === 'recording';
  const isWorking = phase === 'stopping' || phase === 'transcribing';
  const toggle = phase === 'idle' ? start : stop;

  return (
    <Touchable
      label={t(isLive ? 'dictation.stop' : 'dictation.start')}
      aria-busy={isWorking}
      // A recording that is under way can always be stopped.
      disabled={isWorking || (disabled && phase === 'idle')}
      // A thumb that drifts must neither scroll the page nor cut the user off.
      cancelable={false}
      pressRetentionOffset={RING_SIZE * 2}
      delayLongPress={HOLD_MS}
      onPressIn={() => {
        touch.current = 'down';
        toggle();
      }}
      onLongPress={() => {
        touch.current = 'held';
      }}
      onPressOut={() => {
        if (touch.current !== 'held') return;
        touch.current = 'none';
        stop();
      }}
      onPress={() => {
        // A screen reader presses without touching.
        if (touch.current === 'none') toggle();
        touch.current = 'none';
      }}
      style={[styles.ring, isLive && styles.live]}
    >
      {isWorking ? (
        <ActivityIndicator aria-hidden size="large" color={colors.onSolid} />
      ) : (
        <Icon name={isLive ? 'stop' : 'mic'} size={isLive ? 32 : 38} color="onSolid" />
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 0 0 ${space.sm}px ${colors.accentTint}`,
    margin: space.sm,
    userSelect: 'none',
  },
  live: { backgroundColor: colors.danger, boxShadow: `0 0 0 ${space.sm}px ${colors.dangerTint}` },
}));
