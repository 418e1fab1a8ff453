import { sum } from '@saybill/shared';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { AccountStorage } from './account-storage';
import {
  CACHE_FOLDER,
  layOut,
  readLayout,
  RECORDS_FOLDER,
  type Shelf,
  type Shelves,
} from './copy-layout';
import { takeTurns } from './in-turn';
import type { RecordKind, Records, Rows } from './record-kinds';

/** Below this many characters, halving the copy frees too little to be worth another try. */
const SMALLEST_BUDGET = 20_000;

export interface Download<Item> {
  records: Item[];
  isComplete: boolean;
}

export function isOlder(record: Rows[RecordKind], known: Rows[RecordKind]): boolean {
  // A payment or a change of status leaves the revision alone.
  if (record.revision === known.revision) return record.updated_at < known.updated_at;
  return record.revision < known.revision;
}

/** What the device last heard from the server. It is disposable: losing it loses no work. */
export class OfflineCopy {
  readonly shelves = createStore<Shelves>(() => readLayout(new Map()));
  private written = new Map<string, string | null>();
  private readonly inTurn = takeTurns();

  constructor(
    private readonly storage: AccountStorage,
    private budget: number,
  ) {}

  async load(): Promise<void> {
    this.written = await this.storage.readFolder(RECORDS_FOLDER).catch(() => this.written);
    this.shelves.setState(readLayout(this.written));
  }

  shelf<Kind extends RecordKind>(kind: Kind): Shelf<Records[Kind]> {
    return this.shelves.getState()[kind];
  }

  /** Takes in one reply; null means that the record is gone. An outdated reply is ignored. */
  put<Kind extends RecordKind>(
    kind: Kind,
    id: string,
    record: Records[Kind] | null,
  ): Promise<void> {
    const shelf = this.shelf(kind);
    const known = shelf.records.get(id) ?? null;
    const isOutdated = known && record && isOlder(record, known);
    if (isOutdated || replaceEqualDeep(known, record) === known) return Promise.resolve();

    const records = new Map(shelf.records);
    if (record) records.set(id, record);
    else records.delete(id);
    return this.update(kind, { ...shelf, records });
  }

  /** Replaces a shelf with a download, except for what was put while the download ran. */
  async refresh<Kind extends RecordKind>(
    kind: Kind,
    download: (known: ReadonlyMap<string, Records[Kind]>) => Promise<Download<Records[Kind]>>,
  ): Promise<void> {
    const before = this.shelf(kind).records;
    const fresh = await download(before);
    const after = this.shelf(kind).records;

    const records = new Map(
      fresh.records.map((record) => [record.id, replaceEqualDeep(after.get(record.id), record)]),
    );
    for (const id of before.keys()) if (!after.has(id)) records.delete(id);
    for (const [id, record] of after) if (before.get(id) !== record) records.set(id, record);
    await this.update(kind, { records, isComplete: fresh.isComplete });
  }

  /** Frees half of the stored copy, and in the end all of it. Says whether there was any. */
  giveWay(): Promise<boolean> {
    return this.inTurn(async () => {
      if ((await this.storage.names(CACHE_FOLDER)).length === 0) return false;
      await this.shrink();
      return true;
    });
  }

  private update<Kind extends RecordKind>(kind: Kind, shelf: Shelf<Records[Kind]>): Promise<void> {
    this.shelves.setState({ [kind]: shelf });
    return this.inTurn(() => this.persist()).catch(() => undefined);
  }

  private async shrink(): Promise<void> {
    const used = sum([...this.written.values()].map((text) => text?.length ?? 0));
    this.budget = Math.min(this.budget, used) / 2;
    await this.persist();
  }

  private async persist(): Promise<void> {
    if (this.budget < SMALLEST_BUDGET) {
      this.written.clear();
      return this.storage.removeFolder(CACHE_FOLDER);
    }

    const layout = layOut(this.shelves.getState(), this.budget);
    // Listed afresh, since another tab may have added or removed keys.
    const stored = await this.storage.names(RECORDS_FOLDER);
    await this.storage.remove(...stored.filter((name) => !layout.has(name)));
    const kept = stored.filter((name) => layout.has(name));
    this.written = new Map(kept.map((name) => [name, this.written.get(name) ?? null]));

    for (const [name, text] of layout) {
      if (this.written.get(name) === text) continue;
      if (!(await this.storage.writeIfRoom(name, text))) return this.shrink();
      this.written.set(name, text);
    }
  }
}
