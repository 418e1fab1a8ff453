import type {
  Client,
  ClientInput,
  ClientQuery,
  Page,
  PageQuery,
  Service,
  ServiceInput,
} from '@saybill/shared';
import type { CallOptions, Http } from '../http';

/** The routes that clients, services and documents have in common. */
export interface RecordsApi<Whole, Input, Query, Row = Whole> {
  list(query: Partial<Query>, options?: CallOptions): Promise<Page<Row>>;
  get(id: string, options?: CallOptions): Promise<Whole>;
  create(input: Input): Promise<Whole>;
  update(id: string, input: Input): Promise<Whole>;
  remove(id: string, revision?: number): Promise<void>;
}

export type ClientsApi = RecordsApi<Client, ClientInput, ClientQuery>;
export type ServicesApi = RecordsApi<Service, ServiceInput, PageQuery>;

export function recordsApi<Whole, Input, Query, Row>(
  http: Http,
  path: string,
): RecordsApi<Whole, Input, Query, Row> {
  // An id may come from a link.
  const pathOf = (id: string): string => `${path}/${encodeURIComponent(id)}`;
  return {
    list: (params, options) => http('GET', path, { params, ...options }),
    get: (id, options) => http('GET', pathOf(id), options),
    create: (data) => http('POST', path, { data }),
    update: (id, data) => http('PUT', pathOf(id), { data }),
    remove: (id, revision) => http('DELETE', pathOf(id), { params: { revision } }),
  };
}
