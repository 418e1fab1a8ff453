import type { BillingDocument } from '@saybill/shared';
import { useMemo, useState } from 'react';
import { goBack } from '@/lib/navigation';
import { newId } from '@/lib/new-id';
import { buildDocument } from '@/offline/local-records';
import { selectReading, useFrontDraftStore } from '@/stores/draft.store';
import { useClient } from './useClients';
import { useDraftActions } from './useDraftActions';
import { useNamedClient } from './useNamedClient';
import { useProfile } from './useProfile';

export interface DraftInProgress {
  document: BillingDocument;
  /** Saves and opens Send, or goes back to the editor to show what is missing. */
  send: (mode?: 'share') => Promise<void>;
}

/** For a screen above the editor: the draft as it was left there, or null if no editor is open. */
export function useDraftInProgress(): DraftInProgress | null {
  const [{ store }] = useState(useFrontDraftStore.getState);
  const [state, setState] = useState(() => store?.getState());
  const profile = useProfile();
  const name = useClient(state?.draft.client.id).data?.name;
  const { saveAndSend } = useDraftActions();
  const offerClient = useNamedClient();

  const document = useMemo(
    () =>
      state &&
      buildDocument(selectReading(state).input, {
        profile,
        now: new Date(),
        newId,
        stored: state.stored,
        client: name === undefined ? null : { name },
      }),
    [state, profile, name],
  );

  if (!store || !document) return null;
  return {
    document,
    send: async (mode) => {
      if (!(await offerClient(store, 'send'))) return;
      setState(store.getState());
      if (store.getState().check('send')) await saveAndSend(store, mode);
      else goBack();
    },
  };
}
