import { useMemo } from 'react';
import { parseStored } from '@/offline/account-storage';
import { useAccount } from './useAccount';

const FOLDER = 'work/';

export interface WorkStorage {
  readAll: () => Promise<[name: string, value: unknown][]>;
  write: (name: string, value: unknown) => Promise<void>;
  remove: (name: string) => Promise<void>;
  /** Reports each value that another browser tab writes, or null when it removes one. */
  watch: (listener: (name: string, value: unknown) => void) => void;
}

/** Keeps the account's unsaved work on the device, as JSON. It outlives a sign-out. */
export function useAccountStorage(): WorkStorage {
  const { device, records } = useAccount();
  const { storage } = records;
  return useMemo(
    () => ({
      readAll: async () =>
        [...(await storage.readFolder(FOLDER))].map(([name, text]) => [
          name.slice(FOLDER.length),
          parseStored(text),
        ]),
      write: (name, value) => storage.write(FOLDER + name, value),
      remove: (name) => storage.remove(FOLDER + name),
      watch: (listener) =>
        device.watchStorage((key) => {
          const [, name] = key.split(storage.prefix + FOLDER);
          if (name) void storage.read(FOLDER + name).then((value) => listener(name, value));
        }),
    }),
    [device, storage],
  );
}
