import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { DataProvider } from '@/components/DataProvider';
import { RootNavigator } from '@/components/navigation/RootNavigator';
import { DialogHost, ToastHost } from '@/components/ui';
import { AppThemeProvider } from '@/theme/AppThemeProvider';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

void preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  return (
    <AppThemeProvider>
      <StatusBar style="light" />
      <DataProvider>
        <RootNavigator />
      </DataProvider>
      <DialogHost />
      <ToastHost />
    </AppThemeProvider>
  );
}
