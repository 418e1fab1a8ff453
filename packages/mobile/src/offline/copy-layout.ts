import { parseStored } from './account-storage';
import { RECORD_KINDS, type RecordKind, type Records } from './record-kinds';

export const CACHE_FOLDER = 'cache/';
export const RECORDS_FOLDER = `${CACHE_FOLDER}records/`;
/** Raise the version when a record's shape changes: the old copy is dropped and fetched again. */
const VERSION_FOLDER = `${RECORDS_FOLDER}v1/`;
const COMPLETE_KINDS = `${VERSION_FOLDER}complete`;
/** A long list of clients or services leaves room for the documents. */
const DIRECTORY_SHARE = 0.3;

export interface Shelf<Item> {
  records: ReadonlyMap<string, Item>;
  /** Whether these were all of the server's records at the last refresh. */
  isComplete: boolean;
}

export type Shelves = { [Kind in RecordKind]: Shelf<Records[Kind]> };

interface Parcel {
  kind: RecordKind;
  name: string;
  text: string;
}

// Records never change in place, so each is turned into text once.
const texts = new WeakMap<object, string>();

function parcel(kind: RecordKind, label: string, records: readonly object[]): Parcel {
  const items = records.map((record) => {
    const text = texts.get(record) ?? JSON.stringify(record);
    texts.set(record, text);
    return text;
  });
  return { kind, name: `${VERSION_FOLDER}${kind}/${label}`, text: `[${items.join(',')}]` };
}

/** Sixteen keys by first digit of the id: few to read, and each far below Android's 2 MB a row. */
function directoryParcels(shelves: Shelves, kind: 'client' | 'service'): Parcel[] {
  const groups = new Map<string, object[]>();
  for (const [id, record] of shelves[kind].records) {
    const group = groups.get(id.charAt(0)) ?? [];
    group.push(record);
    groups.set(id.charAt(0), group);
  }
  return [...groups].map(([digit, records]) => parcel(kind, digit, records));
}

/** The keys to store within `budget` characters: drafts first, and the oldest documents last. */
export function layOut(shelves: Shelves, budget: number): Map<string, string> {
  const layout = new Map<string, string>();
  const complete = new Set(RECORD_KINDS.filter((kind) => shelves[kind].isComplete));
  let left = budget;

  function place(parcels: Parcel[], allowance = left): void {
    const floor = Math.max(0, left - allowance);
    for (const { kind, name, text } of parcels) {
      if (left - text.length < floor) {
        complete.delete(kind);
        return;
      }
      layout.set(name, text);
      left -= text.length;
    }
  }

  const documents = [...shelves.document.records.values()].sort((a, b) =>
    a.created_at < b.created_at ? 1 : -1,
  );
  const documentParcels = (drafts: boolean): Parcel[] =>
    documents
      .filter((document) => (document.status === 'draft') === drafts)
      .map((document) => parcel('document', document.id, [document]));

  place(documentParcels(true));
  place(directoryParcels(shelves, 'service'), budget * DIRECTORY_SHARE);
  place(directoryParcels(shelves, 'client'), budget * DIRECTORY_SHARE);
  place(documentParcels(false));
  return layout.set(COMPLETE_KINDS, JSON.stringify([...complete]));
}

export function readLayout(layout: ReadonlyMap<string, string | null>): Shelves {
  function listAt(name: string): unknown[] {
    const stored = parseStored(layout.get(name) ?? null);
    return Array.isArray(stored) ? stored : [];
  }

  function shelf<Kind extends RecordKind>(kind: Kind): Shelf<Records[Kind]> {
    const records = [...layout.keys()]
      .filter((name) => name.startsWith(`${VERSION_FOLDER}${kind}/`))
      .flatMap((name) => listAt(name) as Records[Kind][]);
    return {
      records: new Map(records.map((record) => [record.id, record])),
      isComplete: listAt(COMPLETE_KINDS).includes(kind),
    };
  }

  return { client: shelf('client'), service: shelf('service'), document: shelf('document') };
}
