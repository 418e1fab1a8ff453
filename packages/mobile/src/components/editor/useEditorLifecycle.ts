import { isEditable, type BillingDocument } from '@saybill/shared';
import { router, useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { draftFromDocument } from '@/draft/open-draft';
import { useDocument } from '@/hooks/useDocuments';
import { useDraft, useDraftStore } from '@/hooks/useDraft';
import { useDraftContext } from '@/hooks/useDraftContext';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useUnfinished } from '@/hooks/useUnfinished';
import { selectIsUnsaved, useFrontDraftStore, type DraftStore } from '@/stores/draft.store';

function showDocument(id: string): void {
  router.dismissTo({ pathname: '/documents/[id]', params: { id } });
}

/** Lets Preview find this editor's draft. */
function useBringToFront(store: DraftStore): void {
  useFocusEffect(useCallback(() => useFrontDraftStore.setState({ store }), [store]));
  useEffect(
    () => () =>
      useFrontDraftStore.setState((front) => (front.store === store ? { store: null } : front)),
    [store],
  );
}

/** Syncing, a failed Send or another device can change the record. Unsaved edits always stay. */
function useFollowRecord(store: DraftStore, id: string | undefined): void {
  const context = useDraftContext();
  const document = useDocument(id).data;

  const follow = useEffectEvent((stored: BillingDocument) => {
    const state = store.getState();
    const hasChanged =
      stored.revision !== state.draft.saved?.revision ||
      stored.updated_at !== state.stored?.updated_at;
    store.setState({ stored });
    if (hasChanged && !selectIsUnsaved(state)) state.load(draftFromDocument(stored, context));
  });
  useEffect(() => document && follow(document), [document]);

  const lockedId = document && !isEditable(document) ? document.id : null;
  useFocusEffect(
    useCallback(() => {
      if (lockedId && !selectIsUnsaved(store.getState())) showDocument(lockedId);
    }, [lockedId, store]),
  );
}

/** Ties the draft to its record, to the device's copy and to navigation. Gives the way out. */
export function useEditorLifecycle(draftKey: string): (savedId: string) => void {
  const store = useDraftStore();
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  const keepDraft = useUnfinished((state) => state.keepDraft);
  const id = useDraft((state) => state.draft.saved?.id);
  const key = id ?? draftKey;

  useBringToFront(store);
  useFollowRecord(store, id);

  useEffect(
    () =>
      store.subscribe((state, earlier) => {
        if (state.draft === earlier.draft) return;
        if (state.draft.saved && !earlier.draft.saved) keepDraft(draftKey, null);
        keepDraft(state.draft.saved?.id ?? draftKey, selectIsUnsaved(state) ? state.draft : null);
      }),
    [store, keepDraft, draftKey],
  );

  // After the first save, reloading the page must open the record rather than a blank draft.
  useEffect(() => {
    if (id) navigation.setParams({ id, draft: undefined, type: undefined, client_id: undefined });
  }, [navigation, id]);

  // Send links here to a detail that the document lacks.
  const { field } = useLocalSearchParams<{ field?: string }>();
  useEffect(() => {
    if (!field) return;
    store.getState().show(field);
    navigation.setParams({ field: undefined });
  }, [navigation, store, field]);

  const { leave } = useLeaveGuard(useDraft(selectIsUnsaved), () => keepDraft(key, null));
  return (savedId) => leave(() => showDocument(savedId));
}
