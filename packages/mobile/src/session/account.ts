import type { Day, Profile } from '@saybill/shared';
import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/api-client';
import { todayFor } from '../lib/today';
import { CACHE_FOLDER } from '../offline/copy-layout';
import type { Device } from '../offline/device';
import { SyncedRecords } from '../offline/synced-records';
import { showWritten } from './query-cache';

/** Everything that belongs to one sign-in. Its API client holds that sign-in's token and no other. */
export class Account {
  readonly profile: StoreApi<Profile>;
  readonly records: SyncedRecords;
  private isClosed = false;

  constructor(
    readonly device: Device,
    readonly api: ApiClient,
    readonly queries: QueryClient,
    profile: Profile,
  ) {
    this.profile = createStore(() => profile);
    this.records = new SyncedRecords({
      device,
      api,
      profile: this.profile.getState,
      onWritten: (kind, id, record) => {
        if (!this.isClosed) showWritten(queries, { kind, id, record }, this.today());
      },
    });
  }

  today(): Day {
    return todayFor(this.profile.getState(), this.device.now());
  }

  setProfile(profile: Profile): void {
    this.profile.setState((known) => replaceEqualDeep(known, profile), true);
  }

  close(): void {
    this.isClosed = true;
    this.records.storage.close();
  }

  /** Unsynced work is not part of the `cache`: it waits for this account to sign in again. */
  async wipe(extent: 'cache' | 'everything'): Promise<void> {
    await this.records.storage.removeFolder(extent === 'cache' ? CACHE_FOLDER : '');
    this.device.removeFiles(this.profile.getState().id);
  }
}
