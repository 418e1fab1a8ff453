import type { BillingDocument } from '@saybill/shared';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { goBack } from '@/lib/navigation';
import { buildDocument } from '@/offline/local-records';
import { selectReading, useFrontDraftStore } from '@/stores/draft.store';
import { useClient } from './useClients';
import { useDraftActions } from './useDraftActions';
import { useProfile } from './useProfile';

export interface DraftInProgress {
  document: BillingDocument;
  /** Saves and opens Send, or goes back to the editor to show what is missing. */
  send: (mode?: 'share') => Promise<void>;
}

/** For a screen above the editor: the draft as it was left there, or null if no editor is open. */
export function useDraftInProgress(): DraftInProgress | null {
  const store = useFrontDraftStore((front) => front.store);
  const state = useMemo(() => store?.getState(), [store]);
  const profile = useProfile();
  const name = useClient(state?.draft.client.id).data?.name;
  const { saveAndSend } = useDraftActions();

  const document = useMemo(
    () =>
      state &&
      buildDocument(selectReading(state).input, {
        profile,
        now: new Date(),
        newId: randomUUID,
        stored: state.stored,
        client: name === undefined ? null : { name },
      }),
    [state, profile, name],
  );

  if (!store || !document) return null;
  return {
    document,
    send: async (mode) => (store.getState().check('send') ? saveAndSend(store, mode) : goBack()),
  };
}
