import { z } from 'zod';
import { emailField, idField, languageField } from './fields.ts';

export const codeRequestSchema = z.object({
  email: emailField,
  language: languageField.optional(),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const verifyRequestSchema = z.object({
  email: emailField,
  code: z
    .string('required')
    .trim()
    .regex(/^\d{6}$/, 'invalid_code'),
});
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const signInSchema = z.object({ token: z.string(), profile_id: idField });
export type SignIn = z.infer<typeof signInSchema>;
