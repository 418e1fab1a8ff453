import { transcriptSchema } from '@saybill/shared';
import type { Speech, SpeechModel } from './speech-model.ts';

export interface SpeechServer {
  /** The whole address, since servers disagree on the path. */
  url: string;
  model?: string;
  apiKey?: string;
}

/** A model behind an OpenAI-compatible transcription server. */
export class RemoteSpeechModel implements SpeechModel {
  constructor(private readonly server: SpeechServer) {}

  async transcribe({ audio, language, vocabulary }: Speech, signal: AbortSignal): Promise<string> {
    const { url, model, apiKey } = this.server;
    const form = new FormData();
    form.set('file', audio);
    form.set('language', language);
    form.set('response_format', 'json');
    if (model) form.set('model', model);
    if (vocabulary) form.set('prompt', vocabulary);

    const response = await fetch(url, {
      method: 'POST',
      headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
      body: form,
      signal,
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw Object.assign(new Error('The speech server refused'), { statusCode: response.status });
    }
    return transcriptSchema.parse(await response.json()).text;
  }
}
