import { isChangeOf, type Change } from './entries';

export function waitsFor(change: Change, other: Change): boolean {
  if (!isChangeOf('document', change) || change.input === null) return false;
  const { client_id, lines } = change.input;
  if (other.record.id === client_id) return true;
  // A line only remembers which service it came from, and is as good without.
  return !other.refusal && lines.some((line) => line.service_id === other.record.id);
}

/**
 * The change to send next: the oldest that nothing holds up. A change waits for earlier changes
 * to its own record, and a draft waits for its client and services to be created.
 */
export function nextChange(
  changes: readonly Change[],
  isCreation: (change: Change) => boolean,
  postponed: ReadonlySet<number>,
): Change | undefined {
  const firstByRecord = new Map<string, Change>();
  for (const change of changes.filter(({ state }) => state !== 'refused'))
    if (!firstByRecord.has(change.record.id)) firstByRecord.set(change.record.id, change);

  const creations = changes.filter(isCreation);
  const ready = [...firstByRecord.values()].filter(
    (change) =>
      !postponed.has(change.ticket) && !creations.some((creation) => waitsFor(change, creation)),
  );
  // A client is deleted last, once the drafts that named it have moved on.
  return ready.find((change) => change.kind !== 'client' || change.input !== null) ?? ready[0];
}
