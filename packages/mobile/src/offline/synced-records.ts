import type { Profile } from '@saybill/shared';
import type { ApiClient } from '../api/api-client';
import { ApiError } from '../api/api-error';
import { AccountStorage } from './account-storage';
import type { Device } from './device';
import { DOWNLOADS } from './downloads';
import { takeTurns } from './in-turn';
import { OfflineCopy } from './offline-copy';
import type { Change, ChangeRequest } from './outbox/entries';
import { Outbox } from './outbox/outbox';
import { replay } from './outbox/replay';
import { pendingRecords, withPending } from './pending-view';
import { prepareSave } from './prepare-save';
import { routesOf, type Edits, type RecordKind, type Records } from './record-kinds';

interface SyncDependencies {
  device: Device;
  api: ApiClient;
  profile: () => Profile;
  /** Told when a write shows what the server holds for a record; null if nothing. */
  onWritten?: <Kind extends RecordKind>(
    kind: Kind,
    id: string,
    record: Records[Kind] | null,
  ) => void;
}

/** One account's clients, services and documents: the offline copy, with the outbox on top. */
export class SyncedRecords {
  readonly storage: AccountStorage;
  readonly copy: OfflineCopy;
  readonly outbox: Outbox;
  private readonly inTurn = takeTurns();

  constructor(private readonly dependencies: SyncDependencies) {
    const { device, profile } = dependencies;
    this.storage = new AccountStorage(device.storage, profile().id, () => this.copy.giveWay());
    this.copy = new OfflineCopy(this.storage, device.cacheBudget);
    this.outbox = new Outbox(this.storage, device.newId);
  }

  async load(): Promise<void> {
    await Promise.all([this.copy.load(), this.outbox.reload()]);
  }

  /** The record as the user sees it. */
  find<Kind extends RecordKind>(kind: Kind, id?: string | null): Records[Kind] | undefined {
    if (!id) return undefined;
    const pending = pendingRecords(this.outbox.changes.getState(), kind).get(id);
    return pending === null ? undefined : (pending ?? this.copy.shelf(kind).records.get(id));
  }

  all<Kind extends RecordKind>(kind: Kind): Records[Kind][] {
    return withPending(this.copy.shelf(kind).records, this.outbox.changes.getState(), kind);
  }

  /** Resolves once the edit is safe on the device. */
  async save<Kind extends RecordKind>(kind: Kind, edit: Edits[Kind]): Promise<Records[Kind]> {
    return (await this.outbox.add(this.prepare(kind, edit))).record;
  }

  prepare<Kind extends RecordKind>(kind: Kind, edit: Edits[Kind]): ChangeRequest<Kind> {
    const { device, profile } = this.dependencies;
    const stored = this.find(kind, edit.id);
    const { input, record } = prepareSave(kind, edit, {
      profile: profile(),
      now: device.now(),
      newId: device.newId,
      stored,
      client: 'client_id' in edit ? this.find('client', edit.client_id) : undefined,
    });
    // A record that was never saved has revision 0.
    const base = edit.revision || (stored?.revision ?? null);
    return { kind, base, input, record };
  }

  async remove(kind: RecordKind, id: string, revision: number): Promise<Change> {
    if (kind === 'client' && this.all('document').some(({ client_id }) => client_id === id))
      throw new ApiError('client_in_use');
    const record = this.find(kind, id) ?? (await routesOf(this.dependencies.api, kind).get(id));
    return this.outbox.add({ kind, base: revision, input: null, record });
  }

  /** Replays the outbox once. Rejects if something is left that another try may get through. */
  sync(): Promise<void> {
    const { device, api } = this.dependencies;
    return this.inTurn(() =>
      device.exclusive(this.storage.prefix, () =>
        replay(this.outbox, api, (kind, id, record) => this.learn(kind, id, record)),
      ),
    );
  }

  /** Resolves once the server has every change to these records, whatever becomes of others. */
  async finishSync(ids: readonly (string | null | undefined)[]): Promise<void> {
    const unsynced = (): Change[] =>
      this.outbox.changes.getState().filter((change) => ids.includes(change.record.id));

    await this.outbox.reload();
    if (unsynced().length === 0) return;
    await this.sync().catch((error: unknown) => {
      if (unsynced().length > 0) throw error;
    });
    if (unsynced().length > 0) throw new ApiError('not_synced');
  }

  /** Takes in the reply to a write. */
  learn<Kind extends RecordKind>(
    kind: Kind,
    id: string,
    record: Records[Kind] | null,
  ): Promise<void> {
    const stored = this.copy.put(kind, id, record);
    this.dependencies.onWritten?.(kind, id, record);
    return stored;
  }

  refresh<Kind extends RecordKind>(kind: Kind): Promise<void> {
    return this.copy.refresh(kind, (known) => DOWNLOADS[kind](this.dependencies.api, known));
  }
}
