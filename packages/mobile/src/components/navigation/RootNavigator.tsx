import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { ToastAreaContext } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import { useFollowLanguageChoice } from '@/i18n';
import { usePreferences } from '@/stores/preferences.store';
import { fontAssets } from '@/theme/fonts';
import { ToastArea } from './ToastArea';

const toastArea = <ToastArea />;

function useIsLookLoaded(): boolean {
  const [hasFonts, fontError] = useFonts(fontAssets);
  const [hasIcons, iconError] = useFonts(Ionicons.font);
  // The icon font is large, so a browser fetches it early but doesn't wait for it.
  const awaitsIcons = Platform.OS !== 'web' && !hasIcons && iconError === null;
  const [hasPreferences, setHasPreferences] = useState(false);
  useEffect(() => {
    void Promise.resolve(usePreferences.persist.rehydrate()).finally(() => setHasPreferences(true));
  }, []);
  return hasPreferences && !awaitsIcons && (hasFonts || fontError !== null);
}

/** Keeps the splash up until all is ready, then offers only the screens that the session allows. */
export function RootNavigator(): ReactElement | null {
  const { status } = useSession();
  const isReady = useIsLookLoaded() && status !== 'loading';
  useFollowLanguageChoice();

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <ToastAreaContext value={toastArea}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={status === 'signed_in'}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'needs_setup'}>
          <Stack.Screen name="setup" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'signed_out'}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </ToastAreaContext>
  );
}
