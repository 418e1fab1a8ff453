import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { confirmDiscard } from '@/lib/confirm-discard';

interface LeaveGuard {
  /** Navigates without the question, as after a save. */
  leave: (navigate: () => void) => void;
}

/** Asks before Back, a swipe or closing the browser tab throws away unsaved work. */
export function useLeaveGuard(hasUnsavedWork: boolean, onDiscard?: () => void): LeaveGuard {
  const navigation = useNavigation();
  const mayLeave = useRef(false);

  usePreventRemove(hasUnsavedWork, ({ data }) => {
    if (mayLeave.current) return navigation.dispatch(data.action);
    void confirmDiscard().then((agreed) => {
      if (!agreed) return;
      onDiscard?.();
      navigation.dispatch(data.action);
    });
  });

  // A screen that was only covered by another is guarded again when it comes back.
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        mayLeave.current = false;
      }),
    [navigation],
  );

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedWork) return;
    const askFirst = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', askFirst);
    return () => window.removeEventListener('beforeunload', askFirst);
  }, [hasUnsavedWork]);

  const leave = useCallback((navigate: () => void) => {
    mayLeave.current = true;
    navigate();
  }, []);

  return { leave };
}
