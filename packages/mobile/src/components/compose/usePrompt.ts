import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useZodForm } from '@/components/form';
import { useAiRequest, type AiRequest } from '@/hooks/useAiRequest';
import { useDictation, type Dictation } from '@/hooks/useDictation';
import { useOnline } from '@/hooks/useOnline';

export type Words = { text: string };

export interface Prompt {
  form: UseFormReturn<Words, unknown, Words>;
  dictation: Dictation;
  ai: AiRequest;
  canAsk: boolean;
}

function withTranscript(typed: string, transcript: string): string {
  // With only a space between them, "travel 40" and "250 for the painting" would read as 40 250.
  if (/\d *$/.test(typed) && /^\d/.test(transcript)) return `${typed}\n${transcript}`;
  return /\S$/.test(typed) ? `${typed} ${transcript}` : typed + transcript;
}

/** Words for the AI, typed or dictated, and the request that is made of them. */
export function usePrompt(schema: z.ZodType<Words, Words>, initialText = ''): Prompt {
  const form = useZodForm(schema, { text: initialText });
  const dictation = useDictation((transcript) => {
    const text = withTranscript(form.getValues('text'), transcript);
    form.setValue('text', text, { shouldValidate: form.getFieldState('text').invalid });
  });
  const isOnline = useOnline();
  return { form, dictation, ai: useAiRequest(), canAsk: isOnline && dictation.phase === 'idle' };
}
