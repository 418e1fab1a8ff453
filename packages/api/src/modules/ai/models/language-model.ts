import type { z } from 'zod';

export interface Example {
  message: string;
  answer: unknown;
}

/** `instructions` and `examples` never vary and are sent first, so that servers can cache them. */
export interface Question<Answer> {
  name: 'draft' | 'revision';
  instructions: string;
  examples: readonly Example[];
  message: string;
  schema: z.ZodType<Answer>;
  maxTokens: number;
}

export interface LanguageModel {
  /** Rejects if the model fails, if its answer doesn't fit the schema, or once `signal` aborts. */
  answer<Answer>(question: Question<Answer>, signal: AbortSignal): Promise<Answer>;
}
