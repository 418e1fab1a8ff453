import { notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { SessionProvider } from '@/components/SessionProvider';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { DialogHost, ScreenBannerContext, ToastHost } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import { Session } from '@/session/session';
import { writeSession } from '@/session/stored-session';
import { MemoryApi } from './memory-api';
import { memoryDevice, MemoryStorage } from './memory-device';

// Replies arrive outside any user event, so React has to be told that their updates are expected.
notifyManager.setNotifyFunction((notify) => {
  if (globalThis.IS_REACT_ACT_ENVIRONMENT) act(notify);
  else notify();
});

// The cache's clean-up timers run for minutes, and must not keep Jest waiting.
const detached = (timer) => timer.unref?.() ?? timer;
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => detached(setTimeout(callback, delay)),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => detached(setInterval(callback, delay)),
  clearInterval: (timer) => clearInterval(timer),
});

interface Options {
  api?: MemoryApi;
  /** Pass an earlier render's to restart the app on the same device. */
  storage?: MemoryStorage;
  online?: boolean;
}

let currentApi: MemoryApi | undefined;

/** Airplane mode: the app is told, and the API stops answering. */
export async function setOnline(isOnline: boolean) {
  if (currentApi) currentApi.isReachable = isOnline;
  act(() => onlineManager.setOnline(isOnline));
}

afterEach(() => {
  currentApi = undefined;
  onlineManager.setOnline(true);
});

/** The app's providers around the in-memory API. `wrapper` also fits `renderHook` and `renderRouter`. */
export async function createHarness({
  api = new MemoryApi(),
  storage = new MemoryStorage(),
  online = onlineManager.isOnline(),
  signedIn = true,
}: Options & { signedIn?: boolean } = {}) {
  currentApi = api;
  await setOnline(online);
  const { profile } = api;
  if (signedIn) await writeSession(storage, { token: 'token', email: profile.email, profile });
  const session = new Session(memoryDevice({ storage, now: () => api.now }), api.connect);

  function Gate({ children }: PropsWithChildren) {
    const { status } = useSession();
    if (status === 'loading' || (signedIn && status === 'signed_out')) return null;
    const banner = signedIn && <OfflineBanner />;
    return <ScreenBannerContext value={banner}>{children}</ScreenBannerContext>;
  }

  function wrapper({ children }: PropsWithChildren) {
    return (
      <SessionProvider session={session}>
        <Gate>{children}</Gate>
        <DialogHost />
        <ToastHost />
      </SessionProvider>
    );
  }

  return { api, storage, session, wrapper };
}

/** Lets storage and the in-memory API answer, and React show the result. */
export async function settle() {
  await act(async () => undefined);
}

/** Presses a button once it shows, and lets what follows run. `scope` may be a `within(…)`. */
export async function press(
  name: string | RegExp,
  scope: Pick<typeof screen, 'findByRole'> = screen,
) {
  fireEvent.press(await scope.findByRole('button', { name }));
  await settle();
}

export async function fill(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}

export async function toggle(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

/** Presses a button of the open dialog. */
export async function answer(name) {
  await press(name, within(await screen.findByTestId('dialog')));
}

export async function renderSignedIn(element: ReactElement, options: Options = {}) {
  const harness = await createHarness(options);
  const view = render(element, { wrapper: harness.wrapper });
  await settle();
  return { ...view, ...harness };
}
