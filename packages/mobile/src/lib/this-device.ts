import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Device } from '@/offline/device';
import { removeAccountFiles } from './account-files';
import { newId } from './new-id';

export const thisDevice: Device = {
  storage: AsyncStorage,
  // Room for 300 documents of 100 full lines. The app's config raises Android's limit to 64 MB.
  cacheBudget: 24_000_000,
  newId,
  now: () => new Date(),
  removeFiles: removeAccountFiles,
  // A phone runs one copy of the app.
  exclusive: (_name, work) => work(),
  watchStorage: () => () => undefined,
};
