import type { BillingDocument } from '@saybill/shared';
import { router } from 'expo-router';
import { useRef } from 'react';
import { selectIsUnsaved, selectReading, type DraftStore } from '@/stores/draft.store';
import { toast } from '@/stores/toast.store';
import { useSaveDocument } from './useDocuments';
import { useErrorText } from './useErrorText';

export interface DraftActions {
  /** Gives null if the draft was not saved, in which case the user has been told why. */
  save: (store: DraftStore) => Promise<BillingDocument | null>;
  saveAndSend: (store: DraftStore, mode?: 'share') => Promise<void>;
}

/** Both act on a draft that has passed its check. */
export function useDraftActions(): DraftActions {
  const { mutateAsync } = useSaveDocument();
  const errorText = useErrorText();
  // A double tap would otherwise save a new draft twice.
  const isSaving = useRef(false);

  async function save(store: DraftStore): Promise<BillingDocument | null> {
    const state = store.getState();
    if (isSaving.current) return null;
    if (state.stored && !selectIsUnsaved(state)) return state.stored;
    isSaving.current = true;
    try {
      const document = await mutateAsync(selectReading(state).input);
      state.markSaved(state.draft, document);
      return document;
    } catch (error) {
      toast.error(errorText(error));
      return null;
    } finally {
      isSaving.current = false;
    }
  }

  async function saveAndSend(store: DraftStore, mode?: 'share'): Promise<void> {
    const document = await save(store);
    if (document)
      router.navigate({
        pathname: '/documents/send',
        params: { id: document.id, ...(mode && { mode }) },
      });
  }

  return { save, saveAndSend };
}
