import { z } from 'zod';

/** Why the server refused a request. The app translates each one. */
export const ERROR_CODES = [
  'invalid_input',
  'too_large',
  'unauthorized',
  'not_found',
  'rate_limited',
  'internal',
  'unavailable',
  'wrong_code',
  'code_cooldown',
  'too_many_codes',
  'too_many_tries',
  'mail_quota',
  'ai_quota',
  'stale_revision',
  'id_taken',
  'client_in_use',
  'unknown_client',
  'invalid_logo',
  'series_in_use',
  'document_locked',
  'illegal_status',
  'expired_needs_confirmation',
  'already_converted',
  'not_sendable',
  'date_in_future',
  'date_before_series',
  'number_kept',
  'pdf_missing',
  'invalid_pdf',
  'print_failed',
  'send_in_progress',
  'mail_refused',
  'mail_uncertain',
  'deposit_too_large',
  'credit_too_large',
  'deposit_pending',
  'credit_note_pending',
  'original_not_credited',
  'overpayment',
  'already_reversed',
  'factur_x_incomplete',
  'ai_not_configured',
  'ai_failed',
  'speech_not_configured',
  'speech_failed',
  'invalid_audio',
  'audio_too_long',
  'import_unreadable',
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

/** What is wrong with one field. Schemas use these as their messages, so forms can translate them. */
export const FIELD_ERROR_CODES = [
  'invalid',
  'required',
  'too_short',
  'too_long',
  'too_large',
  'too_many_lines',
  'invalid_characters',
  'invalid_email',
  'invalid_code',
  'invalid_date',
  'invalid_currency',
  'invalid_iban',
  'invalid_bic',
  'not_a_number',
  'ambiguous_number',
  'too_many_decimals',
  'must_be_positive',
  'must_not_be_negative',
  'percent_range',
  'validity_range',
  'due_before_issue',
  'discount_too_large',
  'below_deposits',
] as const;
export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

export const apiErrorSchema = z.object({
  code: z.enum(ERROR_CODES),
  message: z.string(),
  /** Keyed by dotted path, such as `lines.2.quantity`. */
  fields: z.record(z.string(), z.enum(FIELD_ERROR_CODES)).optional(),
  /** On a conflict, the server's copy of the record. */
  current: z.unknown().optional(),
  request_id: z.string(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
export type FieldErrors = Record<string, FieldErrorCode>;

interface Issue {
  readonly message: string;
  readonly path?: readonly (PropertyKey | { readonly key: PropertyKey })[];
}

export function toFieldErrorCode(message: string | undefined): FieldErrorCode {
  return FIELD_ERROR_CODES.find((code) => code === message) ?? 'invalid';
}

/** The first problem of each field. */
export function fieldErrors(issues: readonly Issue[]): FieldErrors {
  const fields: FieldErrors = {};
  for (const { path = [], message } of issues) {
    const name = path.map((step) => String(typeof step === 'object' ? step.key : step)).join('.');
    fields[name] ??= toFieldErrorCode(message);
  }
  return fields;
}
