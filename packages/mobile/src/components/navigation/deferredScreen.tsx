import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { ErrorState, LoadingState, Screen } from '@/components/ui';
import type * as DeferredScreens from './deferred-screens';

type Screens = typeof DeferredScreens;

// React.lazy would remember a failed download for good.
const useScreens = create<{ screens?: Screens; hasFailed: boolean }>(() => ({ hasFailed: false }));

/** Runs as soon as someone is signed in, so that a browser that then goes offline has every screen. */
export async function loadDeferredScreens(): Promise<void> {
  if (useScreens.getState().screens) return;
  useScreens.setState({ hasFailed: false });
  try {
    useScreens.setState({ screens: await import('./deferred-screens') });
  } catch (error) {
    console.error(error);
    useScreens.setState({ hasFailed: true });
  }
}

function AwaitedScreen(): ReactElement {
  const { t } = useTranslation(['common', 'errors']);
  const hasFailed = useScreens((state) => state.hasFailed);
  return (
    <Screen title={t('appName')} back={hasFailed}>
      {hasFailed ? (
        <ErrorState message={t('errors:unreachable')} onRetry={loadDeferredScreens} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

export function deferredScreen(name: keyof Screens): ComponentType {
  return function DeferredScreen(): ReactElement {
    const { screens } = useScreens();
    const Loaded = screens?.[name] ?? AwaitedScreen;
    return <Loaded />;
  };
}
