import type { Http } from '../http';

export type TransferApi = object;

export function transferApi(_http: Http): TransferApi {
  return {};
}
