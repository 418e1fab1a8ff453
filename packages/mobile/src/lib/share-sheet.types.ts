export interface SharedFile {
  /** With its extension. */
  name: string;
  mimeType: 'application/pdf' | 'application/zip' | 'text/csv';
  bytes: ArrayBuffer;
}

/** Resolves when the sheet closes. No platform says whether the file went anywhere. */
export type ShareSheet = (file: SharedFile) => Promise<void>;
