import { isChangeOf, type Change } from './outbox/entries';
import type { RecordKind, Records } from './record-kinds';

/** What another device did to the record that a refused change was made from. */
type Conflict = 'changed' | 'sent' | 'deleted';

export function conflictOf({ refusal }: Change): Conflict | undefined {
  switch (refusal?.code) {
    case 'stale_revision':
      return 'changed';
    case 'document_locked':
      return 'sent';
    case 'not_found':
      return 'deleted';
    default:
      return undefined;
  }
}

/** The change that a record's row reports: the one that needs the user, or else the latest. */
export function changeFor(changes: readonly Change[], id: string): Change | undefined {
  const own = changes.filter((change) => change.record.id === id);
  return own.find((change) => change.refusal) ?? own.at(-1);
}

/**
 * What to show in place of the server's records, by id; null hides one. After a conflict or a
 * refused deletion the server's copy shows again, if there still is one.
 */
export function pendingRecords<Kind extends RecordKind>(
  changes: readonly Change[],
  kind: Kind,
): Map<string, Records[Kind] | null> {
  const pending = new Map<string, Records[Kind] | null>();
  for (const change of changes) {
    if (!isChangeOf(kind, change)) continue;
    const conflict = conflictOf(change);
    const isOverruled = change.input ? conflict && conflict !== 'deleted' : change.refusal;
    if (!isOverruled) pending.set(change.record.id, change.input ? change.record : null);
  }
  return pending;
}

export function withPending<Kind extends RecordKind>(
  copied: ReadonlyMap<string, Records[Kind]>,
  changes: readonly Change[],
  kind: Kind,
): Records[Kind][] {
  const records = new Map([...copied, ...pendingRecords(changes, kind)]);
  return [...records.values()].filter((record) => record !== null);
}
