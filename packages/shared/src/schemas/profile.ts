import { isValidBIC, isValidIBAN } from 'ibantools';
import { z } from 'zod';
import { isTimeZone } from '../dates/days.ts';
import { DEFAULTS, LIMITS } from '../limits.ts';
import {
  basisPointsField,
  blankAsNull,
  countryField,
  currencyField,
  emailField,
  idField,
  languageField,
  nullableText,
  requiredText,
  textField,
  timestampField,
  validityDaysField,
  VAT_REGIMES,
} from './fields.ts';

const bankCode = textField(60).overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase());

const essentials = z.object({
  business_name: requiredText(LIMITS.maxNameChars),
  address: requiredText(LIMITS.maxAddressChars),
  /** The VAT number. */
  tax_id: nullableText(40).default(null),
  email: emailField,
  payment_terms: nullableText(LIMITS.maxNotesChars).default(null),
});

const printedDetails = z.object({
  country: blankAsNull(countryField),
  /** The language of documents for a client who has none of their own. */
  language: languageField,
  vat_regime: z.enum(VAT_REGIMES).exclude(['reverse_charge']),
  vat_reason: nullableText(300),
  phone: nullableText(40),
  legal_name: nullableText(LIMITS.maxNameChars),
  /** As it should print: "EI", or "SARL au capital de 5 000 €". */
  legal_form: nullableText(LIMITS.maxNameChars),
  registration_number: nullableText(60),
  insurance: nullableText(500),
  legal_text: nullableText(LIMITS.maxNotesChars),
  accent_color: blankAsNull(z.string().regex(/^#[0-9a-fA-F]{6}$/, 'invalid')),
  iban: blankAsNull(bankCode.refine((iban) => isValidIBAN(iban), 'invalid_iban')),
  bic: blankAsNull(bankCode.refine(isValidBIC, 'invalid_bic')),
  account_holder: nullableText(70),
});

const draftDefaults = z.object({
  currency: currencyField.default(DEFAULTS.currency),
  default_vat_bp: basisPointsField,
  default_validity_days: validityDaysField.default(DEFAULTS.validityDays),
});

const timeZoneField = textField(64).refine(isTimeZone, 'invalid');

/** An optional field that is left out keeps its stored value; null clears it. */
export const profileInputSchema = z.object({
  ...essentials.shape,
  ...draftDefaults.shape,
  ...printedDetails.partial().shape,
  time_zone: timeZoneField.optional(),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

/** The business as a document prints it. Logos never change, so the id is enough to freeze one. */
export const sellerSchema = z.object({
  ...essentials.shape,
  ...printedDetails.shape,
  logo_id: idField.nullable(),
});
export type Seller = z.infer<typeof sellerSchema>;

export const profileSchema = z.object({
  id: idField,
  ...sellerSchema.shape,
  ...draftDefaults.shape,
  // Both are empty until the business is set up.
  business_name: z.string(),
  address: z.string(),
  time_zone: timeZoneField,
  /** The last number taken this year in each series. */
  quote_seq: z.int(),
  invoice_seq: z.int(),
  credit_note_seq: z.int(),
  created_at: timestampField,
});
export type Profile = z.infer<typeof profileSchema>;

export function isSetUp(profile: Pick<Profile, 'business_name'>): boolean {
  return profile.business_name !== '';
}

export const logoDataUriField = z
  .string('required')
  .max(Math.ceil((LIMITS.maxLogoBytes * 4) / 3) + 32, 'too_large')
  .regex(/^data:image\/(png|jpeg);base64,[A-Za-z0-9+/]+={0,2}$/, 'invalid');

/** `PUT /profile/logo` takes this and returns the profile; `GET /logos/{id}` returns it. */
export const logoSchema = z.object({ data_uri: logoDataUriField });
export type Logo = z.infer<typeof logoSchema>;
