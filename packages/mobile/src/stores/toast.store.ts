import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { haptics } from '@/lib/haptics';

interface Toast {
  kind: 'success' | 'error';
  message: string;
}

interface ToastState {
  shown: Toast | null;
  /** How far down the window a toast may reach. Null until a screen has said. */
  floor: number | null;
}

export const useToast = create<ToastState>(() => ({ shown: null, floor: null }));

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
