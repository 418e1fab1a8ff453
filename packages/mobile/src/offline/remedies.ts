import { isChangeOf, UNKNOWN_REVISION, type Change } from './outbox/entries';
import { conflictOf } from './pending-view';
import type { Inputs, RecordKind } from './record-kinds';
import type { SyncedRecords } from './synced-records';

/** What the user can do about a refused change. `fix` opens the record's form. */
export type Remedy =
  | 'fix'
  | 'retry'
  | 'keep_as_new'
  | 'overwrite'
  | 'restore'
  | 'delete_anyway'
  | 'archive'
  | 'keep'
  | 'discard';

/** The remedies that apply, the safest first. */
export function remediesFor(change: Change): Remedy[] {
  const conflict = conflictOf(change);
  if (change.input === null) {
    if (change.refusal?.code === 'client_in_use') return ['archive', 'keep'];
    return conflict === 'changed' ? ['keep', 'delete_anyway'] : ['keep'];
  }
  if (!conflict) return ['fix', 'retry', 'discard'];
  if (!isChangeOf('document', change))
    return [conflict === 'deleted' ? 'restore' : 'overwrite', 'discard'];

  const remedies: Remedy[] = conflict === 'changed' ? ['overwrite', 'discard'] : ['discard'];
  // A credit note can only be made from its invoice.
  return change.record.type === 'credit_note' ? remedies : ['keep_as_new', ...remedies];
}

function withoutLineIds(input: Inputs[RecordKind]): Inputs[RecordKind] {
  if (!('lines' in input)) return input;
  return { ...input, lines: input.lines.map((line) => ({ ...line, id: undefined })) };
}

/** Returns the id of the record that the change is now about. */
export async function applyRemedy(
  records: SyncedRecords,
  change: Change,
  remedy: Exclude<Remedy, 'fix'>,
): Promise<string> {
  const { outbox, copy } = records;
  const { id } = change.record;

  switch (remedy) {
    case 'keep':
    case 'discard':
      await outbox.discard(change);
      break;
    case 'retry':
      await outbox.replace(change, change);
      break;
    case 'overwrite':
    case 'delete_anyway': {
      // Based on the copy that the user was shown: a still newer one is a conflict again.
      const shown = copy.shelf(change.kind).records.get(id);
      await outbox.replace(change, { ...change, base: shown?.revision ?? UNKNOWN_REVISION });
      break;
    }
    case 'archive':
      if (isChangeOf('client', change)) {
        // Made on top of the deletion, which it therefore replaces.
        await records.save('client', { ...change.record, archived: true });
      }
      break;
    case 'restore':
    case 'keep_as_new':
      // Under a new id, since the server never takes a deleted one again.
      if (change.input) {
        const fresh = records.prepare(change.kind, withoutLineIds(change.input));
        return (await outbox.replace(change, fresh)).record.id;
      }
  }
  return id;
}
