import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Device } from '@/offline/device';

export const thisDevice: Device = {
  storage: AsyncStorage,
  // localStorage holds about five million characters.
  cacheBudget: 3_500_000,
  newId: randomUUID,
  now: () => new Date(),
  // The browser build keeps no files.
  removeFiles: () => undefined,
  exclusive: async (name, work) => navigator.locks.request(name, work),
  watchStorage: (listener) => {
    const onStorage = ({ key }: StorageEvent): void => {
      if (key !== null) listener(key);
    };
    window.addEventListener('storage', onStorage);
    return () => window.removeEventListener('storage', onStorage);
  },
};
