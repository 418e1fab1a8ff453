import type { DocumentSummary } from '@saybill/shared';
import { useTranslation } from 'react-i18next';

/** What to call a document and its client, also while the draft has none. */
export function useDocumentName(document: DocumentSummary): { kind: string; client: string } {
  const { t } = useTranslation(['documents', 'common']);
  return {
    kind: t(`common:types.${document.is_deposit ? 'deposit' : document.type}`),
    client: document.client_name ?? t('noClient'),
  };
}
