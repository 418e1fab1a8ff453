import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ThemeContext, themes } from '@/theme';

export const unstable_settings = { anchor: 'sign-in' };

export default function SignedOutLayout(): ReactElement {
  return (
    <ThemeContext value={themes.brand}>
      <Stack screenOptions={{ headerShown: false }} />
    </ThemeContext>
  );
}
