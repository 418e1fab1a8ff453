import type {
  clientInputSchema,
  documentInputSchema,
  serviceInputSchema,
  BillingDocument,
  Client,
  ClientInput,
  ClientQuery,
  DocumentInput,
  DocumentQuery,
  DocumentSummary,
  PageQuery,
  Service,
  ServiceInput,
} from '@saybill/shared';
import type { z } from 'zod';
import type { ApiClient } from '../api/api-client';
import type { RecordsApi } from '../api/endpoints/records';

/** What can be read and written offline. */
export const RECORD_KINDS = ['client', 'service', 'document'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export interface Records {
  client: Client;
  service: Service;
  document: BillingDocument;
}

export interface Rows {
  client: Client;
  service: Service;
  document: DocumentSummary;
}

/** What a form hands in, before the schema fills its defaults. */
export interface Edits {
  client: z.input<typeof clientInputSchema>;
  service: z.input<typeof serviceInputSchema>;
  document: z.input<typeof documentInputSchema>;
}

export interface Inputs {
  client: ClientInput;
  service: ServiceInput;
  document: DocumentInput;
}

export interface Filters {
  client: Partial<ClientQuery>;
  service: Partial<PageQuery>;
  document: Partial<DocumentQuery>;
}

type Routes = {
  [Kind in RecordKind]: RecordsApi<Records[Kind], Inputs[Kind], Filters[Kind], Rows[Kind]>;
};

export function routesOf<Kind extends RecordKind>(api: ApiClient, kind: Kind): Routes[Kind] {
  const routes: Routes = { client: api.clients, service: api.services, document: api.documents };
  return routes[kind];
}
