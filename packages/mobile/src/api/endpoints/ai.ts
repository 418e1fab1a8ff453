import {
  aiDraftSchema,
  aiRevisionSchema,
  LIMITS,
  type AiDraft,
  type AiRevision,
  type DraftRequest,
  type ReviseRequest,
  type TranscribeRequest,
  type Transcript,
} from '@saybill/shared';
import type { z } from 'zod';
import { ApiError } from '../api-error';
import { SLOW_TIMEOUT_MS, type CallOptions, type Http } from '../http';

/** A browser's recording, or a file on the phone as React Native's FormData takes it. */
export type AudioUpload = Blob | { uri: string; name: string; type: string };

export interface AiApi {
  draft(request: DraftRequest, options?: CallOptions): Promise<AiDraft>;
  revise(request: ReviseRequest, options?: CallOptions): Promise<AiRevision>;
  transcribe(
    audio: AudioUpload,
    request: TranscribeRequest,
    options?: CallOptions,
  ): Promise<Transcript>;
}

export function aiApi(http: Http): AiApi {
  const ask =
    <Reply>(path: string, schema: z.ZodType<Reply>) =>
    async (data: DraftRequest, options?: CallOptions): Promise<Reply> => {
      const config = { data, timeout: LIMITS.aiTimeoutMs, ...options };
      const reply = schema.safeParse(await http('POST', path, config));
      if (!reply.success) throw new ApiError('ai_failed', { cause: reply.error });
      return reply.data;
    };

  return {
    draft: ask('/ai/draft', aiDraftSchema),
    revise: ask('/ai/revise', aiRevisionSchema),
    transcribe: (audio, { language }, options) => {
      const data = new FormData();
      if (language) data.append('language', language);
      data.append('audio', audio as Blob);
      return http('POST', '/ai/transcribe', {
        data,
        // On a phone axios would label the form as URL-encoded, which Android refuses to send.
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: SLOW_TIMEOUT_MS,
        ...options,
      });
    },
  };
}
