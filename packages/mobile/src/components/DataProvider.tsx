import { useState, type ReactElement, type ReactNode } from 'react';
import { createApiClient } from '@/api/api-client';
import { API_URL } from '@/api/api-url';
import { probeServer, watchConnectivity } from '@/lib/connectivity';
import { thisDevice } from '@/lib/this-device';
import { Session } from '@/session/session';
import { SessionProvider } from './SessionProvider';

function createSession(): Session {
  watchConnectivity();
  return new Session(thisDevice, (credentials) =>
    createApiClient({ baseUrl: API_URL, credentials, onNoAnswer: () => void probeServer() }),
  );
}

/** Connects the app to the real server, the device's storage and the network's state. */
export function DataProvider({ children }: { children: ReactNode }): ReactElement {
  const [session] = useState(createSession);
  return <SessionProvider session={session}>{children}</SessionProvider>;
}
