import type { BillingDocument, DocumentQuery, DocumentSummary } from '@saybill/shared';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { ApiClient } from '@/api/api-client';
import { documentIn } from '@/api/api-error';
import { useAccount } from './useAccount';
import {
  useDeleteRecord,
  useRecord,
  useSaveRecord,
  type DeleteMutation,
  type RecordResult,
  type SaveMutation,
} from './useRecord';
import { useRecordList, type RecordList } from './useRecordList';

export type DocumentListFilter = Omit<DocumentQuery, 'cursor' | 'limit' | 'full'>;

export function useDocuments(filter: DocumentListFilter = {}): RecordList<DocumentSummary> {
  return useRecordList('document', filter);
}

export function useDocument(id: string | null | undefined): RecordResult<BillingDocument> {
  return useRecord('document', id);
}

export function useSaveDocument(): SaveMutation<'document'> {
  return useSaveRecord('document');
}

export function useDeleteDocument(): DeleteMutation {
  return useDeleteRecord('document');
}

/** Shows a document that the server returned on every screen, and keeps it for offline use. */
export function useStoreDocument(): (document: BillingDocument) => void {
  const { records } = useAccount();
  return useCallback(
    (document) => void records.learn('document', document.id, document),
    [records],
  );
}

/** Gets a document's and its client's unsynced changes to the server, and returns its copy. */
export function useFinishSync(): (id: string) => Promise<BillingDocument> {
  const { api, records } = useAccount();
  return useCallback(
    async (id) => {
      await records.finishSync([id, records.find('document', id)?.client_id]);
      const document = await api.documents.get(id);
      void records.copy.put('document', id, document);
      return document;
    },
    [api, records],
  );
}

/** An online action on a document. Its reply is stored, and so is the server's copy in a refusal. */
export function useDocumentAction<Variables = void>(
  act: (api: ApiClient, variables: Variables) => Promise<BillingDocument>,
): UseMutationResult<BillingDocument, Error, Variables> {
  const { api } = useAccount();
  const store = useStoreDocument();
  return useMutation({
    mutationFn: (variables) => act(api, variables),
    onSuccess: (document) => store(document),
    onError: (error) => {
      const current = documentIn(error);
      if (current) store(current);
    },
  });
}
