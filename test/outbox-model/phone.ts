import type { Profile } from '@saybill/shared';
import type { ApiClient } from '@/api/api-client';
import { ApiError } from '@/api/api-error';
import { CACHE_FOLDER } from '@/offline/copy-layout';
import { SyncedRecords } from '@/offline/synced-records';
import { memoryDevice, MemoryStorage } from '../../packages/mobile/test/support/memory-device.ts';

/** One run of the app's view of storage. Once it is killed, the write under way never returns. */
class MortalStorage extends MemoryStorage {
  writesLeft = Infinity;
  private die: () => void;
  readonly death = new Promise<void>((resolve) => (this.die = resolve));

  override setItem(key: string, value: string) {
    return this.unlessKilled(() => super.setItem(key, value));
  }

  override multiRemove(keys: readonly string[]) {
    return this.unlessKilled(() => super.multiRemove(keys));
  }

  private unlessKilled(write: () => Promise<void>) {
    if (this.writesLeft-- > 0) return write();
    this.die();
    return new Promise<void>(() => undefined);
  }
}

/** The app's real data layer, on storage that outlives it. */
export class Phone {
  records: SyncedRecords;
  private storage = new MortalStorage();

  constructor(
    private readonly api: ApiClient,
    private readonly profile: Profile,
  ) {}

  async restart() {
    this.storage = new MortalStorage(this.storage.items);
    const device = memoryDevice({ storage: this.storage });
    this.records = new SyncedRecords({ device, api: this.api, profile: () => this.profile });
    await this.records.load();
  }

  /** Resolves with the work's result, or with nothing if it failed or the app was killed first. */
  async run<Result>(work: (records: SyncedRecords) => Promise<Result>, killAfter: number | null) {
    this.storage.writesLeft = killAfter ?? Infinity;
    const result = await Promise.race([work(this.records), this.storage.death]).catch((error) => {
      if (error instanceof ApiError) return error;
      throw error;
    });
    const wasKilled = this.storage.writesLeft < 0;
    this.storage.writesLeft = Infinity;

    // A 401 signs the user out, which wipes the cache; then they sign in again.
    const wasSignedOut = result instanceof ApiError && result.code === 'unauthorized';
    if (wasSignedOut) await this.records.storage.removeFolder(CACHE_FOLDER);
    if (wasKilled || wasSignedOut) await this.restart();
    return result instanceof ApiError ? undefined : (result as Result | undefined);
  }
}
