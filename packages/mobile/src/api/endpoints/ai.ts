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
import { AS_UPLOAD, type CallOptions, type Http, type Upload } from '../http';

export interface AiApi {
  draft(request: DraftRequest, options?: CallOptions): Promise<AiDraft>;
  revise(request: ReviseRequest, options?: CallOptions): Promise<AiRevision>;
  transcribe(audio: Upload, request: TranscribeRequest, options?: CallOptions): Promise<Transcript>;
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
      return http('POST', '/ai/transcribe', { data, ...AS_UPLOAD, ...options });
    },
  };
}
