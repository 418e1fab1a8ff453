import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks a message as it appears. A browser does so for `role="alert"`; phones need telling. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
