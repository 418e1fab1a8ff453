import { SLOW_TIMEOUT_MS, type CallOptions, type Http } from '../http';

export interface DownloadOptions extends CallOptions {
  onProgress?: (receivedBytes: number) => void;
}

export interface AccountApi {
  export(options?: DownloadOptions): Promise<ArrayBuffer>;
  remove(): Promise<void>;
}

export function accountApi(http: Http): AccountApi {
  return {
    export: ({ signal, onProgress } = {}) =>
      http('GET', '/account/export', {
        responseType: 'arraybuffer',
        // It takes as long as the account is large; the user can cancel.
        timeout: 0,
        signal,
        onDownloadProgress: ({ loaded }) => onProgress?.(loaded),
      }),
    remove: () => http('DELETE', '/account', { timeout: SLOW_TIMEOUT_MS }),
  };
}
