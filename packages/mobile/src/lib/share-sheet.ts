import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { ApiError } from '@/api/api-error';
import { accountFolder } from './account-files';
import type { SharedFile, ShareSheet } from './share-sheet.types';

const IOS_TYPES: Record<SharedFile['mimeType'], string> = {
  'application/pdf': 'com.adobe.pdf',
  'application/zip': 'public.zip-archive',
  'text/csv': 'public.comma-separated-values-text',
};

// Android rejects a second sheet while one is open.
let openSheet: Promise<void> | null = null;

/** Phone only. The sheet takes its name from the file, which must stay: apps may read it late. */
export function shareStoredFile(file: File, mimeType: SharedFile['mimeType']): Promise<void> {
  const options = { mimeType, UTI: IOS_TYPES[mimeType], dialogTitle: file.name };
  openSheet ??= shareAsync(file.uri, options).finally(() => {
    openSheet = null;
  });
  return openSheet;
}

export function createShareSheet(profileId: string): ShareSheet {
  return async ({ name, mimeType, bytes }) => {
    const file = new File(accountFolder(profileId, 'temporary'), name);
    try {
      file.create({ overwrite: true });
      file.write(new Uint8Array(bytes));
    } catch (cause) {
      throw new ApiError('storage_full', { cause });
    }
    await shareStoredFile(file, mimeType);
  };
}
