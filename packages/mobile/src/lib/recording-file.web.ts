export async function recordingAsUpload(uri: string): Promise<Blob> {
  const audio = await (await fetch(uri)).blob();
  return new File([audio], 'dictation.webm', { type: audio.type });
}

export function deleteRecording(uri: string): void {
  URL.revokeObjectURL(uri);
}
