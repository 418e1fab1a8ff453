import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Language } from '@saybill/shared';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | Language;
}

/** These belong to the device, not to an account, so they outlast a sign-out. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', language: 'system' }), {
    name: 'saybill:preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    // Start-up reads them behind the splash screen.
    skipHydration: true,
  }),
);
