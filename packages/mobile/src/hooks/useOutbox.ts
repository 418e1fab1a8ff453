import { useStore } from 'zustand';
import type { Change } from '@/offline/outbox/entries';
import { changeFor } from '@/offline/pending-view';
import { useAccount } from './useAccount';

export function useOutbox<Selected>(select: (changes: readonly Change[]) => Selected): Selected {
  return useStore(useAccount().records.outbox.changes, select);
}

export function useChanges(): readonly Change[] {
  return useOutbox((changes) => changes);
}

/** The unsynced change to a document, client or service, if it has one. */
export function useChange(id: string): Change | undefined {
  return useOutbox((changes) => changeFor(changes, id));
}

/** How many records have changes that the server lacks, refused ones included. */
export function useUnsyncedCount(): number {
  return useOutbox((changes) => new Set(changes.map((change) => change.record.id)).size);
}

export function useRefusedCount(): number {
  return useOutbox((changes) => changes.filter((change) => change.refusal).length);
}
