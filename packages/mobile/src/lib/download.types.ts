import type { SharedFile } from './share-sheet.types';

export interface Download extends Omit<SharedFile, 'bytes'> {
  url: string;
  headers: Record<string, string>;
  profileId: string;
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}
