import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen } from '@/components/ui';
import { AppThemeProvider } from '@/theme/AppThemeProvider';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppThemeProvider>
      <Screen title={t('appName')} back={false}>
        <ErrorState message={t('crashed')} onRetry={retry} />
      </Screen>
    </AppThemeProvider>
  );
}
