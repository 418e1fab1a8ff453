import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import {
  currencyField,
  idField,
  languageField,
  nullableText,
  quantityField,
  textField,
  unitField,
  validityDaysField,
} from './fields.ts';
import { FLAG_FIELDS, flagsField } from './flags.ts';

export const MAX_DUE_IN_DAYS = 3650;

const percentField = z.number().min(0).max(100);
/** The fields that `flags` names. */
const uncertainField = z.array(z.enum(FLAG_FIELDS)).max(FLAG_FIELDS.length);

export const aiLineSchema = z.object({
  description: textField(LIMITS.maxLineChars),
  quantity: quantityField,
  unit: unitField,
  /** Excluding VAT, in whole currency units: 85.5, not 8550. */
  unit_price: z.number().min(0).max(LIMITS.maxCents),
  /** Null follows the draft's rate. */
  vat_rate: percentField.nullable(),
  service_id: idField.nullable(),
  source_text: nullableText(LIMITS.maxDescriptionChars),
  uncertain: uncertainField,
  flags: flagsField,
});
export type AiLine = z.infer<typeof aiLineSchema>;

export const aiDraftSchema = z.object({
  client: z.object({ name: nullableText(LIMITS.maxNameChars), email: nullableText(254) }),
  lines: z.array(aiLineSchema).max(LIMITS.maxLines),
  /** The profile's default unless the user said one. */
  vat_rate: percentField,
  notes: nullableText(LIMITS.maxNotesChars),
  validity_days: validityDaysField.nullable(),
  due_in_days: z.int().min(0).max(MAX_DUE_IN_DAYS).nullable(),
  /** Every flagged field, those of the lines included. */
  uncertain: uncertainField,
  /** The flags that belong to no single line. */
  flags: flagsField,
});
export type AiDraft = z.infer<typeof aiDraftSchema>;

export const draftRequestSchema = z.object({
  text: textField(LIMITS.maxDescriptionChars).min(LIMITS.minDescriptionChars, 'too_short'),
  type: z.enum(['quote', 'invoice']),
  /** The document's; the profile's if left out. */
  currency: currencyField.optional(),
});
export type DraftRequest = z.infer<typeof draftRequestSchema>;

/** `POST /ai/revise`: `text` says what to change in `draft`. */
export const reviseRequestSchema = draftRequestSchema.extend({
  text: textField(LIMITS.maxDescriptionChars).min(3, 'too_short'),
  draft: aiDraftSchema,
});
export type ReviseRequest = z.infer<typeof reviseRequestSchema>;

/** The whole draft after the change. `origin` is the line's index in the request, null if it is new. */
export const aiRevisionSchema = aiDraftSchema.extend({
  lines: z.array(aiLineSchema.extend({ origin: z.int().min(0).nullable() })).max(LIMITS.maxLines),
});
export type AiRevision = z.infer<typeof aiRevisionSchema>;

/** The form fields beside `audio`. The language is the profile's if left out. */
export const transcribeRequestSchema = z.object({ language: languageField.optional() });
export type TranscribeRequest = z.infer<typeof transcribeRequestSchema>;

export const transcriptSchema = z.object({ text: z.string() });
export type Transcript = z.infer<typeof transcriptSchema>;
