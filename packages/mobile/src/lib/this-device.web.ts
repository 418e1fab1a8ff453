import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Device } from '@/offline/device';
import { newId } from './new-id';

export const thisDevice: Device = {
  storage: AsyncStorage,
  // localStorage holds about five million characters.
  cacheBudget: 3_500_000,
  newId,
  now: () => new Date(),
  // The browser build keeps no files.
  removeFiles: () => undefined,
  // A page served over plain HTTP has no locks.
  exclusive: async (name, work) => navigator.locks?.request(name, work) ?? work(),
  watchStorage: (listener) => {
    const onStorage = ({ key }: StorageEvent): void => {
      if (key !== null) listener(key);
    };
    window.addEventListener('storage', onStorage);
    return () => window.removeEventListener('storage', onStorage);
  },
};
