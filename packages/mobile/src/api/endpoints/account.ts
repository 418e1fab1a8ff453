import { SLOW_TIMEOUT_MS, type Http } from '../http';

export interface AccountApi {
  remove(): Promise<void>;
}

export function accountApi(http: Http): AccountApi {
  return { remove: () => http('DELETE', '/account', { timeout: SLOW_TIMEOUT_MS }) };
}
