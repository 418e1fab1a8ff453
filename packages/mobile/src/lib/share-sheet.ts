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

async function open({ name, mimeType, bytes }: SharedFile, profileId: string): Promise<void> {
  // The sheet takes its name from the file. It stays afterwards, as the other app may read it late.
  const file = new File(accountFolder(profileId, 'temporary'), name);
  try {
    file.create({ overwrite: true });
    file.write(new Uint8Array(bytes));
  } catch (cause) {
    throw new ApiError('storage_full', { cause });
  }
  await shareAsync(file.uri, { mimeType, UTI: IOS_TYPES[mimeType], dialogTitle: name });
}

export function createShareSheet(profileId: string): ShareSheet {
  return (file) =>
    (openSheet ??= open(file, profileId).finally(() => {
      openSheet = null;
    }));
}
