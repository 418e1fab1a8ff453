import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { textField } from './fields.ts';

/** `lines` stands for the lines as a whole, as when a price that was said is on none of them. */
export const FLAG_FIELDS = [
  'description',
  'quantity',
  'unit',
  'unit_price',
  'vat_rate',
  'client_name',
  'client_email',
  'validity_days',
  'due_date',
  'currency',
  'lines',
] as const;
export type FlagField = (typeof FLAG_FIELDS)[number];

export const FLAG_REASONS = [
  'not_said',
  'unclear',
  'no_price',
  'unused_price',
  'other_currency',
  'rounded',
] as const;
export type FlagReason = (typeof FLAG_REASONS)[number];

/** Something the user should check, because code could not trace it to their words or records. */
export const flagSchema = z.object({
  field: z.enum(FLAG_FIELDS),
  reason: z.enum(FLAG_REASONS),
  /** The user's own words that the flag is about. */
  words: textField(LIMITS.maxLineChars).optional(),
});
export type Flag = z.infer<typeof flagSchema>;

export const flagsField = z.array(flagSchema).max(LIMITS.maxLines);
