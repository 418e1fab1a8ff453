import axios from 'axios';
import type { Download } from './download.types';
import { createShareSheet } from './share-sheet.web';

export async function downloadAndShare({
  url,
  headers,
  name,
  mimeType,
  signal,
  onProgress,
}: Download): Promise<void> {
  const { data: bytes } = await axios.get<ArrayBuffer>(url, {
    headers,
    signal,
    responseType: 'arraybuffer',
    onDownloadProgress: ({ loaded }) => onProgress(loaded),
  });
  await createShareSheet()({ name, mimeType, bytes });
}
