import type { AiDraft, Client } from '@saybill/shared';
import { useState } from 'react';
import { hasCode, isOutOfReach } from '@/api/api-error';
import type { CallOptions } from '@/api/http';
import { haptics } from '@/lib/haptics';
import { useAbortable } from './useAbortable';
import { useFindClients } from './useClients';

export type AiStage = 'asking' | 'retrying' | 'matching';

export interface AiRequest {
  stage: AiStage | null;
  error: unknown;
  /** Gives the reply with the saved client most like the one it names, or null without a reply. */
  run: <Reply extends AiDraft>(
    call: (options: CallOptions) => Promise<Reply>,
  ) => Promise<{ reply: Reply; match?: Client } | null>;
  cancel: () => void;
}

/** The model failed, stalled or made no sense, as opposed to a refusal that would only be repeated. */
export function isModelFailure(error: unknown): boolean {
  return hasCode(error, 'ai_failed', 'internal') || isOutOfReach(error);
}

/** Asks the AI, and once more if the model fails. The server itself never retries. */
export function useAiRequest(): AiRequest {
  const findClients = useFindClients();
  const { nextSignal, abort } = useAbortable();
  const [stage, setStage] = useState<AiStage | null>(null);
  const [error, setError] = useState<unknown>(null);

  const run: AiRequest['run'] = async (call) => {
    const signal = nextSignal();
    setError(null);
    setStage('asking');
    try {
      const reply = await call({ signal }).catch((failure: unknown) => {
        if (signal.aborted || !isModelFailure(failure)) throw failure;
        setStage('retrying');
        return call({ signal });
      });
      if (signal.aborted) return null;
      setStage('matching');
      const [match] = reply.client.name ? await findClients(reply.client.name) : [];
      return signal.aborted ? null : { reply, match };
    } catch (failure) {
      if (signal.aborted) return null;
      haptics.error();
      setError(failure);
      return null;
    } finally {
      if (!signal.aborted) setStage(null);
    }
  };

  function cancel(): void {
    abort();
    setStage(null);
  }

  return { stage, error, run, cancel };
}
