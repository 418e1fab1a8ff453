import { Inject, Injectable } from '@nestjs/common';
import type { Language, Transcript } from '@saybill/shared';
import { ApiError, SPEECH_MODEL } from '../../common/index.ts';
import { QuotasService } from '../quotas/quotas.service.ts';
import { withoutInventions } from './dictation/invented-phrases.ts';
import { readRecording } from './dictation/recording.ts';
import { callModel } from './model-call.ts';
import type { SpeechModel } from './models/speech-model.ts';
import { SavedRecordsService } from './saved-records.service.ts';

const TIMEOUT_MS = 85_000;
/** Too short for a word, and some speech servers fail on it. */
const MIN_SECONDS = 0.3;

/** Audio passes through memory, and is never stored. */
@Injectable()
export class DictationService {
  constructor(
    @Inject(SPEECH_MODEL) private readonly model: SpeechModel | null,
    private readonly records: SavedRecordsService,
    private readonly quotas: QuotasService,
  ) {}

  async transcribe(
    ownerId: string,
    upload: Uint8Array,
    language: Language,
    hangUp: AbortSignal,
  ): Promise<Transcript> {
    const { model } = this;
    if (!model)
      throw new ApiError(503, 'speech_not_configured', 'This server has no speech model.');
    const { audio, seconds } = await readRecording(upload);
    if (seconds < MIN_SECONDS) return { text: '' };

    await this.quotas.spend(ownerId, 'ai');
    const vocabulary = await this.records.vocabularyFor(ownerId);
    const refusal = new ApiError(502, 'speech_failed', 'The speech model gave no transcript.');
    const heard = await callModel({ hangUp, timeoutMs: TIMEOUT_MS, refusal }, (signal) =>
      model.transcribe({ audio, language, vocabulary }, signal),
    );
    return { text: withoutInventions(heard, vocabulary) };
  }
}
