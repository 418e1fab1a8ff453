import type { BillingDocument } from '@saybill/shared';
import { onlineManager } from '@tanstack/react-query';
import { useMemo } from 'react';
import { addressed, DocumentPdfs, type Addressed } from '@/pdf/document-pdfs';
import { createPdfFiles } from '@/pdf/pdf-files';
import { createPrinter } from '@/pdf/printer';
import { useApi } from './useApi';
import { useClient } from './useClients';
import { useLoadLogo, useProfile } from './useProfile';
import type { RecordResult } from './useRecord';

export function usePdfs(): DocumentPdfs {
  const api = useApi();
  const profileId = useProfile().id;
  const loadLogo = useLoadLogo();
  return useMemo(
    () =>
      new DocumentPdfs({
        printer: createPrinter(api.pdfs),
        files: createPdfFiles(profileId),
        server: api.pdfs,
        loadLogo,
        connection: onlineManager,
      }),
    [api, profileId, loadLogo],
  );
}

/** A document with the parties that its PDF names. There is no data until its client is known. */
export function useAddressed(document: BillingDocument | undefined): RecordResult<Addressed> {
  const seller = useProfile();
  const clientId = document?.buyer ? null : document?.client_id;
  const client = useClient(clientId);
  const buyer = client.data ?? null;
  const isComplete = document && (!clientId || buyer);
  return { ...client, data: isComplete ? addressed(document, { seller, buyer }) : undefined };
}
