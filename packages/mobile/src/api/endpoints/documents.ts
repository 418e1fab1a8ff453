import type {
  BillingDocument,
  Correction,
  CreditRequest,
  DepositRequest,
  DocumentInput,
  DocumentQuery,
  DocumentSummary,
  Page,
  StatusRequest,
} from '@saybill/shared';
import { SLOW_TIMEOUT_MS, type CallOptions, type Http } from '../http';
import { recordsApi, type RecordsApi } from './records';

export interface DocumentsApi extends RecordsApi<
  BillingDocument,
  DocumentInput,
  DocumentQuery,
  DocumentSummary
> {
  listWhole(query: Partial<DocumentQuery>, options?: CallOptions): Promise<Page<BillingDocument>>;
  setStatus(id: string, request: StatusRequest): Promise<BillingDocument>;
  convert(id: string): Promise<BillingDocument>;
  duplicate(id: string): Promise<BillingDocument>;
  deposit(id: string, request: DepositRequest): Promise<BillingDocument>;
  /** Without a portion, credits all that is left. */
  creditNote(id: string, request?: CreditRequest): Promise<BillingDocument>;
  correct(id: string): Promise<Correction>;
}

export function documentPath(id: string, action: string): string {
  return `/documents/${encodeURIComponent(id)}/${action}`;
}

export function documentsApi(http: Http): DocumentsApi {
  return {
    ...recordsApi(http, '/documents'),
    listWhole: (query, options) =>
      http('GET', '/documents', {
        params: { ...query, full: true },
        timeout: SLOW_TIMEOUT_MS,
        ...options,
      }),
    setStatus: (id, data) => http('POST', documentPath(id, 'status'), { data }),
    convert: (id) => http('POST', documentPath(id, 'convert')),
    duplicate: (id) => http('POST', documentPath(id, 'duplicate')),
    deposit: (id, data) => http('POST', documentPath(id, 'deposit'), { data }),
    creditNote: (id, data = {}) => http('POST', documentPath(id, 'credit-note'), { data }),
    correct: (id) => http('POST', documentPath(id, 'correct')),
  };
}
