import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { ScreenBannerContext } from '@/components/ui';
import { useProfile } from '@/hooks/useProfile';
import { loadDeferredScreens } from './deferredScreen';

const banner = <OfflineBanner />;

export function SignedInStack(): ReactElement {
  // Another browser tab can switch accounts, and no open form may carry over.
  const { id } = useProfile();
  useEffect(() => void loadDeferredScreens(), []);

  return (
    <ScreenBannerContext value={banner}>
      <Stack key={id} screenOptions={{ headerShown: false }} />
    </ScreenBannerContext>
  );
}
