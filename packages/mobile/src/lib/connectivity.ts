import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { AppState } from 'react-native';
import { API_URL } from '@/api/api-url';

const HEALTH_URL = `${API_URL}/health`;
const HEALTHY = 204;
const PROBE_TIMEOUT_MS = 8000;
const RETRY_MS = 3000;
const POLL_MS = 30_000;

let latestProbe: AbortController | undefined;
let retry: ReturnType<typeof setTimeout> | undefined;

function stopProbing(): void {
  clearTimeout(retry);
  latestProbe?.abort();
  latestProbe = undefined;
}

/** Asks our server whether it is there, and keeps asking until it is. */
export async function probeServer(): Promise<void> {
  if (latestProbe) return;
  clearTimeout(retry);
  const { signal } = (latestProbe = new AbortController());
  const reply = await axios
    .head(HEALTH_URL, { signal, timeout: PROBE_TIMEOUT_MS })
    .catch(() => null);
  if (signal.aborted) return;

  latestProbe = undefined;
  const isOnline = reply?.status === HEALTHY;
  onlineManager.setOnline(isOnline);
  if (!isOnline) retry = setTimeout(() => void probeServer(), RETRY_MS);
}

/** Tells react-query when the app is in front, and when it is online: able to reach our server. */
export function watchConnectivity(): void {
  NetInfo.configure({
    reachabilityUrl: HEALTH_URL,
    reachabilityMethod: 'HEAD',
    reachabilityTest: (response) => Promise.resolve(response.status === HEALTHY),
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
    reachabilityShortTimeout: POLL_MS,
    reachabilityLongTimeout: POLL_MS,
    useNativeReachability: false,
  });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      if (isConnected === false) {
        stopProbing();
        setOnline(false);
      } else if (isInternetReachable !== true || !onlineManager.isOnline()) {
        // On Android, NetInfo also passes on the system's opinion of the internet at large,
        // whatever it is configured with. So the server is asked whenever there is doubt.
        void probeServer();
      }
    }),
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active');
      // iOS does not report network changes to an app in the background.
      if (state === 'active') void probeServer();
    });
    return () => subscription.remove();
  });
}
