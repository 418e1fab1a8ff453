import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { DraftState, DraftStore } from '@/stores/draft.store';

export const DraftStoreContext = createContext<DraftStore | null>(null);

export function useDraftStore(): DraftStore {
  const store = use(DraftStoreContext);
  if (!store) throw new Error('This hook only works inside the editor.');
  return store;
}

/** Select as little as possible: every keystroke in the editor runs every selector. */
export function useDraft<Slice>(select: (state: DraftState) => Slice): Slice {
  return useStore(useDraftStore(), select);
}
