import { ApiError } from '../api/api-error';
import type { KeyValueStorage } from './device';

/** Text that is not JSON reads as absent, so that one damaged key cannot stop the app. */
export function parseStored(text: string | null): unknown {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}

/** One account's keys in the device's storage. Names are paths, such as `outbox/12`. */
export class AccountStorage {
  readonly prefix: string;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    profileId: string,
    /** Frees some space, and says whether there was any to free. */
    private readonly makeRoom: () => Promise<boolean>,
  ) {
    this.prefix = `saybill/${profileId}/`;
  }

  async read(name: string): Promise<unknown> {
    return parseStored(await this.storage.getItem(this.prefix + name));
  }

  async names(folder: string): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix + folder))
      .map((key) => key.slice(this.prefix.length));
  }

  async readFolder(folder: string): Promise<Map<string, string | null>> {
    const keys = (await this.names(folder)).map((name) => this.prefix + name);
    const pairs = keys.length > 0 ? await this.storage.multiGet(keys) : [];
    return new Map(pairs.map(([key, text]) => [key.slice(this.prefix.length), text]));
  }

  /** Stores the user's own work. The cache gives way before this fails with `storage_full`. */
  async write(name: string, value: unknown): Promise<void> {
    const text = JSON.stringify(value);
    while (!(await this.writeIfRoom(name, text))) {
      if (this.isClosed) throw new ApiError('unauthorized');
      if (!(await this.makeRoom())) throw new ApiError('storage_full');
    }
  }

  /** Stores something disposable, and says whether it fitted. */
  async writeIfRoom(name: string, text: string): Promise<boolean> {
    if (this.isClosed) return false;
    try {
      await this.storage.setItem(this.prefix + name, text);
      return true;
    } catch {
      return false;
    }
  }

  async remove(...names: string[]): Promise<void> {
    if (names.length > 0) await this.storage.multiRemove(names.map((name) => this.prefix + name));
  }

  async removeFolder(folder: string): Promise<void> {
    await this.remove(...(await this.names(folder)));
  }

  /** Refuses further writes, so that a late reply cannot put back what signing out wiped. */
  close(): void {
    this.isClosed = true;
  }
}
