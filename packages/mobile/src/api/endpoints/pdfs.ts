import type { Printable } from '@saybill/shared';
import { SLOW_TIMEOUT_MS, type CallOptions, type Http } from '../http';
import { documentPath } from './documents';

export interface PdfsApi {
  /** Has the server print document data. Nothing is stored. */
  print(printable: Printable, options?: CallOptions): Promise<ArrayBuffer>;
  upload(id: string, pdf: ArrayBuffer, revision: number): Promise<void>;
  download(id: string, options?: CallOptions): Promise<ArrayBuffer>;
  facturX(id: string): Promise<ArrayBuffer>;
}

const AS_FILE = { responseType: 'arraybuffer', timeout: SLOW_TIMEOUT_MS } as const;

export function pdfsApi(http: Http): PdfsApi {
  return {
    print: (data, options) => http('POST', '/pdf', { data, ...AS_FILE, ...options }),
    upload: (id, data, revision) =>
      http('PUT', documentPath(id, 'pdf'), {
        data,
        params: { revision },
        headers: { 'Content-Type': 'application/pdf' },
        timeout: SLOW_TIMEOUT_MS,
      }),
    download: (id, options) => http('GET', documentPath(id, 'pdf'), { ...AS_FILE, ...options }),
    facturX: (id) => http('GET', documentPath(id, 'factur-x'), AS_FILE),
  };
}
