import { outgrowsWhole, wholeIdOf, type BillingDocument, type Totals } from '@saybill/shared';
import { router } from 'expo-router';
import { useRef } from 'react';
import { ApiError } from '@/api/api-error';
import { sendRoute } from '@/lib/navigation';
import { selectIsUnsaved, selectReading, type DraftStore } from '@/stores/draft.store';
import { toast } from '@/stores/toast.store';
import { useAccount } from './useAccount';
import { useSaveDocument } from './useDocuments';
import { useErrorText } from './useErrorText';

interface DraftActions {
  /** Gives null if the draft was not saved, in which case the user has been told why. */
  save: (store: DraftStore) => Promise<BillingDocument | null>;
  saveAndSend: (store: DraftStore, mode?: 'share') => Promise<void>;
}

/** Both act on a draft that has passed its check. */
export function useDraftActions(): DraftActions {
  const { mutateAsync } = useSaveDocument();
  const { records } = useAccount();
  const errorText = useErrorText();
  // A double tap would otherwise save a new draft twice.
  const isSaving = useRef(false);

  /** The server refuses it too, but only at the next sync, when the editor has closed. */
  function requirePartFits(part: BillingDocument, totals: Totals): void {
    const whole = records.find('document', wholeIdOf(part));
    if (whole && outgrowsWhole({ ...part, ...totals }, whole))
      throw new ApiError(part.is_deposit ? 'deposit_too_large' : 'credit_too_large');
  }

  async function save(store: DraftStore): Promise<BillingDocument | null> {
    const state = store.getState();
    if (isSaving.current) return null;
    if (state.stored && !selectIsUnsaved(state)) return state.stored;
    isSaving.current = true;
    try {
      const { input, totals } = selectReading(state);
      if (state.stored) requirePartFits(state.stored, totals);
      const document = await mutateAsync(input);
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
    if (document) router.navigate(sendRoute(document.id, mode));
  }

  return { save, saveAndSend };
}
