import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { Platform } from 'react-native';
import { guardBrowserExits } from '@/lib/browser-exits';
import { confirmDiscard } from '@/lib/confirm-discard';

interface LeaveGuard {
  /** Navigates without the question, as after a save. */
  leave: (navigate: () => void) => void;
}

/** Asks before Back, a swipe or closing the browser tab throws away unsaved work. */
export function useLeaveGuard(hasUnsavedWork: boolean, onDiscard?: () => void): LeaveGuard {
  const navigation = useNavigation();
  const mayLeave = useRef(false);

  async function askToDiscard(): Promise<boolean> {
    const agreed = await confirmDiscard();
    if (agreed) onDiscard?.();
    return agreed;
  }

  usePreventRemove(hasUnsavedWork, ({ data }) => {
    if (mayLeave.current) navigation.dispatch(data.action);
    else void askToDiscard().then((agreed) => agreed && navigation.dispatch(data.action));
  });

  const onBrowserBack = useEffectEvent(askToDiscard);
  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedWork) return;
    return guardBrowserExits(
      () => navigation.isFocused(),
      () => onBrowserBack(),
    );
  }, [hasUnsavedWork, navigation]);

  // A screen that was only covered by another is guarded again when it comes back.
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        mayLeave.current = false;
      }),
    [navigation],
  );

  const leave = useCallback((navigate: () => void) => {
    mayLeave.current = true;
    navigate();
  }, []);

  return { leave };
}
