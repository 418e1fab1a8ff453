import { z } from 'zod';
import { DEFAULTS, LIMITS } from '../limits.ts';
import { CURRENCIES } from '../money/currencies.ts';

export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const UNITS = ['hour', 'day', 'unit', 'm²', 'flat', 'metre', 'km', 'month'] as const;
export type Unit = (typeof UNITS)[number];

/** Every regime but `standard` charges no VAT, whatever rate a line, a service or the AI gives. */
export const VAT_REGIMES = ['standard', 'small_business', 'reverse_charge', 'other'] as const;
export type VatRegime = (typeof VAT_REGIMES)[number];

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const isStorable = (text: string): boolean =>
  !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);

export function textField(maxChars: number): z.ZodString {
  return z
    .string('required')
    .trim()
    .max(maxChars, 'too_long')
    .refine(isStorable, 'invalid_characters');
}

export function requiredText(maxChars: number): z.ZodString {
  return textField(maxChars).min(1, 'required');
}

/** Forms send an untouched field as an empty string; it is stored as null. */
export function blankAsNull(
  field: z.ZodType<string, string>,
): z.ZodType<string | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((text) => text?.trim() || null)
    .pipe(field.nullable());
}

export function nullableText(maxChars: number): z.ZodType<string | null, string | null> {
  return blankAsNull(textField(maxChars));
}

export const idField = z.uuid().toLowerCase();
export const revisionField = z.int32().min(0);
export const timestampField = z.iso.datetime();
export const languageField = z.enum(LANGUAGES);
export const unitField = z.enum(UNITS);
export const countryField = z
  .string('required')
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, 'invalid');

export const emailField = z
  .string('required')
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .max(254, 'too_long')
  .pipe(z.email('invalid_email'));

export const currencyField = z
  .string('required')
  .trim()
  .toUpperCase()
  .refine((code) => CURRENCIES.includes(code), 'invalid_currency');

export const dayField = z.iso
  .date('invalid_date')
  .refine((day) => day >= '2000-01-01' && day <= '2199-12-31', 'invalid_date');

export const centsField = z
  .int('not_a_number')
  .min(0, 'must_not_be_negative')
  .max(LIMITS.maxCents, 'too_large');
export const positiveCentsField = centsField.min(1, 'must_be_positive');

/** A percentage in basis points: 2000 is 20 %. */
export const basisPointsField = z
  .int('not_a_number')
  .min(0, 'percent_range')
  .max(10_000, 'percent_range');

export const quantityField = z
  .number('not_a_number')
  .positive('must_be_positive')
  .max(LIMITS.maxQuantity, 'too_large')
  .refine((quantity) => Math.round(quantity * 100) / 100 === quantity, 'too_many_decimals');

export const validityDaysField = z
  .int('validity_range')
  .min(1, 'validity_range')
  .max(LIMITS.maxValidityDays, 'validity_range');

/** What lets the app replay a save: its own id for a new record, the revision it edited otherwise. */
export const replayFields = { id: idField.optional(), revision: revisionField.optional() };

export const recordFields = {
  id: idField,
  owner_id: idField,
  revision: revisionField,
  created_at: timestampField,
  updated_at: timestampField,
};

export const pageQuerySchema = z.object({
  cursor: textField(2000).optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(LIMITS.maxPageSize, 'too_large')
    .default(DEFAULTS.pageSize),
  q: textField(LIMITS.maxNameChars).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export function pageSchema<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}
