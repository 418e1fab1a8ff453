import { useMemo } from 'react';
import { useAccount } from './useAccount';

const FOLDER = 'work/';

export interface WorkStorage {
  /** Null if nothing is stored under that name. */
  read: (name: string) => Promise<unknown>;
  write: (name: string, value: unknown) => Promise<void>;
  remove: (name: string) => Promise<void>;
}

/** Keeps the account's unsaved work on the device, as JSON. It outlives a sign-out. */
export function useAccountStorage(): WorkStorage {
  const { storage } = useAccount().records;
  return useMemo(
    () => ({
      read: (name) => storage.read(FOLDER + name),
      write: (name, value) => storage.write(FOLDER + name, value),
      remove: (name) => storage.remove(FOLDER + name),
    }),
    [storage],
  );
}
