import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { DataProvider } from '@/components/DataProvider';
import { RootNavigator } from '@/components/navigation/RootNavigator';
import { DialogHost, ToastHost } from '@/components/ui';
import { TapShield } from '@/components/ui/TapShield';
import { AppThemeProvider } from '@/theme/AppThemeProvider';
import { retryFailedFonts } from '@/theme/retry-fonts';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

void preventAutoHideAsync();
if (Platform.OS === 'web') retryFailedFonts();

export default function RootLayout(): ReactElement {
  return (
    <AppThemeProvider>
      <StatusBar style="light" />
      <DataProvider>
        <RootNavigator />
      </DataProvider>
      <TapShield />
      <DialogHost />
      <ToastHost />
    </AppThemeProvider>
  );
}
