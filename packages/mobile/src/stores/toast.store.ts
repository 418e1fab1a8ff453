import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { haptics } from '@/lib/haptics';

interface Toast {
  kind: 'success' | 'error';
  message: string;
}

export const useToast = create<{ shown: Toast | null }>(() => ({ shown: null }));

function show(shown: Toast): void {
  haptics[shown.kind]();
  AccessibilityInfo.announceForAccessibility(shown.message);
  useToast.setState({ shown });
}

export const toast = {
  success: (message: string): void => show({ kind: 'success', message }),
  error: (message: string): void => show({ kind: 'error', message }),
  dismiss: (): void => useToast.setState({ shown: null }),
};
