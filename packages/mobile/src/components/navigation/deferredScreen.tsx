import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { ErrorState, LoadingState, Screen } from '@/components/ui';
import type * as DeferredScreens from './deferred-screens';

type Screens = typeof DeferredScreens;

const RETRY_MS = 3000;

// React.lazy would remember a failed download for good.
const useScreens = create<{ screens?: Screens; failure?: 'errors:unreachable' | 'crashed' }>(
  () => ({}),
);
let retry: ReturnType<typeof setTimeout> | undefined;

/** Runs as soon as someone is signed in, so that a browser that then goes offline has every screen. */
export async function loadDeferredScreens(): Promise<void> {
  if (useScreens.getState().screens) return;
  try {
    useScreens.setState({ screens: await import('./deferred-screens') });
  } catch (error) {
    // Expo's name for a file that did not arrive. Anything else was thrown by the screens' code.
    if (error instanceof Error && error.name === 'AsyncRequireError') {
      useScreens.setState({ failure: 'errors:unreachable' });
      clearTimeout(retry);
      retry = setTimeout(() => void loadDeferredScreens(), RETRY_MS);
    } else {
      console.error(error);
      useScreens.setState({ failure: 'crashed' });
    }
  }
}

function AwaitedScreen(): ReactElement {
  const { t } = useTranslation(['common', 'errors']);
  const failure = useScreens((state) => state.failure);
  return (
    <Screen title={t('appName')} back={failure !== undefined}>
      {failure ? (
        <ErrorState message={t(failure)} onRetry={loadDeferredScreens} />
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
