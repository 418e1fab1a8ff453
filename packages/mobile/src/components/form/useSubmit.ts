import { useRef, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { ApiError } from '@/api/api-error';
import { useErrorText } from '@/hooks/useErrorText';
import { haptics } from '@/lib/haptics';

interface Submission {
  submit: () => Promise<void>;
  /** Why the last save failed. What was typed stays in the form. */
  failure: string | null;
}

/** Validates, saves once however fast the taps, and shows a refusal on the fields that it names. */
export function useSubmit<Typed extends FieldValues, Parsed>(
  form: UseFormReturn<Typed, unknown, Parsed>,
  save: (values: Parsed) => Promise<unknown>,
): Submission {
  const errorText = useErrorText();
  const [failure, setFailure] = useState<string | null>(null);
  const isRunning = useRef(false);

  async function submit(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setFailure(null);
    try {
      await form.handleSubmit((values) => save(values), haptics.warning)();
    } catch (error) {
      haptics.error();
      setFailure(errorText(error));
      const fields = error instanceof ApiError ? error.fields : undefined;
      for (const [name, message] of Object.entries(fields ?? {}))
        form.setError(name as FieldPath<Typed>, { message });
    } finally {
      isRunning.current = false;
    }
  }

  return { submit, failure };
}
