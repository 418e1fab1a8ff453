import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** A form that holds what was typed, and submits what the schema makes of it. */
export function useZodForm<Typed extends FieldValues, Parsed extends FieldValues>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
): UseFormReturn<Typed, unknown, Parsed> {
  // Errors wait for the first submit: one that appeared on blur would move the button being tapped.
  return useForm<Typed, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues });
}
