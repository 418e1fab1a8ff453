import { File } from 'expo-file-system';
import type { Upload } from '@/api/http';

export async function recordingAsUpload(uri: string): Promise<Upload> {
  return { uri, name: 'dictation.m4a', type: 'audio/mp4' };
}

export function deleteRecording(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
