import { renderRouter } from 'expo-router/testing-library';
import { createHarness, settle } from './render';

let mockSession;

jest.mock('@/components/DataProvider', () => {
  const { SessionProvider } = jest.requireActual('@/components/SessionProvider');
  return { DataProvider: (props) => <SessionProvider session={mockSession} {...props} /> };
});
// These need a device as soon as they are imported. Dictation and preview have their own tests.
jest.mock('expo-audio', () => ({ RecordingPresets: { HIGH_QUALITY: {} } }));

afterEach(() => jest.useRealTimers());

/** The whole app, with its real routes, layouts and guards, on the in-memory API and fake timers. */
export async function openApp(initialUrl, options = {}) {
  const harness = await createHarness(options);
  mockSession = harness.session;
  const view = renderRouter('./app', { initialUrl });
  await settle();
  return { ...harness, pathname: view.getPathname };
}
