/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** What the data layer needs from the phone or the browser. */
export interface Device {
  storage: KeyValueStorage;
  /** How many characters of JSON the offline copy may store. */
  cacheBudget: number;
  newId: () => string;
  now(): Date;
  removeFiles(profileId: string): void;
  /** Runs `work` while no other browser tab runs work of that name. */
  exclusive<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  /** Reports the keys that another browser tab writes. Returns how to stop listening. */
  watchStorage(listener: (key: string) => void): () => void;
}
