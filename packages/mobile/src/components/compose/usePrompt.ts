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

/** Words for the AI, typed or dictated, and the request that is made of them. */
export function usePrompt(schema: z.ZodType<Words, Words>, initialText = ''): Prompt {
  const form = useZodForm(schema, { text: initialText });
  const dictation = useDictation((transcript) => {
    const typed = form.getValues('text');
    const text = /\S$/.test(typed) ? `${typed} ${transcript}` : typed + transcript;
    form.setValue('text', text, { shouldValidate: form.getFieldState('text').invalid });
  });
  const isOnline = useOnline();
  return { form, dictation, ai: useAiRequest(), canAsk: isOnline && dictation.phase === 'idle' };
}
