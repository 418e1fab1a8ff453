import { File } from 'expo-file-system';
import { accountFolder } from './account-files';
import type { Download } from './download.types';
import { shareStoredFile } from './share-sheet';

/** Streams a file of any size to the phone's storage, then opens the share sheet on it. */
export async function downloadAndShare({
  url,
  headers,
  name,
  mimeType,
  profileId,
  signal,
  onProgress,
}: Download): Promise<void> {
  const file = new File(accountFolder(profileId, 'temporary'), name);
  try {
    await File.downloadFileAsync(url, file, {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  } catch (error) {
    // Android leaves behind what it had written so far.
    if (file.exists) file.delete();
    throw error;
  }
  await shareStoredFile(file, mimeType);
}
