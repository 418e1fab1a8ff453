import type { Language } from '@saybill/shared';

export interface Speech {
  audio: File;
  language: Language;
  /** Names that the speaker is likely to say, as one short text. */
  vocabulary: string;
}

export interface SpeechModel {
  /** Rejects if the model fails, or once `signal` aborts. */
  transcribe(speech: Speech, signal: AbortSignal): Promise<string>;
}
