import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Device } from '@/offline/device';

// A page served over plain HTTP, as on a home network, has no crypto.randomUUID and no locks.
function randomUuid(): string {
  const digits = [...crypto.getRandomValues(new Uint8Array(30))].map((byte) => byte % 16);
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    (digits.pop() ?? 0).toString(16),
  );
}

export const thisDevice: Device = {
  storage: AsyncStorage,
  // localStorage holds about five million characters.
  cacheBudget: 3_500_000,
  newId: randomUuid,
  now: () => new Date(),
  // The browser build keeps no files.
  removeFiles: () => undefined,
  exclusive: async (name, work) => navigator.locks?.request(name, work) ?? work(),
  watchStorage: (listener) => {
    const onStorage = ({ key }: StorageEvent): void => {
      if (key !== null) listener(key);
    };
    window.addEventListener('storage', onStorage);
    return () => window.removeEventListener('storage', onStorage);
  },
};
