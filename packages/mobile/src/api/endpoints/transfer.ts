import type {
  ExportKind,
  ExportSize,
  ImportKind,
  ImportOptions,
  ImportReport,
  Language,
  PeriodExportQuery,
} from '@saybill/shared';
import {
  AS_UPLOAD,
  SLOW_TIMEOUT_MS,
  type CallOptions,
  type Http,
  type HttpSettings,
  type Upload,
} from '../http';

export interface ImportRequest {
  kind: ImportKind;
  file: Upload;
  options: ImportOptions;
}

/** The ZIP can outgrow a phone's memory, so each platform fetches it in its own way. */
export interface Archive extends ExportSize {
  url: string;
  headers: Record<string, string>;
}

export interface TransferApi {
  exportCsv(kind: ExportKind, query: PeriodExportQuery): Promise<ArrayBuffer>;
  prepareArchive(language: Language, options?: CallOptions): Promise<Archive>;
  previewImport(request: ImportRequest, options?: CallOptions): Promise<ImportReport>;
  runImport(request: ImportRequest): Promise<ImportReport>;
}

export function transferApi(http: Http, settings: HttpSettings): TransferApi {
  function upload(
    path: string,
    request: ImportRequest,
    options?: CallOptions,
  ): Promise<ImportReport> {
    const data = new FormData();
    data.append('options', JSON.stringify(request.options));
    data.append('file', request.file as Blob);
    return http('POST', path, { data, ...AS_UPLOAD, ...options });
  }

  return {
    exportCsv: (kind, params) =>
      http('GET', `/exports/${kind}`, {
        params,
        responseType: 'arraybuffer',
        timeout: SLOW_TIMEOUT_MS,
      }),
    prepareArchive: async (language, options) => ({
      ...(await http<ExportSize>('GET', '/account/export/size', options)),
      url: `${settings.baseUrl}/account/export?language=${language}`,
      headers: { Authorization: `Bearer ${settings.credentials?.token}` },
    }),
    previewImport: (request, options) =>
      upload(`/imports/${request.kind}/preview`, request, options),
    runImport: (request) => upload(`/imports/${request.kind}`, request),
  };
}
