import { LIMITS } from '@saybill/shared';
import { BufferSource, FLAC, Input, MP3, MP4, OGG, WAVE, WEBM } from 'mediabunny';
import { ApiError } from '../../../common/index.ts';

const FORMATS = [MP4, WEBM, WAVE, OGG, FLAC, MP3];
/** Recorders run on a little after they are told to stop. */
const GRACE_SECONDS = 2;

export interface Recording {
  audio: File;
  seconds: number;
}

async function describe(bytes: Uint8Array<ArrayBuffer>): Promise<Recording | null> {
  const input = new Input({ source: new BufferSource(bytes), formats: FORMATS });
  try {
    const track = await input.getPrimaryAudioTrack();
    if (!track) return null;
    const container = (await input.getFormat()).mimeType.split('/')[1];
    // Some speech servers go by the extension.
    const extension = { mp4: 'm4a', mpeg: 'mp3' }[container ?? ''] ?? container;
    return {
      audio: new File([bytes], `dictation.${extension}`, { type: `audio/${container}` }),
      seconds: await track.computeDuration(),
    };
  } finally {
    input.dispose();
  }
}

/** Goes by an upload's content, whatever name and type it was sent with. */
export async function readRecording(upload: Uint8Array): Promise<Recording> {
  const recording = await describe(new Uint8Array(upload)).catch(() => null);
  if (!recording) {
    throw new ApiError(400, 'invalid_audio', 'Send m4a, webm, wav, ogg, flac or mp3 audio.');
  }
  if (recording.seconds > LIMITS.maxRecordingSeconds + GRACE_SECONDS) {
    throw new ApiError(
      400,
      'audio_too_long',
      `The limit is ${LIMITS.maxRecordingSeconds} seconds.`,
    );
  }
  return recording;
}
